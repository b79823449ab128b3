import type { TerminationReason } from '../input';
import type { LegalReferenceId } from '../legalReferences';

export interface ReasonRules {
  /** `owed` means that the worker owes the notice. */
  notice: 'full' | 'half' | 'owed' | 'none';
  hasProportionalItems: boolean;
  finePercent: number;
  withdrawalPercent: number;
  hasUnemploymentInsurance: boolean;
  /** The party that ended a fixed term early. */
  earlyEndBy?: 'employer' | 'employee';
  /** CLT art. 481: the reason that applies when the contract has an early termination clause. */
  reasonWithClause?: TerminationReason;
  legalRefs: LegalReferenceId[];
}

const DISMISSAL: ReasonRules = {
  notice: 'full',
  hasProportionalItems: true,
  finePercent: 40,
  withdrawalPercent: 100,
  hasUnemploymentInsurance: true,
  legalRefs: [],
};

const END_OF_TERM: ReasonRules = {
  notice: 'none',
  hasProportionalItems: true,
  finePercent: 0,
  withdrawalPercent: 100,
  hasUnemploymentInsurance: false,
  legalRefs: [],
};

export const REASON_RULES: Readonly<Record<TerminationReason, ReasonRules>> = {
  withoutCause: DISMISSAL,
  indirectDismissal: { ...DISMISSAL, legalRefs: ['clt:483'] },
  agreement: {
    notice: 'half',
    hasProportionalItems: true,
    finePercent: 20,
    withdrawalPercent: 80,
    hasUnemploymentInsurance: false,
    legalRefs: ['clt:484-A'],
  },
  resignation: {
    notice: 'owed',
    hasProportionalItems: true,
    finePercent: 0,
    withdrawalPercent: 0,
    hasUnemploymentInsurance: false,
    legalRefs: [],
  },
  justCause: {
    notice: 'none',
    hasProportionalItems: false,
    finePercent: 0,
    withdrawalPercent: 0,
    hasUnemploymentInsurance: false,
    legalRefs: ['clt:482'],
  },
  probationEnd: END_OF_TERM,
  fixedTermEnd: END_OF_TERM,
  fixedTermEarlyByEmployer: {
    ...DISMISSAL,
    notice: 'none',
    earlyEndBy: 'employer',
    reasonWithClause: 'withoutCause',
  },
  fixedTermEarlyByEmployee: {
    ...END_OF_TERM,
    withdrawalPercent: 0,
    earlyEndBy: 'employee',
    reasonWithClause: 'resignation',
  },
};

export function getEffectiveReason(
  reason: TerminationReason,
  hasEarlyTerminationClause: boolean | undefined,
): TerminationReason {
  return hasEarlyTerminationClause ? (REASON_RULES[reason].reasonWithClause ?? reason) : reason;
}

export function isNoticePaid({ notice }: ReasonRules): boolean {
  return notice === 'full' || notice === 'half';
}
