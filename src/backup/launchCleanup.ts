import { findUnreferencedFileUris } from '../database/collectionRepository';
import { getDraft } from '../database/draftRepository';
import { waitForTimeout } from '../domain/waitForTimeout';
import type { OperationContext } from '../operations/operationContext';
import { deleteUnreferencedPhotoFiles } from '../operations/photoOperations';
import { locatePhotoFile } from '../photos/photoFiles';
import type { FileStorage, StorageDirectory, StoredFile } from '../services/fileStorage';
import type { PlatformServices } from '../services/platformServices';
import { PARTIAL_FILE_SUFFIX } from './backupFormat';
import { createTask, type Task, TaskCanceledError } from './task';

/** Keeps file I/O off the JavaScript thread while the first screen renders. */
const START_DELAY_MS = 10_000;

/**
 * On iOS a copy keeps the modification time of its source, so a photo that is being saved can look
 * old. Its row is committed long before this delay ends.
 */
const RECHECK_DELAY_MS = 10_000;

/** On Android the receiving app can read a shared file long after the share sheet has closed. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

const QUERY_BATCH_SIZE = 500;

/**
 * Android can recreate its activity, which mounts the app again on the same services while an import
 * continues. A second cleanup would delete that import's files as orphans of an earlier launch.
 */
const launchedServices = new WeakSet<PlatformServices>();

async function listFiles(files: FileStorage, directory: StorageDirectory): Promise<StoredFile[]> {
  const names = await files.readDirectory(directory);
  return names.map((name) => ({ directory, name }));
}

function isModifiedBefore(files: FileStorage, file: StoredFile, timeMs: number): boolean {
  const fileInfo = files.getFileInfo(file);
  return fileInfo !== null && fileInfo.modifiedAtMs < timeMs;
}

function isStaleCacheFile(files: FileStorage, file: StoredFile, launchTimeMs: number): boolean {
  return (
    file.directory === 'imports' ||
    file.name.endsWith(PARTIAL_FILE_SUFFIX) ||
    isModifiedBefore(files, file, launchTimeMs - EXPORT_RETENTION_MS)
  );
}

async function findUnreferencedPhotoFiles({
  database,
  services,
}: OperationContext): Promise<string[]> {
  const fileUris = await services.files.readDirectory('photos');
  const unreferencedFileUris: string[] = [];
  for (let offset = 0; offset < fileUris.length; offset += QUERY_BATCH_SIZE) {
    const batch = fileUris.slice(offset, offset + QUERY_BATCH_SIZE);
    unreferencedFileUris.push(...findUnreferencedFileUris(database, batch));
    await waitForTimeout(0);
  }
  return unreferencedFileUris;
}

/** Synchronous, so that no save or import can run between the checks and the deletion. */
function deleteOrphanedPhotoFile(
  context: OperationContext,
  fileUri: string,
  launchTimeMs: number,
): void {
  const draftPhotos = getDraft(context.database)?.values.photos ?? [];
  const isInDraft = draftPhotos.some((photo) => photo.fileUri === fileUri);
  const file = locatePhotoFile(fileUri);
  if (!isInDraft && isModifiedBefore(context.services.files, file, launchTimeMs)) {
    deleteUnreferencedPhotoFiles(context, [{ fileUri }]);
  }
}

async function deleteOrphanedFiles(context: OperationContext, task: Task): Promise<void> {
  const { files, getCurrentTime } = context.services;
  const launchTimeMs = getCurrentTime().getTime();
  // These directories hold a few files. Listing them now excludes every file of this launch.
  const cacheListings = await Promise.all([
    listFiles(files, 'imports'),
    listFiles(files, 'exports'),
  ]);
  await waitForTimeout(START_DELAY_MS);
  await task.yieldIfDue();

  // Throws before any deletion if the database or the draft is unreadable.
  getDraft(context.database);
  for (const file of cacheListings.flat()) {
    if (isStaleCacheFile(files, file, launchTimeMs)) {
      files.deleteFile(file);
    }
  }

  const candidateFileUris = await findUnreferencedPhotoFiles(context);
  await waitForTimeout(RECHECK_DELAY_MS);
  for (const fileUri of candidateFileUris) {
    await task.yieldIfDue();
    deleteOrphanedPhotoFile(context, fileUri, launchTimeMs);
  }
}

/**
 * Deletes, in the background, old exports and the files of writes that process death interrupted.
 * It runs once per process, and returns a function that cancels the run.
 */
export function startLaunchCleanup(context: OperationContext): (() => void) | undefined {
  if (launchedServices.has(context.services)) {
    return undefined;
  }
  launchedServices.add(context.services);
  const controller = new AbortController();
  deleteOrphanedFiles(context, createTask({ signal: controller.signal })).catch((error) => {
    if (!(error instanceof TaskCanceledError)) {
      // Orphaned files cost only space, and the next launch tries again.
      console.warn('Could not delete orphaned files', error);
    }
  });
  return () => controller.abort();
}
