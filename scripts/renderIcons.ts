/** Renders the app icons and the splash image in assets/ from assets/seal.svg. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import appConfig from '../app.config';
import { getChromiumLaunchOptions } from './chromium';

interface IconSpec {
  fileName: string;
  sizeInPixels: number;
  /** The width of the seal as a percentage of the image. */
  sealPercent: number;
  /** Transparent when absent. */
  backgroundColor?: string;
}

const { primaryColor } = appConfig;

// Android masks the outer third of an adaptive icon and of a splash image.
const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', sizeInPixels: 1024, sealPercent: 70, backgroundColor: primaryColor },
  { fileName: 'favicon.png', sizeInPixels: 96, sealPercent: 80, backgroundColor: primaryColor },
  { fileName: 'adaptive-icon.png', sizeInPixels: 1024, sealPercent: 48 },
  { fileName: 'adaptive-icon-monochrome.png', sizeInPixels: 1024, sealPercent: 48 },
  { fileName: 'splash-icon.png', sizeInPixels: 1024, sealPercent: 90 },
];

async function renderIcons(): Promise<void> {
  const sealSvg = readFileSync('assets/seal.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { fileName, sizeInPixels, sealPercent, backgroundColor } of ICON_SPECS) {
    await page.setViewportSize({ width: sizeInPixels, height: sizeInPixels });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; }
        html { background: ${backgroundColor ?? 'transparent'}; }
        svg { width: ${sealPercent}vw; }
      </style>
      ${sealSvg}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: !backgroundColor });
  }
  await browser.close();
}

void renderIcons();
