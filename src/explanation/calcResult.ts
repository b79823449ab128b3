import type { DecimalString, IsoDate, ItemId, ItemKind } from '../engine';
import type { Language } from '../locales/languages';

export interface LegalLink {
  /** For example "CLT, art. 487". */
  label: string;
  url: string;
}

export interface ChartSegment {
  label: string;
  amount: DecimalString;
}

/** One cell per month of a proportional item. */
export interface MonthStripChart {
  type: 'monthStrip';
  months: { initial: string; isCounted: boolean }[];
  textEquivalent: string;
}

/** A bar split in proportion to the amounts of its segments. */
export interface StackedBarChart {
  type: 'stackedBar';
  segments: ChartSegment[];
  textEquivalent: string;
}

export interface ResultItem {
  id: ItemId;
  kind: ItemKind;
  label: string;
  /** A few words under the label, such as "36 dias". */
  caption: string;
  amount: DecimalString;
  /** Displayed instead of `amount`, such as "Isento". */
  amountText?: string;
  /** One step per line. Each line ends with " = " and its result. */
  formulaText: string;
  /** Why the item exists, in plain words. */
  rationale: string;
  /** The table that the item used, if any. */
  tableText?: string;
  /** The labels of `legalLinks` as one string. */
  legalRef: string;
  legalLinks: LegalLink[];
  chart?: MonthStripChart | StackedBarChart;
}

export interface NextStep {
  id: 'payment' | 'fgts' | 'unemployment' | 'documents' | 'claim';
  /** For example "Até 25/06/2026". */
  title: string;
  description: string;
  date?: IsoDate;
  legalLinks: LegalLink[];
}

/** A finished result in one language. It is plain JSON, so History stores it as it is. */
export interface CalcResult {
  language: Language;
  /** The inputs that apply, as label and display value. */
  inputSummary: { label: string; value: string }[];
  items: ResultItem[];
  gross: DecimalString;
  deductions: DecimalString;
  net: DecimalString;
  /** Where the money goes: employer and FGTS for a termination, else net pay and deductions. */
  distribution?: StackedBarChart;
  /** Conditions that may make the amounts wrong. */
  warnings: string[];
  /** Assumptions that the result states, such as "before tax". */
  notes: string[];
  /** Empty except for a termination. */
  nextSteps: NextStep[];
  tableVersion: string;
  /** ISO 8601 timestamp. */
  computedAt: string;
}
