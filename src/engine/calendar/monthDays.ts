import { isSunday } from 'date-fns/isSunday';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from '../input';
import { listNationalHolidays } from './holidays';
import { countDaysInMonth, createIsoDate } from './isoDate';
import { getWeeklyRestDayCount } from './workweek';

interface MonthDays {
  workingDays: number;
  /** Weekly rest days and national holidays. */
  restDays: number;
}

function isWeeklyRestDay(date: IsoDate, weeklyRestDayCount: number): boolean {
  const localDate = parseISO(date);
  return weeklyRestDayCount > 1 ? isWeekend(localDate) : isSunday(localDate);
}

/**
 * `month` is 1 for January. One weekly rest day is Sunday; two are Saturday and Sunday. Without
 * `weeklyRestDayCount`, each day follows the law of its date, which changes within December 2026.
 */
export function countMonthDays(
  year: number,
  month: number,
  weeklyRestDayCount?: number,
): MonthDays {
  const holidays = listNationalHolidays(year);
  const dates = Array.from({ length: countDaysInMonth(year, month) }, (_, index) =>
    createIsoDate(year, month, index + 1),
  );
  const restDays = dates.filter(
    (date) =>
      holidays.includes(date) ||
      isWeeklyRestDay(date, weeklyRestDayCount ?? getWeeklyRestDayCount(date)),
  ).length;
  return { workingDays: dates.length - restDays, restDays };
}
