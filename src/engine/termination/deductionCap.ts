import type { MoneyItem } from '../moneyItems';
import {
  addMoney,
  exceedsMoney,
  subtractMoney,
  toDecimalString,
  ZERO_MONEY,
  type Money,
} from '../money';

interface CappedDeductions {
  items: MoneyItem[];
  /** The part of the deductions that the earnings could not cover. */
  uncoveredAmount: Money;
}

/** Limits each deduction, in order, to what is left of `earnings`. */
export function capDeductions(deductions: MoneyItem[], earnings: Money): CappedDeductions {
  const items: MoneyItem[] = [];
  let remainder = earnings;
  let uncoveredAmount = ZERO_MONEY;
  for (const item of deductions) {
    const { amount } = item;
    if (exceedsMoney(amount, remainder)) {
      const cap = {
        uncappedAmount: toDecimalString(amount),
        earnings: toDecimalString(earnings),
        earlierDeductions: toDecimalString(subtractMoney(earnings, remainder)),
      };
      items.push({ ...item, amount: remainder, cap });
      uncoveredAmount = addMoney(uncoveredAmount, subtractMoney(amount, remainder));
      remainder = ZERO_MONEY;
    } else {
      items.push(item);
      remainder = subtractMoney(remainder, amount);
    }
  }
  return { items, uncoveredAmount };
}
