import type { DecimalString } from '../../engine';

const DIGIT_LOOKALIKES: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };
const AMOUNT = /^(\d{1,3}(?:[.,]\d{3}){1,2}|\d{1,9})[.,](\d{2})$/;
const AMOUNT_DECORATION = /^[-−–+=(]*(?:R[$S])?[-−–]?|[-−–+)*.,;:]*[CDP]?$/g;
const DEDUCTION_SIGN = /^(?:R\$)?[-−–(]|[-−–D]$/;
/** Digits around a comma, a run of digits that is no year or law, or marks for unread digits. */
const DAMAGED_AMOUNT = /\d\S*,\S*\d|^(?!20\d\d$|12506$)\d{4,8}$|^[\d.,]*[?#][\d.,?#]*$/;

export function repairDigits(text: string): string {
  return text.replace(/[OoIlSB]/g, (letter) => DIGIT_LOOKALIKES[letter] ?? letter);
}

/** Parses one word such as `R$1.500,00`, `(112,50)` or `1.5O0.00`. The sign is dropped. */
export function parseAmount(word: string): DecimalString | null {
  if (!/\d/.test(word)) return null;
  const [, whole, centavos] = AMOUNT.exec(repairDigits(word.replace(AMOUNT_DECORATION, ''))) ?? [];
  return whole ? `${Number(whole.replace(/[.,]/g, ''))}.${centavos}` : null;
}

/** Whether `word` is an amount, readable or not. */
export function isAmountLike(word: string): boolean {
  return parseAmount(word) !== null || (DAMAGED_AMOUNT.test(word) && !/%|h$/i.test(word));
}

export function hasDeductionSign(word: string): boolean {
  return DEDUCTION_SIGN.test(word);
}

/** Splits `line` at spaces, keeping each amount in one word with its `R$` and its sign. */
export function splitWords(line: string): string[] {
  return line
    .replace(/[|[\]_]|\.{3,}|-{3,}|\*{2,}/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?, ?(\d{2})(?= |$)/g, '$1,$2')
    .replace(/(\d) ?\. ?(?=\d{3},\d{2}\b)/g, '$1.')
    .replace(/\bR[$S] ?(\d{1,3}) (?=\d{3},\d{2})/g, 'R$$$1.')
    .replace(/\bR[$S] ?(?=-?\d)/g, ' R$$')
    .replace(/([a-zà-ú]{3}:?)(?=\d[\d.]*,\d{2})/gi, '$1 ')
    .replace(/(,\d{2}) \(?([-+CDP])\)?(?= \d+\S* [A-Z]|$)/g, '$1$2')
    .split(' ')
    .filter((word) => word !== '' && word !== 'R$');
}
