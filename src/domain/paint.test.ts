import { describePaintDeletion, getNextQuantity } from './paint';

it.each([
  ['full', 'half'],
  ['half', 'low'],
  ['low', 'empty'],
  ['empty', 'full'],
])('cycles the quantity from %s to %s', (quantity, expectedQuantity) => {
  expect(getNextQuantity(quantity)).toBe(expectedQuantity);
});

it.each([
  [2, 1, 'It is used in 2 recipes and 1 stage,'],
  [1, 0, 'It is used in 1 recipe,'],
  [0, 3, 'It is used in 3 stages,'],
  [0, 0, 'No recipe or stage uses it.'],
])(
  'describes a deletion that affects %i recipes and %i stages',
  (recipeCount, stageCount, expectedText) => {
    expect(describePaintDeletion({ recipeCount, stageCount })).toContain(expectedText);
  },
);
