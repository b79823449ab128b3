import { type CalcInput, calculateBreakdown, type CalculatorType } from '../../src/engine';
import { type Calculation, explainBreakdown } from '../../src/explanation';
import type { Language } from '../../src/locales/languages';
import acceptance from '../fixtures/cases/acceptance.json';

/** The first acceptance case of `type`. The termination is acceptance check 1. */
export function getSampleInput(type: CalculatorType) {
  return acceptance.cases.find(({ input }) => input.type === type)?.input as CalcInput;
}

export function createCalculation(
  input: CalcInput,
  { id = 'calculation-1', language = 'pt-BR' as Language } = {},
): Calculation {
  const breakdown = calculateBreakdown(input);
  const computedAt = '2026-06-16T13:00:00.000Z';
  return {
    id,
    input,
    breakdown,
    result: explainBreakdown(breakdown, { input, language, computedAt }),
  };
}
