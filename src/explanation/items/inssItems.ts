import {
  getTablesByVersion,
  type CalculatorType,
  type InssCalculation,
  type ItemOf,
} from '../../engine';
import { createStackedBar } from '../charts';
import { formatMoney, formatRate } from '../format';
import type { Translator } from '../translator';
import type { ItemText } from './itemText';
import { listPaidTaxSteps, listSumSteps, writeAddition, writeMoneyStep } from './steps';

function listBracketSteps({ brackets, amount }: InssCalculation, t: Translator): string[] {
  const hasOneBracket = brackets.length === 1;
  const steps = brackets.map((bracket, index) =>
    writeMoneyStep(
      `${formatMoney(bracket.slice)} × ${formatRate(bracket.rate)}`,
      hasOneBracket ? amount : bracket.amount,
      t.deductionTexts('inss.bracket', { number: index + 1 }),
    ),
  );
  if (hasOneBracket) return steps;
  const addition = writeAddition(brackets.map((bracket) => bracket.amount));
  return [...steps, writeMoneyStep(addition, amount, t.deductionTexts('inss.total'))];
}

/** `scope` is a sentence on which pay the contribution covers. */
function explainCalculation(
  calculation: InssCalculation,
  scope: string | false,
  t: Translator,
): ItemText {
  const { base, brackets, ceiling, tableVersion } = calculation;
  const { year, sources } = getTablesByVersion(tableVersion);
  return {
    caption: t.deductionTexts('table', { year }),
    steps: [
      ...listSumSteps(base, t.deductionTexts('inss.base')),
      ...listBracketSteps(calculation, t),
    ],
    sentences: [
      t.deductionTexts('inss.rationale'),
      ceiling !== undefined && t.deductionTexts('inss.ceiling', { amount: formatMoney(ceiling) }),
      scope,
      t.deductionTexts('inss.truncation'),
    ],
    table: { version: tableVersion, links: [sources.inss] },
    chart: createStackedBar(
      brackets.map(({ slice, rate }) => ({
        label: t.deductionTexts('inss.segment', { rate: formatRate(rate) }),
        amount: slice,
      })),
    ),
  };
}

export function explainInss(
  { operands }: ItemOf<'inss'>,
  t: Translator,
  calculatorType: CalculatorType,
): ItemText {
  if (calculatorType === 'termination') {
    return explainCalculation(operands, t.deductionTexts('inss.termination'), t);
  }
  const scope = calculatorType === 'thirteenth' && t.deductionTexts('thirteenthApart');
  return { ...explainCalculation(operands, scope, t), label: t.deductionTexts('inss.shortLabel') };
}

export function explainInssOnThirteenth(item: ItemOf<'inssOnThirteenth'>, t: Translator): ItemText {
  const text = explainCalculation(
    item.operands.calculation,
    t.deductionTexts('thirteenthApart'),
    t,
  );
  return { ...text, steps: [...text.steps, ...listPaidTaxSteps(item, t)] };
}
