import { listNationalHolidays } from './holidays';

test.each([
  '2024-03-29',
  '2025-04-18',
  '2026-04-03',
  '2027-03-26',
  '2028-04-14',
  '2038-04-23',
  '2049-04-16',
  '2076-04-17',
])('Good Friday is on %s', (date) => {
  expect(listNationalHolidays(Number(date.slice(0, 4)))).toContain(date);
});
