import type { BreakdownItem, TerminationBreakdown } from '../breakdown';
import { calculateBreakdown } from '../calculateBreakdown';
import { getYear, getYearEnd } from '../calendar/isoDate';
import { calculateServiceLength, countAnniversaries } from '../calendar/serviceLength';
import type { IsoDate, TerminationInput } from '../input';
import type { ItemId } from '../itemIds';
import { findItem, getItemAmount } from '../items';
import { sumMoney, type Money } from '../money';
import { REASON_RULES } from '../termination/reasons';
import { getVacationPeriod } from '../termination/vacationPeriods';

export const GAIN_TYPES = [
  'noticeDays',
  'thirteenthMonth',
  'vacationMonth',
  'vacationPeriod',
  'overdueVacation',
] as const;
export type GainType = (typeof GAIN_TYPES)[number];

/** By type, the days, twelfths or periods earned, and their gross pay without the vacation third. */
export type Entitlements = Record<GainType, { count: number; pay: Money }>;

/** The last day of the vacation period that contains the entered end date. */
function getPeriodEnd({ hireDate, endDate }: TerminationInput): IsoDate {
  const periodIndex = countAnniversaries(calculateServiceLength(hireDate, endDate));
  return getVacationPeriod(hireDate, periodIndex).endDate;
}

/** The entered periods and absences belong to dates up to the end of the current vacation period. */
function calculateEndingOn(input: TerminationInput, endDate: IsoDate): TerminationBreakdown {
  const laterInput = {
    ...input,
    endDate,
    paymentDate: undefined,
    isThirteenthPaid: false,
    thirteenthAdvance: undefined,
  };
  return calculateBreakdown(
    endDate > getPeriodEnd(input)
      ? { ...laterInput, accruedVacationPeriods: 0, usedVacationDays: 0, unjustifiedAbsences: 0 }
      : laterInput,
  );
}

function selectItems(items: BreakdownItem[], ids: ItemId[]): BreakdownItem[] {
  return items.filter(({ id }) => ids.includes(id));
}

/** The 13th of a year and the vacation periods that closed before `date`, as on their last day. */
function listClosedItems(input: TerminationInput, date: IsoDate): BreakdownItem[] {
  const closings: { lastDate: IsoDate; ids: ItemId[] }[] = [
    { lastDate: getYearEnd(getYear(input.endDate)), ids: ['thirteenthSalary'] },
    { lastDate: getPeriodEnd(input), ids: ['accruedVacation', 'overdueVacation'] },
  ];
  return closings
    .filter(({ lastDate }) => lastDate < date)
    .flatMap(({ lastDate, ids }) => selectItems(calculateEndingOn(input, lastDate).items, ids));
}

/** What the contract has earned if it ends on `date`, less than a year after `input.endDate`. */
export function calculateEntitlements(input: TerminationInput, date: IsoDate): Entitlements {
  const { facts, items: finalItems } = calculateEndingOn(input, date);
  const closedItems = listClosedItems(input, date);
  const items = [...closedItems, ...finalItems];
  const sumPay = (ids: ItemId[]): Money => sumMoney(selectItems(items, ids).map(getItemAmount));
  const closedMonths = findItem(closedItems, 'thirteenthSalary')?.operands.twelfths.count ?? 0;
  // Where twelfths are paid, they already add up to the period, so completing it gains only the
  // doubling of an older one.
  const { hasProportionalItems } = REASON_RULES[facts.effectiveReason];
  return {
    noticeDays: { count: facts.paidNoticeDays, pay: sumPay(['noticePay']) },
    thirteenthMonth: {
      count: closedMonths + facts.thirteenthMonths + facts.thirteenthMonthsOnNotice,
      pay: sumPay(['thirteenthSalary', 'thirteenthOnNotice']),
    },
    vacationMonth: {
      count: facts.serviceMonths + facts.vacationMonthsOnNotice,
      pay: sumPay(
        hasProportionalItems ? ['accruedVacation', 'proportionalVacation', 'vacationOnNotice'] : [],
      ),
    },
    vacationPeriod: {
      count: facts.completedYears,
      pay: sumPay(hasProportionalItems ? [] : ['accruedVacation']),
    },
    overdueVacation: { count: facts.completedYears, pay: sumPay(['overdueVacation']) },
  };
}
