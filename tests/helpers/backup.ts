import { readFileSync } from 'node:fs';
import path from 'node:path';
import { exportBackup } from '../../src/backup/exportBackup';
import { commitImport, prepareImport } from '../../src/backup/importBackup';
import { createTask } from '../../src/backup/task';
import { readCollection } from '../../src/database/collectionRepository';
import { saveDraft } from '../../src/database/draftRepository';
import { getSettings } from '../../src/database/settingsRepository';
import { EMPTY_KIT_FORM_VALUES } from '../../src/domain/kitForm';
import { locatePhotoFile } from '../../src/photos/photoFiles';
import type { TestContext } from './createTestContext';
import {
  createKitFixture,
  createPaintFixture,
  createPhotoFixture,
  createRecipeFixture,
  createRecipeItemFixture,
  createStageFixture,
  createStagePaintFixture,
} from './fixtures';
import { queuePickedDocument } from './pickerResults';

/** Every later version must import this file, so it is never edited. */
export const VERSION_1_BACKUP = readFileSync(
  path.join(__dirname, '../fixtures/backup-version-1.json'),
  'utf8',
);

/** Returns the JSON text of the version 1 backup after `editBackup` has changed it in place. */
export function createEditedBackup(editBackup) {
  const backup = JSON.parse(VERSION_1_BACKUP);
  editBackup(backup);
  return JSON.stringify(backup);
}

/** One record in each table, two photos, and every kind of reference. */
export function createLinkedCollection() {
  return {
    kits: [createKitFixture({ id: 'kit', coverPhotoId: 'kit-photo' })],
    stages: [
      createStageFixture({ id: 'stage', kitId: 'kit', recipeId: 'recipe', thinnerPercent: 50 }),
    ],
    photos: [
      createPhotoFixture({ id: 'kit-photo', ownerType: 'kit', ownerId: 'kit' }),
      createPhotoFixture({ id: 'stage-photo', ownerType: 'stage', ownerId: 'stage' }),
    ],
    paints: [createPaintFixture({ id: 'paint' })],
    stagePaints: [createStagePaintFixture({ stageId: 'stage', paintId: 'paint', parts: 3 })],
    recipes: [createRecipeFixture({ id: 'recipe', sourceStageId: 'stage' })],
    recipeItems: [createRecipeItemFixture({ recipeId: 'recipe', paintId: 'paint' })],
  };
}

export function readFileText({ services: { files } }: TestContext, file) {
  return Buffer.from(files.readUri(files.getUri(file))).toString();
}

export async function exportBackupText(context: TestContext) {
  const { file } = await exportBackup(context, 0, createTask());
  return readFileText(context, file);
}

export function prepareBackupText(context: TestContext, content, task = createTask()) {
  return prepareImport(context, queuePickedDocument(context.services, content), task);
}

export async function importBackupText(context: TestContext, content) {
  await commitImport(context, await prepareBackupText(context, content));
}

/** Returns what a backup preserves. Each photo has its bytes instead of its file name. */
export function readUserData({ database, services: { files } }: TestContext) {
  const collection = readCollection(database);
  const photos = collection.photos.map(({ fileUri, ...photo }) => ({
    ...photo,
    bytes: files.filesByUri.get(files.getUri(locatePhotoFile(fileUri)))?.bytes ?? null,
  }));
  return { ...collection, photos, currencySymbol: getSettings(database).currencySymbol };
}

/** Adds the file names to `readUserData`, so that a comparison also finds leftover files. */
export function readStorageSnapshot(context: TestContext) {
  const { files } = context.services;
  const fileNames = [...files.listFileNames('photos'), ...files.listFileNames('imports')];
  return { ...readUserData(context), fileNames };
}

/** Makes every reader return at most `chunkBytes` per read. Returns a mock that counts the reads. */
export function limitReadSize({ services: { files } }: TestContext, chunkBytes: number) {
  const openReader = files.openReader.bind(files);
  const onRead = jest.fn();
  files.openReader = (file) => {
    const reader = openReader(file);
    return {
      ...reader,
      readBytes() {
        onRead();
        return reader.readBytes(chunkBytes);
      },
    };
  };
  return onRead;
}

/** Saves a kit form draft whose photo has a file and no row. */
export function saveDraftWithPhoto({ database, services }: TestContext, fileUri: string) {
  services.files.writeBase64(locatePhotoFile(fileUri), '');
  const photos = [{ fileUri, width: 1600, height: 1200 }];
  saveDraft(database, { form: 'kit', values: { ...EMPTY_KIT_FORM_VALUES, photos } });
}
