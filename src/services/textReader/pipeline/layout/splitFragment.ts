import { getWidth } from '../geometry';
import type { Fragment } from '../page';
import { isHeaderText } from './headers';

const AMOUNT = String.raw`[-(]?(?:R\$ ?)?\d[\d.]*,\d{2}(?: ?[-+)CDPV]\b|[-+)])?`;
/** Where one fragment holds several cells, because no rule or wide gap separates them. */
const CELL_BOUNDARY = new RegExp(
  [
    String.raw`[ .·_]*[.·_]{4,}[ .:·_]*`,
    String.raw`(?<!R\$) (?=${AMOUNT}(?: ${AMOUNT})*$)`,
    String.raw`(?<=^${AMOUNT}) (?=\d+(?:\.\d+)? [-\p{Lu}1]|TOTAL|VALOR)`,
    String.raw`(?<=: ${AMOUNT}) `,
    String.raw`(?<=:) (?=${AMOUNT} )`,
  ].join('|'),
  'gu',
);
const HEADER_BOUNDARY = / (?=ref|qt|valor|provent|vencim|descont|cr[eé]dit|d[eé]bit)/gi;

/** Splits `fragment` into its cells, with boxes in proportion to their characters. */
export function splitFragment(fragment: Fragment): Fragment[] {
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
