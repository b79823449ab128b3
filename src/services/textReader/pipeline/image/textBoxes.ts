import {
  type Box,
  getBoundingBox,
  getCenterY,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
} from '../geometry';
import { groupIntoRuns, type Run } from '../groupIntoRuns';
import { hasVerticalRuleBetween, type Rules } from '../page';
import { type Component, findComponents } from './components';
import type { Raster } from './raster';

// Lengths are multiples of the text height.
const MIN_LETTER_HEIGHT = 0.5;
const MAX_LETTER_HEIGHT = 3.5;
const MIN_LETTER_AREA = 0.04;
const MIN_TWO_LINE_HEIGHT = 2;
const MIN_TEXT_WIDTH = 0.35;
/** Wider than a space in a monospaced font. */
const MAX_WORD_GAP = 1.5;
const MIN_DASH_WIDTH = 0.25;
const MAX_DASH_WIDTH = 1.1;
const MAX_DASH_GAP = 1.25;
const MIN_PIECE_HEIGHT = 0.25;
const MAX_PIECE_GAP = 0.55;
const MAX_DASH_OFFSET = 0.22;

/** Splits a component at its emptiest row when a descender has joined two lines of text. */
function splitJoinedLines(mask: Raster, component: Component, textHeight: number): Box[] {
  const height = getHeight(component);
  if (height < MIN_TWO_LINE_HEIGHT * textHeight) return [component];
  const firstRow = Math.round(component.top + height / 3);
  const inkCounts = Array.from({ length: Math.round(height / 3) }, (_, index) => {
    const rowStart = (firstRow + index) * mask.width;
    return mask.data
      .subarray(rowStart + component.left, rowStart + component.right)
      .reduce((sum, pixel) => sum + pixel, 0);
  });
  const lowestCount = Math.min(...inkCounts);
  if (lowestCount > (0.5 * component.pixelCount) / height) return [component];
  const row = firstRow + inkCounts.indexOf(lowestCount);
  return [
    { ...component, bottom: row },
    { ...component, top: row },
  ];
}

/** The dashes that stand alone, unlike those of a typed line or a leader. */
function findDashes(components: Component[], textHeight: number): Box[] {
  const dashes = components.filter(
    (component) =>
      getHeight(component) < MIN_LETTER_HEIGHT * textHeight &&
      getWidth(component) > Math.max(getHeight(component), MIN_DASH_WIDTH * textHeight) &&
      getWidth(component) < MAX_DASH_WIDTH * textHeight,
  );
  const isNextTo = (first: Box, second: Box): boolean =>
    getOverlapY(first, second) > 0 && -getOverlapX(first, second) < textHeight;
  return dashes.filter((dash) => !dashes.some((other) => other !== dash && isNextTo(dash, other)));
}

/** Widens `box` over a minus sign or a hyphen at either end, which is too flat to be a letter. */
function includeDashes(box: Box, dashes: Box[], rules: Rules): Box {
  const height = getHeight(box);
  const nearDashes = dashes.filter(
    (dash) =>
      -getOverlapX(box, dash) < MAX_DASH_GAP * height &&
      Math.abs(getCenterY(dash) - getCenterY(box)) < MAX_DASH_OFFSET * height &&
      !hasVerticalRuleBetween(rules, box, dash) &&
      !hasVerticalRuleBetween(rules, dash, box),
  );
  return getBoundingBox([box, ...nearDashes]);
}

/** Widens `box` over a first character that is so thin that it broke into small pieces. */
function includeBrokenStart(box: Box, pieces: Box[], rules: Rules): Box {
  const nearPieces = pieces.filter(
    (piece) =>
      piece.left < box.left &&
      box.left - piece.right < MAX_PIECE_GAP * getHeight(box) &&
      getOverlapY(box, piece) >= getHeight(piece) - 1 &&
      !hasVerticalRuleBetween(rules, piece, box),
  );
  return getBoundingBox([box, ...nearPieces]);
}

/** Chains the ink of `mask` into single-line boxes, from top to bottom. */
export function findTextBoxes(mask: Raster, rules: Rules, textHeight: number): Box[] {
  const components = findComponents(mask);
  const dashes = findDashes(components, textHeight);
  const pieces = components.filter(
    (component) => getHeight(component) >= MIN_PIECE_HEIGHT * textHeight,
  );
  const letters = components
    .filter(
      (component) =>
        getHeight(component) >= MIN_LETTER_HEIGHT * textHeight &&
        getHeight(component) <= MAX_LETTER_HEIGHT * textHeight &&
        component.pixelCount >= MIN_LETTER_AREA * textHeight ** 2,
    )
    .flatMap((component) => splitJoinedLines(mask, component, textHeight));
  const canAppend = (run: Run<Box>, letter: Box): boolean =>
    letter.left - run.right < MAX_WORD_GAP * Math.max(textHeight, getHeight(letter)) &&
    !hasVerticalRuleBetween(rules, run.items.at(-1) ?? run, letter);
  const runs = groupIntoRuns(letters, canAppend).map((run) =>
    includeDashes(includeBrokenStart(run, pieces, rules), dashes, rules),
  );
  // Two runs of one line overlap when they share a dash, or the pieces of a broken letter.
  return groupIntoRuns(runs, (run, piece) => piece.left <= run.right + 1)
    .filter((run) => getWidth(run) >= MIN_TEXT_WIDTH * textHeight)
    .map(({ left, top, right, bottom }) => ({ left, top, right, bottom }))
    .sort((first, second) => getCenterY(first) - getCenterY(second));
}
