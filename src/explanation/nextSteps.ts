import {
  findItem,
  REASON_RULES,
  type TerminationBreakdown,
  type TerminationInput,
} from '../engine';
import type { NextStep } from './calcResult';
import { formatDate, formatMoney } from './format';
import { createLegalLinks } from './legalLinks';
import type { Translator } from './translator';

function createPaymentStep(
  { deadlines, facts, items }: TerminationBreakdown,
  t: Translator,
): NextStep {
  const key = findItem(items, 'latePaymentFine') ? 'latePayment' : 'payment';
  return {
    id: 'payment',
    title: t.nextSteps('until', { date: formatDate(deadlines.payment) }),
    description: t.nextSteps(key, { fine: formatMoney(facts.remuneration.total) }),
    date: deadlines.payment,
    legalLinks: createLegalLinks(['clt:477:6', 'clt:477:8'], t),
  };
}

/** A withdrawal can be allowed and still have no item: its estimated amount is zero. */
function getNoWithdrawalKey(
  { facts }: TerminationBreakdown,
  input: TerminationInput,
): 'fgts.unknownAmount' | 'fgts.unavailable' {
  const isAllowed = REASON_RULES[facts.effectiveReason].withdrawalPercent > 0;
  return isAllowed && !input.hasBirthdayWithdrawal ? 'fgts.unknownAmount' : 'fgts.unavailable';
}

function createFgtsStep(
  breakdown: TerminationBreakdown,
  input: TerminationInput,
  t: Translator,
): NextStep {
  const withdrawal = findItem(breakdown.items, 'fgtsWithdrawal');
  const key = input.hasBirthdayWithdrawal ? 'fgts.birthday' : 'fgts.available';
  return {
    id: 'fgts',
    title: t.nextSteps('fgts.title'),
    description: withdrawal
      ? t.nextSteps(key, { amount: formatMoney(withdrawal.amount) })
      : t.nextSteps(getNoWithdrawalKey(breakdown, input)),
    legalLinks: createLegalLinks(withdrawal?.legalRefs ?? ['law8036:20'], t),
  };
}

/** Has a `date` only when the worker can request the insurance from the end date. */
function createUnemploymentStep(
  { deadlines, facts }: TerminationBreakdown,
  t: Translator,
): NextStep {
  const step = {
    id: 'unemployment' as const,
    title: t.nextSteps('unemployment.title'),
    legalLinks: createLegalLinks(['law7998:3'], t),
  };
  const reason = facts.effectiveReason;
  // An indirect dismissal has no request window until a court confirms it.
  if (!REASON_RULES[reason].hasUnemploymentInsurance || reason === 'indirectDismissal') {
    return { ...step, description: t.benefitTexts(`eligibility.reasons.${reason}`) };
  }
  if (facts.isNoticeForfeited) return { ...step, description: t.nextSteps('unemployment.newJob') };
  const description = t.nextSteps('unemployment.window', {
    start: formatDate(deadlines.unemploymentRequestStart),
    end: formatDate(deadlines.unemploymentRequestEnd),
  });
  return { ...step, description, date: deadlines.unemploymentRequestEnd };
}

function createDocumentsStep(t: Translator): NextStep {
  return {
    id: 'documents',
    title: t.nextSteps('documents.title'),
    description: t.nextSteps('documents.description'),
    legalLinks: [],
  };
}

function createClaimStep({ deadlines }: TerminationBreakdown, t: Translator): NextStep {
  return {
    id: 'claim',
    title: t.nextSteps('until', { date: formatDate(deadlines.claim) }),
    description: t.nextSteps('claim'),
    date: deadlines.claim,
    legalLinks: createLegalLinks(['clt:11', 'tstPrecedent:308'], t),
  };
}

export function listNextSteps(
  breakdown: TerminationBreakdown,
  input: TerminationInput,
  t: Translator,
): NextStep[] {
  return [
    createPaymentStep(breakdown, t),
    createFgtsStep(breakdown, input, t),
    createUnemploymentStep(breakdown, t),
    createDocumentsStep(t),
    createClaimStep(breakdown, t),
  ];
}
