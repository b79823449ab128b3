import * as fc from 'fast-check';

import {
  addDays,
  FIRST_TABLE_DATE,
  getMonth,
  getYear,
  HAZARD_PERCENTS,
  INTEGER_RANGES,
  listAccruedVacationPeriods,
  NOTICE_MODES,
  REASON_RULES,
  TERMINATION_REASONS,
  validateInput,
  type CalcInput,
  type IntegerField,
  type TerminationInput,
} from '../../src/engine';

export const PROPERTY_OPTIONS = { seed: 20260615, numRuns: 250 };

function createAmount(minimumReais: number, maximumReais: number): fc.Arbitrary<string> {
  return fc
    .noBias(fc.integer({ min: minimumReais * 100, max: maximumReais * 100 }))
    .map((centavos) => `${Math.floor(centavos / 100)}.${String(centavos % 100).padStart(2, '0')}`);
}

function createInteger(field: IntegerField): fc.Arbitrary<number> {
  return fc.integer({ min: INTEGER_RANGES[field].minimum, max: INTEGER_RANGES[field].maximum });
}

function makeOptional<Value>(value: fc.Arbitrary<Value>): fc.Arbitrary<Value | undefined> {
  return fc.oneof(fc.constant(undefined), value);
}

const salary = fc.oneof(
  createAmount(1, 2000),
  createAmount(2000, 9000),
  createAmount(4900, 7400),
  createAmount(9000, 1_000_000),
);
const amount = fc.oneof(fc.constant('0.00'), createAmount(0, 900), createAmount(0, 4000));
const optionalAmount = makeOptional(amount);
const optionalFlag = makeOptional(fc.boolean());
const dependents = fc.nat(4);
/** From the first table to some months after the last. */
const date = fc.noBias(fc.nat(1150)).map((dayCount) => addDays(FIRST_TABLE_DATE, dayCount));
const datedFields = { tableYear: fc.constant(2026), referenceDate: makeOptional(date) };
const hours = fc.oneof(
  fc.nat(8000).map((hundredths) => String(hundredths / 100)),
  fc.tuple(fc.nat(80), fc.integer({ min: 10, max: 59 })).map((parts) => parts.join(':')),
);

const terminationFields = fc.record({
  reason: fc.constantFrom(...TERMINATION_REASONS),
  monthlySalary: salary,
  noticeMode: fc.constantFrom(...NOTICE_MODES),
  accruedVacationPeriods: createInteger('accruedVacationPeriods'),
  dependents,
  fgtsBalance: makeOptional(createAmount(0, 90_000)),
  averageExtras: optionalAmount,
  finalMonthExtras: optionalAmount,
  finalMonthUnpaidDays: makeOptional(createInteger('finalMonthUnpaidDays')),
  hazardPercent: makeOptional(fc.constantFrom(...HAZARD_PERCENTS)),
  hasDangerPay: optionalFlag,
  familyAllowanceChildCount: makeOptional(dependents),
  workedNoticeDays: makeOptional(createInteger('workedNoticeDays')),
  hasNewJob: optionalFlag,
  isNoticeDeducted: optionalFlag,
  hasEarlyTerminationClause: optionalFlag,
  usedVacationDays: makeOptional(createInteger('usedVacationDays')),
  unjustifiedAbsences: makeOptional(fc.nat(40)),
  thirteenthAdvance: optionalAmount,
  isThirteenthPaid: optionalFlag,
  alimony: optionalAmount,
  salaryAdvance: optionalAmount,
  payrollLoan: optionalAmount,
  otherDeductions: optionalAmount,
  hasBirthdayWithdrawal: optionalFlag,
});

const terminationDates = fc.record({
  endDate: date,
  // The second range puts the end date on and around the first anniversary.
  serviceDays: fc.oneof(
    fc.nat(120),
    fc.integer({ min: 330, max: 370 }),
    fc.nat(1500),
    fc.nat(15_000),
  ),
  remainingDays: fc.integer({ min: 1, max: 120 }),
  paymentDays: makeOptional(fc.nat(40)),
});

/** Valid, with every optional field, including ones that the reason ignores. */
export const terminationArbitrary: fc.Arbitrary<TerminationInput> = fc
  .tuple(terminationFields, terminationDates)
  .map(([fields, { endDate, serviceDays, remainingDays, paymentDays }]) => {
    const isFixedTerm = REASON_RULES[fields.reason].earlyEndBy !== undefined;
    const hireDate = addDays(endDate, -(isFixedTerm ? serviceDays % 600 : serviceDays));
    const { periods } = listAccruedVacationPeriods(hireDate, endDate);
    const accruedVacationPeriods = Math.min(fields.accruedVacationPeriods, periods.length);
    return {
      ...fields,
      type: 'termination',
      tableYear: getYear(endDate),
      hireDate,
      endDate,
      fixedTermPlannedEnd: addDays(endDate, remainingDays),
      paymentDate: paymentDays === undefined ? undefined : addDays(endDate, paymentDays),
      accruedVacationPeriods,
      usedVacationDays: accruedVacationPeriods > 0 ? fields.usedVacationDays : undefined,
      isThirteenthPaid: getMonth(endDate) === 12 ? fields.isThirteenthPaid : undefined,
    };
  });

const otherCalculatorArbitrary: fc.Arbitrary<CalcInput> = fc.oneof(
  fc.record({
    type: fc.constant('unemployment'),
    ...datedFields,
    last3Salaries: fc.array(salary, { minLength: 1, maxLength: 3 }),
    monthsWorkedLast36: createInteger('monthsWorkedLast36'),
    priorRequests: fc.nat(3),
    reason: makeOptional(fc.constantFrom(...TERMINATION_REASONS)),
  }),
  fc.record({
    type: fc.constant('net'),
    ...datedFields,
    grossSalary: salary,
    dependents,
    otherDeductions: amount,
    alimony: amount,
    familyAllowanceChildCount: makeOptional(dependents),
  }),
  fc.record({
    type: fc.constant('vacation'),
    ...datedFields,
    monthlySalary: salary,
    days: createInteger('days'),
    sellTenDays: fc.boolean(),
    dependents,
    averageExtras: amount,
  }),
  fc.record({
    type: fc.constant('thirteenth'),
    ...datedFields,
    monthlySalary: salary,
    monthsWorked: createInteger('monthsWorked'),
    dependents,
    firstInstallmentPaid: optionalAmount,
    averageExtras: optionalAmount,
  }),
  fc.record({
    type: fc.constant('overtime'),
    ...datedFields,
    monthlySalary: salary,
    monthlyHours: createInteger('monthlyHours'),
    hours50: hours,
    hours100: hours,
    workingDays: fc.integer({ min: 1, max: 26 }),
    restDays: fc.nat(5),
  }),
);

/** A valid input of any of the six calculators. Half are terminations. */
export const calcInputArbitrary: fc.Arbitrary<CalcInput> = fc.oneof(
  terminationArbitrary,
  otherCalculatorArbitrary.filter((input) => validateInput(input).length === 0),
);
