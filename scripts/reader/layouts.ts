import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpectedDocument } from './scoreDocument';

export interface Layout {
  html: string;
  expected: ExpectedDocument;
}

const LAYOUT_DIRECTORY = path.resolve(__dirname, '../../test/fixtures/layouts');

const readFixture = (name: string): string =>
  readFileSync(path.join(LAYOUT_DIRECTORY, name), 'utf8');

/** Documents that were written without sight of the reader or of its generator. */
export function readLayouts(): Layout[] {
  return readdirSync(LAYOUT_DIRECTORY)
    .filter((name) => name.endsWith('.html'))
    .map((name) => ({
      html: readFixture(name),
      expected: JSON.parse(readFixture(name.replace('.html', '.expected.json'))),
    }));
}
