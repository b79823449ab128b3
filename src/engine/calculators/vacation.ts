import type { SimpleBreakdown } from '../breakdown';
import { calculateVacationThird } from '../commonItems';
import { listCommonWarnings } from '../commonWarnings';
import {
  calculateTotals,
  createItem,
  createItemSum,
  createSum,
  type MoneyItemOf,
} from '../moneyItems';
import type { VacationInput } from '../input';
import { getItemAmount } from '../items';
import { parseMoney, prorateMoney, subtractDownToZero, toDecimalString } from '../money';
import type { IncomeTaxCalculation, Remuneration } from '../operands';
import { calculatePayForDays, calculateRemuneration, DAYS_PER_MONTH } from '../remuneration';
import { getReferenceDate, getTables } from '../tables/tableLookup';
import type { TaxTables } from '../tables/taxTables';
import { calculateIncomeTax, createIncomeTaxItem } from '../taxes/incomeTax';
import { createInssItem } from '../taxes/inss';
import { calculatePayrollTaxes } from '../taxes/payrollTaxes';

const SOLD_DAYS = 10;
export const MAXIMUM_VACATION_DAYS_WHEN_SELLING = 20;
/** CLT art. 134 §1. */
const MINIMUM_VACATION_DAYS = 5;

/** CLT art. 142. */
function calculateVacationPay(
  input: VacationInput,
  remuneration: Remuneration,
): MoneyItemOf<'vacationPay'> {
  const requestedDays = input.days;
  const days = input.sellTenDays
    ? Math.min(requestedDays, MAXIMUM_VACATION_DAYS_WHEN_SELLING)
    : requestedDays;
  const amount = calculatePayForDays(parseMoney(remuneration.total), days);
  return createItem('vacationPay', 'earning', amount, { remuneration, days, requestedDays }, [
    'clt:142',
  ]);
}

/** CLT art. 143: the sold days with their third, free of both taxes. */
function calculateBonus(remuneration: Remuneration): MoneyItemOf<'vacationBonus'> {
  const amount = prorateMoney(parseMoney(remuneration.total), SOLD_DAYS * 4, DAYS_PER_MONTH * 3);
  return createItem('vacationBonus', 'earning', amount, { remuneration, days: SOLD_DAYS }, [
    'clt:143',
    'law8212:28:9',
  ]);
}

/** Solução de Consulta Cosit 209/2021: the extra tax if the bonus's third counts as income. */
function calculatePossibleBonusTax(
  bonus: MoneyItemOf<'vacationBonus'>,
  withheld: IncomeTaxCalculation,
  tables: TaxTables,
): MoneyItemOf<'possibleBonusTax'> {
  const bonusThird = prorateMoney(bonus.amount, 1, 4);
  const income = createSum([parseMoney(withheld.income.total), bonusThird]);
  const calculation = calculateIncomeTax(
    { income, inss: withheld.inss, dependents: withheld.dependents },
    tables,
  );
  return createItem(
    'possibleBonusTax',
    'info',
    subtractDownToZero(getItemAmount(calculation), getItemAmount(withheld)),
    {
      bonus: toDecimalString(bonus.amount),
      bonusThird: toDecimalString(bonusThird),
      calculation,
      withheldTax: withheld.amount,
    },
    ['cosit209'],
  );
}

export function calculateVacation(input: VacationInput): SimpleBreakdown {
  const date = getReferenceDate(input);
  const tables = getTables(date);
  const remuneration = calculateRemuneration(input);
  const pay = calculateVacationPay(input, remuneration);
  const third = calculateVacationThird([pay]);
  const bonus = input.sellTenDays ? calculateBonus(remuneration) : undefined;
  const taxes = calculatePayrollTaxes(
    { income: createItemSum([pay, third]), dependents: input.dependents },
    tables,
  );
  const warnings = listCommonWarnings(input.monthlySalary, tables, date);
  if (input.days < MINIMUM_VACATION_DAYS) {
    warnings.push({ code: 'vacationTooShort', minimumDays: MINIMUM_VACATION_DAYS });
  }
  return {
    type: 'vacation',
    ...calculateTotals([
      pay,
      third,
      bonus,
      createInssItem(taxes.inss),
      createIncomeTaxItem(taxes.incomeTax),
      bonus && calculatePossibleBonusTax(bonus, taxes.incomeTax, tables),
    ]),
    tableVersion: tables.version,
    warnings,
  };
}
