import { getAmounts, NET_SALARY } from '../../../test/support/calcInputs';
import { calculateNetSalary } from './netSalary';

test('the family allowance is paid in full and untaxed', () => {
  const breakdown = calculateNetSalary({
    ...NET_SALARY,
    grossSalary: '1621.00',
    familyAllowanceChildCount: 2,
  });

  expect(getAmounts(breakdown)).toEqual({
    grossSalary: '1621.00',
    familyAllowance: '135.08',
    inss: '121.58',
    incomeTax: '0.00',
  });
});

test('alimony is deducted and lowers the tax', () => {
  const breakdown = calculateNetSalary({
    ...NET_SALARY,
    grossSalary: '10000.00',
    alimony: '2000.00',
  });

  // (10000 − 988.09 − 2000) × 27.5% − 908.73
  expect(getAmounts(breakdown)).toMatchObject({ alimony: '2000.00', incomeTax: '1019.55' });
});

test('without a reference date, the last tables of tableYear apply', () => {
  expect(
    calculateNetSalary({ ...NET_SALARY, tableYear: 2025, referenceDate: undefined }).tableVersion,
  ).toBe('2025.2');
});
