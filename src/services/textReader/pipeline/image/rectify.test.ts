import { createWord, drawRaster } from '../../../../../test/support/readerPages';
import { getHeight, getWidth } from '../geometry';
import { mapPixels, type Raster, rotateQuarterTurn, samplePixel } from './raster';
import { rectify } from './rectify';
import { segmentPage } from './segmentPage';

const SIZE = 800;
const LINE_COUNT = 10;
const lines = Array.from({ length: LINE_COUNT }, (_, index) =>
  createWord(140, 170 + index * 50, 40),
);
const page = drawRaster(SIZE, 0, [200, lines.flat()]);

/** `getSource` maps a centered position, from -1 to 1, to the position that it shows. */
function distort(getSource: (x: number, y: number) => [number, number]): Raster {
  const half = SIZE / 2;
  return mapPixels(page, (_, index) => {
    const [x, y] = getSource((index % SIZE) / half - 1, Math.floor(index / SIZE) / half - 1);
    return samplePixel(page, (x + 1) * half, (y + 1) * half);
  });
}

it.each([
  ['a quarter turn', () => rotateQuarterTurn(page)],
  ['skew', () => distort((x, y) => [x + 0.15 * y, y - 0.15 * x])],
  ['perspective', () => distort((x, y) => [x / (1 + 0.07 * x), y / (1 + 0.07 * x)])],
  ['curl', () => distort((x, y) => [x, y + 0.05 * x * x])],
])('makes lines of text straight and horizontal after %s', (_, createImage) => {
  const { textBoxes } = segmentPage(rectify(createImage()));
  const straightLines = textBoxes.filter((box) => getWidth(box) > 450 && getHeight(box) < 28);
  expect(straightLines).toHaveLength(LINE_COUNT);
});
