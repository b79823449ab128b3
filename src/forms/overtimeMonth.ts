import {
  addDays,
  countMonthDays,
  FIRST_TABLE_DATE,
  getDayOfMonth,
  getMonth,
  getYear,
  type IsoDate,
  type WeeklyRestDayCount,
} from '../engine';

/** The working and rest days of the month of `date`, as the text of their fields. */
export function countMonthDayTexts(
  date: IsoDate,
  weeklyRestDayCount: WeeklyRestDayCount | 'byLaw',
): { workingDays: string; restDays: string } {
  const { workingDays, restDays } = countMonthDays(
    getYear(date),
    getMonth(date),
    weeklyRestDayCount === 'byLaw' ? undefined : weeklyRestDayCount,
  );
  return { workingDays: String(workingDays), restDays: String(restDays) };
}

/** One date for each month with tables, newest first: `currentDate`, then each month's last day. */
export function listMonthReferenceDates(currentDate: IsoDate): IsoDate[] {
  const dates: IsoDate[] = [];
  for (
    let date = currentDate;
    date >= FIRST_TABLE_DATE;
    date = addDays(date, -getDayOfMonth(date))
  ) {
    dates.push(date);
  }
  return dates;
}
