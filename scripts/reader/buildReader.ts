/** Bundles the reader page into `reader/` of the public directory given as the first argument. */
import path from 'node:path';
import { buildSync } from 'esbuild';

const PIPELINE_DIRECTORY = 'src/services/textReader/pipeline';

buildSync({
  entryPoints: ['page.html', 'main.ts', 'libraries/ocr.ts', 'libraries/pdf.ts'].map((file) =>
    path.join(PIPELINE_DIRECTORY, file),
  ),
  entryNames: '[name]',
  outdir: path.join(process.argv[2] ?? 'public', 'reader'),
  bundle: true,
  minify: true,
  // Classic scripts, because a page on `file:` cannot load modules.
  format: 'iife',
  target: ['safari16.4', 'chrome110'],
  loader: { '.html': 'copy', '.wasm': 'binary', '.gz': 'base64' },
  // PDF.js uses `import.meta` only on Node.
  logOverride: { 'empty-import-meta': 'silent' },
});
