import { and, asc, countDistinct, desc, eq, gt, max, min, ne } from 'drizzle-orm';
import type { Paint, PaintFilter, PaintStock, PaintUsage } from '../domain/paint';
import { createBrandKey, createPaintDuplicateKey, type PaintIdentity } from '../domain/paintKeys';
import type { Database } from './database';
import { derivePaintKeys } from './derivedColumns';
import { paintColumns } from './entityColumns';
import { countRows, createSearchCondition, getRowId, type Page } from './queryHelpers';
import { paints, recipeItems, stagePaints } from './schema';

/** Orders by brand, then by natural code order. A paint that is not owned matches no quantity. */
export function listPaints(database: Database, filter: PaintFilter, page: Page): Paint[] {
  const { query, brand, type, quantity, isWishlistOnly } = filter;
  return database
    .select(paintColumns)
    .from(paints)
    .where(
      and(
        brand === null ? undefined : eq(paints.brandKey, createBrandKey(brand)),
        type ? eq(paints.type, type) : undefined,
        quantity ? and(eq(paints.quantity, quantity), gt(paints.ownedCount, 0)) : undefined,
        isWishlistOnly ? eq(paints.wishlist, true) : undefined,
        createSearchCondition(paints.searchKey, query),
      ),
    )
    .orderBy(asc(paints.sortKey), asc(getRowId(paints)))
    .limit(page.limit)
    .offset(page.offset)
    .all();
}

export function getPaint(database: Database, paintId: string): Paint | null {
  return database.select(paintColumns).from(paints).where(eq(paints.id, paintId)).get() ?? null;
}

export function countPaints(database: Database): number {
  return countRows(database, paints);
}

/** Returns each brand once, last used first. An empty string stands for paints without a brand. */
export function listBrands(database: Database, excludedPaintId?: string): string[] {
  return database
    .select({ brand: paints.brand })
    .from(paints)
    .where(excludedPaintId ? ne(paints.id, excludedPaintId) : undefined)
    .groupBy(paints.brandKey)
    .orderBy(desc(max(paints.createdAt)))
    .all()
    .map((row) => row.brand);
}

/** Returns each brand once, in the order of `listPaints`. */
export function listSortedBrands(database: Database): string[] {
  return database
    .select({ brand: paints.brand })
    .from(paints)
    .groupBy(paints.brandKey)
    .orderBy(asc(min(paints.sortKey)))
    .all()
    .map((row) => row.brand);
}

/** Among several duplicates, prefers one whose type equals `paint.type`. */
export function findDuplicatePaint(
  database: Database,
  paint: PaintIdentity & Pick<Paint, 'type'>,
): Paint | null {
  const duplicatePaint = database
    .select(paintColumns)
    .from(paints)
    .where(eq(paints.duplicateKey, createPaintDuplicateKey(paint)))
    .orderBy(desc(eq(paints.type, paint.type)))
    .limit(1)
    .get();
  return duplicatePaint ?? null;
}

export function countPaintUsage(database: Database, paintId: string): PaintUsage {
  const recipeRow = database
    .select({ recipeCount: countDistinct(recipeItems.recipeId) })
    .from(recipeItems)
    .where(eq(recipeItems.paintId, paintId))
    .get();
  const stageRow = database
    .select({ stageCount: countDistinct(stagePaints.stageId) })
    .from(stagePaints)
    .where(eq(stagePaints.paintId, paintId))
    .get();
  return { recipeCount: recipeRow?.recipeCount ?? 0, stageCount: stageRow?.stageCount ?? 0 };
}

export function upsertPaint(database: Database, paint: Paint): void {
  const { id, ...columns } = { ...paint, ...derivePaintKeys(paint) };
  database
    .insert(paints)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: paints.id, set: columns })
    .run();
}

export function updatePaintStock(
  database: Database,
  paintId: string,
  changes: Partial<PaintStock>,
): void {
  database.update(paints).set(changes).where(eq(paints.id, paintId)).run();
}

export function deletePaintRow(database: Database, paintId: string): void {
  database.delete(paints).where(eq(paints.id, paintId)).run();
}
