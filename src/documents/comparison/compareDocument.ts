import { findItem, toDecimalString } from '../../engine';
import { getItemLabel } from '../../explanation';
import { i18n } from '../../locales/i18n';
import type { Comparison, DocLine } from '../documentCheck';
import { checkTotals } from '../parsing/checkTotals';
import type { ParsedDocument } from '../parsing/parsedDocument';
import type { ComparisonContext, ComparisonRequest } from './context';
import { createDocLine } from './docLines';
import { groupRows } from './groups';
import { createHeadline, sumNetDifferences } from './headline';
import { createRows } from './rows';
import { listWarnings } from './warnings';

/** A row that was read without its value matters only while the totals do not confirm the rest. */
export function isReadingDoubtful({ lines, totals }: ParsedDocument): boolean {
  const { status } = checkTotals(lines, totals);
  const hasUnreadValue = lines.some(({ rawText, value }) => value === null && rawText !== '');
  return status === 'mismatch' || (status === 'unverified' && hasUnreadValue);
}

/** An acknowledged deduction stays among the other rows to review, where the user pressed it. */
function getSortRank({ status, severity }: DocLine): number {
  if (status === 'match') return 2;
  return severity === 'loss' ? 0 : 1;
}

/** The fine is deposited in the FGTS account, so the form does not list it. */
function describeFgtsFine(lines: DocLine[], context: ComparisonContext): Comparison['fgtsFine'] {
  const { t, breakdown, language } = context;
  const fine = findItem(breakdown.items, 'fgtsFine');
  if (!fine || lines.some(({ mappedItemId }) => mappedItemId === 'fgtsFine')) return null;
  const note = t(fine.operands.isBalanceEstimated ? 'fgtsFine.estimated' : 'fgtsFine.note');
  return { label: getItemLabel('fgtsFine', language), amount: fine.amount, note };
}

/** Compares the employer's document with the calculation, item by item. */
export function compareDocument(request: ComparisonRequest): Comparison {
  const { breakdown, document, language } = request;
  const context: ComparisonContext = {
    ...request,
    t: i18n.getFixedT(language, 'comparison'),
    isReadingDoubtful: isReadingDoubtful(document),
  };
  const lines = groupRows(createRows(breakdown, document.lines), breakdown)
    .map((row) => createDocLine(row, context))
    .sort((first, second) => getSortRank(first) - getSortRank(second));
  const openLines = lines.filter(({ severity }) => severity !== 'settled');
  return {
    language,
    headline: createHeadline(openLines, context),
    netDifference: toDecimalString(sumNetDifferences(openLines)),
    lines,
    warnings: listWarnings(context),
    fgtsFine: describeFgtsFine(lines, context),
  };
}
