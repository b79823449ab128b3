import {
  getApplicableTerminationFields,
  getYear,
  isIsoDate,
  ZERO_AMOUNT,
  type IsoDate,
  type PartialCalcInput,
  type TerminationInput,
} from '../engine';
import { parseDateText } from './dateText';
import type { FormValues } from './formValues';
import { parseMoneyText } from './moneyText';
import { parseHoursText, parseIntegerText } from './numberText';

/** Blank text is an absent value. Unreadable text becomes `invalidValue`, which validation names. */
function createReader<Value>(
  parseText: (text: string) => Value | undefined,
  invalidValue: Value,
): (text: string) => Value | undefined {
  return (text) => (text.trim() === '' ? undefined : (parseText(text) ?? invalidValue));
}

const readMoney = createReader(parseMoneyText, 'invalid');
const readDate = createReader(parseDateText, 'invalid');
const readHours = createReader(parseHoursText, 'invalid');
const readInteger = createReader(parseIntegerText, NaN);

function getTableYear(date: IsoDate | undefined): number | undefined {
  return isIsoDate(date) ? getYear(date) : undefined;
}

/** Every termination field, whether or not it applies. */
export function readTerminationFields(values: FormValues): Partial<TerminationInput> {
  return {
    reason: values.reason,
    hireDate: readDate(values.hireDate),
    endDate: readDate(values.endDate),
    fixedTermPlannedEnd: readDate(values.fixedTermPlannedEnd),
    monthlySalary: readMoney(values.monthlySalary),
    noticeMode: values.noticeMode,
    accruedVacationPeriods: values.accruedVacationPeriods,
    dependents: values.dependents,
    fgtsBalance: readMoney(values.fgtsBalance),
    averageExtras: readMoney(values.averageExtras),
    finalMonthExtras: readMoney(values.finalMonthExtras),
    finalMonthUnpaidDays: readInteger(values.finalMonthUnpaidDays),
    hazardPercent: values.hazardPercent,
    hasDangerPay: values.hasDangerPay,
    familyAllowanceChildCount: values.familyAllowanceChildCount,
    workedNoticeDays: readInteger(values.workedNoticeDays),
    hasNewJob: values.hasNewJob,
    isNoticeDeducted: values.isNoticeDeducted,
    hasEarlyTerminationClause: values.hasEarlyTerminationClause,
    usedVacationDays: readInteger(values.usedVacationDays),
    unjustifiedAbsences: readInteger(values.unjustifiedAbsences),
    thirteenthAdvance: readMoney(values.thirteenthAdvance),
    isThirteenthPaid: values.isThirteenthPaid,
    alimony: readMoney(values.alimony),
    salaryAdvance: readMoney(values.salaryAdvance),
    payrollLoan: readMoney(values.payrollLoan),
    otherDeductions: readMoney(values.otherDeductions),
    paymentDate: readDate(values.paymentDate),
    hasBirthdayWithdrawal: values.hasBirthdayWithdrawal,
  };
}

/** A hidden field keeps its text in the form, but never reaches the engine. */
function readTermination(values: FormValues): PartialCalcInput {
  const fields = readTerminationFields(values);
  const applicableEntries = [...getApplicableTerminationFields(fields)].map((name) => [
    name,
    fields[name],
  ]);
  return {
    type: 'termination',
    tableYear: getTableYear(fields.endDate),
    noticeMode: values.noticeMode,
    accruedVacationPeriods: 0,
    ...Object.fromEntries(applicableEntries),
  };
}

/** Drops blank salaries from the end. A blank one before a filled one is reported as missing. */
function readSalaries(texts: FormValues['last3Salaries']): (string | undefined)[] {
  const salaries = texts.map(readMoney);
  return salaries.slice(0, salaries.findLastIndex((salary) => salary !== undefined) + 1);
}

/** One of the two fields is enough. With neither, the first is reported as missing. */
function readOvertimeHours(values: FormValues): { hours50?: string; hours100: string } {
  const hours50 = readHours(values.hours50);
  const hours100 = readHours(values.hours100);
  return hours100 === undefined
    ? { hours50, hours100: '0' }
    : { hours50: hours50 ?? '0', hours100 };
}

/** Turns what was typed into the engine's input. `validateInput` tells whether it is complete. */
export function readInput(values: FormValues): PartialCalcInput {
  const { type, dependents } = values;
  const referenceDate = readDate(values.referenceDate);
  const dates = { referenceDate, tableYear: getTableYear(referenceDate) };
  switch (type) {
    case 'termination':
      return readTermination(values);
    case 'unemployment':
      return {
        type,
        ...dates,
        reason: values.reason,
        last3Salaries: readSalaries(values.last3Salaries),
        monthsWorkedLast36: readInteger(values.monthsWorkedLast36),
        priorRequests: values.priorRequests,
      };
    case 'net':
      return {
        type,
        ...dates,
        grossSalary: readMoney(values.grossSalary),
        dependents,
        familyAllowanceChildCount: values.familyAllowanceChildCount,
        alimony: readMoney(values.alimony) ?? ZERO_AMOUNT,
        otherDeductions: readMoney(values.otherDeductions) ?? ZERO_AMOUNT,
      };
    case 'vacation':
      return {
        type,
        ...dates,
        monthlySalary: readMoney(values.monthlySalary),
        averageExtras: readMoney(values.averageExtras) ?? ZERO_AMOUNT,
        days: readInteger(values.days),
        sellTenDays: values.sellTenDays,
        dependents,
      };
    case 'thirteenth':
      return {
        type,
        ...dates,
        monthlySalary: readMoney(values.monthlySalary),
        averageExtras: readMoney(values.averageExtras),
        monthsWorked: readInteger(values.monthsWorked),
        firstInstallmentPaid: readMoney(values.firstInstallmentPaid),
        dependents,
      };
    case 'overtime':
      return {
        type,
        ...dates,
        monthlySalary: readMoney(values.monthlySalary),
        monthlyHours: readInteger(values.monthlyHours),
        ...readOvertimeHours(values),
        workingDays: readInteger(values.workingDays),
        restDays: readInteger(values.restDays),
      };
  }
}
