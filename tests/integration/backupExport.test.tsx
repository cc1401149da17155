import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { waitForTimeout } from '../../src/domain/waitForTimeout';
import { locatePhotoFile } from '../../src/photos/photoFiles';
import { createLinkedCollection } from '../helpers/backup';
import { renderApp } from '../helpers/renderApp';
import { advanceTime, pressButton } from '../helpers/userActions';

const BACKUP_FILE = { directory: 'exports', name: 'kit-record-20270109-1200.json' };
const PHOTO_READ_MS = 1000;

let services;

beforeEach(async () => {
  ({ services } = await renderApp(createLinkedCollection()));
  await pressButton('Settings');
});

/** Starts an export and returns while it reads the second of two photos. */
async function startSlowExport() {
  const readBase64 = services.files.readBase64.bind(services.files);
  services.files.readBase64 = (file) => waitForTimeout(PHOTO_READ_MS).then(() => readBase64(file));
  await pressButton('Export backup');
  await advanceTime(1.5 * PHOTO_READ_MS);
}

function setPhotoSize(sizeBytes) {
  jest.spyOn(services.files, 'getFileInfo').mockReturnValue({ sizeBytes, modifiedAtMs: 0 });
}

it('shows that no backup exists, with its estimated size', () => {
  expect(screen.getByText('None created yet · about 4 KB')).toBeOnTheScreen();
});

it('opens the share sheet with the backup file', async () => {
  await pressButton('Export backup');

  expect(services.sharing.shareFile.mock.calls).toEqual([[BACKUP_FILE, 'application/json']]);
});

it('exports once after a double tap', async () => {
  const exportButton = screen.getByRole('button', { name: 'Export backup' });

  fireEvent.press(exportButton);
  fireEvent.press(exportButton);
  await advanceTime(0);

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

it('shows when the last backup was created', async () => {
  await pressButton('Export backup');
  await pressButton('Done');

  expect(screen.getByText(/^Last created 9 Jan 2027/)).toBeOnTheScreen();
});

it('counts a photo whose file is missing', async () => {
  services.files.deleteFile(locatePhotoFile('kit-photo.jpg'));

  await pressButton('Export backup');

  expect(screen.getByText('1 photo left out')).toBeOnTheScreen();
});

it('offers the file again after the share sheet fails', async () => {
  services.sharing.shareFile.mockRejectedValueOnce(new Error('No activity'));
  await pressButton('Export backup');
  await pressButton('OK');

  await pressButton('Share again');

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
});

it('names the free space that is missing', async () => {
  setPhotoSize(30_000_000);
  services.files.availableBytes = 60_000_000;

  await pressButton('Export backup');

  expect(screen.getByText('Could not save — free some space')).toBeOnTheScreen();
  expect(screen.getByText(/needs about 40 MB more free space/)).toBeOnTheScreen();
});

describe('progress', () => {
  it('counts the photos', async () => {
    await startSlowExport();

    expect(
      screen.getByRole('progressbar', { name: 'Added 1 of 2 photos' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });

  it('keeps the screen awake only while the export runs', async () => {
    await startSlowExport();
    expect(services.setKeepAwake).toHaveBeenLastCalledWith(true);

    await advanceTime(PHOTO_READ_MS);

    expect(services.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  it('creates no backup after Cancel', async () => {
    await startSlowExport();

    await pressButton('Cancel');
    await advanceTime(PHOTO_READ_MS);

    expect(services.files.listFileNames('exports')).toEqual([]);
    expect(screen.getByText(/^None created yet/)).toBeOnTheScreen();
  });
});

describe('size warning', () => {
  it('does not appear for 199 MB', async () => {
    setPhotoSize(74_600_000);

    await pressButton('Export backup');

    expect(services.sharing.shareFile).toHaveBeenCalled();
  });

  it('appears for 201 MB', async () => {
    setPhotoSize(75_400_000);

    await pressButton('Export backup');

    expect(screen.getByText(/^The file will be about 201 MB/)).toBeOnTheScreen();
  });

  it.each([
    ['Export anyway', [BACKUP_FILE.name]],
    ['Cancel', []],
  ])('after %s leaves the files %j', async (buttonName, expectedFileNames) => {
    setPhotoSize(75_400_000);
    await pressButton('Export backup');

    await pressButton(buttonName);

    expect(services.files.listFileNames('exports')).toEqual(expectedFileNames);
  });
});

it('offers Save to folder only on Android', async () => {
  await pressButton('Export backup');

  expect(screen.queryAllByRole('button', { name: 'Save to folder' })).toHaveLength(
    Platform.select({ android: 1, ios: 0 }),
  );
});

describe('Save to folder', () => {
  let platformProperty;

  beforeEach(() => {
    platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platformProperty.restore());

  async function saveToDirectory() {
    await pressButton('Export backup');
    await pressButton('Save to folder');
    await advanceTime(1000);
  }

  it('copies the backup file and confirms it', async () => {
    await saveToDirectory();

    expect(services.sharing.saveToDirectory).toHaveBeenCalledWith(BACKUP_FILE, 'application/json');
    expect(screen.getByText('Backup saved to the folder')).toBeOnTheScreen();
  });

  it('shows a busy state and keeps the screen awake during the copy', async () => {
    services.sharing.saveToDirectory.mockReturnValue(new Promise(() => {}));

    await saveToDirectory();

    expect(screen.getByText('Saving to folder')).toBeOnTheScreen();
    expect(services.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('offers the file again after the picker is canceled', async () => {
    services.sharing.saveToDirectory.mockResolvedValue(false);

    await saveToDirectory();

    expect(screen.getByText('Backup file created')).toBeOnTheScreen();
  });

  it('reports a failed copy', async () => {
    services.sharing.saveToDirectory.mockRejectedValue(new Error('EIO'));

    await saveToDirectory();

    expect(screen.getByText('Could not save to that folder')).toBeOnTheScreen();
  });
});
