import type { StoredFile } from '../services/fileStorage';
import type { PickedDocument, PlatformServices } from '../services/platformServices';

/**
 * Passes `readFile` a private copy of `pickedDocument` and deletes the copy afterwards. A handle on
 * an Android `content://` URI can close in the middle of a read, so the original is never streamed.
 */
export async function readPickedDocument<Result>(
  { files, generateId }: Pick<PlatformServices, 'files' | 'generateId'>,
  pickedDocument: PickedDocument,
  readFile: (file: StoredFile, sizeBytes: number) => Result | Promise<Result>,
): Promise<Result> {
  const file: StoredFile = { directory: 'imports', name: generateId() };
  try {
    if (pickedDocument.isTemporaryCopy) {
      await files.moveFile(pickedDocument.uri, file);
    } else {
      await files.copyFile(pickedDocument.uri, file);
    }
    const sizeBytes = files.getFileInfo(file)?.sizeBytes ?? 0;
    if (pickedDocument.sizeBytes !== null && sizeBytes < pickedDocument.sizeBytes) {
      throw new Error(`Copied ${sizeBytes} of ${pickedDocument.sizeBytes} bytes of the document`);
    }
    return await readFile(file, sizeBytes);
  } finally {
    files.deleteFile(file);
    // A failed move leaves the picker's copy, which can exceed 1 GB.
    if (pickedDocument.isTemporaryCopy) {
      files.deleteTemporaryFile(pickedDocument.uri);
    }
  }
}
