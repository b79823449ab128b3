import { getAmounts, OVERTIME } from '../../../test/support/calcInputs';
import { calculateOvertime } from './overtime';

test.each([
  ['10.5', '157.50'],
  ['10:30', '157.50'],
  ['10:20', '155.00'],
  ['0:01', '0.25'],
])('%s hours at one and a half pay %s', (hours50, expected) => {
  expect(getAmounts(calculateOvertime({ ...OVERTIME, hours50 })).overtime50).toBe(expected);
});

test('the weekly rest pay covers both rates', () => {
  expect(getAmounts(calculateOvertime({ ...OVERTIME, hours100: '5' }))).toEqual({
    overtime50: '150.00',
    overtime100: '100.00',
    weeklyRestPay: '50.00',
  });
});
