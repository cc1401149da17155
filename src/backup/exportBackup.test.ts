import { createLinkedCollection, exportBackupText } from '../../tests/helpers/backup';
import { createTestContext } from '../../tests/helpers/createTestContext';
import { createJpegBytes, createKitFixture, CURRENT_TIMESTAMP } from '../../tests/helpers/fixtures';
import { locatePhotoFile } from '../photos/photoFiles';
import { exportBackup } from './exportBackup';
import { createTask, TaskCanceledError } from './task';

let context;
let files;

beforeEach(async () => {
  context = await createTestContext(createLinkedCollection());
  files = context.services.files;
});

const runExport = (task = createTask()) => exportBackup(context, 0, task);
const exportDocument = async () => JSON.parse(await exportBackupText(context));

describe('document', () => {
  it('starts with the format, the version and the time', async () => {
    expect(Object.entries(await exportDocument()).slice(0, 3)).toEqual([
      ['format', 'kit-record-backup'],
      ['schemaVersion', 1],
      ['exportedAt', CURRENT_TIMESTAMP],
    ]);
  });

  it('ends with the images, as base64 by photo id', async () => {
    expect(Object.entries(await exportDocument()).at(-1)).toEqual([
      'images',
      {
        'kit-photo': Buffer.from(createJpegBytes('kit-photo')).toString('base64'),
        'stage-photo': Buffer.from(createJpegBytes('stage-photo')).toString('base64'),
      },
    ]);
  });

  it('omits the device settings', async () => {
    expect((await exportDocument()).settings).toEqual({ currencySymbol: '¥', schemaVersion: 1 });
  });

  it('omits sortIndex and the derived columns', async () => {
    expect(await exportBackupText(context)).not.toMatch(/"(sortIndex|\w+Key)"/);
  });
});

describe('summary', () => {
  it('reports the size in bytes', async () => {
    context = await createTestContext({ kits: [createKitFixture({ name: '強襲型' })] });

    const { file, sizeBytes } = await runExport();

    expect(sizeBytes).toBe(context.services.files.getFileInfo(file).sizeBytes);
  });
});

describe.each([
  ['missing', (file) => files.deleteFile(file)],
  ['empty', (file) => files.writeBase64(file, '')],
  ['truncated', (file) => files.writeBase64(file, '/9j/4AAA')],
])('a photo whose file is %s', (_, corruptFile) => {
  beforeEach(() => {
    corruptFile(locatePhotoFile('kit-photo.jpg'));
  });

  it('has no image', async () => {
    expect(Object.keys((await exportDocument()).images)).toEqual(['stage-photo']);
  });

  it('is counted as missing', async () => {
    expect((await runExport()).missingPhotoCount).toBe(1);
  });
});

describe('file', () => {
  it('is named after the local time', async () => {
    context.services.getCurrentTime.mockReturnValue(new Date(2027, 2, 4, 17, 5));

    await runExport();

    expect(files.listFileNames('exports')).toEqual(['kit-record-20270304-1705.json']);
  });

  it('has a temporary name while it is incomplete', async () => {
    const fileNames = new Set();

    await runExport({
      yieldIfDue: async () => void fileNames.add(files.listFileNames('exports')[0]),
    });

    expect([...fileNames]).toEqual([expect.stringMatching(/\.partial$/)]);
  });

  it('replaces an earlier backup', async () => {
    files.writeBase64({ directory: 'exports', name: 'kit-record-20270109-1100.json' }, '');

    await runExport();

    expect(files.listFileNames('exports')).toEqual(['kit-record-20270109-1200.json']);
  });

  it('does not replace a share card', async () => {
    files.writeBase64({ directory: 'exports', name: 'card.png' }, '');

    await runExport();

    expect(files.listFileNames('exports')).toContain('card.png');
  });

  it('is not created without enough free space', async () => {
    files.availableBytes = 100_000_000;

    await expect(exportBackup(context, 90_000_000, createTask())).rejects.toMatchObject({
      missingBytes: 10_000_000,
    });
    expect(files.listFileNames('exports')).toEqual([]);
  });

  it('is deleted after a cancellation', async () => {
    await expect(runExport(createTask({ signal: AbortSignal.abort() }))).rejects.toThrow(
      TaskCanceledError,
    );
    expect(files.listFileNames('exports')).toEqual([]);
  });

  it.each(['readBase64', 'moveFile'])('is deleted after %s fails', async (methodName) => {
    jest.spyOn(files, methodName).mockRejectedValue(new Error('EIO'));

    await expect(runExport()).rejects.toThrow('EIO');
    expect(files.listFileNames('exports')).toEqual([]);
  });
});
