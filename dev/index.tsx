import { registerRootComponent } from 'expo';

import { createApp } from '../src/App';
import { createTextReader } from '../src/services/textReader/createTextReader';
import { fetchDocumentFile } from './fetchDocumentFile';

registerRootComponent(
  createApp({
    getCurrentDate: () => new Date(),
    ...createTextReader(fetchDocumentFile),
  }),
);
