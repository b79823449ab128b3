import { type Box, getBoundingBox, getHeight, getWidth } from '../geometry';
import { findComponents, isGlyphLike } from './components';
import { getInkMask } from './ink';
import { createRaster, type Raster, rotateQuarterTurn, samplePixel } from './raster';
import { isTextVertical } from './textDirection';
import { findVanishingPoint, type Point, type VanishingPoint } from './vanishingPoint';

/** The tangent of 35°. */
const MAX_ROW_SLOPE = 0.7;
/** How far columns may lean from perpendicular to the rows. */
const MAX_COLUMN_SHEAR = 0.2;
const MAX_POINT_COUNT = 30_000;
const MAX_OUTPUT_PIXELS = 8_000_000;
/** In centered coordinates. */
const MARGIN = 0.02;

interface Perspective {
  rows: VanishingPoint;
  columns: VanishingPoint;
}

const getUnitLength = (raster: Raster): number => Math.max(raster.width, raster.height) / 2;

/** An even sample of the ink pixels, in centered coordinates. */
function sampleInkPoints(mask: Raster): Point[] {
  const { width, height, data } = mask;
  const indexes: number[] = [];
  for (let index = data.indexOf(1); index >= 0; index = data.indexOf(1, index + 1)) {
    indexes.push(index);
  }
  const stride = Math.ceil(indexes.length / MAX_POINT_COUNT);
  const unitLength = getUnitLength(mask);
  return indexes
    .filter((_, position) => position % stride === 0)
    .map((index) => ({
      x: ((index % width) - width / 2) / unitLength,
      y: (Math.floor(index / width) - height / 2) / unitLength,
    }));
}

function estimatePerspective(points: Point[]): Perspective {
  const rows = findVanishingPoint(points, 0, MAX_ROW_SLOPE);
  const transposedPoints = points.map(({ x, y }) => ({ x: y, y: x }));
  return { rows, columns: findVanishingPoint(transposedPoints, -rows.slope, MAX_COLUMN_SHEAR) };
}

/** The inverse of the mapping in `warp`. */
function projectToPage({ rows, columns }: Perspective, { x, y }: Point): Point {
  const u = x - columns.slope * y;
  const v = y - rows.slope * x;
  const depth = 1 - rows.slope * columns.slope + rows.convergence * u + columns.convergence * v;
  return { x: u / depth, y: v / depth };
}

function getPageBounds(perspective: Perspective, points: Point[]): Box {
  return getBoundingBox(
    points
      .map((point) => projectToPage(perspective, point))
      .map(({ x, y }) => ({
        left: x - MARGIN,
        top: y - MARGIN,
        right: x + MARGIN,
        bottom: y + MARGIN,
      })),
  );
}

function warp(source: Raster, { rows, columns }: Perspective, bounds: Box): Raster {
  const unitLength = getUnitLength(source);
  const scale = Math.min(
    unitLength * Math.hypot(1, rows.slope),
    Math.sqrt(MAX_OUTPUT_PIXELS / (getWidth(bounds) * getHeight(bounds))),
  );
  const output = createRaster(
    Math.ceil(getWidth(bounds) * scale),
    Math.ceil(getHeight(bounds) * scale),
  );
  for (let row = 0; row < output.height; row++) {
    const v = bounds.top + row / scale;
    for (let column = 0; column < output.width; column++) {
      const u = bounds.left + column / scale;
      const zoom = unitLength / (1 - rows.convergence * u - columns.convergence * v);
      output.data[row * output.width + column] = samplePixel(
        source,
        (u + columns.slope * v) * zoom + source.width / 2,
        (v + rows.slope * u) * zoom + source.height / 2,
      );
    }
  }
  return output;
}

/**
 * Undoes a quarter turn, skew and perspective in an ink density, and crops it to its ink. The text
 * ends up horizontal, but may be upside down.
 */
export function rectify(density: Raster): Raster {
  const mask = getInkMask(density);
  const glyphs = findComponents(mask).filter(isGlyphLike);
  if (glyphs.length === 0) return density;
  const isVertical = isTextVertical(glyphs);
  const points = sampleInkPoints(isVertical ? rotateQuarterTurn(mask) : mask);
  const perspective = estimatePerspective(points);
  return warp(
    isVertical ? rotateQuarterTurn(density) : density,
    perspective,
    getPageBounds(perspective, points),
  );
}
