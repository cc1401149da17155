import { fireEvent, screen } from '@testing-library/react-native';
import { readCollection } from '../../src/database/collectionRepository';
import { createScalematesCsv, readCsvFixture } from '../helpers/csvFiles';
import { fillDisk } from '../helpers/fillDisk';
import { createKitFixture } from '../helpers/fixtures';
import { mockListLayout } from '../helpers/mockListLayout';
import { queuePickedDocument } from '../helpers/pickerResults';
import { renderApp } from '../helpers/renderApp';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressRadio,
} from '../helpers/userActions';

const AMBIGUOUS_DATE_CSV = 'Name,Bought on\nMarten,03/02/2026';

async function pickFromSettings({ services }, recordType, content) {
  queuePickedDocument(services, content);
  await pressButton('Settings');
  await pressButton(`Add ${recordType} from CSV`);
  await advanceTime(0);
}

async function openPreview(recordType, content, collection = {}) {
  const context = await renderApp(collection);
  await pickFromSettings(context, recordType, content);
  return context;
}

describe('a large file', () => {
  beforeEach(() => mockListLayout({ width: 390, height: 200 }));

  it('shows a 300-row Scalemates export in the kit grid after three taps', async () => {
    const { services } = await renderApp();
    queuePickedDocument(services, createScalematesCsv(300));

    await pressButton('Settings');
    await pressButton('Add kits from CSV');
    await pressButton('Add 300 kits');

    expect(screen.getByRole('radio', { name: 'All 300' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'HG Halberd 1, HG, Unopened' })).toBeOnTheScreen();
    expect(screen.getByText('300 kits added')).toBeOnTheScreen();
  });
});

describe('adding kits', () => {
  it('clears a search that would hide the added kits', async () => {
    const context = await renderApp({ kits: [createKitFixture()] });
    await fillField('Search name or series', 'kestrel');
    await pickFromSettings(context, 'kits', 'Name\nMarten');

    await pressButton('Add 1 kit');

    expect(screen.getByRole('button', { name: 'Marten, Unopened' })).toBeOnTheScreen();
  });

  it('adds once after a double tap', async () => {
    const { database } = await openPreview('kits', 'Name\nMarten');
    const addButton = screen.getByRole('button', { name: 'Add 1 kit' });

    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await advanceTime(0);

    expect(readCollection(database).kits).toHaveLength(1);
  });

  it('keeps the preview when the disk is full', async () => {
    fillDisk(await openPreview('kits', 'Name\nMarten'));

    await pressButton('Add 1 kit');

    expect(screen.getByText('Could not save — free some space')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 1 kit' })).toBeEnabled();
  });
});

describe('kit preview', () => {
  it('lists the recognized columns and the columns kept in notes', async () => {
    await openPreview('kits', readCsvFixture('My-Stash.csv'));

    expect(screen.getByText('Topic → Series')).toBeOnTheScreen();
    expect(
      screen.getByText('Kept in notes: Brand, Number, Type, Bought at, Shelf'),
    ).toBeOnTheScreen();
  });

  it('names a currency other than the one in settings', async () => {
    await openPreview('kits', readCsvFixture('My-Stash.csv'));

    expect(screen.getByText('This file has prices in USD')).toBeOnTheScreen();
    expect(screen.getByText('¥69.50 in total · 1 without price')).toBeOnTheScreen();
  });

  it('shows an unreadable row with its number and cause', async () => {
    await openPreview('kits', readCsvFixture('kits-semicolon.csv'));

    await pressRadio('Unreadable 2');

    expect(screen.getByText('Row 8 · Glacier Sentry')).toBeOnTheScreen();
    expect(screen.getByText(/^Price “about 30” is not an amount/)).toBeOnTheScreen();
  });
});

describe('questions', () => {
  it('applies the chosen status only to rows without one', async () => {
    const { database } = await openPreview('kits', 'Name,Status\nMarten,\nHalberd,WIP');

    await pressRadio('Completed');
    await pressButton('Add 2 kits');

    expect(readCollection(database).kits).toMatchObject([
      { name: 'Halberd', status: 'in_progress' },
      { name: 'Marten', status: 'completed', completedAt: null },
    ]);
  });

  it('asks nothing if the file settles status and date order', async () => {
    await openPreview('kits', readCsvFixture('kits-semicolon.csv'));

    expect(screen.getByText('2 kits to add')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Which date|Status for)/)).not.toBeOnTheScreen();
  });

  it('applies the chosen date order', async () => {
    const { database } = await openPreview('kits', AMBIGUOUS_DATE_CSV);

    await pressRadio('Month first: 2 Mar 2026');
    await pressButton('Add 1 kit');

    expect(readCollection(database).kits).toMatchObject([{ purchaseDate: '2026-03-02' }]);
  });

  it('asks for an unanswered date order before adding', async () => {
    const { database } = await openPreview('kits', AMBIGUOUS_DATE_CSV);

    await pressButton('Add 1 kit');
    await pressButton('Day first: 3 Feb 2026');

    expect(readCollection(database).kits).toMatchObject([{ purchaseDate: '2026-02-03' }]);
  });
});

describe('duplicates', () => {
  const collection = { kits: ['Marten', 'Halberd'].map((name) => createKitFixture({ name })) };

  it('skips kits that are already in the collection', async () => {
    await openPreview('kits', 'Name\nMarten\nHalberd', collection);

    expect(screen.getByRole('button', { name: 'Nothing to add' })).toBeDisabled();
  });

  it('adds a checked duplicate beside the owned kit', async () => {
    const { database } = await openPreview('kits', 'Name\nMarten\nHalberd', collection);

    await pressControl('checkbox', 'Include Halberd, row 3');
    await pressButton('Add 1 kit');

    expect(readCollection(database).kits).toMatchObject([...collection.kits, { name: 'Halberd' }]);
  });

  it('checks every duplicate with Include all', async () => {
    await openPreview('kits', 'Name\nMarten\nHalberd', collection);

    await pressButton('Include all');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

describe('paints', () => {
  it('shows the added paints in the cabinet', async () => {
    await openPreview('paints', readCsvFixture('paints.csv'));

    await pressButton('Add 5 paints');

    expect(screen.getByLabelText('Paints tab')).toBeSelected();
    expect(screen.getByText('E-12 Gold')).toBeOnTheScreen();
  });

  it('opens the cabinet although another segment was showing', async () => {
    const context = await renderApp();
    await openTab('Paints');
    await pressControl('tab', 'Recipes');
    await pickFromSettings(context, 'paints', 'Name\nGold');

    await pressButton('Add 1 paint');

    expect(screen.getByText('Gold')).toBeOnTheScreen();
  });

  it('counts the paints without a hex', async () => {
    await openPreview('paints', 'Name,Hex\nGold,\nRust,\nSoot,#222');

    expect(screen.getByText('2 paints have no hex colour')).toBeOnTheScreen();
    expect(screen.getByText('1 coloured by name · 1 left grey')).toBeOnTheScreen();
  });

  it('names the row that a duplicate repeats', async () => {
    await openPreview('paints', readCsvFixture('paints.csv'));

    await pressRadio('Duplicates 1');

    expect(screen.getByText(/^Row 3 repeats row 2/)).toBeOnTheScreen();
  });
});

describe('file choice', () => {
  it('stays in Settings after the picker is canceled', async () => {
    await renderApp();

    await pressButton('Settings');
    await pressButton('Add kits from CSV');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('reports a picker that fails to open', async () => {
    const { services } = await renderApp();
    services.pickDocument.mockRejectedValueOnce(new Error('No activity handles the intent'));

    await pressButton('Settings');
    await pressButton('Add kits from CSV');

    expect(screen.getByText('Could not open your files')).toBeOnTheScreen();
  });

  it.each([
    ['Save it as CSV UTF-8', Buffer.from('Name\nKämpe', 'latin1')],
    ['This file is too large', new Uint8Array(10_000_001)],
    ['This file has too many rows', `Name\n${'Marten\n'.repeat(20_001)}`],
    ['No column names found', 'Marten,HG\nHalberd,MG'],
    ['No kits in this file', ''],
    ['Check the quotes in row 2', 'Name\n"Marten'],
  ])('refuses a file with "%s"', async (expectedTitle, content) => {
    await openPreview('kits', content);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('lists the recognized headers after a refusal', async () => {
    await openPreview('kits', 'Marten,HG');

    await pressButton('See column names');

    expect(screen.getByText(/^Bought on, /)).toBeOnTheScreen();
  });

  it('previews another file after a refusal', async () => {
    const { services } = await openPreview('kits', '');
    queuePickedDocument(services, 'Name\nMarten');

    await pressButton('Choose another file');

    expect(await screen.findByText('1 kit to add')).toBeOnTheScreen();
  });
});
