import { findMinimum } from '../collections';
import { createAlignmentScorer, type Points } from './alignment';

/** How far below its straight position a line of text runs at (`x`, `y`), on a bent sheet. */
export type Curl = (x: number, y: number) => number;

/** The shapes that a curl is a weighted sum of, over the inked area scaled to -1 to 1. */
const SHAPES: Curl[] = [
  (x) => x * x - 1 / 3,
  (x) => x,
  (x, y) => (x * x - 1 / 3) * y,
  (x, y) => x * y,
  (x) => x * x * x - 0.6 * x,
  (x, y) => x * (y * y - 1 / 3),
  (x, y) => (x * x * x - 0.6 * x) * y,
  (x) => x * x * (x * x - 6 / 7),
];
const STEPS = [0.003, 0.003, 0.0015, 0.0015, 0.0007];
/** No change comes first, so that it wins a tie. */
const STEP_MULTIPLES = [0, -1, 1, -2, 2];
const BIN_WIDTH = 0.002;

function createNormalizer(values: Float32Array): (value: number) => number {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return (value) =>
    Math.max(-1, Math.min(1, (2 * (value - minimum)) / (maximum - minimum || 1) - 1));
}

/** Fits the curl that best straightens the rows of `points`, one shape at a time. */
export function estimateCurl({ xs, ys }: Points): Curl {
  const normalizeX = createNormalizer(xs);
  const normalizeY = createNormalizer(ys);
  const getScore = createAlignmentScorer(BIN_WIDTH);
  const terms = SHAPES.map((shape) => ({
    shape,
    weight: 0,
    values: xs.map((x, index) => shape(normalizeX(x), normalizeY(ys[index] ?? 0))),
  }));
  let offsets = ys;
  for (const step of STEPS) {
    for (const term of terms) {
      const shift = (multiple: number): Float32Array =>
        offsets.map((offset, index) => offset - multiple * step * (term.values[index] ?? 0));
      const multiple = findMinimum(STEP_MULTIPLES, (candidate) => -getScore(shift(candidate))) ?? 0;
      offsets = shift(multiple);
      term.weight += multiple * step;
    }
  }
  return (x, y) => {
    const [normalX, normalY] = [normalizeX(x), normalizeY(y)];
    return terms.reduce((sum, { shape, weight }) => sum + weight * shape(normalX, normalY), 0);
  };
}
