import { registerRootComponent } from 'expo';

import { createApp } from './src/App';

registerRootComponent(
  createApp({
    getCurrentDate: () => new Date(),
  }),
);
