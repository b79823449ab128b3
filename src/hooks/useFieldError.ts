import { useFormErrors } from '../contexts/FormErrorsContext';
import { explainValidationError } from '../explanation';
import type { FieldName } from '../forms/formValues';
import { useLanguage } from './useLanguage';

/** The message for the field's current error, which another field may have caused. */
export function useFieldError(name: FieldName): string | undefined {
  const language = useLanguage();
  return useFormErrors((errors) => {
    const error = errors.find(({ field }) => field === name);
    return error && explainValidationError(error, language);
  });
}
