import { readCollection } from '../database/collectionRepository';
import { getSettings, updateSettings } from '../database/settingsRepository';
import type { OperationContext } from '../operations/operationContext';
import type { FileStorage, StoredFile } from '../services/fileStorage';
import { BACKUP_FILE_PREFIX, createBackupFileName, PARTIAL_FILE_SUFFIX } from './backupFormat';
import { assertFreeSpace } from './freeSpace';
import type { Task } from './task';
import { writeBackup, type WriteSummary } from './writeBackup';

export interface ExportedBackup extends WriteSummary {
  file: StoredFile;
}

/** Keeps the cache at one backup. Share cards in the same directory remain. */
async function deletePreviousBackups(files: FileStorage): Promise<void> {
  for (const name of await files.readDirectory('exports')) {
    if (name.startsWith(BACKUP_FILE_PREFIX)) {
      files.deleteFile({ directory: 'exports', name });
    }
  }
}

/**
 * Writes a backup of about `expectedBytes` to the cache. The file gets its name only once it is
 * complete, and a failure or cancellation deletes it.
 */
export async function exportBackup(
  { database, services }: OperationContext,
  expectedBytes: number,
  task: Task,
): Promise<ExportedBackup> {
  const { files } = services;
  await deletePreviousBackups(files);
  assertFreeSpace(files, expectedBytes);

  const currentTime = services.getCurrentTime();
  const content = {
    exportedAt: currentTime.toISOString(),
    currencySymbol: getSettings(database).currencySymbol,
    collection: readCollection(database),
  };
  const file: StoredFile = { directory: 'exports', name: createBackupFileName(currentTime) };
  const partialFile = { ...file, name: services.generateId() + PARTIAL_FILE_SUFFIX };
  try {
    const summary = await writeBackup(files, partialFile, content, task);
    await files.moveFile(files.getUri(partialFile), file);
    return { ...summary, file };
  } catch (error) {
    files.deleteFile(partialFile);
    throw error;
  }
}

export function recordExportTime({ database, services }: OperationContext): void {
  updateSettings(database, { lastExportedAt: services.getCurrentTime().toISOString() });
}
