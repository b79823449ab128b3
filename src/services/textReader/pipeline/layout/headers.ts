import type { DocumentSection } from '../../../../documents';
import { normalizeLabel } from '../../../../documents/parsing/normalizeLabel';
import { type Box, getCenterY, getHeight, getOverlapX, isOnSameLine } from '../geometry';
import type { Fragment } from '../page';

/** What a heading or a column header says about the amounts under it. */
export type HeaderRole = DocumentSection | 'reference' | 'value' | 'label';

export interface Header extends Box {
  role: HeaderRole;
}

const ROLE_PATTERNS: [HeaderRole, RegExp][] = [
  [
    'earning',
    /^(?:verbas|proventos?|vencimentos?|vencto?s?|creditos?|vantagens|rendimentos|ganhos|pagamentos|receber)$/,
  ],
  ['deduction', /^(?:deducoes|deducao|descontos?|debitos?|descontar|retencoes)$/],
  [
    'reference',
    /^(?:ref|refer|referencia|qtde?|quant|quantidade|base|aliquota|indice|qtde?\/ref)$/,
  ],
  ['value', /^(?:valor|valores|vlr|importancia)$/],
  [
    'label',
    /^(?:rubricas?|cod|codigo|descricao|discriminacao|eventos?|historico|verba|tipo|campo)$/,
  ],
];
const FILLER_WORD = /^(?:d[aeo]s?|em|rs|rescisorias|rescisao|calculo|legais|[^0-9]|\d)$/;

/** In line heights: how far from its header a differently aligned value may stand. */
const MAX_HEADER_OFFSET = 3;

function getWordRoles(text: string): (HeaderRole | undefined)[] {
  return normalizeLabel(text.replace(/[:/]/g, ' '))
    .split(' ')
    .filter((word) => !FILLER_WORD.test(word))
    .map((word) => ROLE_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0]);
}

/** Whether `text` consists only of the words that head a money table or its columns. */
export function isHeaderText(text: string): boolean {
  const roles = getWordRoles(text);
  return roles.length > 0 && roles.every(Boolean);
}

export function toHeader({ text, ...box }: Fragment): Header {
  const roles = getWordRoles(text);
  return { ...box, role: ROLE_PATTERNS.find(([role]) => roles.includes(role))?.[0] ?? 'label' };
}

/** The lowest row of `headers` above `box`, from left to right. */
function getRowAbove(headers: Header[], box: Box): Header[] {
  const above = headers.filter((header) => getCenterY(header) < box.top);
  const [lowest] = above.sort((first, second) => second.top - first.top);
  return above
    .filter((header) => lowest && isOnSameLine(header, lowest))
    .sort((first, second) => first.left - second.left);
}

/** A header governs the amounts that end between its left edge and the next header's. */
function findGoverningHeader(row: Header[], amount: Box): Header | undefined {
  return row.findLast((header) => header.left < amount.right - getHeight(amount) / 2) ?? row[0];
}

const isSection = (role?: HeaderRole): role is DocumentSection =>
  role === 'earning' || role === 'deduction';

function getSectionRow(headers: Header[], box: Box): Header[] {
  return getRowAbove(
    headers.filter(({ role }) => isSection(role)),
    box,
  );
}

export function findSection(headers: Header[], amount: Box): DocumentSection | undefined {
  const header = findGoverningHeader(getSectionRow(headers, amount), amount);
  if (!header || !isSection(header.role)) return undefined;
  // The earnings may have no title of their own, in value columns left of the deductions' title.
  const isInEarlierColumn =
    amount.right < header.left &&
    headers.some(
      (other) => other.role === 'value' && other.right < header.left && isOnSameLine(other, header),
    );
  return isInEarlierColumn ? 'earning' : header.role;
}

/** Whether `box` holds a quantity, rate or tax base rather than money paid or deducted. */
export function isInReferenceColumn(headers: Header[], box: Box): boolean {
  const maxGap = MAX_HEADER_OFFSET * getHeight(box);
  const row = getRowAbove(headers, box);
  const header = findGoverningHeader(row, box);
  if (header?.role === 'reference')
    return header !== row.at(-1) && -getOverlapX(header, box) < maxGap;
  // The column's own header may be unknown or misread, but it ends before both money columns.
  const [first, second] = row.filter(({ role }) => isSection(role));
  return (
    first !== undefined &&
    second !== undefined &&
    first.role !== second.role &&
    first.left - box.right > maxGap / 2
  );
}
