import { fireEvent, screen } from '@testing-library/react-native';
import { getPaint } from '../../src/database/paintRepository';
import { fillDisk } from '../helpers/fillDisk';
import { createPaintFixture, createRecipeFixture } from '../helpers/fixtures';
import { getListTexts } from '../helpers/getListTexts';
import { renderApp } from '../helpers/renderApp';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../helpers/userActions';

const SEARCH_LABEL = 'Search code, name or brand';
const PAINTS = [
  { id: 'gold', brand: 'Oakline', code: 'E1', name: 'Gold', type: 'enamel', quantity: 'low' },
  { id: 'copper', brand: 'Kumo', code: 'C10', name: 'Copper', quantity: 'low', wishlist: true },
  { id: 'black', brand: 'Kumo', code: 'C2', name: 'Black' },
  { id: 'rust', brand: '', code: 'X1', name: 'Rust', wishlist: true, ownedCount: 0 },
].map(createPaintFixture);

async function openCabinet(collection = { paints: PAINTS }) {
  const context = await renderApp(collection);
  await openTab('Paints');
  return context;
}

function getPaintTitles() {
  return getListTexts(/^[A-Z]\d+ \w+$/);
}

async function fireRowEvent(name, eventName, event) {
  fireEvent(screen.getByRole('button', { name }), eventName, event);
  await advanceTime(0);
}

describe('Paints tab', () => {
  it.each([
    ['Cabinet', 'Cabinet is empty'],
    ['To buy', 'Nothing to buy'],
  ])('shows the empty state of %s on a fresh install', async (segmentLabel, expectedTitle) => {
    await openCabinet({});

    await pressControl('tab', segmentLabel);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('counts all paints and those to buy in the header', async () => {
    await openCabinet();

    expect(screen.getByText('4 paints · 3 to buy')).toBeOnTheScreen();
  });

  it('marks the pressed segment as selected', async () => {
    await openCabinet();

    await pressControl('tab', 'Recipes');

    expect(screen.getByRole('tab', { name: 'Recipes' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'Cabinet' })).not.toBeSelected();
  });

  it.each([0, 1])('has one Add recipe button with %i recipes', async (recipeCount) => {
    await openCabinet({
      recipes: Array.from({ length: recipeCount }, () => createRecipeFixture()),
    });

    await pressControl('tab', 'Recipes');

    expect(screen.getAllByRole('button', { name: 'Add recipe' })).toHaveLength(1);
  });

  it('opens Match a colour from the header', async () => {
    await openCabinet();

    await pressButton('Match a colour');

    expect(screen.getByRole('heading', { name: 'Match a colour' })).toBeOnTheScreen();
  });
});

describe('search and filters', () => {
  it('lists every paint by brand and code at first', async () => {
    await openCabinet();

    expect(getPaintTitles()).toEqual(['C2 Black', 'C10 Copper', 'E1 Gold', 'X1 Rust']);
  });

  it('lists the paints that match the search text', async () => {
    await openCabinet();

    await fillField(SEARCH_LABEL, 'c-10 kumo');

    expect(getPaintTitles()).toEqual(['C10 Copper']);
  });

  it.each([
    ['Brand', 'Kumo', ['C2 Black', 'C10 Copper']],
    ['Brand', 'No brand', ['X1 Rust']],
    ['Type', 'Enamel', ['E1 Gold']],
    ['Quantity', 'Low', ['C10 Copper', 'E1 Gold']],
  ])('filters by %s: %s', async (filterLabel, optionName, expectedTitles) => {
    await openCabinet();

    await selectOption(filterLabel, optionName);

    expect(getPaintTitles()).toEqual(expectedTitles);
  });

  it('combines filters', async () => {
    await openCabinet();

    await selectOption('Quantity', 'Low');
    await pressControl('checkbox', 'Wishlist');

    expect(getPaintTitles()).toEqual(['C10 Copper']);
  });

  it('removes a filter with its Any option', async () => {
    await openCabinet();
    await selectOption('Type', 'Enamel');

    await selectOption('Type', 'Any type');

    expect(getPaintTitles()).toHaveLength(4);
  });

  it('clears a search without results', async () => {
    await openCabinet();
    await fillField(SEARCH_LABEL, 'magenta');

    await pressButton('Clear search text');

    expect(getPaintTitles()).toHaveLength(4);
  });

  it('keeps the search text when filters without results are cleared', async () => {
    await openCabinet();
    await selectOption('Brand', 'Kumo');
    await fillField(SEARCH_LABEL, 'gold');

    await pressButton('Clear filters');

    expect(getPaintTitles()).toEqual(['E1 Gold']);
  });
});

describe('quantity', () => {
  it('steps down on a long press', async () => {
    await openCabinet();

    await fireRowEvent(/^C2 Black/, 'longPress');

    expect(
      screen.getByRole('button', { name: 'C2 Black, Kumo, Lacquer, Gloss, Half' }),
    ).toBeOnTheScreen();
  });

  it('steps down on the accessibility action', async () => {
    const { database } = await openCabinet();

    await fireRowEvent(/^C2 Black/, 'accessibilityAction', {
      nativeEvent: { actionName: 'cycleQuantity' },
    });

    expect(getPaint(database, 'black').quantity).toBe('half');
  });

  it('gives haptic feedback on a change', async () => {
    const { services } = await openCabinet();

    await fireRowEvent(/^C2 Black/, 'longPress');

    expect(services.playLightHaptic).toHaveBeenCalledTimes(1);
  });

  it('is restored on Undo', async () => {
    const { database } = await openCabinet();
    await fireRowEvent(/^E1 Gold/, 'longPress');

    await pressButton('Undo');

    expect(getPaint(database, 'gold').quantity).toBe('low');
  });

  it('reports a full disk', async () => {
    fillDisk(await openCabinet());

    await fireRowEvent(/^C2 Black/, 'longPress');

    expect(screen.getByText('Could not save — free some space')).toBeOnTheScreen();
  });

  it('is replaced by Not owned for an owned count of 0', async () => {
    await openCabinet({ paints: [createPaintFixture({ quantity: 'full', ownedCount: 0 })] });

    expect(screen.getByText('Not owned')).toBeOnTheScreen();
    expect(screen.queryByText('Full')).not.toBeOnTheScreen();
  });

  it('ignores a long press on a paint that is not owned', async () => {
    const { database } = await openCabinet();

    await fireRowEvent(/^X1 Rust/, 'longPress');

    expect(getPaint(database, 'rust').quantity).toBe('full');
  });
});
