const ZERO_CHAR_CODE = '0'.charCodeAt(0);

/**
 * The integer written from `startIndex` up to `endIndex`, or `NaN` unless that range is one or more
 * digits. Every read of an amount or a date runs this, and `Number(text.slice())` is much slower.
 */
export function parseDigits(text: string, startIndex: number, endIndex: number): number {
  let value = startIndex < endIndex ? 0 : NaN;
  for (let index = startIndex; index < endIndex; index += 1) {
    const digit = text.charCodeAt(index) - ZERO_CHAR_CODE;
    if (digit < 0 || digit > 9) return NaN;
    value = value * 10 + digit;
  }
  return value;
}
