import { normalizeRecognizedAmount, parseAmount } from './amounts';

it.each([
  ['R$ 1.500,00', { number: '1.500,00' }],
  ['112,50-', { number: '112,50', marker: '-' }],
  ['(112,50)', { number: '112,50', marker: '(' }],
  ['20%', undefined],
  ['112.1', undefined],
])('parses "%s"', (text, expected) => {
  expect(parseAmount(text)).toEqual(expected);
});

it.each([
  ['1.500.00', '1.500,00'],
  ['RS 1 500,00]', '1.500,00'],
  ['115,1', undefined],
  ['15/06/2026', undefined],
  ['1.50,00', undefined],
])('normalizes the recognized text "%s" to %s', (text, expected) => {
  expect(normalizeRecognizedAmount(text)).toBe(expected);
});
