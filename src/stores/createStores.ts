import type { StoreApi } from 'zustand';

import type { Services } from '../services/services';
import { createDraftsStore, type DraftsState } from './draftsStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createSnackbarStore, type SnackbarState } from './snackbarStore';

export interface Stores {
  drafts: StoreApi<DraftsState>;
  entitlement: StoreApi<EntitlementState>;
  preferences: StoreApi<PreferencesState>;
  snackbar: StoreApi<SnackbarState>;
}

/** Creates the state of one launch of the app. */
export function createStores(services: Services): Stores {
  return {
    drafts: createDraftsStore(),
    entitlement: createEntitlementStore(services),
    preferences: createPreferencesStore(),
    snackbar: createSnackbarStore(),
  };
}
