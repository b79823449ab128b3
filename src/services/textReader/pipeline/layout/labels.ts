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
  getCell,
  hasHorizontalRuleBetween,
  hasVerticalRuleBetween,
  type Rules,
} from '../page';

/** The text of one item or field, which may wrap over several lines. */
export interface Label extends Fragment {
  lineHeight: number;
}

// Lengths are multiples of the line height.
const MAX_WORD_GAP = 2.6;
const MAX_CODE_GAP = 14;
const MAX_LINE_GAP = 1.1;
/** A taller ruled area is a column of several items, not the cell of one. */
const MAX_CELL_HEIGHT = 7.5;

const CODE = /^\d{1,5}(?:[.,]\d{1,2})?(?: ?[-–])?$/;
/** A number that is followed by a unit, or is the "13" of "13 salário", is not a code. */
const LEADING_CODE =
  /^(?!13\b ?\D|\d+[.,]?\d* ?(?:dias?|horas?(?! ex)|avos|hs?|a|de)\b)\d{2,5}(?:[.,]\d{1,2})?[ .–-]+(?:\p{L}|13|1\/3)/iu;
const TOTAL = /^(?:total|totais|soma|(?:valor )?(?:rescisorio )?liquido(?! de \S*faltas))\b/;

export const isTotalLabel = (text: string): boolean => TOTAL.test(normalizeLabel(text));
const startsItem = (text: string): boolean => LEADING_CODE.test(text) || isTotalLabel(text);

/** Whether `box` lies in a ruled cell small enough to hold only one item. */
export function isInSmallCell(rules: Rules, box: Box, lineHeight: number): boolean {
  return getHeight(getCell(rules, box)) < MAX_CELL_HEIGHT * lineHeight;
}

/** Joins a code with the label in the next column, and the parts of a widely spaced label. */
function joinAlongLines(fragments: Fragment[], rules: Rules): Fragment[] {
  return groupIntoRuns(fragments, (run, fragment) => {
    const gap = (fragment.left - run.right) / getHeight(fragment);
    if (startsItem(fragment.text) || CODE.test(fragment.text)) return false;
    if (run.items.length === 1 && CODE.test(run.items[0]?.text ?? '')) return gap < MAX_CODE_GAP;
    return gap < MAX_WORD_GAP && !hasVerticalRuleBetween(rules, run, fragment);
  }).map(({ items, ...box }) => ({ ...box, text: items.map(({ text }) => text).join(' ') }));
}

/** Whether an amount follows `box` on its own lines, before any other text does. */
function hasOwnAmount(box: Box, amounts: Box[], lines: Fragment[]): boolean {
  const words = lines.filter(({ text }) => startsItem(text));
  const next = findMinimum(
    [...amounts, ...words].filter((other) => other.left >= box.right && isOnSameLine(box, other)),
    (other) => other.left,
  );
  return next !== undefined && amounts.includes(next);
}

/** Joins text fragments into labels. `amounts` tell a wrapped line from the next row. */
export function buildLabels(fragments: Fragment[], amounts: Box[], rules: Rules): Label[] {
  const lines = joinAlongLines(fragments, rules).sort(
    (first, second) => getCenterY(first) - getCenterY(second),
  );

  function continuesLabel(label: Label, line: Fragment): boolean {
    const isAdjacent =
      getOverlapX(label, line) > 0 &&
      -getOverlapY(label, line) < MAX_LINE_GAP * label.lineHeight &&
      !hasHorizontalRuleBetween(rules, label, line);
    if (!isAdjacent) return false;
    const hasAmount = hasOwnAmount(line, amounts, lines);
    if (hasAmount && hasOwnAmount(label, amounts, lines)) return false;
    if (isInSmallCell(rules, line, label.lineHeight) && startsItem(label.text)) return true;
    // A row with its own amount continues a label only when that label opened an item.
    return (
      !startsItem(line.text) &&
      (!hasAmount || startsItem(label.text) || /^[^\p{Lu}\d]/u.test(line.text))
    );
  }

  const labels: Label[] = [];
  for (const line of lines) {
    const label = labels.findLast((candidate) => continuesLabel(candidate, line));
    if (label) {
      Object.assign(label, getBoundingBox([label, line]), { text: `${label.text} ${line.text}` });
    } else {
      labels.push({ ...line, lineHeight: getHeight(line) });
    }
  }
  return labels;
}
