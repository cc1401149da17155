import { and, countDistinct, desc, eq, min, ne } from 'drizzle-orm';
import type { ViewerPhoto } from '../domain/gallery';
import type { KitWithCover } from '../domain/kit';
import type { Paint } from '../domain/paint';
import { MAX_SHARE_CARD_PAINT_COUNT } from '../domain/shareCard';
import type { Database } from './database';
import { paintColumns } from './entityColumns';
import { selectKits } from './kitRepository';
import { photoFileColumns } from './photoRepository';
import { getRowId, type Page } from './queryHelpers';
import { kits, paints, photos, stagePaints, stages } from './schema';

/** Returns completed kits, newest first. Kits without a completed date come last. */
export function listCompletedKits(database: Database, page: Page): KitWithCover[] {
  return selectKits(database, {
    condition: eq(kits.status, 'completed'),
    sortExpressions: [desc(kits.completedAt), desc(getRowId(kits))],
    page,
  });
}

/** Returns the photos of every stage of a kit, oldest stage first. */
export function listKitStagePhotos(database: Database, kitId: string): ViewerPhoto[] {
  const stageColumns = { type: stages.type, date: stages.date, note: stages.note };
  // CROSS JOIN fixes the join order. With INNER JOIN, SQLite reads the stage photos of every kit.
  return database
    .select({ ...photoFileColumns, id: photos.id, stage: stageColumns })
    .from(stages)
    .crossJoin(photos)
    .where(
      and(eq(stages.kitId, kitId), eq(photos.ownerType, 'stage'), eq(photos.ownerId, stages.id)),
    )
    .orderBy(stages.date, stages.createdAt, getRowId(stages), photos.sortIndex)
    .all();
}

/** Returns the paints used in the most stages of a kit, without thinners. Ties go to first use. */
export function listShareCardPaints(database: Database, kitId: string): Paint[] {
  return database
    .select(paintColumns)
    .from(stages)
    .innerJoin(stagePaints, eq(stagePaints.stageId, stages.id))
    .innerJoin(paints, eq(paints.id, stagePaints.paintId))
    .where(and(eq(stages.kitId, kitId), ne(stagePaints.role, 'thinner')))
    .groupBy(paints.id)
    .orderBy(
      desc(countDistinct(stages.id)),
      min(stages.date),
      min(stagePaints.sortIndex),
      paints.sortKey,
    )
    .limit(MAX_SHARE_CARD_PAINT_COUNT)
    .all();
}
