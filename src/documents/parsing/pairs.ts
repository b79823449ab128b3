import { isAmountLike, parseAmount, repairDigits, splitWords } from './amounts';
import { isFormCode } from './formCodes';
import { guessLabelSection } from './labelRules';
import { normalizeLabel } from './normalizeLabel';

/** A label and the amounts that follow it. A heading or a blank cell has no amounts. */
export interface Pair {
  /** The code and the label as they were read. */
  text: string;
  code: string | null;
  /** Normalized, without the code. */
  label: string;
  amountWords: string[];
}

interface Segment {
  labelWords: string[];
  amountWords: string[];
}

/** A number before one of these words is a quantity, not an amount or a code. */
const UNIT = /^(?:%|\/.*|h|hs|hrs?|horas?|d|dias?|avos|a|x)\.?$/i;
const CODE_AND_LABEL =
  /^([\dOoIl]{1,5}(?:[.,]\d{1,2}| \d(?= [A-Z]))?)(?:[\s.:)–-]+|(?=[A-Z][a-z]))(.*)$/;
const CODE_JOINED_TO_THIRTEENTH = /^(63|64[.,]?\d|70)(?=13\S? ?sal)/i;
/** A sub-numbered code whose dot was read as a space, as in `66 1 - Férias` and `114 1IRRF`. */
const CODE_WITHOUT_DOT = /^(56|64|66|67|95|112|114|115) ?[ .,] ?(\d)(?![\d/º°]) ?/;
const CODE_WITH_S_FOR_FIVE = /^S[\dOS](?= \p{Lu}|\.\d)/u;
const LABEL_STARTING_WITH_THIRTEEN = /^[1Il]3[oO]?\.? ?(?:sal|prop|ind|s\/|sobre|resc)/i;
/** A date or a number of hours, whose `13` or `1/3` would pass for the name of an item. */
const MISLEADING_NUMBER = /\d{1,2}\/\d{1,2}\/\d{2,4}|\b13,\d\d?\b/g;

function splitCode(text: string): { code: string | null; label: string } {
  const separatedText = text
    .replace(/^[^\dA-Za-zÀ-ú]+/, '')
    .replace(CODE_WITH_S_FOR_FIVE, repairDigits)
    .replace(CODE_JOINED_TO_THIRTEENTH, '$1 ')
    .replace(CODE_WITHOUT_DOT, '$1.$2 ');
  const [, code = '', label = ''] = CODE_AND_LABEL.exec(`${separatedText} `) ?? [];
  if (!/\d/.test(code) || LABEL_STARTING_WITH_THIRTEEN.test(separatedText)) {
    return { code: null, label: separatedText };
  }
  return { code: repairDigits(code).replace(/[, ]/, '.'), label };
}

function isQuantity(words: string[], index: number): boolean {
  const nextWords = words.slice(index + 1, index + 3);
  const nextLabel = normalizeLabel(nextWords.join(' '));
  const isBeforeUnit = UNIT.test(nextWords[0] ?? '') || /^horas\b/.test(nextLabel);
  return isBeforeUnit && !/^horas? ext/.test(nextLabel);
}

/** Whether a field of the form, or a total, begins at `index`. It ends a blank cell before it. */
function isFieldStart(words: string[], index: number): boolean {
  const [word = '', nextWord = ''] = words.slice(index);
  if (/^(?:total|valor l[ií]quido)\b/i.test(`${word} ${nextWord}`)) {
    return !/^(?:valor|l[ií]quido|de)$/i.test(words[index - 1] ?? '');
  }
  const code = word.replace(',', '.');
  if (!isFormCode(code) || isQuantity(words, index) || !/^(?:[A-ZÀ-Ú-]|13)/.test(nextWord)) {
    return false;
  }
  const label = normalizeLabel(words.slice(index + 1, index + 4).join(' '));
  const startsWithFormCode = isFormCode(splitCode(words.join(' ')).code ?? '');
  return startsWithFormCode && (/\.\d$/.test(code) || guessLabelSection(label) !== undefined);
}

function isAmountAt(words: string[], index: number): boolean {
  const word = words[index] ?? '';
  const nextWord = words[index + 1];
  if (!isAmountLike(word) || isQuantity(words, index)) return false;
  if (nextWord === undefined || parseAmount(nextWord) !== null) return true;
  // Before a label, a damaged amount cannot be told from a code such as `0101` or `115,1`.
  return parseAmount(word) !== null && (index > 0 || !isFormCode(word));
}

function splitSegments(line: string): Segment[] {
  const words = splitWords(line);
  const segments: Segment[] = [];
  words.forEach((word, index) => {
    const isAmount = isAmountAt(words, index);
    let segment = segments.at(-1);
    if (!segment || (!isAmount && (segment.amountWords.length > 0 || isFieldStart(words, index)))) {
      segment = { labelWords: [], amountWords: [] };
      segments.push(segment);
    }
    (isAmount ? segment.amountWords : segment.labelWords).push(word);
  });
  return segments;
}

/** Gives the labels of one line the amounts that stand alone on the next line. */
function attachAmounts(segments: Segment[], amountWords: string[]): void {
  const blankSegments = segments.filter((segment) => segment.amountWords.length === 0);
  if (blankSegments.length === 1) {
    blankSegments[0]?.amountWords.push(...amountWords);
  } else if (blankSegments.length === amountWords.length) {
    amountWords.forEach((word, index) => blankSegments[index]?.amountWords.push(word));
  }
}

function toPair({ labelWords, amountWords }: Segment): Pair {
  const text = labelWords.join(' ');
  const { code, label } = splitCode(text);
  return { text, code, label: normalizeLabel(label.replace(MISLEADING_NUMBER, ' ')), amountWords };
}

/** Splits lines of text, which may hold several label and value pairs each, into those pairs. */
export function splitPairs(lines: string[]): Pair[] {
  const segmentsByLine = lines.map(splitSegments).filter((segments) => segments.length > 0);
  segmentsByLine.forEach(([firstSegment, ...otherSegments], index) => {
    if (firstSegment?.labelWords.length === 0 && otherSegments.length === 0) {
      attachAmounts(segmentsByLine[index - 1] ?? [], firstSegment.amountWords);
    }
  });
  return segmentsByLine
    .flat()
    .filter(({ labelWords }) => labelWords.length > 0)
    .map(toPair);
}

/** The `rawText` of a line without its amounts. */
export function getLineLabel(rawText: string): string {
  return splitSegments(rawText)
    .flatMap(({ labelWords }) => labelWords)
    .join(' ');
}
