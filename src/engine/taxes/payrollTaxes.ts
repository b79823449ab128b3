import type { IncomeTaxCalculation, InssCalculation } from '../operands';
import type { TaxTables } from '../tables/taxTables';
import { calculateIncomeTax, type IncomeTaxInput } from './incomeTax';
import { calculateInss } from './inss';

export interface PayrollTaxes {
  inss: InssCalculation;
  incomeTax: IncomeTaxCalculation;
}

/** Both taxes on one income. Salary, vacation taken and the 13th are separate incomes. */
export function calculatePayrollTaxes(
  { income, dependents, alimony, isThirteenth }: Omit<IncomeTaxInput, 'inss'>,
  tables: TaxTables,
  incomeTaxTables: TaxTables = tables,
): PayrollTaxes {
  const inss = calculateInss(income, tables);
  const incomeTax = calculateIncomeTax(
    { income, inss: inss.amount, dependents, alimony, isThirteenth },
    incomeTaxTables,
  );
  return { inss, incomeTax };
}
