/** Prints, as JSON, what the app's reader and parser find in the file given as the first argument. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { parseDocumentLines } from '../src/documents';
import {
  MAX_FILE_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_PAGE_COUNT,
} from '../src/services/textReader/limits';
import { ReadError, type ReadErrorCode } from '../src/services/textReader/textReader';
import { getChromiumLaunchOptions } from './chromium';
import { readInChromium } from './reader/readInChromium';

const ERROR_MESSAGES: Record<ReadErrorCode, string> = {
  passwordProtected: 'the PDF is password-protected',
  corruptFile: 'the file is corrupt',
  unsupportedFile: 'the file is not a PDF, JPEG, PNG or WebP',
  fileTooLarge: `the file is over ${MAX_FILE_BYTES / 1024 ** 2} MB`,
  tooManyPages: `the PDF has over ${MAX_PAGE_COUNT} pages`,
  imageTooLarge: `the image is over ${MAX_IMAGE_PIXELS / 1e6} megapixels`,
  timeout: 'the reader timed out',
  cancelled: 'the read was cancelled',
  readerFailed: 'the reader failed',
};

async function printDocument(file: string | undefined): Promise<void> {
  if (!file) throw new Error('usage: npm run read-document -- FILE');
  // npm runs scripts in the project root, and gives the caller's directory as INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', file));
  if (bytes.length > MAX_FILE_BYTES) throw new ReadError('fileTooLarge');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const { lines, totals } = parseDocumentLines(
      await readInChromium(await browser.newPage(), bytes),
    );
    const printedLines = lines.map(({ rawText, code, mappedItemId, value }) => ({
      rawText,
      code,
      mappedItemId,
      value,
    }));
    console.log(JSON.stringify({ lines: printedLines, totals }, null, 2));
  } finally {
    await browser.close();
  }
}

printDocument(process.argv[2]).catch((error: Error) => {
  const message =
    error instanceof ReadError ? `${ERROR_MESSAGES[error.code]} (${error.code})` : error.message;
  console.error(`read-document: ${message}`);
  process.exitCode = 1;
});
