import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'pt-BR',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: `tsx scripts/servePreview.ts ${PREVIEW_PORT}`, port: PREVIEW_PORT },
});
