import { getQuantile } from '../collections';
import { findDarkCells } from './darkCells';
import { dilate, erode } from './morphology';
import { findSheet } from './sheet';
import { createRaster, downsample, invert, type Raster } from './raster';

/** Backgrounds and thresholds are estimated per block of 4 × 4 pixels. */
const BLOCK_SHIFT = 2;
const BLOCK_SIZE = 1 << BLOCK_SHIFT;
/** In blocks; wider than any stroke, narrower than a shaded table row. */
const STROKE_RADIUS = 3;
/** Keeps sensor noise in dark areas from being amplified into ink. */
const MIN_BACKGROUND = 70;
const MIN_INK_DENSITY = 22;
const NOISE_SAMPLE_STRIDE = 499;
/** A pixel is ink above this share of the density of the strokes around it. */
const PEAK_SHARE = 0.55;

/** Writes to `density` how much darker than its local background each pixel of `blockMask` is. */
function writeDensity(
  density: Raster,
  brightness: Raster,
  blocks: Raster,
  blockMask: Raster,
): void {
  const { width, height, data } = brightness;
  // The extra block of erosion keeps the dark side of a shading edge from becoming ink.
  const background = erode(dilate(blocks, STROKE_RADIUS), STROKE_RADIUS + 1);
  for (let y = 0; y < height; y++) {
    const blockRow = (y >> BLOCK_SHIFT) * blocks.width;
    for (let x = 0; x < width; x++) {
      const block = blockRow + (x >> BLOCK_SHIFT);
      if (!blockMask.data[block]) continue;
      const paper = background.data[block] ?? 0;
      const contrast = Math.max(0, paper - (data[y * width + x] ?? 0));
      density.data[y * width + x] = (255 * contrast) / Math.max(paper, MIN_BACKGROUND);
    }
  }
}

/**
 * Converts brightness to ink density, from 0 for paper to 255 for black. Shadows, cell shading and
 * the desk around the sheet vanish, and light text on a dark fill becomes ink like any other.
 */
export function getInkDensity(brightness: Raster): Raster {
  const blocks = downsample(brightness, BLOCK_SIZE);
  const sheet = findSheet(blocks);
  const density = createRaster(brightness.width, brightness.height);
  writeDensity(density, brightness, blocks, sheet);
  const darkCells = findDarkCells(blocks, sheet);
  // The extra block erases the edges of a dark cell, which would otherwise remain as strokes.
  if (darkCells) writeDensity(density, invert(brightness), invert(blocks), dilate(darkCells, 1));
  return density;
}

/** Most of a page is paper, so an upper quantile of all densities measures its noise. */
function estimateNoise({ data }: Raster): number {
  const sampleCount = Math.floor(data.length / NOISE_SAMPLE_STRIDE);
  const samples = Array.from(
    { length: sampleCount },
    (_, index) => data[index * NOISE_SAMPLE_STRIDE] ?? 0,
  );
  return getQuantile(samples, 0.7);
}

/**
 * Thresholds an ink density against its local peak, which keeps blurred lines of text apart. A
 * `thresholdScale` under 1 takes in fainter ink.
 */
export function getInkMask(density: Raster, thresholdScale = 1): Raster {
  const { width, height, data } = density;
  const minDensity = MIN_INK_DENSITY + 2 * estimateNoise(density);
  const peaks = dilate(downsample(density, BLOCK_SIZE), 2);
  const mask = createRaster(width, height);
  for (let y = 0; y < height; y++) {
    const blockRow = (y >> BLOCK_SHIFT) * peaks.width;
    for (let x = 0; x < width; x++) {
      const value = data[y * width + x] ?? 0;
      if (value <= thresholdScale * minDensity) continue;
      const peak = peaks.data[blockRow + (x >> BLOCK_SHIFT)] ?? 0;
      if (value > thresholdScale * PEAK_SHARE * peak) mask.data[y * width + x] = 1;
    }
  }
  return mask;
}
