import { calculateNetSalary } from '../calculators/netSalary';
import { calculateGrossThirteenth } from '../calculators/thirteenth';
import { getYearEnd } from '../calendar/isoDate';
import { TERMINATION_REASONS, type NetSalaryInput } from '../input';
import {
  exceedsMoney,
  isZeroMoney,
  parseMoney,
  subtractMoney,
  toDecimalString,
  ZERO_AMOUNT,
} from '../money';
import { allowField, checkField, checkFields, omitInvalidFields, requireField } from './fieldRules';
import { MAXIMUM_SALARY_COUNT } from './ranges';
import type { PartialCalcInput, ValidationError } from './validationError';
import {
  checkAmount,
  checkBoolean,
  checkHours,
  checkSalary,
  checkTableDate,
  createIntegerCheck,
  createOptionCheck,
} from './valueChecks';

type DatedInput = Exclude<PartialCalcInput, { type: 'termination' }>;
type InputOf<Type extends DatedInput['type']> = Extract<DatedInput, { type: Type }>;

const MAXIMUM_MONTH_DAYS = 31;

function checkReferenceDate({ referenceDate, tableYear }: DatedInput): ValidationError[] {
  const defaultDate = typeof tableYear === 'number' ? getYearEnd(tableYear) : undefined;
  return checkFields({ referenceDate: referenceDate ?? defaultDate }, [
    requireField('referenceDate', checkTableDate),
  ]);
}

function checkLastSalaries({ last3Salaries }: InputOf<'unemployment'>): ValidationError[] {
  const salaries =
    Array.isArray(last3Salaries) && last3Salaries.length > 0 ? last3Salaries : [undefined];
  if (salaries.length > MAXIMUM_SALARY_COUNT) {
    const params = { maximum: MAXIMUM_SALARY_COUNT };
    return [{ field: 'last3Salaries', code: 'tooManySalaries', params }];
  }
  return Array.from(salaries).flatMap((salary, index) => {
    const field = `last3Salaries.${index}`;
    const violation = checkField(requireField(field, checkSalary), salary);
    return violation ? [{ field, ...violation }] : [];
  });
}

export function validateUnemployment(input: InputOf<'unemployment'>): ValidationError[] {
  return [
    ...checkLastSalaries(input),
    ...checkFields(input, [
      requireField('monthsWorkedLast36', createIntegerCheck('monthsWorkedLast36')),
      requireField('priorRequests', createIntegerCheck('priorRequests')),
      allowField('reason', createOptionCheck(TERMINATION_REASONS)),
    ]),
    ...checkReferenceDate(input),
  ];
}

function checkDeductionsWithinSalary(input: NetSalaryInput): ValidationError[] {
  const deductions = parseMoney(calculateNetSalary(input).deductions);
  const salary = parseMoney(input.grossSalary);
  if (!exceedsMoney(deductions, salary)) return [];
  const field = isZeroMoney(parseMoney(input.otherDeductions)) ? 'alimony' : 'otherDeductions';
  const excess = toDecimalString(subtractMoney(deductions, salary));
  return [{ field, code: 'deductionsAboveSalary', params: { excess } }];
}

export function validateNetSalary(input: InputOf<'net'>): ValidationError[] {
  const dateErrors = checkReferenceDate(input);
  const errors = checkFields(input, [
    requireField('grossSalary', checkSalary),
    requireField('dependents', createIntegerCheck('dependents')),
    requireField('otherDeductions', checkAmount),
    requireField('alimony', checkAmount),
    allowField('familyAllowanceChildCount', createIntegerCheck('familyAllowanceChildCount')),
  ]);
  const { grossSalary, dependents, alimony, otherDeductions } = omitInvalidFields(input, errors);
  if (dateErrors.length > 0 || grossSalary === undefined || dependents === undefined) {
    return [...errors, ...dateErrors];
  }
  return [
    ...errors,
    ...checkDeductionsWithinSalary({
      type: 'net',
      // `tableYear` can be absent only when `referenceDate` is present, and then it is not read.
      tableYear: input.tableYear ?? 0,
      referenceDate: input.referenceDate,
      grossSalary,
      dependents,
      alimony: alimony ?? ZERO_AMOUNT,
      otherDeductions: otherDeductions ?? ZERO_AMOUNT,
    }),
  ];
}

export function validateVacation(input: InputOf<'vacation'>): ValidationError[] {
  return [
    ...checkFields(input, [
      requireField('monthlySalary', checkSalary),
      requireField('days', createIntegerCheck('days')),
      requireField('sellTenDays', checkBoolean),
      requireField('dependents', createIntegerCheck('dependents')),
      requireField('averageExtras', checkAmount),
    ]),
    ...checkReferenceDate(input),
  ];
}

function checkFirstInstallment(input: Partial<InputOf<'thirteenth'>>): ValidationError[] {
  const { monthlySalary, averageExtras, monthsWorked, firstInstallmentPaid } = input;
  if (!monthlySalary || !monthsWorked || !firstInstallmentPaid) return [];
  const thirteenth = calculateGrossThirteenth({ monthlySalary, averageExtras, monthsWorked });
  if (!exceedsMoney(parseMoney(firstInstallmentPaid), thirteenth.amount)) return [];
  const params = { maximum: toDecimalString(thirteenth.amount) };
  return [{ field: 'firstInstallmentPaid', code: 'firstInstallmentTooHigh', params }];
}

export function validateThirteenth(input: InputOf<'thirteenth'>): ValidationError[] {
  const errors = checkFields(input, [
    requireField('monthlySalary', checkSalary),
    requireField('monthsWorked', createIntegerCheck('monthsWorked')),
    requireField('dependents', createIntegerCheck('dependents')),
    allowField('firstInstallmentPaid', checkAmount),
    allowField('averageExtras', checkAmount),
  ]);
  const hasValidExtras = errors.every(({ field }) => field !== 'averageExtras');
  return [
    ...errors,
    ...(hasValidExtras ? checkFirstInstallment(omitInvalidFields(input, errors)) : []),
    ...checkReferenceDate(input),
  ];
}

function checkMonthDays({
  workingDays,
  restDays,
}: Partial<InputOf<'overtime'>>): ValidationError[] {
  return workingDays && restDays && workingDays + restDays > MAXIMUM_MONTH_DAYS
    ? [{ field: 'restDays', code: 'tooManyMonthDays', params: { maximum: MAXIMUM_MONTH_DAYS } }]
    : [];
}

export function validateOvertime(input: InputOf<'overtime'>): ValidationError[] {
  const errors = checkFields(input, [
    requireField('monthlySalary', checkSalary),
    requireField('monthlyHours', createIntegerCheck('monthlyHours')),
    requireField('hours50', checkHours),
    requireField('hours100', checkHours),
    requireField('workingDays', createIntegerCheck('workingDays')),
    requireField('restDays', createIntegerCheck('restDays')),
  ]);
  return [
    ...errors,
    ...checkMonthDays(omitInvalidFields(input, errors)),
    ...checkReferenceDate(input),
  ];
}
