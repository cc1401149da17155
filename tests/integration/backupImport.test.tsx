import { act, screen } from '@testing-library/react-native';
import { waitForTimeout } from '../../src/domain/waitForTimeout';
import { showSuccess } from '../../src/stores/snackbarStore';
import {
  createEditedBackup,
  createLinkedCollection,
  readStorageSnapshot,
  VERSION_1_BACKUP,
} from '../helpers/backup';
import { fillDisk } from '../helpers/fillDisk';
import { queuePickedDocument } from '../helpers/pickerResults';
import { renderApp, restartApp } from '../helpers/renderApp';
import { advanceTime, pressButton, pressRadio } from '../helpers/userActions';

const IMPORTED_KIT_LABEL = 'Halberd 強襲型, MG, Completed';

let context;
let initialSnapshot;

beforeEach(async () => {
  context = await renderApp(createLinkedCollection());
  initialSnapshot = readStorageSnapshot(context);
});

async function startImport() {
  await pressButton('Settings');
  await pressButton('Import backup');
}

async function pickBackup(content = VERSION_1_BACKUP) {
  queuePickedDocument(context.services, content);
  await startImport();
}

async function confirmReplacement() {
  await pressButton('Replace all data');
  await advanceTime(1000);
}

describe('confirmation', () => {
  it('shows the date of the backup', async () => {
    await pickBackup(createEditedBackup((backup) => (backup.exportedAt = '2026-12-12T12:00:00')));

    expect(screen.getByText(/^This backup was made on 12 Dec 2026/)).toBeOnTheScreen();
  });

  it('compares the current counts with those of the backup', async () => {
    await pickBackup();

    expect(screen.getByLabelText('Paints: 1 now, 2 in the backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos: 2 now, 3 in the backup')).toBeOnTheScreen();
  });

  it('warns about a photo without an image', async () => {
    await pickBackup(createEditedBackup(({ images }) => delete images.cover));

    expect(screen.getByText('1 photo is missing from this backup')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Close'])('changes nothing after %s', async (buttonName) => {
    await pickBackup();

    await pressButton(buttonName);

    expect(readStorageSnapshot(context)).toEqual(initialSnapshot);
  });

  it('leaves no file after the app is killed and launched again', async () => {
    await pickBackup();

    await restartApp({ ...context.services, getCurrentTime: () => new Date(2027, 0, 10) });
    await advanceTime(30_000);

    expect(readStorageSnapshot(context)).toEqual(initialSnapshot);
  });
});

describe('replacement', () => {
  it('closes Settings and shows only the imported kits', async () => {
    await pickBackup();

    await confirmReplacement();

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: IMPORTED_KIT_LABEL })).toBeOnTheScreen();
    expect(screen.queryByText('Kestrel Mk-II')).not.toBeOnTheScreen();
  });

  it('clears the kit filter', async () => {
    await pressRadio('Unopened 1');
    await pickBackup();

    await confirmReplacement();

    expect(screen.getByRole('radio', { name: 'All 1' })).toBeChecked();
  });

  it('clears a pending Undo', async () => {
    await pickBackup();
    act(() => showSuccess('Moved to On hold', jest.fn()));

    await confirmReplacement();

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('reports a full disk and keeps the data', async () => {
    await pickBackup();
    fillDisk(context);

    await confirmReplacement();

    expect(screen.getByText('Could not save — free some space')).toBeOnTheScreen();
    expect(readStorageSnapshot(context)).toEqual(initialSnapshot);
  });
});

it.each([
  [
    'This backup is from a newer Spruebook. Update the app to open it.',
    createEditedBackup((backup) => (backup.schemaVersion = 2)),
  ],
  ['The file is incomplete. Copy or download it again.', VERSION_1_BACKUP.slice(0, -20)],
  [
    'Kit 1 in the file has no valid “status”.',
    createEditedBackup(({ kits }) => (kits[0].status = 'sold')),
  ],
])('names the cause: %s', async (expectedText, content) => {
  await pickBackup(content);

  expect(screen.getByText('Not a valid backup file')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('reports a document that cannot be opened', async () => {
  context.services.pickDocument.mockRejectedValue(new Error('Provider is offline'));

  await startImport();

  expect(screen.getByText('Could not import the backup')).toBeOnTheScreen();
});

it('stays on Settings after the picker is canceled', async () => {
  await startImport();

  expect(screen.getByRole('button', { name: 'Import backup' })).toBeOnTheScreen();
});

it('returns to Settings unchanged after Cancel during the read', async () => {
  const { files } = context.services;
  const moveFile = files.moveFile.bind(files);
  files.moveFile = (uri, file) => waitForTimeout(1000).then(() => moveFile(uri, file));
  await pickBackup();

  await pressButton('Cancel');
  await advanceTime(2000);

  expect(screen.getByRole('button', { name: 'Import backup' })).toBeOnTheScreen();
  expect(readStorageSnapshot(context)).toEqual(initialSnapshot);
});
