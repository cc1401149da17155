import fc from 'fast-check';
import { createIngredientFixture } from '../../tests/helpers/mixFixtures';
import { calculateBatchAmounts, formatBatchAmount, parseBatchSize } from './batch';
import { sumNumbers } from './numbers';

function createRecipeMix(paintParts, thinnerPercent) {
  return { ingredients: paintParts.map((parts) => createIngredientFixture(parts)), thinnerPercent };
}

function listAmounts(recipe, size) {
  const { ingredientAmounts, thinnerAmount } = calculateBatchAmounts(recipe, size);
  return [...ingredientAmounts, thinnerAmount ?? 0];
}

describe('calculateBatchAmounts', () => {
  const partsArbitrary = fc.array(
    fc.integer({ min: 10, max: 10000 }).map((hundredths) => hundredths / 100),
    { minLength: 1 },
  );
  const thinnerPercentArbitrary = fc.integer({ min: 0, max: 300 });
  const totalArbitrary = fc.integer({ min: 1, max: 1000 });

  function assertBatchProperty(checkBatch) {
    fc.assert(fc.property(partsArbitrary, thinnerPercentArbitrary, totalArbitrary, checkBatch), {
      seed: 1,
      numRuns: 1000,
    });
  }

  it('splits 10 ml of 3:1 + 150% thinner into 3, 1 and 6 ml', () => {
    const amounts = calculateBatchAmounts(createRecipeMix([3, 1], 150), { total: 10, unit: 'ml' });

    expect(amounts).toEqual({ ingredientAmounts: [3, 1], thinnerAmount: 6 });
  });

  it('adds no further thinner to a recipe with a thinner row', () => {
    const recipe = createRecipeMix([6, 2], 150);
    recipe.ingredients.push(createIngredientFixture(12, 'thinner'));

    const amounts = calculateBatchAmounts(recipe, { total: 10, unit: 'ml' });

    expect(amounts).toEqual({ ingredientAmounts: [3, 1, 6], thinnerAmount: null });
  });

  it.each([null, 0])('has no thinner amount if thinnerPercent is %s', (thinnerPercent) => {
    const recipe = createRecipeMix([3, 1], thinnerPercent);

    expect(calculateBatchAmounts(recipe, { total: 10, unit: 'ml' }).thinnerAmount).toBeNull();
  });

  it('gives whole drops', () => {
    assertBatchProperty((parts, thinnerPercent, total) => {
      const amounts = listAmounts(createRecipeMix(parts, thinnerPercent), { total, unit: 'drops' });

      expect(amounts).toEqual(amounts.map(Math.round));
    });
  });

  it.each(['drops', 'ml'])('gives %s that add up to the total', (unit) => {
    assertBatchProperty((parts, thinnerPercent, total) => {
      const amounts = listAmounts(createRecipeMix(parts, thinnerPercent), { total, unit });

      expect(sumNumbers(amounts)).toBeCloseTo(total, 6);
    });
  });

  it('keeps each paint within one drop of its exact amount', () => {
    assertBatchProperty((parts, thinnerPercent, total) => {
      const dropsPerPart = total / (1 + thinnerPercent / 100) / sumNumbers(parts);

      const amounts = listAmounts(createRecipeMix(parts, thinnerPercent), { total, unit: 'drops' });

      const deviations = parts.map((value, index) =>
        Math.abs(amounts[index] - value * dropsPerPart),
      );
      expect(Math.max(...deviations)).toBeLessThan(1);
    });
  });
});

describe('formatBatchAmount', () => {
  it.each([
    [3, 'ml', '3.0 ml'],
    [1, 'drops', '1 drop'],
    [24, 'drops', '24 drops'],
    [0, 'ml', 'trace'],
    [0, 'drops', 'trace'],
  ])('formats %d %s as %s', (amount, unit, expectedText) => {
    expect(formatBatchAmount(amount, unit)).toBe(expectedText);
  });
});

describe('parseBatchSize', () => {
  it.each([
    ['2,5', 'ml', 2.5],
    ['0.1', 'ml', 0.1],
    ['1000', 'drops', 1000],
  ])('reads %s %s', (text, unit, expectedTotal) => {
    expect(parseBatchSize(text, unit)).toEqual({ total: expectedTotal, unit });
  });

  it.each([
    ['', 'ml'],
    ['0', 'ml'],
    ['-5', 'ml'],
    ['1001', 'ml'],
    ['2.55', 'ml'],
    ['2.5', 'drops'],
  ])('rejects "%s" %s', (text, unit) => {
    expect(parseBatchSize(text, unit)).toBeNull();
  });
});
