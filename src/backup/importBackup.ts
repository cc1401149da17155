import { deleteCollection, insertCollection } from '../database/collectionRepository';
import { deleteDraft } from '../database/draftRepository';
import { updateSettings } from '../database/settingsRepository';
import { runTransaction } from '../database/transaction';
import type { OperationContext } from '../operations/operationContext';
import { deleteUnreferencedPhotoFiles } from '../operations/photoOperations';
import { readPickedDocument } from '../operations/readPickedDocument';
import { generatePhotoFileUri, locatePhotoFile } from '../photos/photoFiles';
import type { PickedDocument } from '../services/platformServices';
import type { BackupContent } from './backupFormat';
import { buildCollection } from './buildCollection';
import { assertFreeSpace } from './freeSpace';
import { readBackup } from './readBackup';
import { createTask, type Task } from './task';
import { validateFields } from './validateFields';
import { validateReferences } from './validateReferences';

/** A valid backup whose images are in the photo directory, under names that no row references. */
export interface PreparedImport extends BackupContent {
  writtenFileUris: string[];
  missingPhotoCount: number;
}

/** Deletes those of `fileUris` that no row references. It cannot be canceled and does not throw. */
async function deleteUnusedFiles(context: OperationContext, fileUris: string[]): Promise<void> {
  const task = createTask();
  for (const fileUri of fileUris) {
    deleteUnreferencedPhotoFiles(context, [{ fileUri }]);
    await task.yieldIfDue();
  }
}

/**
 * Reads and validates a backup without changing a row or an existing file. Pass the result to
 * `commitImport` or `discardImport`.
 */
export async function prepareImport(
  context: OperationContext,
  pickedDocument: PickedDocument,
  task: Task,
): Promise<PreparedImport> {
  const { services } = context;
  const { files } = services;
  const writtenFileUris: string[] = [];
  const fileUrisByPhotoId = new Map<string, string>();

  function writeImage(photoId: string, base64: string): void {
    const fileUri = generatePhotoFileUri(services);
    writtenFileUris.push(fileUri);
    fileUrisByPhotoId.set(photoId, fileUri);
    files.writeBase64(locatePhotoFile(fileUri), base64);
  }

  if (!pickedDocument.isTemporaryCopy) {
    // The private copy of the document and its decoded content exist at the same time.
    assertFreeSpace(files, 2 * (pickedDocument.sizeBytes ?? 0));
  }
  try {
    const fields = await readPickedDocument(services, pickedDocument, (file, sizeBytes) => {
      assertFreeSpace(files, sizeBytes);
      return readBackup(files, file, { sizeBytes, task, onImage: writeImage });
    });
    const { records, ...header } = await validateFields(fields, task);
    validateReferences(records);
    return {
      ...header,
      collection: buildCollection(services, records, fileUrisByPhotoId),
      writtenFileUris,
      missingPhotoCount: records.photos.filter(({ id }) => !fileUrisByPhotoId.has(id)).length,
    };
  } catch (error) {
    await deleteUnusedFiles(context, writtenFileUris);
    throw error;
  }
}

export function discardImport(context: OperationContext, prepared: PreparedImport): Promise<void> {
  return deleteUnusedFiles(context, prepared.writtenFileUris);
}

/** Returns the names of the photo files that the new rows do not reference. */
async function replaceRows(
  { database, services }: OperationContext,
  { collection, currencySymbol }: PreparedImport,
): Promise<string[]> {
  const importedFileUris = new Set(collection.photos.map((photo) => photo.fileUri));
  const fileUris = await services.files.readDirectory('photos');
  runTransaction(database, () => {
    deleteCollection(database);
    deleteDraft(database);
    insertCollection(database, collection);
    updateSettings(database, { currencySymbol });
  });
  return fileUris.filter((fileUri) => !importedFileUris.has(fileUri));
}

/** Replaces all rows atomically, then deletes the old files. If it rejects, nothing has changed. */
export async function commitImport(
  context: OperationContext,
  prepared: PreparedImport,
): Promise<void> {
  let obsoleteFileUris: string[];
  try {
    obsoleteFileUris = await replaceRows(context, prepared);
  } catch (error) {
    await discardImport(context, prepared);
    throw error;
  }
  await deleteUnusedFiles(context, obsoleteFileUris);
}
