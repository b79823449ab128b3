import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { SnackbarState } from '../stores/snackbarStore';

/** Returns the function that shows a message in the app-wide snackbar. */
export function useSnackbar(): SnackbarState['show'] {
  return useStore(useStores().snackbar, (state) => state.show);
}
