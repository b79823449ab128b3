import { monthsInYear } from 'date-fns/constants';

import type { ItemOf, SimpleBreakdown } from '../breakdown';
import { createIsoDate, getYear } from '../calendar/isoDate';
import { calculateThirteenthSalary } from '../commonItems';
import { listCommonWarnings } from '../commonWarnings';
import type { ThirteenthInput } from '../input';
import { calculateTotals, createItem, createItemSum, getItemAmount } from '../items';
import { applyPercent, parseMoney, subtractDownToZero, sumMoney } from '../money';
import { calculateRemuneration } from '../remuneration';
import { getReferenceDate, getTables } from '../tables/tableLookup';
import { createIncomeTaxItem } from '../taxes/incomeTax';
import { createInssItem } from '../taxes/inss';
import { calculatePayrollTaxes, type PayrollTaxes } from '../taxes/payrollTaxes';

type GrossInput = Pick<ThirteenthInput, 'monthlySalary' | 'averageExtras' | 'monthsWorked'>;

/** The months worked are taken to be the last ones of the year. */
export function calculateGrossThirteenth(input: GrossInput): ItemOf<'thirteenthSalary'> {
  const count = input.monthsWorked;
  const twelfths = { count, periodStartMonth: 1, offset: monthsInYear - count };
  return calculateThirteenthSalary(calculateRemuneration(input), twelfths, ['law4090:1']);
}

/** Lei 4.749 art. 2: half, with no deductions, by 30 November. */
function calculateFirstInstallment(
  { firstInstallmentPaid }: ThirteenthInput,
  thirteenth: ItemOf<'thirteenthSalary'>,
  year: number,
): ItemOf<'firstInstallment'> {
  const isEntered = firstInstallmentPaid !== undefined;
  return createItem(
    'firstInstallment',
    'info',
    isEntered ? parseMoney(firstInstallmentPaid) : applyPercent(getItemAmount(thirteenth), 50),
    { thirteenth: thirteenth.amount, isEntered, dueDate: createIsoDate(year, 11, 30) },
    ['law4749:2'],
  );
}

/** Lei 4.749 art. 1: the rest, less both taxes on the whole 13th, by 20 December. */
function calculateSecondInstallment(
  thirteenth: ItemOf<'thirteenthSalary'>,
  { inss, incomeTax }: PayrollTaxes,
  first: ItemOf<'firstInstallment'>,
  year: number,
): ItemOf<'secondInstallment'> {
  const deductions = sumMoney([inss, incomeTax, first].map(getItemAmount));
  return createItem(
    'secondInstallment',
    'info',
    subtractDownToZero(getItemAmount(thirteenth), deductions),
    {
      thirteenth: thirteenth.amount,
      inss: inss.amount,
      incomeTax: incomeTax.amount,
      firstInstallment: first.amount,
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
