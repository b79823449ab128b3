import { ZERO_AMOUNT, type DecimalString } from '../engine';
import type { ResultItem } from './calcResult';
import { formatMoney } from './format';

function formatWithSign(sign: string, amount: DecimalString): string {
  return amount === ZERO_AMOUNT ? formatMoney(amount) : `${sign} ${formatMoney(amount)}`;
}

export function formatEarning(amount: DecimalString): string {
  return formatWithSign('+', amount);
}

export function formatDeduction(amount: DecimalString): string {
  return formatWithSign('−', amount);
}

export function formatDifference(difference: DecimalString): string {
  return difference.startsWith('-')
    ? formatDeduction(difference.slice(1))
    : formatEarning(difference);
}

/** The amount with the sign of its kind, or the words that replace it. */
export function formatItemAmount({ kind, amount, amountText }: ResultItem): string {
  if (amountText !== undefined) return amountText;
  if (kind === 'info') return formatMoney(amount);
  return kind === 'earning' ? formatEarning(amount) : formatDeduction(amount);
}
