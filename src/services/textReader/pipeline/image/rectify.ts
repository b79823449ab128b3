import { type Box, getHeight, getWidth } from '../geometry';
import { type Points, thinPoints } from './alignment';
import { OCR_LONG_SIDE } from './canvas';
import { findComponents, isGlyphLike } from './components';
import { type Curl, estimateCurl } from './curl';
import { getInkMask } from './ink';
import { createRaster, type Raster, rotateQuarterTurn, samplePixel } from './raster';
import { isTextVertical } from './textDirection';
import { findVanishingPoint, type VanishingPoint } from './vanishingPoint';

/** Pixels per unit of the centered coordinates. */
const UNIT_LENGTH = OCR_LONG_SIDE / 2;
/** The tangent of 35°. */
const MAX_ROW_SLOPE = 0.7;
/** How far columns may lean from perpendicular to the rows. */
const MAX_COLUMN_SHEAR = 0.2;
const MAX_POINT_COUNT = 20_000;
// Irrational steps that spread the points inside their pixels. Otherwise the pixel grid itself would
// score as a family of lines.
const DITHER_X = Math.SQRT2;
const DITHER_Y = (1 + Math.sqrt(5)) / 2;
const MAX_OUTPUT_PIXELS = 8_000_000;
/** In centered coordinates. */
const MARGIN = 0.03;
/** The curl is evaluated once per this many pixels of a row. */
const CURL_STRIDE = 16;

interface Perspective {
  rows: VanishingPoint;
  columns: VanishingPoint;
}

function sampleInkPoints(mask: Raster): Points {
  const { width, height, data } = mask;
  const xs: number[] = [];
  const ys: number[] = [];
  for (let index = data.indexOf(1); index >= 0; index = data.indexOf(1, index + 1)) {
    xs.push(((index % width) + ((xs.length * DITHER_X) % 1) - width / 2) / UNIT_LENGTH);
    ys.push((Math.floor(index / width) + ((ys.length * DITHER_Y) % 1) - height / 2) / UNIT_LENGTH);
  }
  return thinPoints({ xs: new Float32Array(xs), ys: new Float32Array(ys) }, MAX_POINT_COUNT);
}

function estimatePerspective({ xs, ys }: Points): Perspective {
  const rows = findVanishingPoint({ xs, ys }, 0, MAX_ROW_SLOPE);
  return { rows, columns: findVanishingPoint({ xs: ys, ys: xs }, -rows.slope, MAX_COLUMN_SHEAR) };
}

/** The inverse of the perspective mapping in `warp`. */
function projectToPage({ rows, columns }: Perspective, { xs, ys }: Points): Points {
  const page = { xs: xs.slice(), ys: ys.slice() };
  xs.forEach((x, index) => {
    const y = ys[index] ?? 0;
    const u = x - columns.slope * y;
    const v = y - rows.slope * x;
    const depth = 1 - rows.slope * columns.slope + rows.convergence * u + columns.convergence * v;
    page.xs[index] = u / depth;
    page.ys[index] = v / depth;
  });
  return page;
}

function getBounds({ xs, ys }: Points): Box {
  return {
    left: Math.min(...xs) - MARGIN,
    top: Math.min(...ys) - MARGIN,
    right: Math.max(...xs) + MARGIN,
    bottom: Math.max(...ys) + MARGIN,
  };
}

function warp(source: Raster, { rows, columns }: Perspective, curl: Curl, bounds: Box): Raster {
  const scale = Math.min(
    UNIT_LENGTH * Math.hypot(1, rows.slope),
    Math.sqrt(MAX_OUTPUT_PIXELS / (getWidth(bounds) * getHeight(bounds))),
  );
  const output = createRaster(
    Math.ceil(getWidth(bounds) * scale),
    Math.ceil(getHeight(bounds) * scale),
  );
  for (let row = 0; row < output.height; row++) {
    const straightV = bounds.top + row / scale;
    let v = straightV;
    for (let column = 0; column < output.width; column++) {
      const u = bounds.left + column / scale;
      if (column % CURL_STRIDE === 0) v = straightV + curl(u, straightV);
      const zoom = UNIT_LENGTH / (1 - rows.convergence * u - columns.convergence * v);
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
 * Undoes a quarter turn, skew, perspective and curl in an ink density, and crops it to its ink. The text
 * ends up horizontal, but may be upside down.
 */
export function rectify(density: Raster): Raster {
  const mask = getInkMask(density);
  const glyphs = findComponents(mask).filter(isGlyphLike);
  if (glyphs.length === 0) return density;
  const isVertical = isTextVertical(glyphs);
  const points = sampleInkPoints(isVertical ? rotateQuarterTurn(mask) : mask);
  const perspective = estimatePerspective(points);
  const pagePoints = projectToPage(perspective, points);
  return warp(
    isVertical ? rotateQuarterTurn(density) : density,
    perspective,
    estimateCurl(pagePoints),
    getBounds(pagePoints),
  );
}
