import type { Page } from '@playwright/test';

import { i18n } from '../../src/locales/i18n';
import { grantPro } from './billing';
import { calculateSample, getButton } from './calculators';
import { openPreview } from './preview';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** An A4 page at 200 dots per inch. */
const PHOTO_SIZE = { width: 1654, height: 2339 };

async function renderLines(page: Page, lines: string[], style: string) {
  const sheet = await page.context().newPage();
  await sheet.setContent(`<pre style="${style}">${lines.join('\n')}</pre>`);
  return sheet;
}

export async function printPdf(page: Page, lines: string[]): Promise<PickedFile> {
  const sheet = await renderLines(page, lines, 'margin: 40px; font: 14px/1.8 monospace');
  const buffer = await sheet.pdf({ format: 'A4' });
  await sheet.close();
  return { name: 'termo.pdf', mimeType: 'application/pdf', buffer };
}

/** A slightly skewed photo of `lines` on a sheet of paper that lies on a dark table. */
export async function photographLines(page: Page, lines: string[]): Promise<PickedFile> {
  const sheet = await renderLines(
    page,
    lines,
    `margin: 70px; padding: 90px; height: 2000px; font: 28px/1.9 monospace; color: #222;
     background: #e6e4df; outline: 200px solid #555; rotate: 1.2deg`,
  );
  await sheet.setViewportSize(PHOTO_SIZE);
  const buffer = await sheet.screenshot({ type: 'jpeg', scale: 'css' });
  await sheet.close();
  return { name: 'termo.jpg', mimeType: 'image/jpeg', buffer };
}

/** From a blank page to the source screen, for the worker of acceptance check 1. */
export async function openDocumentCheck(page: Page) {
  await grantPro(page);
  await openPreview(page);
  await calculateSample(page, 'termination');
  // A narrow window has the short label.
  await getButton(page, i18n.t('documentCheck:checkButton'))
    .or(getButton(page, i18n.t('documentCheck:title')))
    .click();
}

export async function pickFile(page: Page, source: 'takePhoto' | 'choosePdf', file: PickedFile) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, i18n.t(`documentCheck:source.${source}.title`)).click();
  await (await chooser).setFiles(file);
}
