import { normalizeRecognizedAmount, restoreSeparators } from '../amounts';
import { findMinimum, getSum } from '../collections';
import type { LineStyle } from './lineImage';
import type { Reading } from './recognizer';

/** Recognizes the same box again, drawn in `style`. */
export type Reread = (style: LineStyle, allowedCharacters?: string) => Promise<Reading>;

const AMOUNT_CHARACTERS = '0123456789.,R$-CD ';
const BOLD_STYLE: LineStyle = {
  marginAbove: 0.3,
  marginBelow: 0.35,
  stretch: 1,
  whitePoint: 0.15,
  blackPoint: 0.7,
};
const REREAD_STYLES: LineStyle[] = [
  BOLD_STYLE,
  { marginAbove: 0.35, marginBelow: 0.5, stretch: 1.3, whitePoint: 0.03, blackPoint: 0.85 },
  { marginAbove: 0.1, marginBelow: 0.4, stretch: 1.15, whitePoint: 0.1, blackPoint: 1.1 },
];
const TRUSTED_AMOUNT_CONFIDENCE = 92;
const TRUSTED_TEXT_CONFIDENCE = 70;
/** A vote weighs its confidence, plus this much when the reading had its decimal separator. */
const SEPARATOR_WEIGHT = 100;
/** More than one reading can reach, so two must agree. */
const DECISIVE_WEIGHT = 340;

function electAmount(readings: Reading[]): { text: string; weight: number } | undefined {
  const votes = readings.flatMap(({ text, confidence }) => {
    const exact = normalizeRecognizedAmount(text);
    const amount = exact ?? restoreSeparators(text);
    return amount ? [{ text: amount, weight: confidence + (exact ? SEPARATOR_WEIGHT : 0) }] : [];
  });
  const candidates = votes.map(({ text }) => ({
    text,
    weight: getSum(votes.filter((vote) => vote.text === text).map(({ weight }) => weight)),
  }));
  return findMinimum(candidates, ({ weight }) => -weight);
}

/**
 * Settles a doubtful amount by reading it again in other styles and taking a vote. Only the pixels
 * decide: the document's totals play no part, so they remain an independent check.
 */
export async function readAmount(first: Reading, reread: Reread): Promise<string | undefined> {
  const firstAmount = normalizeRecognizedAmount(first.text);
  if (firstAmount && first.confidence >= TRUSTED_AMOUNT_CONFIDENCE) return firstAmount;
  const readings = [first];
  for (const style of REREAD_STYLES) {
    readings.push(await reread(style, AMOUNT_CHARACTERS));
    if ((electAmount(readings)?.weight ?? 0) >= DECISIVE_WEIGHT) break;
  }
  const winner = electAmount(readings);
  return winner && winner.weight > SEPARATOR_WEIGHT ? winner.text : undefined;
}

/** Reads doubtful text once more, and keeps the more confident reading. */
export async function readText(first: Reading, reread: Reread): Promise<Reading> {
  if (first.confidence >= TRUSTED_TEXT_CONFIDENCE) return first;
  const second = await reread(BOLD_STYLE);
  return second.confidence > first.confidence ? second : first;
}
