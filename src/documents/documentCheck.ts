import type { DecimalString } from '../engine';
import type { Language } from '../locales/languages';
import type { DocumentItemId, DocumentSection } from './documentItems';
import type { ParsedDocument } from './parsing/parsedDocument';

export const DOCUMENT_SOURCES = ['photo', 'pdf', 'manual'] as const;
export type DocumentSource = (typeof DOCUMENT_SOURCES)[number];

/** A document's lines, and where they came from. */
export interface Reading {
  source: DocumentSource;
  document: ParsedDocument;
}

export const LINE_STATUSES = ['match', 'lower', 'higher', 'missing', 'extra'] as const;
export type LineStatus = (typeof LINE_STATUSES)[number];

/** `settled`: matches or was acknowledged. `loss`: a shortfall for the worker. `review`: the rest. */
export const LINE_SEVERITIES = ['loss', 'review', 'settled'] as const;
export type LineSeverity = (typeof LINE_SEVERITIES)[number];

/** One row of a comparison: an item, a group of items, or a line that only the document has. */
export interface DocLine {
  /** Unique within its comparison. */
  id: string;
  label: string;
  /** The document's lines behind the row, one per line of text. Empty when it has none. */
  rawText: string;
  mappedItemId: DocumentItemId | null;
  section: DocumentSection;
  /** Null when the calculation has no such item. */
  appValue: DecimalString | null;
  /** The document's value. Null when the document has no such line. */
  value: DecimalString | null;
  /** `value` − `appValue`, such as `"-100.00"`. */
  difference: DecimalString;
  status: LineStatus;
  /** The text of the status chip, such as "Menor". */
  statusText: string;
  severity: LineSeverity;
  /** What to check. On a match it is empty, or says why the row counts as one. */
  note: string;
}

export interface ComparisonHeadline {
  /** For example "3 itens para conferir". */
  title: string;
  /** For example "R$ 430,00 a menos". */
  amountText: string;
  caption: string;
}

/** A finished comparison in one language. It is plain JSON, so History stores it as it is. */
export interface Comparison {
  language: Language;
  headline: ComparisonHeadline;
  /** The effect of the rows that are not settled on the worker's net. Negative is a loss. */
  netDifference: DecimalString;
  /** Problems first. */
  lines: DocLine[];
  /** Conditions that may make the comparison wrong. */
  warnings: string[];
  /** The FGTS fine, when it is due and no line of the document maps to it. */
  fgtsFine: { label: string; amount: DecimalString; note: string } | null;
}

export interface DocumentCheck extends Comparison {
  id: string;
  /** Null until the check is saved with its calculation. */
  savedCalcId: string | null;
  source: DocumentSource;
  /** ISO 8601 timestamp. */
  createdAt: string;
}
