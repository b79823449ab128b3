import { getAmounts, VACATION } from '../../../test/support/calcInputs';
import { calculateVacation } from './vacation';

test('average extras enter the pay and its third', () => {
  expect(
    getAmounts(calculateVacation({ ...VACATION, days: 15, averageExtras: '600.00' })),
  ).toMatchObject({ vacationPay: '1800.00', vacationThird: '600.00' });
});

test('selling does not raise fewer than 20 days', () => {
  expect(
    getAmounts(calculateVacation({ ...VACATION, days: 14, sellTenDays: true })).vacationPay,
  ).toBe('1400.00');
});

test("the possible tax on the bonus's third is shown", () => {
  const breakdown = calculateVacation({ ...VACATION, monthlySalary: '9000.00', sellTenDays: true });

  // The third is R$ 1,000, in the 27.5% bracket.
  expect(getAmounts(breakdown).possibleBonusTax).toBe('275.00');
});

test.each([
  [4, ['vacationTooShort']],
  [5, []],
])('%i days warn of %j', (days, expected) => {
  expect(calculateVacation({ ...VACATION, days }).warnings.map(({ code }) => code)).toEqual(
    expected,
  );
});
