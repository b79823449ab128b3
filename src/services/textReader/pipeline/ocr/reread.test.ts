import { readAmount, readText, type Reread } from './reread';

const createReread =
  (...texts: string[]): Reread =>
  async () => ({ text: texts.shift() ?? '', confidence: 80 });

it('trusts a confident first reading', async () => {
  expect(await readAmount({ text: '20,00', confidence: 96 }, createReread('29,00', '29,00'))).toBe(
    '20,00',
  );
});

it('lets later readings outvote a doubtful one', async () => {
  expect(await readAmount({ text: '29,00', confidence: 85 }, createReread('20,00', '20,00'))).toBe(
    '20,00',
  );
});

it('restores a faint comma when the readings agree on the digits', async () => {
  expect(await readAmount({ text: '142927', confidence: 80 }, createReread('1.429 27'))).toBe(
    '1.429,27',
  );
});

it('leaves an amount unreadable when no two readings without a comma agree', async () => {
  expect(
    await readAmount({ text: 'B41', confidence: 30 }, createReread('8411', '412')),
  ).toBeUndefined();
});

it('keeps the more confident of two readings of a label', async () => {
  const { text } = await readText({ text: 'Saio', confidence: 40 }, createReread('Saldo'));
  expect(text).toBe('Saldo');
});
