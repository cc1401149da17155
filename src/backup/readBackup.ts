import { isJpegBase64 } from '../photos/jpeg';
import type { FileStorage, StoredFile } from '../services/fileStorage';
import { BackupError } from './backupError';
import { type BackupFields, BackupParser, type ImageEntry } from './backupParser';
import type { Task } from './task';

/** Hermes parses this much in about one time slice of a task. */
const CHUNK_BYTES = 256 * 1024;

interface ReadOptions {
  sizeBytes: number;
  task: Task;
  /** Receives each valid image as padded base64 without whitespace. */
  onImage: (photoId: string, base64: string) => void;
}

/** Returns `text` padded and without whitespace. Text that is already so is not encoded again. */
function normalizeBase64(text: string): string {
  const bytes = atob(text);
  const paddingLength = text.slice(-2).replace(/[^=]/g, '').length;
  const isNormalized = bytes.length + paddingLength === (text.length / 4) * 3;
  return isNormalized ? text : btoa(bytes);
}

/** Returns null unless `value` is a JPEG in base64. Line breaks and missing padding are allowed. */
function parseImage(value: unknown): string | null {
  if (typeof value !== 'string') {
    return null;
  }
  try {
    const base64 = normalizeBase64(value);
    return isJpegBase64(base64) ? base64 : null;
  } catch {
    // atob throws for a character outside the base64 alphabet.
    return null;
  }
}

/** Streams `file`, with one image in memory at a time, and returns its other fields. */
export async function readBackup(
  files: FileStorage,
  file: StoredFile,
  { sizeBytes, task, onImage }: ReadOptions,
): Promise<BackupFields> {
  const parser = new BackupParser();
  let imageIndex = 0;
  let invalidImageIndex: number | null = null;

  function handleImage({ photoId, value }: ImageEntry): void {
    const base64 = parseImage(value);
    const isAbsent = value === null || value === '';
    if (base64 !== null) {
      onImage(photoId, base64);
    } else if (!isAbsent) {
      invalidImageIndex ??= imageIndex;
    }
    imageIndex += 1;
  }

  const reader = files.openReader(file);
  try {
    let offset = 0;
    let chunk = reader.readBytes(CHUNK_BYTES);
    while (chunk.length > 0) {
      await task.yieldIfDue({ phase: 'reading', completedCount: offset, totalCount: sizeBytes });
      parser.parseChunk(chunk).forEach(handleImage);
      offset += chunk.length;
      chunk = reader.readBytes(CHUNK_BYTES);
    }
  } finally {
    reader.close();
  }

  // `format` and `schemaVersion` can follow the images, and their errors take precedence.
  const fields = parser.finishParsing();
  if (invalidImageIndex !== null) {
    throw new BackupError({ kind: 'invalidImage', imageIndex: invalidImageIndex });
  }
  return fields;
}
