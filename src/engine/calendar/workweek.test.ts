import { getDefaultMonthlyHours, getWeeklyRestDayCount } from './workweek';

test.each([
  ['2026-12-15', 220, 1],
  ['2026-12-16', 210, 2],
  ['2027-12-15', 210, 2],
  ['2027-12-16', 200, 2],
])('on %s the divisor is %i, with %i weekly rest days', (date, monthlyHours, restDayCount) => {
  expect([getDefaultMonthlyHours(date), getWeeklyRestDayCount(date)]).toEqual([
    monthlyHours,
    restDayCount,
  ]);
});
