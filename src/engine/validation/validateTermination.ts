import { addDays, addYears, isInDecember } from '../calendar/isoDate';
import { countAnniversaries } from '../calendar/serviceLength';
import {
  HAZARD_PERCENTS,
  NOTICE_MODES,
  TERMINATION_REASONS,
  type IsoDate,
  type TerminationInput,
} from '../input';
import {
  findServiceLength,
  getChoiceFieldFlags,
  type TerminationField,
} from '../termination/applicableFields';
import {
  allowField,
  checkFields,
  omitInvalidFields,
  requireField,
  type FieldRule,
} from './fieldRules';
import { MAXIMUM_DAYS_AHEAD, MAXIMUM_FGTS_BALANCE } from './ranges';
import type { ValidationError } from './validationError';
import {
  checkAmount,
  checkBoolean,
  checkDate,
  checkHireDate,
  checkSalary,
  checkTableDate,
  createAmountCheck,
  createIntegerCheck,
  createOptionCheck,
} from './valueChecks';

type PartialInput = Partial<TerminationInput>;

/** CLT art. 445. */
const MAXIMUM_TERM_YEARS = 2;

const FIELD_RULES: readonly FieldRule<TerminationField>[] = [
  requireField('reason', createOptionCheck(TERMINATION_REASONS)),
  requireField('noticeMode', createOptionCheck(NOTICE_MODES)),
  requireField('hireDate', checkHireDate),
  requireField('endDate', checkTableDate),
  requireField('fixedTermPlannedEnd', checkDate),
  requireField('monthlySalary', checkSalary),
  requireField('accruedVacationPeriods', createIntegerCheck('accruedVacationPeriods')),
  requireField('dependents', createIntegerCheck('dependents')),
  allowField('fgtsBalance', createAmountCheck(MAXIMUM_FGTS_BALANCE)),
  allowField('averageExtras', checkAmount),
  allowField('finalMonthExtras', checkAmount),
  allowField('finalMonthUnpaidDays', createIntegerCheck('finalMonthUnpaidDays')),
  allowField('hazardPercent', createOptionCheck(HAZARD_PERCENTS)),
  allowField('hasDangerPay', checkBoolean),
  allowField('familyAllowanceChildCount', createIntegerCheck('familyAllowanceChildCount')),
  allowField('workedNoticeDays', createIntegerCheck('workedNoticeDays')),
  allowField('hasNewJob', checkBoolean),
  allowField('isNoticeDeducted', checkBoolean),
  allowField('hasEarlyTerminationClause', checkBoolean),
  allowField('usedVacationDays', createIntegerCheck('usedVacationDays')),
  allowField('unjustifiedAbsences', createIntegerCheck('unjustifiedAbsences')),
  allowField('thirteenthAdvance', checkAmount),
  allowField('isThirteenthPaid', checkBoolean),
  allowField('alimony', checkAmount),
  allowField('salaryAdvance', checkAmount),
  allowField('payrollLoan', checkAmount),
  allowField('otherDeductions', checkAmount),
  allowField('paymentDate', checkDate),
  allowField('hasBirthdayWithdrawal', checkBoolean),
];

function checkHireNotInFuture({ hireDate }: PartialInput, currentDate: IsoDate): ValidationError[] {
  return hireDate && hireDate > currentDate
    ? [{ field: 'hireDate', code: 'hireDateInFuture', params: {} }]
    : [];
}

function checkEndWithinHorizon({ endDate }: PartialInput, currentDate: IsoDate): ValidationError[] {
  const maximum = addDays(currentDate, MAXIMUM_DAYS_AHEAD);
  return endDate && endDate > maximum
    ? [
        {
          field: 'endDate',
          code: 'endDateTooLate',
          params: { maximum, dayCount: MAXIMUM_DAYS_AHEAD },
        },
      ]
    : [];
}

function checkDateOrder({ hireDate, endDate }: PartialInput): ValidationError[] {
  return hireDate && endDate && endDate < hireDate
    ? [{ field: 'endDate', code: 'endDateBeforeHireDate', params: { hireDate } }]
    : [];
}

function checkPlannedEnd(input: PartialInput): ValidationError[] {
  const field = 'fixedTermPlannedEnd';
  const { hireDate, endDate, fixedTermPlannedEnd: plannedEnd } = input;
  if (!plannedEnd) return [];
  if (endDate && plannedEnd <= endDate) {
    return [{ field, code: 'plannedEndNotAfterEndDate', params: { endDate } }];
  }
  const maximum = hireDate && addYears(hireDate, MAXIMUM_TERM_YEARS);
  return maximum && plannedEnd > maximum
    ? [{ field, code: 'plannedEndTooLate', params: { maximum } }]
    : [];
}

function checkPaymentDate({ endDate, paymentDate }: PartialInput): ValidationError[] {
  return endDate && paymentDate && paymentDate < endDate
    ? [{ field: 'paymentDate', code: 'paymentBeforeEndDate', params: { endDate } }]
    : [];
}

function checkAccruedPeriods(input: PartialInput): ValidationError[] {
  if (!input.accruedVacationPeriods) return [];
  const service = findServiceLength(input);
  const maximum = service && countAnniversaries(service);
  return maximum !== undefined && input.accruedVacationPeriods > maximum
    ? [{ field: 'accruedVacationPeriods', code: 'tooManyVacationPeriods', params: { maximum } }]
    : [];
}

function checkUsedVacationDays(input: PartialInput): ValidationError[] {
  return input.usedVacationDays && input.accruedVacationPeriods === 0
    ? [{ field: 'usedVacationDays', code: 'usedDaysWithoutPeriod', params: {} }]
    : [];
}

function checkThirteenthPaid({ isThirteenthPaid, endDate }: PartialInput): ValidationError[] {
  return isThirteenthPaid && endDate && !isInDecember(endDate)
    ? [{ field: 'isThirteenthPaid', code: 'thirteenthPaidOutsideDecember', params: {} }]
    : [];
}

export function validateTermination(input: PartialInput, currentDate?: IsoDate): ValidationError[] {
  const flags = getChoiceFieldFlags(input);
  const errors = checkFields(
    input,
    FIELD_RULES.filter(({ field }) => flags[field] !== false),
  );
  const validInput = omitInvalidFields(input, errors);
  return [
    ...errors,
    ...checkDateOrder(validInput),
    ...(currentDate ? checkHireNotInFuture(validInput, currentDate) : []),
    ...(currentDate ? checkEndWithinHorizon(validInput, currentDate) : []),
    ...(flags.fixedTermPlannedEnd ? checkPlannedEnd(validInput) : []),
    ...checkPaymentDate(validInput),
    ...checkAccruedPeriods(validInput),
    ...checkUsedVacationDays(validInput),
    ...checkThirteenthPaid(validInput),
  ];
}
