import type { ValidationError, Violation } from './validationError';
import type { ValueCheck } from './valueChecks';

export interface FieldRule<Field extends string = string> {
  field: Field;
  check: ValueCheck;
  isRequired: boolean;
}

export function requireField<Field extends string>(
  field: Field,
  check: ValueCheck,
): FieldRule<Field> {
  return { field, check, isRequired: true };
}

export function allowField<Field extends string>(
  field: Field,
  check: ValueCheck,
): FieldRule<Field> {
  return { field, check, isRequired: false };
}

export function checkField(
  { check, isRequired }: FieldRule,
  value: unknown,
): Violation | undefined {
  if (value !== undefined) return check(value);
  return isRequired ? { code: 'required', params: {} } : undefined;
}

export function checkFields<Field extends string>(
  input: Partial<Record<Field, unknown>>,
  rules: readonly FieldRule<Field>[],
): ValidationError[] {
  const errors: ValidationError[] = [];
  for (const rule of rules) {
    const violation = checkField(rule, input[rule.field]);
    if (violation) errors.push({ field: rule.field, ...violation });
  }
  return errors;
}

/** Cross-field rules read this copy, so each runs exactly when its own fields are valid. */
export function omitInvalidFields<Input extends object>(
  input: Input,
  errors: readonly ValidationError[],
): Partial<Input> {
  if (errors.length === 0) return input;
  const validEntries = Object.entries(input).filter(([key]) =>
    errors.every(({ field }) => field !== key),
  );
  return Object.fromEntries(validEntries) as Partial<Input>;
}
