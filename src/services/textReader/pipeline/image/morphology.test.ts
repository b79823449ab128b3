import { createBox, drawRaster } from '../../../../../test/support/readerPages';
import { close, dilate } from './morphology';

it.each([1, 2, 3, 5])('dilates a pixel to a square of radius %i', (radius) => {
  const square = createBox(10 - radius, 10 - radius, 2 * radius + 1, 2 * radius + 1);
  expect(dilate(drawRaster(21, 0, [9, [createBox(10, 10, 1, 1)]]), radius)).toEqual(
    drawRaster(21, 0, [9, [square]]),
  );
});

it('closes a stroke narrower than the window, and keeps a wider one', () => {
  const wide = createBox(12, 0, 5, 21);
  expect(close(drawRaster(21, 9, [0, [createBox(4, 0, 2, 21), wide]]), 1)).toEqual(
    drawRaster(21, 9, [0, [wide]]),
  );
});
