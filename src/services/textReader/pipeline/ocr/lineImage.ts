import { type Box, getHeight, getWidth } from '../geometry';
import { createRaster, mapPixels, type Raster, samplePixel } from '../image/raster';

/** How a box of text is drawn for the model. Different styles make different mistakes. */
export interface LineStyle {
  /** In box heights, like `marginBelow`. The margins take in accents and commas. */
  marginAbove: number;
  marginBelow: number;
  /** Widens the text, which helps to tell narrow or blurred digits apart. */
  stretch: number;
  /** Ink below this share of the darkest stroke becomes white. */
  whitePoint: number;
  /** Ink above this share of the darkest stroke becomes black. */
  blackPoint: number;
}

export const TEXT_STYLE: LineStyle = {
  marginAbove: 0.2,
  marginBelow: 0.35,
  stretch: 1.1,
  whitePoint: 0.03,
  blackPoint: 0.9,
};

/** The input height of the model, in pixels. */
const LINE_HEIGHT = 48;
/** In box heights. The model reads a wider margin as punctuation. */
const SIDE_MARGIN = 0.12;
/** In box heights. Ink further above or below belongs to another line, and is left out. */
const MAX_BLEED = 0.25;

/** Cuts `box` out of an ink density as black text on white, at full contrast. */
export function cropLine(density: Raster, box: Box, style: LineStyle): Raster {
  const { marginAbove, marginBelow, stretch, whitePoint, blackPoint } = style;
  const boxHeight = getHeight(box);
  const scaleY = LINE_HEIGHT / ((1 + marginAbove + marginBelow) * boxHeight);
  const scaleX = scaleY * stretch;
  const left = box.left - SIDE_MARGIN * boxHeight;
  const top = box.top - marginAbove * boxHeight;
  const width = Math.ceil((getWidth(box) + 2 * SIDE_MARGIN * boxHeight) * scaleX);
  const ink = mapPixels(createRaster(width, LINE_HEIGHT), (_, index) => {
    const y = top + Math.floor(index / width) / scaleY;
    const isNearBox = y > box.top - MAX_BLEED * boxHeight && y < box.bottom + MAX_BLEED * boxHeight;
    return isNearBox ? samplePixel(density, left + (index % width) / scaleX, y) : 0;
  });
  const peak = ink.data.reduce((maximum, value) => Math.max(maximum, value), 1);
  return mapPixels(ink, (value) => {
    const darkness = (value / peak - whitePoint) / (blackPoint - whitePoint);
    return 255 * (1 - Math.max(0, Math.min(1, darkness)));
  });
}

/** Encodes a raster as binary PGM, which Tesseract reads with no decompression. */
export function encodePgm({ width, height, data }: Raster): Blob {
  return new Blob([`P5\n${width} ${height}\n255\n`, data.slice()]);
}
