import { findMinimum, getSum } from '../collections';
import { createAlignmentScorer, type Points } from './alignment';
import { type LocalSlope, measureLocalSlopes } from './localSlopes';

/** How far below its straight position a line of text runs at (`x`, `y`), on a bent sheet. */
export type Curl = (x: number, y: number) => number;

interface Term {
  shape: Curl;
  weight: number;
}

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
const FIT_ITERATION_COUNT = 30;
/** Pulls each weight toward 0, so that a shape with little evidence stays out of the curl. */
const REGULARIZATION = 0.03;
/** A tile whose slope differs from the fit by this much has half its say. */
const OUTLIER_SLOPE = 0.02;
const DERIVATIVE_STEP = 0.01;
const REFINEMENT_STEPS = [0.0015, 0.0015, 0.0007];
/** No change comes first, so that it wins a tie. */
const STEP_MULTIPLES = [0, -1, 1];
const BIN_WIDTH = 0.002;

function createNormalizer(values: Float32Array): (value: number) => number {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return (value) =>
    Math.max(-1, Math.min(1, (2 * (value - minimum)) / (maximum - minimum || 1) - 1));
}

const sumTerms =
  (terms: Term[]): Curl =>
  (x, y) =>
    terms.reduce((sum, { shape, weight }) => sum + weight * shape(x, y), 0);

const getSlope = (curl: Curl, { x, y }: LocalSlope): number =>
  (curl(x + DERIVATIVE_STEP, y) - curl(x - DERIVATIVE_STEP, y)) / (2 * DERIVATIVE_STEP);

/** Sets the weights by robust least squares, solved one term at a time. */
function fitSlopes(terms: Term[], slopes: LocalSlope[]): void {
  const tiles = slopes.map((tile) => ({ ...tile, residual: tile.slope }));
  const penalty = REGULARIZATION * getSum(slopes.map(({ certainty }) => certainty));
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT && penalty > 0; iteration++) {
    for (const term of terms) {
      let gradient = -penalty * term.weight;
      let curvature = penalty;
      for (const tile of tiles) {
        const influence = tile.certainty / (1 + (tile.residual / OUTLIER_SLOPE) ** 2);
        gradient += influence * getSlope(term.shape, tile) * tile.residual;
        curvature += influence * getSlope(term.shape, tile) ** 2;
      }
      const change = gradient / curvature;
      term.weight += change;
      for (const tile of tiles) tile.residual -= change * getSlope(term.shape, tile);
    }
  }
}

/** Adjusts the weights so that rows also line up across the gaps between columns. */
function alignRows(terms: Term[], { xs, ys }: Points): void {
  const getScore = createAlignmentScorer(BIN_WIDTH);
  const evaluate = (curl: Curl): Float32Array => xs.map((x, index) => curl(x, ys[index] ?? 0));
  const curl = sumTerms(terms);
  const columns = terms.map((term) => ({ term, values: evaluate(term.shape) }));
  let offsets = evaluate((x, y) => y - curl(x, y));
  for (const step of REFINEMENT_STEPS) {
    for (const { term, values } of columns) {
      const shift = (multiple: number): Float32Array =>
        offsets.map((offset, index) => offset - multiple * step * (values[index] ?? 0));
      const multiple = findMinimum(STEP_MULTIPLES, (candidate) => -getScore(shift(candidate))) ?? 0;
      offsets = shift(multiple);
      term.weight += multiple * step;
    }
  }
}

/** Fits the curl that straightens the rows of `points`. */
export function estimateCurl(points: Points): Curl {
  const normalizeX = createNormalizer(points.xs);
  const normalizeY = createNormalizer(points.ys);
  const terms = SHAPES.map((shape): Term => ({
    shape: (x, y) => shape(normalizeX(x), normalizeY(y)),
    weight: 0,
  }));
  fitSlopes(terms, measureLocalSlopes(points));
  alignRows(terms, points);
  return sumTerms(terms);
}
