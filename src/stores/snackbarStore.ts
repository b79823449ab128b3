import { createStore, type StoreApi } from 'zustand';

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface SnackbarState {
  message: SnackbarMessage | null;
  show: (message: SnackbarMessage) => void;
  dismiss: () => void;
}

export function createSnackbarStore(): StoreApi<SnackbarState> {
  return createStore<SnackbarState>((set) => ({
    message: null,
    show: (message) => set({ message }),
    dismiss: () => set({ message: null }),
  }));
}
