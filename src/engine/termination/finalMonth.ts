import {
  countCalendarMonthsBetween,
  countDaysInMonth,
  getDayOfMonth,
  getMonth,
  getYear,
} from '../calendar/isoDate';
import { createItem, type MoneyItem, type MoneyItemOf } from '../moneyItems';
import type { TerminationInput } from '../input';
import { getItemAmount } from '../items';
import {
  applyPercent,
  exceedsMoney,
  parseConstant,
  parseMoney,
  parseOptionalMoney,
  toDecimalString,
  type Money,
} from '../money';
import type { BalanceDays, ExtraPay } from '../operands';
import { calculatePayForDays, DAYS_PER_MONTH } from '../remuneration';
import type { TaxTables } from '../tables/taxTables';
import type { TerminationContext } from './context';

const DANGER_PAY_PERCENT = 30;

function createExtraPay(type: ExtraPay['type'], base: Money, percent: number): ExtraPay {
  const amount = toDecimalString(applyPercent(base, percent));
  return { type, base: toDecimalString(base), percent, amount };
}

/** CLT arts. 192 and 193 §2: the larger of hazard pay and danger pay. */
export function calculateExtraPay(
  input: TerminationInput,
  tables: TaxTables,
): ExtraPay | undefined {
  const hazardPay = input.hazardPercent
    ? createExtraPay('hazard', parseConstant(tables.minimumWage), input.hazardPercent)
    : undefined;
  if (!input.hasDangerPay) return hazardPay;
  const dangerPay = createExtraPay('danger', parseMoney(input.monthlySalary), DANGER_PAY_PERCENT);
  return exceedsMoney(getItemAmount(hazardPay), getItemAmount(dangerPay)) ? hazardPay : dangerPay;
}

/** A whole calendar month is 30 days, February too. */
export function countBalanceDays(input: TerminationInput): BalanceDays {
  const { hireDate, endDate } = input;
  const month = getMonth(endDate);
  const isHireMonth = countCalendarMonthsBetween(hireDate, endDate) === 0;
  const calendarDays = getDayOfMonth(endDate) - (isHireMonth ? getDayOfMonth(hireDate) : 1) + 1;
  const isWholeMonth = calendarDays === countDaysInMonth(getYear(endDate), month);
  const contractDays = isWholeMonth ? DAYS_PER_MONTH : calendarDays;
  const unpaidDays = Math.min(input.finalMonthUnpaidDays ?? 0, contractDays);
  return { month, contractDays, unpaidDays, paidDays: contractDays - unpaidDays };
}

/** CLT arts. 64 and 459. */
function calculateSalaryBalance({ facts }: TerminationContext): MoneyItemOf<'salaryBalance'> {
  const { salary } = facts.remuneration;
  const days = facts.balanceDays;
  const amount = calculatePayForDays(parseMoney(salary), days.paidDays);
  return createItem('salaryBalance', 'earning', amount, { salary, days }, ['clt:64', 'clt:459']);
}

function calculateExtraPayBalance(
  extraPay: ExtraPay,
  days: BalanceDays,
): MoneyItemOf<'extraPayBalance'> {
  const amount = calculatePayForDays(getItemAmount(extraPay), days.paidDays);
  const legalRef = extraPay.type === 'hazard' ? 'clt:192' : 'clt:193';
  return createItem('extraPayBalance', 'earning', amount, { extraPay, days }, [legalRef]);
}

/** CLT art. 457. */
function createFinalMonthExtras({ input }: TerminationContext): MoneyItemOf<'finalMonthExtras'> {
  const amount = parseOptionalMoney(input.finalMonthExtras);
  return createItem('finalMonthExtras', 'earning', amount, {}, ['clt:457']);
}

/** The pay for the final month, which is taxed as one income. */
export function listFinalMonthItems(context: TerminationContext): MoneyItem[] {
  const { extraPay, balanceDays } = context.facts;
  return [
    calculateSalaryBalance(context),
    ...(extraPay ? [calculateExtraPayBalance(extraPay, balanceDays)] : []),
    createFinalMonthExtras(context),
  ];
}
