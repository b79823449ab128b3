import {
  MAXIMUM_WAIVED_TAX,
  ZERO_AMOUNT,
  type IncomeTaxCalculation,
  type IncomeTaxReduction,
} from '../../engine';
import { formatDecimal, formatMoney, formatRate } from '../format';
import type { Translator } from '../translator';
import { listSumSteps, writeMoneyStep, writeSubtraction } from './steps';

function writeItemizedStep(calculation: IncomeTaxCalculation, t: Translator): string {
  const { inss, dependents, dependentDeduction, alimony, itemizedDeduction } = calculation;
  if (itemizedDeduction === inss)
    return writeMoneyStep(t.deductionTexts('incomeTax.inssOnly'), inss);
  // The product comes first, so that a calculator without operator precedence agrees.
  const terms = [
    dependents > 0 &&
      `${t.units('dependents', { count: dependents })} × ${formatMoney(dependentDeduction)}`,
    t.deductionTexts('inssTerm', { amount: formatMoney(inss) }),
    alimony !== ZERO_AMOUNT &&
      t.deductionTexts('incomeTax.alimonyTerm', { amount: formatMoney(alimony) }),
  ];
  return writeMoneyStep(
    terms.filter(Boolean).join(' + '),
    itemizedDeduction,
    t.deductionTexts('incomeTax.itemized'),
  );
}

function writeBaseStep(calculation: IncomeTaxCalculation, t: Translator): string {
  const { income, method, taxBase } = calculation;
  if (taxBase === ZERO_AMOUNT)
    return writeMoneyStep(t.deductionTexts('incomeTax.zeroBase'), taxBase);
  const expression = writeSubtraction(income.total, calculation[`${method}Deduction`]);
  return writeMoneyStep(expression, taxBase, t.deductionTexts('incomeTax.base'));
}

function writeTableStep(
  { taxBase, rate, bracketDeduction, tableTax }: IncomeTaxCalculation,
  t: Translator,
): string {
  const product = `${formatMoney(taxBase)} × ${formatRate(rate)}`;
  return bracketDeduction === ZERO_AMOUNT
    ? writeMoneyStep(product, tableTax, t.deductionTexts('incomeTax.exemptBracket'))
    : writeMoneyStep(
        `${product} − ${formatMoney(bracketDeduction)}`,
        tableTax,
        t.deductionTexts('incomeTax.tableTax'),
      );
}

function listReductionSteps(
  { income, tableTax, taxDue }: IncomeTaxCalculation,
  reduction: IncomeTaxReduction,
  t: Translator,
): string[] {
  const label = t.deductionTexts('incomeTax.reduction', {
    limit: formatMoney(reduction.incomeLimit),
  });
  const taxDueStep = writeMoneyStep(
    writeSubtraction(tableTax, reduction.amount),
    taxDue,
    t.deductionTexts('incomeTax.taxDue'),
  );
  if (reduction.type === 'full') return [writeMoneyStep(label, reduction.amount), taxDueStep];
  const product = `${formatMoney(income.total)} × ${formatDecimal(reduction.rate)}`;
  return [
    writeMoneyStep(
      `${formatMoney(reduction.constant)} − (${product})`,
      reduction.formulaAmount,
      label,
    ),
    ...(reduction.amount === reduction.formulaAmount
      ? []
      : [writeMoneyStep(t.deductionTexts('incomeTax.limitedReduction'), reduction.amount)]),
    taxDueStep,
  ];
}

/** Both deduction methods, the base with the larger one, the table, and the reduction. */
export function listIncomeTaxSteps(calculation: IncomeTaxCalculation, t: Translator): string[] {
  const { income, simplifiedDeduction, reduction, taxDue, amount } = calculation;
  const steps = [
    ...listSumSteps(income, t.deductionTexts('incomeTax.income')),
    writeItemizedStep(calculation, t),
    writeMoneyStep(t.deductionTexts('incomeTax.simplified'), simplifiedDeduction),
    writeBaseStep(calculation, t),
    writeTableStep(calculation, t),
    ...(reduction ? listReductionSteps(calculation, reduction, t) : []),
  ];
  if (amount === taxDue) return steps;
  const limit = formatMoney(MAXIMUM_WAIVED_TAX);
  return [...steps, writeMoneyStep(t.deductionTexts('incomeTax.waived', { limit }), amount)];
}
