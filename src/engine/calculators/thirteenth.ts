import { monthsInYear } from 'date-fns/constants';

import type { SimpleBreakdown } from '../breakdown';
import { createIsoDate, getYear } from '../calendar/isoDate';
import { calculateThirteenthSalary } from '../commonItems';
import { listCommonWarnings } from '../commonWarnings';
import { calculateTotals, createItem, createItemSum, type MoneyItemOf } from '../moneyItems';
import type { ThirteenthInput } from '../input';
import { getItemAmount } from '../items';
import { applyPercent, parseMoney, subtractDownToZero, sumMoney, toDecimalString } from '../money';
import { calculateRemuneration } from '../remuneration';
import { getReferenceDate, getTables } from '../tables/tableLookup';
import { createIncomeTaxItem } from '../taxes/incomeTax';
import { createInssItem } from '../taxes/inss';
import { calculatePayrollTaxes, type PayrollTaxes } from '../taxes/payrollTaxes';

type GrossInput = Pick<ThirteenthInput, 'monthlySalary' | 'averageExtras' | 'monthsWorked'>;

/** The months worked are taken to be the last ones of the year. */
export function calculateGrossThirteenth(input: GrossInput): MoneyItemOf<'thirteenthSalary'> {
  const count = input.monthsWorked;
  const twelfths = { count, periodStartMonth: 1, offset: monthsInYear - count };
  return calculateThirteenthSalary(calculateRemuneration(input), twelfths, ['law4090:1']);
}

/** Lei 4.749 art. 2: half, with no deductions, by 30 November. */
function calculateFirstInstallment(
  { firstInstallmentPaid }: ThirteenthInput,
  thirteenth: MoneyItemOf<'thirteenthSalary'>,
  year: number,
): MoneyItemOf<'firstInstallment'> {
  const isEntered = firstInstallmentPaid !== undefined;
  return createItem(
    'firstInstallment',
    'info',
    isEntered ? parseMoney(firstInstallmentPaid) : applyPercent(thirteenth.amount, 50),
    {
      thirteenth: toDecimalString(thirteenth.amount),
      isEntered,
      dueDate: createIsoDate(year, 11, 30),
    },
    ['law4749:2'],
  );
}

/** Lei 4.749 art. 1: the rest, less both taxes on the whole 13th, by 20 December. */
function calculateSecondInstallment(
  thirteenth: MoneyItemOf<'thirteenthSalary'>,
  { inss, incomeTax }: PayrollTaxes,
  first: MoneyItemOf<'firstInstallment'>,
  year: number,
): MoneyItemOf<'secondInstallment'> {
  const deductions = sumMoney([getItemAmount(inss), getItemAmount(incomeTax), first.amount]);
  return createItem(
    'secondInstallment',
    'info',
    subtractDownToZero(thirteenth.amount, deductions),
    {
      thirteenth: toDecimalString(thirteenth.amount),
      inss: inss.amount,
      incomeTax: incomeTax.amount,
      firstInstallment: toDecimalString(first.amount),
      dueDate: createIsoDate(year, 12, 20),
    },
    ['law4749:1'],
  );
}

export function calculateThirteenth(input: ThirteenthInput): SimpleBreakdown {
  const date = getReferenceDate(input);
  const tables = getTables(date);
  const thirteenth = calculateGrossThirteenth(input);
  const taxes = calculatePayrollTaxes(
    { income: createItemSum([thirteenth]), dependents: input.dependents, isThirteenth: true },
    tables,
  );
  const first = calculateFirstInstallment(input, thirteenth, getYear(date));
  return {
    type: 'thirteenth',
    ...calculateTotals([
      thirteenth,
      createInssItem(taxes.inss),
      createIncomeTaxItem(taxes.incomeTax),
      first,
      calculateSecondInstallment(thirteenth, taxes, first, getYear(date)),
    ]),
    tableVersion: tables.version,
    warnings: listCommonWarnings(input.monthlySalary, tables, date),
  };
}
