import { renderAsync, screen } from '@testing-library/react-native';

import { createApp } from '../../src/App';
import type { Services } from '../../src/services/services';

/** The day after the end date of the acceptance checks. */
export const TEST_DATE = new Date(2026, 5, 16, 10);

/** Launches the app on Home. Stored data outlives it, so a second call reopens the app. */
export async function renderApp(overrides: Partial<Services> = {}) {
  const App = createApp({
    getCurrentDate: () => TEST_DATE,
    textReader: { read: async () => [] },
    TextReaderHost: () => null,
    ...overrides,
  });
  await renderAsync(<App />);
  await screen.findByRole('heading', { name: /Quanto você tem a receber|How much are you owed/ });
}
