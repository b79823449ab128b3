import { compareDocument, type DocumentCheck, parseDocumentLines } from '../../src/documents';
import { type CalcInput, calculateBreakdown, type CalculatorType } from '../../src/engine';
import { type Calculation, explainBreakdown } from '../../src/explanation';
import type { Language } from '../../src/locales/languages';
import acceptance from '../fixtures/cases/acceptance.json';
import { SHORT_NOTICE_FORM_LINES } from '../fixtures/documentLines';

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

/** Compares a termination with the form of acceptance check 1 whose notice is R$ 100 short. */
export function createDocumentCheck(
  { input, breakdown, result }: Calculation,
  id = 'check-1',
): DocumentCheck {
  if (input.type !== 'termination' || breakdown.type !== 'termination') {
    throw new Error(`Expected a termination, got "${input.type}"`);
  }
  const document = parseDocumentLines(SHORT_NOTICE_FORM_LINES);
  const { language, computedAt: createdAt } = result;
  const comparison = compareDocument({ input, breakdown, document, acknowledgedIds: [], language });
  return { ...comparison, id, savedCalcId: null, source: 'pdf', createdAt };
}
