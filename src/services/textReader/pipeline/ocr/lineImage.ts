import { type Box, getHeight, getWidth } from '../geometry';
import { type Raster, samplePixel } from '../image/raster';

export interface LineStyle {
  /** Widens the text, which helps to tell narrow or blurred digits apart. */
  stretch: number;
  /** Ink below this share of the darkest stroke becomes white; a higher value thins the strokes. */
  cutoff: number;
}

/** The input height of the model, in pixels. */
const LINE_HEIGHT = 48;
// Multiples of the box height. The bleed takes in accents and punctuation outside the box. The model
// was trained on tight crops and reads a wider margin as punctuation.
const BLEED_X = 0.15;
const BLEED_Y = 0.2;

/** Cuts `box` out of an ink density as black text on white, at full contrast. */
export function cropLine(density: Raster, box: Box, style: LineStyle): Raster {
  const boxHeight = getHeight(box);
  const scaleY = LINE_HEIGHT / ((1 + 2 * BLEED_Y) * boxHeight);
  const scaleX = scaleY * style.stretch;
  const left = box.left - BLEED_X * boxHeight;
  const top = box.top - BLEED_Y * boxHeight;
  const width = Math.round((getWidth(box) + 2 * BLEED_X * boxHeight) * scaleX);
  const ink = new Uint8Array(width * LINE_HEIGHT).map((_, index) =>
    samplePixel(density, left + (index % width) / scaleX, top + Math.floor(index / width) / scaleY),
  );
  const peak = ink.reduce((maximum, value) => Math.max(maximum, value), 1);
  const data = ink.map((value) => 255 * Math.min(1, (1 - value / peak) / (1 - style.cutoff)));
  return { width, height: LINE_HEIGHT, data };
}

/** Encodes a raster as binary PGM, which Tesseract reads with no decompression. */
export function encodePgm({ width, height, data }: Raster): Blob {
  return new Blob([`P5\n${width} ${height}\n255\n`, data.slice()]);
}
