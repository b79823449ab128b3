import type { Box } from '../../src/services/textReader/pipeline/geometry';
import { createRaster, type Raster } from '../../src/services/textReader/pipeline/image/raster';
import { fillBoxes } from '../../src/services/textReader/pipeline/image/rules';
import type { Page } from '../../src/services/textReader/pipeline/page';

const CHARACTER_WIDTH = 10;
const ROW_HEIGHT = 20;
const TEXT_HEIGHT = 16;

export function createBox(left: number, top: number, width: number, height: number): Box {
  return { left, top, right: left + width, bottom: top + height };
}

/** A raster of `background` with each layer's boxes painted in its value, in order. */
export function drawRaster(
  size: number,
  background: number,
  ...layers: [value: number, boxes: Box[]][]
): Raster {
  const raster = createRaster(size, size);
  raster.data.fill(background);
  for (const [value, boxes] of layers) fillBoxes(raster, boxes, 0, value);
  return raster;
}

/** The boxes of `letterCount` letters, 8 pixels wide and 20 high, that form one word. */
export function createWord(left: number, top: number, letterCount: number): Box[] {
  return Array.from({ length: letterCount }, (_, index) =>
    createBox(left + index * 13, top, 8, 20),
  );
}

/** Builds a page from a drawing: `|` and `---` are rules, and two spaces end a fragment. */
export function parsePage(drawing: string): Page {
  const findMatches = (pattern: RegExp) =>
    drawing.split('\n').flatMap((row, rowIndex) =>
      [...row.matchAll(pattern)].map(({ 0: text, index }) => ({
        text,
        ...createBox(
          index * CHARACTER_WIDTH,
          rowIndex * ROW_HEIGHT,
          text.length * CHARACTER_WIDTH,
          TEXT_HEIGHT,
        ),
      })),
    );
  return {
    fragments: findMatches(/[^\s|]+(?: [^\s|]+)*/g).filter(({ text }) => !text.startsWith('---')),
    rules: { horizontal: findMatches(/-{3,}/g), vertical: findMatches(/\|/g) },
  };
}
