import { fireEvent, screen } from '@testing-library/react-native';
import { readCollection } from '../../src/database/collectionRepository';
import { getPaint } from '../../src/database/paintRepository';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/hooks/useShoppingList';
import { fillDisk } from '../helpers/fillDisk';
import {
  createKitFixture,
  createPaintFixture,
  createStageFixture,
  createStagePaintFixture,
} from '../helpers/fixtures';
import { getListTexts } from '../helpers/getListTexts';
import { renderApp } from '../helpers/renderApp';
import { advanceTime, fillField, openTab, pressButton, pressControl } from '../helpers/userActions';

const PAINTS = [
  { id: 'gold', brand: 'Oakline', code: 'E1', name: 'Gold', wishlist: true, ownedCount: 0 },
  { id: 'black', brand: 'Kumo', code: 'C2', name: 'Black', quantity: 'empty' },
  { id: 'white', brand: 'Kumo', code: 'C1', name: 'White', quantity: 'low' },
].map(createPaintFixture);

async function openShoppingList(collection) {
  const context = await renderApp({ paints: PAINTS, ...collection });
  await openTab('Paints');
  await pressControl('tab', /^To buy/);
  return context;
}

function checkPaint(title) {
  return pressControl('checkbox', `Bought: ${title}`);
}

function getPaintTitles() {
  return getListTexts(/^[A-Z]\d+ \w+$/);
}

describe('rows', () => {
  it('groups paints under their brand', async () => {
    await openShoppingList();

    expect(getListTexts(/^(Kumo|Oakline|[A-Z]\d) /)).toEqual([
      'Kumo · 2',
      'C1 White',
      'C2 Black',
      'Oakline · 1',
      'E1 Gold',
    ]);
  });

  it('shows the reason on each row', async () => {
    await openShoppingList();

    expect(getListTexts(/^(Low|Empty|Wishlist)$/)).toEqual(['Low', 'Empty', 'Wishlist']);
  });

  it('names the in-progress kit that uses a paint', async () => {
    await openShoppingList({
      kits: [createKitFixture({ id: 'kit', name: 'Halberd', status: 'in_progress' })],
      stages: [createStageFixture({ id: 'stage', kitId: 'kit' })],
      stagePaints: [createStagePaintFixture({ stageId: 'stage', paintId: 'white' })],
    });

    expect(screen.getByRole('button', { name: /^C1 White/ })).toHaveTextContent(/Used on Halberd/);
  });

  it('opens the paint of a pressed row', async () => {
    await openShoppingList();

    await pressButton(/^C1 White/);

    expect(screen.getByLabelText('Product code')).toHaveDisplayValue('C1');
  });

  it('adds each paint as wishlisted and not owned', async () => {
    const { database } = await openShoppingList({ paints: [] });

    await pressButton('Add to wishlist');
    await fillField('Colour name', 'Rust');
    await pressButton('Save and add another');
    await fillField('Colour name', 'Soot');
    await pressButton('Save paint');

    expect(readCollection(database).paints).toMatchObject([
      { name: 'Rust', wishlist: true, ownedCount: 0 },
      { name: 'Soot', wishlist: true, ownedCount: 0 },
    ]);
  });
});

describe('purchase', () => {
  it('buys once on a double tap', async () => {
    const { database, services } = await openShoppingList();
    const checkbox = screen.getByRole('checkbox', { name: 'Bought: C1 White' });

    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
    await advanceTime(0);

    expect(getPaint(database, 'white').ownedCount).toBe(2);
    expect(services.playLightHaptic).toHaveBeenCalledTimes(1);
  });

  it('ignores the second press of a double tap on the row that moved up', async () => {
    await openShoppingList();

    await checkPaint('C1 White');
    await advanceTime(200);
    await checkPaint('C2 Black');

    expect(getPaintTitles()).toEqual(['C2 Black', 'E1 Gold']);
  });

  it('reverts only the latest purchase on Undo', async () => {
    await openShoppingList();
    await checkPaint('C1 White');
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    await checkPaint('C2 Black');

    await pressButton('Undo');

    expect(getPaintTitles()).toEqual(['C2 Black', 'E1 Gold']);
  });

  it('withdraws Undo after 5 seconds', async () => {
    await openShoppingList();
    await checkPaint('C1 White');

    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('restarts the Undo timeout with each purchase', async () => {
    await openShoppingList();
    await checkPaint('C1 White');
    await advanceTime(4000);

    await checkPaint('C2 Black');
    await advanceTime(4900);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('keeps the row when the disk is full', async () => {
    fillDisk(await openShoppingList());

    await checkPaint('C1 White');

    expect(screen.getByText('Could not save — free some space')).toBeOnTheScreen();
    expect(getPaintTitles()).toContain('C1 White');
  });
});

describe('list of more than one page', () => {
  const paints = Array.from({ length: 150 }, (_, index) =>
    createPaintFixture({ code: `C${index + 1}`, quantity: 'low' }),
  );

  it('counts every paint in the brand heading', async () => {
    await openShoppingList({ paints });

    expect(screen.getByRole('heading', { name: 'Kumo · 150' })).toBeOnTheScreen();
  });

  it('shares every paint', async () => {
    const { services } = await openShoppingList({ paints });

    await pressButton('Share list');

    const [sharedText] = services.sharing.shareText.mock.lastCall;
    expect(sharedText.match(/^- C\d+/gm)).toHaveLength(150);
  });

  it('copies every paint', async () => {
    const { services } = await openShoppingList({ paints });

    await pressButton('Copy');

    const [copiedText] = services.copyText.mock.lastCall;
    expect(copiedText.match(/^- C\d+/gm)).toHaveLength(150);
  });
});

describe('Share list and Copy', () => {
  it('shares again while an earlier share is pending', async () => {
    const { services } = await openShoppingList();
    services.sharing.shareText.mockReturnValue(new Promise(() => {}));

    await pressButton('Share list');
    await pressButton('Share list');

    expect(services.sharing.shareText).toHaveBeenCalledTimes(2);
  });

  it('reports a failed share', async () => {
    const { services } = await openShoppingList();
    services.sharing.shareText.mockRejectedValue(new Error('no activity found'));

    await pressButton('Share list');

    expect(screen.getByText(/^Could not share the list/)).toBeOnTheScreen();
  });

  it('confirms a copy', async () => {
    await openShoppingList();

    await pressButton('Copy');

    expect(screen.getByText('List copied')).toBeOnTheScreen();
  });

  it('reports a failed copy', async () => {
    const { services } = await openShoppingList();
    services.copyText.mockRejectedValue(new Error('clipboard unavailable'));

    await pressButton('Copy');

    expect(screen.getByText(/^Could not copy the list/)).toBeOnTheScreen();
  });
});
