import { maskTypedDate, parseDateText } from './dateText';

describe('parseDateText', () => {
  it.each([
    ['15/03/2024', '2024-03-15'],
    ['1/3/24', '2024-03-01'],
    ['1/3/98', '1998-03-01'],
    ['2024-03-01', '2024-03-01'],
    [' 15.03.2024 ', '2024-03-15'],
    ['15-03-2024', '2024-03-15'],
    ['29/02/2024', '2024-02-29'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseDateText(text)).toBe(expected);
  });

  it.each(['29/02/2025', '03/15/2024', '15/03/202', '15/03', 'ontem', ''])('refuses %j', (text) => {
    expect(parseDateText(text)).toBeUndefined();
  });
});

describe('maskTypedDate', () => {
  it.each([
    ['15', '15'],
    ['150', '15/0'],
    ['15/032', '15/03/2'],
    ['15032024', '15/03/2024'],
  ])('turns %j into %j', (text, expected) => {
    expect(maskTypedDate(text)).toBe(expected);
  });

  it('leaves the other digits in place when one is deleted in the middle', () => {
    expect(maskTypedDate('1/03/2024')).toBe('1/03/2024');
  });
});
