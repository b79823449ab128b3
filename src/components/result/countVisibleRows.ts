import type { CalcResult } from '../../explanation';

/** The least that the app bar, the summary, a section title and the footer take together. */
const FIXED_HEIGHT = 362;
const DISTRIBUTION_HEIGHT = 108;
const ROW_HEIGHT = 63;

/** An upper estimate of the item rows of `result` that show before the user scrolls. */
export function countVisibleRows({ distribution }: CalcResult, windowHeight: number): number {
  const rowsHeight = windowHeight - FIXED_HEIGHT - (distribution ? DISTRIBUTION_HEIGHT : 0);
  return Math.max(1, Math.ceil(rowsHeight / ROW_HEIGHT));
}
