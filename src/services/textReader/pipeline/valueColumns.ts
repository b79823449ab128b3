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

const isNumeric = ({ text }: Fragment): boolean => !WORD.test(text) && !DATE_OR_RATE.test(text);

/** Whether most of the numbers that are aligned with `fragment` are amounts, and not codes. */
function isInValueColumn(fragment: Fragment, fragments: Fragment[]): boolean {
  const height = getHeight(fragment);
  const column = fragments.filter(
    (other) =>
      other !== fragment &&
      Math.abs(other.right - fragment.right) < ALIGNMENT_TOLERANCE * height &&
      Math.abs(other.top - fragment.top) < MAX_ROW_DISTANCE * height &&
      isNumeric(other),
  );
  const amountCount = column.filter(({ text }) => parseAmount(text)).length;
  return amountCount > 0 && 2 * amountCount >= column.length;
}

/** Whether `fragment` is no valid amount, yet has the size of one and stands among them. */
export function isUnreadableAmount(fragment: Fragment, fragments: Fragment[]): boolean {
  const height = getHeight(fragment);
  return (
    !parseAmount(fragment.text) &&
    isNumeric(fragment) &&
    getWidth(fragment) >= MIN_AMOUNT_WIDTH * height &&
    getWidth(fragment) <= MAX_AMOUNT_WIDTH * height &&
    isInValueColumn(fragment, fragments)
  );
}
