import type { DecimalString } from '../engine';

export function toCentavos(amount: DecimalString | null): number {
  return Math.round(Number(amount) * 100);
}

export function fromCentavos(centavos: number): DecimalString {
  return (centavos / 100).toFixed(2);
}

export function sumCentavos(amounts: (DecimalString | null)[]): number {
  return amounts.reduce((sum, amount) => sum + toCentavos(amount), 0);
}
