import { getTables } from '../tables/tableLookup';
import { calculateInss } from './inss';

function calculateOn(date: string, total: string) {
  return calculateInss({ terms: [total], total }, getTables(date));
}

test('each bracket keeps its fractions of a centavo, and the sum is rounded once', () => {
  expect(calculateOn('2026-06-15', '3000.00')).toMatchObject({
    brackets: [
      { slice: '1621.00', amount: '121.575' },
      { slice: '1281.84', amount: '115.3656' },
      { slice: '97.16', amount: '11.6592' },
    ],
    amount: '248.60',
  });
});

test.each([
  ['2024-06-15', '7786.02', '908.86'],
  ['2025-06-15', '8157.41', '951.63'],
  ['2026-06-15', '8475.55', '988.09'],
])('on %s the contribution stops at the ceiling of %s', (date, ceiling, amount) => {
  expect(calculateOn(date, '20000.00')).toMatchObject({ ceiling, amount });
});
