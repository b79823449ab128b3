import { normalizeRecognizedAmount } from '../amounts';
import { getSum } from '../collections';
import { type Box, getHeight, getWidth } from '../geometry';
import { getInkDensity } from '../image/ink';
import { type Raster, rotateHalfTurn } from '../image/raster';
import { rectify } from '../image/rectify';
import { type SegmentedPage, segmentPage } from '../image/segmentPage';
import type { Page } from '../page';
import { isUnreadableAmount } from '../valueColumns';
import { cropLine, type LineStyle } from './lineImage';
import { readAmount, readText, type Reread } from './reread';
import type { Reading, RecognizeLine } from './recognizer';

const TEXT_STYLE: LineStyle = {
  marginAbove: 0.2,
  marginBelow: 0.35,
  stretch: 1.1,
  whitePoint: 0.03,
  blackPoint: 0.9,
};
const ORIENTATION_SAMPLE_COUNT = 6;
/** Long enough to hold a word or two, short enough to read quickly. */
const ORIENTATION_SAMPLE_ASPECT_RATIO = 9;
/** The share of a page's progress that the first reading of its text takes. */
const FIRST_PASS_SHARE = 0.8;

async function isUpsideDown(page: SegmentedPage, recognizeLine: RecognizeLine): Promise<boolean> {
  const getDeviation = (box: Box): number =>
    Math.abs(getWidth(box) / getHeight(box) - ORIENTATION_SAMPLE_ASPECT_RATIO);
  const boxes = [...page.textBoxes]
    .sort((first, second) => getDeviation(first) - getDeviation(second))
    .slice(0, ORIENTATION_SAMPLE_COUNT);
  const style = { ...TEXT_STYLE, marginBelow: TEXT_STYLE.marginAbove };
  const lines = boxes.map((box) => cropLine(page.density, box, style));
  const getConfidence = async (samples: Raster[]): Promise<number> => {
    const readings = await Promise.all(samples.map((line) => recognizeLine(line)));
    return getSum(readings.map((reading) => reading.confidence));
  };
  return (await getConfidence(lines.map(rotateHalfTurn))) > (await getConfidence(lines));
}

async function segmentUpright(
  brightness: Raster,
  recognizeLine: RecognizeLine,
): Promise<SegmentedPage> {
  const rectified = rectify(getInkDensity(brightness));
  const page = segmentPage(rectified);
  return (await isUpsideDown(page, recognizeLine)) ? segmentPage(rotateHalfTurn(rectified)) : page;
}

/** Reads a photo or scan of one page. `onProgress` receives the completed fraction of the page. */
export async function recognizePage(
  brightness: Raster,
  recognizeLine: RecognizeLine,
  onProgress: (fraction: number) => void,
): Promise<Page> {
  const { density, textBoxes, rules } = await segmentUpright(brightness, recognizeLine);
  let completedCount = 0;
  const readings = await Promise.all(
    textBoxes.map(async (box): Promise<Box & Reading> => {
      const reading = await recognizeLine(cropLine(density, box, TEXT_STYLE));
      onProgress((FIRST_PASS_SHARE * ++completedCount) / textBoxes.length);
      return { ...box, ...reading };
    }),
  );
  const fragments = await Promise.all(
    readings.map(async (reading) => {
      const reread: Reread = (style, allowedCharacters) =>
        recognizeLine(cropLine(density, reading, style), allowedCharacters);
      if (!normalizeRecognizedAmount(reading.text) && !isUnreadableAmount(reading, readings)) {
        return { ...reading, ...(await readText(reading, reread)) };
      }
      const amount = await readAmount(reading, reread);
      return { ...reading, text: amount ?? reading.text };
    }),
  );
  return { fragments: fragments.filter(({ text }) => text !== ''), rules };
}
