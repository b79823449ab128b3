import {
  getApplicableTerminationFields,
  getReferenceDate,
  isZeroMoney,
  parseMoney,
  type CalcInput,
  type DecimalString,
  type TerminationField,
  type TerminationInput,
} from '../engine';
import type { inputSummary } from '../locales/pt-BR/inputSummary';
import type { CalcResult } from './calcResult';
import { formatDate, formatHours, formatMoney, formatPercent } from './format';
import type { Translator } from './translator';

type Field = keyof typeof inputSummary.fields;

/** Display values in display order. A field left at its default is `undefined` and gets no row. */
type Values = Partial<Record<Field, string>>;

function formatOptionalMoney(amount: DecimalString | undefined): string | undefined {
  return amount === undefined || isZeroMoney(parseMoney(amount)) ? undefined : formatMoney(amount);
}

function formatOptionalCount(count: number | undefined): string | undefined {
  return count ? String(count) : undefined;
}

function formatAnswer(isYes: boolean, t: Translator): string {
  return t.inputSummary(isYes ? 'yes' : 'no');
}

function formatOptionalFlag(isSet: boolean | undefined, t: Translator): string | undefined {
  return isSet ? formatAnswer(isSet, t) : undefined;
}

/** Omits the fields that the calculation ignored, whose values may be malformed. */
function pickApplicableFields(input: TerminationInput): Partial<TerminationInput> {
  const fields = Array.from(getApplicableTerminationFields(input));
  const values = { ...input, isNoticeDeducted: input.isNoticeDeducted ?? true };
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

function getTerminationValues(
  input: TerminationInput,
  t: Translator,
): Record<TerminationField, string | undefined> {
  const used = pickApplicableFields(input);
  const isNoticeUnserved = used.isNoticeDeducted !== undefined;
  return {
    reason: t.inputSummary(`reasons.${input.reason}`),
    hireDate: formatDate(input.hireDate),
    endDate: formatDate(input.endDate),
    fixedTermPlannedEnd: used.fixedTermPlannedEnd && formatDate(used.fixedTermPlannedEnd),
    hasEarlyTerminationClause: formatOptionalFlag(used.hasEarlyTerminationClause, t),
    monthlySalary: formatMoney(input.monthlySalary),
    noticeMode:
      used.noticeMode &&
      t.inputSummary(`noticeModes.${isNoticeUnserved ? 'unserved' : used.noticeMode}`),
    workedNoticeDays: formatOptionalCount(used.workedNoticeDays),
    hasNewJob: formatOptionalFlag(used.hasNewJob, t),
    isNoticeDeducted: isNoticeUnserved
      ? formatAnswer(used.isNoticeDeducted === true, t)
      : undefined,
    accruedVacationPeriods: used.accruedVacationPeriods?.toString(),
    usedVacationDays: formatOptionalCount(used.usedVacationDays),
    unjustifiedAbsences: formatOptionalCount(used.unjustifiedAbsences),
    fgtsBalance: used.fgtsBalance ? formatMoney(used.fgtsBalance) : t.inputSummary('notEntered'),
    hasBirthdayWithdrawal: formatOptionalFlag(used.hasBirthdayWithdrawal, t),
    dependents: String(input.dependents),
    averageExtras: formatOptionalMoney(used.averageExtras),
    finalMonthExtras: formatOptionalMoney(used.finalMonthExtras),
    finalMonthUnpaidDays: formatOptionalCount(used.finalMonthUnpaidDays),
    hazardPercent: used.hazardPercent ? formatPercent(used.hazardPercent) : undefined,
    hasDangerPay: formatOptionalFlag(used.hasDangerPay, t),
    familyAllowanceChildCount: formatOptionalCount(used.familyAllowanceChildCount),
    isThirteenthPaid: formatOptionalFlag(used.isThirteenthPaid, t),
    thirteenthAdvance: formatOptionalMoney(used.thirteenthAdvance),
    alimony: formatOptionalMoney(used.alimony),
    salaryAdvance: formatOptionalMoney(used.salaryAdvance),
    payrollLoan: formatOptionalMoney(used.payrollLoan),
    otherDeductions: formatOptionalMoney(used.otherDeductions),
    paymentDate: used.paymentDate && formatDate(used.paymentDate),
  };
}

function getCalculatorValues(input: Exclude<CalcInput, TerminationInput>, t: Translator): Values {
  switch (input.type) {
    case 'unemployment':
      return {
        reason: t.inputSummary(`reasons.${input.reason ?? 'withoutCause'}`),
        last3Salaries: input.last3Salaries.map(formatMoney).join('; '),
        monthsWorkedLast36: String(input.monthsWorkedLast36),
        priorRequests: String(input.priorRequests),
      };
    case 'net':
      return {
        grossSalary: formatMoney(input.grossSalary),
        dependents: String(input.dependents),
        alimony: formatOptionalMoney(input.alimony),
        otherDeductions: formatOptionalMoney(input.otherDeductions),
        familyAllowanceChildCount: formatOptionalCount(input.familyAllowanceChildCount),
      };
    case 'vacation':
      return {
        monthlySalary: formatMoney(input.monthlySalary),
        averageExtras: formatOptionalMoney(input.averageExtras),
        days: String(input.days),
        sellTenDays: formatAnswer(input.sellTenDays, t),
        dependents: String(input.dependents),
      };
    case 'thirteenth':
      return {
        monthlySalary: formatMoney(input.monthlySalary),
        averageExtras: formatOptionalMoney(input.averageExtras),
        monthsWorked: String(input.monthsWorked),
        dependents: String(input.dependents),
        firstInstallmentPaid: input.firstInstallmentPaid && formatMoney(input.firstInstallmentPaid),
      };
    case 'overtime':
      return {
        monthlySalary: formatMoney(input.monthlySalary),
        monthlyHours: String(input.monthlyHours),
        hours50: formatHours(input.hours50),
        hours100: formatHours(input.hours100),
        workingDays: String(input.workingDays),
        restDays: String(input.restDays),
      };
  }
}

export function summarizeInput(input: CalcInput, t: Translator): CalcResult['inputSummary'] {
  const values: Values =
    input.type === 'termination'
      ? getTerminationValues(input, t)
      : { ...getCalculatorValues(input, t), referenceDate: formatDate(getReferenceDate(input)) };
  return (Object.keys(values) as Field[]).flatMap((field) => {
    const value = values[field];
    return value === undefined ? [] : [{ label: t.inputSummary(`fields.${field}`), value }];
  });
}
