import { calculateServiceLength, countServiceMonths } from './serviceLength';

test.each([
  ['2026-06-15', '2026-06-15', { years: 0, months: 0, days: 1 }],
  ['2024-03-15', '2026-06-15', { years: 2, months: 3, days: 1 }],
  ['2025-07-01', '2026-06-30', { years: 1, months: 0, days: 0 }],
  ['2026-01-31', '2026-02-27', { years: 0, months: 0, days: 28 }],
  ['2026-01-31', '2026-02-28', { years: 0, months: 1, days: 0 }],
  ['2024-02-29', '2025-02-28', { years: 1, months: 0, days: 0 }],
])('%s to %s is %j', (hireDate, endDate, expected) => {
  expect(calculateServiceLength(hireDate, endDate)).toEqual(expected);
});

test.each([
  [14, 14],
  [15, 15],
])('1 year, 2 months and %i days count as %i months', (days, expected) => {
  expect(countServiceMonths({ years: 1, months: 2, days })).toBe(expected);
});
