/**
 * Trains the reader's OCR model, and overwrites the bundled one. It needs Tesseract 5's training
 * tools and the fonts of `drawSheet.ts`. An argument under 1 shortens the run by that factor.
 */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { LINE_HEIGHT } from '../../../src/services/textReader/pipeline/ocr/lineImage';
import { convertToFloat } from './convertToFloat';
import { FONTS } from './drawSheet';
import { createVocabulary, listPreferredWords, type Vocabulary } from './lineTexts';
import { writeTrainingFiles } from './writeTrainingFiles';

const BASE_MODEL_PATH = require.resolve('@tesseract.js-data/por/4.0.0_best_int/por.traineddata.gz');
const MODEL_PATH = 'src/services/textReader/pipeline/libraries/payroll.traineddata.gz';
/** Keeps the base model's first six layers, and replaces its last LSTM with one a third as wide. */
const NEW_LAYERS = ['--append_index', '5', '--net_spec', '[Lfx128O1c1]'];
const STAGES = [
  { learningRate: 0.001, lineCount: 50_000 },
  { learningRate: 0.0004, lineCount: 120_000 },
  { learningRate: 0.00025, lineCount: 90_000 },
  { learningRate: 0.00008, lineCount: 60_000 },
  { learningRate: 0.00002, lineCount: 30_000 },
];
const LINES_PER_FILE = 4000;

const workDirectory = mkdtempSync(path.join(tmpdir(), 'reader-model-'));
const getPath = (name: string): string => path.join(workDirectory, name);

function runTool(command: string, ...args: string[]): void {
  execFileSync(command, args, { cwd: workDirectory, stdio: 'inherit' });
}

function rewriteFile(name: string, convert: (content: Buffer) => Buffer | string): void {
  writeFileSync(getPath(name), convert(readFileSync(getPath(name))));
}

/** Chromium would draw a missing font as another, with no error. */
function assertFontsInstalled(): void {
  const missingFonts = FONTS.filter((font) => execFileSync('fc-list', [font]).length === 0);
  if (missingFonts.length > 0) throw new Error(`Fonts not installed: ${missingFonts.join(', ')}`);
}

/** Writes `base.traineddata`, whose dictionary holds only payroll words. */
function prepareBaseModel(): Vocabulary {
  writeFileSync(getPath('por.traineddata'), gunzipSync(readFileSync(BASE_MODEL_PATH)));
  runTool('combine_tessdata', '-u', 'por.traineddata', 'base.');
  runTool('dawg2wordlist', 'base.lstm-unicharset', 'base.lstm-word-dawg', 'words.txt');
  const vocabulary = createVocabulary(readFileSync(getPath('words.txt'), 'utf8').split('\n'));

  writeFileSync(getPath('words.txt'), listPreferredWords(vocabulary).join('\n'));
  runTool('wordlist2dawg', 'words.txt', 'base.lstm-word-dawg', 'base.lstm-unicharset');
  rewriteFile('base.lstm', (network) => convertToFloat(network, LINE_HEIGHT));
  // The output layer is trained anew, so two unused characters can give way to needed ones.
  rewriteFile('base.lstm-unicharset', (characters) =>
    characters.toString().replaceAll('£', '§').replaceAll('€', 'ª'),
  );
  runTool('combine_tessdata', 'base.');
  return vocabulary;
}

async function trainModel(lengthFactor: number): Promise<void> {
  assertFontsInstalled();
  const vocabulary = prepareBaseModel();
  let checkpoint = 'base.lstm';
  let firstFileIndex = 0;
  for (const [index, stage] of STAGES.entries()) {
    const lineCount = Math.ceil(stage.lineCount * lengthFactor);
    const fileIndexes = Array.from(
      { length: Math.ceil(lineCount / LINES_PER_FILE) },
      (_, offset) => firstFileIndex + offset,
    );
    const filePaths = await writeTrainingFiles(vocabulary, fileIndexes, workDirectory);
    writeFileSync(getPath('files.txt'), filePaths.join('\n'));
    runTool(
      'lstmtraining',
      ...['--traineddata', 'base.traineddata', '--continue_from', checkpoint],
      ...(index === 0 ? NEW_LAYERS : ['--reset_learning_rate']),
      ...['--learning_rate', String(stage.learningRate), '--max_iterations', String(lineCount)],
      ...['--train_listfile', 'files.txt', '--model_output', `stage${index}`],
    );
    checkpoint = `stage${index}_checkpoint`;
    firstFileIndex += fileIndexes.length;
  }
  runTool(
    'lstmtraining',
    ...['--stop_training', '--convert_to_int', '--traineddata', 'base.traineddata'],
    ...['--continue_from', checkpoint, '--model_output', 'payroll.traineddata'],
  );
  writeFileSync(MODEL_PATH, gzipSync(readFileSync(getPath('payroll.traineddata')), { level: 9 }));
  rmSync(workDirectory, { recursive: true });
}

void trainModel(Number(process.argv[2] ?? 1));
