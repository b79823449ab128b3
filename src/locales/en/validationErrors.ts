import type { validationErrors as portuguese } from '../pt-BR/validationErrors';
import type { Translation } from '../translation';

export const validationErrors: Translation<typeof portuguese> = {
  required: 'Fill in this field.',
  invalidAmount: 'Enter the amount in digits only, such as 3.000,00.',
  invalidDate: 'Check the date. Use day, month and year, such as 15/03/2024.',
  invalidHours: 'Enter the hours as 10, 10,5 or 10:30.',
  invalidOption: 'Choose one of the options.',
  amountNotPositive: 'The salary must be above zero.',
  amountNegative: 'The amount cannot be negative.',
  amountTooHigh: 'The amount can be at most {{maximum}}.',
  integerOutOfRange: 'Use a whole number from {{minimum}} to {{maximum}}.',
  hoursTooHigh: 'Enter at most {{maximum}} hours for the month.',
  tooManySalaries: 'Enter at most {{maximum}} salaries.',
  dateBeforeTables: 'The app only calculates dates from {{minimum}} on.',
  hireDateTooEarly: 'Check the year: the hire date must be {{minimum}} or later.',
  hireDateInFuture: 'The hire date cannot be after today.',
  endDateBeforeHireDate: 'The last day cannot be before the hire date ({{hireDate}}).',
  endDateTooLate: 'The last day can be up to {{maximum}}, {{dayCount}} days from now.',
  tooManyVacationPeriods_zero: 'Vacation accrues only after a year with the employer.',
  tooManyVacationPeriods_one:
    'With these dates, you can have at most {{count}} accrued vacation period.',
  tooManyVacationPeriods_other:
    'With these dates, you can have at most {{count}} accrued vacation periods.',
  usedDaysWithoutPeriod: 'Enter days already taken only if you have an accrued vacation period.',
  plannedEndNotAfterEndDate: 'The planned end must be after the last day ({{endDate}}).',
  plannedEndTooLate: 'A fixed term lasts at most two years: until {{maximum}}.',
  paymentBeforeEndDate: 'The payment cannot be before the last day ({{endDate}}).',
  thirteenthPaidOutsideDecember:
    'This option is only for leaving in December. In other months, enter what you got as an advance.',
  deductionsAboveSalary: 'With INSS and tax, the deductions exceed the salary by {{excess}}.',
  firstInstallmentTooHigh:
    'The first installment cannot exceed the whole 13th salary ({{maximum}}).',
  tooManyMonthDays: 'Working days and rest days together cannot exceed {{maximum}}.',
};
