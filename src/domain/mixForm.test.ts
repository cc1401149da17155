import { applyPaintSelection, EMPTY_MIX_FORM_VALUES, RECIPE_PAINT_MESSAGE } from './mixForm';
import { recipeFormSchema } from './recipeForm';
import { createStageFormValues, stageFormSchema } from './stageForm';

const createRow = (parts, role = 'base', paintId = 'blue') => ({ paintId, parts, role });
const createMix = (ingredients, thinnerPercent = '') => ({ ingredients, thinnerPercent });

function parseStage(values) {
  return stageFormSchema.safeParse({ ...createStageFormValues('2027-01-09', null), ...values });
}

function parseStageRecipe(mix, newRecipeName = 'Chest blue') {
  return parseStage({ mix, newRecipeName, shouldSaveRecipe: true });
}

function parseRecipe(mix, name = 'Chest blue') {
  return recipeFormSchema.safeParse({ name, mix, note: '' });
}

function listMessages(result) {
  return result.error.issues.map(({ message }) => message);
}

describe.each([
  ['a stage', (mix) => parseStage({ mix })],
  ['a recipe', parseRecipe],
])('the mix of %s', (_description, parseMix) => {
  it.each([
    ['1,5', 1.5],
    ['1.25', 1.25],
    ['0.1', 0.1],
    ['100', 100],
  ])('reads parts "%s"', (text, expectedParts) => {
    expect(parseMix(createMix([createRow(text)])).data.mix.ingredients[0].parts).toBe(
      expectedParts,
    );
  });

  it.each([
    ['0', 'Enter parts from 0.1 to 100'],
    ['100.01', 'Enter parts from 0.1 to 100'],
    ['0.125', 'Enter parts like 3 or 1.25'],
    ['-1', 'Enter parts like 3 or 1.25'],
  ])('rejects parts "%s"', (text, expectedMessage) => {
    expect(listMessages(parseMix(createMix([createRow(text)])))).toEqual([expectedMessage]);
  });

  it('keeps unedited parts with more than two decimals', () => {
    expect(parseMix(createMix([createRow(0.125)])).data.mix.ingredients[0].parts).toBe(0.125);
  });

  it.each([
    ['', null],
    ['0', 0],
    ['12,5', 12.5],
    ['300', 300],
  ])('reads thinner percent "%s"', (text, expectedPercent) => {
    expect(parseMix(createMix([createRow('1')], text)).data.mix.thinnerPercent).toBe(
      expectedPercent,
    );
  });

  it('replaces the typed thinner percent with that of a thinner row', () => {
    const mix = createMix([createRow('6'), createRow('2'), createRow('12', 'thinner')], 'invalid');

    expect(parseMix(mix).data.mix.thinnerPercent).toBe(150);
  });

  it.each([
    ['typed', createMix([createRow('1')], '301')],
    ['derived', createMix([createRow('1'), createRow('4', 'thinner')])],
  ])('rejects a %s thinner percent above 300', (_source, mix) => {
    expect(listMessages(parseMix(mix))).toEqual(['Thinner must be from 0 to 300%']);
  });
});

describe.each([
  ['Save as recipe', parseStageRecipe],
  ['the recipe form', parseRecipe],
])('%s', (_description, parseForm) => {
  it('needs a name', () => {
    expect(listMessages(parseForm(createMix([createRow('1')]), ' '))).toEqual(['Enter a name']);
  });

  it.each([
    ['no rows', []],
    ['a thinner alone', [createRow('1', 'thinner')]],
  ])('rejects %s', (_rowDescription, rows) => {
    expect(listMessages(parseForm(createMix(rows)))).toEqual([RECIPE_PAINT_MESSAGE]);
  });

  it('fills blank paint parts with 1', () => {
    const { ingredients } = parseForm(createMix([createRow('3'), createRow('')])).data.mix;

    expect(ingredients).toMatchObject([{ parts: 3 }, { parts: 1 }]);
  });
});

it('leaves parts blank in a stage that is not saved as a recipe', () => {
  expect(parseStage({ mix: createMix([createRow('')]) }).data.mix.ingredients[0].parts).toBeNull();
});

it('asks for the parts of a thinner in the recipe form', () => {
  const result = parseRecipe(createMix([createRow('1'), createRow('', 'thinner')]));

  expect(listMessages(result)).toEqual(['Enter parts for this thinner, or remove it']);
});

describe('applyPaintSelection', () => {
  it('makes only the first paint the base', () => {
    const { ingredients } = applyPaintSelection(EMPTY_MIX_FORM_VALUES, ['white', 'blue']);

    expect(ingredients).toEqual([createRow('', 'base', 'white'), createRow('', 'mix', 'blue')]);
  });

  it.each([
    ['a paint that is still selected', createRow('6', 'mix', 'blue')],
    ['a deleted paint', createRow('6', 'mix', null)],
  ])('keeps the row of %s', (_description, row) => {
    expect(applyPaintSelection(createMix([row]), ['blue']).ingredients[0]).toEqual(row);
  });

  it('clears the thinner percent with the last paint', () => {
    expect(applyPaintSelection(createMix([createRow('6')], '999'), [])).toEqual(
      EMPTY_MIX_FORM_VALUES,
    );
  });
});
