import { registerRootComponent } from 'expo';
import { File } from 'expo-file-system';

import { createApp } from './src/App';
import { createTextReader } from './src/services/textReader/createTextReader';

registerRootComponent(
  createApp({
    getCurrentDate: () => new Date(),
    ...createTextReader((uri) => new File(uri)),
  }),
);
