import { findMinimum } from '../collections';
import { type Box, getCenterX, getCenterY, getOverlapX, getOverlapY, getWidth } from '../geometry';
import { getCell, hasHorizontalRuleBetween, type Rules } from '../page';
import { isInSmallCell, isTotalLabel, type Label } from './labels';

// Lengths are multiples of the label's line height.
const MAX_CAPTION_GAP = 2.2;
const MAX_BASELINE_GAP = 0.8;

function isInSameCell(label: Label, amount: Box, rules: Rules): boolean {
  const cell = getCell(rules, amount);
  return (
    Number.isFinite(getWidth(cell)) &&
    isInSmallCell(rules, amount, label.lineHeight) &&
    cell.left < getCenterX(label) &&
    getCenterX(label) < cell.right &&
    !hasHorizontalRuleBetween(rules, label, amount)
  );
}

function isAbove(label: Label, amount: Box, rules: Rules): boolean {
  if (label.bottom > getCenterY(amount)) return false;
  const gap = amount.top - label.bottom;
  return (
    isInSameCell(label, amount, rules) ||
    (getOverlapX(label, amount) > 0 && gap < MAX_CAPTION_GAP * label.lineHeight)
  );
}

/** The nearest label to the left: on the amount's line, or else within the same ruled row. */
function findLabelBeside(labels: Label[], amount: Box, rules: Rules): Label | undefined {
  const cell = getCell(rules, amount);
  const toLeft = labels.filter((label) => label.left < amount.left);
  const onLine = toLeft.filter((label) => getOverlapY(label, amount) > 0.3 * label.lineHeight);
  const inRow = toLeft.filter((label) =>
    isInSmallCell(rules, amount, label.lineHeight)
      ? cell.top < getCenterY(label) && getCenterY(label) < cell.bottom
      : -getOverlapY(label, amount) < MAX_BASELINE_GAP * label.lineHeight,
  );
  const nearestOnLine = findMinimum(onLine, (label) => -label.left);
  // A label of another line counts only when it stands in a column nearer to the amount.
  const nearer = inRow.filter((label) => !nearestOnLine || label.left >= nearestOnLine.right);
  const nearestColumn = findMinimum(nearer, (label) => -label.left);
  if (!nearestColumn) return nearestOnLine;
  return findMinimum(
    nearer.filter((label) => getOverlapX(label, nearestColumn) > 0),
    (label) => Math.abs(getCenterY(label) - getCenterY(amount)),
  );
}

/** The label that `amount` belongs to: a caption above it in its cell, or the label of its row. */
export function findOwner(labels: Label[], amount: Box, rules: Rules): Label | undefined {
  const beside = findLabelBeside(labels, amount, rules);
  const above = findMinimum(
    labels.filter((label) => isAbove(label, amount, rules)),
    (label) => -label.bottom,
  );
  if (!above || !beside) return beside ?? above;
  const isBesideOnLine = getOverlapY(beside, amount) > 0;
  if (isBesideOnLine && (isTotalLabel(beside.text) || isInSameCell(beside, amount, rules))) {
    return beside;
  }
  return isInSameCell(above, amount, rules) || getOverlapX(above, beside) < 0 ? above : beside;
}
