import { BASE_NOTICE_DAYS, NOTICE_DAYS_PER_YEAR, type ItemOf } from '../../engine';
import { formatDate } from '../format';
import type { Translator } from '../translator';
import type { ItemText } from './itemText';
import {
  listRemunerationSteps,
  writeDays,
  writeMoneyStep,
  writePayForDays,
  writeStep,
} from './steps';

function listWorkedDaySteps(
  noticeDays: number,
  workedDays: number,
  remainingDays: number,
  t: Translator,
): string[] {
  if (workedDays === 0) return [];
  const expression = `${writeDays(noticeDays, t)} − ${t.units('workedDays', { count: workedDays })}`;
  return [writeStep(expression, writeDays(remainingDays, t))];
}

function writeNoticeDaysStep({ operands }: ItemOf<'noticePay'>, t: Translator): string {
  const { completedYears, countedYears, noticeDays } = operands;
  const years = t.units('completedYears', { count: countedYears });
  return writeStep(
    `${writeDays(BASE_NOTICE_DAYS, t)} + ${NOTICE_DAYS_PER_YEAR} × ${years}`,
    writeDays(noticeDays, t),
    countedYears < completedYears ? t.earningTexts('noticePay.maximum') : undefined,
  );
}

export function explainNoticePay(item: ItemOf<'noticePay'>, t: Translator): ItemText {
  const { remuneration, mode, noticeDays, workedDays, paidDays, isHalved } = item.operands;
  const days = writeDays(paidDays, t);
  const fullPay = writePayForDays(remuneration.total, paidDays, t);
  return {
    caption: isHalved ? t.earningTexts('halfOfDays', { days }) : days,
    steps: [
      ...listRemunerationSteps(remuneration, t),
      writeNoticeDaysStep(item, t),
      ...listWorkedDaySteps(noticeDays, workedDays, paidDays, t),
      writeMoneyStep(isHalved ? `${fullPay} ÷ 2` : fullPay, item.amount),
    ],
    sentences: [
      t.earningTexts('noticePay.rule'),
      t.earningTexts(`noticePay.${mode}`),
      isHalved && t.earningTexts('noticePay.halved'),
    ],
  };
}

export function explainNoticeDeduction(
  { amount, operands }: ItemOf<'noticeDeduction'>,
  t: Translator,
): ItemText {
  const { salary, workedDays, unservedDays } = operands;
  return {
    caption: writeDays(unservedDays, t),
    steps: [
      ...listWorkedDaySteps(BASE_NOTICE_DAYS, workedDays, unservedDays, t),
      writeMoneyStep(writePayForDays(salary, unservedDays, t), amount),
    ],
    sentences: [t.deductionTexts('noticeDeduction.rationale')],
  };
}

export function explainEarlyEnd(
  { id, amount, operands }: ItemOf<'earlyTerminationIndemnity' | 'earlyTerminationLiabilityCap'>,
  t: Translator,
): ItemText {
  const { remuneration, remainingDays, plannedEnd } = operands;
  return {
    caption:
      id === 'earlyTerminationIndemnity'
        ? t.earningTexts('halfOfDays', { days: writeDays(remainingDays, t) })
        : t.earningTexts('earlyTerminationLiabilityCap.caption'),
    steps: [
      ...listRemunerationSteps(remuneration, t),
      writeMoneyStep(`${writePayForDays(remuneration.total, remainingDays, t)} ÷ 2`, amount),
    ],
    sentences: [t.earningTexts(`${id}.rationale`, { date: formatDate(plannedEnd) })],
  };
}

export function explainLatePaymentFine(
  { amount, operands }: ItemOf<'latePaymentFine'>,
  t: Translator,
): ItemText {
  return {
    caption: t.earningTexts('latePaymentFine.caption', { date: formatDate(operands.deadline) }),
    steps: [
      ...listRemunerationSteps(operands.remuneration, t),
      writeMoneyStep(t.earningTexts('latePaymentFine.step'), amount),
    ],
    sentences: [
      t.earningTexts('latePaymentFine.rationale', { date: formatDate(operands.paymentDate) }),
    ],
  };
}
