import { useRef, useState } from 'react';

import type { LineMapping, ParsedDocument, ParsedLine } from '../documents';
import { formatMoney } from '../explanation';
import { parseMoneyText } from '../forms/moneyText';

export interface EditableLine extends Omit<ParsedLine, 'value'> {
  /** Grows in the order of the table. */
  id: number;
  /** As the user sees it. Blank when unreadable or not typed yet. */
  valueText: string;
}

export interface EditableDocument {
  lines: EditableLine[];
  /** The document with every edit applied. */
  document: ParsedDocument;
  isEdited: boolean;
  addLines: (mappings: LineMapping[]) => void;
  updateLine: (id: number, changes: Partial<EditableLine>) => void;
  removeLine: (id: number) => void;
  restoreLine: (line: EditableLine) => void;
  discardTotals: () => void;
}

function toEditableLine({ value, ...line }: ParsedLine, id: number): EditableLine {
  return { ...line, id, valueText: value === null ? '' : formatMoney(value) };
}

function toParsedLine({
  rawText,
  code,
  mappedItemId,
  section,
  valueText,
}: EditableLine): ParsedLine {
  return { rawText, code, mappedItemId, section, value: parseMoneyText(valueText) ?? null };
}

export function isValueInvalid({ valueText }: EditableLine): boolean {
  return valueText !== '' && parseMoneyText(valueText) === undefined;
}

export function useEditableDocument(readDocument: ParsedDocument): EditableDocument {
  const [initialLines] = useState(() => readDocument.lines.map(toEditableLine));
  const [lines, setLines] = useState(initialLines);
  const [totals, setTotals] = useState(readDocument.totals);
  const nextIdRef = useRef(initialLines.length);
  return {
    lines,
    document: { ...readDocument, lines: lines.map(toParsedLine), totals },
    isEdited: lines !== initialLines && lines.some(({ valueText }) => valueText !== ''),
    addLines(mappings) {
      const newLines = mappings.map((mapping) =>
        toEditableLine({ ...mapping, rawText: '', code: null, value: null }, nextIdRef.current++),
      );
      setLines((current) => [...current, ...newLines]);
    },
    updateLine: (id, changes) =>
      setLines((current) =>
        current.map((line) => (line.id === id ? { ...line, ...changes } : line)),
      ),
    removeLine: (id) => setLines((current) => current.filter((line) => line.id !== id)),
    restoreLine: (line) =>
      setLines((current) => [...current, line].sort((first, second) => first.id - second.id)),
    discardTotals: () => setTotals({}),
  };
}
