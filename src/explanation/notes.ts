import {
  findItem,
  getMonth,
  getTablesByVersion,
  getYear,
  REASON_RULES,
  type Breakdown,
  type CalcInput,
  type NetSalaryInput,
  type TerminationBreakdown,
  type TerminationInput,
} from '../engine';
import { formatDate, formatMoney, formatTwelfths } from './format';
import type { Translator } from './translator';

/** `false` stands for a note that does not apply. */
type Note = string | false;

function explainMissingFamilyAllowance(
  { items, tableVersion }: Breakdown,
  { familyAllowanceChildCount }: TerminationInput | NetSalaryInput,
  t: Translator,
): Note {
  if (!familyAllowanceChildCount || findItem(items, 'familyAllowance')) return false;
  const payLimit = formatMoney(getTablesByVersion(tableVersion).familyAllowance.payLimit);
  return t.resultNotices('notes.familyAllowanceAboveLimit', { payLimit });
}

/** Absences can leave the period that completes on the end date with no vacation days. */
function explainFinalPeriod({ items }: Breakdown, t: Translator): Note {
  const days = findItem(items, 'accruedVacation')?.operands.finalPeriodDays ?? 0;
  return t.resultNotices(days > 0 ? 'notes.periodOnEndDate' : 'notes.periodLost');
}

function listTerminationNotes(
  breakdown: TerminationBreakdown,
  input: TerminationInput,
  t: Translator,
): Note[] {
  const { facts } = breakdown;
  const { notice, hasProportionalItems } = REASON_RULES[facts.effectiveReason];
  const isAfterYearEnd =
    getMonth(input.endDate) === 1 && getYear(input.hireDate) < getYear(input.endDate);
  return [
    facts.effectiveReason !== input.reason && t.resultNotices('notes.clause'),
    input.reason === 'indirectDismissal' && t.resultNotices('notes.indirectDismissal'),
    input.reason === 'justCause' && t.resultNotices('notes.justCause'),
    facts.isNoticeForfeited && t.resultNotices('notes.newJob'),
    notice === 'half' &&
      facts.paidNoticeDays > 0 &&
      t.resultNotices('notes.agreementProjection', { date: formatDate(facts.projectedEnd) }),
    facts.completesVacationPeriod && explainFinalPeriod(breakdown, t),
    isAfterYearEnd && t.resultNotices('notes.previousThirteenth'),
    hasProportionalItems &&
      input.isThirteenthPaid === true &&
      t.resultNotices('notes.thirteenthPaid', { twelfths: formatTwelfths(facts.thirteenthMonths) }),
    input.fgtsBalance === undefined &&
      t.resultNotices(facts.serviceMonths > 0 ? 'notes.fgtsEstimated' : 'notes.fgtsNotEstimated'),
    facts.balanceDays.paidDays > 0 && explainMissingFamilyAllowance(breakdown, input, t),
  ];
}

/** The conditions that the form cannot prove. */
function listUnemploymentNotes({ items }: Breakdown, t: Translator): Note[] {
  const benefit = findItem(items, 'unemploymentBenefit');
  if (!benefit) return [];
  const { requiredMonths, qualifyingMonths } = benefit.operands;
  return [
    requiredMonths === qualifyingMonths
      ? t.resultNotices('notes.consecutiveMonths', { qualifyingMonths })
      : t.resultNotices('notes.qualifyingMonths', { requiredMonths, qualifyingMonths }),
    t.resultNotices('notes.noOtherIncome'),
    t.resultNotices('notes.requestWindow'),
    t.resultNotices('notes.wholeReal'),
  ];
}

function listVacationNotes({ items }: Breakdown, t: Translator): Note[] {
  const pay = findItem(items, 'vacationPay')?.operands;
  return [
    pay !== undefined &&
      pay.days < pay.requestedDays &&
      t.resultNotices('notes.vacationDaysLimited', { days: t.units('days', { count: pay.days }) }),
    t.resultNotices('notes.vacationTaxedAlone'),
  ];
}

function listOvertimeNotes({ items }: Breakdown, t: Translator): Note[] {
  return items.length === 0
    ? [t.resultNotices('notes.noOvertime')]
    : [t.resultNotices('notes.beforeTax'), t.resultNotices('notes.restDaysIncludeHolidays')];
}

function listCandidateNotes(breakdown: Breakdown, input: CalcInput, t: Translator): Note[] {
  switch (input.type) {
    case 'termination':
      return breakdown.type === 'termination' ? listTerminationNotes(breakdown, input, t) : [];
    case 'unemployment':
      return listUnemploymentNotes(breakdown, t);
    case 'net':
      return [explainMissingFamilyAllowance(breakdown, input, t)];
    case 'vacation':
      return listVacationNotes(breakdown, t);
    case 'thirteenth':
      return [
        !findItem(breakdown.items, 'secondInstallment') &&
          t.resultNotices('notes.noSecondInstallment'),
      ];
    case 'overtime':
      return listOvertimeNotes(breakdown, t);
  }
}

export function listNotes(breakdown: Breakdown, input: CalcInput, t: Translator): string[] {
  return listCandidateNotes(breakdown, input, t).filter((note) => note !== false);
}
