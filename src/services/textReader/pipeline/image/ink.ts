import { getQuantile } from '../collections';
import { dilate, erode } from './morphology';
import { createRaster, downsample, type Raster } from './raster';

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

/**
 * Converts brightness to ink density: 0 for paper and 255 for black, relative to the local
 * background. A morphological closing estimates that background, so shadows and cell shading vanish.
 */
export function getInkDensity(brightness: Raster): Raster {
  const { width, height, data } = brightness;
  const blocks = downsample(brightness, BLOCK_SIZE);
  // The extra block of erosion keeps the dark side of a shading edge from becoming ink.
  const background = erode(dilate(blocks, STROKE_RADIUS), STROKE_RADIUS + 1);
  const density = createRaster(width, height);
  for (let y = 0; y < height; y++) {
    const blockRow = (y >> BLOCK_SHIFT) * background.width;
    for (let x = 0; x < width; x++) {
      const paper = background.data[blockRow + (x >> BLOCK_SHIFT)] ?? 0;
      const contrast = paper - (data[y * width + x] ?? 0);
      if (contrast > 0)
        density.data[y * width + x] = (255 * contrast) / Math.max(paper, MIN_BACKGROUND);
    }
  }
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

/** Thresholds an ink density against its local peak, which keeps blurred lines of text apart. */
export function getInkMask(density: Raster): Raster {
  const { width, height, data } = density;
  const peaks = dilate(downsample(density, BLOCK_SIZE), 2);
  const minDensity = MIN_INK_DENSITY + 2 * estimateNoise(density);
  const mask = createRaster(width, height);
  for (let y = 0; y < height; y++) {
    const blockRow = (y >> BLOCK_SHIFT) * peaks.width;
    for (let x = 0; x < width; x++) {
      const value = data[y * width + x] ?? 0;
      if (
        value > minDensity &&
        value > PEAK_SHARE * (peaks.data[blockRow + (x >> BLOCK_SHIFT)] ?? 0)
      ) {
        mask.data[y * width + x] = 1;
      }
    }
  }
  return mask;
}
