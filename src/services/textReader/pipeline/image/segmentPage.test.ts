import { createBox, createWord, drawRaster } from '../../../../../test/support/readerPages';
import type { Box } from '../geometry';
import { segmentPage } from './segmentPage';

const findTextBoxes = (ink: Box[]) => segmentPage(drawRaster(600, 0, [200, ink])).textBoxes;

it('joins the words of a line', () => {
  expect(findTextBoxes([...createWord(100, 100, 4), ...createWord(165, 100, 4)])).toEqual([
    createBox(100, 100, 112, 20),
  ]);
});

it('takes a minus sign into the box of its amount', () => {
  const minusSign = createBox(88, 110, 8, 3);
  expect(findTextBoxes([minusSign, ...createWord(100, 100, 4)])).toMatchObject([{ left: 88 }]);
});

it('does not take the last dash of a leader for a minus sign', () => {
  const leader = [60, 74, 88].map((left) => createBox(left, 110, 8, 3));
  expect(findTextBoxes([...leader, ...createWord(100, 100, 4)])).toMatchObject([{ left: 100 }]);
});

it('takes in a first digit that broke into pieces', () => {
  const pieces = [createBox(88, 100, 6, 8), createBox(88, 112, 6, 8)];
  expect(findTextBoxes([...pieces, ...createWord(100, 100, 4)])).toMatchObject([{ left: 88 }]);
});

it('splits a line at a wide gap', () => {
  expect(findTextBoxes([...createWord(100, 100, 4), ...createWord(250, 100, 4)])).toHaveLength(2);
});

it('splits a line at a vertical rule', () => {
  const rule = createBox(155, 20, 2, 300);
  expect(
    findTextBoxes([...createWord(100, 100, 4), rule, ...createWord(165, 100, 4)]),
  ).toHaveLength(2);
});

it('splits lines at a border that is typed with bars', () => {
  const createRow = (top: number) => [
    ...createWord(100, top, 4),
    createBox(155, top - 1, 3, 27),
    ...createWord(165, top, 4),
  ];
  expect(findTextBoxes([...createRow(100), ...createRow(134)])).toHaveLength(4);
});

it('separates text from a rule that it touches', () => {
  const rule = createBox(20, 120, 500, 2);
  const boxes = findTextBoxes([...createWord(100, 100, 4), rule, ...createWord(100, 300, 4)]);
  expect(boxes).toMatchObject([{ left: 100, right: 147 }, { top: 300 }]);
});
