import { fitSize, moveCorner, NO_EDIT, rotateEdit, toCropRectangle } from './photoGeometry';

const TOP_LEFT = { horizontalEdge: 'left', verticalEdge: 'top' } as const;

test('a clockwise turn moves a crop of the top half to the right half', () => {
  const topHalf = { left: 0, top: 0, right: 1, bottom: 0.5 };
  expect(rotateEdit({ quarterTurns: 3, crop: topHalf })).toEqual({
    quarterTurns: 0,
    crop: { left: 0.5, top: 0, right: 1, bottom: 1 },
  });
});

test('a corner stops at the edge of the photo', () => {
  expect(moveCorner(NO_EDIT.crop, TOP_LEFT, -0.3, 0.25)).toEqual({ ...NO_EDIT.crop, top: 0.25 });
});

test('a corner cannot cross the opposite one', () => {
  expect(moveCorner(NO_EDIT.crop, TOP_LEFT, 2, 2)).toMatchObject({ left: 0.8, top: 0.8 });
});

test('a fitted A4 page keeps its proportions', () => {
  const bounds = { width: 420, height: 297 };
  expect(fitSize({ width: 2100, height: 2970 }, bounds)).toEqual({ width: 210, height: 297 });
});

test('the crop rectangle stays inside a photo with odd sides', () => {
  const crop = { left: 0.5, top: 0.5, right: 1, bottom: 1 };
  expect(toCropRectangle(crop, { width: 101, height: 33 })).toEqual({
    originX: 50,
    originY: 16,
    width: 51,
    height: 17,
  });
});
