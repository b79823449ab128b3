import type { IsoDate } from '../input';
import {
  validateNetSalary,
  validateOvertime,
  validateThirteenth,
  validateUnemployment,
  validateVacation,
} from './validateCalculators';
import { validateTermination } from './validateTermination';
import type { PartialCalcInput, ValidationError } from './validationError';

/**
 * Returns every error of `input`, and never throws. Without `currentDate`, it skips the two rules
 * that limit dates in the future.
 */
export function validateInput(input: PartialCalcInput, currentDate?: IsoDate): ValidationError[] {
  switch (input.type) {
    case 'termination':
      return validateTermination(input, currentDate);
    case 'unemployment':
      return validateUnemployment(input);
    case 'net':
      return validateNetSalary(input);
    case 'vacation':
      return validateVacation(input);
    case 'thirteenth':
      return validateThirteenth(input);
    case 'overtime':
      return validateOvertime(input);
    default:
      return [{ field: 'type', code: 'invalidOption', params: {} }];
  }
}

export function assertValidInput(input: PartialCalcInput, currentDate?: IsoDate): void {
  const errors = validateInput(input, currentDate);
  if (errors.length === 0) return;
  // The message names no value, because an error can reach a crash log.
  const details = errors.map(({ field, code }) => `${field}: ${code}`).join(', ');
  throw new RangeError(`Cannot calculate input of type "${input.type}" (${details}).`);
}
