import type { CalculatorType, ItemId, ItemOf } from '../../engine';
import type { Language } from '../../locales/languages';
import type { ResultItem } from '../calcResult';
import { formatMoney, formatTableVersion } from '../format';
import { createLegalLinks } from '../legalLinks';
import { getTranslator, type Translator } from '../translator';
import * as contractEnd from './contractEndItems';
import { explainEnteredDeduction } from './enteredDeductions';
import * as fgts from './fgtsItems';
import * as incomeTax from './incomeTaxItems';
import * as inss from './inssItems';
import type { ItemExplainer, ItemText } from './itemText';
import * as salary from './salaryItems';
import { writeMoneyStep } from './steps';
import * as thirteenth from './thirteenthItems';
import * as unemployment from './unemploymentItems';
import * as vacation from './vacationItems';

const EXPLAINERS: { [Id in ItemId]: ItemExplainer<Id> } = {
  salaryBalance: salary.explainSalaryBalance,
  extraPayBalance: salary.explainExtraPayBalance,
  finalMonthExtras: salary.explainFinalMonthExtras,
  familyAllowance: salary.explainFamilyAllowance,
  noticePay: contractEnd.explainNoticePay,
  thirteenthSalary: thirteenth.explainThirteenthSalary,
  thirteenthOnNotice: thirteenth.explainThirteenthOnNotice,
  accruedVacation: vacation.explainCompletedPeriods,
  overdueVacation: vacation.explainCompletedPeriods,
  proportionalVacation: vacation.explainProportionalVacation,
  vacationOnNotice: vacation.explainVacationOnNotice,
  vacationThird: vacation.explainVacationThird,
  earlyTerminationIndemnity: contractEnd.explainEarlyEnd,
  fgtsFine: fgts.explainFgtsFine,
  inss: inss.explainInss,
  incomeTax: incomeTax.explainIncomeTax,
  inssOnThirteenth: inss.explainInssOnThirteenth,
  incomeTaxOnThirteenth: incomeTax.explainIncomeTaxOnThirteenth,
  alimony: explainEnteredDeduction,
  thirteenthAdvance: explainEnteredDeduction,
  salaryAdvance: explainEnteredDeduction,
  payrollLoan: explainEnteredDeduction,
  otherDeductions: explainEnteredDeduction,
  noticeDeduction: contractEnd.explainNoticeDeduction,
  fgtsEstimate: fgts.explainFgtsEstimate,
  fgtsDeposit: fgts.explainFgtsDeposit,
  fgtsFineOnDeposit: fgts.explainFgtsFineOnDeposit,
  fgtsWithdrawal: fgts.explainFgtsWithdrawal,
  latePaymentFine: contractEnd.explainLatePaymentFine,
  earlyTerminationLiabilityCap: contractEnd.explainEarlyEnd,
  unemploymentEligibility: unemployment.explainEligibility,
  averageSalary: unemployment.explainAverageSalary,
  installmentAmount: unemployment.explainInstallmentAmount,
  unemploymentBenefit: unemployment.explainUnemploymentBenefit,
  grossSalary: salary.explainGrossSalary,
  vacationPay: vacation.explainVacationPay,
  vacationBonus: vacation.explainVacationBonus,
  possibleBonusTax: incomeTax.explainPossibleBonusTax,
  firstInstallment: thirteenth.explainFirstInstallment,
  secondInstallment: thirteenth.explainSecondInstallment,
  overtime50: salary.explainOvertime,
  overtime100: salary.explainOvertime,
  weeklyRestPay: salary.explainWeeklyRestPay,
};

/** The item's name in a termination. */
export function getItemLabel(id: ItemId, language: Language): string {
  return getTranslator(language).itemLabels(id);
}

/** A capped deduction is explained up to its full amount, and then limited in one more step. */
function createItemText<Id extends ItemId>(
  item: ItemOf<Id>,
  t: Translator,
  calculatorType: CalculatorType,
): ItemText {
  const explain = EXPLAINERS[item.id];
  const { cap } = item;
  if (!cap) return explain(item, t, calculatorType);
  const text = explain({ ...item, amount: cap.uncappedAmount }, t, calculatorType);
  const remainder = t.deductionTexts('cap.remainder', {
    earnings: formatMoney(cap.earnings),
    deductions: formatMoney(cap.earlierDeductions),
  });
  return {
    ...text,
    steps: [...text.steps, writeMoneyStep(remainder, item.amount, t.deductionTexts('cap.step'))],
    sentences: [
      ...text.sentences,
      t.deductionTexts('cap.rationale', { amount: formatMoney(cap.uncappedAmount) }),
    ],
  };
}

export function explainItem(
  item: ItemOf<ItemId>,
  t: Translator,
  calculatorType: CalculatorType,
): ResultItem {
  const { label, caption, amountText, steps, sentences, table, chart } = createItemText(
    item,
    t,
    calculatorType,
  );
  const legalLinks = [...createLegalLinks(item.legalRefs, t), ...(table?.links ?? [])];
  return {
    id: item.id,
    kind: item.kind,
    label: label ?? t.itemLabels(item.id),
    caption,
    amount: item.amount,
    amountText,
    formulaText: steps.join('\n'),
    rationale: sentences.filter(Boolean).join(' '),
    tableText: table && formatTableVersion(table.version, t.language),
    legalRef: legalLinks.map((link) => link.label).join('; '),
    legalLinks,
    chart,
  };
}
