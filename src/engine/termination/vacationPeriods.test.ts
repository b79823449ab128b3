import { listAccruedVacationPeriods } from './vacationPeriods';

test('lists the two newest periods, newest first', () => {
  expect(listAccruedVacationPeriods('2020-03-15', '2026-06-15').periods).toEqual([
    { startDate: '2025-03-15', endDate: '2026-03-14' },
    { startDate: '2024-03-15', endDate: '2025-03-14' },
  ]);
});

test('a period that completes on the end date is flagged and not listed', () => {
  expect(listAccruedVacationPeriods('2025-07-01', '2026-06-30')).toEqual({
    periods: [],
    completesOnEndDate: true,
  });
});

test('a period is listed from its anniversary', () => {
  expect(listAccruedVacationPeriods('2025-07-01', '2026-07-01')).toEqual({
    periods: [{ startDate: '2025-07-01', endDate: '2026-06-30' }],
    completesOnEndDate: false,
  });
});
