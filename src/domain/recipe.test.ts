import { createPaintFixture } from '../../tests/helpers/fixtures';
import { BLUE_PAINT, createIngredientFixture, WHITE_PAINT } from '../../tests/helpers/mixFixtures';
import { describeIngredient, estimateRecipeColor } from './recipe';

function describeIngredients(ingredients) {
  return ingredients.map((ingredient) =>
    describeIngredient(ingredient, { ingredients, thinnerPercent: null }),
  );
}

describe('describeIngredient', () => {
  it.each([
    [
      [65, 30, 5],
      ['Mix · 13 parts · 65%', 'Mix · 6 parts · 30%', 'Mix · 1 part · 5%'],
    ],
    [
      [0.1, 0.2],
      ['Mix · 1 part · 33.3%', 'Mix · 2 parts · 66.7%'],
    ],
    [
      [100, 100, 0.1],
      ['Mix · 100 parts · 50%', 'Mix · 100 parts · 50%', 'Mix · 0.1 parts · <0.1%'],
    ],
    [[4], ['Mix · 100%']],
  ])('gives the reduced parts and the percentages of %j', (paintParts, expectedTexts) => {
    const ingredients = paintParts.map((parts) => createIngredientFixture(parts));

    expect(describeIngredients(ingredients)).toEqual(expectedTexts);
  });

  it('relates a thinner to the paint volume', () => {
    const ingredients = [
      createIngredientFixture(8, 'base'),
      createIngredientFixture(12, 'thinner'),
    ];

    expect(describeIngredients(ingredients)).toEqual([
      'Base · 100%',
      'Thinner · 150% of the paint',
    ]);
  });

  it('gives no percentage in a recipe of thinner alone', () => {
    expect(describeIngredients([createIngredientFixture(1, 'thinner')])).toEqual(['Thinner']);
  });
});

describe('estimateRecipeColor', () => {
  const blueIngredient = createIngredientFixture(1, 'base', BLUE_PAINT);

  it('gives green for blue and yellow', () => {
    const yellowPaint = createPaintFixture({ swatchHex: '#FCD200' });

    const hexColor = estimateRecipeColor([
      blueIngredient,
      createIngredientFixture(1, 'mix', yellowPaint),
    ]);

    const [red, green, blue] = Buffer.from(hexColor.slice(1), 'hex');
    expect(green).toBeGreaterThan(Math.max(red, blue));
  });

  it.each([
    ['a thinner', WHITE_PAINT],
    ['a deleted thinner', null],
  ])('ignores %s', (_description, paint) => {
    const ingredients = [blueIngredient, createIngredientFixture(5, 'thinner', paint)];

    expect(estimateRecipeColor(ingredients)).toBe(BLUE_PAINT.swatchHex);
  });

  it.each([
    ['a deleted paint', [blueIngredient, createIngredientFixture(1, 'mix', null)]],
    ['no ingredients', []],
  ])('gives no estimate with %s', (_description, ingredients) => {
    expect(estimateRecipeColor(ingredients)).toBeNull();
  });
});
