import type { TerminationBreakdown } from '../breakdown';
import { calculateBreakdown } from '../calculateBreakdown';
import { getYear } from '../calendar/isoDate';
import type { DecimalString, IsoDate, TerminationInput, UnemploymentInput } from '../input';
import { findItem, getItemAmount } from '../items';
import { getSmallerMoney, parseMoney, sumMoney, toDecimalString } from '../money';
import { getEffectiveReason, isNoticePaid, REASON_RULES } from '../termination/reasons';
import { INTEGER_RANGES, MAXIMUM_AMOUNT, MAXIMUM_SALARY_COUNT } from '../validation/ranges';
import { assertValidInput } from '../validation/validateInput';

const WAYS_TO_LEAVE = ['withoutCause', 'agreement', 'resignation'] as const;

export interface WayToLeave {
  reason: (typeof WAYS_TO_LEAVE)[number];
  /** True for the way that the user calculated. Its amounts equal that result's. */
  isEntered: boolean;
  /** The same contract and last day. Its notice fields are the assumption for this way. */
  input: TerminationInput;
  /** Assumes a first request, with this job's pay and months only. */
  unemploymentInput: UnemploymentInput;
  /** Net of deductions, and without the FGTS fine. */
  employerPayment: DecimalString;
  /** Includes the withdrawable share of the fine. */
  fgtsWithdrawal: DecimalString;
  unemploymentBenefit: DecimalString;
  unemploymentInstallmentCount: number;
  total: DecimalString;
}

/**
 * Dismissal and agreement share the entered notice when the entered reason pays one, and otherwise
 * pay it in lieu. A hypothetical resignation serves its notice, so that no deduction lowers it.
 */
function createWayInput(input: TerminationInput, reason: WayToLeave['reason']): TerminationInput {
  const enteredReason = getEffectiveReason(input.reason, input.hasEarlyTerminationClause);
  if (reason === enteredReason) return input;
  const isPaid = isNoticePaid(REASON_RULES[reason]);
  if (isPaid && isNoticePaid(REASON_RULES[enteredReason])) return { ...input, reason };
  const noticeMode = isPaid ? 'indemnified' : 'worked';
  return { ...input, reason, noticeMode, workedNoticeDays: undefined };
}

/** The unemployment calculator's input for a termination, as a first request. */
export function createUnemploymentInput(
  endDate: IsoDate,
  { facts }: TerminationBreakdown,
): UnemploymentInput {
  const salary = getSmallerMoney(parseMoney(facts.remuneration.total), parseMoney(MAXIMUM_AMOUNT));
  const salaryCount = Math.min(Math.max(facts.serviceMonths, 1), MAXIMUM_SALARY_COUNT);
  const monthsWorked = facts.serviceMonths + facts.vacationMonthsOnNotice;
  return {
    type: 'unemployment',
    tableYear: getYear(endDate),
    referenceDate: endDate,
    reason: facts.effectiveReason,
    last3Salaries: Array.from({ length: salaryCount }, () => toDecimalString(salary)),
    monthsWorkedLast36: Math.min(monthsWorked, INTEGER_RANGES.monthsWorkedLast36.maximum),
    priorRequests: 0,
  };
}

function calculateWayToLeave(
  enteredInput: TerminationInput,
  reason: WayToLeave['reason'],
): WayToLeave {
  const input = createWayInput(enteredInput, reason);
  const breakdown = calculateBreakdown(input);
  const withdrawal = getItemAmount(findItem(breakdown.items, 'fgtsWithdrawal'));
  const unemploymentInput = createUnemploymentInput(input.endDate, breakdown);
  // A worker who already has a new job is not unemployed.
  const benefit = breakdown.facts.isNoticeForfeited
    ? undefined
    : findItem(calculateBreakdown(unemploymentInput).items, 'unemploymentBenefit');
  const amounts = [parseMoney(breakdown.employerPayment), withdrawal, getItemAmount(benefit)];
  return {
    reason,
    isEntered: input === enteredInput,
    input,
    unemploymentInput,
    employerPayment: breakdown.employerPayment,
    fgtsWithdrawal: toDecimalString(withdrawal),
    unemploymentBenefit: toDecimalString(getItemAmount(benefit)),
    unemploymentInstallmentCount: benefit?.operands.installmentCount ?? 0,
    total: toDecimalString(sumMoney(amounts)),
  };
}

/** Dismissal, agreement and resignation, in that order. Throws a `RangeError` on invalid `input`. */
export function compareWaysToLeave(input: TerminationInput, currentDate: IsoDate): WayToLeave[] {
  assertValidInput(input, currentDate);
  return WAYS_TO_LEAVE.map((reason) => calculateWayToLeave(input, reason));
}
