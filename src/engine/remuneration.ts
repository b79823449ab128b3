import { monthsInYear } from 'date-fns/constants';

import type { DecimalString } from './input';
import {
  parseMoney,
  parseOptionalMoney,
  prorateMoney,
  sumMoney,
  toDecimalString,
  type Money,
} from './money';
import type { Remuneration } from './operands';

/** CLT art. 64: a day is worth 1/30 of the month, whatever the month's length. */
export const DAYS_PER_MONTH = 30;

interface PayInput {
  monthlySalary: DecimalString;
  averageExtras?: DecimalString;
}

export function calculateRemuneration(input: PayInput, extraPay?: DecimalString): Remuneration {
  const salary = parseMoney(input.monthlySalary);
  const extraPayAmount = parseOptionalMoney(extraPay);
  const averageExtras = parseOptionalMoney(input.averageExtras);
  return {
    salary: toDecimalString(salary),
    extraPay: toDecimalString(extraPayAmount),
    averageExtras: toDecimalString(averageExtras),
    total: toDecimalString(sumMoney([salary, extraPayAmount, averageExtras])),
  };
}

export function calculatePayForDays(monthlyPay: Money, dayCount: number): Money {
  return prorateMoney(monthlyPay, dayCount, DAYS_PER_MONTH);
}

export function calculateHalfPayForDays(monthlyPay: Money, dayCount: number): Money {
  return prorateMoney(monthlyPay, dayCount, DAYS_PER_MONTH * 2);
}

export function calculatePayForTwelfths(monthlyPay: Money, twelfthCount: number): Money {
  return prorateMoney(monthlyPay, twelfthCount, monthsInYear);
}
