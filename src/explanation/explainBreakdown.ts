import type { Breakdown, CalcInput } from '../engine';
import type { Language } from '../locales/languages';
import type { CalcResult } from './calcResult';
import { createDistribution } from './distribution';
import { summarizeInput } from './inputSummary';
import { explainItem } from './items/explainItem';
import { listNextSteps } from './nextSteps';
import { listNotes } from './notes';
import { getTranslator } from './translator';
import { explainWarning } from './warnings';

interface ExplainOptions {
  /** The input that `breakdown` was calculated from. */
  input: CalcInput;
  language: Language;
  /** ISO 8601 timestamp. */
  computedAt: string;
}

/** Puts the amounts and operands of `breakdown` into words. It calculates no amount. */
export function explainBreakdown(
  breakdown: Breakdown,
  { input, language, computedAt }: ExplainOptions,
): CalcResult {
  const t = getTranslator(language);
  const items = breakdown.items.map((item) => explainItem(item, t, breakdown.type));
  return {
    language,
    inputSummary: summarizeInput(input, t),
    items,
    gross: breakdown.gross,
    deductions: breakdown.deductions,
    net: breakdown.net,
    distribution: createDistribution(breakdown, items, t),
    warnings: breakdown.warnings.map((warning) => explainWarning(warning, t)),
    notes: listNotes(breakdown, input, t),
    nextSteps:
      breakdown.type === 'termination' && input.type === 'termination'
        ? listNextSteps(breakdown, input, t)
        : [],
    tableVersion: breakdown.tableVersion,
    computedAt,
  };
}
