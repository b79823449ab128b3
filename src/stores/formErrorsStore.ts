import { createStore, type StoreApi } from 'zustand';

import { validateInput, type ValidationError } from '../engine';
import type { FormValues } from '../forms/formValues';
import { readInput } from '../forms/readInput';
import { toLocalIsoDate } from '../services/localDate';

export interface FormErrorsState {
  errors: ValidationError[];
  validate: (values: FormValues) => void;
}

/** The errors of one open form, so that a change is validated once and not once per field. */
export function createFormErrorsStore(
  initialValues: FormValues,
  getCurrentDate: () => Date,
): StoreApi<FormErrorsState> {
  const listErrors = (values: FormValues): ValidationError[] =>
    validateInput(readInput(values), toLocalIsoDate(getCurrentDate()));
  return createStore<FormErrorsState>((set) => ({
    errors: listErrors(initialValues),
    validate: (values) => set({ errors: listErrors(values) }),
  }));
}
