import { isIsoDate, type IsoDate } from '../engine';
import { formatDate } from '../explanation';

const DAY_FIRST_PATTERN = /^(?<day>\d{1,2})[/. -](?<month>\d{1,2})[/. -](?<year>\d{4}|\d{2})$/;
const YEAR_FIRST_PATTERN = /^(?<year>\d{4})[/.-](?<month>\d{1,2})[/.-](?<day>\d{1,2})$/;
/** A two-digit year from this one on is in the 1900s. */
const CENTURY_PIVOT = 50;

function expandYear(year: string): string {
  if (year.length === 4) return year;
  return `${Number(year) < CENTURY_PIVOT ? 20 : 19}${year}`;
}

/** Reads `15/03/2024`, `1/3/24` and `2024-03-01`. Returns undefined for any other text. */
export function parseDateText(text: string): IsoDate | undefined {
  const trimmedText = text.trim();
  const match = DAY_FIRST_PATTERN.exec(trimmedText) ?? YEAR_FIRST_PATTERN.exec(trimmedText);
  const { day = '', month = '', year = '' } = match?.groups ?? {};
  const date = `${expandYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : undefined;
}

/** Adds the slashes to a date typed on the numeric keypad. It leaves an edit in the middle alone. */
export function maskTypedDate(text: string): string {
  return text.replace(/^(\d{2})(\d+)$/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
}

/** Spells a readable date as `dd/mm/yyyy`, and returns any other text unchanged. */
export function normalizeDateText(text: string): string {
  const date = parseDateText(text);
  return date === undefined ? text : formatDate(date);
}
