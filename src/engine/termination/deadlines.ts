import type { TerminationDeadlines } from '../breakdown';
import { addDays, addYears } from '../calendar/isoDate';
import { createItem, type MoneyItemOf } from '../moneyItems';
import type { IsoDate } from '../input';
import type { TerminationContext } from './context';

/** CLT art. 477 §6. */
const PAYMENT_DAYS = 10;
const UNEMPLOYMENT_REQUEST_FIRST_DAY = 7;
const UNEMPLOYMENT_REQUEST_LAST_DAY = 120;
/** CLT art. 11. Counted from the end date, which is never later than a count from the projection. */
const CLAIM_YEARS = 2;

export function calculateDeadlines(endDate: IsoDate): TerminationDeadlines {
  return {
    payment: addDays(endDate, PAYMENT_DAYS),
    unemploymentRequestStart: addDays(endDate, UNEMPLOYMENT_REQUEST_FIRST_DAY),
    unemploymentRequestEnd: addDays(endDate, UNEMPLOYMENT_REQUEST_LAST_DAY),
    claim: addYears(endDate, CLAIM_YEARS),
  };
}

/** CLT art. 477 §8: one remuneration for paying after `deadline`. */
export function calculateLatePaymentFine(
  { input: { paymentDate }, facts: { remuneration }, monthlyPay }: TerminationContext,
  deadline: IsoDate,
): MoneyItemOf<'latePaymentFine'> | undefined {
  if (paymentDate === undefined || paymentDate <= deadline) return undefined;
  return createItem(
    'latePaymentFine',
    'info',
    monthlyPay,
    { remuneration, deadline, paymentDate },
    ['clt:477:6', 'clt:477:8'],
  );
}
