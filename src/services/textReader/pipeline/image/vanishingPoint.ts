import { createAlignmentScorer, type Points, thinPoints } from './alignment';

/**
 * The family of lines `y = offset + (slope + convergence * offset) * x`, which is how parallel lines
 * appear in perspective.
 */
export interface VanishingPoint {
  slope: number;
  convergence: number;
}

interface Candidate extends VanishingPoint {
  score: number;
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
/** Coarse bins blur thin rules into the text beside them, so the best coarse score can be wrong. */
const COARSE_CANDIDATE_COUNT = 12;
const MEDIUM_STEP = 0.004;
const FINE_STEP = 0.0015;

/** Writes to `offsets` which line of the family each point lies on. */
function writeOffsets(
  offsets: Float32Array,
  { xs, ys }: Points,
  { slope, convergence }: VanishingPoint,
  meanX: number,
): void {
  // Keeps the scale at the middle of the ink, or a candidate would score by shrinking it.
  const scale = 1 + convergence * meanX;
  for (let index = 0; index < xs.length; index++) {
    const x = xs[index] ?? 0;
    offsets[index] = (scale * ((ys[index] ?? 0) - slope * x)) / (1 + convergence * x);
  }
}

/** The candidates of the grid, best first. The center wins a tie. */
function searchGrid(points: Points, search: Search): Candidate[] {
  const { center, slopeRange, convergenceRange, step } = search;
  const scoreOffsets = createAlignmentScorer(step);
  const offsets = new Float32Array(points.xs.length);
  const meanX = points.xs.reduce((sum, x) => sum + x, 0) / points.xs.length;
  function getScore(candidate: VanishingPoint): number {
    writeOffsets(offsets, points, candidate, meanX);
    return scoreOffsets(offsets);
  }

  const candidates = [{ ...center, score: getScore(center) }];
  for (let slope = -slopeRange; slope <= slopeRange; slope += step) {
    // Convergence moves a point by `x * y` times its change, so it needs half the resolution.
    for (let change = -convergenceRange; change <= convergenceRange; change += 2 * step) {
      const candidate = { slope: center.slope + slope, convergence: center.convergence + change };
      candidates.push({ ...candidate, score: getScore(candidate) });
    }
  }
  return candidates.sort((first, second) => second.score - first.score);
}

/** The best candidate within a few steps of any of `centers`. */
function refineCandidates(points: Points, centers: Candidate[], step: number): Candidate {
  return centers
    .flatMap((center) =>
      searchGrid(points, { center, slopeRange: 4 * step, convergenceRange: 10 * step, step }),
    )
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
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
  const medium = refineCandidates(points, coarse.slice(0, COARSE_CANDIDATE_COUNT), MEDIUM_STEP);
  return refineCandidates(points, [medium], FINE_STEP);
}
