import { normalizeLabel } from '../../../../documents/parsing/normalizeLabel';
import { findMinimum } from '../collections';
import {
  type Box,
  getBoundingBox,
  getCenterY,
  getHeight,
  getOverlapX,
  getOverlapY,
  isOnSameLine,
} from '../geometry';
import { groupIntoRuns } from '../groupIntoRuns';
import {
  type Fragment,
  hasHorizontalRuleBetween,
  hasVerticalRuleBetween,
  type Rules,
} from '../page';
import { containsCenter, findClosedCell, findNextCell } from './cells';

/** The text of one item or field, which may wrap over several lines. */
export interface Label extends Fragment {
  lineHeight: number;
}

interface Line extends Fragment {
  /** The start of `text`, when it came from a column of codes. */
  code?: string;
}

// Lengths are multiples of the line height.
const MAX_WORD_GAP = 2.6;
const MAX_CODE_GAP = 14;
const MAX_CENTERED_CODE_GAP = 8;
const MAX_LINE_GAP = 1.1;
const MAX_GAP_IN_CELL = 2;
const CENTERED_AMOUNT_OFFSET = 0.35;

const CODE = /^\d{1,5}(?:[.,]\d{1,2})?(?: ?[-–])?$/;
/** A number that is followed by a unit, or is the "13" of "13 salário", is not a code. */
const LEADING_CODE =
  /^(?!13\b ?\D|\d+[.,]?\d* ?(?:dias?|m[eê]s(?:es)?|horas?(?! ex)|avos|hs?|a|de)\b)\d{2,5}(?:[., ]\d{1,2})?[ .–-]+(?:\p{L}|13|1\/3|$)/iu;
/** "13O SALÁRIO", whose letter O was read as a zero. */
const MISREAD_THIRTEENTH = /^130 /;
const TOTAL =
  /^(?:total|totais|tot|soma|liq|(?:valor )?(?:rescisorio )?liquido(?! de \S*faltas)|(?:valor|saldo) a (?:receber|pagar))\b/;

/** A field of the page header, such as "Salário: 3.000,00". */
const NAMED_FIELD = /^\p{Lu}[\p{L} .]*:/u;

/** The first line of a net total whose "líquido" wraps. */
const TOTAL_PREFIX = /^valor rescisorio$/;

export const isTotalLabel = (text: string): boolean =>
  !text.startsWith('(') && TOTAL.test(normalizeLabel(text));
export const startsItem = (text: string): boolean => LEADING_CODE.test(text) || isTotalLabel(text);

/** Joins a code with the label in the next column, and the parts of a widely spaced label. */
function joinAlongLines(fragments: Fragment[], amounts: Box[], rules: Rules): Line[] {
  return groupIntoRuns(fragments, (run, fragment) => {
    const gap = (fragment.left - run.right) / getHeight(fragment);
    const followsCode = run.items.length === 1 && CODE.test(run.items[0]?.text ?? '');
    if (CODE.test(fragment.text) || isTotalLabel(fragment.text)) return false;
    if (
      followsCode &&
      (!LEADING_CODE.test(fragment.text) || MISREAD_THIRTEENTH.test(fragment.text))
    ) {
      const isBetween = (amount: Box): boolean =>
        isOnSameLine(amount, fragment) && run.left < amount.left && amount.left < fragment.left;
      // After the first column, a number before an amount is a reference, not a code.
      const startsRow = !fragments.some(
        (other) => other.right < run.left && isOnSameLine(other, run),
      );
      return gap < MAX_CODE_GAP && (startsRow || !amounts.some(isBetween));
    }
    return gap < MAX_WORD_GAP && !hasVerticalRuleBetween(rules, run, fragment);
  }).map(({ items, ...box }) => {
    const texts = items.map(({ text }) => text);
    const code = texts.length > 1 && CODE.test(texts[0] ?? '') ? texts[0] : undefined;
    return { ...box, code, text: texts.join(' ') };
  });
}

/** A code that its column centers beside three lines is level with the second, but leads the label. */
function appendLine(label: Label, { code, text }: Line): string {
  if (!code || startsItem(label.text)) return `${label.text} ${text}`;
  return `${code} ${label.text}${text.slice(code.length)}`;
}

/** Gives a wrapped label the code that its own column centers between the label's lines. */
function attachCodes(labels: Label[]): Label[] {
  const codes = labels.filter(({ text }) => CODE.test(text));
  return labels
    .filter((label) => !codes.includes(label))
    .map((label) => {
      const code = codes.find((candidate) =>
        containsCenter(
          {
            ...label,
            left: label.left - MAX_CENTERED_CODE_GAP * label.lineHeight,
            right: label.left,
          },
          candidate,
        ),
      );
      return code && !startsItem(label.text)
        ? { ...label, text: `${code.text} ${label.text}` }
        : label;
    });
}

/** Joins text fragments into labels. `amounts` tell a wrapped line from the next row. */
export function buildLabels(fragments: Fragment[], amounts: Box[], rules: Rules): Label[] {
  const lines = joinAlongLines(fragments, amounts, rules).sort(
    (first, second) => getCenterY(first) - getCenterY(second),
  );
  const itemStarts = lines.filter(({ text }) => startsItem(text));

  /** The amount that follows `box` on its own lines, before another item begins. */
  function findOwnAmount(box: Box): Box | undefined {
    const next = findMinimum(
      [...amounts, ...itemStarts].filter(
        (other) => other.left >= box.right && isOnSameLine(box, other),
      ),
      (other) => other.left,
    );
    return next && amounts.includes(next) ? next : undefined;
  }

  /** A closed cell holds one label, unless several amounts stand in it or in the cell beside it. */
  function sharesCell(label: Label, line: Fragment): boolean {
    const cell = findClosedCell(rules, line);
    if (!cell || !containsCenter(cell, label)) return false;
    const area = getBoundingBox([cell, findNextCell(rules, line) ?? cell]);
    const amountCount = amounts.filter((amount) => containsCenter(area, amount)).length;
    const lineAmount = findOwnAmount(line);
    const labelAmount = findOwnAmount(label);
    return amountCount <= 1 && (!lineAmount || !labelAmount || lineAmount === labelAmount);
  }

  /** An amount that is centered beside a label of two lines is level with neither line. */
  function findRowAmount(box: Box, lineHeight: number): Box | undefined {
    return (
      findOwnAmount(box) ??
      findOwnAmount({ ...box, bottom: box.bottom + CENTERED_AMOUNT_OFFSET * lineHeight })
    );
  }

  function isWrappedLine(label: Label, line: Fragment): boolean {
    const isAdjacent =
      getOverlapX(label, line) > 0 &&
      -getOverlapY(label, line) < MAX_LINE_GAP * label.lineHeight &&
      !hasHorizontalRuleBetween(rules, label, line);
    if (!isAdjacent || (NAMED_FIELD.test(label.text) && NAMED_FIELD.test(line.text))) return false;
    if (startsItem(line.text)) return TOTAL_PREFIX.test(normalizeLabel(label.text));
    const lineAmount = findRowAmount(line, label.lineHeight);
    const labelAmount = findRowAmount(label, label.lineHeight);
    if (!lineAmount || lineAmount === labelAmount) return true;
    // A line with an amount continues only a label that is still waiting for one.
    return !labelAmount && (startsItem(label.text) || /^[^\p{Lu}\d]/u.test(line.text));
  }

  const labels: Label[] = [];
  for (const line of lines) {
    const label = labels.findLast(
      (candidate) =>
        -getOverlapY(candidate, line) < MAX_GAP_IN_CELL * candidate.lineHeight &&
        (sharesCell(candidate, line) || isWrappedLine(candidate, line)),
    );
    if (label) {
      Object.assign(label, getBoundingBox([label, line]), { text: appendLine(label, line) });
    } else {
      labels.push({ ...line, lineHeight: getHeight(line) });
    }
  }
  return attachCodes(labels);
}
