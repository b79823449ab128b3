import type { StoreApi } from 'zustand';

import type { Services } from '../services/services';
import { createDraftsStore, type DraftsState } from './draftsStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createHistoryStore, type HistoryState } from './historyStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createSnackbarStore, type SnackbarState } from './snackbarStore';

export interface Stores {
  drafts: StoreApi<DraftsState>;
  entitlement: StoreApi<EntitlementState>;
  history: StoreApi<HistoryState>;
  preferences: StoreApi<PreferencesState>;
  snackbar: StoreApi<SnackbarState>;
}

/** Creates the state of one launch of the app. */
export function createStores(services: Services): Stores {
  return {
    drafts: createDraftsStore(),
    entitlement: createEntitlementStore(services),
    history: createHistoryStore(services.getCurrentDate),
    preferences: createPreferencesStore(),
    snackbar: createSnackbarStore(),
  };
}
