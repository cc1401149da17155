import {
  createEditedBackup,
  importBackupText,
  prepareBackupText,
  readUserData,
  VERSION_1_BACKUP,
} from '../../tests/helpers/backup';
import { createTestContext } from '../../tests/helpers/createTestContext';
import { createJpegBytes } from '../../tests/helpers/fixtures';
import { setTimeZone } from '../../tests/helpers/timeZone';
import { deleteStage } from '../operations/stageOperations';

const BACKUP = JSON.parse(VERSION_1_BACKUP);

async function restoreUserData(content) {
  const context = await createTestContext();
  await importBackupText(context, content);
  return readUserData(context);
}

const restoreEditedBackup = (editBackup) => restoreUserData(createEditedBackup(editBackup));

it('imports every field of a version 1 backup', async () => {
  const [cover, primed, painted] = BACKUP.photos.map(({ fileUri, ...photo }) => ({
    ...photo,
    bytes: createJpegBytes(photo.id),
  }));

  expect(await restoreUserData(VERSION_1_BACKUP)).toEqual({
    currencySymbol: '€',
    kits: BACKUP.kits,
    stages: [{ ...BACKUP.stages[0], recipeId: 'recipe-1', thinnerPercent: null }],
    photos: [
      { ...cover, sortIndex: 0 },
      { ...primed, sortIndex: 0 },
      { ...painted, sortIndex: 1 },
    ],
    paints: BACKUP.paints,
    stagePaints: BACKUP.stagePaints.map((stagePaint, sortIndex) => ({ ...stagePaint, sortIndex })),
    recipes: BACKUP.recipes,
    recipeItems: BACKUP.recipeItems.map((item, sortIndex) => ({ ...item, sortIndex })),
  });
});

it.each([
  ['no whitespace', JSON.stringify(BACKUP)],
  ['tabs and CRLF', JSON.stringify(BACKUP, null, '\t').replace(/\n/g, '\r\n')],
  ['a byte-order mark', `\uFEFF${VERSION_1_BACKUP}`],
  ['reversed key order', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
  ['escaped slashes', VERSION_1_BACKUP.replace(/\//g, '\\/')],
  ['an escaped surrogate pair', VERSION_1_BACKUP.replace('🎨', '\\ud83c\\udfa8')],
  ['null fields omitted', JSON.stringify(BACKUP, (_, value) => value ?? undefined)],
  ['lowercase hex colors', VERSION_1_BACKUP.replace('#1D3F8A', '#1d3f8a')],
  ['unpadded base64', VERSION_1_BACKUP.replace(/=/g, '')],
  ['line breaks in base64', VERSION_1_BACKUP.replace(/\/9j\//g, '/9j/\\r\\n')],
  [
    'an unknown top-level key',
    JSON.stringify({ ...BACKUP, extra: { images: { cover: 1 }, kits: [1] } }),
  ],
  ['an unknown record key', createEditedBackup(({ kits }) => (kits[0].tags = ['rare']))],
])('imports the same data from a file with %s', async (_, content) => {
  expect(await restoreUserData(content)).toEqual(await restoreUserData(VERSION_1_BACKUP));
});

it.each([
  ['2026-06-01T12:00:00Z', '2026-06-01T12:00:00.000Z'],
  ['2026-06-01T12:00:00.123456Z', '2026-06-01T12:00:00.123Z'],
  ['2026-06-01T12:00:00+02:00', '2026-06-01T10:00:00.000Z'],
  ['2026-06-01T12:00:00.5-0730', '2026-06-01T19:30:00.500Z'],
  ['2026-06-01T12:00:00', '2026-06-01T03:00:00.000Z'],
])('imports the timestamp %s in Tokyo as %s', async (timestamp, expectedTimestamp) => {
  setTimeZone('Asia/Tokyo');

  const { kits } = await restoreEditedBackup((backup) => (backup.kits[0].createdAt = timestamp));

  expect(kits[0].createdAt).toBe(expectedTimestamp);
});

it.each(['stagePaints', 'recipeItems'])('keeps %s whose paint was deleted', async (tableName) => {
  const userData = await restoreEditedBackup(({ paints }) => paints.shift());

  expect(userData[tableName].map((row) => row.paintId)).toEqual([null, 'white']);
});

it.each([
  [undefined, 'recipe-1'],
  [null, null],
])("imports recipeId %p of a recipe's source stage as %p", async (recipeId, expectedRecipeId) => {
  const { stages } = await restoreEditedBackup((backup) => (backup.stages[0].recipeId = recipeId));

  expect(stages[0].recipeId).toBe(expectedRecipeId);
});

it('gives brands that normalize alike the first spelling', async () => {
  const { paints } = await restoreEditedBackup((backup) => (backup.paints[1].brand = 'ＫＵＭＯ'));

  expect(paints.map((paint) => paint.brand)).toEqual(['Kumo', 'Kumo']);
});

it('imports a completed kit without a completed date', async () => {
  const { kits } = await restoreEditedBackup((backup) => (backup.kits[0].completedAt = null));

  expect(kits).toMatchObject([{ status: 'completed', completedAt: null }]);
});

describe('photos', () => {
  describe.each([undefined, null, ''])('a photo whose image is %p', (image) => {
    const content = createEditedBackup(({ images }) => (images.cover = image));

    it('keeps its record', async () => {
      const { photos } = await restoreUserData(content);

      expect(photos[0]).toMatchObject({ id: 'cover', bytes: null });
    });

    it('is counted as missing', async () => {
      const { missingPhotoCount } = await prepareBackupText(await createTestContext(), content);

      expect(missingPhotoCount).toBe(1);
    });
  });

  it('keeps metadata after the JPEG end marker', async () => {
    const bytes = Uint8Array.from([...createJpegBytes('cover'), ...Buffer.from('SEFT')]);

    const { photos } = await restoreEditedBackup(
      ({ images }) => (images.cover = Buffer.from(bytes).toString('base64')),
    );

    expect(photos[0].bytes).toEqual(bytes);
  });

  it('keeps no file for an image without a photo record', async () => {
    const context = await createTestContext();

    await importBackupText(
      context,
      createEditedBackup(({ photos }) => photos.pop()),
    );

    expect(context.services.files.listFileNames('photos')).toHaveLength(2);
  });

  it.each(['../../SQLite/spruebook.db', '__proto__'])(
    'generates the file name for the photo id %s',
    async (photoId) => {
      const context = await createTestContext();

      await importBackupText(context, VERSION_1_BACKUP.replace(/primed/g, photoId));

      expect(context.services.files.listFileNames('photos')).toEqual(
        Array(3).fill(expect.stringMatching(/^[\da-f-]{36}\.jpg$/)),
      );
    },
  );

  it('keeps a cover that was a stage photo after the stage is deleted', async () => {
    const context = await createTestContext();
    await importBackupText(
      context,
      createEditedBackup(({ kits }) => (kits[0].coverPhotoId = 'painted')),
    );

    deleteStage(context, 'stage-1');

    const { kits, photos } = readUserData(context);
    expect(photos.find(({ id }) => id === kits[0].coverPhotoId).bytes).toEqual(
      createJpegBytes('painted'),
    );
  });
});
