import { createEnteredDeduction } from '../commonItems';
import { createItem, createItemSum, type MoneyItem, type OptionalItem } from '../moneyItems';
import type { DecimalString, TerminationInput } from '../input';
import { getItemAmount } from '../items';
import { subtractDownToZero, ZERO_AMOUNT } from '../money';
import type { Sum } from '../operands';
import { createIncomeTaxItem, listIncomeTaxLaws } from '../taxes/incomeTax';
import { createInssItem } from '../taxes/inss';
import { calculatePayrollTaxes, type PayrollTaxes } from '../taxes/payrollTaxes';
import type { TerminationContext } from './context';
import { calculateNoticeDeduction } from './notice';
import type { ThirteenthItems } from './thirteenth';

/** A 13th that was paid in full already settled its advance. */
export function getThirteenthAdvance(input: TerminationInput): DecimalString | undefined {
  return input.isThirteenthPaid ? undefined : input.thirteenthAdvance;
}

/** The references exempt notice, vacation and indemnities from each tax. */
function listFinalMonthTaxes(context: TerminationContext, income: Sum): MoneyItem[] {
  const { dependents, alimony } = context.input;
  const { inss, incomeTax } = calculatePayrollTaxes(
    { income, dependents, alimony },
    context.tables,
    context.incomeTaxTables,
  );
  return [
    createInssItem(inss, ['law8212:28:9']),
    createIncomeTaxItem(incomeTax, ['law7713:6:V', 'stjPrecedent:386']),
  ];
}

function calculateThirteenthTaxes(
  context: TerminationContext,
  items: OptionalItem[],
): PayrollTaxes {
  return calculatePayrollTaxes(
    { income: createItemSum(items), dependents: context.input.dependents, isThirteenth: true },
    context.tables,
    context.incomeTaxTables,
  );
}

/** Lei 8.212 art. 28 §7: the 13th is taxed apart. Tax withheld from a paid 13th is not due again. */
function listThirteenthTaxes(
  context: TerminationContext,
  { earned, onNotice }: ThirteenthItems,
): MoneyItem[] {
  if (!earned) return [];
  const { inss, incomeTax } = calculateThirteenthTaxes(context, [earned, onNotice]);
  const paid = context.input.isThirteenthPaid
    ? calculateThirteenthTaxes(context, [earned])
    : undefined;
  return [
    createItem(
      'inssOnThirteenth',
      'deduction',
      subtractDownToZero(getItemAmount(inss), getItemAmount(paid?.inss)),
      { calculation: inss, paidTax: paid?.inss.amount ?? ZERO_AMOUNT },
      ['law8212:20', 'law8212:28:7'],
    ),
    createItem(
      'incomeTaxOnThirteenth',
      'deduction',
      subtractDownToZero(getItemAmount(incomeTax), getItemAmount(paid?.incomeTax)),
      { calculation: incomeTax, paidTax: paid?.incomeTax.amount ?? ZERO_AMOUNT },
      listIncomeTaxLaws(incomeTax),
    ),
  ];
}

/** In the order in which they consume the earnings. */
export function listDeductions(
  context: TerminationContext,
  finalMonthIncome: Sum,
  thirteenth: ThirteenthItems,
): MoneyItem[] {
  const { input } = context;
  return [
    ...listFinalMonthTaxes(context, finalMonthIncome),
    ...listThirteenthTaxes(context, thirteenth),
    createEnteredDeduction('alimony', input.alimony),
    createEnteredDeduction('thirteenthAdvance', getThirteenthAdvance(input)),
    createEnteredDeduction('salaryAdvance', input.salaryAdvance),
    createEnteredDeduction('payrollLoan', input.payrollLoan),
    createEnteredDeduction('otherDeductions', input.otherDeductions),
    calculateNoticeDeduction(context),
  ].filter((item) => item !== undefined);
}
