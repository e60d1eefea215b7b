import {findSliceIndex} from '@components/organisms/DonutChart/findSliceIndex';

it.each([
  ['top right', 40, -40, 0],
  ['bottom right', 40, 40, 0],
  ['bottom left', -40, 40, 1],
  ['top left', -40, -40, 2],
])('finds the slice at the %s', (_direction, x, y, expectedIndex) => {
  expect(findSliceIndex([0.5, 0.25, 0.25], x, y)).toBe(expectedIndex);
});

it('finds no slice when every share is zero', () => {
  expect(findSliceIndex([0], 40, 40)).toBe(-1);
});
