import { formatDate, formatHours, formatMoney, formatRate, formatTableVersion } from './format';

test.each([
  ['0.00', 'R$ 0,00'],
  ['999.9', 'R$ 999,90'],
  ['3000', 'R$ 3.000,00'],
  ['1000000.00', 'R$ 1.000.000,00'],
  ['121.575', 'R$ 121,575'],
  ['-100.00', '−R$ 100,00'],
])('%s is displayed as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  ['0', '0%'],
  ['0.075', '7,5%'],
  ['0.14', '14%'],
  ['0.275', '27,5%'],
])('the rate %s is displayed as %s', (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test('hours keep the notation that was entered', () => {
  expect(['10.5', '10:20'].map(formatHours)).toEqual(['10,5 h', '10 h 20 min']);
});

test('a date is displayed as day, month and year', () => {
  expect(formatDate('2026-06-05')).toBe('05/06/2026');
});

test('a table version names its year and revision', () => {
  expect([formatTableVersion('2026.1', 'pt-BR'), formatTableVersion('2025.2', 'en')]).toEqual([
    'Tabelas 2026, v1',
    'Tables 2025, v2',
  ]);
});
