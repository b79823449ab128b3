import { type Box, getHeight, getOverlapX, getOverlapY, getWidth } from '../geometry';
import type { Component } from './components';

// Lengths are multiples of the text height.
/** A bar reaches below the baseline, unlike a `1`, an `I` or an `l`. */
const MIN_BAR_HEIGHT = 1.15;
const MAX_BAR_WIDTH = 0.45;
const MAX_ROW_GAP = 1.2;
/** A bar that a crease has bent or shortened still counts, this near to the rest of its border. */
const MAX_BORDER_GAP = 8;
/** The share of its box that a bar fills, and a parenthesis does not. */
const MIN_STRAIGHT_FILL = 0.55;

/** The `|` characters that a text-mode report stacks into column borders. */
export function findTypedRules(components: Component[], textHeight: number): Box[] {
  const bars = components.filter(
    (component) =>
      getHeight(component) >= textHeight && getWidth(component) <= MAX_BAR_WIDTH * textHeight,
  );
  const straightBars = bars.filter(
    (bar) =>
      getHeight(bar) >= MIN_BAR_HEIGHT * textHeight &&
      bar.pixelCount >= MIN_STRAIGHT_FILL * getWidth(bar) * getHeight(bar),
  );
  const isStacked = (bar: Box, others: Box[], maxGap: number): boolean =>
    others.some(
      (other) =>
        other !== bar &&
        getOverlapX(bar, other) > 0 &&
        -getOverlapY(bar, other) < maxGap * textHeight,
    );
  const borders = straightBars.filter((bar) => isStacked(bar, straightBars, MAX_ROW_GAP));
  return bars.filter((bar) => isStacked(bar, borders, MAX_BORDER_GAP));
}
