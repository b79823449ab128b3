import { isIsoDate } from '../calendar/isoDate';
import { isHoursString, parseHours } from '../hours';
import type { DecimalString, IsoDate } from '../input';
import { compareMoney, exceedsMoney, isZeroMoney, parseMoney, ZERO_MONEY } from '../money';
import { FIRST_TABLE_DATE } from '../tables/tableLookup';
import {
  EARLIEST_HIRE_DATE,
  INTEGER_RANGES,
  MAXIMUM_AMOUNT,
  MAXIMUM_OVERTIME_HOURS,
  type IntegerField,
} from './ranges';
import type { Violation } from './validationError';

/** Checks one value that is present. It accepts a value of any type and never throws. */
export type ValueCheck = (value: unknown) => Violation | undefined;

const AMOUNT_PATTERN = /^-?\d+(\.\d{1,2})?$/;

function isAmountString(value: unknown): value is DecimalString {
  return typeof value === 'string' && AMOUNT_PATTERN.test(value);
}

export function createAmountCheck(maximum: DecimalString): ValueCheck {
  const limit = parseMoney(maximum);
  return (value): Violation | undefined => {
    if (!isAmountString(value)) return { code: 'invalidAmount', params: {} };
    const amount = parseMoney(value);
    if (compareMoney(amount, ZERO_MONEY) < 0) return { code: 'amountNegative', params: {} };
    return exceedsMoney(amount, limit) ? { code: 'amountTooHigh', params: { maximum } } : undefined;
  };
}

export const checkAmount = createAmountCheck(MAXIMUM_AMOUNT);

export function checkSalary(value: unknown): Violation | undefined {
  const isZero = isAmountString(value) && isZeroMoney(parseMoney(value));
  return isZero ? { code: 'amountNotPositive', params: {} } : checkAmount(value);
}

export function createIntegerCheck(field: IntegerField): ValueCheck {
  const { minimum, maximum } = INTEGER_RANGES[field];
  return (value) =>
    typeof value === 'number' && Number.isInteger(value) && value >= minimum && value <= maximum
      ? undefined
      : { code: 'integerOutOfRange', params: { minimum, maximum } };
}

export function createOptionCheck(options: readonly unknown[]): ValueCheck {
  return (value) => (options.includes(value) ? undefined : { code: 'invalidOption', params: {} });
}

export const checkBoolean = createOptionCheck([true, false]);

export function checkHours(value: unknown): Violation | undefined {
  if (!isHoursString(value)) return { code: 'invalidHours', params: {} };
  const { numerator, denominator } = parseHours(value);
  return numerator > MAXIMUM_OVERTIME_HOURS * denominator
    ? { code: 'hoursTooHigh', params: { maximum: MAXIMUM_OVERTIME_HOURS } }
    : undefined;
}

export function checkDate(value: unknown): Violation | undefined {
  return isIsoDate(value) ? undefined : { code: 'invalidDate', params: {} };
}

function createEarliestDateCheck(
  code: 'dateBeforeTables' | 'hireDateTooEarly',
  minimum: IsoDate,
): ValueCheck {
  return (value) => {
    if (!isIsoDate(value)) return checkDate(value);
    return value < minimum ? { code, params: { minimum } } : undefined;
  };
}

export const checkTableDate = createEarliestDateCheck('dateBeforeTables', FIRST_TABLE_DATE);
export const checkHireDate = createEarliestDateCheck('hireDateTooEarly', EARLIEST_HIRE_DATE);
