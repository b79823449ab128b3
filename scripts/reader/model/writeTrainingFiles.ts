import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';

import { getChromiumLaunchOptions } from '../../chromium';
import { createRandom } from '../generator/random';
import { encodeLines, type TrainingLine } from './encodeLines';
import type { Vocabulary } from './lineTexts';

const SHEETS_PER_FILE = 100;

/** The lines of a sheet share a font and a blur, and training takes each file in order. */
function shuffleLines(lines: TrainingLine[], seed: number): TrainingLine[] {
  const random = createRandom(seed);
  return lines
    .map((line) => ({ line, key: random.getNumber(0, 1) }))
    .sort((first, second) => first.key - second.key)
    .map(({ line }) => line);
}

/** Writes a file of about 4,000 lines for each of `fileIndexes`, and returns their paths. */
export async function writeTrainingFiles(
  vocabulary: Vocabulary,
  fileIndexes: number[],
  outputDirectory: string,
): Promise<string[]> {
  const entryPoints = [path.join(__dirname, 'trainingLines.ts')];
  const [bundle] = buildSync({ entryPoints, bundle: true, write: false }).outputFiles;
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  await page.addScriptTag({ content: bundle?.text });
  await page.evaluate((value) => void (window.vocabulary = value), vocabulary);

  const filePaths: string[] = [];
  for (const fileIndex of fileIndexes) {
    const lines: TrainingLine[] = [];
    for (let sheetIndex = 0; sheetIndex < SHEETS_PER_FILE; sheetIndex++) {
      const seed = fileIndex * SHEETS_PER_FILE + sheetIndex;
      lines.push(...(await page.evaluate((value) => window.createTrainingLines(value), seed)));
    }
    const filePath = path.join(outputDirectory, `${fileIndex}.lstmf`);
    writeFileSync(filePath, encodeLines(shuffleLines(lines, fileIndex)));
    filePaths.push(filePath);
  }
  await browser.close();
  return filePaths;
}
