import { findMinimum } from '../collections';
import { type Box, getCenterY, getOverlapX, getOverlapY } from '../geometry';
import type { Rules } from '../page';
import { containsCenter, findClosedCell, findRowCell } from './cells';
import { isTotalLabel, type Label, startsItem } from './labels';

// Lengths are multiples of the label's line height.
const MAX_CAPTION_GAP = 2.2;
const MAX_BASELINE_GAP = 0.8;
const MIN_LINE_OVERLAP = 0.3;

const isOnLine = (label: Label, amount: Box): boolean =>
  getOverlapY(label, amount) > MIN_LINE_OVERLAP * label.lineHeight;

/** Of the rightmost column of `labels`, the label that is most level with `amount`. */
function findNearest(labels: Label[], amount: Box): Label | undefined {
  const rightmost = findMinimum(labels, (label) => -label.left);
  return findMinimum(
    labels.filter((label) => rightmost && getOverlapX(label, rightmost) > 0),
    (label) => Math.abs(getCenterY(label) - getCenterY(amount)),
  );
}

/** The nearest label to the left: on the amount's line, or else within the same ruled row. */
function findLabelBeside(labels: Label[], amount: Box, rules: Rules): Label | undefined {
  const row = findRowCell(rules, amount);
  const toLeft = labels.filter((label) => label.left < amount.left);
  const nearestOnLine = findNearest(
    toLeft.filter((label) => isOnLine(label, amount)),
    amount,
  );
  const isInUnruledRow = (label: Label): boolean =>
    nearestOnLine
      ? startsItem(label.text) && isOnLine(label, nearestOnLine)
      : -getOverlapY(label, amount) < MAX_BASELINE_GAP * label.lineHeight;
  // A label of another line counts only when it stands in a column nearer to the amount.
  const nearer = toLeft
    .filter(
      (label) =>
        !nearestOnLine ||
        (getOverlapX(label, nearestOnLine) <= 0 && label.left > nearestOnLine.left),
    )
    .filter((label) =>
      row ? row.top < getCenterY(label) && getCenterY(label) < row.bottom : isInUnruledRow(label),
    );
  return findNearest(nearer, amount) ?? nearestOnLine;
}

/** The label that `amount` belongs to: the label of its row, or a caption above it. */
export function findOwner(labels: Label[], amount: Box, rules: Rules): Label | undefined {
  const cell = findClosedCell(rules, amount);
  const isInCell = (label: Label): boolean => cell !== undefined && containsCenter(cell, label);
  const isCaption = (label: Label): boolean =>
    getOverlapX(label, amount) > 0 &&
    amount.top - label.bottom < MAX_CAPTION_GAP * label.lineHeight;
  const above = findMinimum(
    labels.filter(
      (label) => label.bottom < getCenterY(amount) && (isInCell(label) || isCaption(label)),
    ),
    // Of several captions on one line, the one over the amount wins.
    (label) => -label.bottom - (isCaption(label) ? label.lineHeight / 2 : 0),
  );
  const beside = findLabelBeside(labels, amount, rules);
  if (!above || !beside) return beside ?? above;
  if (isOnLine(beside, amount) && isInCell(beside)) return beside;
  if (!isOnLine(beside, amount) && isTotalLabel(above.text)) return above;
  const isTotalCaption = isTotalLabel(above.text) && getOverlapX(above, beside) < 0;
  return isInCell(above) || (isTotalCaption && !isTotalLabel(beside.text)) ? above : beside;
}
