import { isInnerEdit, isKeystroke, maskTypedMoney, parseMoneyText } from './moneyText';

describe('parseMoneyText', () => {
  it.each([
    ['3000', '3000.00'],
    ['3.000', '3000.00'],
    ['3.000,00', '3000.00'],
    ['3000,5', '3000.50'],
    ['R$\u00A01.234.567,89', '1234567.89'],
    [' r$3 000,00 ', '3000.00'],
    ['3000 reais', '3000.00'],
    ['3000.50', '3000.50'],
    ['3,000.50', '3000.50'],
    ['0,07', '0.07'],
    ['R$ 3.2500,00', '32500.00'],
    ['R$ ,50', '0.50'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseMoneyText(text)).toBe(expected);
  });

  it.each(['R$ 3 mil', '3,000', '0.500', '3.00.0', '30.00,00', '-3000', '1e3', 'R$', ''])(
    'refuses %j',
    (text) => {
      expect(parseMoneyText(text)).toBeUndefined();
    },
  );

  it('refuses a number longer than any amount', () => {
    expect(parseMoneyText('9'.repeat(10_000))).toBeUndefined();
  });
});

describe('maskTypedMoney', () => {
  it('shifts a typed digit in from the centavos', () => {
    expect(maskTypedMoney('R$ 300,00', 'R$ 300,005')).toBe('R$ 3.000,05');
  });

  it('shifts a deleted digit out', () => {
    expect(maskTypedMoney('R$ 3.000,05', 'R$ 3.000,0')).toBe('R$ 300,00');
  });

  it('keeps a typed zero', () => {
    expect(maskTypedMoney('', '0')).toBe('R$ 0,00');
  });

  it('clears when the last digit is deleted', () => {
    expect(maskTypedMoney('R$ 0,03', 'R$ 0,0')).toBe('');
  });
});

describe('isInnerEdit', () => {
  it('accepts a digit deleted from the reais', () => {
    expect(isInnerEdit('R$ 3.200,00', 'R$ 3.00,00')).toBe(true);
  });

  it('rejects a digit deleted from the end', () => {
    expect(isInnerEdit('R$ 3.200,00', 'R$ 3.200,0')).toBe(false);
  });

  it('rejects a deleted comma', () => {
    expect(isInnerEdit('R$ 3.200,00', 'R$ 3.20000')).toBe(false);
  });
});

describe('isKeystroke', () => {
  it('accepts one character inserted in the middle', () => {
    expect(isKeystroke('R$ 30,00', 'R$ 350,00')).toBe(true);
  });

  it('rejects different text that is one character longer', () => {
    expect(isKeystroke('R$ 30,00', '12.500,00')).toBe(false);
  });
});
