/** One byte per pixel in row-major order: a brightness, an ink density or a 0/1 mask. */
export interface Raster {
  width: number;
  height: number;
  data: Uint8Array;
}

export function createRaster(width: number, height: number): Raster {
  return { width, height, data: new Uint8Array(width * height) };
}

export function mapPixels(
  raster: Raster,
  getValue: (value: number, index: number) => number,
): Raster {
  const output = createRaster(raster.width, raster.height);
  for (let index = 0; index < output.data.length; index++)
    output.data[index] = getValue(raster.data[index] ?? 0, index);
  return output;
}

export function invert({ width, height, data }: Raster): Raster {
  const output = createRaster(width, height);
  for (let index = 0; index < data.length; index++) output.data[index] = 255 - (data[index] ?? 0);
  return output;
}

export function transpose({ width, height, data }: Raster): Raster {
  const output = createRaster(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) output.data[x * height + y] = data[y * width + x] ?? 0;
  }
  return output;
}

export function rotateQuarterTurn(raster: Raster): Raster {
  const output = transpose(raster);
  for (let y = 0; y < output.height; y++) {
    output.data.subarray(y * output.width, (y + 1) * output.width).reverse();
  }
  return output;
}

export function rotateHalfTurn(raster: Raster): Raster {
  return { ...raster, data: raster.data.slice().reverse() };
}

/** Averages each block of `factor` × `factor` pixels. */
export function downsample({ width, height, data }: Raster, factor: number): Raster {
  const output = createRaster(Math.ceil(width / factor), Math.ceil(height / factor));
  for (let row = 0; row < output.height; row++) {
    const top = row * factor;
    const bottom = Math.min(height, top + factor);
    for (let column = 0; column < output.width; column++) {
      const left = column * factor;
      const right = Math.min(width, left + factor);
      let sum = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) sum += data[y * width + x] ?? 0;
      }
      output.data[row * output.width + column] = sum / ((bottom - top) * (right - left));
    }
  }
  return output;
}

/** Bilinear interpolation at (`x`, `y`); 0 outside the raster. */
export function samplePixel({ width, height, data }: Raster, x: number, y: number): number {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return 0;
  const column = x | 0;
  const row = y | 0;
  const index = row * width + column;
  const weight = x - column;
  const upper = (data[index] ?? 0) * (1 - weight) + (data[index + 1] ?? 0) * weight;
  const lower = (data[index + width] ?? 0) * (1 - weight) + (data[index + width + 1] ?? 0) * weight;
  return upper + (lower - upper) * (y - row);
}
