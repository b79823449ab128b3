// date-fns reads the device's time zone, and some zones skip whole days. Contract dates therefore
// use UTC arithmetic. Two `IsoDate` values compare correctly as strings.
import { millisecondsInDay, monthsInYear } from 'date-fns/constants';

import { parseDigits } from '../digits';
import type { IsoDate } from '../input';

const ISO_DATE_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_DAYS = 28;
const THIRTY_DAY_MONTHS = [4, 6, 9, 11];

export function getYear(date: IsoDate): number {
  return parseDigits(date, 0, 4);
}

/** January is 1. */
export function getMonth(date: IsoDate): number {
  return parseDigits(date, 5, 7);
}

export function getDayOfMonth(date: IsoDate): number {
  return parseDigits(date, 8, 10);
}

function formatTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function createIsoDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${formatTwoDigits(month)}-${formatTwoDigits(day)}`;
}

function toTimestamp(date: IsoDate): number {
  return Date.UTC(getYear(date), getMonth(date) - 1, getDayOfMonth(date));
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

export function countDaysInMonth(year: number, month: number): number {
  if (month === 2) return isLeapYear(year) ? 29 : 28;
  return THIRTY_DAY_MONTHS.includes(month) ? 30 : 31;
}

/** True for an existing day of the years 1000 to 2999, written as `YYYY-MM-DD`. */
export function isIsoDate(value: unknown): value is IsoDate {
  return (
    typeof value === 'string' &&
    ISO_DATE_PATTERN.test(value) &&
    getDayOfMonth(value) <= countDaysInMonth(getYear(value), getMonth(value))
  );
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const day = getDayOfMonth(date) + dayCount;
  // Most additions stay within the month, which needs no `Date`.
  if (day >= 1 && day <= SHORTEST_MONTH_DAYS)
    return createIsoDate(getYear(date), getMonth(date), day);
  const result = new Date(toTimestamp(date) + dayCount * millisecondsInDay);
  return createIsoDate(result.getUTCFullYear(), result.getUTCMonth() + 1, result.getUTCDate());
}

/** The same day `monthCount` months later, or the next 1st where that day does not exist. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  const monthIndex = getMonth(date) - 1 + monthCount;
  const year = getYear(date) + Math.floor(monthIndex / monthsInYear);
  const month = (monthIndex % monthsInYear) + 1;
  const day = getDayOfMonth(date);
  // December has 31 days, so `month + 1` is at most 12.
  return day > countDaysInMonth(year, month)
    ? createIsoDate(year, month + 1, 1)
    : createIsoDate(year, month, day);
}

export function addYears(date: IsoDate, yearCount: number): IsoDate {
  return addMonths(date, yearCount * monthsInYear);
}

/** Zero for equal dates. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (toTimestamp(endDate) - toTimestamp(startDate)) / millisecondsInDay;
}

/** Zero for dates in the same calendar month. */
export function countCalendarMonthsBetween(startDate: IsoDate, endDate: IsoDate): number {
  const yearCount = getYear(endDate) - getYear(startDate);
  return yearCount * monthsInYear + getMonth(endDate) - getMonth(startDate);
}

export function isInDecember(date: IsoDate): boolean {
  return getMonth(date) === 12;
}

export function getYearEnd(year: number): IsoDate {
  return createIsoDate(year, 12, 31);
}
