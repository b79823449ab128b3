import {
  findItem,
  isZeroMoney,
  parseMoney,
  subtractMoney,
  ZERO_AMOUNT,
  ZERO_MONEY,
  type Money,
  type TerminationBreakdown,
} from '../../engine';
import type { LineStatus } from '../documentCheck';
import {
  DOCUMENT_ITEM_IDS,
  getItemSection,
  type DocumentItemId,
  type DocumentSection,
} from '../documentItems';
import { sumValues } from '../lineValues';
import { ABSENCE } from '../parsing/labelRules';
import { normalizeText } from '../parsing/normalizeText';
import type { LineMapping, ParsedLine } from '../parsing/parsedDocument';
import { isAbove, isMatch } from './tolerance';

/** What the calculation and the document each have for one item, group or unexpected line. */
export interface Row {
  id: string;
  itemId: DocumentItemId | null;
  section: DocumentSection;
  appAmount: Money;
  documentAmount: Money;
  lines: ParsedLine[];
}

/** Deductions that the user enters. A document usually has several, each with its own reason. */
export const ITEMIZED_DEDUCTION_IDS: readonly DocumentItemId[] = [
  'salaryAdvance',
  'payrollLoan',
  'otherDeductions',
];

/** Neither is part of what the employer's document normally pays, so neither can be missing. */
const OPTIONAL_ITEM_IDS: readonly DocumentItemId[] = ['fgtsFine', 'latePaymentFine'];

export function getStatus({ appAmount, documentAmount }: Row): LineStatus {
  if (isMatch(documentAmount, appAmount)) return 'match';
  if (isZeroMoney(documentAmount)) return 'missing';
  if (isZeroMoney(appAmount)) return 'extra';
  return isAbove(documentAmount, appAmount) ? 'higher' : 'lower';
}

export function getDifference({ appAmount, documentAmount }: Row): Money {
  return subtractMoney(documentAmount, appAmount);
}

/** What `amount` adds to the worker's net in `section`. */
export function toNetAmount(amount: Money, section: DocumentSection): Money {
  return section === 'earning' ? amount : subtractMoney(ZERO_MONEY, amount);
}

function createItemRow(itemId: DocumentItemId, appAmount: Money, lines: ParsedLine[]): Row {
  const section = getItemSection(itemId);
  return { id: itemId, itemId, section, appAmount, documentAmount: sumValues(lines), lines };
}

/** The id depends on the content, so that an acknowledgement ends when its line is edited. */
function createLineRow(line: ParsedLine, index: number): Row {
  return {
    id: `line:${index}:${line.value}`,
    itemId: line.mappedItemId,
    section: line.section,
    appAmount: ZERO_MONEY,
    documentAmount: sumValues([line]),
    lines: [line],
  };
}

/** The lines that are summed into the row of `itemId`. Any other line gets a row of its own. */
function selectItemLines(
  itemId: DocumentItemId,
  appAmount: Money,
  lines: ParsedLine[],
): ParsedLine[] {
  const itemLines = lines.filter(({ mappedItemId }) => mappedItemId === itemId);
  if (!ITEMIZED_DEDUCTION_IDS.includes(itemId)) return itemLines;
  if (isZeroMoney(appAmount)) return [];
  const enteredLine = itemLines.find((line) => isMatch(sumValues([line]), appAmount));
  return enteredLine ? [enteredLine] : itemLines;
}

export function createRows(breakdown: TerminationBreakdown, allLines: ParsedLine[]): Row[] {
  const lines = allLines.filter(({ value }) => value !== null && value !== ZERO_AMOUNT);
  const itemRows = DOCUMENT_ITEM_IDS.flatMap((itemId) => {
    const appAmount = parseMoney(findItem(breakdown.items, itemId)?.amount ?? ZERO_AMOUNT);
    const itemLines = selectItemLines(itemId, appAmount, lines);
    const isExpected = !isZeroMoney(appAmount) && !OPTIONAL_ITEM_IDS.includes(itemId);
    return isExpected || itemLines.length > 0 ? createItemRow(itemId, appAmount, itemLines) : [];
  });
  const summedLines = itemRows.flatMap((row) => row.lines);
  const lineRows = lines.filter((line) => !summedLines.includes(line)).map(createLineRow);
  return [...itemRows, ...lineRows];
}

export function sumDocumentItems(lines: ParsedLine[], itemIds: readonly DocumentItemId[]): Money {
  return sumValues(
    lines.filter(({ mappedItemId }) => mappedItemId && itemIds.includes(mappedItemId)),
  );
}

export function hasLabel({ rawText }: ParsedLine, pattern: RegExp): boolean {
  return pattern.test(normalizeText(rawText));
}

export function isAbsenceDeduction(line: ParsedLine): boolean {
  return line.section === 'deduction' && hasLabel(line, ABSENCE);
}

/** The items that a correct document lists. */
export function listExpectedMappings(breakdown: TerminationBreakdown): LineMapping[] {
  return createRows(breakdown, []).map(({ itemId, section }) => ({
    mappedItemId: itemId,
    section,
  }));
}
