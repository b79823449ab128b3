import { compareMoney, parseMoney, subtractMoney, type Money } from '../../engine';

const TOLERANCE = parseMoney('0.05');
/** A day rate that is cut to centavos loses up to this much over the longest notice, of 90 days. */
const MAX_ROUNDING_ERROR = parseMoney('0.90');

/** Whether `amount` is above `reference` by more than R$ 0.05. */
export function isAbove(amount: Money, reference: Money): boolean {
  return compareMoney(subtractMoney(amount, reference), TOLERANCE) > 0;
}

export function isMatch(first: Money, second: Money): boolean {
  return !isAbove(first, second) && !isAbove(second, first);
}

export function isWithinRounding(first: Money, second: Money): boolean {
  return [subtractMoney(first, second), subtractMoney(second, first)].every(
    (difference) => compareMoney(difference, MAX_ROUNDING_ERROR) <= 0,
  );
}
