import { parseMoney, sumMoney, type DecimalString, type Money } from '../engine';

/** A line without a value counts as zero. */
export function sumValues(lines: readonly { value: DecimalString | null }[]): Money {
  return sumMoney(lines.flatMap(({ value }) => (value === null ? [] : parseMoney(value))));
}
