import { createStore, type StoreApi } from 'zustand';

import type { CalculatorType } from '../engine';
import type { FormValues } from '../forms/formValues';

export interface DraftsState {
  /** The last values of each form. They are never written to storage. */
  drafts: Partial<Record<CalculatorType, FormValues>>;
  saveDraft: (values: FormValues) => void;
}

export function createDraftsStore(): StoreApi<DraftsState> {
  return createStore<DraftsState>((set) => ({
    drafts: {},
    saveDraft: (values) => set(({ drafts }) => ({ drafts: { ...drafts, [values.type]: values } })),
  }));
}
