import { checkTotals } from './checkTotals';

const LINES = [
  { section: 'earning' as const, value: '1500.00' },
  { section: 'earning' as const, value: '333.33' },
  { section: 'deduction' as const, value: '112.50' },
];

test('confirms lines that add up to all three totals', () => {
  const totals = { gross: '1833.33', deductions: '112.50', net: '1720.83' };
  expect(checkTotals(LINES, totals).status).toBe('confirmed');
});

test('confirms lines against two totals', () => {
  expect(checkTotals(LINES, { gross: '1833.33', net: '1720.83' }).status).toBe('confirmed');
});

test('does not confirm from the net alone, which hides a dropped earning and an equal deduction', () => {
  expect(checkTotals(LINES, { net: '1720.83' }).status).toBe('unverified');
});

test('does not confirm a single deduction from a total that only repeats it', () => {
  expect(checkTotals(LINES, { gross: '1833.33', deductions: '112.50' }).status).toBe('unverified');
});

test('reports a total that is one centavo off', () => {
  expect(checkTotals(LINES, { gross: '1833.34', deductions: '112.50' })).toEqual({
    status: 'mismatch',
    mismatches: [{ total: 'gross', statedAmount: '1833.34', summedAmount: '1833.33' }],
  });
});

test('does not confirm the deductions from the gross alone', () => {
  expect(checkTotals(LINES, { gross: '1833.33' }).status).toBe('unverified');
});

test('does not confirm a document without totals', () => {
  expect(checkTotals(LINES, {}).status).toBe('unverified');
});
