import type { Collection } from '../domain/collection';
import type { Photo } from '../domain/photo';
import { SCHEMA_VERSION } from '../domain/settings';
import { isJpegBase64 } from '../photos/jpeg';
import { locatePhotoFile } from '../photos/photoFiles';
import type { ByteWriter, FileStorage, StoredFile } from '../services/fileStorage';
import { BackupError } from './backupError';
import {
  BACKUP_FORMAT,
  type BackupContent,
  MAX_RECORDS_BYTES,
  MAX_VALUE_BYTES,
  TABLE_NAMES,
} from './backupFormat';
import type { Task } from './task';

interface TextWriter {
  writtenBytes: number;
  writeText(text: string): void;
}

export interface WriteSummary {
  sizeBytes: number;
  /** Photos that have a record but no image, because their file is missing or damaged. */
  missingPhotoCount: number;
}

// The writer enforces the limits of the parser, so that it never produces a file that import refuses.

function createTextWriter(byteWriter: ByteWriter): TextWriter {
  const encoder = new TextEncoder();
  return {
    writtenBytes: 0,
    writeText(text) {
      const bytes = encoder.encode(text);
      if (bytes.length > MAX_VALUE_BYTES) {
        throw new BackupError({ kind: 'valueTooLarge' });
      }
      byteWriter.writeBytes(bytes);
      this.writtenBytes += bytes.length;
    },
  };
}

/** Array order carries `sortIndex`, and JSON omits an undefined field. */
function serializeRecord(record: object): string {
  return JSON.stringify({ ...record, sortIndex: undefined });
}

function writeHeader(writer: TextWriter, { exportedAt, currencySymbol }: BackupContent): void {
  const header = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    settings: { currencySymbol, schemaVersion: SCHEMA_VERSION },
  };
  for (const [key, value] of Object.entries(header)) {
    writer.writeText(`"${key}":${JSON.stringify(value)},\n`);
  }
}

async function writeTables(writer: TextWriter, collection: Collection, task: Task): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    writer.writeText(`"${tableName}":[`);
    for (const [index, record] of collection[tableName].entries()) {
      writer.writeText(`${index === 0 ? '' : ','}\n${serializeRecord(record)}`);
      await task.yieldIfDue();
    }
    writer.writeText('],\n');
    if (writer.writtenBytes > MAX_RECORDS_BYTES) {
      throw new BackupError({ kind: 'recordsTooLarge' });
    }
  }
}

/** Returns null if the file is missing or is not a JPEG. */
async function readImage(files: FileStorage, { fileUri }: Photo): Promise<string | null> {
  const file = locatePhotoFile(fileUri);
  if (files.getFileInfo(file) === null) {
    return null;
  }
  const base64 = await files.readBase64(file);
  return isJpegBase64(base64) ? base64 : null;
}

/** Returns the number of images written. */
async function writeImages(
  writer: TextWriter,
  files: FileStorage,
  photos: Photo[],
  task: Task,
): Promise<number> {
  let imageCount = 0;
  writer.writeText('"images":{');
  for (const [index, photo] of photos.entries()) {
    const base64 = await readImage(files, photo);
    if (base64 !== null) {
      // Base64 needs no escaping, and a write of its own avoids a copy of the string.
      writer.writeText(`${imageCount === 0 ? '' : ','}\n${JSON.stringify(photo.id)}:"`);
      writer.writeText(base64);
      writer.writeText('"');
      imageCount += 1;
    }
    await task.yieldIfDue({
      phase: 'writing',
      completedCount: index + 1,
      totalCount: photos.length,
    });
  }
  writer.writeText('}');
  return imageCount;
}

/** Writes the JSON document to `file`, with one photo in memory at a time. */
export async function writeBackup(
  files: FileStorage,
  file: StoredFile,
  content: BackupContent,
  task: Task,
): Promise<WriteSummary> {
  const { photos } = content.collection;
  const byteWriter = files.openWriter(file);
  try {
    const writer = createTextWriter(byteWriter);
    writer.writeText('{');
    writeHeader(writer, content);
    await writeTables(writer, content.collection, task);
    const imageCount = await writeImages(writer, files, photos, task);
    writer.writeText('}\n');
    return { sizeBytes: writer.writtenBytes, missingPhotoCount: photos.length - imageCount };
  } finally {
    byteWriter.close();
  }
}
