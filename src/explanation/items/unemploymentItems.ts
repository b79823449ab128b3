import {
  getTablesByVersion,
  ZERO_AMOUNT,
  type InstallmentOperands,
  type ItemOf,
} from '../../engine';
import { formatMoney, formatRate } from '../format';
import { getSourceLink } from '../sourceLinks';
import type { Translator } from '../translator';
import type { ItemText } from './itemText';
import {
  writeAddition,
  writeEnteredStep,
  writeMoneyStep,
  writeStep,
  writeSubtraction,
} from './steps';

export function explainEligibility(
  { operands }: ItemOf<'unemploymentEligibility'>,
  t: Translator,
): ItemText {
  const isEligible = operands.status === 'eligibleReason';
  const amountText = t.benefitTexts(isEligible ? 'eligibility.eligible' : 'eligibility.ineligible');
  if (operands.status !== 'tooFewMonths') {
    const reason = t.inputSummary(`reasons.${operands.reason}`);
    return {
      caption: reason,
      amountText,
      steps: [writeStep(reason, amountText)],
      sentences: [t.benefitTexts(`eligibility.reasons.${operands.reason}`)],
    };
  }
  const worked = t.units('months', { count: operands.monthsWorked });
  const required = t.units('months', { count: operands.requiredMonths });
  return {
    caption: t.benefitTexts('eligibility.monthsCaption'),
    amountText,
    steps: [writeStep(t.benefitTexts('eligibility.monthsStep', { worked, required }), amountText)],
    sentences: [
      t.benefitTexts('eligibility.monthsRationale', { number: operands.requestNumber, required }),
    ],
  };
}

export function explainAverageSalary(
  { amount, operands: { salaries } }: ItemOf<'averageSalary'>,
  t: Translator,
): ItemText {
  return {
    caption: t.units('salaries', { count: salaries.length }),
    steps: [
      salaries.length > 1
        ? writeMoneyStep(`(${writeAddition(salaries)}) ÷ ${salaries.length}`, amount)
        : writeEnteredStep(amount, t),
    ],
    sentences: [t.benefitTexts('averageSalary.rationale')],
  };
}

function listBracketSteps({ averageSalary, bracket }: InstallmentOperands): string[] {
  if (!bracket) return [];
  const rate = formatRate(bracket.rate);
  const expression =
    bracket.lowerLimit === ZERO_AMOUNT
      ? `${formatMoney(averageSalary)} × ${rate}`
      : `(${writeSubtraction(averageSalary, bracket.lowerLimit)}) × ${rate} + ${formatMoney(bracket.fixed)}`;
  return [writeMoneyStep(expression, bracket.amount)];
}

export function explainInstallmentAmount(
  { amount, operands }: ItemOf<'installmentAmount'>,
  t: Translator,
): ItemText {
  const { appliedLimit, tableVersion } = operands;
  const steps = listBracketSteps(operands);
  const links = [getSourceLink('unemploymentTable', t)];
  if (appliedLimit)
    steps.push(writeMoneyStep(t.benefitTexts(`installmentAmount.${appliedLimit}`), amount));
  if (appliedLimit === 'minimumWage')
    links.push(getTablesByVersion(tableVersion).sources.minimumWage);
  return {
    caption: t.benefitTexts('installmentAmount.caption'),
    steps,
    sentences: [t.benefitTexts('installmentAmount.rationale')],
    table: { version: tableVersion, links },
  };
}

export function explainUnemploymentBenefit(
  { amount, operands }: ItemOf<'unemploymentBenefit'>,
  t: Translator,
): ItemText {
  const installments = t.units('installments', { count: operands.installmentCount });
  const installmentAmount = formatMoney(operands.installmentAmount);
  const months = t.units('months', { count: operands.monthsWorked });
  return {
    caption: t.benefitTexts('unemploymentBenefit.caption', {
      installments,
      amount: installmentAmount,
    }),
    steps: [writeMoneyStep(`${installmentAmount} × ${installments}`, amount)],
    sentences: [t.benefitTexts('unemploymentBenefit.rationale', { months })],
  };
}
