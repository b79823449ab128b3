import * as v from 'valibot';

import {
  type CalcInput,
  HAZARD_PERCENTS,
  NOTICE_MODES,
  TERMINATION_REASONS,
} from '../../../engine';
import { dateSchema, decimalSchema } from './primitives';

const optionalDecimal = v.optional(decimalSchema);
const optionalDate = v.optional(dateSchema);
const optionalNumber = v.optional(v.number());
const optionalBoolean = v.optional(v.boolean());
const reasonSchema = v.picklist(TERMINATION_REASONS);
const datedEntries = { tableYear: v.number(), referenceDate: optionalDate };

/** The shape of a stored input. Its ranges are `validateInput`'s job, and can change by release. */
export const calcInputSchema: v.GenericSchema<unknown, CalcInput> = v.variant('type', [
  v.looseObject({
    type: v.literal('termination'),
    tableYear: v.number(),
    reason: reasonSchema,
    hireDate: dateSchema,
    endDate: dateSchema,
    monthlySalary: decimalSchema,
    noticeMode: v.picklist(NOTICE_MODES),
    accruedVacationPeriods: v.number(),
    dependents: v.number(),
    fgtsBalance: optionalDecimal,
    fixedTermPlannedEnd: optionalDate,
    averageExtras: optionalDecimal,
    finalMonthExtras: optionalDecimal,
    finalMonthUnpaidDays: optionalNumber,
    hazardPercent: v.optional(v.picklist(HAZARD_PERCENTS)),
    hasDangerPay: optionalBoolean,
    familyAllowanceChildCount: optionalNumber,
    workedNoticeDays: optionalNumber,
    hasNewJob: optionalBoolean,
    isNoticeDeducted: optionalBoolean,
    hasEarlyTerminationClause: optionalBoolean,
    usedVacationDays: optionalNumber,
    unjustifiedAbsences: optionalNumber,
    thirteenthAdvance: optionalDecimal,
    isThirteenthPaid: optionalBoolean,
    alimony: optionalDecimal,
    salaryAdvance: optionalDecimal,
    payrollLoan: optionalDecimal,
    otherDeductions: optionalDecimal,
    paymentDate: optionalDate,
    hasBirthdayWithdrawal: optionalBoolean,
  }),
  v.looseObject({
    type: v.literal('unemployment'),
    ...datedEntries,
    last3Salaries: v.array(decimalSchema),
    monthsWorkedLast36: v.number(),
    priorRequests: v.number(),
    reason: v.optional(reasonSchema),
  }),
  v.looseObject({
    type: v.literal('net'),
    ...datedEntries,
    grossSalary: decimalSchema,
    dependents: v.number(),
    otherDeductions: decimalSchema,
    alimony: decimalSchema,
    familyAllowanceChildCount: optionalNumber,
  }),
  v.looseObject({
    type: v.literal('vacation'),
    ...datedEntries,
    monthlySalary: decimalSchema,
    days: v.number(),
    sellTenDays: v.boolean(),
    dependents: v.number(),
    averageExtras: decimalSchema,
  }),
  v.looseObject({
    type: v.literal('thirteenth'),
    ...datedEntries,
    monthlySalary: decimalSchema,
    monthsWorked: v.number(),
    dependents: v.number(),
    firstInstallmentPaid: optionalDecimal,
    averageExtras: optionalDecimal,
  }),
  v.looseObject({
    type: v.literal('overtime'),
    ...datedEntries,
    monthlySalary: decimalSchema,
    monthlyHours: v.number(),
    hours50: v.string(),
    hours100: v.string(),
    workingDays: v.number(),
    restDays: v.number(),
  }),
]);
