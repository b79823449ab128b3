import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { ValidationError } from '../engine';
import type { FormErrorsState } from '../stores/formErrorsStore';

export const FormErrorsContext = createContext<StoreApi<FormErrorsState> | null>(null);

/** Derives a primitive from the errors of the enclosing form. The caller renders when it changes. */
export function useFormErrors<Value extends string | boolean | undefined>(
  select: (errors: ValidationError[]) => Value,
): Value {
  const store = use(FormErrorsContext);
  if (store === null) {
    throw new Error(
      'FormErrorsContext is null: render this component inside CalculatorFormProvider',
    );
  }
  return useStore(store, ({ errors }) => select(errors));
}
