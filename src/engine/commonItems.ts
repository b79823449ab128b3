// Items that a termination shares with another calculator.
import {
  createItem,
  createItemSum,
  sumItems,
  type MoneyItemOf,
  type OptionalItem,
} from './moneyItems';
import type { DecimalString } from './input';
import type { LegalReferenceId } from './legalReferences';
import {
  exceedsMoney,
  parseConstant,
  parseMoney,
  parseOptionalMoney,
  prorateMoney,
  type Money,
} from './money';
import type { Remuneration, Twelfths } from './operands';
import { calculatePayForDays, calculatePayForTwelfths } from './remuneration';
import type { TaxTables } from './tables/taxTables';

const ENTERED_DEDUCTION_LAWS = {
  alimony: ['clt:462', 'law9250:4:II'],
  thirteenthAdvance: ['law4749:3'],
  salaryAdvance: ['clt:462'],
  payrollLoan: ['clt:462'],
  otherDeductions: ['clt:462'],
} satisfies Record<string, LegalReferenceId[]>;

export function createEnteredDeduction<Id extends keyof typeof ENTERED_DEDUCTION_LAWS>(
  id: Id,
  amount: DecimalString | undefined,
): MoneyItemOf<Id> {
  return createItem(id, 'deduction', parseOptionalMoney(amount), {}, ENTERED_DEDUCTION_LAWS[id]);
}

/** Lei 8.213 art. 65: a quota per child, for monthly pay within the table's limit. */
export function calculateFamilyAllowance(
  monthlyPay: Money,
  childCount: number,
  paidDays: number,
  tables: TaxTables,
): MoneyItemOf<'familyAllowance'> | undefined {
  const { quota, payLimit } = tables.familyAllowance;
  if (childCount === 0 || exceedsMoney(monthlyPay, parseConstant(payLimit))) return undefined;
  return createItem(
    'familyAllowance',
    'earning',
    calculatePayForDays(parseConstant(quota), childCount * paidDays),
    { quota, payLimit, childCount, paidDays, tableVersion: tables.version },
    ['law8213:65'],
  );
}

/** Lei 4.090 art. 1: one twelfth per month of service in the year. */
export function calculateThirteenthSalary(
  remuneration: Remuneration,
  twelfths: Twelfths,
  legalRefs: LegalReferenceId[],
): MoneyItemOf<'thirteenthSalary'> {
  const amount = calculatePayForTwelfths(parseMoney(remuneration.total), twelfths.count);
  return createItem('thirteenthSalary', 'earning', amount, { remuneration, twelfths }, legalRefs);
}

/** Constitution art. 7, XVII. */
export function calculateOneThird(vacationPay: Money): Money {
  return prorateMoney(vacationPay, 1, 3);
}

export function calculateVacationThird(
  vacationItems: OptionalItem[],
): MoneyItemOf<'vacationThird'> {
  const amount = calculateOneThird(sumItems(vacationItems));
  const base = createItemSum(vacationItems);
  return createItem('vacationThird', 'earning', amount, { base }, ['constitution:7:XVII']);
}
