import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { HistoryEntry } from '../services/storage/historyStorage';

/** The History entry of a calculation, or `undefined` while it is not saved. */
export function useHistoryEntry(calculationId: string): HistoryEntry | undefined {
  return useStore(useStores().history, ({ entries }) =>
    entries.find(({ id }) => id === calculationId),
  );
}
