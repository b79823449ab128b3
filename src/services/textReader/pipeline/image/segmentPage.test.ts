import { createBox, createWord, drawRaster } from '../../../../../test/support/readerPages';
import type { Box } from '../geometry';
import { segmentPage } from './segmentPage';

const findTextBoxes = (ink: Box[]) => segmentPage(drawRaster(600, 0, [200, ink])).textBoxes;

it('joins the words of a line', () => {
  expect(findTextBoxes([...createWord(100, 100, 4), ...createWord(165, 100, 4)])).toEqual([
    createBox(100, 100, 112, 20),
  ]);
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

it('separates text from a rule that it touches', () => {
  const rule = createBox(20, 120, 500, 2);
  const boxes = findTextBoxes([...createWord(100, 100, 4), rule, ...createWord(100, 300, 4)]);
  expect(boxes).toMatchObject([{ left: 100, right: 147 }, { top: 300 }]);
});
