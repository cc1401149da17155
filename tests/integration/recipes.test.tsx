import { screen } from '@testing-library/react-native';
import { readCollection } from '../../src/database/collectionRepository';
import { RECIPE_PAINT_MESSAGE } from '../../src/domain/mixForm';
import { lightColors } from '../../src/theme/colors';
import { createKitFixture, createRecipeFixture } from '../helpers/fixtures';
import { getListTexts } from '../helpers/getListTexts';
import { openRecipeList, togglePaints } from '../helpers/mixActions';
import {
  BLUE_PAINT,
  createCabinetCollection,
  createRecipeCollection,
  WHITE_PAINT,
} from '../helpers/mixFixtures';
import { renderApp } from '../helpers/renderApp';
import { fillField, pressButton } from '../helpers/userActions';

async function openRecipe(collection = createRecipeCollection()) {
  const context = await renderApp(collection);
  await openRecipeList();
  await pressButton(/^Chest blue/);
  return context;
}

describe('recipe list', () => {
  const recipes = ['Grey 10', 'Grey 2', 'Kämpfer green'].map((name) =>
    createRecipeFixture({ name }),
  );

  beforeEach(async () => {
    await renderApp({ recipes });
    await openRecipeList();
  });

  it('is in natural order', () => {
    expect(getListTexts(/^Grey/)).toEqual(['Grey 2', 'Grey 10']);
  });

  it('shows only the recipes that match the search', async () => {
    await fillField('Search recipes', 'kampfer');

    expect(getListTexts(/Grey|green/)).toEqual(['Kämpfer green']);
  });

  it('says when no recipe matches', async () => {
    await fillField('Search recipes', 'rust');

    expect(screen.getByText('No recipes found')).toBeOnTheScreen();
  });
});

describe('recipe form', () => {
  async function openNewRecipe() {
    await renderApp(createCabinetCollection());
    await openRecipeList();
    await pressButton('Add recipe');
  }

  it('creates a recipe without a stage', async () => {
    await openNewRecipe();

    await fillField('Recipe name', 'Sky');
    await togglePaints('White', 'Blue');
    await fillField('Parts of White', '4');
    await fillField('Thinner %', '80');
    await pressButton('Save recipe');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Sky, 4:1 + 80% thinner' })).toBeOnTheScreen();
  });

  it('shows every error of an empty recipe', async () => {
    await openNewRecipe();

    await pressButton('Save recipe');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText(RECIPE_PAINT_MESSAGE)).toBeOnTheScreen();
  });

  it('edits a recipe without rewriting the build log', async () => {
    const collection = createRecipeCollection();
    const { database } = await openRecipe(collection);

    await pressButton('Edit recipe');
    await fillField('Parts of White', '3');
    await pressButton('Save recipe');

    const { stages, stagePaints } = collection;
    expect(screen.getByText('2:1')).toBeOnTheScreen();
    expect(readCollection(database)).toMatchObject({ stages, stagePaints });
  });

  it('keeps imported parts with three decimals when the note is edited', async () => {
    const collection = createRecipeCollection();
    collection.recipeItems[1].parts = 0.125;
    const { database } = await openRecipe(collection);

    await pressButton('Edit recipe');
    await fillField('Note', 'Stir well');
    await pressButton('Save recipe');

    expect(readCollection(database)).toMatchObject({
      recipes: [{ ...collection.recipes[0], note: 'Stir well' }],
      recipeItems: [{ parts: 6 }, { parts: 0.125 }],
    });
  });
});

describe('recipe detail', () => {
  function createDeletedPaintCollection() {
    const collection = createRecipeCollection();
    collection.recipeItems[1].paintId = null;
    return collection;
  }

  it('labels the mixed color as an estimate', async () => {
    await openRecipe();

    expect(screen.getByText('Colour is an estimate')).toBeOnTheScreen();
  });

  it('shows a deleted paint in grey', async () => {
    await openRecipe(createDeletedPaintCollection());

    expect(screen.getByText('deleted paint')).toHaveStyle({ color: lightColors.onSurfaceSubtle });
  });

  it('shows no estimate with a deleted paint', async () => {
    await openRecipe(createDeletedPaintCollection());

    expect(screen.getByText(/^No colour estimate/)).toBeOnTheScreen();
  });

  it('offers no batch for an imported recipe without items', async () => {
    await openRecipe({ ...createRecipeCollection(), recipeItems: [] });

    expect(screen.getByText('This recipe has no paints')).toBeOnTheScreen();
    expect(screen.queryByText('Mix a batch')).toBeNull();
  });

  it('flags low and empty paints', async () => {
    const paints = [
      { ...BLUE_PAINT, quantity: 'low' },
      { ...WHITE_PAINT, quantity: 'empty' },
    ];

    await openRecipe({ ...createRecipeCollection(), paints });

    expect(screen.getAllByText(/^(Low|Empty)$/)).toHaveLength(2);
  });

  it('opens a stage that used the recipe', async () => {
    await openRecipe();

    await pressButton('Kestrel Mk-II, Painting · 1 Jun 2026');

    expect(screen.getByRole('button', { name: 'Date: 1 Jun 2026' })).toBeOnTheScreen();
  });

  it('deletes the recipe but not the mix of its stages', async () => {
    const collection = createRecipeCollection();
    const { database } = await openRecipe(collection);

    await pressButton('More options');
    await pressButton('Delete recipe');
    await pressButton('Delete');

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
    expect(readCollection(database)).toMatchObject({
      stages: [{ recipeId: null, thinnerPercent: 150 }],
      stagePaints: collection.stagePaints,
    });
  });
});

describe('Use in stage', () => {
  async function saveStageFromRecipe() {
    const collection = createRecipeCollection();
    collection.kits.push(createKitFixture({ name: 'Halberd', status: 'on_hold' }));
    await openRecipe(collection);
    await pressButton('Use in stage');
    await pressButton(/^Halberd/);
    await pressButton('Save stage');
  }

  it('adds the mix to the build log of the chosen kit', async () => {
    await saveStageFromRecipe();

    expect(screen.getByRole('heading', { name: 'Halberd' })).toBeOnTheScreen();
    expect(await screen.findByText('Chest blue · 3:1 + 150% thinner')).toBeOnTheScreen();
  });

  it('links the recipe to every stage, newest first', async () => {
    await saveStageFromRecipe();

    await pressButton('Back');

    expect(getListTexts(/^(Halberd|Kestrel)/)).toEqual(['Halberd', 'Kestrel Mk-II']);
  });

  it('offers to add a kit when there is none', async () => {
    await openRecipe({ recipes: [createRecipeFixture()] });

    await pressButton('Use in stage');

    expect(screen.getByRole('button', { name: 'Add kit' })).toBeOnTheScreen();
  });
});
