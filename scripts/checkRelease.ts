/** Checks the phone bundles that `npm run export:release` wrote: their size and their sources. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/release/_expo/static/js';
const MAX_BUNDLE_BYTES = 5_000_000;

/** Development code, and the reader's engines, which only the WebView loads. */
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.|^\/node_modules\/(tesseract\.js|pdfjs-dist)/;

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `No Hermes bundle in ${directory}`);
  const bundlePath = path.join(directory, bundleName);

  const { size } = statSync(bundlePath);
  assert(size <= MAX_BUNDLE_BYTES, `${bundlePath} has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(sources.includes('/src/App.tsx'), `${bundlePath}.map does not list /src/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(forbiddenSources, [], `${bundlePath} holds sources that must not ship`);

  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} source files`);
}

checkBundle('android');
checkBundle('ios');
