import { monthsInYear } from 'date-fns/constants';

import { addYears, getMonth } from '../calendar/isoDate';
import { calculateVacationThird } from '../commonItems';
import { createItem, type MoneyItemOf, type OptionalItem } from '../moneyItems';
import type { IsoDate } from '../input';
import type { LegalReferenceId } from '../legalReferences';
import { prorateMoney, type Money } from '../money';
import { calculatePayForDays, DAYS_PER_MONTH } from '../remuneration';
import type { TerminationContext } from './context';

export const FULL_VACATION_DAYS = 30;

/** CLT art. 130. More absences than the last row earn no vacation. */
const ENTITLEMENT_BY_ABSENCES = [
  { maximumAbsences: 5, days: FULL_VACATION_DAYS },
  { maximumAbsences: 14, days: 24 },
  { maximumAbsences: 23, days: 18 },
  { maximumAbsences: 32, days: 12 },
];

/** The vacation days earned by the period that contains the end date. */
function getEntitledDays({ input }: TerminationContext): number {
  const absences = input.unjustifiedAbsences ?? 0;
  return ENTITLEMENT_BY_ABSENCES.find((row) => absences <= row.maximumAbsences)?.days ?? 0;
}

/** The first day after the last completed year. */
function getPeriodStart({ input, facts }: TerminationContext): IsoDate {
  return addYears(input.hireDate, facts.completedYears);
}

function listAbsenceLaws(entitledDays: number | undefined): LegalReferenceId[] {
  return entitledDays === undefined || entitledDays === FULL_VACATION_DAYS ? [] : ['clt:130'];
}

/** `monthDayProduct` is the sum, over the months, of the days that each month's period earns. */
function calculateProportionalPay(monthlyPay: Money, monthDayProduct: number): Money {
  return prorateMoney(monthlyPay, monthDayProduct, monthsInYear * DAYS_PER_MONTH);
}

/** CLT art. 146: completed periods are paid under every reason. */
function calculateAccruedVacation(context: TerminationContext): MoneyItemOf<'accruedVacation'> {
  const { remuneration, completesVacationPeriod } = context.facts;
  const { accruedVacationPeriods: periodCount, usedVacationDays: usedDays = 0 } = context.input;
  const finalPeriodDays = completesVacationPeriod ? getEntitledDays(context) : undefined;
  const days = periodCount * FULL_VACATION_DAYS - usedDays + (finalPeriodDays ?? 0);
  return createItem(
    'accruedVacation',
    'earning',
    calculatePayForDays(context.monthlyPay, days),
    { remuneration, periodCount, usedDays, finalPeriodDays, days },
    ['clt:146', ...listAbsenceLaws(finalPeriodDays)],
  );
}

/** CLT arts. 134 and 137: every period but the newest is past its deadline, so it is paid again. */
function calculateOverdueVacation(
  context: TerminationContext,
): MoneyItemOf<'overdueVacation'> | undefined {
  const { input, facts } = context;
  const { remuneration, completesVacationPeriod } = facts;
  const periodCount = input.accruedVacationPeriods - (completesVacationPeriod ? 0 : 1);
  if (periodCount <= 0) return undefined;
  const usedDays = input.usedVacationDays ?? 0;
  const days = periodCount * FULL_VACATION_DAYS - usedDays;
  return createItem(
    'overdueVacation',
    'earning',
    calculatePayForDays(context.monthlyPay, days),
    { remuneration, periodCount, usedDays, days },
    ['clt:134', 'clt:137'],
  );
}

/** CLT arts. 146 and 147; Súmula 261 TST. */
function calculateProportionalVacation(
  context: TerminationContext,
): MoneyItemOf<'proportionalVacation'> {
  const { remuneration, vacationMonths: count } = context.facts;
  const entitledDays = getEntitledDays(context);
  const periodStart = getPeriodStart(context);
  const twelfths = { count, periodStartMonth: getMonth(periodStart), offset: 0 };
  return createItem(
    'proportionalVacation',
    'earning',
    calculateProportionalPay(context.monthlyPay, count * entitledDays),
    { remuneration, twelfths, periodStart, entitledDays },
    ['clt:146', 'clt:147', 'tstPrecedent:261', ...listAbsenceLaws(entitledDays)],
  );
}

/** CLT art. 487 §1. Absences do not reduce the months projected into the next period. */
function calculateVacationOnNotice(
  context: TerminationContext,
): MoneyItemOf<'vacationOnNotice'> | undefined {
  const { facts } = context;
  const { remuneration, projectedEnd, vacationMonths, vacationMonthsOnNotice: count } = facts;
  if (count === 0) return undefined;
  const entitledDays = getEntitledDays(context);
  const monthsLeftInPeriod = facts.completesVacationPeriod ? 0 : monthsInYear - vacationMonths;
  const currentPeriodMonths = Math.min(count, monthsLeftInPeriod);
  const nextPeriodMonths = count - currentPeriodMonths;
  const monthDayProduct =
    currentPeriodMonths * entitledDays + nextPeriodMonths * FULL_VACATION_DAYS;
  const periodStartMonth = getMonth(getPeriodStart(context));
  const twelfths = { count, periodStartMonth, offset: vacationMonths };
  return createItem(
    'vacationOnNotice',
    'earning',
    calculateProportionalPay(context.monthlyPay, monthDayProduct),
    { remuneration, twelfths, projectedEnd, currentPeriodMonths, nextPeriodMonths, entitledDays },
    ['clt:487:1'],
  );
}

/** The four vacation items and their third. None is taxed. */
export function listVacationItems(context: TerminationContext): OptionalItem[] {
  const items: OptionalItem[] = [
    calculateAccruedVacation(context),
    calculateOverdueVacation(context),
  ];
  if (context.rules.hasProportionalItems) {
    items.push(calculateProportionalVacation(context), calculateVacationOnNotice(context));
  }
  return [...items, calculateVacationThird(items)];
}
