import {
  createLinkedCollection,
  exportBackupText,
  importBackupText,
  limitReadSize,
  prepareBackupText,
  readStorageSnapshot,
  readUserData,
  saveDraftWithPhoto,
  VERSION_1_BACKUP,
} from '../../tests/helpers/backup';
import { createTestContext } from '../../tests/helpers/createTestContext';
import { CURRENT_TIMESTAMP } from '../../tests/helpers/fixtures';
import { queuePickedDocument } from '../../tests/helpers/pickerResults';
import { readCollection } from '../database/collectionRepository';
import { getDraft } from '../database/draftRepository';
import { findDuplicateKit } from '../database/kitRepository';
import { getSettings, updateSettings } from '../database/settingsRepository';
import { InsufficientSpaceError } from './freeSpace';
import { commitImport, discardImport, prepareImport } from './importBackup';
import { createTask, TaskCanceledError } from './task';

let context;
let files;
let initialSnapshot;

beforeEach(async () => {
  context = await createTestContext(createLinkedCollection());
  files = context.services.files;
  saveDraftWithPhoto(context, 'draft.jpg');
  initialSnapshot = readStorageSnapshot(context);
});

afterEach(() => jest.restoreAllMocks());

describe('prepareImport', () => {
  it('changes no row and no existing photo', async () => {
    await prepareBackupText(context, VERSION_1_BACKUP);

    expect(initialSnapshot).toMatchObject(readUserData(context));
  });

  it('leaves no file after discardImport', async () => {
    await discardImport(context, await prepareBackupText(context, VERSION_1_BACKUP));

    expect(readStorageSnapshot(context)).toEqual(initialSnapshot);
  });

  it('leaves no file if it is canceled after the first image', async () => {
    const controller = new AbortController();
    const writeBase64 = files.writeBase64.bind(files);
    files.writeBase64 = (file, base64) => {
      writeBase64(file, base64);
      controller.abort();
    };
    limitReadSize(context, 10);

    await expect(
      prepareBackupText(context, VERSION_1_BACKUP, createTask({ signal: controller.signal })),
    ).rejects.toThrow(TaskCanceledError);
    expect(readStorageSnapshot(context)).toEqual(initialSnapshot);
  });

  it('requires twice the size of a document that it must copy', async () => {
    const pickedDocument = queuePickedDocument(context.services, '', { isTemporaryCopy: false });
    files.availableBytes = 1_500_000_000;

    await expect(
      prepareImport(context, { ...pickedDocument, sizeBytes: 1_000_000_000 }, createTask()),
    ).rejects.toThrow(InsufficientSpaceError);
  });
});

describe('commitImport', () => {
  it('leaves only the files of the imported photos', async () => {
    await importBackupText(context, VERSION_1_BACKUP);

    const expectedFileUris = readCollection(context.database).photos.map((photo) => photo.fileUri);
    expect(files.listFileNames('photos')).toEqual(expectedFileUris);
  });

  it('replaces records that have the ids of the backup', async () => {
    const expectedUserData = readUserData(context);

    await importBackupText(context, await exportBackupText(context));

    expect(readUserData(context)).toEqual(expectedUserData);
  });

  it('gives the same result as on a fresh install', async () => {
    const freshContext = await createTestContext();
    await importBackupText(freshContext, VERSION_1_BACKUP);

    await importBackupText(context, VERSION_1_BACKUP);

    expect(readUserData(context)).toEqual(readUserData(freshContext));
  });

  it('deletes the draft', async () => {
    await importBackupText(context, VERSION_1_BACKUP);

    expect(getDraft(context.database)).toBeNull();
  });

  it('keeps the device settings', async () => {
    const deviceSettings = { themeMode: 'dark', lastExportedAt: CURRENT_TIMESTAMP } as const;
    updateSettings(context.database, deviceSettings);

    await importBackupText(context, VERSION_1_BACKUP);

    expect(getSettings(context.database)).toMatchObject(deviceSettings);
  });

  it('computes the derived columns', async () => {
    await importBackupText(context, VERSION_1_BACKUP);

    expect(findDuplicateKit(context.database, 'HALBERD強襲型')).toMatchObject({ id: 'kit-1' });
  });

  it('succeeds if the old files cannot be deleted', async () => {
    const prepared = await prepareBackupText(context, VERSION_1_BACKUP);
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(files, 'deleteFile').mockImplementation(() => {
      throw new Error('EIO');
    });

    await commitImport(context, prepared);

    expect(readUserData(context).kits).toMatchObject([{ id: 'kit-1' }]);
  });
});

describe('write failures', () => {
  // The document copy, 3 images, BEGIN, 8 deletes, a pragma, 12 inserts, the settings and COMMIT.
  const WRITE_COUNT = 28;

  /** Makes the file or database write at `failingIndex` throw. Returns the log of writes. */
  function injectWriteFailure(failingIndex) {
    const writes = [];

    function interceptWrites(target, methodName, statementSource) {
      const runMethod = target[methodName].bind(target);
      target[methodName] = (...methodArguments) => {
        const sqlOrFile = statementSource ?? methodArguments[0];
        const isWrite = !/^(select|ROLLBACK)/.test(sqlOrFile);
        if (isWrite && writes.push(sqlOrFile) - 1 === failingIndex) {
          throw new Error(`Injected failure of ${methodName}`);
        }
        return runMethod(...methodArguments);
      };
      return target;
    }

    const { connection } = context.database;
    const { prepareSync } = connection;
    interceptWrites(files, 'moveFile');
    interceptWrites(files, 'writeBase64');
    interceptWrites(connection, 'execSync');
    connection.prepareSync = (source) =>
      interceptWrites(prepareSync(source), 'executeForRawResultSync', source);
    return writes;
  }

  it(`an import performs ${WRITE_COUNT} writes`, async () => {
    const writes = injectWriteFailure(Infinity);

    await importBackupText(context, VERSION_1_BACKUP);

    expect(writes).toHaveLength(WRITE_COUNT);
  });

  it.each([...Array(WRITE_COUNT).keys()])(
    'keeps the old rows, photos and draft if write %i fails',
    async (writeIndex) => {
      injectWriteFailure(writeIndex);

      await expect(importBackupText(context, VERSION_1_BACKUP)).rejects.toThrow('Injected failure');
      expect(readStorageSnapshot(context)).toEqual(initialSnapshot);
      expect(getDraft(context.database)).not.toBeNull();
    },
  );
});
