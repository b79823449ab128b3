import { getSum } from '../collections';
import { type Box, getHeight, getWidth } from '../geometry';
import { getInkDensity } from '../image/ink';
import { type Raster, rotateHalfTurn } from '../image/raster';
import { rectify } from '../image/rectify';
import { type SegmentedPage, segmentPage } from '../image/segmentPage';
import { cropLine, TEXT_STYLE } from './lineImage';
import type { RecognizeLine } from './recognizer';

/** Enough that a few boxes of dashes or signatures do not decide. */
const SAMPLE_COUNT = 12;
/** Long enough to hold a word or two, short enough to read quickly. */
const SAMPLE_ASPECT_RATIO = 9;
/** Equal margins, so that a sample is framed the same way up and upside down. */
const SAMPLE_STYLE = { ...TEXT_STYLE, marginAbove: TEXT_STYLE.marginBelow };
/** Upside-down text does not reach this mean confidence. */
const UPRIGHT_CONFIDENCE = 80;

/**
 * Runs `task` after pending messages, so that the OCR workers can start up between the steps. A
 * timer would not do: a hidden frame gets one a second.
 */
async function runAfterMessages<Result>(task: () => Result): Promise<Result> {
  const { port1, port2 } = new MessageChannel();
  await new Promise((resolve) => {
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
  return task();
}

async function isUpsideDown(page: SegmentedPage, recognizeLine: RecognizeLine): Promise<boolean> {
  const getDeviation = (box: Box): number =>
    Math.abs(getWidth(box) / getHeight(box) - SAMPLE_ASPECT_RATIO);
  const samples = [...page.textBoxes]
    .sort((first, second) => getDeviation(first) - getDeviation(second))
    .slice(0, SAMPLE_COUNT)
    .map((box) => cropLine(page.density, box, SAMPLE_STYLE));
  const getConfidence = async (lines: Raster[]): Promise<number> => {
    const readings = await Promise.all(lines.map((line) => recognizeLine(line)));
    return getSum(readings.map((reading) => reading.confidence)) / lines.length;
  };
  const confidence = await getConfidence(samples);
  return (
    confidence < UPRIGHT_CONFIDENCE &&
    confidence < (await getConfidence(samples.map(rotateHalfTurn)))
  );
}

/** Turns a photo or scan into an upright page of rules and boxes of text. */
export async function preparePage(
  brightness: Raster,
  recognizeLine: RecognizeLine,
): Promise<SegmentedPage> {
  const density = await runAfterMessages(() => getInkDensity(brightness));
  const rectified = await runAfterMessages(() => rectify(density));
  const page = await runAfterMessages(() => segmentPage(rectified));
  return (await isUpsideDown(page, recognizeLine)) ? segmentPage(rotateHalfTurn(rectified)) : page;
}
