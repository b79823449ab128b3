import { floodFill } from './components';
import { close, dilate, erode } from './morphology';
import { createRaster, mapPixels, type Raster, transpose } from './raster';

/** In blocks; wider than a word, so that text is no edge. */
const TEXT_RADIUS = 5;
/** Across a sheet's edge the brightness changes by more than this ratio; across a shadow's, by less. */
const EDGE_RATIO = 1.12;
const SEED_POSITIONS = [0.3, 0.4, 0.5, 0.6, 0.7];

/** Sets every pixel between the first and the last set pixel of its row. */
function fillRows(mask: Raster): Raster {
  const output = createRaster(mask.width, mask.height);
  for (let start = 0; start < mask.data.length; start += mask.width) {
    const row = mask.data.subarray(start, start + mask.width);
    if (row.includes(1))
      output.data.fill(1, start + row.indexOf(1), start + row.lastIndexOf(1) + 1);
  }
  return output;
}

/** Masks the sheet: all that the middle of the image reaches without crossing a sharp edge. */
export function findSheet(blocks: Raster): Raster {
  const { width, height } = blocks;
  const paper = close(blocks, TEXT_RADIUS);
  const darkest = erode(paper, 1).data;
  const smooth = mapPixels(dilate(paper, 1), (brightest, index) =>
    Number(brightest <= EDGE_RATIO * (darkest[index] ?? 0)),
  );
  const seeds = createRaster(width, height);
  for (const y of SEED_POSITIONS) {
    for (const x of SEED_POSITIONS)
      seeds.data[Math.floor(y * height) * width + Math.floor(x * width)] = 1;
  }
  return transpose(fillRows(transpose(fillRows(floodFill(smooth, seeds)))));
}
