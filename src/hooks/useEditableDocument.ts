import { useRef, useState } from 'react';

import {
  findLineItemId,
  type LineMapping,
  type ParsedDocument,
  type ParsedLine,
} from '../documents';
import { formatMoney } from '../explanation';
import { parseMoneyText } from '../forms/moneyText';

export interface EditableLine extends Omit<ParsedLine, 'value'> {
  /** Grows in the order of the table. */
  id: number;
  /** As the user sees it. Blank when unreadable or not typed yet. */
  valueText: string;
  hasReadValue: boolean;
}

export interface EditableDocument {
  lines: EditableLine[];
  /** The document with every edit applied. */
  document: ParsedDocument;
  isEdited: boolean;
  addLines: (mappings: LineMapping[]) => void;
  changeMapping: (id: number, mapping: LineMapping) => void;
  changeValue: (line: EditableLine, valueText: string) => void;
  removeLine: (id: number) => void;
  restoreLine: (line: EditableLine) => void;
  discardTotals: () => void;
}

function toEditableLine({ value, ...line }: ParsedLine, id: number): EditableLine {
  return {
    ...line,
    id,
    hasReadValue: value !== null,
    valueText: value === null ? '' : formatMoney(value),
  };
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

export function isValueUnread({ rawText, valueText }: EditableLine): boolean {
  return rawText !== '' && valueText === '';
}

export function isValueInvalid({ valueText }: EditableLine): boolean {
  return valueText !== '' && parseMoneyText(valueText) === undefined;
}

export function useEditableDocument(readDocument: ParsedDocument): EditableDocument {
  const [initialLines] = useState(() => readDocument.lines.map(toEditableLine));
  const [lines, setLines] = useState(initialLines);
  const [totals, setTotals] = useState(readDocument.totals);
  const nextIdRef = useRef(initialLines.length);

  function updateLine(id: number, changes: Partial<EditableLine>): void {
    setLines((current) => current.map((line) => (line.id === id ? { ...line, ...changes } : line)));
  }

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
    changeMapping: updateLine,
    changeValue(line, valueText) {
      const mappedItemId = line.mappedItemId ?? (isValueUnread(line) ? findLineItemId(line) : null);
      updateLine(line.id, { valueText, mappedItemId });
    },
    removeLine: (id) => setLines((current) => current.filter((line) => line.id !== id)),
    restoreLine: (line) =>
      setLines((current) => [...current, line].sort((first, second) => first.id - second.id)),
    discardTotals: () => setTotals({}),
  };
}
