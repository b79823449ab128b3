import { createBox } from '../../../../../test/support/readerPages';
import type { Box } from '../geometry';
import type { Fragment } from '../page';
import { joinWords } from './joinWords';

const createTextWord = (text: string, left: number): Fragment => ({
  text,
  ...createBox(left, 0, text.length * 10, 16),
});
const joinTexts = (words: Fragment[], vertical: Box[] = []) =>
  joinWords(words, { horizontal: [], vertical }).map(({ text }) => text);

it('orders words by position', () => {
  expect(joinTexts([createTextWord('Salário', 55), createTextWord('Saldo', 0)])).toEqual([
    'Saldo Salário',
  ]);
});

it('adds no space inside a word that was drawn in pieces', () => {
  expect(joinTexts([createTextWord('1.5', 0), createTextWord('00,00', 30)])).toEqual(['1.500,00']);
});

it('drops the overprint of simulated bold', () => {
  expect(joinTexts([createTextWord('TOTAL', 0), createTextWord('TOTAL', 0.5)])).toEqual(['TOTAL']);
});

it('takes a bar character for a rule', () => {
  expect(
    joinTexts([createTextWord('INSS', 0), createTextWord('|', 40), createTextWord('9,00', 50)]),
  ).toEqual(['INSS', '9,00']);
});

it('keeps apart the words on either side of a rule', () => {
  const words = [createTextWord('0,00', 0), createTextWord('101', 45)];
  expect(joinTexts(words, [createBox(42, 0, 1, 16)])).toEqual(['0,00', '101']);
});
