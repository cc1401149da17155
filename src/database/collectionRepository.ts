import type { Collection } from '../domain/collection';
import type { Database } from './database';
import { deriveKitKeys, derivePaintKeys, deriveRecipeKeys } from './derivedColumns';
import { kitColumns, paintColumns, recipeColumns } from './entityColumns';
import { getRowId, insertRows } from './queryHelpers';
import { kits, paints, photos, recipeItems, recipes, stagePaints, stages } from './schema';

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
