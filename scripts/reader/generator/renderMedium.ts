import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { PAGE_HEIGHT, PAGE_WIDTH } from './pageStyle';
import { createPhotoScene } from './photoScene';
import type { Random } from './random';

export const MEDIA = ['textPdf', 'scannedPdf', 'photo', 'messengerPhoto'] as const;
export type Medium = (typeof MEDIA)[number];

const CAMERAS = {
  photo: { longSide: 4000, quality: 88 },
  messengerPhoto: { longSide: 1600, quality: 72 },
};

async function renderHtml(
  browser: Browser,
  html: string,
  options: BrowserContextOptions,
  capture: (page: Page) => Promise<Buffer>,
): Promise<Buffer> {
  const page = await browser.newPage(options);
  try {
    await page.setContent(
      `<!doctype html><meta charset="utf-8"><style>body { margin: 0 }</style>${html}`,
    );
    return await capture(page);
  } finally {
    await page.close();
  }
}

function printPdf(browser: Browser, html: string): Promise<Buffer> {
  return renderHtml(browser, html, {}, (page) => page.pdf({ format: 'A4', printBackground: true }));
}

/** The first page as a `data:` URL. On screen, page breaks do not apply, so it holds every item. */
async function capturePage(
  browser: Browser,
  html: string,
  deviceScaleFactor: number,
): Promise<string> {
  const options = { viewport: { width: PAGE_WIDTH, height: PAGE_HEIGHT }, deviceScaleFactor };
  const image = await renderHtml(browser, html, options, (page) =>
    page.screenshot({ type: 'jpeg', quality: 92 }),
  );
  return `data:image/jpeg;base64,${image.toString('base64')}`;
}

/** Prints, scans or photographs the document `html`. */
export async function renderMedium(
  browser: Browser,
  random: Random,
  html: string,
  medium: Medium,
): Promise<Buffer> {
  if (medium === 'textPdf') return printPdf(browser, html);
  if (medium === 'scannedPdf') {
    const scanUrl = await capturePage(browser, html, random.pickOne([150, 200, 300]) / 96);
    const style = `position: fixed; width: 100%; rotate: ${random.getNumber(-1.5, 1.5)}deg`;
    return printPdf(browser, `<img src="${scanUrl}" style="${style}">`);
  }
  const { longSide, quality } = CAMERAS[medium];
  const {
    html: sceneHtml,
    width,
    height,
  } = createPhotoScene(random, await capturePage(browser, html, 2.5));
  const options = {
    viewport: { width, height },
    deviceScaleFactor: longSide / Math.max(width, height),
  };
  return renderHtml(browser, sceneHtml, options, (page) =>
    page.screenshot({ type: 'jpeg', quality }),
  );
}
