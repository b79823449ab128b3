/** Runs in Chromium: prints a sheet, degrades it, and cuts its lines out as the reader does. */
import { type Box, isOnSameLine } from '../../../src/services/textReader/pipeline/geometry';
import { rasterize } from '../../../src/services/textReader/pipeline/image/canvas';
import { getInkDensity } from '../../../src/services/textReader/pipeline/image/ink';
import { segmentPage } from '../../../src/services/textReader/pipeline/image/segmentPage';
import {
  cropLine,
  encodePgm,
  type LineStyle,
} from '../../../src/services/textReader/pipeline/ocr/lineImage';
import { createRandom, type Random } from '../generator/random';
import { degradeSheet } from './degradeSheet';
import { drawSheet } from './drawSheet';
import type { TrainingLine } from './encodeLines';
import type { Vocabulary } from './lineTexts';

declare global {
  interface Window {
    vocabulary: Vocabulary;
    createTrainingLines(seed: number): Promise<TrainingLine[]>;
  }
}

// In font sizes, at each end of a line.
/** A shorter box has lost a character. */
const MAX_SHORTFALL = 0.15;
/** A longer box holds the remains of a rule, which the model should learn to ignore. */
const MAX_EXCESS = 0.9;

function createLineStyle(random: Random): LineStyle {
  return {
    marginAbove: random.getNumber(0.12, 0.3),
    marginBelow: random.getNumber(0.27, 0.42),
    stretch: random.getNumber(1, 1.3),
    whitePoint: random.getNumber(0, 0.1),
    blackPoint: random.getNumber(0.75, 1.05),
  };
}

window.createTrainingLines = async (seed) => {
  const random = createRandom(seed);
  const { canvas, fontSize, lines } = drawSheet(random, window.vocabulary);
  const photo = await degradeSheet(random, canvas, fontSize);
  const brightness = await rasterize(photo.width, photo.height, (context) =>
    context.drawImage(photo, 0, 0),
  );
  const { density, textBoxes } = segmentPage(getInkDensity(brightness));
  const isBoxOf = (box: Box, line: Box): boolean =>
    isOnSameLine(box, line) &&
    [line.left - box.left, box.right - line.right].every(
      (excess) => excess > -MAX_SHORTFALL * fontSize && excess < MAX_EXCESS * fontSize,
    );

  const trainingLines: TrainingLine[] = [];
  for (const line of lines) {
    const box = textBoxes.find((candidate) => isBoxOf(candidate, line));
    if (!box) continue;
    const pgm = await encodePgm(cropLine(density, box, createLineStyle(random))).arrayBuffer();
    trainingLines.push({
      text: line.text,
      image: btoa(String.fromCharCode(...new Uint8Array(pgm))),
    });
  }
  return trainingLines;
};
