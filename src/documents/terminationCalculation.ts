import type { TerminationBreakdown, TerminationInput } from '../engine';
import type { Calculation } from '../explanation';

/** The only kind of calculation that a document is compared with. */
export interface TerminationCalculation extends Calculation {
  input: TerminationInput;
  breakdown: TerminationBreakdown;
}

export function isTerminationCalculation(
  calculation: Calculation,
): calculation is TerminationCalculation {
  return calculation.breakdown.type === 'termination';
}
