import { getAspectRatio } from './photo';

it.each([
  [1600, 800, 2],
  [0, 0, 1],
  [1600, 0, 1],
])('gives a %d×%d photo the aspect ratio %d', (width, height, expectedRatio) => {
  expect(getAspectRatio({ width, height })).toBe(expectedRatio);
});
