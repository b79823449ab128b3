import type { ValidationError } from '../engine';
import type { Language } from '../locales/languages';
import { formatDate, formatMoney } from './format';
import { getTranslator } from './translator';

/** One sentence to show under `error.field`. */
export function explainValidationError(
  { code, params }: ValidationError,
  language: Language,
): string {
  const translate = getTranslator(language).validationErrors;
  switch (code) {
    case 'amountTooHigh':
    case 'firstInstallmentTooHigh':
      return translate(code, { maximum: formatMoney(params.maximum) });
    case 'deductionsAboveSalary':
      return translate(code, { excess: formatMoney(params.excess) });
    case 'integerOutOfRange':
      return translate(code, params);
    case 'hoursTooHigh':
    case 'tooManySalaries':
    case 'tooManyMonthDays':
      return translate(code, params);
    case 'tooManyVacationPeriods':
      return translate(code, { count: params.maximum });
    case 'dateBeforeTables':
    case 'hireDateTooEarly':
      return translate(code, { minimum: formatDate(params.minimum) });
    case 'endDateBeforeHireDate':
      return translate(code, { hireDate: formatDate(params.hireDate) });
    case 'endDateTooLate':
      return translate(code, { maximum: formatDate(params.maximum), dayCount: params.dayCount });
    case 'plannedEndTooLate':
      return translate(code, { maximum: formatDate(params.maximum) });
    case 'plannedEndNotAfterEndDate':
    case 'paymentBeforeEndDate':
      return translate(code, { endDate: formatDate(params.endDate) });
    default:
      return translate(code);
  }
}
