import { readPickedDocument } from '../operations/readPickedDocument';
import type { PickedDocument, PlatformServices } from '../services/platformServices';
import { CsvFileError } from './csvErrors';

export const MAX_CSV_MEGABYTES = 10;
const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1_000_000;

function decodeCsvText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError('not_utf8');
  }
}

/** Leaves no copy of `pickedDocument` behind, whether it resolves or rejects. */
export async function readCsvText(
  services: PlatformServices,
  pickedDocument: PickedDocument,
): Promise<string> {
  const { files } = services;
  if ((pickedDocument.sizeBytes ?? 0) > MAX_CSV_BYTES) {
    if (pickedDocument.isTemporaryCopy) {
      files.deleteTemporaryFile(pickedDocument.uri);
    }
    throw new CsvFileError('too_large');
  }

  return readPickedDocument(services, pickedDocument, (file, sizeBytes) => {
    // Some Android providers report no size, which is then known only after the copy.
    if (sizeBytes > MAX_CSV_BYTES) {
      throw new CsvFileError('too_large');
    }
    const reader = files.openReader(file);
    try {
      return decodeCsvText(reader.readBytes(sizeBytes));
    } finally {
      reader.close();
    }
  });
}
