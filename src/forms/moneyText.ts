import { parseMoney, toDecimalString, type DecimalString } from '../engine';
import { formatMoney } from '../explanation';

/** `3000`, `3.000`, `3000,5` and `3.000,00`. */
const BRAZILIAN_PATTERN = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/;
/** `3000.50` and `3,000.50`. Without the cents, `3,000` is ambiguous and matches neither pattern. */
const ENGLISH_PATTERN = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/;
/** `R$ 3.00,00`: a displayed amount whose dots an edit in its middle has left out of place. */
const EDITED_PATTERN = /^R\$\s([\d.]*),(\d{1,2})$/;
const MAXIMUM_TEXT_LENGTH = 30;

/** Returns undefined unless `text` is an unambiguous amount in reais. */
export function parseMoneyText(text: string): DecimalString | undefined {
  if (text.length > MAXIMUM_TEXT_LENGTH) return undefined;
  const number = text.replace(/\s/g, '').replace(/^r\$|reais$/gi, '');
  const match =
    BRAZILIAN_PATTERN.exec(number) ?? ENGLISH_PATTERN.exec(number) ?? EDITED_PATTERN.exec(text);
  if (!match) return undefined;
  const [, reais = '', centavos = '0'] = match;
  return toDecimalString(parseMoney(`0${reais.replace(/\D/g, '')}.${centavos}`));
}

/** Formats pasted `text`, or returns it unchanged so that the user sees what was refused. */
export function normalizeMoneyText(text: string): string {
  const amount = parseMoneyText(text);
  return amount === undefined ? text : formatMoney(amount);
}

/** True when one inserted or deleted character turns `previousText` into `nextText`. */
export function isKeystroke(previousText: string, nextText: string): boolean {
  const [shorter, longer] =
    previousText.length < nextText.length ? [previousText, nextText] : [nextText, previousText];
  return (
    longer.length === shorter.length + 1 &&
    longer
      .split('')
      .some((_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter)
  );
}

/** True when a key that was pressed before the end of `previousText` left a readable amount. */
export function isInnerEdit(previousText: string, nextText: string): boolean {
  const isAtEnd = nextText.startsWith(previousText) || previousText.startsWith(nextText);
  return !isAtEnd && isKeystroke(previousText, nextText) && EDITED_PATTERN.test(nextText);
}

/** Reads the digits of `nextText` as centavos, as a bank app does. Deleting down to zero clears. */
export function maskTypedMoney(previousText: string, nextText: string): string {
  const digits = nextText.replace(/\D/g, '');
  const isCleared = Number(digits) === 0 && nextText.length < previousText.length;
  if (digits === '' || isCleared) return '';
  const paddedDigits = digits.padStart(3, '0');
  return normalizeMoneyText(`${paddedDigits.slice(0, -2)},${paddedDigits.slice(-2)}`);
}
