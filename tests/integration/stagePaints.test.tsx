import { screen } from '@testing-library/react-native';
import { readCollection } from '../../src/database/collectionRepository';
import { RECIPE_PAINT_MESSAGE } from '../../src/domain/mixForm';
import { fillDisk } from '../helpers/fillDisk';
import { togglePaints, toggleSaveAsRecipe } from '../helpers/mixActions';
import { createCabinetCollection, createRecipeCollection } from '../helpers/mixFixtures';
import { renderApp, restartApp } from '../helpers/renderApp';
import { fillField, pressButton, selectOption } from '../helpers/userActions';

async function openNewStage(...paintTitles: string[]) {
  const context = await renderApp(createCabinetCollection());
  await pressButton(/^Kestrel/);
  await pressButton('Add stage');
  await togglePaints(...paintTitles);
  return context;
}

async function openSavedStage(collection = createRecipeCollection()) {
  const context = await renderApp(collection);
  await pressButton(/^Kestrel/);
  await pressButton(/^Edit stage/);
  return context;
}

describe('paints of a new stage', () => {
  it('shows the ratio of typed and stepped parts', async () => {
    await openNewStage('Blue', 'White');

    await fillField('Parts of Blue', '1,5');
    await pressButton('Increase: Parts of White');

    expect(screen.getByText('Paints used · 3:2')).toBeOnTheScreen();
  });

  it('lists paints without parts on the timeline', async () => {
    await openNewStage('Blue', 'White');

    await pressButton('Save stage');

    expect(screen.getByText('Build log · 1 stage')).toBeOnTheScreen();
    expect(await screen.findAllByText(/^(Blue|White)$/)).toHaveLength(2);
  });

  it('removes a paint', async () => {
    await openNewStage('Blue', 'White');

    await pressButton('Role of Blue: Base');
    await pressButton('Remove from this list');

    expect(screen.getByText(/^(Blue|White)$/)).toHaveTextContent('White');
  });

  it('shows a read-only thinner percent once a thinner row has parts', async () => {
    await openNewStage('Blue', 'Leveller');
    await selectOption('Role of Leveller', 'Thinner');

    await fillField('Parts of Blue', '8');
    await fillField('Parts of Leveller', '12');

    expect(screen.getByLabelText('Thinner %')).toHaveDisplayValue('150');
    expect(screen.getByLabelText('Thinner %')).toBeDisabled();
  });

  it('clears the thinner error when the parts that caused it change', async () => {
    await openNewStage('Blue', 'Leveller');
    await selectOption('Role of Leveller', 'Thinner');
    await fillField('Parts of Blue', '1');
    await fillField('Parts of Leveller', '4');
    await pressButton('Save stage');
    const error = screen.getByText('Thinner must be from 0 to 300%');

    await fillField('Parts of Blue', '2');

    expect(error).not.toBeOnTheScreen();
  });

  it.each([
    ['101', 'Enter parts from 0.1 to 100'],
    ['1/2', 'Enter parts like 3 or 1.25'],
  ])('keeps parts "%s" beside their error', async (text, expectedMessage) => {
    await openNewStage('Blue');
    await fillField('Parts of Blue', text);

    await pressButton('Save stage');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Parts of Blue')).toHaveDisplayValue(text);
  });

  it('asks before discarding chosen paints', async () => {
    await openNewStage('Blue');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('Save as recipe', () => {
  it('fills blank parts with 1', async () => {
    await openNewStage('Blue');

    await toggleSaveAsRecipe();

    expect(screen.getByLabelText('Parts of Blue')).toHaveDisplayValue('1');
  });

  it('gives 1 part to a paint that is added afterwards', async () => {
    await openNewStage('Blue');
    await toggleSaveAsRecipe();

    await togglePaints('White');

    expect(screen.getByLabelText('Parts of White')).toHaveDisplayValue('1');
  });

  it('says that cleared parts count as 1', async () => {
    await openNewStage('Blue');
    await toggleSaveAsRecipe();

    await fillField('Parts of Blue', '');

    expect(screen.getByText('Blank counts as 1 part')).toBeOnTheScreen();
  });

  it('needs a name', async () => {
    await openNewStage('Blue');
    await toggleSaveAsRecipe();

    await pressButton('Save stage');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('needs a paint that is not a thinner', async () => {
    await openNewStage('Leveller');
    await selectOption('Role of Leveller', 'Thinner');
    await toggleSaveAsRecipe();
    await fillField('Recipe name', 'Wash');

    await pressButton('Save stage');

    expect(screen.getByText(RECIPE_PAINT_MESSAGE)).toBeOnTheScreen();
  });

  it('saves one recipe when the save is repeated after a full disk', async () => {
    const context = await openNewStage('Blue');
    await toggleSaveAsRecipe();
    await fillField('Recipe name', 'Wash');
    const freeDiskSpace = fillDisk(context);
    await pressButton('Save stage');
    freeDiskSpace();

    await pressButton('Save stage');

    expect(readCollection(context.database).recipes).toMatchObject([{ name: 'Wash' }]);
  });
});

describe('a stage with a recipe', () => {
  it('shows its own ratio on the link to the recipe', async () => {
    await openSavedStage();

    await fillField('Parts of White', '3');
    await pressButton('Save stage');

    expect(
      screen.getByRole('button', { name: 'Open recipe: Chest blue · 2:1 + 150% thinner' }),
    ).toBeOnTheScreen();
  });

  it('neither changes nor copies the recipe when it is edited', async () => {
    const collection = createRecipeCollection();
    const { database } = await openSavedStage(collection);

    await fillField('Parts of White', '3');
    await pressButton('Save stage');

    const { recipes, recipeItems } = collection;
    expect(readCollection(database)).toMatchObject({ recipes, recipeItems });
  });

  it('stops being the source of the recipe when it is unlinked', async () => {
    const { database } = await openSavedStage();

    await pressButton('Unlink');
    await pressButton('Save stage');

    expect(readCollection(database)).toMatchObject({
      stages: [{ recipeId: null }],
      recipes: [{ sourceStageId: null }],
    });
  });

  it('can be saved as a new recipe after it is unlinked', async () => {
    const { database } = await openSavedStage();

    await pressButton('Unlink');
    await toggleSaveAsRecipe();
    await fillField('Recipe name', 'Shield blue');
    await pressButton('Save stage');

    const { stages, recipes } = readCollection(database);
    expect(recipes).toMatchObject([
      { name: 'Chest blue' },
      { name: 'Shield blue', id: stages[0].recipeId },
    ]);
  });

  it('keeps the parts of a deleted paint when it is edited', async () => {
    const collection = createRecipeCollection();
    collection.stagePaints[1].paintId = null;
    await openSavedStage(collection);

    await fillField('Note', 'Second coat');
    await pressButton('Save stage');

    expect(screen.getByText('deleted paint')).toBeOnTheScreen();
    expect(screen.getByText('Chest blue · 3:1 + 150% thinner')).toBeOnTheScreen();
  });

  it('keeps its edited paints and its link after the app is killed behind the camera', async () => {
    const { services } = await openSavedStage();
    services.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
    await fillField('Parts of White', '1');
    await pressButton('Camera');

    await restartApp(services);
    await pressButton('Save stage');

    expect(await screen.findByText('Chest blue · 6:1 + 150% thinner')).toBeOnTheScreen();
  });
});
