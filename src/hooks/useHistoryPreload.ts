import { useEffect } from 'react';

import { useStores } from '../contexts/AppContext';
import { useIsPro } from './useIsPro';

/** Loads the History entries as soon as the user is Pro, so that the tab opens without a wait. */
export function useHistoryPreload(): void {
  const { history } = useStores();
  const isPro = useIsPro();

  useEffect(() => {
    if (isPro) void history.getState().loadEntries();
  }, [history, isPro]);
}
