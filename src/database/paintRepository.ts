import { and, asc, desc, eq, gt, max } from 'drizzle-orm';
import type { Paint, PaintFilter } from '../domain/paint';
import { createBrandKey } from '../domain/paintKeys';
import type { Database } from './database';
import { paintColumns } from './entityColumns';
import { createSearchCondition, getRowId, type Page } from './queryHelpers';
import { paints } from './schema';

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

/** Returns each brand once, last used first. An empty string stands for paints without a brand. */
export function listBrands(database: Database): string[] {
  return database
    .select({ brand: paints.brand })
    .from(paints)
    .groupBy(paints.brandKey)
    .orderBy(desc(max(paints.createdAt)))
    .all()
    .map((row) => row.brand);
}
