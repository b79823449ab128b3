import {
  isZeroMoney,
  subtractMoney,
  toDecimalString,
  type DecimalString,
  type Money,
} from '../../engine';
import { DOCUMENT_SECTIONS, type DocumentSection } from '../documentItems';
import { sumValues } from '../lineValues';
import { TOTAL_NAMES, type DocumentTotals, type ParsedLine } from './parsedDocument';

export interface TotalMismatch {
  total: keyof DocumentTotals;
  statedAmount: DecimalString;
  /** What the lines add up to. */
  summedAmount: DecimalString;
}

export interface TotalsCheck {
  /** `unverified`: nothing disagrees, but too few totals were read to tell. */
  status: 'confirmed' | 'mismatch' | 'unverified';
  mismatches: TotalMismatch[];
}

type SummedLine = Pick<ParsedLine, 'value' | 'section'>;

function sumSection(lines: SummedLine[], section: DocumentSection): Money {
  return sumValues(lines.filter((line) => line.section === section));
}

function hasEnoughTotals(lines: SummedLine[], totals: DocumentTotals): boolean {
  // The net alone would confirm a reading that lacks an earning and an equal deduction.
  if (TOTAL_NAMES.filter((total) => totals[total]).length < 2) return false;
  // The total of a single line repeats its digits, and OCR can misread both alike.
  const hasSingleLineSection = DOCUMENT_SECTIONS.some(
    (section) => lines.filter((line) => line.section === section).length === 1,
  );
  return totals.net !== undefined || !hasSingleLineSection;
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
  return {
    status: hasEnoughTotals(lines, totals) && !isZeroMoney(gross) ? 'confirmed' : 'unverified',
    mismatches,
  };
}
