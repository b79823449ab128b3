import { compareMoney, parseMoney, subtractMoney, type Money } from '../../engine';

const TOLERANCE = parseMoney('0.05');

/** Whether `amount` is above `reference` by more than R$ 0.05. */
export function isAbove(amount: Money, reference: Money): boolean {
  return compareMoney(subtractMoney(amount, reference), TOLERANCE) > 0;
}

export function isMatch(first: Money, second: Money): boolean {
  return !isAbove(first, second) && !isAbove(second, first);
}
