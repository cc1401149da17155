import { Directory, type File } from 'expo-file-system';
import { waitForTimeout } from '../domain/waitForTimeout';
import type { StoredFile } from '../services/fileStorage';
import { fileStorage } from './fileStorage';
import { createLaunchGuard } from './launchGuard';

export const COPY_CHUNK_BYTES = 4 * 1024 * 1024;
const PICKER_CANCELED_CODE = 'ERR_PICKER_CANCELLED';

const guardLaunch = createLaunchGuard(false);

/** Resolves with null after cancellation, which the library reports as an error. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === PICKER_CANCELED_CODE) {
      return null;
    }
    throw error;
  }
}

/**
 * Appends in chunks because the alternatives are unsafe for a `content://` destination. Garbage
 * collection can close a FileHandle's descriptor, and File.copy does not return the document that
 * it creates, so a partial copy could not be deleted.
 */
async function appendFile(source: StoredFile, destination: File): Promise<void> {
  const reader = fileStorage.openReader(source);
  try {
    let chunk = reader.readBytes(COPY_CHUNK_BYTES);
    while (chunk.length > 0) {
      destination.write(chunk, { append: true });
      await waitForTimeout(0);
      chunk = reader.readBytes(COPY_CHUNK_BYTES);
    }
  } finally {
    reader.close();
  }
}

/** A document provider that ignores append mode keeps only the last chunk and reports no error. */
function assertEqualSize(source: StoredFile, destination: File): void {
  const expectedSize = fileStorage.getFileInfo(source)?.sizeBytes;
  if (destination.size !== expectedSize) {
    throw new Error(`Saved ${destination.size} of ${expectedSize} bytes of ${source.name}`);
  }
}

/**
 * For Android, whose share sheet may have no local target. If the picked directory already holds
 * `file.name`, the document provider numbers the new file.
 */
export function saveToDirectory(file: StoredFile, mimeType: string): Promise<boolean> {
  return guardLaunch(async () => {
    const directory = await pickDirectory();
    if (!directory) {
      return false;
    }
    const destination = directory.createFile(file.name, mimeType);
    try {
      await appendFile(file, destination);
      assertEqualSize(file, destination);
      return true;
    } catch (error) {
      if (destination.exists) {
        destination.delete();
      }
      throw error;
    }
  });
}
