import { count, desc, eq } from 'drizzle-orm';
import type { Photo } from '../domain/photo';
import type { Stage } from '../domain/stage';
import type { Database } from './database';
import { listStagePhotos } from './photoRepository';
import { getRowId, type Page } from './queryHelpers';
import { stages } from './schema';

export interface StageDetails extends Stage {
  photos: Photo[];
}

function loadStageDetails(database: Database, rows: Stage[]): StageDetails[] {
  const stageIds = rows.map((stage) => stage.id);
  const photos = listStagePhotos(database, stageIds);
  return rows.map((stage) => ({
    ...stage,
    photos: photos.filter((photo) => photo.ownerId === stage.id),
  }));
}

/** Returns the stages of a kit, newest first. */
export function listStages(database: Database, kitId: string, page: Page): StageDetails[] {
  const rows = database
    .select()
    .from(stages)
    .where(eq(stages.kitId, kitId))
    .orderBy(desc(stages.date), desc(stages.createdAt), desc(getRowId(stages)))
    .limit(page.limit)
    .offset(page.offset)
    .all();
  return loadStageDetails(database, rows);
}

export function getStage(database: Database, stageId: string): StageDetails | null {
  const rows = database.select().from(stages).where(eq(stages.id, stageId)).all();
  return loadStageDetails(database, rows)[0] ?? null;
}

export function countStages(database: Database, kitId: string): number {
  const row = database
    .select({ stageCount: count() })
    .from(stages)
    .where(eq(stages.kitId, kitId))
    .get();
  return row?.stageCount ?? 0;
}

export function upsertStage(database: Database, stage: Stage): void {
  const { id, ...columns } = stage;
  database
    .insert(stages)
    .values(stage)
    .onConflictDoUpdate({ target: stages.id, set: columns })
    .run();
}

/** Cascades to stage paints, but not to photos. */
export function deleteStageRow(database: Database, stageId: string): void {
  database.delete(stages).where(eq(stages.id, stageId)).run();
}
