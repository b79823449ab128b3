import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpectedDocument } from './scoreDocument';

const SAMPLE_DIRECTORY = path.resolve(__dirname, '../../test/fixtures/documents');

export const LEGIBLE_SAMPLES = [
  'form-a.pdf',
  'form-b.pdf',
  'statement-a.pdf',
  'form-b-jbig2.pdf',
  'statement-a-jpeg2000.pdf',
  'form-b-good.jpg',
  'form-a-typical.jpg',
  'form-a-messenger.jpg',
  'form-b-rotated.jpg',
  'statement-a-photo.jpg',
];
/** Dark and out of focus: the reader may miss lines, but must not confirm a wrong amount. */
export const POOR_SAMPLE = 'form-a-poor.jpg';

export const getSamplePath = (name: string): string => path.join(SAMPLE_DIRECTORY, name);
export const readSample = (name: string): Buffer => readFileSync(getSamplePath(name));

/** `form-a.pdf` and `form-a-typical.jpg` both expect `form-a.expected.json`. */
export function readExpectedDocument(name: string): ExpectedDocument {
  return JSON.parse(readSample(name.replace(/^(\w+-\w).*/, '$1.expected.json')).toString());
}
