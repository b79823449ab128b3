import type { Fragment } from '../../../src/services/textReader/pipeline/page';
import type { Random } from '../generator/random';
import { createContext } from './degradeSheet';
import { createLineText, transcribeText, trimFinalMarks, type Vocabulary } from './lineTexts';

export interface Sheet {
  canvas: OffscreenCanvas;
  fontSize: number;
  lines: Fragment[];
}

/** Twins of Arial, Times, Courier, Calibri and Verdana. Most documents use one of these. */
const COMMON_FONTS = [
  ...['Liberation Sans', 'Liberation Sans Narrow', 'Liberation Serif', 'Liberation Mono'],
  ...['Nimbus Sans', 'Nimbus Mono PS', 'Carlito', 'DejaVu Sans', 'DejaVu Sans Mono'],
];
const OTHER_FONTS = [
  ...['DejaVu Serif', 'Nimbus Roman', 'Nimbus Sans Narrow', 'Caladea', 'C059', 'P052', 'Lato'],
  ...['URW Bookman', 'URW Gothic', 'Open Sans', 'Roboto', 'Roboto Condensed', 'Inter', 'Go'],
  ...['Courier Prime', 'Inconsolata', 'Hack', 'Go Mono', 'JetBrains Mono', 'Noto Sans Mono'],
  ...['Agave', 'Andika', 'B612', 'B612 Mono', 'CMU Sans Serif', 'CMU Typewriter Text', 'Karla'],
  ...['Clear Sans', 'Fantasque Sans Mono', 'Gentium Plus', 'Gillius ADF', 'Hermit', 'IBM 3270'],
  ...['Jura', 'League Mono', 'Linux Biolinum O', 'M PLUS 1 Code', 'Manrope', 'Monoid', 'Play'],
  ...['Noto Serif', 'Quicksand', 'Rasa', 'Switzera ADF', 'Tiresias PCfont', 'Tuffy'],
  ...['Universalis ADF Std', 'Verana Sans', 'Fira Code', 'mononoki', 'FreeMono', 'FreeSerif'],
];
/** Their flat-topped 3 reads as a 5 unless it is drawn often. */
const FLAT_THREE_FONTS = ['PT Sans', 'PT Serif', 'PT Mono', 'PT Sans Narrow'];
export const FONTS = [...COMMON_FONTS, ...OTHER_FONTS, ...FLAT_THREE_FONTS, ...FLAT_THREE_FONTS];

const WIDTH = 1200;
const HEIGHT = 520;
const MARGIN = 50;

/** Prints rows of random lines in one font, close together and sometimes in ruled cells. */
export function drawSheet(random: Random, vocabulary: Vocabulary): Sheet {
  const context = createContext(WIDTH, HEIGHT);
  const fonts = random.getBoolean(0.33) ? COMMON_FONTS : FONTS;
  const family = random.pickOne(fonts);
  const fontSize = random.getNumber(21, 32);
  const stretch = random.getNumber(0.85, 1.12);
  const shear = random.getNumber(-0.07, 0.07);
  const isRuled = random.getBoolean(0.45);
  const rowHeight = fontSize * (isRuled ? random.getNumber(1.25, 1.9) : random.getNumber(1.1, 1.6));
  const ruleWidth = fontSize * random.getNumber(0.03, 0.1);
  const ruleColor = random.pickOne(['black', 'black', '#555', '#999']);

  const lines: Fragment[] = [];
  for (let top = MARGIN; top + rowHeight < HEIGHT - MARGIN; top += rowHeight) {
    const baseline = top + rowHeight / 2 + 0.33 * fontSize;
    context.fillStyle = ruleColor;
    if (isRuled) context.fillRect(MARGIN, top, WIDTH - 2 * MARGIN, ruleWidth);
    for (let cellLeft = MARGIN; ;) {
      const text = createLineText(random, vocabulary);
      const style = random.pickOne(['', '', '', '', '', '', 'bold', 'bold', 'bold', 'italic']);
      context.font = `${random.getBoolean(0.5) ? style : ''} ${fontSize}px "${family}"`;
      const padding = fontSize * (isRuled ? random.getNumber(0.2, 0.8) : 1.2);
      const left = cellLeft + padding;
      const right = left + context.measureText(text).width * stretch;
      context.fillStyle = ruleColor;
      if (isRuled) context.fillRect(cellLeft, top, ruleWidth, rowHeight + ruleWidth);
      if (right > WIDTH - MARGIN) break;
      context.fillStyle = 'black';
      context.setTransform(stretch, random.getNumber(-0.012, 0.012), shear, 1, left, baseline);
      context.fillText(text, 0, 0);
      context.resetTransform();
      const ink = context.measureText(trimFinalMarks(text));
      lines.push({
        text: transcribeText(text),
        left: left - ink.actualBoundingBoxLeft * stretch,
        right: left + ink.actualBoundingBoxRight * stretch,
        top: baseline - ink.actualBoundingBoxAscent,
        bottom: baseline + ink.actualBoundingBoxDescent,
      });
      cellLeft = right + padding;
    }
  }
  return { canvas: context.canvas, fontSize, lines };
}
