export interface Point {
  x: number;
  y: number;
}

/**
 * The family of lines `y = offset + (slope + convergence * offset) * x`, which is how parallel lines
 * appear in perspective. Coordinates are centered, with the image's long side from -1 to 1.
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
const MAX_OFFSET = 2.5;
const COARSE_STEP = 0.01;
const COARSE_POINT_COUNT = 5000;
const REFINEMENT_STEPS = [0.004, 0.0015];

/** High when the points fall on few lines of the family: the energy of their histogram's edges. */
function getAlignmentScore(points: Point[], candidate: VanishingPoint, bins: Int32Array): number {
  const { slope, convergence } = candidate;
  const binsPerUnit = bins.length / (2 * MAX_OFFSET);
  bins.fill(0);
  for (const { x, y } of points) {
    const offset = (y - slope * x) / (1 + convergence * x);
    const index = ((offset + MAX_OFFSET) * binsPerUnit) | 0;
    bins[index] = (bins[index] ?? 0) + 1;
  }
  let score = 0;
  for (let index = 1; index < bins.length; index++) {
    score += ((bins[index] ?? 0) - (bins[index - 1] ?? 0)) ** 2;
  }
  return score;
}

function searchGrid(points: Point[], search: Search): VanishingPoint {
  const { center, slopeRange, convergenceRange, step } = search;
  const bins = new Int32Array(Math.round((2 * MAX_OFFSET) / step));
  let best = center;
  let bestScore = getAlignmentScore(points, center, bins);
  for (let slope = -slopeRange; slope <= slopeRange; slope += step) {
    // Convergence moves a point by `x * y` times its change, so it needs half the resolution.
    for (let change = -convergenceRange; change <= convergenceRange; change += 2 * step) {
      const candidate = { slope: center.slope + slope, convergence: center.convergence + change };
      const score = getAlignmentScore(points, candidate, bins);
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
  points: Point[],
  expectedSlope: number,
  slopeRange: number,
): VanishingPoint {
  const stride = Math.ceil(points.length / COARSE_POINT_COUNT);
  const coarse = searchGrid(
    points.filter((_, index) => index % stride === 0),
    {
      center: { slope: expectedSlope, convergence: 0 },
      slopeRange,
      convergenceRange: MAX_CONVERGENCE,
      step: COARSE_STEP,
    },
  );
  return REFINEMENT_STEPS.reduce(
    (center, step) =>
      searchGrid(points, { center, slopeRange: 5 * step, convergenceRange: 12 * step, step }),
    coarse,
  );
}
