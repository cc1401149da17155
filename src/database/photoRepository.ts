import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Photo, PhotoOwner } from '../domain/photo';
import type { Database } from './database';
import { insertRows } from './queryHelpers';
import { photos, stages } from './schema';

/** Selects a `PhotoFile`. */
export const photoFileColumns = {
  fileUri: photos.fileUri,
  width: photos.width,
  height: photos.height,
};

function createOwnerCondition({ ownerType, ownerId }: PhotoOwner): SQL | undefined {
  return and(eq(photos.ownerType, ownerType), eq(photos.ownerId, ownerId));
}

export function listStagePhotos(database: Database, stageIds: string[]): Photo[] {
  return database
    .select()
    .from(photos)
    .where(and(eq(photos.ownerType, 'stage'), inArray(photos.ownerId, stageIds)))
    .orderBy(photos.ownerId, photos.sortIndex)
    .all();
}

export function isPhotoFileReferenced(database: Database, fileUri: string): boolean {
  return database.select().from(photos).where(eq(photos.fileUri, fileUri)).get() !== undefined;
}

export function insertPhotos(database: Database, rows: Photo[]): void {
  insertRows(database, photos, rows);
}

/** Returns the deleted rows. */
export function deleteOwnerPhotos(database: Database, owner: PhotoOwner): Photo[] {
  return database.delete(photos).where(createOwnerCondition(owner)).returning().all();
}

/** Deletes the photos of every stage of a kit, and returns the deleted rows. */
export function deleteKitStagePhotos(database: Database, kitId: string): Photo[] {
  const stageIds = database.select({ id: stages.id }).from(stages).where(eq(stages.kitId, kitId));
  return database
    .delete(photos)
    .where(and(eq(photos.ownerType, 'stage'), inArray(photos.ownerId, stageIds)))
    .returning()
    .all();
}
