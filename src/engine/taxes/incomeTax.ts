import { createItem, type MoneyItemOf } from '../moneyItems';
import type { DecimalString } from '../input';
import { getItemAmount } from '../items';
import type { LegalReferenceId } from '../legalReferences';
import {
  applyRate,
  exceedsMoney,
  getSmallerMoney,
  isZeroMoney,
  multiplyMoney,
  parseConstant,
  parseMoney,
  parseOptionalMoney,
  roundMoney,
  subtractDownToZero,
  subtractMoney,
  sumMoney,
  toDecimalString,
  ZERO_MONEY,
  type Money,
} from '../money';
import type { IncomeTaxCalculation, IncomeTaxReduction, Sum } from '../operands';
import type { IncomeTaxReductionRule, TaxTables } from '../tables/taxTables';

/** Lei 9.430 art. 67: a tax up to this amount is not withheld, except from the 13th. */
export const MAXIMUM_WAIVED_TAX: DecimalString = '10.00';

export interface IncomeTaxInput {
  income: Sum;
  inss: DecimalString;
  dependents: number;
  alimony?: DecimalString;
  isThirteenth?: boolean;
}

function findBracket(taxBase: Money, tables: TaxTables): TaxTables['irBrackets'][number] {
  const bracket = tables.irBrackets.find(
    ({ upTo }) => upTo === null || !exceedsMoney(taxBase, parseConstant(upTo)),
  );
  if (!bracket) throw new Error(`irBrackets of tables ${tables.version} must end with upTo null.`);
  return bracket;
}

/** Lei 9.250 art. 3-A: measured on `income` before any deduction, and at most `tableTax`. */
function calculateReduction(
  income: Money,
  tableTax: Money,
  rule: IncomeTaxReductionRule | null,
): IncomeTaxReduction | undefined {
  if (!rule || isZeroMoney(tableTax) || exceedsMoney(income, parseConstant(rule.phaseOutUpTo))) {
    return undefined;
  }
  if (!exceedsMoney(income, parseConstant(rule.fullExemptUpTo))) {
    const amount = getSmallerMoney(parseConstant(rule.maximumReduction), tableTax);
    return { type: 'full', incomeLimit: rule.fullExemptUpTo, amount: toDecimalString(amount) };
  }
  const formulaAmount = roundMoney(
    subtractDownToZero(parseConstant(rule.phaseOutConstant), applyRate(income, rule.phaseOutRate)),
  );
  return {
    type: 'partial',
    incomeLimit: rule.phaseOutUpTo,
    constant: rule.phaseOutConstant,
    rate: rule.phaseOutRate,
    formulaAmount: toDecimalString(formulaAmount),
    amount: toDecimalString(getSmallerMoney(formulaAmount, tableTax)),
  };
}

/** Lei 11.482 art. 1; Lei 9.250 art. 4: the larger of the two deductions applies. */
export function calculateIncomeTax(input: IncomeTaxInput, tables: TaxTables): IncomeTaxCalculation {
  const income = parseMoney(input.income.total);
  const alimony = parseOptionalMoney(input.alimony);
  const dependentsDeduction = multiplyMoney(
    parseConstant(tables.irDependentDeduction),
    input.dependents,
  );
  const itemized = sumMoney([parseMoney(input.inss), dependentsDeduction, alimony]);
  const simplified = parseConstant(tables.irSimplifiedDiscount);
  const isSimplified = exceedsMoney(simplified, itemized);
  const taxBase = subtractDownToZero(income, isSimplified ? simplified : itemized);

  const { rate, deduct } = findBracket(taxBase, tables);
  const tableTax = roundMoney(subtractDownToZero(applyRate(taxBase, rate), parseConstant(deduct)));
  const reduction = calculateReduction(income, tableTax, tables.irReductionRule);
  const taxDue = subtractMoney(tableTax, getItemAmount(reduction));
  const isWithheld = input.isThirteenth || exceedsMoney(taxDue, parseConstant(MAXIMUM_WAIVED_TAX));

  return {
    income: input.income,
    inss: input.inss,
    dependents: input.dependents,
    dependentDeduction: tables.irDependentDeduction,
    alimony: toDecimalString(alimony),
    itemizedDeduction: toDecimalString(itemized),
    simplifiedDeduction: tables.irSimplifiedDiscount,
    method: isSimplified ? 'simplified' : 'itemized',
    taxBase: toDecimalString(taxBase),
    rate,
    bracketDeduction: deduct,
    tableTax: toDecimalString(tableTax),
    reduction,
    taxDue: toDecimalString(taxDue),
    amount: toDecimalString(isWithheld ? taxDue : ZERO_MONEY),
    tableVersion: tables.version,
  };
}

export function listIncomeTaxLaws(calculation: IncomeTaxCalculation): LegalReferenceId[] {
  const legalRefs: LegalReferenceId[] = ['law11482:1', 'law9250:4'];
  if (calculation.reduction) legalRefs.push('law9250:3-A');
  if (calculation.amount !== calculation.taxDue) legalRefs.push('law9430:67');
  return legalRefs;
}

export function createIncomeTaxItem(
  calculation: IncomeTaxCalculation,
  exemptionLaws: LegalReferenceId[] = [],
): MoneyItemOf<'incomeTax'> {
  const legalRefs = [...listIncomeTaxLaws(calculation), ...exemptionLaws];
  return createItem('incomeTax', 'deduction', getItemAmount(calculation), calculation, legalRefs);
}
