import {
  type CollectionCounts,
  countCollection,
  listLatestFileUris,
} from '../database/collectionRepository';
import type { Database } from '../database/database';
import { sumNumbers } from '../domain/numbers';
import { locatePhotoFile } from '../photos/photoFiles';
import type { FileStorage } from '../services/fileStorage';
import type { Task } from './task';

const BASE64_SIZE_RATIO = 4 / 3;

/** A typical record in JSON, with its stage paints or recipe items. */
const TYPICAL_RECORD_BYTES = 500;

const SAMPLE_PHOTO_COUNT = 24;

function getPhotoBytes(files: FileStorage, fileUri: string): number {
  return files.getFileInfo(locatePhotoFile(fileUri))?.sizeBytes ?? 0;
}

function calculateBackupBytes(counts: CollectionCounts, photoBytes: number): number {
  const recordBytes = sumNumbers(Object.values(counts)) * TYPICAL_RECORD_BYTES;
  return Math.ceil(recordBytes + photoBytes * BASE64_SIZE_RATIO);
}

/** Extrapolates from the latest photos, so that its cost does not grow with the collection. */
export function estimateBackupBytes(database: Database, files: FileStorage): number {
  const counts = countCollection(database);
  const sampleSizes = listLatestFileUris(database, SAMPLE_PHOTO_COUNT).map((fileUri) =>
    getPhotoBytes(files, fileUri),
  );
  const meanPhotoBytes = sumNumbers(sampleSizes) / Math.max(sampleSizes.length, 1);
  return calculateBackupBytes(counts, meanPhotoBytes * counts.photos);
}

/** Reads the size of every photo file. */
export async function measureBackupBytes(
  database: Database,
  files: FileStorage,
  task: Task,
): Promise<number> {
  const counts = countCollection(database);
  let photoBytes = 0;
  for (const [index, fileUri] of listLatestFileUris(database, counts.photos).entries()) {
    await task.yieldIfDue({ phase: 'measuring', completedCount: index, totalCount: counts.photos });
    photoBytes += getPhotoBytes(files, fileUri);
  }
  return calculateBackupBytes(counts, photoBytes);
}
