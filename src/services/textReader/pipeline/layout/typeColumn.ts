import { normalizeText } from '../../../../documents/parsing/normalizeText';
import { parseAmount } from '../amounts';
import { getOverlapX, isOnSameLine } from '../geometry';
import type { Fragment } from '../page';

const EARNING_TYPE = /^(?:provento|vencimento|credito|vantagem)$/;
const DEDUCTION_TYPE = /^(?:desconto|debito)$/;
const INFORMATIVE_TYPE = /^(?:outros|base|informativ[ao]|neutro)$/;
const MIN_ROW_COUNT = 3;

const hasType = ({ text }: Fragment, ...types: RegExp[]): boolean =>
  types.some((type) => type.test(normalizeText(text)));

function findTypeCells(fragments: Fragment[]): Fragment[] {
  const amounts = fragments.filter(({ text }) => parseAmount(text));
  const cells = fragments.filter(
    (fragment) =>
      hasType(fragment, EARNING_TYPE, DEDUCTION_TYPE, INFORMATIVE_TYPE) &&
      amounts.some((amount) => isOnSameLine(amount, fragment)),
  );
  return cells.filter(
    (cell) => cells.filter((other) => getOverlapX(cell, other) > 0).length >= MIN_ROW_COUNT,
  );
}

/** Turns a column of "Provento" and "Desconto" into P and D markers, and drops its informative rows. */
export function resolveTypeColumn(fragments: Fragment[]): Fragment[] {
  const cells = findTypeCells(fragments);
  const informativeCells = cells.filter((cell) => hasType(cell, INFORMATIVE_TYPE));
  return fragments
    .filter((fragment) => !informativeCells.some((cell) => isOnSameLine(cell, fragment)))
    .map((fragment) =>
      cells.includes(fragment)
        ? { ...fragment, text: hasType(fragment, EARNING_TYPE) ? 'P' : 'D' }
        : fragment,
    );
}
