import {
  createEditedBackup,
  createLinkedCollection,
  importBackupText,
  limitReadSize,
  readStorageSnapshot,
  VERSION_1_BACKUP,
} from '../../tests/helpers/backup';
import { createTestContext } from '../../tests/helpers/createTestContext';
import { createJpegBytes } from '../../tests/helpers/fixtures';

async function expectRejection(content, problem) {
  const context = await createTestContext(createLinkedCollection());
  const initialSnapshot = readStorageSnapshot(context);

  await expect(importBackupText(context, content)).rejects.toHaveProperty('problem', problem);
  expect(readStorageSnapshot(context)).toEqual(initialSnapshot);
}

function createBackupWithValue(tableName, fieldName, value) {
  return createEditedBackup((backup) => (backup[tableName][0][fieldName] = value));
}

it('rejects an empty file', async () => {
  await expectRejection('', { kind: 'empty' });
});

it.each([
  ['UTF-16', Buffer.from(`\uFEFF${VERSION_1_BACKUP}`, 'utf16le')],
  ['CSV', 'name,grade\nHalberd,MG'],
  ['a JPEG', createJpegBytes('cover')],
])('rejects %s as not JSON', async (_, content) => {
  await expectRejection(content, { kind: 'notJson' });
});

it.each([
  ['a JSON array', '[{"format":"kit-record-backup"}]'],
  ['JSON null', 'null'],
  ['an unrelated object', '{"name":"package","images":{"logo":"logo.png"}}'],
  ['another format with a higher version', '{"schemaVersion":9,"format":"recipes"}'],
  ['100,000 nested arrays', '['.repeat(100_000)],
])('rejects %s as not a backup', async (_, content) => {
  await expectRejection(content, { kind: 'notBackup' });
});

it.each([
  ['first', '{"format":"kit-record-backup","schemaVersion":2,"kits":{}}'],
  ['last', '{"images":{"cover":{}},"kits":{},"schemaVersion":2,"format":"kit-record-backup"}'],
])('rejects a newer version whose header comes %s', async (_, content) => {
  await expectRejection(content, { kind: 'newerVersion', schemaVersion: 2 });
});

it('reads no further than the header of a newer version', async () => {
  const context = await createTestContext();
  const onRead = limitReadSize(context, 100);
  const content = createEditedBackup((backup) => (backup.schemaVersion = 2));

  await expect(importBackupText(context, content)).rejects.toThrow('newerVersion');
  expect(onRead).toHaveBeenCalledTimes(1);
});

it.each([
  ['in the header', 20],
  ['in the records', 1000],
  ['in the last image', -15],
  ['before the last brace', -2],
])('rejects a file that ends %s as truncated', async (_, endIndex) => {
  await expectRejection(VERSION_1_BACKUP.slice(0, endIndex), { kind: 'truncated' });
});

it.each([
  ['a syntax error', VERSION_1_BACKUP.replace('"recipes":', '"recipes"')],
  ['a second document', VERSION_1_BACKUP.repeat(2)],
  ['invalid UTF-8', Buffer.from('{"format":"kit-record-backup","note":"Kämpfer"}', 'latin1')],
  ['an array of images', createEditedBackup((backup) => (backup.images = [backup.images.cover]))],
])('rejects a backup with %s as invalid JSON', async (_, content) => {
  await expectRejection(content, { kind: 'invalidJson', byteOffset: expect.any(Number) });
});

it('reports the offset of a syntax error', async () => {
  await expectRejection('{"format":"kit-record-backup",}', { kind: 'invalidJson', byteOffset: 30 });
});

it.each([
  ['schemaVersion', '1'],
  ['schemaVersion', undefined],
  ['exportedAt', 'yesterday'],
  ['settings', undefined],
  ['kits', undefined],
  ['paints', {}],
])('rejects a backup whose %s is %p', async (fieldName, value) => {
  const content = createEditedBackup((backup) => (backup[fieldName] = value));

  await expectRejection(content, { kind: 'invalidField', fieldName });
});

it.each([
  ['kits', 'name', ' '],
  ['kits', 'name', 'x'.repeat(121)],
  ['kits', 'priceMinor', -1],
  ['kits', 'priceMinor', 24.99],
  ['kits', 'status', 'sold'],
  ['kits', 'purchaseDate', '2026-02-30'],
  ['kits', 'createdAt', '2026-02-30T12:00:00Z'],
  ['kits', 'createdAt', '2026-06-01T12:00:00+Tokyo'],
  ['stages', 'note', 'x'.repeat(2001)],
  ['photos', 'ownerType', 'paint'],
  ['paints', 'swatchHex', 'blue'],
  ['paints', 'ownedCount', -1],
  ['stagePaints', 'parts', 101],
  ['recipes', 'thinnerPercent', 301],
  ['recipeItems', 'parts', null],
])('rejects an invalid %s.%s (case %#)', async (tableName, fieldName, value) => {
  const content = createBackupWithValue(tableName, fieldName, value);

  await expectRejection(content, { kind: 'invalidRecord', tableName, recordIndex: 0, fieldName });
});

it('rejects a paint with neither a name nor a code', async () => {
  const content = createEditedBackup(({ paints }) => (paints[1].name = ''));

  await expectRejection(content, {
    kind: 'invalidRecord',
    tableName: 'paints',
    recordIndex: 1,
    fieldName: 'name',
  });
});

it('rejects a duplicate id', async () => {
  const content = createEditedBackup(({ kits }) => kits.push(kits[0]));

  await expectRejection(content, {
    kind: 'duplicateId',
    tableName: 'kits',
    recordIndex: 1,
    fieldName: 'id',
  });
});

it.each([
  ['kits', 'coverPhotoId'],
  ['stages', 'kitId'],
  ['stages', 'recipeId'],
  ['photos', 'ownerId'],
  ['stagePaints', 'stageId'],
  ['recipes', 'sourceStageId'],
  ['recipeItems', 'recipeId'],
])('rejects a dangling %s.%s', async (tableName, fieldName) => {
  const content = createBackupWithValue(tableName, fieldName, 'unknown');

  await expectRejection(content, {
    kind: 'missingReference',
    tableName,
    recordIndex: 0,
    fieldName,
  });
});

it.each([
  ['a character outside base64', '/9j/4A*A/9k='],
  ['a PNG', 'iVBORw0KGgo='],
  ['a JPEG without its end marker', '/9j/4AAA'],
  ['a number', 7],
])('rejects an image that holds %s', async (_, image) => {
  const content = createEditedBackup(({ images }) => (images.primed = image));

  await expectRejection(content, { kind: 'invalidImage', imageIndex: 1 });
});
