// A step is `label: expression = result`, with an optional label, or `statement = result` for a
// value that is given. Words in an expression only name units, so they contain no digit.
import {
  DAYS_PER_MONTH,
  ZERO_AMOUNT,
  type DecimalString,
  type ItemOf,
  type Remuneration,
  type Sum,
} from '../../engine';
import { formatMoney } from '../format';
import type { Translator } from '../translator';

export function writeStep(expression: string, result: string, label?: string): string {
  return label ? `${label}: ${expression} = ${result}` : `${expression} = ${result}`;
}

export function writeMoneyStep(expression: string, amount: DecimalString, label?: string): string {
  return writeStep(expression, formatMoney(amount), label);
}

export function writeAddition(amounts: DecimalString[]): string {
  return amounts.map(formatMoney).join(' + ');
}

export function writeSubtraction(minuend: DecimalString, subtrahend: DecimalString): string {
  return `${formatMoney(minuend)} − ${formatMoney(subtrahend)}`;
}

/** The sum as one operand of a longer expression. */
export function writeSumOperand({ terms, total }: Sum): string {
  return terms.length > 1 ? `(${writeAddition(terms)})` : formatMoney(total);
}

/** No step for a sum of one term. */
export function listSumSteps({ terms, total }: Sum, label: string): string[] {
  return terms.length > 1 ? [writeMoneyStep(writeAddition(terms), total, label)] : [];
}

export function writeDays(count: number, t: Translator): string {
  return t.units('days', { count });
}

export function writePayForDays(
  monthlyPay: DecimalString,
  dayCount: number,
  t: Translator,
): string {
  return `${formatMoney(monthlyPay)} ÷ ${DAYS_PER_MONTH} × ${writeDays(dayCount, t)}`;
}

export function writePayForTwelfths(
  monthlyPay: DecimalString,
  count: number,
  t: Translator,
): string {
  return `${formatMoney(monthlyPay)} ÷ 12 × ${t.units('months', { count })}`;
}

/** No step when the remuneration is the salary alone. */
export function listRemunerationSteps(remuneration: Remuneration, t: Translator): string[] {
  if (remuneration.total === remuneration.salary) return [];
  const terms = (['salary', 'extraPay', 'averageExtras'] as const)
    .filter((part) => remuneration[part] !== ZERO_AMOUNT)
    .map((part) => t.earningTexts(`${part}Term`, { amount: formatMoney(remuneration[part]) }));
  return [writeMoneyStep(terms.join(' + '), remuneration.total, t.earningTexts('remuneration'))];
}

export function writeEnteredStep(amount: DecimalString, t: Translator): string {
  return writeMoneyStep(t.earningTexts('entered'), amount);
}

/** No step unless part of the 13th was paid and taxed before the termination. */
export function listPaidTaxSteps(
  { amount, operands }: ItemOf<'inssOnThirteenth' | 'incomeTaxOnThirteenth'>,
  t: Translator,
): string[] {
  if (operands.paidTax === ZERO_AMOUNT) return [];
  const expression = writeSubtraction(operands.calculation.amount, operands.paidTax);
  return [writeMoneyStep(expression, amount, t.deductionTexts('alreadyWithheld'))];
}
