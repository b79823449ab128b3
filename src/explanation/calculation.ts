import type { Breakdown, CalcInput } from '../engine';
import type { CalcResult } from './calcResult';

/** One input with its amounts and their explanation, as plain JSON. */
export interface Calculation {
  id: string;
  input: CalcInput;
  breakdown: Breakdown;
  result: CalcResult;
}
