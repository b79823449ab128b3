import { countDaysBetween } from '../calendar/isoDate';
import { createItem, type MoneyItemOf } from '../moneyItems';
import { calculateHalfPayForDays } from '../remuneration';
import type { TerminationContext } from './context';

type EarlyEndItem =
  MoneyItemOf<'earlyTerminationIndemnity'> | MoneyItemOf<'earlyTerminationLiabilityCap'>;

/**
 * Half the pay for the rest of a fixed term. The employer owes it (CLT art. 479), or may claim at
 * most that much from a worker who left (art. 480).
 */
export function calculateEarlyEndItem({
  input,
  facts: { remuneration },
  monthlyPay,
  rules,
}: TerminationContext): EarlyEndItem | undefined {
  const plannedEnd = input.fixedTermPlannedEnd;
  if (!rules.earlyEndBy || plannedEnd === undefined) return undefined;
  const remainingDays = countDaysBetween(input.endDate, plannedEnd);
  const amount = calculateHalfPayForDays(monthlyPay, remainingDays);
  const operands = { remuneration, remainingDays, plannedEnd };
  return rules.earlyEndBy === 'employer'
    ? createItem('earlyTerminationIndemnity', 'earning', amount, operands, ['clt:479'])
    : createItem('earlyTerminationLiabilityCap', 'info', amount, operands, ['clt:480']);
}
