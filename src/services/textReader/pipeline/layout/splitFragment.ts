import { parseAmount } from '../amounts';
import { getHeight, getWidth } from '../geometry';
import type { Fragment } from '../page';
import { isHeaderText } from './headers';

const AMOUNT = String.raw`[-(]?(?:R\$ ?)?\d[\d.]*,\d{2}(?: ?[CDPV]\b|[-+)])?`;
/** Where one fragment holds several cells, because no rule or wide gap separates them. */
const CELL_BOUNDARY = new RegExp(
  [
    String.raw`[ .·_]*[.·_]{4,}[ .:·_]*`,
    String.raw`(?<!R\$) (?=${AMOUNT}(?: ${AMOUNT})*$)`,
    String.raw`(?<=^${AMOUNT}|: ${AMOUNT}) `,
    String.raw`(?<=:) (?=${AMOUNT} )`,
    String.raw`(?<!R\$) (?=${AMOUNT} \d{2,3}(?:\.\d)? [-\p{Lu}1])`,
    String.raw`(?<=${AMOUNT}) (?=\d{2,3}(?:\.\d)? [-\p{Lu}1])`,
  ].join('|'),
  'gu',
);
const HEADER_BOUNDARY = / (?=ref|qt|valor|provent|vencim|descont|cr[eé]dit|d[eé]bit|rubrica)/gi;
/** A number of hours looks like an amount: "Horas Extras 10,50" or "10,50 horas a 50%". */
const WORD_BEFORE_HOURS = /(?:extras?|noturno)$/i;
const WORD_AFTER_HOURS = /^(?:horas?|hs?)\b(?! ex)/i;

/** In line heights. */
const MAX_ROW_DISTANCE = 12;

function splitAtBoundaries(fragment: Fragment): Fragment[] {
  const { text, left } = fragment;
  const characterWidth = getWidth(fragment) / text.length;
  const boundaries = [...text.matchAll(isHeaderText(text) ? HEADER_BOUNDARY : CELL_BOUNDARY)];
  const starts = [0, ...boundaries.map((match) => match.index + match[0].length)];
  return starts
    .map((start, index) => {
      const end = boundaries[index]?.index ?? text.length;
      return {
        ...fragment,
        text: text.slice(start, end),
        left: left + start * characterWidth,
        right: left + end * characterWidth,
      };
    })
    .filter((part) => part.text !== '');
}

function isInValueColumn(amount: Fragment, fragments: Fragment[]): boolean {
  return fragments.some(
    (other) =>
      Math.abs(other.right - amount.right) < getHeight(amount) &&
      Math.abs(other.top - amount.top) < MAX_ROW_DISTANCE * getHeight(amount) &&
      parseAmount(other.text),
  );
}

/** Whether the boundary between two parts only cuts a number of hours out of its label. */
function cutsHours(before: Fragment, after: Fragment, fragments: Fragment[]): boolean {
  const isHours = (part: Fragment): boolean =>
    parseAmount(part.text) !== undefined && !isInValueColumn(part, fragments);
  return (
    (WORD_BEFORE_HOURS.test(before.text) && isHours(after)) ||
    (WORD_AFTER_HOURS.test(after.text) && isHours(before))
  );
}

/** Splits `fragment` into its cells, with boxes in proportion to their characters. */
export function splitFragment(fragment: Fragment, fragments: Fragment[]): Fragment[] {
  const cells: Fragment[] = [];
  for (const part of splitAtBoundaries(fragment)) {
    const previous = cells.at(-1);
    if (previous && cutsHours(previous, part, fragments)) {
      Object.assign(previous, { text: `${previous.text} ${part.text}`, right: part.right });
    } else {
      cells.push(part);
    }
  }
  return cells;
}
