import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { DocumentCheck } from '../documents';

/** The saved document checks of a calculation, newest first. */
export function useDocumentChecks(calculationId: string): DocumentCheck[] {
  return useStore(useStores().history, (state) => state.checksByEntryId[calculationId]) ?? [];
}
