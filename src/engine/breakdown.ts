import type { ServiceLength } from './calendar/serviceLength';
import type { CalculatorType, DecimalString, IsoDate, TerminationReason } from './input';
import type { ItemId, ItemKind } from './itemIds';
import type { LegalReferenceId } from './legalReferences';
import type { BalanceDays, ExtraPay, ItemOperands, Remuneration } from './operands';

/** Why a termination deduction is less than its formula: nothing more was left to deduct from. */
interface DeductionCap {
  uncappedAmount: DecimalString;
  earnings: DecimalString;
  earlierDeductions: DecimalString;
}

export interface ItemOf<Id extends ItemId> {
  id: Id;
  kind: ItemKind;
  /** Whole centavos, never negative: `kind` gives the sign. */
  amount: DecimalString;
  operands: ItemOperands[Id];
  legalRefs: LegalReferenceId[];
  cap?: DeductionCap;
}

/** A union that `id` discriminates. */
export type BreakdownItem<Ids extends ItemId = ItemId> = { [Id in Ids]: ItemOf<Id> }[Ids];

export type Warning =
  | { code: 'tablesOutdated'; validUntil: IsoDate }
  | { code: 'belowMinimumWage'; minimumWage: DecimalString }
  | { code: 'probationTooLong'; contractDays: number; maximumDays: number }
  | { code: 'workedNoticeTooShort'; contractDays: number }
  | { code: 'deductionsAboveRemuneration'; remuneration: DecimalString }
  | { code: 'deductionsCapped'; uncoveredAmount: DecimalString }
  | { code: 'vacationTooShort'; minimumDays: number };

/** What a termination counted before it calculated any item. */
export interface TerminationFacts {
  /** The reason whose rules apply. An early termination clause changes it from the input's. */
  effectiveReason: TerminationReason;
  remuneration: Remuneration;
  extraPay?: ExtraPay;
  serviceLength: ServiceLength;
  completedYears: number;
  serviceMonths: number;
  balanceDays: BalanceDays;
  /** The notice that the length of service earns, whether or not the reason pays it. */
  noticeDays: number;
  paidNoticeDays: number;
  /** The reason pays notice, but it was waived for a worker who has a new job. */
  isNoticeForfeited: boolean;
  projectedEnd: IsoDate;
  /** The four month counts are calendar facts: the reason decides whether they are paid. */
  thirteenthMonths: number;
  thirteenthMonthsOnNotice: number;
  vacationMonths: number;
  vacationMonthsOnNotice: number;
  completesVacationPeriod: boolean;
}

export interface TerminationDeadlines {
  payment: IsoDate;
  unemploymentRequestStart: IsoDate;
  unemploymentRequestEnd: IsoDate;
  claim: IsoDate;
}

export interface ItemTotals {
  items: BreakdownItem[];
  gross: DecimalString;
  deductions: DecimalString;
  net: DecimalString;
}

interface BreakdownBase extends ItemTotals {
  tableVersion: string;
  warnings: Warning[];
}

export interface TerminationBreakdown extends BreakdownBase {
  type: 'termination';
  /** `net` less the FGTS fine. */
  employerPayment: DecimalString;
  /** The part of `net` that goes to the FGTS account: the fine. */
  fgtsPayment: DecimalString;
  facts: TerminationFacts;
  deadlines: TerminationDeadlines;
}

export interface SimpleBreakdown extends BreakdownBase {
  type: Exclude<CalculatorType, 'termination'>;
}

/** The result of a calculation as plain JSON, with no text. */
export type Breakdown = TerminationBreakdown | SimpleBreakdown;
