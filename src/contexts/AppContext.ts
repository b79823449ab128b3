import { createContext, use } from 'react';

import type { Services } from '../services/services';
import type { Stores } from '../stores/createStores';

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) {
    throw new Error('AppContext is null: render this component inside createApp(services)');
  }
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
