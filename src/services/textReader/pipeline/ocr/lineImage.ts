import { type Box, getHeight, getWidth } from '../geometry';
import { createRaster, type Raster, samplePixel } from '../image/raster';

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
export const LINE_HEIGHT = 36;
/** In box heights. The model reads a wider margin as punctuation. */
const SIDE_MARGIN = 0.12;
/** In box heights. Ink further above or below belongs to another line, and is left out. */
const MAX_BLEED = 0.25;

function toBrightness({ width, height, data }: Raster, style: LineStyle): Raster {
  const { whitePoint, blackPoint } = style;
  let peak = 1;
  for (let index = 0; index < data.length; index++) peak = Math.max(peak, data[index] ?? 0);
  const output = createRaster(width, height);
  for (let index = 0; index < data.length; index++) {
    const darkness = ((data[index] ?? 0) / peak - whitePoint) / (blackPoint - whitePoint);
    output.data[index] = 255 * (1 - Math.max(0, Math.min(1, darkness)));
  }
  return output;
}

/** Cuts `box` out of an ink density as black text on white, at full contrast. */
export function cropLine(density: Raster, box: Box, style: LineStyle): Raster {
  const { marginAbove, marginBelow, stretch } = style;
  const boxHeight = getHeight(box);
  const scaleY = LINE_HEIGHT / ((1 + marginAbove + marginBelow) * boxHeight);
  const scaleX = scaleY * stretch;
  const left = box.left - SIDE_MARGIN * boxHeight;
  const top = box.top - marginAbove * boxHeight;
  const width = Math.ceil((getWidth(box) + 2 * SIDE_MARGIN * boxHeight) * scaleX);
  const ink = createRaster(width, LINE_HEIGHT);
  for (let row = 0; row < LINE_HEIGHT; row++) {
    const y = top + row / scaleY;
    if (y <= box.top - MAX_BLEED * boxHeight || y >= box.bottom + MAX_BLEED * boxHeight) continue;
    for (let column = 0; column < width; column++) {
      ink.data[row * width + column] = samplePixel(density, left + column / scaleX, y);
    }
  }
  return toBrightness(ink, style);
}

/** Encodes a raster as binary PGM, which Tesseract reads with no decompression. */
export function encodePgm({ width, height, data }: Raster): Blob {
  return new Blob([`P5\n${width} ${height}\n255\n`, data.slice()]);
}
