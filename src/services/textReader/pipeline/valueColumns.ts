import { parseAmount } from './amounts';
import { getHeight, getWidth } from './geometry';
import type { Fragment } from './page';

// Lengths are multiples of the fragment's height.
const ALIGNMENT_TOLERANCE = 1;
const MAX_ROW_DISTANCE = 25;
const MIN_AMOUNT_WIDTH = 1.5;
const MAX_AMOUNT_WIDTH = 12;
const WORD = /\p{L}{4}/u;
const DATE_OR_RATE = /\d\/\d|%/;

/** Whether `fragment` is no valid amount, yet has the size of one and is aligned with one. */
export function isUnreadableAmount(fragment: Fragment, fragments: Fragment[]): boolean {
  const height = getHeight(fragment);
  return (
    !parseAmount(fragment.text) &&
    !WORD.test(fragment.text) &&
    !DATE_OR_RATE.test(fragment.text) &&
    getWidth(fragment) >= MIN_AMOUNT_WIDTH * height &&
    getWidth(fragment) <= MAX_AMOUNT_WIDTH * height &&
    fragments.some(
      (other) =>
        Math.abs(other.right - fragment.right) < ALIGNMENT_TOLERANCE * height &&
        Math.abs(other.top - fragment.top) < MAX_ROW_DISTANCE * height &&
        parseAmount(other.text),
    )
  );
}
