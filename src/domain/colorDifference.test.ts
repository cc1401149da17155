import { calculateDifference, classifyDifference, convertToLab } from './colorDifference';

it('measures 100 between black and white', () => {
  expect(calculateDifference(convertToLab('#000000'), convertToLab('#FFFFFF'))).toBeCloseTo(100);
});

it('applies the CIEDE2000 weights to two blues whose Euclidean distance is 4', () => {
  const difference = calculateDifference(
    { mode: 'lab65', l: 50, a: 2.6772, b: -79.7751 },
    { mode: 'lab65', l: 50, a: 0, b: -82.7485 },
  );

  expect(difference).toBeCloseTo(2.0425, 4);
});

it('rejects a hexColor that is not hexadecimal', () => {
  expect(() => convertToLab('blue')).toThrow('hexColor "blue"');
});

it.each([
  [0, 'very_close'],
  [3, 'very_close'],
  [3.01, 'close'],
  [8, 'close'],
  [8.01, 'different'],
])('classifies difference %d as %s', (difference, expectedQuality) => {
  expect(classifyDifference(difference)).toBe(expectedQuality);
});
