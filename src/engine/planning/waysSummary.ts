import type { DecimalString } from '../input';
import {
  getLargerMoney,
  parseMoney,
  parseOptionalMoney,
  subtractDownToZero,
  toDecimalString,
  ZERO_MONEY,
  type Money,
} from '../money';
import type { WayToLeave } from './compareWaysToLeave';

interface WaysSummary {
  /** The dismissal's total less the agreement's. */
  agreementLoss: DecimalString;
  largestTotal: DecimalString;
}

export function summarizeWaysToLeave(ways: WayToLeave[]): WaysSummary {
  const getTotal = (reason: WayToLeave['reason']): Money =>
    parseOptionalMoney(ways.find((way) => way.reason === reason)?.total);
  const totals = ways.map(({ total }) => parseMoney(total));
  return {
    agreementLoss: toDecimalString(
      subtractDownToZero(getTotal('withoutCause'), getTotal('agreement')),
    ),
    largestTotal: toDecimalString(totals.reduce(getLargerMoney, ZERO_MONEY)),
  };
}
