import type { BreakdownItem } from '../breakdown';
import { getItemAmount } from '../items';
import {
  addMoney,
  exceedsMoney,
  subtractMoney,
  toDecimalString,
  ZERO_MONEY,
  type Money,
} from '../money';

export interface CappedDeductions {
  items: BreakdownItem[];
  /** The part of the deductions that the earnings could not cover. */
  uncoveredAmount: Money;
}

/** Limits each deduction, in order, to what is left of `earnings`. */
export function capDeductions(deductions: BreakdownItem[], earnings: Money): CappedDeductions {
  const items: BreakdownItem[] = [];
  let remainder = earnings;
  let uncoveredAmount = ZERO_MONEY;
  for (const item of deductions) {
    const amount = getItemAmount(item);
    if (exceedsMoney(amount, remainder)) {
      const cap = {
        uncappedAmount: item.amount,
        earnings: toDecimalString(earnings),
        earlierDeductions: toDecimalString(subtractMoney(earnings, remainder)),
      };
      items.push({ ...item, amount: toDecimalString(remainder), cap });
      uncoveredAmount = addMoney(uncoveredAmount, subtractMoney(amount, remainder));
      remainder = ZERO_MONEY;
    } else {
      items.push(item);
      remainder = subtractMoney(remainder, amount);
    }
  }
  return { items, uncoveredAmount };
}
