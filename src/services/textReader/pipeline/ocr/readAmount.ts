import { normalizeRecognizedAmount } from '../amounts';
import { findMinimum, getSum } from '../collections';
import type { Box } from '../geometry';
import type { Raster } from '../image/raster';
import { cropLine, type LineStyle } from './lineImage';
import type { Reading, RecognizeLine } from './recognizer';

const AMOUNT_CHARACTERS = '0123456789.,R$-CD ';
const REREAD_STYLES: LineStyle[] = [
  { stretch: 1.3, cutoff: 0.25 },
  { stretch: 1.15, cutoff: 0.4 },
  { stretch: 1.5, cutoff: 0.1 },
];
const REQUIRED_VOTE_COUNT = 2;

/** The amount that most readings agree on, with confidence as the tiebreaker. */
function electAmount(readings: Reading[]): { text: string; voteCount: number } | undefined {
  const votes = readings.flatMap(({ text, confidence }) => {
    const amount = normalizeRecognizedAmount(text);
    return amount ? [{ text: amount, confidence }] : [];
  });
  const candidates = votes.map(({ text }) => {
    const supporters = votes.filter((vote) => vote.text === text);
    return {
      text,
      voteCount: supporters.length,
      weight: getSum(supporters.map((vote) => 100 + vote.confidence)),
    };
  });
  return findMinimum(candidates, ({ weight }) => -weight);
}

/**
 * Reads the amount in `box` again, in other styles, until two readings agree. Only the pixels decide:
 * the document's totals play no part, so they remain an independent check.
 */
export async function readAmount(
  density: Raster,
  box: Box,
  firstReading: Reading,
  recognizeLine: RecognizeLine,
): Promise<string | undefined> {
  const readings = [firstReading];
  for (const style of REREAD_STYLES) {
    readings.push(await recognizeLine(cropLine(density, box, style), AMOUNT_CHARACTERS));
    if (electAmount(readings)?.voteCount === REQUIRED_VOTE_COUNT) break;
  }
  return electAmount(readings)?.text;
}
