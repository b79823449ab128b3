import {
  countCalendarMonthsBetween,
  countDaysInMonth,
  createIsoDate,
  getDayOfMonth,
  getMonth,
  getYear,
} from '../calendar/isoDate';
import { MINIMUM_DAYS_PER_MONTH } from '../calendar/serviceLength';
import { calculateThirteenthSalary } from '../commonItems';
import { createItem, type MoneyItemOf } from '../moneyItems';
import type { IsoDate, TerminationInput } from '../input';
import { calculatePayForTwelfths } from '../remuneration';
import type { TerminationContext } from './context';

export interface ThirteenthItems {
  /** With `isThirteenthPaid`, this is the part that was paid before the termination. */
  earned?: MoneyItemOf<'thirteenthSalary'>;
  onNotice?: MoneyItemOf<'thirteenthOnNotice'>;
}

function getStartDate({ hireDate, endDate }: TerminationInput): IsoDate {
  const yearStart = createIsoDate(getYear(endDate), 1, 1);
  return hireDate > yearStart ? hireDate : yearStart;
}

function countMonth(firstDay: number, lastDay: number): number {
  return lastDay - firstDay + 1 >= MINIMUM_DAYS_PER_MONTH ? 1 : 0;
}

function countFirstMonth(startDate: IsoDate): number {
  const lastDay = countDaysInMonth(getYear(startDate), getMonth(startDate));
  return countMonth(getDayOfMonth(startDate), lastDay);
}

/** Lei 4.090 art. 1 §2: calendar months with 15 days or more. The count runs past 31 December. */
export function countThirteenthMonths(input: TerminationInput, lastDate: IsoDate): number {
  const startDate = getStartDate(input);
  const monthDistance = countCalendarMonthsBetween(startDate, lastDate);
  if (monthDistance === 0) return countMonth(getDayOfMonth(startDate), getDayOfMonth(lastDate));
  return countFirstMonth(startDate) + (monthDistance - 1) + countMonth(1, getDayOfMonth(lastDate));
}

/** CLT art. 487 §1. */
function calculateThirteenthOnNotice(
  { facts, monthlyPay }: TerminationContext,
  offset: number,
): MoneyItemOf<'thirteenthOnNotice'> {
  const { remuneration, projectedEnd, thirteenthMonthsOnNotice: count } = facts;
  return createItem(
    'thirteenthOnNotice',
    'earning',
    calculatePayForTwelfths(monthlyPay, count),
    { remuneration, twelfths: { count, periodStartMonth: 1, offset }, projectedEnd },
    ['clt:487:1', 'law4090:1'],
  );
}

export function calculateThirteenthItems(context: TerminationContext): ThirteenthItems {
  if (!context.rules.hasProportionalItems) return {};
  const { remuneration, thirteenthMonths: count } = context.facts;
  const startDate = getStartDate(context.input);
  const offset = getMonth(startDate) - countFirstMonth(startDate);
  const twelfths = { count, periodStartMonth: 1, offset };
  return {
    earned: calculateThirteenthSalary(remuneration, twelfths, ['law4090:1', 'law4090:3']),
    onNotice: calculateThirteenthOnNotice(context, offset + count),
  };
}
