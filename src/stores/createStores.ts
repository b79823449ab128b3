import type { StoreApi } from 'zustand';

import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createSnackbarStore, type SnackbarState } from './snackbarStore';

export interface Stores {
  preferences: StoreApi<PreferencesState>;
  snackbar: StoreApi<SnackbarState>;
}

/** Creates the state of one launch of the app. */
export function createStores(): Stores {
  return {
    preferences: createPreferencesStore(),
    snackbar: createSnackbarStore(),
  };
}
