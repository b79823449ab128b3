/** A decimal number with a dot separator, such as `"3000.00"`. */
export type DecimalString = string;

/** A calendar date as `YYYY-MM-DD`. It has no time zone. */
export type IsoDate = string;

export const CALCULATOR_TYPES = [
  'termination',
  'unemployment',
  'net',
  'vacation',
  'thirteenth',
  'overtime',
] as const;
export type CalculatorType = (typeof CALCULATOR_TYPES)[number];

export const TERMINATION_REASONS = [
  'withoutCause',
  'resignation',
  'agreement',
  'justCause',
  'probationEnd',
  'fixedTermEnd',
  'fixedTermEarlyByEmployer',
  'fixedTermEarlyByEmployee',
  'indirectDismissal',
] as const;
export type TerminationReason = (typeof TERMINATION_REASONS)[number];

export const NOTICE_MODES = ['worked', 'indemnified', 'waived'] as const;
export type NoticeMode = (typeof NOTICE_MODES)[number];

export const HAZARD_PERCENTS = [0, 10, 20, 40] as const;
export type HazardPercent = (typeof HAZARD_PERCENTS)[number];

/** Optional fields default to zero, false or absent unless their comment says otherwise. */
export interface TerminationInput {
  type: 'termination';
  tableYear: number;
  reason: TerminationReason;
  hireDate: IsoDate;
  /** The last day of the contract, before any notice projection. It selects the tables. */
  endDate: IsoDate;
  monthlySalary: DecimalString;
  noticeMode: NoticeMode;
  /** Periods completed before `endDate` and not yet taken. */
  accruedVacationPeriods: number;
  dependents: number;
  /** The "saldo para fins rescisórios". Estimated when absent. */
  fgtsBalance?: DecimalString;
  fixedTermPlannedEnd?: IsoDate;

  /** Monthly average of overtime, commissions and night pay. */
  averageExtras?: DecimalString;
  finalMonthExtras?: DecimalString;
  finalMonthUnpaidDays?: number;
  hazardPercent?: HazardPercent;
  hasDangerPay?: boolean;
  familyAllowanceChildCount?: number;

  workedNoticeDays?: number;
  hasNewJob?: boolean;
  /** Defaults to true. */
  isNoticeDeducted?: boolean;
  hasEarlyTerminationClause?: boolean;

  /** Days taken or sold from the oldest accrued period. */
  usedVacationDays?: number;
  unjustifiedAbsences?: number;

  thirteenthAdvance?: DecimalString;
  isThirteenthPaid?: boolean;

  alimony?: DecimalString;
  salaryAdvance?: DecimalString;
  payrollLoan?: DecimalString;
  otherDeductions?: DecimalString;

  /** Selects the income tax table when given. */
  paymentDate?: IsoDate;
  hasBirthdayWithdrawal?: boolean;
}

interface DatedInput {
  tableYear: number;
  /** Selects the tables. Defaults to the last day of `tableYear`. */
  referenceDate?: IsoDate;
}

export interface UnemploymentInput extends DatedInput {
  type: 'unemployment';
  /** One to three salaries. */
  last3Salaries: DecimalString[];
  monthsWorkedLast36: number;
  priorRequests: number;
  /** Defaults to `withoutCause`. */
  reason?: TerminationReason;
}

export interface NetSalaryInput extends DatedInput {
  type: 'net';
  grossSalary: DecimalString;
  dependents: number;
  otherDeductions: DecimalString;
  alimony: DecimalString;
  familyAllowanceChildCount?: number;
}

export interface VacationInput extends DatedInput {
  type: 'vacation';
  monthlySalary: DecimalString;
  days: number;
  sellTenDays: boolean;
  dependents: number;
  averageExtras: DecimalString;
}

export interface ThirteenthInput extends DatedInput {
  type: 'thirteenth';
  monthlySalary: DecimalString;
  monthsWorked: number;
  dependents: number;
  firstInstallmentPaid?: DecimalString;
  averageExtras?: DecimalString;
}

/** Hours as a decimal (`"10.5"`) or as hours and minutes (`"10:20"`), which stays exact. */
export type HoursString = string;

export interface OvertimeInput extends DatedInput {
  type: 'overtime';
  monthlySalary: DecimalString;
  monthlyHours: number;
  hours50: HoursString;
  hours100: HoursString;
  workingDays: number;
  restDays: number;
}

export type CalcInput =
  | TerminationInput
  | UnemploymentInput
  | NetSalaryInput
  | VacationInput
  | ThirteenthInput
  | OvertimeInput;
