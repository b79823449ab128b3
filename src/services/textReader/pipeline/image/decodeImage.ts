import { ReadError } from '../../textReader';
import { OCR_LONG_SIDE, rasterize } from './canvas';
import type { Raster } from './raster';

/** Decodes an image file to its brightness at the OCR resolution, applying its EXIF orientation. */
export async function decodeImage(bytes: Uint8Array<ArrayBuffer>): Promise<Raster> {
  const bitmap = await createImageBitmap(new Blob([bytes])).catch(() => {
    throw new ReadError('corruptFile');
  });
  const scale = OCR_LONG_SIDE / Math.max(bitmap.width, bitmap.height);
  return rasterize(bitmap.width * scale, bitmap.height * scale, (context) => {
    // Bilinear sampling is much faster, and as good, for a slight reduction.
    context.imageSmoothingQuality = scale > 0.6 && scale <= 1 ? 'low' : 'high';
    context.drawImage(bitmap, 0, 0, context.canvas.width, context.canvas.height);
    bitmap.close();
  });
}
