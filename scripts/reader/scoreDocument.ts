import { isDeepStrictEqual } from 'node:util';

import {
  checkTotals,
  type DocumentTotals,
  type ParsedDocument,
  type ParsedLine,
} from '../../src/documents';

/** A line matches when it has every property given here. */
export type ExpectedLine = Partial<ParsedLine>;

export interface ExpectedDocument {
  lines: ExpectedLine[];
  totals: DocumentTotals;
}

export interface Score {
  missingLines: ExpectedLine[];
  extraLines: ParsedLine[];
  isConfirmed: boolean;
  /** The totals confirmed the reading, although an amount or a total is wrong. */
  isFalselyConfirmed: boolean;
}

const getSortedValues = (lines: ExpectedLine[]): unknown[] =>
  lines.map(({ value }) => value).sort();

export function scoreDocument(
  { lines, totals }: ParsedDocument,
  expected: ExpectedDocument,
): Score {
  const extraLines = [...lines];
  const missingLines = expected.lines.filter((expectedLine) => {
    const index = extraLines.findIndex((line) =>
      isDeepStrictEqual({ ...line, ...expectedLine }, line),
    );
    if (index !== -1) extraLines.splice(index, 1);
    return index === -1;
  });
  const isConfirmed = checkTotals(lines, totals).status === 'confirmed';
  const hasExpectedAmounts =
    isDeepStrictEqual({ ...expected.totals, ...totals }, expected.totals) &&
    isDeepStrictEqual(
      getSortedValues(lines.filter(({ value }) => value)),
      getSortedValues(expected.lines),
    );
  return {
    missingLines,
    extraLines,
    isConfirmed,
    isFalselyConfirmed: isConfirmed && !hasExpectedAmounts,
  };
}
