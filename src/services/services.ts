import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { Billing } from './billing/billing';
import type { DocumentFiles } from './documentFiles/documentFiles';
import type { ReportExporter } from './report/reportExporter';
import type { TextReader } from './textReader/textReader';

/** What an entry point hands to `createApp`. */
export interface Services {
  billing: Billing;
  /** The banner at the bottom of Home. A Pro user never sees it. */
  AdSlot: ComponentType;
  reportExporter: ReportExporter;
  getCurrentDate: () => Date;
  /** Themes what the system draws for the app: the date picker, the iOS keyboard and sheets. */
  setNativeColorScheme: (scheme: ColorSchemeName) => void;
  documentFiles: DocumentFiles;
  textReader: TextReader;
  /** Mounted once, for the life of the app; `textReader` runs inside it. */
  TextReaderHost: ComponentType;
}
