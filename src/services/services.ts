import type { ComponentType } from 'react';

import type { TextReader } from './textReader/textReader';

/** What an entry point hands to `createApp`. */
export interface Services {
  getCurrentDate: () => Date;
  textReader: TextReader;
  /** Mounted once, for the life of the app; `textReader` runs inside it. */
  TextReaderHost: ComponentType;
}
