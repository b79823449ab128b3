import { FULL_VACATION_DAYS, type ItemOf, type ItemOperands } from '../../engine';
import { createMonthStrip } from '../charts';
import { formatDate, formatMoney, formatTwelfths } from '../format';
import type { Translator } from '../translator';
import type { ItemText } from './itemText';
import {
  listRemunerationSteps,
  writeDays,
  writeMoneyStep,
  writePayForDays,
  writePayForTwelfths,
  writeStep,
  writeSumOperand,
} from './steps';

type PeriodOperands = ItemOperands['accruedVacation'];

function explainAbsences(entitledDays: number, t: Translator): string | false {
  return (
    entitledDays < FULL_VACATION_DAYS &&
    t.earningTexts('absences', { days: writeDays(entitledDays, t) })
  );
}

function writeAbsenceFactor(entitledDays: number, t: Translator): string {
  return entitledDays < FULL_VACATION_DAYS
    ? ` × ${writeDays(entitledDays, t)} ÷ ${FULL_VACATION_DAYS}`
    : '';
}

/** No step when the days come from one source only. */
function listPeriodDaySteps(operands: PeriodOperands, t: Translator): string[] {
  const { periodCount, usedDays, finalPeriodDays, days } = operands;
  if (periodCount === 0) return [];
  let expression = `${writeDays(FULL_VACATION_DAYS, t)} × ${t.units('periods', { count: periodCount })}`;
  if (usedDays > 0) expression += ` − ${t.units('usedDays', { count: usedDays })}`;
  if (finalPeriodDays !== undefined) {
    expression += ` + ${t.earningTexts('accruedVacation.finalPeriodTerm', { days: writeDays(finalPeriodDays, t) })}`;
  }
  return [writeStep(expression, writeDays(days, t))];
}

export function explainCompletedPeriods(
  { id, amount, operands }: ItemOf<'accruedVacation' | 'overdueVacation'>,
  t: Translator,
): ItemText {
  const { remuneration, periodCount, usedDays, finalPeriodDays, days }: PeriodOperands = operands;
  const hasOnlyWholePeriods = usedDays === 0 && finalPeriodDays === undefined;
  const periods = t.units('periods', { count: periodCount });
  const paySteps = hasOnlyWholePeriods
    ? [writeMoneyStep(`${formatMoney(remuneration.total)} × ${periods}`, amount)]
    : [
        ...listPeriodDaySteps(operands, t),
        writeMoneyStep(writePayForDays(remuneration.total, days, t), amount),
      ];
  return {
    caption: hasOnlyWholePeriods ? periods : writeDays(days, t),
    steps: [...listRemunerationSteps(remuneration, t), ...paySteps],
    sentences: [
      t.earningTexts(`${id}.rationale`),
      explainAbsences(finalPeriodDays ?? FULL_VACATION_DAYS, t),
    ],
  };
}

export function explainProportionalVacation(
  { amount, operands }: ItemOf<'proportionalVacation'>,
  t: Translator,
): ItemText {
  const { remuneration, twelfths, periodStart, entitledDays } = operands;
  const date = formatDate(periodStart);
  const hasMonths = twelfths.count > 0;
  const fullPay = writePayForTwelfths(remuneration.total, twelfths.count, t);
  return {
    caption: formatTwelfths(twelfths.count),
    steps: [
      ...listRemunerationSteps(remuneration, t),
      writeMoneyStep(hasMonths ? fullPay + writeAbsenceFactor(entitledDays, t) : fullPay, amount),
    ],
    sentences: hasMonths
      ? [
          t.earningTexts('proportionalVacation.rationale', { date }),
          explainAbsences(entitledDays, t),
        ]
      : [t.earningTexts('proportionalVacation.zeroRationale', { date })],
    chart: createMonthStrip(twelfths, t),
  };
}

function writeVacationOnNotice({ operands }: ItemOf<'vacationOnNotice'>, t: Translator): string {
  const { remuneration, twelfths, currentPeriodMonths, nextPeriodMonths, entitledDays } = operands;
  const fullPay = writePayForTwelfths(remuneration.total, twelfths.count, t);
  const absenceFactor = currentPeriodMonths > 0 ? writeAbsenceFactor(entitledDays, t) : '';
  if (absenceFactor === '' || nextPeriodMonths === 0) return fullPay + absenceFactor;
  const reducedMonths = t.units('months', { count: currentPeriodMonths }) + absenceFactor;
  const fullMonths = t.units('months', { count: nextPeriodMonths });
  return `(${reducedMonths} + ${fullMonths}) × ${formatMoney(remuneration.total)} ÷ 12`;
}

export function explainVacationOnNotice(item: ItemOf<'vacationOnNotice'>, t: Translator): ItemText {
  const { remuneration, twelfths, projectedEnd, currentPeriodMonths, entitledDays } = item.operands;
  return {
    caption: formatTwelfths(twelfths.count),
    steps: [
      ...listRemunerationSteps(remuneration, t),
      writeMoneyStep(writeVacationOnNotice(item, t), item.amount),
    ],
    sentences: [
      t.earningTexts('vacationOnNotice.rationale', { date: formatDate(projectedEnd) }),
      currentPeriodMonths > 0 && explainAbsences(entitledDays, t),
    ],
    chart: createMonthStrip(twelfths, t),
  };
}

export function explainVacationThird(
  { amount, operands: { base } }: ItemOf<'vacationThird'>,
  t: Translator,
): ItemText {
  return {
    caption: t.earningTexts('vacationThird.caption', { amount: formatMoney(base.total) }),
    steps: [writeMoneyStep(`${writeSumOperand(base)} ÷ 3`, amount)],
    sentences: [t.earningTexts('vacationThird.rationale')],
  };
}

export function explainVacationPay(
  { amount, operands }: ItemOf<'vacationPay'>,
  t: Translator,
): ItemText {
  const { remuneration, days } = operands;
  return {
    caption: writeDays(days, t),
    steps: [
      ...listRemunerationSteps(remuneration, t),
      writeMoneyStep(writePayForDays(remuneration.total, days, t), amount),
    ],
    sentences: [t.earningTexts('vacationPay.rationale')],
  };
}

export function explainVacationBonus(
  { amount, operands }: ItemOf<'vacationBonus'>,
  t: Translator,
): ItemText {
  const { remuneration, days } = operands;
  return {
    caption: t.earningTexts('vacationBonus.caption', { days: writeDays(days, t) }),
    steps: [
      ...listRemunerationSteps(remuneration, t),
      writeMoneyStep(
        `${writePayForDays(remuneration.total, days, t)} × 4 ÷ 3`,
        amount,
        t.earningTexts('vacationBonus.step'),
      ),
    ],
    sentences: [t.earningTexts('vacationBonus.rationale')],
  };
}
