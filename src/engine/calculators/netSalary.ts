import type { SimpleBreakdown } from '../breakdown';
import { calculateFamilyAllowance, createEnteredDeduction } from '../commonItems';
import { listCommonWarnings } from '../commonWarnings';
import { calculateTotals, createItem, createItemSum } from '../moneyItems';
import type { NetSalaryInput } from '../input';
import { parseMoney } from '../money';
import { DAYS_PER_MONTH } from '../remuneration';
import { getReferenceDate, getTables } from '../tables/tableLookup';
import { createIncomeTaxItem } from '../taxes/incomeTax';
import { createInssItem } from '../taxes/inss';
import { calculatePayrollTaxes } from '../taxes/payrollTaxes';

export function calculateNetSalary(input: NetSalaryInput): SimpleBreakdown {
  const { grossSalary, dependents, alimony, familyAllowanceChildCount = 0 } = input;
  const date = getReferenceDate(input);
  const tables = getTables(date);
  const salary = createItem('grossSalary', 'earning', parseMoney(grossSalary), {}, ['clt:457']);
  const taxes = calculatePayrollTaxes(
    { income: createItemSum([salary]), dependents, alimony },
    tables,
  );
  return {
    type: 'net',
    ...calculateTotals([
      salary,
      calculateFamilyAllowance(salary.amount, familyAllowanceChildCount, DAYS_PER_MONTH, tables),
      createInssItem(taxes.inss),
      createIncomeTaxItem(taxes.incomeTax),
      createEnteredDeduction('alimony', alimony),
      createEnteredDeduction('otherDeductions', input.otherDeductions),
    ]),
    tableVersion: tables.version,
    warnings: listCommonWarnings(grossSalary, tables, date),
  };
}
