import { createItem, type MoneyItemOf } from '../moneyItems';
import { getItemAmount } from '../items';
import type { LegalReferenceId } from '../legalReferences';
import {
  addMoney,
  applyRate,
  exceedsMoney,
  getSmallerMoney,
  parseConstant,
  parseMoney,
  roundMoney,
  subtractMoney,
  toDecimalString,
  ZERO_MONEY,
} from '../money';
import type { InssCalculation, Sum } from '../operands';
import type { TaxTables } from '../tables/taxTables';

/** Lei 8.212 art. 20: each bracket's rate on its slice of `base`; the sum is rounded once. */
export function calculateInss(base: Sum, tables: TaxTables): InssCalculation {
  const income = parseMoney(base.total);
  const brackets: InssCalculation['brackets'] = [];
  let taxedIncome = ZERO_MONEY;
  let total = ZERO_MONEY;
  for (const { upTo, rate } of tables.inssBrackets) {
    if (!exceedsMoney(income, taxedIncome)) break;
    const sliceEnd = getSmallerMoney(income, parseConstant(upTo));
    const slice = subtractMoney(sliceEnd, taxedIncome);
    const amount = applyRate(slice, rate);
    brackets.push({ slice: toDecimalString(slice), rate, amount: toDecimalString(amount) });
    taxedIncome = sliceEnd;
    total = addMoney(total, amount);
  }
  return {
    base,
    brackets,
    ceiling: exceedsMoney(income, taxedIncome) ? toDecimalString(taxedIncome) : undefined,
    amount: toDecimalString(roundMoney(total)),
    tableVersion: tables.version,
  };
}

export function createInssItem(
  calculation: InssCalculation,
  exemptionLaws: LegalReferenceId[] = [],
): MoneyItemOf<'inss'> {
  return createItem('inss', 'deduction', getItemAmount(calculation), calculation, [
    'law8212:20',
    ...exemptionLaws,
  ]);
}
