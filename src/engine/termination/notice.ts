import { createItem, type MoneyItemOf } from '../moneyItems';
import type { TerminationInput } from '../input';
import type { LegalReferenceId } from '../legalReferences';
import { parseMoney } from '../money';
import { calculateHalfPayForDays, calculatePayForDays } from '../remuneration';
import type { TerminationContext } from './context';
import { isNoticePaid, type ReasonRules } from './reasons';

export const BASE_NOTICE_DAYS = 30;
export const NOTICE_DAYS_PER_YEAR = 3;
const MAXIMUM_NOTICE_YEARS = 20;

function countNoticeYears(completedYears: number): number {
  return Math.min(completedYears, MAXIMUM_NOTICE_YEARS);
}

/** Lei 12.506 art. 1: 30 days plus 3 per completed year, at most 90. */
export function calculateNoticeDays(completedYears: number): number {
  return BASE_NOTICE_DAYS + NOTICE_DAYS_PER_YEAR * countNoticeYears(completedYears);
}

/** Only 30 days can be worked (TST case law); the days above them are always paid. */
function countWorkedNoticeDays(input: TerminationInput): number {
  return input.noticeMode === 'worked' ? BASE_NOTICE_DAYS : (input.workedNoticeDays ?? 0);
}

/** Súmula 276 TST: a waived notice is still paid, unless the worker has a new job. */
export function isNoticeForfeited(input: Partial<TerminationInput>, rules: ReasonRules): boolean {
  return isNoticePaid(rules) && input.noticeMode === 'waived' && input.hasNewJob === true;
}

export function countPaidNoticeDays(
  input: TerminationInput,
  rules: ReasonRules,
  noticeDays: number,
): number {
  if (!isNoticePaid(rules) || isNoticeForfeited(input, rules)) return 0;
  return noticeDays - countWorkedNoticeDays(input);
}

/** CLT art. 487 §1: paid notice counts as time of service. */
export function countProjectedDays(rules: ReasonRules, paidNoticeDays: number): number {
  return rules.notice === 'half' ? Math.floor(paidNoticeDays / 2) : paidNoticeDays;
}

/** CLT art. 487; half under an agreement (art. 484-A). */
export function calculateNoticePay({
  input,
  facts,
  monthlyPay,
  rules,
}: TerminationContext): MoneyItemOf<'noticePay'> | undefined {
  const { remuneration, completedYears, noticeDays, paidNoticeDays } = facts;
  if (paidNoticeDays === 0) return undefined;
  const isHalved = rules.notice === 'half';
  const calculatePay = isHalved ? calculateHalfPayForDays : calculatePayForDays;
  const legalRefs: LegalReferenceId[] = ['clt:487', 'law12506:1', ...rules.legalRefs];
  if (input.noticeMode === 'waived') legalRefs.push('tstPrecedent:276');
  return createItem(
    'noticePay',
    'earning',
    calculatePay(monthlyPay, paidNoticeDays),
    {
      remuneration,
      mode: input.noticeMode,
      completedYears,
      countedYears: countNoticeYears(completedYears),
      noticeDays,
      workedDays: countWorkedNoticeDays(input),
      paidDays: paidNoticeDays,
      isHalved,
    },
    legalRefs,
  );
}

/** CLT art. 487 §2: the employer may deduct the notice that a resigning worker did not serve. */
export function calculateNoticeDeduction({
  input,
  facts,
  rules,
}: TerminationContext): MoneyItemOf<'noticeDeduction'> | undefined {
  if (rules.notice !== 'owed' || input.isNoticeDeducted === false) return undefined;
  const { salary } = facts.remuneration;
  const workedDays = countWorkedNoticeDays(input);
  const unservedDays = BASE_NOTICE_DAYS - workedDays;
  return createItem(
    'noticeDeduction',
    'deduction',
    calculatePayForDays(parseMoney(salary), unservedDays),
    { salary, workedDays, unservedDays },
    ['clt:487:2'],
  );
}
