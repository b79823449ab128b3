import { createAlignmentScorer, type Points, thinPoints } from './alignment';

/**
 * The family of lines `y = offset + (slope + convergence * offset) * x`, which is how parallel lines
 * appear in perspective.
 */
export interface VanishingPoint {
  slope: number;
  convergence: number;
}

interface Search {
  center: VanishingPoint;
  slopeRange: number;
  convergenceRange: number;
  /** The spacing of candidates, which is also the width of a histogram bin. */
  step: number;
}

const MAX_CONVERGENCE = 0.3;

const COARSE_STEP = 0.01;
/** Points times slope range. A narrow search affords the many points that thin column rules need. */
const COARSE_BUDGET = 3000;
const REFINEMENT_STEPS = [0.004, 0.0015];

function searchGrid({ xs, ys }: Points, search: Search): VanishingPoint {
  const { center, slopeRange, convergenceRange, step } = search;
  const scoreOffsets = createAlignmentScorer(step);
  const offsets = new Float32Array(xs.length);
  const meanX = xs.reduce((sum, x) => sum + x, 0) / xs.length;
  function getScore({ slope, convergence }: VanishingPoint): number {
    // Keeps the scale at the middle of the ink, or a candidate would score by shrinking it.
    const scale = 1 + convergence * meanX;
    for (let index = 0; index < xs.length; index++) {
      const x = xs[index] ?? 0;
      offsets[index] = (scale * ((ys[index] ?? 0) - slope * x)) / (1 + convergence * x);
    }
    return scoreOffsets(offsets);
  }

  let best = center;
  let bestScore = getScore(center);
  for (let slope = -slopeRange; slope <= slopeRange; slope += step) {
    // Convergence moves a point by `x * y` times its change, so it needs half the resolution.
    for (let change = -convergenceRange; change <= convergenceRange; change += 2 * step) {
      const candidate = { slope: center.slope + slope, convergence: center.convergence + change };
      const score = getScore(candidate);
      if (score > bestScore) {
        best = candidate;
        bestScore = score;
      }
    }
  }
  return best;
}

/** Finds the family of lines that `points` lie on, within `slopeRange` of `expectedSlope`. */
export function findVanishingPoint(
  points: Points,
  expectedSlope: number,
  slopeRange: number,
): VanishingPoint {
  const coarse = searchGrid(thinPoints(points, COARSE_BUDGET / slopeRange), {
    center: { slope: expectedSlope, convergence: 0 },
    slopeRange,
    convergenceRange: MAX_CONVERGENCE,
    step: COARSE_STEP,
  });
  return REFINEMENT_STEPS.reduce(
    (center, step) =>
      searchGrid(points, { center, slopeRange: 4 * step, convergenceRange: 10 * step, step }),
    coarse,
  );
}
