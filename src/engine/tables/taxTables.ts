import type { DecimalString, IsoDate } from '../input';

interface TableSource {
  /** The act that set the figures, as it is cited. */
  label: string;
  url: string;
}

export interface IncomeTaxReductionRule {
  fullExemptUpTo: DecimalString;
  maximumReduction: DecimalString;
  phaseOutUpTo: DecimalString;
  phaseOutConstant: DecimalString;
  phaseOutRate: DecimalString;
  /** Display text. It is never evaluated. */
  formula: string;
  source: TableSource;
}

/** The figures of one period. Brackets are in ascending order, and a rate of 7.5% is `"0.075"`. */
export interface TaxTables {
  year: number;
  /** The year and the period's number within it, such as `"2025.2"`. */
  version: string;
  validFrom: IsoDate;
  validUntil: IsoDate;
  minimumWage: DecimalString;
  inssBrackets: { upTo: DecimalString; rate: DecimalString }[];
  familyAllowance: { quota: DecimalString; payLimit: DecimalString };
  /** `upTo` is null in the last bracket. */
  irBrackets: { upTo: DecimalString | null; rate: DecimalString; deduct: DecimalString }[];
  irDependentDeduction: DecimalString;
  irSimplifiedDiscount: DecimalString;
  irReductionRule: IncomeTaxReductionRule | null;
  /** Before this date, the previous period's unemployment figures apply. */
  unemploymentValidFrom: IsoDate;
  unemploymentBrackets: { upTo: DecimalString; rate: DecimalString; fixed: DecimalString }[];
  unemploymentCeiling: DecimalString;
  sources: { minimumWage: TableSource; inss: TableSource; incomeTax: TableSource };
}
