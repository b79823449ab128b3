import { DOCUMENT_SECTIONS, type DocumentSection } from '../documentItems';
import { parseAmount } from './amounts';
import type { Pair } from './pairs';
import type { DocumentTotals } from './parsedDocument';

type TotalName = keyof DocumentTotals;

const TOTAL_NAMES_BY_SECTION = { earning: 'gross', deduction: 'deductions' } as const;

const NET =
  /\bliquido\b(?! (?:de )?\S*faltas)|(?:^|total |valor |saldo )a (?:receber|pagar)|\bliq\b/;
const SUM = /^(?:valor )?(?:total|totais|tot|soma)\b|\b(?:total|totais) /;
const SECTION_NAME = /^(?:(?:valor )?bruto|proventos|vencimentos|descontos|deducoes):?$/;
const GROSS = /\bbruto\b|provent|\bvenc|credit|verbas|vantag|rendim|ganhos/;
const DEDUCTIONS = /deduc|\bdesc|debit/;
/** `Saldo de salário (líquido de faltas)` and `Total FGTS` are not totals of the document. */
const OTHER_SUBJECT = /^(?:\S{1,4} )?saldo de|pensao|faltas|quitado|fgts|\bbase\b|ferias|\bhoras\b/;

function getTotalNames({ label, amountWords }: Pair, section?: DocumentSection): TotalName[] {
  if (OTHER_SUBJECT.test(label)) return [];
  if (NET.test(label)) return ['net'];
  if (!SUM.test(label) && !(SECTION_NAME.test(label) && amountWords.length > 0)) return [];
  if (GROSS.test(label)) return ['gross'];
  if (DEDUCTIONS.test(label)) return ['deductions'];
  if (amountWords.length > 1) return ['gross', 'deductions', 'net'];
  return [TOTAL_NAMES_BY_SECTION[section ?? 'earning']];
}

/**
 * The totals that `pair` states, or null when it is not a total. An unreadable total is present
 * as undefined. A bare "Total" is the total of `section`.
 */
export function parseTotals(pair: Pair, section?: DocumentSection): DocumentTotals | null {
  const names = getTotalNames(pair, section);
  if (names.length === 0) return null;
  const amountWords = names.length === 1 ? pair.amountWords.slice(-1) : pair.amountWords;
  return Object.fromEntries(
    names
      .slice(0, amountWords.length)
      .map((name, index) => [name, parseAmount(amountWords[index] ?? '') ?? undefined]),
  );
}

export function isSubtotal({ label }: Pair): boolean {
  return /^sub ?total\b/.test(label);
}

/** The only subtotal of a section is that section's total. */
export function findSectionTotals(
  subtotals: (Pair & { heading: DocumentSection | 'both' | undefined })[],
): DocumentTotals {
  const totals: DocumentTotals = {};
  for (const section of DOCUMENT_SECTIONS) {
    const [subtotal, ...otherSubtotals] = subtotals.filter(({ heading }) => heading === section);
    const amount = parseAmount(subtotal?.amountWords.at(-1) ?? '');
    if (amount && otherSubtotals.length === 0) totals[TOTAL_NAMES_BY_SECTION[section]] = amount;
  }
  return totals;
}
