import { monthsInYear } from 'date-fns/constants';

import type { TerminationFacts } from '../breakdown';
import { addDays } from '../calendar/isoDate';
import {
  calculateServiceLength,
  countServiceMonths,
  isWholeYearCount,
} from '../calendar/serviceLength';
import type { TerminationInput } from '../input';
import { calculateRemuneration } from '../remuneration';
import type { TaxTables } from '../tables/taxTables';
import { calculateExtraPay, countBalanceDays } from './finalMonth';
import {
  calculateNoticeDays,
  countPaidNoticeDays,
  countProjectedDays,
  isNoticeForfeited,
} from './notice';
import { getEffectiveReason, REASON_RULES } from './reasons';
import { countThirteenthMonths } from './thirteenth';

export function calculateFacts(input: TerminationInput, tables: TaxTables): TerminationFacts {
  const { hireDate, endDate } = input;
  const effectiveReason = getEffectiveReason(input.reason, input.hasEarlyTerminationClause);
  const rules = REASON_RULES[effectiveReason];
  const extraPay = calculateExtraPay(input, tables);

  const serviceLength = calculateServiceLength(hireDate, endDate);
  const serviceMonths = countServiceMonths(serviceLength);
  const thirteenthMonths = countThirteenthMonths(input, endDate);

  const noticeDays = calculateNoticeDays(serviceLength.years);
  const paidNoticeDays = countPaidNoticeDays(input, rules, noticeDays);
  const projectedEnd = addDays(endDate, countProjectedDays(rules, paidNoticeDays));
  const projectedService =
    projectedEnd === endDate ? serviceLength : calculateServiceLength(hireDate, projectedEnd);

  return {
    effectiveReason,
    remuneration: calculateRemuneration(input, extraPay?.amount),
    extraPay,
    serviceLength,
    completedYears: serviceLength.years,
    serviceMonths,
    balanceDays: countBalanceDays(input),
    noticeDays,
    paidNoticeDays,
    isNoticeForfeited: isNoticeForfeited(input, rules),
    projectedEnd,
    thirteenthMonths,
    thirteenthMonthsOnNotice: countThirteenthMonths(input, projectedEnd) - thirteenthMonths,
    vacationMonths: serviceMonths - serviceLength.years * monthsInYear,
    vacationMonthsOnNotice: countServiceMonths(projectedService) - serviceMonths,
    completesVacationPeriod: isWholeYearCount(serviceLength),
  };
}
