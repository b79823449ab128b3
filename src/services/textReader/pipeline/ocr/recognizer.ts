import type { RecognizeOptions, WorkerParams } from 'tesseract.js';

import type { Raster } from '../image/raster';
import { loadLibrary } from '../libraries/loadLibrary';
import { encodePgm } from './lineImage';

export interface Reading {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** Recognizes one line of text, limited to `allowedCharacters` when they are given. */
export type RecognizeLine = (line: Raster, allowedCharacters?: string) => Promise<Reading>;

/** Each worker holds its own engine and model, so memory limits their number. */
const MAX_WORKER_COUNT = 2;

/**
 * Resolves as soon as the workers are starting, so that the caller can prepare the image meanwhile.
 * The workers end with the page.
 */
export async function createRecognizer(): Promise<RecognizeLine> {
  const { startScheduler } = await loadLibrary('ocr');
  const startup = startScheduler(Math.min(MAX_WORKER_COUNT, navigator.hardwareConcurrency));
  return async (line, allowedCharacters) => {
    // Any option makes tesseract.js save and restore every parameter, so most calls pass none.
    const options: Partial<RecognizeOptions & WorkerParams> = allowedCharacters
      ? { tessedit_char_whitelist: allowedCharacters }
      : {};
    const scheduler = await startup;
    const { data } = await scheduler.addJob('recognize', encodePgm(line), options);
    return { text: data.text.trim(), confidence: data.confidence };
  };
}
