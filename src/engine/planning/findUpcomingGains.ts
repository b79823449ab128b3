import { addDays, countDaysBetween } from '../calendar/isoDate';
import { calculateOneThird } from '../commonItems';
import type { DecimalString, IsoDate, TerminationInput } from '../input';
import { getItemAmount } from '../items';
import {
  addMoney,
  isZeroMoney,
  subtractDownToZero,
  sumMoney,
  toDecimalString,
  ZERO_MONEY,
} from '../money';
import { getEffectiveReason, REASON_RULES } from '../termination/reasons';
import { assertValidInput } from '../validation/validateInput';
import {
  calculateEntitlements,
  GAIN_TYPES,
  type Entitlements,
  type GainType,
} from './entitlements';

const GAIN_WINDOW_DAYS = 45;
const VACATION_GAIN_TYPES: readonly GainType[] = [
  'vacationMonth',
  'vacationPeriod',
  'overdueVacation',
];

interface Gain {
  type: GainType;
  /** Before tax. A vacation gain includes its third. */
  amount: DecimalString;
}

/** A later end date that earns more than the day before it, salary aside. */
export interface GainDate {
  date: IsoDate;
  daysAfterEndDate: number;
  gains: Gain[];
  amount: DecimalString;
  /** The sum of `amount` over this date and the earlier ones. */
  cumulativeAmount: DecimalString;
}

/** A term that ran out has no later end date, and one that ends early must still end early. */
function countWindowDays(input: TerminationInput): number {
  const reason = getEffectiveReason(input.reason, input.hasEarlyTerminationClause);
  if (reason === 'probationEnd' || reason === 'fixedTermEnd') return 0;
  if (!REASON_RULES[reason].earlyEndBy || !input.fixedTermPlannedEnd) return GAIN_WINDOW_DAYS;
  return Math.min(GAIN_WINDOW_DAYS, countDaysBetween(input.endDate, input.fixedTermPlannedEnd) - 1);
}

/** Compares counts first: pay alone can move by a centavo when a twelfth changes item. */
function listGains(before: Entitlements, after: Entitlements): Gain[] {
  return GAIN_TYPES.flatMap((type) => {
    const pay = subtractDownToZero(after[type].pay, before[type].pay);
    if (after[type].count <= before[type].count || isZeroMoney(pay)) return [];
    const amount = VACATION_GAIN_TYPES.includes(type) ? addMoney(pay, calculateOneThird(pay)) : pay;
    return [{ type, amount: toDecimalString(amount) }];
  });
}

/**
 * The gain dates within `GAIN_WINDOW_DAYS` after `input.endDate`, earliest first. Empty when the
 * end date is before `currentDate`. Throws a `RangeError` on invalid `input`.
 */
export function findUpcomingGains(input: TerminationInput, currentDate: IsoDate): GainDate[] {
  assertValidInput(input);
  if (input.endDate < currentDate) return [];
  const windowDays = countWindowDays(input);
  const gainDates: GainDate[] = [];
  let cumulativeAmount = ZERO_MONEY;
  let before = calculateEntitlements(input, input.endDate);
  for (let daysAfterEndDate = 1; daysAfterEndDate <= windowDays; daysAfterEndDate += 1) {
    const date = addDays(input.endDate, daysAfterEndDate);
    const after = calculateEntitlements(input, date);
    const gains = listGains(before, after);
    before = after;
    if (gains.length === 0) continue;
    const amount = sumMoney(gains.map(getItemAmount));
    cumulativeAmount = addMoney(cumulativeAmount, amount);
    gainDates.push({
      date,
      daysAfterEndDate,
      gains,
      amount: toDecimalString(amount),
      cumulativeAmount: toDecimalString(cumulativeAmount),
    });
  }
  return gainDates;
}
