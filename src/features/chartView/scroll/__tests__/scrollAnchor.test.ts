import { findScrollAnchor, getAnchorOffset } from '../scrollAnchor';

const ROW_HEIGHTS = new Map([
  [3, 40],
  [-1, 100],
  [1, 50],
]);

it('finds the row at the scroll offset', () => {
  expect(findScrollAnchor(ROW_HEIGHTS, 160)).toEqual({ rowId: 3, hiddenFraction: 0.25 });
});

it('finds no anchor at the top of the content', () => {
  expect(findScrollAnchor(ROW_HEIGHTS, 0)).toBeNull();
});

it('computes the offset of an anchor', () => {
  expect(getAnchorOffset(ROW_HEIGHTS, { rowId: 3, hiddenFraction: 0.5 })).toBe(170);
});

it('falls to the next row when the anchor row is gone', () => {
  expect(getAnchorOffset(ROW_HEIGHTS, { rowId: 2, hiddenFraction: 0.5 })).toBe(150);
});
