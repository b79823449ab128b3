import {
  isZeroMoney,
  prorateMoney,
  toDecimalString,
  type DecimalString,
  type Money,
} from '../../../engine';
import type { Row } from '../rows';
import { isWithinRounding } from '../tolerance';

function estimateRatio({ appAmount, documentAmount }: Row): number {
  const toNumber = (amount: Money): number => Number(toDecimalString(amount));
  return toNumber(documentAmount) / toNumber(appAmount);
}

/** The whole number of days or twelfths that the document pays, when the calculation pays `count`. */
export function findImpliedCount(row: Row, count: number): number | undefined {
  if (count === 0 || isZeroMoney(row.appAmount)) return undefined;
  const impliedCount = Math.round(estimateRatio(row) * count);
  const impliedAmount = prorateMoney(row.appAmount, impliedCount, count);
  return impliedCount !== count && isWithinRounding(impliedAmount, row.documentAmount)
    ? impliedCount
    : undefined;
}

/** The monthly pay behind the document's amount, in whole reais, when the calculation used `pay`. */
export function estimateImpliedPay(row: Row, pay: DecimalString): DecimalString {
  return Math.round(estimateRatio(row) * Number(pay)).toFixed(2);
}
