import type { Breakdown, TerminationBreakdown } from './breakdown';
import { calculateNetSalary } from './calculators/netSalary';
import { calculateOvertime } from './calculators/overtime';
import { calculateThirteenth } from './calculators/thirteenth';
import { calculateUnemployment } from './calculators/unemployment';
import { calculateVacation } from './calculators/vacation';
import type { CalcInput, TerminationInput } from './input';
import { calculateTermination } from './termination/calculateTermination';
import { assertValidInput } from './validation/validateInput';

/** Throws a `RangeError` that names the invalid fields when `validateInput` rejects `input`. */
export function calculateBreakdown(input: TerminationInput): TerminationBreakdown;
export function calculateBreakdown(input: CalcInput): Breakdown;
export function calculateBreakdown(input: CalcInput): Breakdown {
  assertValidInput(input);
  switch (input.type) {
    case 'termination':
      return calculateTermination(input);
    case 'unemployment':
      return calculateUnemployment(input);
    case 'net':
      return calculateNetSalary(input);
    case 'vacation':
      return calculateVacation(input);
    case 'thirteenth':
      return calculateThirteenth(input);
    case 'overtime':
      return calculateOvertime(input);
  }
}
