import {
  getDefaultMonthlyHours,
  type CalculatorType,
  type HazardPercent,
  type IsoDate,
  type NoticeMode,
  type TerminationReason,
  type WeeklyRestDayCount,
} from '../engine';
import { formatDate } from '../explanation';
import { countMonthDayTexts } from './overtimeMonth';

export const MONEY_FIELDS = [
  'monthlySalary',
  'grossSalary',
  'fgtsBalance',
  'averageExtras',
  'finalMonthExtras',
  'thirteenthAdvance',
  'firstInstallmentPaid',
  'alimony',
  'salaryAdvance',
  'payrollLoan',
  'otherDeductions',
] as const;
export const SALARY_FIELDS = ['last3Salaries.0', 'last3Salaries.1', 'last3Salaries.2'] as const;
export const DATE_FIELDS = [
  'hireDate',
  'endDate',
  'fixedTermPlannedEnd',
  'paymentDate',
  'referenceDate',
] as const;
export const INTEGER_FIELDS = [
  'finalMonthUnpaidDays',
  'workedNoticeDays',
  'usedVacationDays',
  'unjustifiedAbsences',
  'monthsWorkedLast36',
  'days',
  'monthsWorked',
  'monthlyHours',
  'workingDays',
  'restDays',
] as const;
export const HOURS_FIELDS = ['hours50', 'hours100'] as const;
const TEXT_FIELDS = [...MONEY_FIELDS, ...DATE_FIELDS, ...INTEGER_FIELDS, ...HOURS_FIELDS] as const;

export type MoneyFieldName = (typeof MONEY_FIELDS | typeof SALARY_FIELDS)[number];
export type DateFieldName = (typeof DATE_FIELDS)[number];
type IntegerFieldName = (typeof INTEGER_FIELDS)[number];
export type HoursFieldName = (typeof HOURS_FIELDS)[number];
export type TextFieldName = MoneyFieldName | DateFieldName | IntegerFieldName | HoursFieldName;
export type CountFieldName = 'dependents' | 'familyAllowanceChildCount' | 'accruedVacationPeriods';
export type CheckboxFieldName =
  | 'hasDangerPay'
  | 'hasNewJob'
  | 'isNoticeDeducted'
  | 'hasEarlyTerminationClause'
  | 'isThirteenthPaid'
  | 'hasBirthdayWithdrawal'
  | 'sellTenDays';
export type ChoiceFieldName =
  'reason' | 'noticeMode' | 'hazardPercent' | 'priorRequests' | 'weeklyRestDayCount';
export type FieldName = TextFieldName | CountFieldName | CheckboxFieldName | ChoiceFieldName;

type Texts = Record<(typeof TEXT_FIELDS)[number], string>;

/** What a form holds. Text stays as it was typed. Each calculator shows a subset of the fields. */
export interface FormValues
  extends Texts, Record<CountFieldName, number>, Record<CheckboxFieldName, boolean> {
  type: CalculatorType;
  last3Salaries: [string, string, string];
  reason: TerminationReason;
  noticeMode: NoticeMode;
  hazardPercent: HazardPercent;
  priorRequests: number;
  weeklyRestDayCount: WeeklyRestDayCount | 'byLaw';
}

const BLANK_TEXTS = Object.fromEntries(TEXT_FIELDS.map((name) => [name, ''])) as Texts;

export function createDefaultValues(type: CalculatorType, currentDate: IsoDate): FormValues {
  return {
    ...BLANK_TEXTS,
    type,
    referenceDate: formatDate(currentDate),
    reason: 'withoutCause',
    noticeMode: 'indemnified',
    hazardPercent: 0,
    dependents: 0,
    familyAllowanceChildCount: 0,
    accruedVacationPeriods: 0,
    hasDangerPay: false,
    hasNewJob: false,
    isNoticeDeducted: true,
    hasEarlyTerminationClause: false,
    isThirteenthPaid: false,
    hasBirthdayWithdrawal: false,
    last3Salaries: ['', '', ''],
    priorRequests: 0,
    days: '30',
    sellTenDays: false,
    monthsWorked: '12',
    monthlyHours: String(getDefaultMonthlyHours(currentDate)),
    weeklyRestDayCount: 'byLaw',
    ...(type === 'overtime' && countMonthDayTexts(currentDate, 'byLaw')),
  };
}
