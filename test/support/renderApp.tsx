import { renderAsync, screen } from '@testing-library/react-native';

import { AdPlaceholder } from '../../dev/AdPlaceholder';
import { FakeBilling } from '../../dev/billing.fake';
import { createApp } from '../../src/App';
import type { Services } from '../../src/services/services';
import { createFakeDocumentFiles } from './documentFiles.fake';
import { createFakeTextReader } from './textReader.fake';

/** The day after the end date of the acceptance checks. */
const TEST_DATE = new Date(2026, 5, 16, 10);

/** Launches the app on Home. Stored data outlives it, so a second call reopens the app. */
export async function renderApp(overrides: Partial<Services> = {}) {
  const App = createApp({
    billing: new FakeBilling(),
    AdSlot: AdPlaceholder,
    reportExporter: { exportReport: jest.fn() },
    getCurrentDate: () => TEST_DATE,
    setNativeColorScheme: jest.fn(),
    documentFiles: createFakeDocumentFiles(),
    textReader: createFakeTextReader(),
    TextReaderHost: () => null,
    ...overrides,
  });
  await renderAsync(<App />);
  await screen.findByRole('heading', { name: /Quanto você tem a receber|How much are you owed/ });
}

/** Launches the app for a user whose store account owns Pro. */
export function renderProApp(overrides: Partial<Services> = {}) {
  return renderApp({ billing: new FakeBilling({ ownership: 'owned' }), ...overrides });
}
