import { and, asc, count, desc, eq, inArray, or, sql } from 'drizzle-orm';
import type { ShoppingItem } from '../domain/shoppingList';
import type { Database } from './database';
import { paintColumns } from './entityColumns';
import { countRows, getRowId, type Page } from './queryHelpers';
import { kits, paints, stagePaints, stages } from './schema';

const SHOPPING_CONDITION = or(
  inArray(paints.quantity, ['low', 'empty']),
  eq(paints.wishlist, true),
);

/** Orders by brand, then by natural code order. */
export function listShoppingItems(database: Database, page: Page): ShoppingItem[] {
  const kitNameQuery = database
    .select({ name: kits.name })
    .from(stagePaints)
    .innerJoin(stages, eq(stages.id, stagePaints.stageId))
    .innerJoin(kits, eq(kits.id, stages.kitId))
    .where(and(eq(stagePaints.paintId, paints.id), eq(kits.status, 'in_progress')))
    .orderBy(desc(stages.date), desc(stages.createdAt))
    .limit(1);
  return database
    .select({
      ...paintColumns,
      brandKey: paints.brandKey,
      kitName: sql<string | null>`${kitNameQuery}`,
    })
    .from(paints)
    .where(SHOPPING_CONDITION)
    .orderBy(asc(paints.sortKey), asc(getRowId(paints)))
    .limit(page.limit)
    .offset(page.offset)
    .all();
}

export function countShoppingItems(database: Database): number {
  return countRows(database, paints, SHOPPING_CONDITION);
}

export function listAllShoppingItems(database: Database): ShoppingItem[] {
  return listShoppingItems(database, { limit: countShoppingItems(database), offset: 0 });
}

/** Returns the item count for each `brandKey`. */
export function countShoppingItemsByBrand(database: Database): Map<string, number> {
  const rows = database
    .select({ brandKey: paints.brandKey, itemCount: count() })
    .from(paints)
    .where(SHOPPING_CONDITION)
    .groupBy(paints.brandKey)
    .all();
  return new Map(rows.map(({ brandKey, itemCount }) => [brandKey, itemCount]));
}
