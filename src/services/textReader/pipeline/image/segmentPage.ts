import { type Box, getCenterY, getHeight, getWidth } from '../geometry';
import { groupIntoRuns, type Run } from '../groupIntoRuns';
import { hasVerticalRuleBetween, type Rules } from '../page';
import { type Component, estimateTextHeight, findComponents } from './components';
import { getInkMask } from './ink';
import type { Raster } from './raster';
import { fillBoxes, findRules } from './rules';

export interface SegmentedPage {
  /** The ink density with the rules erased. */
  density: Raster;
  textBoxes: Box[];
  rules: Rules;
}

// Lengths are multiples of the text height.
const MIN_LETTER_HEIGHT = 0.5;
const MAX_LETTER_HEIGHT = 3.5;
const MIN_LETTER_AREA = 0.04;
const MIN_TWO_LINE_HEIGHT = 2;
const MIN_TEXT_WIDTH = 0.45;
/** Wider than a space in a monospaced font. */
const MAX_WORD_GAP = 1.5;
const RULE_MARGIN_PIXELS = 2;
/** A light gray rule passes only a threshold at which blurred text would run together. */
const FAINT_THRESHOLD_SCALE = 0.55;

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

function findTextBoxes(mask: Raster, rules: Rules, textHeight: number): Box[] {
  const letters = findComponents(mask)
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
  return groupIntoRuns(letters, canAppend)
    .filter((run) => getWidth(run) >= MIN_TEXT_WIDTH * textHeight)
    .map(({ left, top, right, bottom }) => ({ left, top, right, bottom }))
    .sort((first, second) => getCenterY(first) - getCenterY(second));
}

/** Separates a rectified ink density into table rules and single-line boxes of text. */
export function segmentPage(rectified: Raster): SegmentedPage {
  const mask = getInkMask(rectified);
  const textHeight = estimateTextHeight(findComponents(mask));
  const faintRules = findRules(getInkMask(rectified, FAINT_THRESHOLD_SCALE), textHeight);
  const darkRules = findRules(mask, textHeight);
  const rules = {
    horizontal: [...darkRules.horizontal, ...faintRules.horizontal],
    vertical: [...darkRules.vertical, ...faintRules.vertical],
  };

  const density = { ...rectified, data: rectified.data.slice() };
  for (const raster of [mask, density]) {
    fillBoxes(raster, [...darkRules.horizontal, ...darkRules.vertical], RULE_MARGIN_PIXELS, 0);
    fillBoxes(raster, [...faintRules.horizontal, ...faintRules.vertical], 0, 0);
  }
  return { density, rules, textBoxes: findTextBoxes(mask, rules, textHeight) };
}
