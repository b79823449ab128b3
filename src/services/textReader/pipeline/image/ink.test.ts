import { createBox, createWord, drawRaster } from '../../../../../test/support/readerPages';
import { findComponents, isGlyphLike } from './components';
import { getInkDensity, getInkMask } from './ink';
import type { Raster } from './raster';

const countLetters = (brightness: Raster) =>
  findComponents(getInkMask(getInkDensity(brightness))).filter(isGlyphLike).length;

it('finds text on a gray cell, and no ink along its edge', () => {
  const page = drawRaster(
    800,
    240,
    [170, [createBox(200, 370, 400, 60)]],
    [30, createWord(300, 390, 5)],
  );
  expect(countLetters(page)).toBe(5);
});

it('finds light text on a dark cell', () => {
  const page = drawRaster(
    800,
    240,
    [40, [createBox(200, 370, 400, 60)]],
    [240, createWord(300, 390, 5)],
  );
  expect(countLetters(page)).toBe(5);
});

it('ignores marks on the desk around the sheet', () => {
  const page = drawRaster(
    800,
    120,
    [240, [createBox(150, 150, 500, 500)]],
    [20, [...createWord(300, 390, 5), ...createWord(30, 40, 7)]],
  );
  expect(countLetters(page)).toBe(5);
});

it('finds no ink on a blank page', () => {
  expect(countLetters(drawRaster(800, 240))).toBe(0);
});
