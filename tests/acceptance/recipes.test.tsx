import { screen } from '@testing-library/react-native';
import { readCollection } from '../../src/database/collectionRepository';
import { createPhotoFixture } from '../helpers/fixtures';
import { openRecipeList, togglePaints, toggleSaveAsRecipe } from '../helpers/mixActions';
import { createCabinetCollection, createRecipeCollection } from '../helpers/mixFixtures';
import { renderApp } from '../helpers/renderApp';
import { fillField, pressButton } from '../helpers/userActions';

it('6. shows 3:1 for a stage saved as a recipe with 6 and 2 parts', async () => {
  await renderApp(createCabinetCollection());

  await pressButton(/^Kestrel/);
  await pressButton('Add stage');
  await togglePaints('Blue', 'White');
  await fillField('Parts of Blue', '6');
  await fillField('Parts of White', '2');
  await toggleSaveAsRecipe();
  await fillField('Recipe name', 'Chest blue');
  await pressButton('Save stage');
  await pressButton('Back');
  await openRecipeList();
  await pressButton('Chest blue, 3:1');

  expect(screen.getByText('3:1')).toBeOnTheScreen();
});

it('12. deletes the stages and photos of a kit but keeps its recipe', async () => {
  const collection = createRecipeCollection();
  const photo = createPhotoFixture({ ownerType: 'stage', ownerId: collection.stages[0].id });
  const { database, services } = await renderApp({ ...collection, photos: [photo] });

  await pressButton(/^Kestrel/);
  await pressButton('More options');
  await pressButton('Delete kit');
  await pressButton('Delete');
  await openRecipeList();

  expect(
    await screen.findByRole('button', { name: 'Chest blue, 3:1 + 150% thinner' }),
  ).toBeOnTheScreen();
  expect(readCollection(database)).toMatchObject({
    stages: [],
    stagePaints: [],
    photos: [],
    recipes: [{ sourceStageId: null }],
  });
  expect(services.files.listFileNames('photos')).toEqual([]);
});
