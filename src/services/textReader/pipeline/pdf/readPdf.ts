import type { PageViewport, PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import { MAX_PAGE_COUNT } from '../../limits';
import { ReadError } from '../../textReader';
import { getQuantile } from '../collections';
import { getHeight } from '../geometry';
import { OCR_LONG_SIDE, rasterize } from '../image/canvas';
import { getInkDensity, getInkMask } from '../image/ink';
import type { Raster } from '../image/raster';
import { findRules } from '../image/rules';
import { loadLibrary } from '../libraries/loadLibrary';
import { recognizePage } from '../ocr/recognizePage';
import { createRecognizer, type RecognizeLine } from '../ocr/recognizer';
import type { Page } from '../page';
import { joinWords } from './joinWords';
import { getScaledViewport, getTextLayer, type TextLayer } from './textLayer';

/** A scanned page may carry this much real text, as a header or a signature stamp. */
const MAX_STAMP_WORD_COUNT = 40;

function throwReadError(error: unknown): never {
  const needsPassword = error instanceof Error && error.name === 'PasswordException';
  throw new ReadError(needsPassword ? 'passwordProtected' : 'corruptFile');
}

function loadPages(pdf: PDFDocumentProxy): Promise<{ page: PDFPageProxy; layer: TextLayer }[]> {
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const page = await pdf.getPage(index + 1);
      return { page, layer: await getTextLayer(page) };
    }),
  );
}

function renderPage(page: PDFPageProxy, viewport: PageViewport): Promise<Raster> {
  return rasterize(viewport.width, viewport.height, async ({ canvas }) => {
    // The display intent waits for animation frames, which a hidden view never gets.
    await page.render({ canvas, viewport, intent: 'print' }).promise.catch(throwReadError);
    page.cleanup();
  });
}

/** Rules come from the rendered page, so it does not matter how the PDF draws them. */
async function readTextPage(page: PDFPageProxy, { viewport, words }: TextLayer): Promise<Page> {
  const mask = getInkMask(getInkDensity(await renderPage(page, viewport)));
  const rules = findRules(mask, getQuantile(words.map(getHeight), 0.5));
  return { fragments: joinWords(words, rules), rules };
}

const hasAmounts = ({ words }: TextLayer): boolean =>
  words.some(({ text }) => /\d,\d\d/.test(text));

/** Reads each page from its text layer, and starts OCR only for a page that has none to use. */
export async function readPdf(
  bytes: Uint8Array,
  onProgress: (fraction: number) => void,
): Promise<Page[]> {
  const { openDocument } = await loadLibrary('pdf');
  const pdf = await openDocument(bytes).catch(throwReadError);
  if (pdf.numPages > MAX_PAGE_COUNT) throw new ReadError('tooManyPages');
  const sources = await loadPages(pdf).catch(throwReadError);
  const isTextDocument = sources.some(({ layer }) => hasAmounts(layer));

  const pages: Page[] = [];
  let recognizeLine: RecognizeLine | undefined;
  for (const [index, { page, layer }] of sources.entries()) {
    const reportProgress = (fraction: number): void =>
      onProgress((index + fraction) / sources.length);
    if (hasAmounts(layer) || (isTextDocument && layer.words.length > MAX_STAMP_WORD_COUNT)) {
      pages.push(await readTextPage(page, layer));
    } else {
      recognizeLine ??= await createRecognizer();
      const brightness = await renderPage(page, getScaledViewport(page, OCR_LONG_SIDE));
      pages.push(await recognizePage(brightness, recognizeLine, reportProgress));
    }
    reportProgress(1);
  }
  return pages;
}
