import type { DocumentSection } from '../documentItems';
import { isFormCode } from './formCodes';
import { guessLabelSection } from './labelRules';
import type { Pair } from './pairs';
import { TOTAL_NAMES, type DocumentTotals } from './parsedDocument';
import { hasPersonalData } from './personalData';
import { findSectionTotals, isSubtotal, parseTotals } from './totals';

export interface TableRow extends Pair {
  /** The section of the heading above the row. `both` is a header with a column for each. */
  heading: DocumentSection | 'both' | undefined;
  /** How many total lines precede the row. */
  precedingTotalCount: number;
}

const EARNING_WORD =
  /\b(?:verbas|proventos?|vencimentos?|creditos?|vantagens|rendimentos|ganhos)\b/;
const DEDUCTION_WORD = /\b(?:deducoes|descontos?|debitos?)\b/;
const HEADING_FILLER =
  /\b(?:discriminacao|d[aeo]s?|e|rescisori[ao]s|rubricas?|valor(?:es)?|cod(?:igo)?|descricao|ref(?:erencia)?|eventos?|qtde?|quant\w*|historico|\w)\b/g;
const FOOTER_HEADING = /^(?:bases?\b|informativ|informacoes|termo de (?:quitacao|homologacao))/;
/** Amounts that are printed in or near the tables and are neither paid nor deducted. */
const INFORMATIVE_LABEL =
  /^(?:base|bc|b c|faixa|a transportar|(?:n |no |numero |deducao )?(?:de |por )?dependentes?)\b|\bbase (?:de )?(?:calc|inss|irrf|fgts)|\bsal\w* (?:de )?contr|^remuneracao|pensao.*(?:trct|fgts)|^(?!.*(?:multa|\b[24]0\b)).*\bf ?g ?t ?s\b|\b(?:recebi|declaro|importancia|quantia)\b/;
/** `base` is too short for `normalizeLabel` to correct. */
const SALARY_FIELD = /\b(?:salario|sal)(?: b\w{2,4}| mensal| atual)?:?$/;

function parseHeading({ label, code, amountWords }: Pair): TableRow['heading'] {
  const hasEarningWord = EARNING_WORD.test(label);
  const hasDeductionWord = DEDUCTION_WORD.test(label);
  if (amountWords.length > 0 || isFormCode(code ?? '')) return undefined;
  if (hasEarningWord && hasDeductionWord) return 'both';
  const otherWords = label
    .replace(HEADING_FILLER, '')
    .split(/[^a-z]+/)
    .filter((word) => word !== '' && !EARNING_WORD.test(word) && !DEDUCTION_WORD.test(word));
  if (otherWords.length > 0) return undefined;
  if (hasEarningWord) return 'earning';
  return hasDeductionWord ? 'deduction' : undefined;
}

function isMoneyRow(pair: Pair, isInsideTable: boolean): boolean {
  const { text, code, label, amountWords } = pair;
  if (amountWords.length === 0 || INFORMATIVE_LABEL.test(label)) return false;
  if (SALARY_FIELD.test(label) && !/saldo|13|decimo|inss|irrf|adiant/.test(label)) {
    return isInsideTable && !label.endsWith(':') && !hasPersonalData(text);
  }
  const leadingLabel = label.split(' ').slice(0, 3).join(' ');
  if (hasPersonalData(text)) {
    return (
      isInsideTable && (isFormCode(code ?? '') || guessLabelSection(leadingLabel) !== undefined)
    );
  }
  if (isFormCode(code ?? '') || guessLabelSection(label) !== undefined) return true;
  // After an unknown label, bare digits are a registration number, not a damaged amount.
  return isInsideTable && !/^\d+$/.test(amountWords.at(-1) ?? '');
}

/** Keeps the pairs that belong to the money tables, and collects the first value of each total. */
export function findTableRows(pairs: Pair[]): { rows: TableRow[]; totals: DocumentTotals } {
  const rows: TableRow[] = [];
  const totals: DocumentTotals = {};
  const subtotals: TableRow[] = [];
  let heading: TableRow['heading'];
  let precedingTotalCount = 0;
  let isInFooter = false;
  const pageHeaderTexts = new Set<string>();

  for (const pair of pairs) {
    const pairTotals = parseTotals(pair, heading === 'both' ? undefined : heading);
    const pairHeading = parseHeading(pair);
    // Before any row, a bare "Total" sums something else, such as the parts of the monthly pay.
    if (rows.length === 0 && pair.label === 'total') continue;
    if (isSubtotal(pair)) {
      subtotals.push({ ...pair, heading, precedingTotalCount });
    } else if (pairTotals) {
      for (const name of TOTAL_NAMES) {
        if (pairTotals[name]) totals[name] ??= pairTotals[name];
      }
      precedingTotalCount += 1;
      if ('gross' in pairTotals && heading === 'earning') heading = 'deduction';
      if ('net' in pairTotals && rows.length > 0) isInFooter = true;
    } else if (pairHeading) {
      heading = pairHeading;
      isInFooter = false;
    } else if (pair.amountWords.length === 0 && FOOTER_HEADING.test(pair.label)) {
      isInFooter = rows.length > 0;
    } else if (!isInFooter && !pageHeaderTexts.has(pair.text)) {
      const isInsideTable = heading !== undefined || rows.length > 0;
      if (isMoneyRow(pair, isInsideTable)) {
        rows.push({ ...pair, heading, precedingTotalCount });
      } else if (!isInsideTable && guessLabelSection(pair.label) === undefined) {
        // A second page repeats it inside the table, and it may hold a name beside an amount.
        pageHeaderTexts.add(pair.text);
      }
    }
  }
  return { rows, totals: { ...findSectionTotals(subtotals), ...totals } };
}
