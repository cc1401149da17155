import { createIngredientFixture } from '../../tests/helpers/mixFixtures';
import { formatMix, formatRatio } from './mix';

const createPaints = (paintParts) => paintParts.map((parts) => createIngredientFixture(parts));
const createThinner = (parts) => createIngredientFixture(parts, 'thinner');

describe('formatRatio', () => {
  it.each([
    [[6, 2], '3:1'],
    [[2, 6], '1:3'],
    [[1.5, 0.5], '3:1'],
    [[0.1, 0.2], '1:2'],
    [[65, 30, 5], '13:6:1'],
    [[10, 0.1], '100:1'],
    [[0.125, 0.375], '1:3'],
    [[1 / 3, 2 / 3], '1:2'],
  ])('reduces %j to %s', (parts, expectedRatio) => {
    expect(formatRatio(createPaints(parts))).toBe(expectedRatio);
  });

  it.each([
    [[10.1, 0.1], '10.1:0.1'],
    [[1.01, 1], '1.01:1'],
    [[0.333, 1], '0.333:1'],
  ])('shows %j as typed, because a reduced term exceeds 100', (parts, expectedRatio) => {
    expect(formatRatio(createPaints(parts))).toBe(expectedRatio);
  });

  it.each([
    ['no paint', []],
    ['one paint', [3]],
    ['a paint without parts', [3, 1, null]],
  ])('is empty for %s', (_description, parts) => {
    expect(formatRatio(createPaints(parts))).toBe('');
  });
});

describe('formatMix', () => {
  it('derives the thinner percent from a thinner row, outside the ratio', () => {
    const ingredients = [...createPaints([6, 2]), createThinner(12)];

    expect(formatMix({ ingredients, thinnerPercent: 20 })).toBe('3:1 + 150% thinner');
  });

  it('adds up several thinner rows', () => {
    const ingredients = [...createPaints([3]), createThinner(0.5), createThinner(0.5)];

    expect(formatMix({ ingredients, thinnerPercent: null })).toBe('33.33% thinner');
  });

  it('uses thinnerPercent when the thinner row has no parts', () => {
    const ingredients = [...createPaints([6, 2]), createThinner(null)];

    expect(formatMix({ ingredients, thinnerPercent: 20 })).toBe('3:1 + 20% thinner');
  });

  it('derives no thinner percent while a paint has no parts', () => {
    const ingredients = [...createPaints([6, null]), createThinner(12)];

    expect(formatMix({ ingredients, thinnerPercent: null })).toBe('');
  });
});
