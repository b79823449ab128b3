import { parseHoursText, parseIntegerText } from './numberText';

describe('parseHoursText', () => {
  it.each([
    ['10', '10'],
    ['10,5', '10.5'],
    ['10.5', '10.5'],
    ['10:30', '10:30'],
    ['10h30', '10:30'],
    ['10 h 30 min', '10:30'],
    ['10 horas', '10'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseHoursText(text)).toBe(expected);
  });

  it.each(['10:60', '10:5', '1.000', '-2', 'dez'])('refuses %j', (text) => {
    expect(parseHoursText(text)).toBeUndefined();
  });
});

describe('parseIntegerText', () => {
  it('ignores surrounding spaces', () => {
    expect(parseIntegerText(' 12 ')).toBe(12);
  });

  it.each(['1,5', '-1', '1e2', 'doze'])('refuses %j', (text) => {
    expect(parseIntegerText(text)).toBeUndefined();
  });
});
