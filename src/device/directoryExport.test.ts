import { Directory, File } from 'expo-file-system';
import { COPY_CHUNK_BYTES, saveToDirectory } from './directoryExport';
import { fileStorage } from './fileStorage';

const BACKUP = { directory: 'exports', name: 'backup.json' };
const BACKUP_BYTES = Buffer.alloc(COPY_CHUNK_BYTES + 5, 'abc');
const MIME_TYPE = 'application/json';
const pickedDirectory = new Directory('content://documents/tree/Backups');
const savedFile = new File(pickedDirectory, 'backup.json');

beforeEach(() => {
  fileStorage.writeBase64(BACKUP, BACKUP_BYTES.toString('base64'));
  pickedDirectory.create({ intermediates: true, overwrite: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
});

afterEach(() => jest.restoreAllMocks());

it('copies every byte into the picked directory', async () => {
  expect(await saveToDirectory(BACKUP, MIME_TYPE)).toBe(true);

  expect(BACKUP_BYTES.equals(savedFile.bytesSync())).toBe(true);
});

it('creates the file with mimeType', async () => {
  await saveToDirectory(BACKUP, MIME_TYPE);

  expect(savedFile.type).toBe(MIME_TYPE);
});

it('writes at most COPY_CHUNK_BYTES at a time', async () => {
  const writeSpy = jest.spyOn(File.prototype, 'write');

  await saveToDirectory(BACKUP, MIME_TYPE);

  expect(writeSpy.mock.calls.map(([chunk]) => chunk.length)).toEqual([COPY_CHUNK_BYTES, 5]);
});

it('resolves with false after cancellation', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

  expect(await saveToDirectory(BACKUP, MIME_TYPE)).toBe(false);
});

it('rethrows other picker errors', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

  await expect(saveToDirectory(BACKUP, MIME_TYPE)).rejects.toThrow('No activity');
});

it('deletes only the partial file when a write fails', async () => {
  pickedDirectory.createFile('previous.json', MIME_TYPE);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(saveToDirectory(BACKUP, MIME_TYPE)).rejects.toThrow('ENOSPC');

  expect(pickedDirectory.info().files).toEqual(['previous.json']);
});

it('rejects when the provider drops bytes without an error', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => undefined);

  await expect(saveToDirectory(BACKUP, MIME_TYPE)).rejects.toThrow(
    `Saved 5 of ${BACKUP_BYTES.length} bytes`,
  );
});

it('ignores a second call while the first is pending', async () => {
  const results = await Promise.all([
    saveToDirectory(BACKUP, MIME_TYPE),
    saveToDirectory(BACKUP, MIME_TYPE),
  ]);

  expect(results).toEqual([true, false]);
});
