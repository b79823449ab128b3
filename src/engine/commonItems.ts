// Items that a termination shares with another calculator.
import type { ItemOf } from './breakdown';
import type { DecimalString } from './input';
import { createItem } from './items';
import type { LegalReferenceId } from './legalReferences';
import { exceedsMoney, parseMoney, parseOptionalMoney, prorateMoney, type Money } from './money';
import type { Remuneration, Sum, Twelfths } from './operands';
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
): ItemOf<Id> {
  return createItem(id, 'deduction', parseOptionalMoney(amount), {}, ENTERED_DEDUCTION_LAWS[id]);
}

/** Lei 8.213 art. 65: a quota per child, for monthly pay within the table's limit. */
export function calculateFamilyAllowance(
  monthlyPay: DecimalString,
  childCount: number,
  paidDays: number,
  tables: TaxTables,
): ItemOf<'familyAllowance'> | undefined {
  const { quota, payLimit } = tables.familyAllowance;
  if (childCount === 0 || exceedsMoney(parseMoney(monthlyPay), parseMoney(payLimit)))
    return undefined;
  return createItem(
    'familyAllowance',
    'earning',
    calculatePayForDays(quota, childCount * paidDays),
    { quota, payLimit, childCount, paidDays, tableVersion: tables.version },
    ['law8213:65'],
  );
}

/** Lei 4.090 art. 1: one twelfth per month of service in the year. */
export function calculateThirteenthSalary(
  remuneration: Remuneration,
  twelfths: Twelfths,
  legalRefs: LegalReferenceId[],
): ItemOf<'thirteenthSalary'> {
  const amount = calculatePayForTwelfths(remuneration.total, twelfths.count);
  return createItem('thirteenthSalary', 'earning', amount, { remuneration, twelfths }, legalRefs);
}

/** Constitution art. 7, XVII. */
export function calculateOneThird(vacationPay: Money): Money {
  return prorateMoney(vacationPay, 1, 3);
}

export function calculateVacationThird(base: Sum): ItemOf<'vacationThird'> {
  const amount = calculateOneThird(parseMoney(base.total));
  return createItem('vacationThird', 'earning', amount, { base }, ['constitution:7:XVII']);
}
