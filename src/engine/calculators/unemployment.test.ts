import { getAmounts, UNEMPLOYMENT } from '../../../test/support/calcInputs';
import { addDays } from '../calendar/isoDate';
import { findItem } from '../items';
import { LATEST_TABLES } from '../tables/tableLookup';
import { calculateUnemployment } from './unemployment';

test.each([
  [0, 11, undefined],
  [0, 12, 4],
  [0, 23, 4],
  [0, 24, 5],
  [1, 8, undefined],
  [1, 9, 3],
  [1, 12, 4],
  [2, 5, undefined],
  [2, 6, 3],
  [5, 11, 3],
])(
  'after %i requests, %i months give %s installments',
  (priorRequests, monthsWorkedLast36, expected) => {
    const { items } = calculateUnemployment({ ...UNEMPLOYMENT, priorRequests, monthsWorkedLast36 });

    expect(findItem(items, 'unemploymentBenefit')?.operands.installmentCount).toBe(expected);
  },
);

test.each([
  ['1700.00', '1621.00'],
  ['2200.00', '1760.00'],
  ['3000.00', '2166.66'],
  ['3703.99', '2518.65'],
  ['9000.00', '2518.65'],
])('an average of %s pays installments of %s', (salary, expected) => {
  expect(
    getAmounts(calculateUnemployment({ ...UNEMPLOYMENT, last3Salaries: [salary] }))
      .installmentAmount,
  ).toBe(expected);
});

test("until 10 January the floor is the previous year's minimum wage", () => {
  const breakdown = calculateUnemployment({
    ...UNEMPLOYMENT,
    referenceDate: '2026-01-10',
    last3Salaries: ['1700.00'],
  });

  expect(getAmounts(breakdown).installmentAmount).toBe('1518.00');
});

test('an ineligible reason gives only the reason', () => {
  expect(calculateUnemployment({ ...UNEMPLOYMENT, reason: 'agreement' }).items).toMatchObject([
    {
      id: 'unemploymentEligibility',
      operands: { status: 'ineligibleReason', reason: 'agreement' },
    },
  ]);
});

test('a date after the last period warns, although no newer table has started', () => {
  const referenceDate = addDays(LATEST_TABLES.validUntil, 1);

  expect(calculateUnemployment({ ...UNEMPLOYMENT, referenceDate }).warnings).toEqual([
    { code: 'tablesOutdated', validUntil: LATEST_TABLES.validUntil },
  ]);
});
