import { addDays, addYears } from '../calendar/isoDate';
import {
  calculateServiceLength,
  countAnniversaries,
  isWholeYearCount,
} from '../calendar/serviceLength';
import type { IsoDate } from '../input';

export const MAXIMUM_ACCRUED_PERIODS = 2;

interface VacationPeriod {
  startDate: IsoDate;
  endDate: IsoDate;
}

interface AccruedVacationPeriods {
  /** The newest periods completed before the end date, at most two, newest first. */
  periods: VacationPeriod[];
  /** The engine adds such a period, so `accruedVacationPeriods` must not count it. */
  completesOnEndDate: boolean;
}

/** The period that starts on the hire date has `periodIndex` 0. */
export function getVacationPeriod(hireDate: IsoDate, periodIndex: number): VacationPeriod {
  return {
    startDate: addYears(hireDate, periodIndex),
    endDate: addDays(addYears(hireDate, periodIndex + 1), -1),
  };
}

export function listAccruedVacationPeriods(
  hireDate: IsoDate,
  endDate: IsoDate,
): AccruedVacationPeriods {
  const service = calculateServiceLength(hireDate, endDate);
  const completedCount = countAnniversaries(service);
  return {
    periods: Array.from({ length: Math.min(completedCount, MAXIMUM_ACCRUED_PERIODS) }, (_, index) =>
      getVacationPeriod(hireDate, completedCount - 1 - index),
    ),
    completesOnEndDate: isWholeYearCount(service),
  };
}
