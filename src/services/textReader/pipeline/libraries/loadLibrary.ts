import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { Scheduler } from 'tesseract.js';

interface Libraries {
  ocr: { startScheduler(workerCount: number): Promise<Scheduler> };
  pdf: { openDocument(data: Uint8Array): Promise<PDFDocumentProxy> };
}

declare global {
  interface Window {
    /** Each library's script registers itself here. */
    readerLibraries: Partial<Libraries>;
  }
}

/** Loads a library as a classic script, since a page on `file:` cannot import modules. */
export async function loadLibrary<Name extends keyof Libraries>(
  name: Name,
): Promise<Libraries[Name]> {
  window.readerLibraries ??= {};
  await new Promise((resolve) => {
    const script = document.createElement('script');
    script.src = `${name}.js`;
    script.onload = resolve;
    script.onerror = resolve;
    document.head.append(script);
  });
  const library: Partial<Libraries>[Name] = window.readerLibraries[name];
  if (!library) throw new Error(`The script "${name}.js" did not load`);
  return library;
}
