/** Entry point of `pdf.js`: PDF.js with its JBIG2 and JPEG 2000 decoders embedded. */
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Sets `globalThis.pdfjsWorker`, so that PDF.js parses on this thread and requests no worker file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import jbig2Decoder from 'pdfjs-dist/wasm/jbig2.wasm';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm';

import { MAX_IMAGE_PIXELS } from '../../limits';

const EMBEDDED_FILES: Record<string, Uint8Array> = {
  'jbig2.wasm': jbig2Decoder,
  'openjpeg.wasm': jpeg2000Decoder,
};

class EmbeddedDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const bytes = EMBEDDED_FILES[filename];
    if (!bytes) throw new Error(`PDF.js requested "${filename}", which is not embedded`);
    // PDF.js may transfer the buffer that it receives.
    return bytes.slice();
  }
}

window.readerLibraries.pdf = {
  openDocument: (data) =>
    getDocument({
      data,
      BinaryDataFactory: EmbeddedDataFactory,
      isEvalSupported: false,
      maxImageSize: MAX_IMAGE_PIXELS,
    }).promise,
};
