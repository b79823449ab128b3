import type { DecimalString, IsoDate, TerminationReason } from '../../engine';
import type { DocumentItemId, DocumentSection } from '../documentItems';

/** One row of a money table. */
export interface ParsedLine {
  /** The row as it was read, without personal data. */
  rawText: string;
  /** For example "112.1". */
  code: string | null;
  mappedItemId: DocumentItemId | null;
  /** Null when the amount is unreadable. */
  value: DecimalString | null;
  section: DocumentSection;
}

export type LineMapping = Pick<ParsedLine, 'mappedItemId' | 'section'>;

export const TOTAL_NAMES = ['gross', 'deductions', 'net'] as const;

export interface DocumentTotals {
  gross?: DecimalString;
  deductions?: DecimalString;
  net?: DecimalString;
}

export interface ContractFields {
  reason?: TerminationReason;
  hireDate?: IsoDate;
  noticeDate?: IsoDate;
  endDate?: IsoDate;
  /** The base salary when the document states it, else the previous month's pay. */
  monthlyPay?: DecimalString;
}

export interface ParsedDocument {
  lines: ParsedLine[];
  totals: DocumentTotals;
  contract: ContractFields;
}

export const EMPTY_DOCUMENT: ParsedDocument = { lines: [], totals: {}, contract: {} };
