import { getHeight } from '../geometry';
import { groupIntoRuns } from '../groupIntoRuns';
import { type Fragment, hasVerticalRuleBetween, type Rules } from '../page';

// Gaps are multiples of the word's height.
const MAX_WORD_GAP = 1.1;
/** A smaller gap is kerning inside a word that the PDF drew in pieces. */
const MIN_SPACE_WIDTH = 0.12;

/** Some generators print a word twice, slightly offset, to make it bold. */
function isOverprint(previous: Fragment, word: Fragment): boolean {
  return (
    previous.text === word.text && word.left - previous.left < MIN_SPACE_WIDTH * getHeight(word)
  );
}

function joinText(words: Fragment[]): string {
  return words
    .map((word, index) => {
      const previous = words[index - 1];
      if (!previous) return word.text;
      if (isOverprint(previous, word)) return '';
      const hasSpace = word.left - previous.right > MIN_SPACE_WIDTH * getHeight(word);
      return hasSpace ? ` ${word.text}` : word.text;
    })
    .join('');
}

/** Joins the words of a text layer by their coordinates; their order in the file means nothing. */
export function joinWords(words: Fragment[], rules: Rules): Fragment[] {
  // Text-mode reports draw their column borders with characters.
  const borders = words.filter((word) => /^[|│]$/.test(word.text));
  const allRules = { ...rules, vertical: [...rules.vertical, ...borders] };
  return groupIntoRuns(
    words.filter((word) => !borders.includes(word)),
    (run, word) =>
      word.left - run.right < MAX_WORD_GAP * getHeight(word) &&
      !hasVerticalRuleBetween(allRules, run.items.at(-1) ?? run, word),
  ).map(({ items, ...box }) => ({ ...box, text: joinText(items) }));
}
