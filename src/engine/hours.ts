import { minutesInHour } from 'date-fns/constants';

import type { HoursString } from './input';

const CLOCK_PATTERN = /^(\d{1,6}):([0-5]\d)$/;
const DECIMAL_PATTERN = /^(\d{1,6})(?:\.(\d{1,4}))?$/;

/** An exact number of hours: `numerator ÷ denominator`. */
export interface Hours {
  numerator: number;
  denominator: number;
}

export function isHoursString(value: unknown): value is HoursString {
  return typeof value === 'string' && (CLOCK_PATTERN.test(value) || DECIMAL_PATTERN.test(value));
}

/** Returns undefined for hours written as a decimal. */
export function parseTotalMinutes(text: HoursString): number | undefined {
  const match = CLOCK_PATTERN.exec(text);
  return match ? Number(match[1]) * minutesInHour + Number(match[2]) : undefined;
}

/** `text` must satisfy `isHoursString`. */
export function parseHours(text: HoursString): Hours {
  const totalMinutes = parseTotalMinutes(text);
  if (totalMinutes !== undefined) return { numerator: totalMinutes, denominator: minutesInHour };
  const [integerDigits, fractionDigits = ''] = text.split('.');
  return {
    numerator: Number(integerDigits + fractionDigits),
    denominator: 10 ** fractionDigits.length,
  };
}
