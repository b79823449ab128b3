import bigInt, { type BigInteger } from 'big-integer';

import { parseDigits } from './digits';
import type { DecimalString } from './input';

/** Two places for centavos and six for a rate, so that an amount times a table rate is exact. */
const DECIMAL_PLACES = 8;
const CENTAVO_PLACES = 2;
const UNITS_PER_REAL = 10 ** DECIMAL_PLACES;
const ONE_REAL = bigInt(UNITS_PER_REAL);
const ONE_CENTAVO = ONE_REAL.divide(10 ** CENTAVO_PLACES);
const HALF_CENTAVO = ONE_CENTAVO.divide(2);

/** The units that the last digit is worth, by the number of decimal places written. */
const UNITS_BY_PLACE_COUNT = Array.from(
  { length: DECIMAL_PLACES + 1 },
  (_, placeCount) => 10 ** (DECIMAL_PLACES - placeCount),
);

/** The keys are not exported, so only this module can create or read a `Money`. */
const UNITS = Symbol('units');
const TEXT = Symbol('text');

/** An exact amount in reais. */
export interface Money {
  readonly [UNITS]: BigInteger;
  /** Caches `toDecimalString`: an amount is often an operand of several items. */
  [TEXT]: DecimalString | undefined;
}

/** Most optional items are zero, so the conversions and the arithmetic skip that value. */
export const ZERO_AMOUNT: DecimalString = '0.00';
export const ZERO_MONEY: Money = { [UNITS]: bigInt.zero, [TEXT]: ZERO_AMOUNT };

/** Every zero is `ZERO_MONEY` itself. */
function createMoney(units: BigInteger, canonicalText?: DecimalString): Money {
  return units.isZero() ? ZERO_MONEY : { [UNITS]: units, [TEXT]: canonicalText };
}

function parseUnits(text: DecimalString): BigInteger {
  const isNegative = text.startsWith('-');
  const pointIndex = text.indexOf('.');
  const hasFraction = pointIndex >= 0;
  const reais = parseDigits(text, isNegative ? 1 : 0, hasFraction ? pointIndex : text.length);
  const fraction = hasFraction ? parseDigits(text, pointIndex + 1, text.length) : 0;
  const lastDigitUnits = UNITS_BY_PLACE_COUNT[hasFraction ? text.length - pointIndex - 1 : 0];
  if (!lastDigitUnits || Number.isNaN(reais + fraction)) {
    throw new RangeError('`text` must be a decimal string such as "3000.00", with up to 8 places.');
  }
  // big-integer converts a safe integer much faster than a string.
  const units = reais * UNITS_PER_REAL + fraction * lastDigitUnits;
  return Number.isSafeInteger(units)
    ? bigInt(isNegative ? -units : units)
    : bigInt(text.replace('.', '')).multiply(lastDigitUnits);
}

function formatUnits(units: BigInteger): DecimalString {
  if (units.lesser(bigInt.zero)) return `-${formatUnits(units.negate())}`;
  const digits = units.toString().padStart(DECIMAL_PLACES + 1, '0');
  const pointIndex = digits.length - DECIMAL_PLACES;
  let endIndex = digits.length;
  while (endIndex > pointIndex + CENTAVO_PLACES && digits[endIndex - 1] === '0') endIndex -= 1;
  return `${digits.slice(0, pointIndex)}.${digits.slice(pointIndex, endIndex)}`;
}

/** `formatUnits` writes such a decimal string unchanged: two places, and no sign or leading zero. */
function isCanonicalAmount(text: DecimalString): boolean {
  const firstDigit = parseDigits(text, 0, 1);
  return firstDigit > 0 && text[text.length - CENTAVO_PLACES - 1] === '.';
}

/** A half centavo rounds away from zero. */
function roundToCentavos(units: BigInteger): Money {
  const shifted = units.lesser(bigInt.zero)
    ? units.subtract(HALF_CENTAVO)
    : units.add(HALF_CENTAVO);
  return createMoney(shifted.divide(ONE_CENTAVO).multiply(ONE_CENTAVO));
}

/** Throws a `RangeError` unless `text` is a decimal string. */
export function parseMoney(text: DecimalString): Money {
  if (text === ZERO_AMOUNT) return ZERO_MONEY;
  return createMoney(parseUnits(text), isCanonicalAmount(text) ? text : undefined);
}

/** An absent optional amount is zero. */
export function parseOptionalMoney(text: DecimalString | undefined): Money {
  return text === undefined ? ZERO_MONEY : parseMoney(text);
}

const parsedConstants = new Map<DecimalString, Money>();

/** `parseMoney` for a figure of a table or a law. The result is cached, so pass it no user input. */
export function parseConstant(text: DecimalString): Money {
  let constant = parsedConstants.get(text);
  if (!constant) {
    constant = parseMoney(text);
    parsedConstants.set(text, constant);
  }
  return constant;
}

/** Writes two decimal places, and more only for a fraction of a centavo (`"121.575"`). */
export function toDecimalString(amount: Money): DecimalString {
  amount[TEXT] ??= formatUnits(amount[UNITS]);
  return amount[TEXT];
}

export function addMoney(left: Money, right: Money): Money {
  if (isZeroMoney(left)) return right;
  if (isZeroMoney(right)) return left;
  return createMoney(left[UNITS].add(right[UNITS]));
}

export function sumMoney(amounts: readonly Money[]): Money {
  return amounts.reduce(addMoney, ZERO_MONEY);
}

export function subtractMoney(left: Money, right: Money): Money {
  return isZeroMoney(right) ? left : createMoney(left[UNITS].subtract(right[UNITS]));
}

export function subtractDownToZero(left: Money, right: Money): Money {
  return exceedsMoney(left, right) ? subtractMoney(left, right) : ZERO_MONEY;
}

/** Returns -1, 0 or 1 when `left` is less than, equal to or greater than `right`. */
export function compareMoney(left: Money, right: Money): number {
  return left[UNITS].compare(right[UNITS]);
}

export function exceedsMoney(amount: Money, limit: Money): boolean {
  return compareMoney(amount, limit) > 0;
}

export function isZeroMoney(amount: Money): boolean {
  return amount === ZERO_MONEY;
}

export function getLargerMoney(left: Money, right: Money): Money {
  return exceedsMoney(right, left) ? right : left;
}

export function getSmallerMoney(left: Money, right: Money): Money {
  return exceedsMoney(left, right) ? right : left;
}

/** Returns `amount × numerator ÷ denominator`, rounded once. Both factors are integers. */
export function prorateMoney(amount: Money, numerator: number, denominator: number): Money {
  if (isZeroMoney(amount) || numerator === 0) return ZERO_MONEY;
  // The division drops less than one unit, which cannot move a quotient across a half centavo.
  return roundToCentavos(amount[UNITS].multiply(numerator).divide(denominator));
}

export function multiplyMoney(amount: Money, integerFactor: number): Money {
  return createMoney(amount[UNITS].multiply(integerFactor));
}

/** Returns `percent`% of `amount`, rounded. `percent` is an integer. */
export function applyPercent(amount: Money, percent: number): Money {
  return prorateMoney(amount, percent, 100);
}

/**
 * Does not round. The product is exact for whole centavos and a `rate` of up to six places. `rate`
 * is a figure of a table or a law.
 */
export function applyRate(amount: Money, rate: DecimalString): Money {
  return createMoney(amount[UNITS].multiply(parseConstant(rate)[UNITS]).divide(ONE_REAL));
}

export function roundMoney(amount: Money): Money {
  return isZeroMoney(amount) ? amount : roundToCentavos(amount[UNITS]);
}
