import { invert, type Raster, transpose } from './raster';

/** Each pass doubles the window, so the cost grows with the logarithm of `radius`. */
function dilateColumns(raster: Raster, radius: number): Raster {
  const { width, height } = raster;
  const padded = new Uint8Array(width * (height + 2 * radius));
  padded.set(raster.data, width * radius);
  const windowSize = 2 * radius + 1;
  for (let coveredSize = 1; coveredSize < windowSize; coveredSize *= 2) {
    const offset = Math.min(coveredSize, windowSize - coveredSize) * width;
    for (let index = 0; index < padded.length - offset; index++) {
      padded[index] = Math.max(padded[index] ?? 0, padded[index + offset] ?? 0);
    }
  }
  return { width, height, data: padded.subarray(0, width * height) };
}

/** The maximum over a square window of `radius` pixels around each pixel. */
export function dilate(raster: Raster, radius: number): Raster {
  return transpose(dilateColumns(transpose(dilateColumns(raster, radius)), radius));
}

/** The minimum over a square window of `radius` pixels around each pixel. */
export function erode(raster: Raster, radius: number): Raster {
  return invert(dilate(invert(raster), radius));
}

/** Removes dark features narrower than the window. */
export function close(raster: Raster, radius: number): Raster {
  return erode(dilate(raster, radius), radius);
}

/** Removes light features narrower than the window. */
export function open(raster: Raster, radius: number): Raster {
  return dilate(erode(raster, radius), radius);
}
