import bigInt, { type BigInteger } from 'big-integer';

import type { DecimalString } from './input';

/** Two places for centavos and six for a rate, so that an amount times a table rate is exact. */
const DECIMAL_PLACES = 8;
const CENTAVO_PLACES = 2;
const UNITS_PER_REAL = bigInt(10 ** DECIMAL_PLACES);
const UNITS_PER_CENTAVO = bigInt(10 ** (DECIMAL_PLACES - CENTAVO_PLACES));
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

/** The units that the last digit is worth, by the number of decimal places written. */
const UNITS_BY_PLACE_COUNT = Array.from(
  { length: DECIMAL_PLACES + 1 },
  (_, placeCount) => 10 ** (DECIMAL_PLACES - placeCount),
);

/** The key is not exported, so only this module can create or read a `Money`. */
const UNITS = Symbol('units');

/** An exact amount in reais. */
export interface Money {
  readonly [UNITS]: BigInteger;
}

export const ZERO_MONEY: Money = { [UNITS]: bigInt.zero };

/** Most optional items are zero, so the conversions, addition and division skip that value. */
export const ZERO_AMOUNT: DecimalString = '0.00';

function parseUnits(text: DecimalString): BigInteger {
  const digits = text.replace('.', '');
  const placeCount = digits === text ? 0 : digits.length - text.indexOf('.');
  const lastDigitUnits = UNITS_BY_PLACE_COUNT[placeCount];
  if (!lastDigitUnits || !DECIMAL_PATTERN.test(text)) {
    throw new RangeError('`text` must be a decimal string such as "3000.00", with up to 8 places.');
  }
  // big-integer converts a safe integer much faster than a string.
  const units = Number(digits) * lastDigitUnits;
  return Number.isSafeInteger(units) ? bigInt(units) : bigInt(digits).multiply(lastDigitUnits);
}

/** Rounds `units ÷ divisor` to centavos; a half centavo rounds away from zero. */
function divideToCentavos(units: BigInteger, divisor: number): Money {
  if (units.isZero()) return ZERO_MONEY;
  const step = UNITS_PER_CENTAVO.multiply(divisor);
  const halfStep = step.divide(units.isNegative() ? -2 : 2);
  return { [UNITS]: units.add(halfStep).divide(step).multiply(UNITS_PER_CENTAVO) };
}

/** Throws a `RangeError` unless `text` is a decimal string. */
export function parseMoney(text: DecimalString): Money {
  return text === ZERO_AMOUNT ? ZERO_MONEY : { [UNITS]: parseUnits(text) };
}

/** Writes two decimal places, and more only for a fraction of a centavo (`"121.575"`). */
export function toDecimalString(amount: Money): DecimalString {
  const units = amount[UNITS];
  if (units.isZero()) return ZERO_AMOUNT;
  const digits = units
    .abs()
    .toString()
    .padStart(DECIMAL_PLACES + 1, '0');
  const pointIndex = digits.length - DECIMAL_PLACES;
  let endIndex = digits.length;
  while (endIndex > pointIndex + CENTAVO_PLACES && digits[endIndex - 1] === '0') endIndex -= 1;
  const sign = units.isNegative() ? '-' : '';
  return `${sign}${digits.slice(0, pointIndex)}.${digits.slice(pointIndex, endIndex)}`;
}

export function addMoney(left: Money, right: Money): Money {
  if (left === ZERO_MONEY) return right;
  if (right === ZERO_MONEY) return left;
  return { [UNITS]: left[UNITS].add(right[UNITS]) };
}

export function sumMoney(amounts: readonly Money[]): Money {
  return amounts.reduce(addMoney, ZERO_MONEY);
}

export function subtractMoney(left: Money, right: Money): Money {
  return { [UNITS]: left[UNITS].subtract(right[UNITS]) };
}

export function subtractDownToZero(left: Money, right: Money): Money {
  return getLargerMoney(subtractMoney(left, right), ZERO_MONEY);
}

/** Returns -1, 0 or 1 when `left` is less than, equal to or greater than `right`. */
export function compareMoney(left: Money, right: Money): number {
  return left[UNITS].compare(right[UNITS]);
}

export function exceedsMoney(amount: Money, limit: Money): boolean {
  return compareMoney(amount, limit) > 0;
}

export function isZeroMoney(amount: Money): boolean {
  return amount[UNITS].isZero();
}

export function getLargerMoney(left: Money, right: Money): Money {
  return exceedsMoney(right, left) ? right : left;
}

export function getSmallerMoney(left: Money, right: Money): Money {
  return exceedsMoney(left, right) ? right : left;
}

/** Returns `amount × numerator ÷ denominator`, rounded once. Both factors are integers. */
export function prorateMoney(amount: Money, numerator: number, denominator: number): Money {
  return divideToCentavos(amount[UNITS].multiply(numerator), denominator);
}

export function multiplyMoney(amount: Money, integerFactor: number): Money {
  return { [UNITS]: amount[UNITS].multiply(integerFactor) };
}

/** Returns `percent`% of `amount`, rounded. `percent` is an integer. */
export function applyPercent(amount: Money, percent: number): Money {
  return prorateMoney(amount, percent, 100);
}

/** Does not round. The product is exact for whole centavos and a `rate` of up to six places. */
export function applyRate(amount: Money, rate: DecimalString): Money {
  return { [UNITS]: amount[UNITS].multiply(parseUnits(rate)).divide(UNITS_PER_REAL) };
}

export function roundMoney(amount: Money): Money {
  return divideToCentavos(amount[UNITS], 1);
}

/** An absent optional amount is zero. */
export function parseOptionalMoney(text: DecimalString | undefined): Money {
  return text === undefined ? ZERO_MONEY : parseMoney(text);
}
