import { and, asc, gt, ne } from 'drizzle-orm';
import type { MatchablePaint } from '../domain/matchCandidate';
import type { Database } from './database';
import { paints } from './schema';

/** Returns every paint that is owned and not empty, in cabinet order. */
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
      ),
    )
    .orderBy(asc(paints.sortKey))
    .all();
}
