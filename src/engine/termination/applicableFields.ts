import { isInDecember, isIsoDate } from '../calendar/isoDate';
import {
  calculateServiceLength,
  countAnniversaries,
  type ServiceLength,
} from '../calendar/serviceLength';
import { TERMINATION_REASONS, type TerminationInput } from '../input';
import { isNoticeForfeited } from './notice';
import { getEffectiveReason, isNoticePaid, REASON_RULES } from './reasons';

export type TerminationField = Exclude<keyof TerminationInput, 'type' | 'tableYear'>;

type PartialInput = Partial<TerminationInput>;
type FieldFlags = Partial<Record<TerminationField, boolean>>;

const UNCONDITIONAL_FIELDS: readonly TerminationField[] = [
  'reason',
  'hireDate',
  'endDate',
  'monthlySalary',
  'dependents',
  'fgtsBalance',
  'averageExtras',
  'finalMonthExtras',
  'finalMonthUnpaidDays',
  'hazardPercent',
  'hasDangerPay',
  'familyAllowanceChildCount',
  'alimony',
  'salaryAdvance',
  'payrollLoan',
  'otherDeductions',
  'paymentDate',
  // Some reasons ignore these two, but the other ways to leave and later end dates read them.
  'unjustifiedAbsences',
  'hasBirthdayWithdrawal',
];

/** Undefined until both dates are valid and in order. */
export function findServiceLength({ hireDate, endDate }: PartialInput): ServiceLength | undefined {
  const hasDates = isIsoDate(hireDate) && isIsoDate(endDate) && hireDate <= endDate;
  return hasDates ? calculateServiceLength(hireDate, endDate) : undefined;
}

function hasDecemberEndDate({ endDate }: PartialInput): boolean {
  return isIsoDate(endDate) && isInDecember(endDate);
}

/** The engine ignores a field whose flag is false, whatever its value. */
export function getChoiceFieldFlags(input: PartialInput): FieldFlags {
  const reason = TERMINATION_REASONS.find((candidate) => candidate === input.reason);
  const rules = reason && REASON_RULES[getEffectiveReason(reason, input.hasEarlyTerminationClause)];
  const isPaid = rules !== undefined && isNoticePaid(rules);
  const isUnserved = input.noticeMode !== 'worked';
  const isOwed = rules?.notice === 'owed' && isUnserved;
  return {
    hasEarlyTerminationClause:
      reason !== undefined && REASON_RULES[reason].reasonWithClause !== undefined,
    fixedTermPlannedEnd: rules?.earlyEndBy !== undefined,
    noticeMode: isPaid || rules?.notice === 'owed',
    hasNewJob: isPaid && input.noticeMode === 'waived',
    isNoticeDeducted: isOwed,
    workedNoticeDays: isPaid
      ? isUnserved && !isNoticeForfeited(input, rules)
      : isOwed && input.isNoticeDeducted !== false,
    thirteenthAdvance: !(input.isThirteenthPaid && hasDecemberEndDate(input)),
  };
}

/** A field whose flag is false must be zero, false or absent: any other value contradicts the dates. */
function getDateFieldFlags(input: PartialInput): FieldFlags {
  const service = findServiceLength(input);
  const hasAnniversary = service !== undefined && countAnniversaries(service) > 0;
  return {
    accruedVacationPeriods: hasAnniversary,
    usedVacationDays: hasAnniversary && (input.accruedVacationPeriods ?? 0) > 0,
    isThirteenthPaid: hasDecemberEndDate(input),
  };
}

/** The fields that can change the result or the planning. A form shows these, and submits defaults for the rest. */
export function getApplicableTerminationFields(input: PartialInput): ReadonlySet<TerminationField> {
  const flags = { ...getChoiceFieldFlags(input), ...getDateFieldFlags(input) };
  const conditionalFields = Object.keys(flags) as TerminationField[];
  return new Set([...UNCONDITIONAL_FIELDS, ...conditionalFields.filter((field) => flags[field])]);
}
