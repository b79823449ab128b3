import { DAYS_PER_MONTH, getTablesByVersion, type BalanceDays, type ItemOf } from '../../engine';
import { formatDecimal, formatHours, formatMoney, formatMonthName, formatPercent } from '../format';
import type { Translator } from '../translator';
import type { ItemText } from './itemText';
import {
  writeDays,
  writeEnteredStep,
  writeMoneyStep,
  writePayForDays,
  writeStep,
  writeSumOperand,
} from './steps';

function writeBalanceCaption({ paidDays, month }: BalanceDays, t: Translator): string {
  return t.earningTexts('salaryBalance.caption', {
    days: writeDays(paidDays, t),
    month: formatMonthName(month, t.language),
  });
}

function listUnpaidDaySteps(
  { contractDays, unpaidDays, paidDays }: BalanceDays,
  t: Translator,
): string[] {
  if (unpaidDays === 0) return [];
  const expression = `${writeDays(contractDays, t)} − ${t.units('unpaidDays', { count: unpaidDays })}`;
  return [writeStep(expression, writeDays(paidDays, t))];
}

export function explainSalaryBalance(
  { amount, operands }: ItemOf<'salaryBalance'>,
  t: Translator,
): ItemText {
  const { salary, days } = operands;
  return {
    caption: writeBalanceCaption(days, t),
    steps: [
      ...listUnpaidDaySteps(days, t),
      writeMoneyStep(writePayForDays(salary, days.paidDays, t), amount),
    ],
    sentences: [t.earningTexts('salaryBalance.rationale')],
  };
}

export function explainExtraPayBalance(
  { amount, operands }: ItemOf<'extraPayBalance'>,
  t: Translator,
): ItemText {
  const { extraPay, days } = operands;
  const monthlyExpression = `${formatMoney(extraPay.base)} × ${formatPercent(extraPay.percent)}`;
  return {
    label: t.earningTexts(`extraPayBalance.${extraPay.type}.label`),
    caption: writeBalanceCaption(days, t),
    steps: [
      writeMoneyStep(monthlyExpression, extraPay.amount, t.earningTexts('extraPayBalance.step')),
      writeMoneyStep(writePayForDays(extraPay.amount, days.paidDays, t), amount),
    ],
    sentences: [t.earningTexts(`extraPayBalance.${extraPay.type}.rationale`)],
  };
}

export function explainFinalMonthExtras(
  { amount }: ItemOf<'finalMonthExtras'>,
  t: Translator,
): ItemText {
  return {
    caption: t.earningTexts('entered'),
    steps: [writeEnteredStep(amount, t)],
    sentences: [t.earningTexts('finalMonthExtras.rationale')],
  };
}

export function explainFamilyAllowance(
  { amount, operands }: ItemOf<'familyAllowance'>,
  t: Translator,
): ItemText {
  const { quota, payLimit, childCount, paidDays, tableVersion } = operands;
  const children = t.units('children', { count: childCount });
  const proration =
    paidDays === DAYS_PER_MONTH ? '' : ` ÷ ${DAYS_PER_MONTH} × ${writeDays(paidDays, t)}`;
  return {
    caption: children,
    steps: [writeMoneyStep(`${formatMoney(quota)} × ${children}${proration}`, amount)],
    sentences: [t.earningTexts('familyAllowance.rationale', { payLimit: formatMoney(payLimit) })],
    table: { version: tableVersion, links: [getTablesByVersion(tableVersion).sources.inss] },
  };
}

export function explainGrossSalary({ amount }: ItemOf<'grossSalary'>, t: Translator): ItemText {
  return {
    caption: t.earningTexts('grossSalary.caption'),
    steps: [writeEnteredStep(amount, t)],
    sentences: [t.earningTexts('grossSalary.rationale')],
  };
}

export function explainOvertime(
  { id, amount, operands }: ItemOf<'overtime50' | 'overtime100'>,
  t: Translator,
): ItemText {
  const { salary, monthlyHours, multiplier, hours, totalMinutes } = operands;
  const duration = totalMinutes === undefined ? formatHours(hours) : `${totalMinutes} min ÷ 60`;
  const hourlyPay = `${formatMoney(salary)} ÷ ${monthlyHours} h`;
  return {
    caption: formatHours(hours),
    steps: [writeMoneyStep(`${hourlyPay} × ${formatDecimal(multiplier)} × ${duration}`, amount)],
    sentences: [t.earningTexts(`${id}.rationale`)],
  };
}

export function explainWeeklyRestPay(
  { amount, operands }: ItemOf<'weeklyRestPay'>,
  t: Translator,
): ItemText {
  const workingDays = t.units('workingDays', { count: operands.workingDays });
  const restDays = t.units('restDays', { count: operands.restDays });
  return {
    caption: restDays,
    steps: [
      writeMoneyStep(`${writeSumOperand(operands.base)} ÷ ${workingDays} × ${restDays}`, amount),
    ],
    sentences: [t.earningTexts('weeklyRestPay.rationale')],
  };
}
