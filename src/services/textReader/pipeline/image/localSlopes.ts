import { findMinimum, getSum } from '../collections';
import { createAlignmentScorer, type Points } from './alignment';

export interface LocalSlope {
  x: number;
  y: number;
  slope: number;
  /** High for long lines of ink, near 0 for a tile with a few letters. */
  certainty: number;
}

const TILE_SIZE = 0.18;
const MIN_POINT_COUNT = 40;
const BIN_WIDTH = 0.0015;
/** From -0.16 to 0.16. */
const CANDIDATE_SLOPES = Array.from({ length: 55 }, (_, index) => (index - 27) * 0.006);
/** Neighboring candidates vote together, which smooths the noise of a sparse histogram. */
const SMOOTHING_RADIUS = 2;

function splitIntoTiles({ xs, ys }: Points): { x: number; y: number }[][] {
  const tiles = new Map<string, { x: number; y: number }[]>();
  xs.forEach((x, index) => {
    const y = ys[index] ?? 0;
    const key = `${Math.floor(x / TILE_SIZE)},${Math.floor(y / TILE_SIZE)}`;
    const tile = tiles.get(key) ?? [];
    tile.push({ x, y });
    tiles.set(key, tile);
  });
  return [...tiles.values()].filter((tile) => tile.length >= MIN_POINT_COUNT);
}

/** The slope of the text and rules in each inked tile of a page. */
export function measureLocalSlopes(points: Points): LocalSlope[] {
  const getScore = createAlignmentScorer(BIN_WIDTH);
  return splitIntoTiles(points).map((tile) => {
    const x = getSum(tile.map((point) => point.x)) / tile.length;
    const y = getSum(tile.map((point) => point.y)) / tile.length;
    const scores = CANDIDATE_SLOPES.map((slope) =>
      getScore(new Float32Array(tile.map((point) => point.y - slope * (point.x - x)))),
    );
    const candidates = CANDIDATE_SLOPES.map((slope, index) => {
      const neighbors = scores.slice(
        Math.max(0, index - SMOOTHING_RADIUS),
        index + SMOOTHING_RADIUS + 1,
      );
      return { slope, score: getSum(neighbors) / neighbors.length };
    });
    const { slope = 0, score = 0 } = findMinimum(candidates, (candidate) => -candidate.score) ?? {};
    return {
      x,
      y,
      slope,
      certainty: Math.sqrt(Math.max(0, score - getSum(scores) / scores.length)),
    };
  });
}
