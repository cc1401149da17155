import {
  createLinkedCollection,
  prepareBackupText,
  readStorageSnapshot,
  saveDraftWithPhoto,
  VERSION_1_BACKUP,
} from '../../tests/helpers/backup';
import { createTestContext } from '../../tests/helpers/createTestContext';
import { createPhotoFixture, CURRENT_TIMESTAMP } from '../../tests/helpers/fixtures';
import { insertPhotos } from '../database/photoRepository';
import { startLaunchCleanup } from './launchCleanup';

const HOUR_MS = 3_600_000;
const REFERENCED_FILE_NAMES = ['kit-photo.jpg', 'stage-photo.jpg'];

let context;
let files;

beforeEach(async () => {
  context = await createTestContext(createLinkedCollection());
  files = context.services.files;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function createFile(directory, name) {
  files.writeBase64({ directory, name }, '');
}

function startCleanupAfter(elapsedMs) {
  context.services.getCurrentTime.mockReturnValue(
    new Date(Date.parse(CURRENT_TIMESTAMP) + elapsedMs),
  );
  return startLaunchCleanup(context);
}

async function runCleanupAfter(elapsedMs) {
  startCleanupAfter(elapsedMs);
  await jest.runAllTimersAsync();
}

it('deletes the photo files that no row references', async () => {
  Array.from({ length: 1200 }).forEach((_, index) => createFile('photos', `orphan-${index}.jpg`));

  await runCleanupAfter(HOUR_MS);

  expect(files.listFileNames('photos')).toEqual(REFERENCED_FILE_NAMES);
});

it('restores the old state after an import is killed before its commit', async () => {
  const initialSnapshot = readStorageSnapshot(context);
  await prepareBackupText(context, VERSION_1_BACKUP);

  await runCleanupAfter(HOUR_MS);

  expect(readStorageSnapshot(context)).toEqual(initialSnapshot);
});

it.each([
  ['exports', 'kit-record-20270109-1200.json', 25],
  ['exports', 'card.png', 25],
  ['exports', 'backup.partial', 1],
  ['imports', 'document', 1],
])('deletes %s/%s after %i hours', async (directory, name, elapsedHours) => {
  createFile(directory, name);

  await runCleanupAfter(elapsedHours * HOUR_MS);

  expect(files.listFileNames(directory)).toEqual([]);
});

it('keeps an export for a day', async () => {
  createFile('exports', 'card.png');

  await runCleanupAfter(23 * HOUR_MS);

  expect(files.listFileNames('exports')).toEqual(['card.png']);
});

it('keeps the photos of the draft', async () => {
  saveDraftWithPhoto(context, 'draft.jpg');

  await runCleanupAfter(HOUR_MS);

  expect(files.listFileNames('photos')).toContain('draft.jpg');
});

it.each([
  ['photos', 'unsaved.jpg'],
  ['exports', 'backup.partial'],
  ['imports', 'document'],
])('keeps %s/%s if it is created after the launch', async (directory, name) => {
  startCleanupAfter(HOUR_MS);
  createFile(directory, name);

  await jest.runAllTimersAsync();

  expect(files.listFileNames(directory)).toContain(name);
});

it('keeps a file that gets a row after the directory is listed', async () => {
  createFile('photos', 'copy.jpg');
  startCleanupAfter(HOUR_MS);
  await jest.advanceTimersByTimeAsync(15_000);
  insertPhotos(context.database, [
    createPhotoFixture({ id: 'copy', ownerType: 'kit', ownerId: 'kit' }),
  ]);

  await jest.runAllTimersAsync();

  expect(files.listFileNames('photos')).toContain('copy.jpg');
});

it('does not list the photo directory during the first seconds', async () => {
  const readDirectory = jest.spyOn(files, 'readDirectory');

  startCleanupAfter(HOUR_MS);
  await jest.advanceTimersByTimeAsync(5000);

  expect(readDirectory).not.toHaveBeenCalledWith('photos');
});

it.each([
  ['draft', `INSERT INTO drafts VALUES (1, '{"form":"unknown"}')`],
  ['photo table', 'ALTER TABLE photos RENAME TO renamed_photos'],
])('deletes no photo if the %s is unreadable', async (_, corruptingStatement) => {
  jest.spyOn(console, 'warn').mockImplementation();
  createFile('photos', 'orphan.jpg');
  context.database.connection.execSync(corruptingStatement);

  await runCleanupAfter(HOUR_MS);

  expect(files.listFileNames('photos')).toEqual([...REFERENCED_FILE_NAMES, 'orphan.jpg']);
});

it('keeps the files of a running import if the app mounts again in the same process', async () => {
  await runCleanupAfter(HOUR_MS);
  const { writtenFileUris } = await prepareBackupText(context, VERSION_1_BACKUP);

  await runCleanupAfter(2 * HOUR_MS);

  expect(files.listFileNames('photos')).toEqual([...REFERENCED_FILE_NAMES, ...writtenFileUris]);
});

it('deletes nothing after it is canceled', async () => {
  createFile('photos', 'orphan.jpg');
  const cancelCleanup = startCleanupAfter(HOUR_MS);

  cancelCleanup();
  await jest.runAllTimersAsync();

  expect(files.listFileNames('photos')).toContain('orphan.jpg');
});
