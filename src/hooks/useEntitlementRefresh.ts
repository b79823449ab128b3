import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';

/**
 * Refreshes the entitlement on launch and on every return to the foreground, since a refund sends
 * no event. Returns true once the cached entitlement is loaded.
 */
export function useEntitlementRefresh(): boolean {
  const { entitlement } = useStores();

  useEffect(() => {
    const { refreshEntitlement } = entitlement.getState();
    void refreshEntitlement();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshEntitlement();
    });
    return () => subscription.remove();
  }, [entitlement]);

  return useStore(entitlement, (state) => state.isLoaded);
}
