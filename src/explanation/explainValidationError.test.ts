import type { ValidationCode, Violation } from '../engine';
import { LANGUAGES } from '../locales/languages';
import { explainValidationError } from './explainValidationError';

type Params<Code> = Extract<Violation, { code: Code }>['params'];

/** By code: its parameters, and a part of the Portuguese message. */
const CASES: { [Code in ValidationCode]: [Params<Code>, string] } = {
  required: [{}, 'Preencha'],
  invalidAmount: [{}, '3.000,00'],
  invalidDate: [{}, 'dia, mês e ano'],
  invalidHours: [{}, '10:30'],
  invalidOption: [{}, 'Escolha'],
  amountNotPositive: [{}, 'maior que zero'],
  amountNegative: [{}, 'negativo'],
  amountTooHigh: [{ maximum: '1000000.00' }, 'R$ 1.000.000,00'],
  integerOutOfRange: [{ minimum: 1, maximum: 30 }, 'de 1 a 30'],
  hoursTooHigh: [{ maximum: 400 }, '400 horas'],
  tooManySalaries: [{ maximum: 3 }, '3 salários'],
  dateBeforeTables: [{ minimum: '2024-02-01' }, '01/02/2024'],
  hireDateTooEarly: [{ minimum: '1940-01-01' }, '01/01/1940'],
  hireDateInFuture: [{}, 'depois de hoje'],
  endDateBeforeHireDate: [{ hireDate: '2024-03-15' }, '15/03/2024'],
  endDateTooLate: [{ maximum: '2026-09-13', dayCount: 90 }, '13/09/2026, daqui a 90 dias'],
  tooManyVacationPeriods: [{ maximum: 0 }, 'depois de um ano'],
  usedDaysWithoutPeriod: [{}, 'férias vencidas'],
  plannedEndNotAfterEndDate: [{ endDate: '2026-06-15' }, '15/06/2026'],
  plannedEndTooLate: [{ maximum: '2028-04-17' }, '17/04/2028'],
  paymentBeforeEndDate: [{ endDate: '2026-06-15' }, '15/06/2026'],
  thirteenthPaidOutsideDecember: [{}, 'dezembro'],
  deductionsAboveSalary: [{ excess: '12.50' }, 'R$ 12,50'],
  firstInstallmentTooHigh: [{ maximum: '3000.00' }, 'R$ 3.000,00'],
  tooManyMonthDays: [{ maximum: 31 }, '31'],
};

describe.each(Object.entries(CASES))('%s', (code, [params, expectedPart]) => {
  const error = { field: 'field', ...({ code, params } as Violation) };

  test('names its cause or limit', () => {
    expect(explainValidationError(error, 'pt-BR')).toContain(expectedPart);
  });

  test.each(LANGUAGES)('is a complete sentence in %s', (language) => {
    expect(explainValidationError(error, language)).toMatch(/^[^{}]+\.$/);
  });
});
