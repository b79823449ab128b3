import { countMonthDays } from './monthDays';

test('April 2026 rests on four Sundays, Good Friday and Tiradentes', () => {
  expect(countMonthDays(2026, 4, 1)).toEqual({ workingDays: 24, restDays: 6 });
});

test('Carnival is a working day', () => {
  expect(countMonthDays(2026, 2, 1)).toEqual({ workingDays: 24, restDays: 4 });
});

test('a holiday on a Sunday counts once', () => {
  // November 2026 has five Sundays, and holidays on the 2nd, the 15th (a Sunday) and the 20th.
  expect(countMonthDays(2026, 11, 1)).toEqual({ workingDays: 23, restDays: 7 });
});

test('two weekly rest days add the Saturdays', () => {
  expect(countMonthDays(2026, 6, 2)).toEqual({ workingDays: 22, restDays: 8 });
});

test('by law, December 2026 rests on the Saturdays from the 16th only', () => {
  expect(countMonthDays(2026, 12)).toEqual({ workingDays: 24, restDays: 7 });
});
