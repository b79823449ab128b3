import type { IsoDate } from '../input';
import { addDays, createIsoDate } from './isoDate';

/** `MM-DD`. 20 November is a national holiday from 2024, the first year that the tables cover. */
const FIXED_HOLIDAYS = [
  '01-01',
  '04-21',
  '05-01',
  '09-07',
  '10-12',
  '11-02',
  '11-15',
  '11-20',
  '12-25',
];

/** Gauss's Easter algorithm, with the constants for 1900 to 2099. */
function calculateEasterSunday(year: number): IsoDate {
  const moonOffset = (19 * (year % 19) + 24) % 30;
  const daysToFullMoon = moonOffset >= 28 ? moonOffset - 1 : moonOffset;
  const daysToSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * daysToFullMoon + 5) % 7;
  return addDays(createIsoDate(year, 3, 22), daysToFullMoon + daysToSunday);
}

/** Includes Good Friday. Carnival and Corpus Christi are holidays only where a local law says so. */
export function listNationalHolidays(year: number): IsoDate[] {
  const goodFriday = addDays(calculateEasterSunday(year), -2);
  return [...FIXED_HOLIDAYS.map((monthAndDay) => `${year}-${monthAndDay}`), goodFriday];
}
