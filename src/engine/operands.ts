import type { DecimalString, HoursString, IsoDate, NoticeMode, TerminationReason } from './input';

/** The monthly pay that notice, vacation and the 13th are calculated on. */
export interface Remuneration {
  salary: DecimalString;
  /** Hazard or danger pay. */
  extraPay: DecimalString;
  averageExtras: DecimalString;
  total: DecimalString;
}

export interface ExtraPay {
  type: 'hazard' | 'danger';
  /** The minimum wage for `hazard`, the salary for `danger`. */
  base: DecimalString;
  percent: number;
  amount: DecimalString;
}

/** The non-zero amounts that add up to `total`. */
export interface Sum {
  terms: DecimalString[];
  total: DecimalString;
}

export interface BalanceDays {
  /** January is 1. */
  month: number;
  /** Days of the contract in the final month; a whole month is 30. */
  contractDays: number;
  unpaidDays: number;
  paidDays: number;
}

/** The twelfths that an item pays, and their position in the year or vacation period. */
export interface Twelfths {
  count: number;
  /** The month in which the year or period starts. January is 1. */
  periodStartMonth: number;
  /** Months of the year or period that precede the first twelfth. */
  offset: number;
}

export interface InssCalculation {
  base: Sum;
  /** Each `amount` is exact, so it can have fractions of a centavo. */
  brackets: { slice: DecimalString; rate: DecimalString; amount: DecimalString }[];
  /** Present when the base exceeds it. */
  ceiling?: DecimalString;
  amount: DecimalString;
  tableVersion: string;
}

export type IncomeTaxReduction =
  | { type: 'full'; incomeLimit: DecimalString; amount: DecimalString }
  | {
      type: 'partial';
      incomeLimit: DecimalString;
      constant: DecimalString;
      rate: DecimalString;
      /** Before it is limited to the table tax. */
      formulaAmount: DecimalString;
      amount: DecimalString;
    };

export interface IncomeTaxCalculation {
  income: Sum;
  inss: DecimalString;
  dependents: number;
  dependentDeduction: DecimalString;
  alimony: DecimalString;
  itemizedDeduction: DecimalString;
  simplifiedDeduction: DecimalString;
  method: 'itemized' | 'simplified';
  taxBase: DecimalString;
  rate: DecimalString;
  bracketDeduction: DecimalString;
  tableTax: DecimalString;
  reduction?: IncomeTaxReduction;
  /** The table tax less the reduction. `amount` is zero when this is too small to withhold. */
  taxDue: DecimalString;
  amount: DecimalString;
  tableVersion: string;
}

interface OvertimeOperands {
  salary: DecimalString;
  monthlyHours: number;
  /** What an overtime hour is worth in normal hours, such as `"1.5"`. */
  multiplier: DecimalString;
  hours: HoursString;
  /** Present when `hours` is written as hours and minutes. */
  totalMinutes?: number;
}

type UnemploymentEligibility =
  | { status: 'eligibleReason'; reason: TerminationReason }
  | { status: 'ineligibleReason'; reason: TerminationReason }
  | { status: 'tooFewMonths'; monthsWorked: number; requiredMonths: number; requestNumber: number };

export interface InstallmentOperands {
  averageSalary: DecimalString;
  /** Absent when the average is above the last bracket. */
  bracket?: {
    lowerLimit: DecimalString;
    rate: DecimalString;
    fixed: DecimalString;
    amount: DecimalString;
  };
  /** The limit that replaced the bracket's amount, if any. */
  appliedLimit?: 'minimumWage' | 'ceiling';
  tableVersion: string;
}

interface RemainingTermOperands {
  remuneration: Remuneration;
  remainingDays: number;
  plannedEnd: IsoDate;
}

interface FineOperands {
  base: DecimalString;
  percent: number;
}

/** The amount is the one that the user entered. */
type NoOperands = Record<string, never>;

/** What each item was calculated from, by item id. */
export interface ItemOperands {
  salaryBalance: { salary: DecimalString; days: BalanceDays };
  extraPayBalance: { extraPay: ExtraPay; days: BalanceDays };
  finalMonthExtras: NoOperands;
  familyAllowance: {
    quota: DecimalString;
    payLimit: DecimalString;
    childCount: number;
    paidDays: number;
    tableVersion: string;
  };
  noticePay: {
    remuneration: Remuneration;
    mode: NoticeMode;
    completedYears: number;
    /** The completed years that add days: at most 20. */
    countedYears: number;
    noticeDays: number;
    workedDays: number;
    paidDays: number;
    isHalved: boolean;
  };
  thirteenthSalary: { remuneration: Remuneration; twelfths: Twelfths };
  thirteenthOnNotice: { remuneration: Remuneration; twelfths: Twelfths; projectedEnd: IsoDate };
  accruedVacation: {
    remuneration: Remuneration;
    /** Periods completed before the end date. */
    periodCount: number;
    usedDays: number;
    /** The days earned by a period that completes on the end date, if one does. */
    finalPeriodDays?: number;
    days: number;
  };
  overdueVacation: {
    remuneration: Remuneration;
    periodCount: number;
    usedDays: number;
    days: number;
  };
  proportionalVacation: {
    remuneration: Remuneration;
    twelfths: Twelfths;
    periodStart: IsoDate;
    /** The days that the period earns, out of 30, after unjustified absences. */
    entitledDays: number;
  };
  vacationOnNotice: {
    remuneration: Remuneration;
    twelfths: Twelfths;
    projectedEnd: IsoDate;
    /** `entitledDays` scales only these months. */
    currentPeriodMonths: number;
    nextPeriodMonths: number;
    entitledDays: number;
  };
  vacationThird: { base: Sum };
  earlyTerminationIndemnity: RemainingTermOperands;
  fgtsFine: FineOperands & { isBalanceEstimated: boolean };
  inss: InssCalculation;
  incomeTax: IncomeTaxCalculation;
  /** `paidTax` was already withheld from a 13th paid before the termination. */
  inssOnThirteenth: { calculation: InssCalculation; paidTax: DecimalString };
  incomeTaxOnThirteenth: { calculation: IncomeTaxCalculation; paidTax: DecimalString };
  alimony: NoOperands;
  thirteenthAdvance: NoOperands;
  salaryAdvance: NoOperands;
  payrollLoan: NoOperands;
  otherDeductions: NoOperands;
  noticeDeduction: { salary: DecimalString; workedDays: number; unservedDays: number };
  fgtsEstimate: { remuneration: Remuneration; percent: number; serviceMonths: number };
  fgtsDeposit: { base: Sum; percent: number; isBalanceEstimated: boolean };
  fgtsFineOnDeposit: FineOperands;
  fgtsWithdrawal: { base: Sum; percent: number; hasFine: boolean; hasBirthdayWithdrawal: boolean };
  latePaymentFine: { remuneration: Remuneration; deadline: IsoDate; paymentDate: IsoDate };
  earlyTerminationLiabilityCap: RemainingTermOperands;
  unemploymentEligibility: UnemploymentEligibility;
  averageSalary: { salaries: DecimalString[] };
  installmentAmount: InstallmentOperands;
  unemploymentBenefit: {
    installmentAmount: DecimalString;
    installmentCount: number;
    monthsWorked: number;
    requiredMonths: number;
    /** The required months must fall within this many months before the dismissal. */
    qualifyingMonths: number;
  };
  grossSalary: NoOperands;
  vacationPay: { remuneration: Remuneration; days: number; requestedDays: number };
  vacationBonus: { remuneration: Remuneration; days: number };
  possibleBonusTax: {
    bonus: DecimalString;
    bonusThird: DecimalString;
    calculation: IncomeTaxCalculation;
    withheldTax: DecimalString;
  };
  firstInstallment: { thirteenth: DecimalString; isEntered: boolean; dueDate: IsoDate };
  secondInstallment: {
    thirteenth: DecimalString;
    inss: DecimalString;
    incomeTax: DecimalString;
    firstInstallment: DecimalString;
    dueDate: IsoDate;
  };
  overtime50: OvertimeOperands;
  overtime100: OvertimeOperands;
  weeklyRestPay: { base: Sum; workingDays: number; restDays: number };
}
