import { monthsInYear } from 'date-fns/constants';

import type { IsoDate } from '../input';
import {
  addDays,
  addMonths,
  countCalendarMonthsBetween,
  countDaysBetween,
  getDayOfMonth,
} from './isoDate';

/** Lei 4.090 art. 1 §2; CLT art. 146: this many days count as a month. */
export const MINIMUM_DAYS_PER_MONTH = 15;

export interface ServiceLength {
  years: number;
  months: number;
  days: number;
}

/** Includes both dates: a year is complete on the day before its anniversary. */
export function calculateServiceLength(hireDate: IsoDate, endDate: IsoDate): ServiceLength {
  const dayAfterEnd = addDays(endDate, 1);
  const isBeforeAnniversary = getDayOfMonth(dayAfterEnd) < getDayOfMonth(hireDate);
  const wholeMonths =
    countCalendarMonthsBetween(hireDate, dayAfterEnd) - (isBeforeAnniversary ? 1 : 0);
  return {
    years: Math.floor(wholeMonths / monthsInYear),
    months: wholeMonths % monthsInYear,
    days: countDaysBetween(addMonths(hireDate, wholeMonths), dayAfterEnd),
  };
}

export function countServiceMonths({ years, months, days }: ServiceLength): number {
  return years * monthsInYear + months + (days >= MINIMUM_DAYS_PER_MONTH ? 1 : 0);
}

/** True when the last day of service completes a year. */
export function isWholeYearCount({ years, months, days }: ServiceLength): boolean {
  return years > 0 && months === 0 && days === 0;
}

/** The yearly anniversaries up to the last day of service. */
export function countAnniversaries(service: ServiceLength): number {
  return service.years - (isWholeYearCount(service) ? 1 : 0);
}
