import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, terminationArbitrary } from '../../../test/support/calcInputArbitraries';
import { EARLY_END, TERMINATION } from '../../../test/support/calcInputs';
import type { TerminationInput } from '../input';
import { findUpcomingGains } from './findUpcomingGains';

/** Has no projection, so each gain falls on the day that earns it. */
const RESIGNATION = { reason: 'resignation', noticeMode: 'worked' } as const;

/** Each gain as `date type amount`. */
function listGains(overrides: Partial<TerminationInput>): string[] {
  const input = { ...TERMINATION, ...overrides };
  return findUpcomingGains(input, input.endDate).flatMap(({ date, gains }) =>
    gains.map(({ type, amount }) => `${date} ${type} ${amount}`),
  );
}

test('a twelfth is gained on its 15th day, with no salary mixed in', () => {
  expect(listGains(RESIGNATION)).toEqual([
    '2026-06-29 vacationMonth 333.33',
    '2026-07-15 thirteenthMonth 250.00',
    '2026-07-29 vacationMonth 333.33',
  ]);
});

test('paid notice brings a twelfth forward by its 36 days', () => {
  expect(listGains({})).toEqual([
    '2026-06-23 vacationMonth 333.33',
    '2026-07-10 thirteenthMonth 250.00',
    '2026-07-24 vacationMonth 333.33',
  ]);
});

test('the amounts accumulate by date', () => {
  expect(findUpcomingGains(TERMINATION, TERMINATION.endDate)).toMatchObject([
    { daysAfterEndDate: 8, amount: '333.33', cumulativeAmount: '333.33' },
    { daysAfterEndDate: 25, amount: '250.00', cumulativeAmount: '583.33' },
    { daysAfterEndDate: 39, amount: '333.33', cumulativeAmount: '916.66' },
  ]);
});

test('completing a year gains three days of notice', () => {
  expect(listGains({ hireDate: '2024-07-01' })).toContain('2026-06-30 noticeDays 300.00');
});

test('a 13th earned before New Year is not lost', () => {
  expect(listGains({ ...RESIGNATION, hireDate: '2024-03-01', endDate: '2026-12-10' })).toEqual([
    '2026-12-15 thirteenthMonth 250.00',
    '2026-12-15 vacationMonth 333.33',
    '2027-01-15 thirteenthMonth 250.00',
    '2027-01-15 vacationMonth 333.33',
  ]);
});

test('a period completed on the way is not lost, and doubles the older ones', () => {
  expect(listGains({ ...RESIGNATION, hireDate: '2022-07-01', accruedVacationPeriods: 2 })).toEqual([
    '2026-06-30 overdueVacation 4000.00',
    '2026-07-15 thirteenthMonth 250.00',
    '2026-07-15 vacationMonth 333.33',
  ]);
});

test('under just cause, only a whole period is gained', () => {
  expect(listGains({ reason: 'justCause', hireDate: '2025-07-01' })).toEqual([
    '2026-06-30 vacationPeriod 4000.00',
  ]);
});

test('under just cause, a new period and the doubling of the older one are two gains', () => {
  expect(
    listGains({ reason: 'justCause', hireDate: '2024-07-01', accruedVacationPeriods: 1 }),
  ).toEqual(['2026-06-30 vacationPeriod 4000.00', '2026-06-30 overdueVacation 4000.00']);
});

test("absences do not reduce the next period's twelfth", () => {
  expect(
    listGains({
      ...RESIGNATION,
      hireDate: '2025-07-01',
      endDate: '2026-06-14',
      unjustifiedAbsences: 10,
    }).filter((gain) => gain.includes('vacation')),
  ).toEqual(['2026-06-15 vacationMonth 266.67', '2026-07-15 vacationMonth 333.33']);
});

test('a fixed term has gains only before its planned end', () => {
  expect(listGains(EARLY_END)).toEqual(['2026-07-01 vacationMonth 333.33']);
});

test('a term that ran out has no later date', () => {
  expect(listGains({ reason: 'fixedTermEnd' })).toEqual([]);
});

test('a past end date has no gains', () => {
  expect(findUpcomingGains(TERMINATION, '2026-06-16')).toEqual([]);
});

test('every valid termination has only positive gains', () => {
  const property = fc.property(terminationArbitrary, (input) =>
    findUpcomingGains(input, input.endDate).every(({ amount }) => Number(amount) > 0),
  );

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
});
