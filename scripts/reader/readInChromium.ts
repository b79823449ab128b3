import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';

import type { ReaderEvent, ReadRequest } from '../../src/services/textReader/messages';
import { startReadSession } from '../../src/services/textReader/readSession';

const READER_PAGE_PATH = path.resolve(__dirname, '../../public/reader/page.html');

declare global {
  interface Window {
    handleReaderEvent(event: ReaderEvent): Promise<void>;
  }
}

/** Runs the built reader on `bytes` in a new `page`, from `file:` as a release build does. */
export async function readInChromium(page: Page, bytes: Buffer): Promise<string[]> {
  const request: ReadRequest = { base64: bytes.toString('base64') };
  await page.goto(pathToFileURL(READER_PAGE_PATH).href);
  await page.exposeFunction('handleReaderEvent', (event: ReaderEvent) =>
    session.handleEvent(event),
  );
  const session = startReadSession(request.base64, {});
  page.on('crash', () => session.fail('readerFailed'));
  const posted = page.evaluate((message) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => window.handleReaderEvent(data);
    window.postMessage(message, '*', [port2]);
  }, request);
  const [lines] = await Promise.all([session.result, posted]);
  return lines;
}
