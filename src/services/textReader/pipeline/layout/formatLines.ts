import type { DocumentSection } from '../../../../documents';
import type { Page } from '../page';
import { type Entry, findEntries, type Value } from './findEntries';
import type { Header } from './headers';
import { isTotalLabel } from './labels';

interface Line {
  text: string;
  section?: DocumentSection;
}

const HEADINGS: Record<DocumentSection, string> = { earning: 'PROVENTOS', deduction: 'DESCONTOS' };
const TOTAL_LABELS: Record<DocumentSection, string> = {
  earning: 'Total de proventos',
  deduction: 'Total de descontos',
};
const UNREADABLE_AMOUNT = '?';
const NET_LABEL = /\bl[ií]q|a (?:receber|pagar)/i;
/** Moves the headers of a page above the top of the next one. */
const PAGE_OFFSET = 10_000;

const formatLine = (label: string, { number, section }: Value): Line => ({
  text: `${label} ${number ?? UNREADABLE_AMOUNT}`,
  section,
});

const isNetTotal = ({ label, values }: Entry): boolean =>
  values.length > 0 && isTotalLabel(label) && NET_LABEL.test(label);

/** One line per section, from its last value: any earlier one is a quantity or part of the label. */
function toLines(entry: Entry): Line[] {
  const { label } = entry;
  const values = entry.values.filter(
    (value) =>
      value === entry.values.findLast(({ section }) => !value.section || section === value.section),
  );
  const last = values.at(-1);
  if (!last) return [{ text: label }];
  if (values.length === 1 || isNetTotal(entry)) return [formatLine(label, last)];
  return values.map((value) =>
    formatLine(isTotalLabel(label) && value.section ? TOTAL_LABELS[value.section] : label, value),
  );
}

function findAllEntries(pages: Page[]): Entry[] {
  let inheritedHeaders: Header[] = [];
  return pages.flatMap((page) => {
    const { entries, headers } = findEntries(page, inheritedHeaders);
    inheritedHeaders = headers.map((header) => ({
      ...header,
      top: header.top - PAGE_OFFSET,
      bottom: header.bottom - PAGE_OFFSET,
    }));
    return entries;
  });
}

/** The lines of one statement: its fields, its earnings, its deductions, then its net total. */
function formatStatement(entries: Entry[]): string[] {
  const lines = entries.filter((entry) => !isNetTotal(entry)).flatMap(toLines);
  const getTexts = (section?: DocumentSection): string[] =>
    lines.filter((line) => line.section === section).map(({ text }) => text);
  const sectionLines = (['earning', 'deduction'] as const)
    .filter((section) => getTexts(section).length > 0)
    .flatMap((section) => [HEADINGS[section], ...getTexts(section)]);
  const netLines = entries.filter(isNetTotal).flatMap(toLines);
  return [...getTexts(undefined), ...sectionLines, ...netLines.map(({ text }) => text)];
}

/** Rebuilds the pages as "code label value" lines, with a heading before each section. */
export function formatLines(pages: Page[]): string[] {
  const entries = findAllEntries(pages);
  const firstItemIndex = entries.findIndex(
    (entry) =>
      entry.values.length > 0 &&
      !isTotalLabel(entry.label) &&
      entry.values.some(({ section }) => section),
  );
  const netIndex = entries.findIndex((entry, index) => index > firstItemIndex && isNetTotal(entry));
  const endIndex = netIndex === -1 ? entries.length : netIndex + 1;
  // What follows the net total is tax bases, a receipt or a second copy, and belongs to no section.
  const footer = entries.slice(endIndex).flatMap(toLines);
  return [...formatStatement(entries.slice(0, endIndex)), ...footer.map(({ text }) => text)];
}
