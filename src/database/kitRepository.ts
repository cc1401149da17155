import { and, asc, count, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Kit, KitCounts, KitFilter, KitSortOrder, KitWithCover } from '../domain/kit';
import { createSortKey, normalizeText } from '../domain/textKeys';
import type { Database } from './database';
import { deriveKitKeys } from './derivedColumns';
import { kitColumns } from './entityColumns';
import { photoFileColumns } from './photoRepository';
import { createSearchCondition, getRowId, type Page } from './queryHelpers';
import { kits, photos } from './schema';

const SORT_EXPRESSIONS: Record<KitSortOrder, SQL[]> = {
  added: [desc(kits.createdAt), desc(getRowId(kits))],
  name: [asc(kits.sortKey), asc(getRowId(kits))],
  // In descending order SQLite sorts NULL last.
  price: [desc(kits.priceMinor), desc(getRowId(kits))],
};

interface KitSelection {
  condition: SQL | undefined;
  sortExpressions: SQL[];
  page: Page;
}

export function selectKits(
  database: Database,
  { condition, sortExpressions, page }: KitSelection,
): KitWithCover[] {
  return database
    .select({ ...kitColumns, cover: photoFileColumns })
    .from(kits)
    .leftJoin(photos, eq(photos.id, kits.coverPhotoId))
    .where(condition)
    .orderBy(...sortExpressions)
    .limit(page.limit)
    .offset(page.offset)
    .all();
}

function findKit(database: Database, condition: SQL | undefined): KitWithCover | null {
  const page = { limit: 1, offset: 0 };
  return selectKits(database, { condition, sortExpressions: [], page })[0] ?? null;
}

/**
 * Finds the matches in the search key index, so that a search reads no row that it does not return.
 * The unary plus makes SQLite keep the index of the sort order instead of sorting every match.
 */
export function createKitSearchCondition(query: string): SQL | undefined {
  const condition = createSearchCondition(kits.searchKey, query);
  return condition && sql`+${getRowId(kits)} IN (SELECT rowid FROM ${kits} WHERE ${condition})`;
}

export function listKits(database: Database, filter: KitFilter, page: Page): KitWithCover[] {
  const condition = and(
    filter.status ? eq(kits.status, filter.status) : undefined,
    createKitSearchCondition(filter.query),
  );
  return selectKits(database, {
    condition,
    sortExpressions: SORT_EXPRESSIONS[filter.sortOrder],
    page,
  });
}

export function getKit(database: Database, kitId: string): KitWithCover | null {
  return findKit(database, eq(kits.id, kitId));
}

export function findDuplicateKit(
  database: Database,
  name: string,
  excludedKitId?: string,
): KitWithCover | null {
  const duplicateKey = normalizeText(name);
  if (duplicateKey === '') {
    return null;
  }
  return findKit(
    database,
    and(
      eq(kits.duplicateKey, duplicateKey),
      excludedKitId ? ne(kits.id, excludedKitId) : undefined,
    ),
  );
}

export function countKits(database: Database): KitCounts {
  const counts: KitCounts = { total: 0, unopened: 0, in_progress: 0, completed: 0, on_hold: 0 };
  const rows = database
    .select({ status: kits.status, kitCount: count() })
    .from(kits)
    .groupBy(kits.status)
    .all();
  for (const { status, kitCount } of rows) {
    counts[status] = kitCount;
    counts.total += kitCount;
  }
  return counts;
}

/** Returns the distinct non-empty values of a column, in natural order. */
export function listKitValues(database: Database, columnName: 'grade' | 'scale'): string[] {
  const column = kits[columnName];
  return database
    .selectDistinct({ value: column })
    .from(kits)
    .where(ne(column, ''))
    .all()
    .map((row) => row.value)
    .sort((first, second) => (createSortKey(first) < createSortKey(second) ? -1 : 1));
}

export function upsertKit(database: Database, kit: Kit): void {
  const { id, ...columns } = { ...kit, ...deriveKitKeys(kit) };
  database
    .insert(kits)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: kits.id, set: columns })
    .run();
}

/** Excludes `name` and `series`, from which `upsertKit` derives the key columns. */
export function updateKit(
  database: Database,
  kitId: string,
  changes: Partial<Omit<Kit, 'id' | 'name' | 'series'>>,
): void {
  database.update(kits).set(changes).where(eq(kits.id, kitId)).run();
}

/** Cascades to stages and stage paints, but not to photos. */
export function deleteKitRow(database: Database, kitId: string): void {
  database.delete(kits).where(eq(kits.id, kitId)).run();
}
