import {
  applyRate,
  compareMoney,
  isZeroMoney,
  parseMoney,
  prorateMoney,
  roundMoney,
  subtractMoney,
  sumMoney,
  toDecimalString,
} from './money';

test.each([
  ['3000', '3000.00'],
  ['0.5', '0.50'],
  ['007.50', '7.50'],
  ['-0.00', '0.00'],
  ['1.500', '1.50'],
  ['-0.07', '-0.07'],
  ['121.575', '121.575'],
  ['123456789012345678901.23', '123456789012345678901.23'],
])('%s is written as %s', (text, expected) => {
  expect(toDecimalString(parseMoney(text))).toBe(expected);
});

test.each(['', '-', '1-1', '1,00', '1.', '.5', '1e3', '1.2.3', ' 1', '0.123456789'])(
  '"%s" is refused',
  (text) => {
    expect(() => parseMoney(text)).toThrow(RangeError);
  },
);

test('a sum has no binary floating point error', () => {
  expect(compareMoney(sumMoney(['0.1', '0.2'].map(parseMoney)), parseMoney('0.3'))).toBe(0);
});

test('a difference of equal amounts is zero', () => {
  expect(isZeroMoney(subtractMoney(parseMoney('3500'), parseMoney('3500.00')))).toBe(true);
});

test('a difference can be negative', () => {
  expect(toDecimalString(subtractMoney(parseMoney('3500'), parseMoney('3600')))).toBe('-100.00');
});

test.each([
  ['1.005', '1.01'],
  ['1.00499999', '1.00'],
  ['-1.005', '-1.01'],
])('%s rounds to %s', (text, expected) => {
  expect(toDecimalString(roundMoney(parseMoney(text)))).toBe(expected);
});

test('prorating rounds once, not the day rate', () => {
  expect(toDecimalString(prorateMoney(parseMoney('2500.00'), 36, 30))).toBe('3000.00');
});

test.each([
  ['0.03', 6, '0.01'],
  ['0.02999999', 6, '0.00'],
  ['-0.03', 6, '-0.01'],
])('%s ÷ %i rounds to %s', (text, denominator, expected) => {
  expect(toDecimalString(prorateMoney(parseMoney(text), 1, denominator))).toBe(expected);
});

test('a rate of six places applies exactly', () => {
  expect(toDecimalString(applyRate(parseMoney('0.01'), '0.133145'))).toBe('0.00133145');
});
