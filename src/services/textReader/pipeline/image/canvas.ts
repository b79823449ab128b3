import { createRaster, type Raster } from './raster';

/** The long side, in pixels, of the image that OCR works on. */
export const OCR_LONG_SIDE = 3000;
/** Reading the canvas in strips avoids a second full RGBA copy. */
const STRIP_HEIGHT = 128;

/** Lets `draw` paint on a white canvas, and returns the brightness of the result. */
export async function rasterize(
  width: number,
  height: number,
  draw: (context: CanvasRenderingContext2D) => void | Promise<void>,
): Promise<Raster> {
  const raster = createRaster(Math.ceil(width), Math.ceil(height));
  const canvas = document.createElement('canvas');
  canvas.width = raster.width;
  canvas.height = raster.height;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a ${raster.width} × ${raster.height} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, raster.width, raster.height);
  await draw(context);

  for (let top = 0; top < raster.height; top += STRIP_HEIGHT) {
    const stripHeight = Math.min(STRIP_HEIGHT, raster.height - top);
    const { data } = context.getImageData(0, top, raster.width, stripHeight);
    for (let source = 0, target = top * raster.width; source < data.length; source += 4) {
      raster.data[target++] =
        ((data[source] ?? 0) + 2 * (data[source + 1] ?? 0) + (data[source + 2] ?? 0)) >> 2;
    }
  }
  // Frees the backing store at once; WebKit counts it against a fixed canvas budget.
  canvas.width = 0;
  return raster;
}
