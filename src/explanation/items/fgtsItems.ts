import type { DecimalString, ItemOf } from '../../engine';
import { formatMoney, formatPercent } from '../format';
import type { Translator } from '../translator';
import type { ItemText } from './itemText';
import { listRemunerationSteps, writeMoneyStep, writeSumOperand } from './steps';

function writePercentStep(base: string, percent: number, amount: DecimalString): string {
  return writeMoneyStep(`${base} × ${formatPercent(percent)}`, amount);
}

export function explainFgtsFine({ amount, operands }: ItemOf<'fgtsFine'>, t: Translator): ItemText {
  const percent = formatPercent(operands.percent);
  const captionKey = operands.isBalanceEstimated ? 'fgtsFine.estimatedCaption' : 'fgtsFine.caption';
  return {
    caption: t.benefitTexts(captionKey, { percent }),
    steps: [writePercentStep(formatMoney(operands.base), operands.percent, amount)],
    sentences: [t.benefitTexts('fgtsFine.rationale', { percent })],
  };
}

export function explainFgtsEstimate(
  { amount, operands }: ItemOf<'fgtsEstimate'>,
  t: Translator,
): ItemText {
  const { remuneration, percent, serviceMonths } = operands;
  const months = t.units('months', { count: serviceMonths });
  return {
    caption: months,
    steps: [
      ...listRemunerationSteps(remuneration, t),
      writeMoneyStep(
        `${formatMoney(remuneration.total)} × ${formatPercent(percent)} × ${months}`,
        amount,
      ),
    ],
    sentences: [t.benefitTexts('fgtsEstimate.rationale')],
  };
}

export function explainFgtsDeposit(
  { amount, operands }: ItemOf<'fgtsDeposit'>,
  t: Translator,
): ItemText {
  return {
    caption: t.benefitTexts('fgtsDeposit.caption'),
    steps: [writePercentStep(writeSumOperand(operands.base), operands.percent, amount)],
    sentences: [
      t.benefitTexts('fgtsDeposit.rationale'),
      operands.isBalanceEstimated && t.benefitTexts('fgtsDeposit.estimated'),
    ],
  };
}

export function explainFgtsFineOnDeposit(
  { amount, operands }: ItemOf<'fgtsFineOnDeposit'>,
  t: Translator,
): ItemText {
  const base = formatMoney(operands.base);
  return {
    caption: t.benefitTexts('percentOf', {
      percent: formatPercent(operands.percent),
      amount: base,
    }),
    steps: [writePercentStep(base, operands.percent, amount)],
    sentences: [t.benefitTexts('fgtsFineOnDeposit.rationale')],
  };
}

export function explainFgtsWithdrawal(
  { amount, operands }: ItemOf<'fgtsWithdrawal'>,
  t: Translator,
): ItemText {
  const { base, percent, hasFine, hasBirthdayWithdrawal } = operands;
  return {
    caption: t.benefitTexts(
      hasFine ? 'fgtsWithdrawal.caption' : 'fgtsWithdrawal.captionWithoutFine',
    ),
    steps: [writePercentStep(writeSumOperand(base), percent, amount)],
    sentences: [
      hasBirthdayWithdrawal
        ? t.benefitTexts('fgtsWithdrawal.birthdayRationale')
        : t.benefitTexts('fgtsWithdrawal.rationale', { percent: formatPercent(percent) }),
      hasBirthdayWithdrawal &&
        percent < 100 &&
        t.benefitTexts('fgtsWithdrawal.birthdayShare', { percent: formatPercent(percent) }),
    ],
  };
}
