import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { expect, type Page, test } from '@playwright/test';

import { generateDocument } from '../../scripts/reader/generator/generateDocument';
import { readInChromium } from '../../scripts/reader/readInChromium';
import {
  getSamplePath,
  LEGIBLE_SAMPLES,
  POOR_SAMPLE,
  readExpectedDocument,
  readSample,
} from '../../scripts/reader/samples';
import { type ExpectedDocument, scoreDocument } from '../../scripts/reader/scoreDocument';
import { parseDocumentLines } from '../../src/documents';
import { MAX_FILE_BYTES, MAX_PAGE_COUNT } from '../../src/services/textReader/limits';

const EXACT_READING = {
  missingLines: [],
  extraLines: [],
  isConfirmed: true,
  isFalselyConfirmed: false,
};

async function readAndScore(page: Page, bytes: Buffer, expected: ExpectedDocument) {
  return scoreDocument(parseDocumentLines(await readInChromium(page, bytes)), expected);
}

function recordRequests(page: Page): string[] {
  const urls: string[] = [];
  page.context().on('request', (request) => urls.push(request.url()));
  return urls;
}

test.describe('samples', () => {
  for (const name of LEGIBLE_SAMPLES) {
    test(`reads every line of ${name}`, async ({ page }) => {
      expect(await readAndScore(page, readSample(name), readExpectedDocument(name))).toEqual(
        EXACT_READING,
      );
    });
  }

  test('confirms no wrong amount in a poor photo', async ({ page }) => {
    const score = await readAndScore(
      page,
      readSample(POOR_SAMPLE),
      readExpectedDocument(POOR_SAMPLE),
    );
    expect(score.isFalselyConfirmed).toBe(false);
  });

  test('reads the contract fields of a photo', async ({ page }) => {
    const { contract } = parseDocumentLines(
      await readInChromium(page, readSample('form-a-messenger.jpg')),
    );
    expect(contract).toMatchObject({
      reason: 'withoutCause',
      hireDate: '2024-03-01',
      endDate: '2026-06-15',
      monthlyPay: '3000.00',
    });
  });

  test('reads a photo that its EXIF orientation turns upside down', async ({ page }) => {
    const name = 'statement-a-photo.jpg';
    const photo = readSample(name);
    // An APP1 segment whose only tag is Orientation = 3.
    const exif = Buffer.from(
      'ffe100224578696600004d4d002a00000008000101120003000000010003000000000000',
      'hex',
    );
    const bytes = Buffer.concat([photo.subarray(0, 2), exif, photo.subarray(2)]);
    expect(await readAndScore(page, bytes, readExpectedDocument(name))).toEqual(EXACT_READING);
  });

  test('finds no lines in a blank image', async ({ page }) => {
    expect(await readInChromium(page, await page.screenshot())).toEqual([]);
  });
});

test.describe('generated layouts', () => {
  for (let seed = 1; seed <= 12; seed++) {
    test(`reads every line of the text PDF of seed ${seed}`, async ({ browser, page }) => {
      const { bytes, expected } = await generateDocument(browser, seed, 'textPdf');
      expect(await readAndScore(page, bytes, expected)).toEqual(EXACT_READING);
    });
  }

  test('straightens the columns of a turned photo in deep shadow', async ({ browser, page }) => {
    const { bytes, expected } = await generateDocument(browser, 207603666, 'photo');

    const { missingLines } = await readAndScore(page, bytes, expected);

    expect(missingLines.length / expected.lines.length).toBeLessThan(0.2);
  });
});

test.describe('bad files', () => {
  async function expectRejection(page: Page, bytes: Buffer, code: string) {
    await expect(readInChromium(page, bytes)).rejects.toMatchObject({ code });
  }

  test('rejects a password-protected PDF', ({ page }) =>
    expectRejection(page, readSample('password.pdf'), 'passwordProtected'));

  test('rejects a truncated PDF', ({ page }) =>
    expectRejection(page, readSample('form-a.pdf').subarray(0, 2000), 'corruptFile'));

  test('rejects an image that does not decode', async ({ page }) => {
    await expectRejection(page, (await page.screenshot()).subarray(0, 30), 'corruptFile');
  });

  test('rejects a text file', ({ page }) =>
    expectRejection(page, Buffer.from('50 Saldo de Salário 1.500,00'), 'unsupportedFile'));

  test('rejects a PDF over the page limit', async ({ page }) => {
    await page.setContent('<p style="break-after: page">1,00</p>'.repeat(MAX_PAGE_COUNT + 1));
    await expectRejection(page, await page.pdf(), 'tooManyPages');
  });

  test('rejects an image over the pixel limit from its header alone', async ({ page }) => {
    const pngHeader = (await page.screenshot()).subarray(0, 24);
    pngHeader.writeUInt32BE(11_000, 16);
    pngHeader.writeUInt32BE(10_001, 20);
    await expectRejection(page, pngHeader, 'imageTooLarge');
  });
});

test.describe('requests', () => {
  test('makes no network request while it runs PDF.js and OCR', async ({ page }) => {
    const urls = recordRequests(page);
    await readInChromium(page, readSample('statement-a-jpeg2000.pdf'));
    expect(urls.filter((url) => !/^(?:file|blob|data):/.test(url))).toEqual([]);
  });

  test('does not load OCR for a text PDF', async ({ page }) => {
    const urls = recordRequests(page);
    await readInChromium(page, readSample('statement-a.pdf'));
    expect(urls.map((url) => url.split('/').at(-1))).toEqual(['page.html', 'main.js', 'pdf.js']);
  });

  test('forbids a connection even to the server of the preview', async ({ page }) => {
    await page.goto('/reader/page.html');
    await expect(page.evaluate(() => fetch('main.js'))).rejects.toThrow('Failed to fetch');
  });
});

test.describe('npm run read-document', () => {
  const runCommand = (file: string) =>
    spawnSync('npm', ['run', 'read-document', '--', file], { encoding: 'utf8' });

  test('prints only JSON', () => {
    const { lines, totals } = JSON.parse(runCommand(getSamplePath('form-a.pdf')).stdout);
    expect(lines).toContainEqual({
      rawText: '112.1 Previdência Social 38,51',
      code: '112.1',
      mappedItemId: 'inss',
      value: '38.51',
    });
    expect(totals).toEqual(readExpectedDocument('form-a.pdf').totals);
  });

  test('explains a bad file and fails', () => {
    const { status, stderr } = runCommand(getSamplePath('password.pdf'));
    expect(stderr).toContain('the PDF is password-protected');
    expect(status).toBe(1);
  });

  test('refuses a file over the size limit', () => {
    const file = test.info().outputPath('large.pdf');
    writeFileSync(file, Buffer.alloc(MAX_FILE_BYTES + 1, '%PDF-'));
    expect(runCommand(file).stderr).toContain('the file is over 25 MB');
  });
});
