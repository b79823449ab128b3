import { registerRootComponent } from 'expo';
import { Appearance, Platform } from 'react-native';

import { createApp } from '../src/App';
import { createDocumentFiles } from '../src/services/documentFiles/createDocumentFiles';
import { deviceCopyCache } from '../src/services/documentFiles/deviceCopyCache';
import { createPdfReportExporter } from '../src/services/report/pdfReportExporter';
import { createTextReader } from '../src/services/textReader/createTextReader';
import { AdPlaceholder } from './AdPlaceholder';
import { BillingPanel } from './BillingPanel';
import { browserCopyCache } from './browserCopyCache';
import { withCameraRefusal } from './cameraRefusal.fake';
import { fetchDocumentFile } from './fetchDocumentFile';
import { PersistentFakeBilling } from './persistentBilling.fake';
import { createBrowserReportExporter } from './reportExporter.fake';

const billing = new PersistentFakeBilling({ delayMs: 700 });
const createReportExporter = Platform.select({
  native: createPdfReportExporter,
  default: createBrowserReportExporter,
});

const App = createApp({
  billing,
  AdSlot: AdPlaceholder,
  reportExporter: createReportExporter(),
  getCurrentDate: () => new Date(),
  // react-native-web has no `Appearance.setColorScheme`.
  setNativeColorScheme: Platform.select({
    native: Appearance.setColorScheme,
    default: () => undefined,
  }),
  documentFiles: withCameraRefusal(
    createDocumentFiles(Platform.select({ native: deviceCopyCache, default: browserCopyCache })),
  ),
  ...createTextReader(fetchDocumentFile),
});

registerRootComponent(() => (
  <>
    <App />
    {/* The exported preview, which the browser tests and screenshots use, has no panel. */}
    {__DEV__ && <BillingPanel billing={billing} />}
  </>
));
