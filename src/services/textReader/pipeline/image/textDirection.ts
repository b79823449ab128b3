import { getSum } from '../collections';
import { type Box, getHeight, getWidth, transposeBox } from '../geometry';
import { groupIntoRuns } from '../groupIntoRuns';

/** Letters of a word are closer than this share of their height; lines of text are not. */
const MAX_LETTER_GAP = 0.35;
const MIN_WORD_ASPECT_RATIO = 2;
/** A longer single component is a blurred word, not a narrow letter on its side. */
const MAX_LETTER_ASPECT_RATIO = 3;

function getTotalWordWidth(glyphs: Box[]): number {
  const words = groupIntoRuns(
    glyphs,
    (word, glyph) => glyph.left - word.right < MAX_LETTER_GAP * getHeight(glyph),
  );
  return getSum(
    words
      .filter(
        (word) =>
          getWidth(word) >
          (word.items.length > 1 ? MIN_WORD_ASPECT_RATIO : MAX_LETTER_ASPECT_RATIO) *
            getHeight(word),
      )
      .map(getWidth),
  );
}

/** Whether `glyphs` form more words from top to bottom than from left to right. */
export function isTextVertical(glyphs: Box[]): boolean {
  return getTotalWordWidth(glyphs.map(transposeBox)) > getTotalWordWidth(glyphs);
}
