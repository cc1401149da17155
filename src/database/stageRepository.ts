import { desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { Stage, StageDetails, StagePaint } from '../domain/stage';
import type { Database } from './database';
import { paintColumns } from './entityColumns';
import { listStagePhotos } from './photoRepository';
import { countRows, getRowId, insertRows, type Page } from './queryHelpers';
import { kits, paints, photos, recipes, stagePaints, stages } from './schema';

const NEWEST_FIRST = [desc(stages.date), desc(stages.createdAt), desc(getRowId(stages))];

export interface StageWithKit extends Stage {
  kitName: string;
  coverFileUri: string | null;
}

function selectStageDetails(database: Database, condition: SQL, page: Page): StageDetails[] {
  const rows = database
    .select({ ...getTableColumns(stages), recipeName: recipes.name })
    .from(stages)
    .leftJoin(recipes, eq(recipes.id, stages.recipeId))
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset)
    .all();
  const stageIds = rows.map((stage) => stage.id);
  const stagePhotos = listStagePhotos(database, stageIds);
  const { stageId, parts, role, sortIndex } = stagePaints;
  const ingredients = database
    .select({ stageId, parts, role, paint: paintColumns })
    .from(stagePaints)
    .leftJoin(paints, eq(paints.id, stagePaints.paintId))
    .where(inArray(stageId, stageIds))
    .orderBy(stageId, sortIndex)
    .all();
  return rows.map((stage) => ({
    ...stage,
    photos: stagePhotos.filter((photo) => photo.ownerId === stage.id),
    ingredients: ingredients.filter((ingredient) => ingredient.stageId === stage.id),
  }));
}

/** Returns the stages of a kit, newest first. */
export function listStages(database: Database, kitId: string, page: Page): StageDetails[] {
  return selectStageDetails(database, eq(stages.kitId, kitId), page);
}

export function getStage(database: Database, stageId: string): StageDetails | null {
  return selectStageDetails(database, eq(stages.id, stageId), { limit: 1, offset: 0 })[0] ?? null;
}

/** Returns the stages that used a recipe, newest first. */
export function listRecipeStages(database: Database, recipeId: string, page: Page): StageWithKit[] {
  return database
    .select({ ...getTableColumns(stages), kitName: kits.name, coverFileUri: photos.fileUri })
    .from(stages)
    .innerJoin(kits, eq(kits.id, stages.kitId))
    .leftJoin(photos, eq(photos.id, kits.coverPhotoId))
    .where(eq(stages.recipeId, recipeId))
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset)
    .all();
}

export function countStages(database: Database, kitId: string): number {
  return countRows(database, stages, eq(stages.kitId, kitId));
}

export function countRecipeStages(database: Database, recipeId: string): number {
  return countRows(database, stages, eq(stages.recipeId, recipeId));
}

export function upsertStage(database: Database, stage: Stage): void {
  const { id, ...columns } = stage;
  database
    .insert(stages)
    .values(stage)
    .onConflictDoUpdate({ target: stages.id, set: columns })
    .run();
}

export function replaceStagePaints(database: Database, stageId: string, rows: StagePaint[]): void {
  database.delete(stagePaints).where(eq(stagePaints.stageId, stageId)).run();
  insertRows(database, stagePaints, rows);
}

/** Cascades to stage paints, but not to photos. */
export function deleteStageRow(database: Database, stageId: string): void {
  database.delete(stages).where(eq(stages.id, stageId)).run();
}
