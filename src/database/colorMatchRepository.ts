import { and, asc, eq, gt, ne, notExists, or, type SQL } from 'drizzle-orm';
import type { MatchablePaint } from '../domain/matchCandidate';
import type { Database } from './database';
import { paints, recipeItems, stagePaints } from './schema';

/** A paint has no field that marks a thinner, so a clear paint used in that role counts as one. */
function createNonThinnerCondition(database: Database): SQL | undefined {
  const noUsageConditions = [stagePaints, recipeItems].map((table) =>
    notExists(
      database
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.paintId, paints.id), eq(table.role, 'thinner'))),
    ),
  );
  return or(ne(paints.finish, 'clear'), and(...noUsageConditions));
}

/** Returns every paint that is owned, not empty and not a thinner, in cabinet order. */
export function listPaintsOnHand(database: Database, excludedPaintId?: string): MatchablePaint[] {
  const { id, brand, code, name, type, finish, swatchHex } = paints;
  return database
    .select({ id, brand, code, name, type, finish, swatchHex })
    .from(paints)
    .where(
      and(
        gt(paints.ownedCount, 0),
        ne(paints.quantity, 'empty'),
        excludedPaintId ? ne(paints.id, excludedPaintId) : undefined,
        createNonThinnerCondition(database),
      ),
    )
    .orderBy(asc(paints.sortKey))
    .all();
}
