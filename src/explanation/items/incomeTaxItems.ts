import {
  getTablesByVersion,
  ZERO_AMOUNT,
  type CalculatorType,
  type IncomeTaxCalculation,
  type ItemOf,
} from '../../engine';
import { formatMoney } from '../format';
import type { Translator } from '../translator';
import { listIncomeTaxSteps } from './incomeTaxSteps';
import type { ItemText } from './itemText';
import { listPaidTaxSteps, writeMoneyStep, writeSubtraction } from './steps';

function getTable({ tableVersion, reduction }: IncomeTaxCalculation): ItemText['table'] {
  const { sources, irReductionRule } = getTablesByVersion(tableVersion);
  const reductionLinks = reduction && irReductionRule ? [irReductionRule.source] : [];
  return { version: tableVersion, links: [sources.incomeTax, ...reductionLinks] };
}

/** `scope` is a sentence on which pay the tax covers. */
function explainCalculation(
  calculation: IncomeTaxCalculation,
  scope: string | false,
  t: Translator,
): ItemText {
  const { method, reduction, amount } = calculation;
  return {
    caption: t.deductionTexts(`incomeTax.${method}`),
    amountText: amount === ZERO_AMOUNT ? t.deductionTexts('incomeTax.exempt') : undefined,
    steps: listIncomeTaxSteps(calculation, t),
    sentences: [
      t.deductionTexts(`incomeTax.${method}Rationale`),
      reduction !== undefined && t.deductionTexts('incomeTax.reductionRationale'),
      scope,
    ],
    table: getTable(calculation),
  };
}

export function explainIncomeTax(
  { operands }: ItemOf<'incomeTax'>,
  t: Translator,
  calculatorType: CalculatorType,
): ItemText {
  const scope =
    calculatorType === 'termination'
      ? t.deductionTexts('incomeTax.termination')
      : calculatorType === 'thirteenth' && t.deductionTexts('thirteenthApart');
  return explainCalculation(operands, scope, t);
}

export function explainIncomeTaxOnThirteenth(
  item: ItemOf<'incomeTaxOnThirteenth'>,
  t: Translator,
): ItemText {
  const text = explainCalculation(
    item.operands.calculation,
    t.deductionTexts('thirteenthApart'),
    t,
  );
  return { ...text, steps: [...text.steps, ...listPaidTaxSteps(item, t)] };
}

export function explainPossibleBonusTax(
  { amount, operands }: ItemOf<'possibleBonusTax'>,
  t: Translator,
): ItemText {
  const { bonus, bonusThird, calculation, withheldTax } = operands;
  return {
    caption: t.deductionTexts('possibleBonusTax.caption'),
    steps: [
      writeMoneyStep(
        `${formatMoney(bonus)} ÷ 4`,
        bonusThird,
        t.deductionTexts('possibleBonusTax.third'),
      ),
      ...listIncomeTaxSteps(calculation, t),
      writeMoneyStep(
        writeSubtraction(calculation.amount, withheldTax),
        amount,
        t.deductionTexts('possibleBonusTax.difference'),
      ),
    ],
    sentences: [t.deductionTexts('possibleBonusTax.rationale')],
    table: getTable(calculation),
  };
}
