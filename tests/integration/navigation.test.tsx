import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRecipeFixture } from '../helpers/fixtures';
import { openRecipeList } from '../helpers/mixActions';
import { BLUE_PAINT, createRecipeCollection } from '../helpers/mixFixtures';
import { renderApp } from '../helpers/renderApp';
import { fillField, openTab, pressButton, selectOption } from '../helpers/userActions';

/** Delivers both presses before the next render. */
async function pressButtonTwice(name: string) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

async function openRecipeFromKit() {
  await renderApp(createRecipeCollection());
  await pressButton(/^Kestrel/);
  await pressButton(/^Open recipe/);
}

describe('double tap', () => {
  it('closes one screen on Back', async () => {
    await openRecipeFromKit();

    await pressButtonTwice('Back');

    expect(screen.getByRole('button', { name: 'Add stage' })).toBeOnTheScreen();
  });

  it('keeps the stage form open on Done in the paint picker', async () => {
    await renderApp(createRecipeCollection());
    await pressButton(/^Kestrel/);
    await pressButton('Add stage');
    await pressButton('Add paints');

    await pressButtonTwice('Done');

    expect(screen.getByRole('heading', { name: 'New stage' })).toBeOnTheScreen();
  });

  it('opens one screen on Find a substitute', async () => {
    await renderApp(createRecipeCollection());
    await openTab('Paints');
    await pressButton(/^Blue/);

    await pressButtonTwice('Find a substitute');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Edit paint' })).toBeOnTheScreen();
  });
});

it('returns to the open kit after saving a stage that was reached through its recipe', async () => {
  await openRecipeFromKit();
  await pressButton(/^Kestrel.*Painting/);

  await pressButton('Save stage');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Kits' })).toBeOnTheScreen();
});

it('continues to a stage with the recipe after adding the first kit', async () => {
  await renderApp({ recipes: [createRecipeFixture({ name: 'Chest blue' })] });
  await openRecipeList();
  await pressButton(/^Chest blue/);
  await pressButton('Use in stage');
  await pressButton('Add kit');
  await fillField('Name', 'Halberd');

  await pressButton('Save kit');

  expect(screen.getByRole('heading', { name: 'New stage' })).toBeOnTheScreen();
  expect(screen.getByText('Chest blue')).toBeOnTheScreen();
});

describe('deleting a paint that was opened as a duplicate', () => {
  async function deleteDuplicateOfBlue() {
    await fillField('Colour name', 'Blue');
    await selectOption('Brand', BLUE_PAINT.brand);
    await pressButton('Save paint');
    await pressButton('Open it');
    await pressButton('Delete paint');
    await pressButton('Delete');
  }

  it('removes it from the selection of the paint picker', async () => {
    await renderApp(createRecipeCollection());
    await pressButton(/^Kestrel/);
    await pressButton('Add stage');
    await pressButton('Add paints');
    await pressButton('New paint');

    await deleteDuplicateOfBlue();

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  it('replaces its form lower in the stack with a message', async () => {
    await renderApp({ paints: [BLUE_PAINT] });
    await openTab('Paints');
    await pressButton(/^Blue/);
    await pressButton('Find a substitute');
    await pressButton('Add paint');

    await deleteDuplicateOfBlue();
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Paint deleted' })).toBeOnTheScreen();
  });
});
