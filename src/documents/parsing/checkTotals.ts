import {
  isZeroMoney,
  subtractMoney,
  toDecimalString,
  type DecimalString,
  type Money,
} from '../../engine';
import type { DocumentSection } from '../documentItems';
import { sumValues } from '../lineValues';
import { TOTAL_NAMES, type DocumentTotals, type ParsedLine } from './parsedDocument';

export interface TotalMismatch {
  total: keyof DocumentTotals;
  statedAmount: DecimalString;
  /** What the lines add up to. */
  summedAmount: DecimalString;
}

export interface TotalsCheck {
  /** `unverified`: nothing disagrees, but fewer than two of the three totals were read. */
  status: 'confirmed' | 'mismatch' | 'unverified';
  mismatches: TotalMismatch[];
}

type SummedLine = Pick<ParsedLine, 'value' | 'section'>;

function sumSection(lines: SummedLine[], section: DocumentSection): Money {
  return sumValues(lines.filter((line) => line.section === section));
}

/** Checks `lines` against the document's own totals, to the centavo. */
export function checkTotals(lines: SummedLine[], totals: DocumentTotals): TotalsCheck {
  const gross = sumSection(lines, 'earning');
  const deductions = sumSection(lines, 'deduction');
  const sums = { gross, deductions, net: subtractMoney(gross, deductions) };
  const mismatches = TOTAL_NAMES.flatMap((total) => {
    const statedAmount = totals[total];
    const summedAmount = toDecimalString(sums[total]);
    return statedAmount === undefined || statedAmount === summedAmount
      ? []
      : [{ total, statedAmount, summedAmount }];
  });
  if (mismatches.length > 0) return { status: 'mismatch', mismatches };
  // The net alone would confirm a reading that lacks an earning and an equal deduction.
  const coversBothSections = TOTAL_NAMES.filter((total) => totals[total]).length >= 2;
  return {
    status: coversBothSections && !isZeroMoney(gross) ? 'confirmed' : 'unverified',
    mismatches,
  };
}
