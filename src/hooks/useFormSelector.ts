import { useWatch } from 'react-hook-form';

import { validateInput, type ValidationError } from '../engine';
import { explainValidationError } from '../explanation';
import type { FieldName, FormValues } from '../forms/formValues';
import { readInput } from '../forms/readInput';
import { useCurrentDate } from './useCurrentDate';
import { useLanguage } from './useLanguage';

/** Derives a plain value from the enclosing form. The caller renders only when that value changes. */
export function useFormSelector<Value>(select: (values: FormValues) => Value): Value {
  return useWatch<FormValues, FormValues, Value>({ compute: select });
}

/** Derives a plain value from the current errors of the enclosing form. */
export function useErrorSelector<Value>(select: (errors: ValidationError[]) => Value): Value {
  const currentDate = useCurrentDate();
  return useFormSelector((values) => select(validateInput(readInput(values), currentDate)));
}

/** The message for the field's current error, which another field may have caused. */
export function useFieldError(name: FieldName): string | undefined {
  const language = useLanguage();
  const error = useErrorSelector((errors) => errors.find(({ field }) => field === name) ?? null);
  return error ? explainValidationError(error, language) : undefined;
}
