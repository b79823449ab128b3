import { registerRootComponent } from 'expo';
import { File } from 'expo-file-system';
import { Appearance } from 'react-native';

import { createApp } from './src/App';
import { ProBanner } from './src/components/pro/ProBanner';
import { StoreBilling } from './src/services/billing/storeBilling';
import { createDocumentFiles } from './src/services/documentFiles/createDocumentFiles';
import { deviceCopyCache } from './src/services/documentFiles/deviceCopyCache';
import { createPdfReportExporter } from './src/services/report/pdfReportExporter';
import { createTextReader } from './src/services/textReader/createTextReader';

registerRootComponent(
  createApp({
    billing: new StoreBilling(),
    AdSlot: ProBanner,
    reportExporter: createPdfReportExporter(),
    getCurrentDate: () => new Date(),
    setNativeColorScheme: Appearance.setColorScheme,
    documentFiles: createDocumentFiles(deviceCopyCache),
    ...createTextReader((uri) => new File(uri)),
  }),
);
