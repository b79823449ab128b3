import {
  isZeroMoney,
  subtractMoney,
  toDecimalString,
  type DecimalString,
  type Money,
} from '../../engine';
import type { DocumentSection } from '../documentItems';
import { sumValues } from '../lineValues';
import type { DocumentTotals, ParsedLine } from './parsedDocument';

export interface TotalMismatch {
  total: keyof DocumentTotals;
  statedAmount: DecimalString;
  /** What the lines add up to. */
  summedAmount: DecimalString;
}

export interface TotalsCheck {
  /** `unverified`: nothing disagrees, but the totals that were read do not cover both sections. */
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
  const mismatches = (['gross', 'deductions', 'net'] as const).flatMap((total) => {
    const statedAmount = totals[total];
    const summedAmount = toDecimalString(sums[total]);
    return statedAmount === undefined || statedAmount === summedAmount
      ? []
      : [{ total, statedAmount, summedAmount }];
  });
  if (mismatches.length > 0) return { status: 'mismatch', mismatches };
  const coversBothSections = Boolean(totals.net ?? (totals.gross && totals.deductions));
  return {
    status: coversBothSections && !isZeroMoney(gross) ? 'confirmed' : 'unverified',
    mismatches,
  };
}
