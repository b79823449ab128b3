import { ZERO_AMOUNT } from '../../engine';
import type { DocumentItemId, DocumentSection } from '../documentItems';
import { hasDeductionSign, parseAmount } from './amounts';
import { getFormItemId, getFormSection, isFormCode, repairFormCode } from './formCodes';
import { findLabelRule, guessLabelSection, isDeductionLabel } from './labelRules';
import { splitPairs } from './pairs';
import type { ParsedLine } from './parsedDocument';
import type { TableRow } from './tableRows';

export type MappedRow = TableRow & Omit<ParsedLine, 'rawText'>;

/** A payroll statement has codes of its own, which can collide with those of the form. */
function usesFormCodes(rows: TableRow[]): boolean {
  const votes = rows.flatMap(({ code, label }) => {
    if (code === null || guessLabelSection(label) === undefined) return [];
    const formCode = repairFormCode(code);
    if (!isFormCode(formCode)) return [false];
    if (code.includes('.')) return [true];
    const labelItemId = findLabelRule(label, getFormSection(formCode))?.itemId;
    const codeItemId = getFormItemId(formCode);
    return codeItemId === null ? [] : [labelItemId === codeItemId];
  });
  return votes.filter(Boolean).length * 2 >= votes.length;
}

/** The last amount is the value; any before it is a reference, or the other section's zero. */
function selectAmount({ amountWords, heading }: TableRow): {
  value: ParsedLine['value'];
  section?: DocumentSection;
} {
  const [last = null, previous] = amountWords.map(parseAmount).reverse();
  if (heading === 'both' && last === ZERO_AMOUNT && previous) {
    return { value: previous, section: 'earning' };
  }
  const isInDeductionColumn =
    heading === 'both' && previous === ZERO_AMOUNT && amountWords.length > 2;
  const isDeduction = isInDeductionColumn || hasDeductionSign(amountWords.at(-1) ?? '');
  return { value: last, section: isDeduction ? 'deduction' : undefined };
}

function inferSection(row: TableRow, formCode: string | null): DocumentSection | undefined {
  if (isDeductionLabel(row.label)) return 'deduction';
  if (formCode !== null) return getFormSection(formCode);
  return row.heading === 'both' || !row.heading ? guessLabelSection(row.label) : row.heading;
}

/** A clear label wins over the code, because payroll systems reuse the form's slot numbers. */
function selectItemId(
  label: string,
  formCode: string | null,
  section: DocumentSection,
): DocumentItemId | null {
  const rule = findLabelRule(label, section);
  const codeItemId =
    formCode !== null && getFormSection(formCode) === section ? getFormItemId(formCode) : null;
  if (!rule) return codeItemId;
  return codeItemId && rule.alternatives?.includes(codeItemId) ? codeItemId : rule.itemId;
}

/** Gives each row its value, section and item. Rows worth zero are left out. */
export function mapRows(rows: TableRow[]): MappedRow[] {
  const hasFormCodes = usesFormCodes(rows);
  let previousSection: DocumentSection = 'earning';
  return rows
    .map((row) => {
      const code = hasFormCodes && row.code !== null ? repairFormCode(row.code) : row.code;
      const formCode = hasFormCodes && isFormCode(code ?? '') ? code : null;
      const { value, section: amountSection } = selectAmount(row);
      const section = amountSection ?? inferSection(row, formCode) ?? previousSection;
      const mappedItemId = value === null ? null : selectItemId(row.label, formCode, section);
      previousSection = section;
      return { ...row, code, value, section, mappedItemId };
    })
    .filter(({ value }) => value !== ZERO_AMOUNT);
}

/** The item of a line that was left unmapped because its value was unreadable. */
export function findLineItemId({
  rawText,
  section,
}: Pick<ParsedLine, 'rawText' | 'section'>): DocumentItemId | null {
  const [pair] = splitPairs([rawText]);
  return selectItemId(pair?.label ?? '', null, section);
}
