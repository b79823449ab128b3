import type { TFunction } from 'i18next';

import type { CalculatorType, DecimalString, IsoDate } from '../../engine';
import type { CalcResult } from '../calcResult';

export interface ReportComparisonLine {
  label: string;
  appValue: DecimalString | null;
  value: DecimalString | null;
  difference: DecimalString;
  statusText: string;
  severity: 'loss' | 'review' | 'settled';
  note: string;
}

/** The part of a document comparison that the report prints. */
export interface ReportComparison {
  headline: { title: string; amountText: string; caption: string };
  lines: ReportComparisonLine[];
  warnings: string[];
  fgtsFine: { label: string; amount: DecimalString; note: string } | null;
}

export interface ReportContent {
  type: CalculatorType;
  /** The report is written in its language. */
  result: CalcResult;
  /** The user's name for a saved calculation. */
  label?: string;
  comparison?: ReportComparison;
  /** `result.computedAt` on the device's calendar. */
  computedDate: IsoDate;
  issueDate: IsoDate;
}

export type ReportTranslator = TFunction<['report', 'common', 'more', 'result']>;
