import * as fc from 'fast-check';

import { calcInputArbitrary, PROPERTY_OPTIONS } from '../../../test/support/calcInputArbitraries';
import {
  EARLY_END,
  NET_SALARY,
  OVERTIME,
  TERMINATION,
  THIRTEENTH,
  UNEMPLOYMENT,
  VACATION,
} from '../../../test/support/calcInputs';
import { calculateBreakdown, validateInput, type CalcInput, type PartialCalcInput } from '..';

const CURRENT_DATE = '2026-06-15';

/** Each error as `field: code`. */
function listErrors(input: PartialCalcInput, overrides: object = {}): string[] {
  return validateInput({ ...input, ...overrides }, CURRENT_DATE).map(
    ({ field, code }) => `${field}: ${code}`,
  );
}

describe.each<[string, number, number, CalcInput]>([
  ['dependents', 0, 20, TERMINATION],
  ['dependents', 0, 20, NET_SALARY],
  ['dependents', 0, 20, VACATION],
  ['dependents', 0, 20, THIRTEENTH],
  ['familyAllowanceChildCount', 0, 20, TERMINATION],
  ['familyAllowanceChildCount', 0, 20, NET_SALARY],
  ['accruedVacationPeriods', 0, 2, TERMINATION],
  ['usedVacationDays', 0, 29, { ...TERMINATION, accruedVacationPeriods: 1 }],
  ['unjustifiedAbsences', 0, 365, TERMINATION],
  ['finalMonthUnpaidDays', 0, 30, TERMINATION],
  ['workedNoticeDays', 0, 30, TERMINATION],
  ['monthsWorkedLast36', 0, 36, UNEMPLOYMENT],
  ['priorRequests', 0, 20, UNEMPLOYMENT],
  ['days', 1, 30, VACATION],
  ['monthsWorked', 1, 12, THIRTEENTH],
  ['monthlyHours', 1, 300, OVERTIME],
  ['workingDays', 1, 31, { ...OVERTIME, restDays: 0 }],
  ['restDays', 0, 30, { ...OVERTIME, workingDays: 1 }],
])('%s from %i to %i', (field, minimum, maximum, input) => {
  test.each([minimum, maximum])(`${input.type} accepts %d`, (value) => {
    expect(listErrors(input, { [field]: value })).toEqual([]);
  });

  test.each([minimum - 1, maximum + 1, minimum + 0.5, NaN])(`${input.type} refuses %d`, (value) => {
    expect(listErrors(input, { [field]: value })).toEqual([`${field}: integerOutOfRange`]);
  });
});

describe.each<[string, CalcInput]>([
  ['monthlySalary', TERMINATION],
  ['grossSalary', NET_SALARY],
  ['monthlySalary', VACATION],
  ['monthlySalary', THIRTEENTH],
  ['monthlySalary', OVERTIME],
])('salary %s', (field, input) => {
  test.each(['0.01', '1000000.00'])(`${input.type} accepts %s`, (value) => {
    expect(listErrors(input, { [field]: value })).toEqual([]);
  });

  test.each([
    ['0.00', 'amountNotPositive'],
    ['-1.00', 'amountNegative'],
    ['1000000.01', 'amountTooHigh'],
    ['3.000,00', 'invalidAmount'],
    ['1.005', 'invalidAmount'],
  ])(`${input.type} refuses %s`, (value, code) => {
    expect(listErrors(input, { [field]: value })).toEqual([`${field}: ${code}`]);
  });
});

describe.each<[string, CalcInput]>([
  ['averageExtras', TERMINATION],
  ['finalMonthExtras', TERMINATION],
  ['thirteenthAdvance', TERMINATION],
  ['alimony', TERMINATION],
  ['salaryAdvance', TERMINATION],
  ['payrollLoan', TERMINATION],
  ['otherDeductions', TERMINATION],
  ['alimony', NET_SALARY],
  ['otherDeductions', NET_SALARY],
  ['averageExtras', VACATION],
  ['averageExtras', THIRTEENTH],
  ['firstInstallmentPaid', THIRTEENTH],
])('amount %s', (field, input) => {
  test.each([
    ['0.00', []],
    ['-0.01', [`${field}: amountNegative`]],
    ['1000000.01', [`${field}: amountTooHigh`]],
  ])(`in ${input.type}, %s gives %j`, (value, expected) => {
    expect(listErrors(input, { [field]: value })).toEqual(expected);
  });
});

test.each<[object, string[], CalcInput]>([
  [{ fgtsBalance: '100000000.00' }, [], TERMINATION],
  [{ fgtsBalance: '100000000.01' }, ['fgtsBalance: amountTooHigh'], TERMINATION],
  [{ reason: 'retirement' }, ['reason: invalidOption'], TERMINATION],
  [{ hazardPercent: 30 }, ['hazardPercent: invalidOption'], TERMINATION],
  [{ hireDate: '2024-02-30' }, ['hireDate: invalidDate'], TERMINATION],
  [{ hireDate: '1939-12-31' }, ['hireDate: hireDateTooEarly'], TERMINATION],
  [{ hireDate: '2026-06-15' }, [], TERMINATION],
  [{ hireDate: '2026-06-16', endDate: '2026-06-16' }, ['hireDate: hireDateInFuture'], TERMINATION],
  [{ endDate: '2024-03-14' }, ['endDate: endDateBeforeHireDate'], TERMINATION],
  [{ hireDate: '2020-01-01', endDate: '2024-02-01' }, [], TERMINATION],
  [{ hireDate: '2020-01-01', endDate: '2024-01-31' }, ['endDate: dateBeforeTables'], TERMINATION],
  [{ endDate: '2026-09-13' }, [], TERMINATION],
  [{ endDate: '2026-09-14' }, ['endDate: endDateTooLate'], TERMINATION],
  [{ hireDate: '2025-06-15', accruedVacationPeriods: 1 }, [], TERMINATION],
  [
    { hireDate: '2025-06-16', accruedVacationPeriods: 1 },
    ['accruedVacationPeriods: tooManyVacationPeriods'],
    TERMINATION,
  ],
  [{ usedVacationDays: 1 }, ['usedVacationDays: usedDaysWithoutPeriod'], TERMINATION],
  [{ paymentDate: '2026-06-15' }, [], TERMINATION],
  [{ paymentDate: '2026-06-14' }, ['paymentDate: paymentBeforeEndDate'], TERMINATION],
  [{ isThirteenthPaid: true }, ['isThirteenthPaid: thirteenthPaidOutsideDecember'], TERMINATION],
  [{ isThirteenthPaid: true, endDate: '2025-12-20' }, [], TERMINATION],
  [{ fixedTermPlannedEnd: undefined }, ['fixedTermPlannedEnd: required'], EARLY_END],
  [
    { fixedTermPlannedEnd: '2026-06-15' },
    ['fixedTermPlannedEnd: plannedEndNotAfterEndDate'],
    EARLY_END,
  ],
  [{ fixedTermPlannedEnd: '2028-04-17' }, [], EARLY_END],
  [{ fixedTermPlannedEnd: '2028-04-18' }, ['fixedTermPlannedEnd: plannedEndTooLate'], EARLY_END],
  [{ last3Salaries: [] }, ['last3Salaries.0: required'], UNEMPLOYMENT],
  [
    { last3Salaries: ['1.00', undefined, '0'] },
    ['last3Salaries.1: required', 'last3Salaries.2: amountNotPositive'],
    UNEMPLOYMENT,
  ],
  [{ last3Salaries: ['1', '1', '1', '1'] }, ['last3Salaries: tooManySalaries'], UNEMPLOYMENT],
  [{ referenceDate: '2024-01-31' }, ['referenceDate: dateBeforeTables'], NET_SALARY],
  [{ referenceDate: undefined, tableYear: 2023 }, ['referenceDate: dateBeforeTables'], NET_SALARY],
  // INSS takes R$ 248.60 of the R$ 3,000.
  [{ otherDeductions: '2751.40' }, [], NET_SALARY],
  [{ otherDeductions: '2751.41' }, ['otherDeductions: deductionsAboveSalary'], NET_SALARY],
  [{ alimony: '2751.41' }, ['alimony: deductionsAboveSalary'], NET_SALARY],
  [{ firstInstallmentPaid: '3000.00' }, [], THIRTEENTH],
  [
    { firstInstallmentPaid: '3000.01' },
    ['firstInstallmentPaid: firstInstallmentTooHigh'],
    THIRTEENTH,
  ],
  [{ hours50: '0', hours100: '400:00' }, [], OVERTIME],
  [{ hours50: '400:01' }, ['hours50: hoursTooHigh'], OVERTIME],
  [
    { hours50: '-1', hours100: '10:60' },
    ['hours50: invalidHours', 'hours100: invalidHours'],
    OVERTIME,
  ],
  [{ restDays: 7 }, ['restDays: tooManyMonthDays'], OVERTIME],
])('%j gives %j', (overrides, expected, input) => {
  expect(listErrors(input, overrides)).toEqual(expected);
});

test('each missing field is reported', () => {
  expect(
    listErrors({
      type: 'termination',
      reason: 'withoutCause',
      dependents: 0,
      accruedVacationPeriods: 0,
    }),
  ).toEqual([
    'noticeMode: required',
    'hireDate: required',
    'endDate: required',
    'monthlySalary: required',
  ]);
});

test('a cross-field rule runs while another field is missing', () => {
  expect(listErrors(TERMINATION, { monthlySalary: undefined, endDate: '2024-03-14' })).toEqual([
    'monthlySalary: required',
    'endDate: endDateBeforeHireDate',
  ]);
});

test('fields that the reason ignores cause no error', () => {
  expect(
    listErrors(TERMINATION, {
      reason: 'justCause',
      noticeMode: undefined,
      workedNoticeDays: 99,
      fixedTermPlannedEnd: '31/02',
    }),
  ).toEqual([]);
});

test('a malformed value in any field never throws', () => {
  const property = fc.property(
    calcInputArbitrary,
    fc.nat(),
    fc.anything(),
    (input, index, value) => {
      const fields = Object.keys(input);

      expect(() =>
        listErrors(input, { [String(fields[index % fields.length])]: value }),
      ).not.toThrow();
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('calculateBreakdown names the invalid field and not its value', () => {
  expect(() => calculateBreakdown({ ...OVERTIME, workingDays: 0 })).toThrow(
    'Cannot calculate input of type "overtime" (workingDays: integerOutOfRange).',
  );
});
