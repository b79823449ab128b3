import { checkTotals } from './checkTotals';
import { findContractFields } from './contractFields';
import { mapRows, type MappedRow } from './mapRows';
import { splitPairs } from './pairs';
import type { DocumentTotals, ParsedDocument, ParsedLine } from './parsedDocument';
import { findNameWords, maskUnknownWords, redactLabel } from './personalData';
import { findTableRows } from './tableRows';

/** Two equal rows of one table are both real. With a total between them, the page is repeated. */
function isRepetition(row: MappedRow, earlierRow: MappedRow): boolean {
  if (row.section !== earlierRow.section) return false;
  if (row.precedingTotalCount <= earlierRow.precedingTotalCount) return false;
  return (
    (row.code === earlierRow.code && row.label === earlierRow.label) ||
    (row.value === earlierRow.value && row.mappedItemId === earlierRow.mappedItemId)
  );
}

function toParsedLine(row: MappedRow, nameWords: Set<string>): ParsedLine {
  const { text, amountWords, code, mappedItemId, value, section } = row;
  const redactedLabel = redactLabel(text, nameWords);
  // The user needs the words of an unmapped label to choose its item. `createDocLine` masks them.
  const label = mappedItemId === null ? redactedLabel : maskUnknownWords(redactedLabel);
  const rawText = [label, ...amountWords].join(' ').trim();
  return { rawText, code, mappedItemId, value, section };
}

/** A statement may list the FGTS fine for information only: its totals then add up without it. */
function omitInformativeFine(lines: ParsedLine[], totals: DocumentTotals): ParsedLine[] {
  const otherLines = lines.filter(({ mappedItemId }) => mappedItemId !== 'fgtsFine');
  return checkTotals(otherLines, totals).status === 'confirmed' ? otherLines : lines;
}

/**
 * Parses the text of a termination form or payroll statement. Only the rows of its money tables,
 * its totals and its contract fields are returned: no name, tax ID or address.
 */
export function parseDocumentLines(textLines: string[]): ParsedDocument {
  const pairs = splitPairs(textLines);
  const { rows, totals } = findTableRows(pairs);
  const nameWords = findNameWords(textLines);
  const lines = mapRows(rows)
    .filter((row, _, allRows) => !allRows.some((earlierRow) => isRepetition(row, earlierRow)))
    .map((row) => toParsedLine(row, nameWords));
  const otherPairs = pairs.filter((pair) => !rows.some((row) => row.text === pair.text));
  return {
    lines: omitInformativeFine(lines, totals),
    totals,
    contract: findContractFields(textLines, otherPairs),
  };
}
