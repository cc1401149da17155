import { desc, inArray } from 'drizzle-orm';
import type { Collection } from '../domain/collection';
import type { Database } from './database';
import { deriveKitKeys, derivePaintKeys, deriveRecipeKeys } from './derivedColumns';
import { kitColumns, paintColumns, recipeColumns } from './entityColumns';
import { countRows, getRowId, insertRows } from './queryHelpers';
import { kits, paints, photos, recipeItems, recipes, stagePaints, stages } from './schema';

export type CollectionCounts = Record<'kits' | 'stages' | 'paints' | 'recipes' | 'photos', number>;

/** Bulk-inserts records. The caller must hold a transaction, whose commit checks the references. */
export function insertCollection(database: Database, collection: Partial<Collection>): void {
  const kitRows = collection.kits?.map((kit) => ({ ...kit, ...deriveKitKeys(kit) }));
  const paintRows = collection.paints?.map((paint) => ({ ...paint, ...derivePaintKeys(paint) }));
  const recipeRows = collection.recipes?.map((recipe) => ({
    ...recipe,
    ...deriveRecipeKeys(recipe),
  }));

  // Stages and recipes reference each other, so no insertion order satisfies immediate checks.
  database.connection.execSync('PRAGMA defer_foreign_keys = ON');
  insertRows(database, photos, collection.photos ?? []);
  insertRows(database, kits, kitRows ?? []);
  insertRows(database, paints, paintRows ?? []);
  insertRows(database, recipes, recipeRows ?? []);
  insertRows(database, recipeItems, collection.recipeItems ?? []);
  insertRows(database, stages, collection.stages ?? []);
  insertRows(database, stagePaints, collection.stagePaints ?? []);
}

/** Deletes every record. The caller must hold a transaction. */
export function deleteCollection(database: Database): void {
  // Children go first, which leaves the foreign key actions few rows to visit.
  for (const table of [stagePaints, recipeItems, stages, recipes, paints, kits, photos]) {
    database.delete(table).run();
  }
}

/** Reads every record in insertion order. Child rows are ordered by parent and `sortIndex`. */
export function readCollection(database: Database): Collection {
  return {
    kits: database.select(kitColumns).from(kits).orderBy(getRowId(kits)).all(),
    stages: database.select().from(stages).orderBy(getRowId(stages)).all(),
    photos: database
      .select()
      .from(photos)
      .orderBy(photos.ownerType, photos.ownerId, photos.sortIndex)
      .all(),
    paints: database.select(paintColumns).from(paints).orderBy(getRowId(paints)).all(),
    stagePaints: database
      .select()
      .from(stagePaints)
      .orderBy(stagePaints.stageId, stagePaints.sortIndex)
      .all(),
    recipes: database.select(recipeColumns).from(recipes).orderBy(getRowId(recipes)).all(),
    recipeItems: database
      .select()
      .from(recipeItems)
      .orderBy(recipeItems.recipeId, recipeItems.sortIndex)
      .all(),
  };
}

export function countCollection(database: Database): CollectionCounts {
  return {
    kits: countRows(database, kits),
    stages: countRows(database, stages),
    paints: countRows(database, paints),
    recipes: countRows(database, recipes),
    photos: countRows(database, photos),
  };
}

export function listLatestFileUris(database: Database, limit: number): string[] {
  return database
    .select({ fileUri: photos.fileUri })
    .from(photos)
    .orderBy(desc(getRowId(photos)))
    .limit(limit)
    .all()
    .map((row) => row.fileUri);
}

/** Returns those of `fileUris` that no photo row references. Each one is a bound parameter. */
export function findUnreferencedFileUris(database: Database, fileUris: string[]): string[] {
  const rows = database
    .select({ fileUri: photos.fileUri })
    .from(photos)
    .where(inArray(photos.fileUri, fileUris))
    .all();
  const referencedFileUris = new Set(rows.map((row) => row.fileUri));
  return fileUris.filter((fileUri) => !referencedFileUris.has(fileUri));
}
