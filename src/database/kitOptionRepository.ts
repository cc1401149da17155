import { and, desc, eq, ne } from 'drizzle-orm';
import type { KitWithCover } from '../domain/kit';
import type { Database } from './database';
import { createKitSearchCondition, selectKits } from './kitRepository';
import { countRows, getRowId, type Page } from './queryHelpers';
import { kits } from './schema';

/**
 * Returns the kits in progress and then the others, each newest first. The groups are read
 * separately, because no index covers the combined order.
 */
export function listKitOptions(database: Database, query: string, page: Page): KitWithCover[] {
  const searchCondition = createKitSearchCondition(query);
  const activeCondition = and(eq(kits.status, 'in_progress'), searchCondition);
  const sortExpressions = [desc(kits.createdAt), desc(getRowId(kits))];

  const activeKits = selectKits(database, { condition: activeCondition, sortExpressions, page });
  const activeCount = countRows(database, kits, activeCondition);
  const otherKits = selectKits(database, {
    condition: and(ne(kits.status, 'in_progress'), searchCondition),
    sortExpressions,
    page: { limit: page.limit - activeKits.length, offset: Math.max(page.offset - activeCount, 0) },
  });
  return [...activeKits, ...otherKits];
}
