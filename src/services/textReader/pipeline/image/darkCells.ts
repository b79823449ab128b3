import { floodFill } from './components';
import { close, erode, open } from './morphology';
import { mapPixels, type Raster } from './raster';

// Shares of the paper's brightness.
const MAX_FILL_BRIGHTNESS = 0.58;
const MIN_PAPER_BRIGHTNESS = 0.85;
// In blocks.
/** Wider than a dark table row. */
const PAPER_RADIUS = 25;
/** Thicker than a stroke of text. */
const SOLID_RADIUS = 2;
/** Its window fits the thinnest dark row. */
const CELL_RADIUS = 2;

/** Masks the blocks of table cells whose text is light on a dark fill, if there are any. */
export function findDarkCells(blocks: Raster, sheet: Raster): Raster | undefined {
  const paper = close(blocks, PAPER_RADIUS).data;
  const getDarkMask = (share: number): Raster =>
    mapPixels(blocks, (value, index) =>
      Number(sheet.data[index] === 1 && value < share * (paper[index] ?? 0)),
    );
  const dark = getDarkMask(MAX_FILL_BRIGHTNESS);
  const solidDark = erode(dark, SOLID_RADIUS);
  if (!solidDark.data.includes(1)) return undefined;

  // Light letters are the light blocks that no open stretch of paper reaches.
  const light = mapPixels(dark, (value) => 1 - value);
  const openPaper = floodFill(
    light,
    erode(
      mapPixels(getDarkMask(MIN_PAPER_BRIGHTNESS), (value) => 1 - value),
      SOLID_RADIUS,
    ),
  );
  const filled = open(
    mapPixels(openPaper, (value) => 1 - value),
    CELL_RADIUS,
  );
  return floodFill(filled, solidDark);
}
