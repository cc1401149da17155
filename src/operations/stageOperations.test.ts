import { createTestContext } from '../../tests/helpers/createTestContext';
import {
  BLUE_PAINT,
  createCabinetCollection,
  THINNER_PAINT,
} from '../../tests/helpers/mixFixtures';
import { readCollection } from '../database/collectionRepository';
import { saveStage } from './stageOperations';

const collection = createCabinetCollection();
const blueIngredient = { paintId: BLUE_PAINT.id, parts: 3, role: 'base' };

function saveNewStage(context, { ingredients = [blueIngredient], ...overrides }) {
  const input = {
    type: 'painting',
    date: '2027-01-09',
    note: '',
    photos: [],
    mix: { ingredients, thinnerPercent: null },
    recipeId: null,
    newRecipeName: null,
    ...overrides,
  };
  saveStage(context, input, { kitId: collection.kits[0].id });
  return readCollection(context.database);
}

it('links a stage and its new recipe to each other', async () => {
  const context = await createTestContext(collection);

  const { stages, recipes } = saveNewStage(context, { newRecipeName: 'Chest blue' });

  expect(recipes).toMatchObject([{ id: stages[0].recipeId, sourceStageId: stages[0].id }]);
});

it('saves no stage when its recipe fails', async () => {
  const context = await createTestContext(collection);
  context.database.connection.execSync(
    "CREATE TRIGGER reject_items BEFORE INSERT ON recipe_items BEGIN SELECT RAISE(ABORT, 'rejected'); END",
  );

  expect(() => saveNewStage(context, { newRecipeName: 'Chest blue' })).toThrow('rejected');

  expect(readCollection(context.database)).toMatchObject({
    stages: [],
    stagePaints: [],
    recipes: [],
  });
});

it('keeps a thinner without parts on the stage only', async () => {
  const context = await createTestContext(collection);
  const ingredients = [blueIngredient, { paintId: THINNER_PAINT.id, parts: null, role: 'thinner' }];

  expect(saveNewStage(context, { ingredients, newRecipeName: 'Chest blue' })).toMatchObject({
    stagePaints: [{ role: 'base' }, { role: 'thinner' }],
    recipeItems: [{ role: 'base' }],
  });
});

it('keeps the parts of a paint that was deleted while the form was open', async () => {
  const context = await createTestContext(collection);

  const { stagePaints } = saveNewStage(context, {
    ingredients: [{ paintId: 'deleted-paint', parts: 3, role: 'base' }],
  });

  expect(stagePaints).toMatchObject([{ paintId: null, parts: 3 }]);
});

it('drops the link to a recipe that was deleted while the form was open', async () => {
  const context = await createTestContext(collection);

  const { stages } = saveNewStage(context, { recipeId: 'deleted-recipe' });

  expect(stages).toMatchObject([{ recipeId: null }]);
});
