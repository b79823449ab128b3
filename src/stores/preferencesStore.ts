import { createStore, type StoreApi } from 'zustand';

import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  savePreferences,
  type Preferences,
} from '../services/storage/preferencesStorage';

export interface PreferencesState {
  preferences: Preferences;
  isLoaded: boolean;
  load: () => Promise<void>;
  /** Applies `changes` at once, and rejects when they could not be stored. */
  update: (changes: Partial<Preferences>) => Promise<void>;
}

export function createPreferencesStore(): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => ({
    preferences: DEFAULT_PREFERENCES,
    isLoaded: false,
    load: async () => set({ preferences: await loadPreferences(), isLoaded: true }),
    update: (changes) => {
      const preferences = { ...get().preferences, ...changes };
      set({ preferences });
      return savePreferences(preferences);
    },
  }));
}
