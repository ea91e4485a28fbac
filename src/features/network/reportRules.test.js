import { calculateChange, findNearestIndex, selectLabelledPoints } from './reportRules';

test.each([
  [312, 264, { direction: 1, percent: 18 }],
  [5, 10, { direction: -1, percent: 50 }],
  [4, 4, { direction: 0, percent: 0 }],
  [3, 0, { direction: 1, percent: null }],
  [0, 0, { direction: 0, percent: null }],
])('calculateChange compares %d with %d', (total, previousTotal, expected) => {
  expect(calculateChange(total, previousTotal)).toEqual(expected);
});

test.each([
  [-0.2, 0],
  [0.45, 3],
  [1.3, 6],
])('findNearestIndex maps the ratio %d to index %d of a week', (ratio, expected) => {
  expect(findNearestIndex(ratio, 7)).toBe(expected);
});

test.each([
  [7, [0, 1, 2, 3, 4, 5, 6]],
  [30, [0, 10, 19, 29]],
])('selectLabelledPoints includes both ends of %d points', (length, expected) => {
  const points = Array.from({ length }, (_, index) => index);

  expect(selectLabelledPoints(points)).toEqual(expected);
});
