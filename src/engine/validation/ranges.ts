import type { DecimalString, IsoDate } from '../input';
import { MAXIMUM_ACCRUED_PERIODS } from '../termination/vacationPeriods';

interface IntegerRange {
  minimum: number;
  maximum: number;
}

/** Both limits are included. */
export const INTEGER_RANGES = {
  dependents: { minimum: 0, maximum: 20 },
  familyAllowanceChildCount: { minimum: 0, maximum: 20 },
  accruedVacationPeriods: { minimum: 0, maximum: MAXIMUM_ACCRUED_PERIODS },
  usedVacationDays: { minimum: 0, maximum: 29 },
  unjustifiedAbsences: { minimum: 0, maximum: 365 },
  finalMonthUnpaidDays: { minimum: 0, maximum: 30 },
  workedNoticeDays: { minimum: 0, maximum: 30 },
  monthsWorkedLast36: { minimum: 0, maximum: 36 },
  priorRequests: { minimum: 0, maximum: 20 },
  days: { minimum: 1, maximum: 30 },
  monthsWorked: { minimum: 1, maximum: 12 },
  monthlyHours: { minimum: 1, maximum: 300 },
  workingDays: { minimum: 1, maximum: 31 },
  restDays: { minimum: 0, maximum: 30 },
} as const satisfies Record<string, IntegerRange>;

export type IntegerField = keyof typeof INTEGER_RANGES;

export const MAXIMUM_AMOUNT: DecimalString = '1000000.00';
export const MAXIMUM_FGTS_BALANCE: DecimalString = '100000000.00';
export const MAXIMUM_OVERTIME_HOURS = 400;
export const MAXIMUM_SALARY_COUNT = 3;
export const EARLIEST_HIRE_DATE: IsoDate = '1940-01-01';
/** The longest notice projection. */
export const MAXIMUM_DAYS_AHEAD = 90;
