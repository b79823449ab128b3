import { addDays, addMonths, isIsoDate } from './isoDate';

test.each(['2024-02-29', '2000-02-29', '2026-12-31'])('%s is a date', (value) => {
  expect(isIsoDate(value)).toBe(true);
});

test.each([
  '2026-02-29',
  '2100-02-29',
  '2026-04-31',
  '2026-13-01',
  '2026-1-1',
  '15/06/2026',
  '0026-06-15',
  '',
  null,
  20260615,
])('%p is not a date', (value) => {
  expect(isIsoDate(value)).toBe(false);
});

test('adding days crosses a leap day and a year end', () => {
  expect([addDays('2024-02-28', 2), addDays('2027-01-01', -1)]).toEqual([
    '2024-03-01',
    '2026-12-31',
  ]);
});

test.each([
  ['2026-01-31', 1, '2026-03-01'],
  ['2026-01-31', 2, '2026-03-31'],
  ['2024-02-29', 12, '2025-03-01'],
  ['2026-11-15', 2, '2027-01-15'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});
