import { getAmounts, THIRTEENTH } from '../../../test/support/calcInputs';
import { calculateThirteenth } from './thirteenth';

test('average extras enter the 13th', () => {
  expect(
    getAmounts(calculateThirteenth({ ...THIRTEENTH, monthsWorked: 5, averageExtras: '600.00' }))
      .thirteenthSalary,
  ).toBe('1500.00');
});

test('the second installment is the net less the first as paid', () => {
  // 3000 − 248.60 of INSS − 1000
  expect(
    getAmounts(calculateThirteenth({ ...THIRTEENTH, firstInstallmentPaid: '1000.00' }))
      .secondInstallment,
  ).toBe('1751.40');
});

test('there is no second installment when the first exceeds the net', () => {
  expect(
    getAmounts(calculateThirteenth({ ...THIRTEENTH, firstInstallmentPaid: '3000.00' }))
      .secondInstallment,
  ).toBeUndefined();
});
