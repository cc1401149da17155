import { fireEvent, screen } from '@testing-library/react-native';
import { readCollection } from '../../src/database/collectionRepository';
import { fillDisk } from '../helpers/fillDisk';
import {
  createKitFixture,
  createPaintFixture,
  createRecipeFixture,
  createRecipeItemFixture,
  createStageFixture,
  createStagePaintFixture,
} from '../helpers/fixtures';
import { renderApp } from '../helpers/renderApp';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressRadio,
  selectOption,
} from '../helpers/userActions';

const BLUE_PAINT = createPaintFixture({ id: 'blue', brand: 'Kumo', code: 'L-05', type: 'enamel' });

async function openNewPaintForm(paints = []) {
  const context = await renderApp({ paints });
  await openTab('Paints');
  await pressButton('Add paint');
  return context;
}

async function openBluePaintForm(collection) {
  const context = await renderApp({ paints: [BLUE_PAINT], ...collection });
  await openTab('Paints');
  await pressButton(/^L-05/);
  return context;
}

describe('new paint', () => {
  it('saves every field', async () => {
    const { database } = await openNewPaintForm();

    await fillField('Brand', 'Oakline');
    await fillField('Product code', 'E-12');
    await fillField('Colour name', 'Gold');
    await selectOption('Type', 'Enamel');
    await fillField('Hex colour', 'c9a035');
    await selectOption('Finish', 'Metallic');
    await pressRadio('Half');
    await pressButton('Increase: Owned count');
    await pressControl('switch', 'Wishlist');
    await fillField('Notes', 'Shake well');
    await pressButton('Save paint');

    expect(readCollection(database).paints).toMatchObject([
      {
        brand: 'Oakline',
        code: 'E-12',
        name: 'Gold',
        type: 'enamel',
        swatchHex: '#C9A035',
        finish: 'metallic',
        quantity: 'half',
        ownedCount: 2,
        wishlist: true,
        notes: 'Shake well',
      },
    ]);
  });

  it('shows field errors and saves nothing for invalid input', async () => {
    const { database } = await openNewPaintForm();
    await fillField('Hex colour', '#12');
    await fillField('Owned count', '1.5');

    await pressButton('Save paint');

    expect(screen.getByText('Enter a colour name or a code')).toBeOnTheScreen();
    expect(screen.getByText('Enter a hex colour like #1D3F8A')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 0 to 999')).toBeOnTheScreen();
    expect(readCollection(database).paints).toEqual([]);
  });

  it('clears the name error when a code is typed', async () => {
    await openNewPaintForm();
    await pressButton('Save paint');

    await fillField('Product code', 'C1');

    expect(screen.queryByText('Enter a colour name or a code')).not.toBeOnTheScreen();
  });

  it('offers the last used brand first', async () => {
    await openNewPaintForm([
      createPaintFixture({ brand: 'Kumo', createdAt: '2026-01-01T00:00:00.000Z' }),
      createPaintFixture({ brand: 'Oakline', createdAt: '2026-02-01T00:00:00.000Z' }),
      createPaintFixture({ brand: '', createdAt: '2026-03-01T00:00:00.000Z' }),
    ]);

    await pressButton(/^Brand:/);

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Oakline');
  });

  it('presets the owned count to 0 when wishlist is turned on', async () => {
    await openNewPaintForm();

    await pressControl('switch', 'Wishlist');

    expect(screen.getByLabelText('Owned count')).toHaveDisplayValue('0');
  });

  it('restores the owned count when wishlist is turned off again', async () => {
    await openNewPaintForm();
    await pressControl('switch', 'Wishlist');

    await pressControl('switch', 'Wishlist');

    expect(screen.getByLabelText('Owned count')).toHaveDisplayValue('1');
  });

  it('carries only brand and type over after Save and add another', async () => {
    const { database } = await openNewPaintForm();
    await fillField('Brand', 'Oakline');
    await fillField('Product code', 'E-12');
    await selectOption('Type', 'Enamel');
    await selectOption('Finish', 'Metallic');

    await pressButton('Save and add another');
    await fillField('Colour name', 'Purple');
    await pressButton('Save paint');

    expect(readCollection(database).paints).toMatchObject([
      { brand: 'Oakline', type: 'enamel', code: 'E-12', finish: 'metallic' },
      { brand: 'Oakline', type: 'enamel', code: null, finish: 'gloss' },
    ]);
  });

  it('creates one paint on a double tap on Save', async () => {
    const { database } = await openNewPaintForm();
    await fillField('Colour name', 'Rust');
    const saveButton = screen.getByRole('button', { name: 'Save paint' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(readCollection(database).paints).toHaveLength(1);
    expect(screen.queryByText('You already have this paint')).not.toBeOnTheScreen();
  });

  it('keeps the form content when the disk is full', async () => {
    fillDisk(await openNewPaintForm());
    await fillField('Colour name', 'Rust');

    await pressButton('Save paint');

    expect(screen.getByText('Could not save — free some space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Colour name')).toHaveDisplayValue('Rust');
  });
});

describe('duplicate warning', () => {
  async function submitDuplicate(saveLabel = 'Save paint') {
    const context = await openNewPaintForm([BLUE_PAINT]);
    await selectOption('Brand', 'Kumo');
    await fillField('Product code', 'l5');
    await pressButton(saveLabel);
    return context;
  }

  it('shows the existing paint with its type', async () => {
    await submitDuplicate();

    expect(screen.getByText('L-05 Cobalt Blue')).toBeOnTheScreen();
    expect(screen.getByText('Kumo · Enamel · Gloss')).toBeOnTheScreen();
  });

  it('adds the paint on Save anyway', async () => {
    const { database } = await submitDuplicate();

    await pressButton('Save anyway');

    expect(readCollection(database).paints).toMatchObject([{ code: 'L-05' }, { code: 'l5' }]);
  });

  it('saves a corrected code after the warning is dismissed', async () => {
    const { database } = await submitDuplicate();

    await pressButton('Close');
    await fillField('Product code', 'L-06');
    await pressButton('Save paint');

    expect(readCollection(database).paints).toMatchObject([{ code: 'L-05' }, { code: 'L-06' }]);
  });

  it.each(['Save paint', 'Save and add another'])(
    'opens the existing paint on Open it after %s',
    async (saveLabel) => {
      await submitDuplicate(saveLabel);

      await pressButton('Open it');

      expect(screen.getByLabelText('Colour name')).toHaveDisplayValue('Cobalt Blue');
    },
  );

  it('returns from the opened paint to the cabinet without a question', async () => {
    await submitDuplicate();
    await pressButton('Open it');

    await pressButton('Close');

    expect(screen.getByRole('tab', { name: 'Cabinet' })).toBeOnTheScreen();
  });

  it('keeps the changes of an edited paint while its duplicate is open', async () => {
    await openBluePaintForm({ paints: [BLUE_PAINT, createPaintFixture({ code: 'L-06' })] });
    await fillField('Product code', 'L6');
    await pressButton('Save paint');
    await pressButton('Open it');

    await pressButton('Close');

    expect(screen.getByLabelText('Product code')).toHaveDisplayValue('L6');
  });
});

describe('existing paint', () => {
  it('shows a corrected brand spelling in the cabinet', async () => {
    await openBluePaintForm();

    await fillField('Brand', 'KUMO');
    await pressButton('Save paint');

    expect(screen.getByText('KUMO · Enamel · Gloss')).toBeOnTheScreen();
  });

  it('keeps the owned count when wishlist is turned on', async () => {
    await openBluePaintForm();

    await pressControl('switch', 'Wishlist');

    expect(screen.getByLabelText('Owned count')).toHaveDisplayValue('1');
  });

  it('opens the search for its substitute', async () => {
    await openBluePaintForm();

    await pressButton('Find a substitute');

    expect(screen.getByRole('heading', { name: 'Find a substitute' })).toBeOnTheScreen();
    expect(screen.getByText('For L-05 Cobalt Blue')).toBeOnTheScreen();
  });

  it('counts the recipes and stages that use it before deletion', async () => {
    await openBluePaintForm({
      kits: [createKitFixture({ id: 'kit' })],
      stages: ['first', 'second'].map((id) => createStageFixture({ id, kitId: 'kit' })),
      stagePaints: ['first', 'second'].map((stageId) =>
        createStagePaintFixture({ stageId, paintId: 'blue' }),
      ),
      recipes: [createRecipeFixture({ id: 'recipe' })],
      recipeItems: [createRecipeItemFixture({ recipeId: 'recipe', paintId: 'blue' })],
    });

    await pressButton('Delete paint');

    expect(screen.getByText(/used in 1 recipe and 2 stages/)).toBeOnTheScreen();
  });

  it('is removed from the cabinet after a confirmed deletion', async () => {
    await openBluePaintForm();

    await pressButton('Delete paint');
    await pressButton('Delete');

    expect(screen.getByText('Cabinet is empty')).toBeOnTheScreen();
  });
});

describe('opened from the paint picker', () => {
  async function openFormFromPicker(query) {
    await renderApp({ paints: [BLUE_PAINT] });
    await openTab('Paints');
    await pressControl('tab', 'Recipes');
    await pressButton('Add recipe');
    await pressButton('Add paints');
    await fillField('Search code, name or brand', query);
    await pressButton('New paint');
  }

  it('prefills the name with the search text', async () => {
    await openFormFromPicker('Rust');

    expect(screen.getByLabelText('Colour name')).toHaveDisplayValue('Rust');
  });

  it('selects each paint that it creates', async () => {
    await openFormFromPicker('Rust');

    await pressButton('Save and add another');
    await fillField('Colour name', 'Soot');
    await pressButton('Save paint');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('selects the existing paint on Open it', async () => {
    await openFormFromPicker('');
    await selectOption('Brand', 'Kumo');
    await fillField('Product code', 'L-05');
    await pressButton('Save paint');

    await pressButton('Open it');
    await pressButton('Close');

    expect(screen.getByRole('checkbox', { name: /L-05 Cobalt Blue/ })).toBeChecked();
  });
});
