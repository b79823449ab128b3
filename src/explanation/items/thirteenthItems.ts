import { ZERO_AMOUNT, type CalculatorType, type ItemOf } from '../../engine';
import { createMonthStrip } from '../charts';
import { formatDate, formatMoney, formatTwelfths } from '../format';
import type { Translator } from '../translator';
import type { ItemText } from './itemText';
import {
  listRemunerationSteps,
  writeEnteredStep,
  writeMoneyStep,
  writePayForTwelfths,
} from './steps';

function explainTwelfths(
  { amount, operands }: ItemOf<'thirteenthSalary' | 'thirteenthOnNotice'>,
  t: Translator,
): Omit<ItemText, 'sentences'> {
  const { remuneration, twelfths } = operands;
  return {
    caption: formatTwelfths(twelfths.count),
    steps: [
      ...listRemunerationSteps(remuneration, t),
      writeMoneyStep(writePayForTwelfths(remuneration.total, twelfths.count, t), amount),
    ],
    chart: createMonthStrip(twelfths, t),
  };
}

export function explainThirteenthSalary(
  item: ItemOf<'thirteenthSalary'>,
  t: Translator,
  calculatorType: CalculatorType,
): ItemText {
  const hasMonths = item.operands.twelfths.count > 0;
  return {
    ...explainTwelfths(item, t),
    label:
      calculatorType === 'thirteenth'
        ? t.earningTexts('thirteenthSalary.fullYearLabel')
        : undefined,
    sentences: [
      t.earningTexts(hasMonths ? 'thirteenthSalary.rationale' : 'thirteenthSalary.zeroRationale'),
    ],
  };
}

export function explainThirteenthOnNotice(
  item: ItemOf<'thirteenthOnNotice'>,
  t: Translator,
): ItemText {
  const date = formatDate(item.operands.projectedEnd);
  return {
    ...explainTwelfths(item, t),
    sentences: [t.earningTexts('thirteenthOnNotice.rationale', { date })],
  };
}

export function explainFirstInstallment(
  { amount, operands }: ItemOf<'firstInstallment'>,
  t: Translator,
): ItemText {
  const { thirteenth, isEntered, dueDate } = operands;
  return {
    caption: t.earningTexts('dueDate', { date: formatDate(dueDate) }),
    steps: [
      isEntered
        ? writeEnteredStep(amount, t)
        : writeMoneyStep(`${formatMoney(thirteenth)} ÷ 2`, amount),
    ],
    sentences: [t.earningTexts('firstInstallment.rationale')],
  };
}

export function explainSecondInstallment(
  { amount, operands }: ItemOf<'secondInstallment'>,
  t: Translator,
): ItemText {
  const { thirteenth, inss, incomeTax, firstInstallment, dueDate } = operands;
  const terms = [
    formatMoney(thirteenth),
    t.deductionTexts('inssTerm', { amount: formatMoney(inss) }),
    incomeTax !== ZERO_AMOUNT &&
      t.earningTexts('secondInstallment.incomeTaxTerm', { amount: formatMoney(incomeTax) }),
    t.earningTexts('secondInstallment.firstTerm', { amount: formatMoney(firstInstallment) }),
  ];
  return {
    caption: t.earningTexts('dueDate', { date: formatDate(dueDate) }),
    steps: [writeMoneyStep(terms.filter(Boolean).join(' − '), amount)],
    sentences: [t.earningTexts('secondInstallment.rationale')],
  };
}
