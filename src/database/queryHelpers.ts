import { and, count, fillPlaceholders, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { parseSearchTerms } from '../domain/textKeys';
import type { SqliteValue } from '../services/sqliteConnection';
import { type Database, runWithStatement } from './database';

export interface Page {
  limit: number;
  offset: number;
}

/**
 * Matches rows whose search key contains every word of `query`. A blank query adds no condition,
 * and punctuation alone matches nothing. `instr` has no wildcards, unlike LIKE.
 */
export function createSearchCondition(searchKey: SQLiteColumn, query: string): SQL | undefined {
  if (query.trim() === '') {
    return undefined;
  }
  const conditions = parseSearchTerms(query).map((term) => sql`instr(${searchKey}, ${term}) > 0`);
  return conditions.length > 0 ? and(...conditions) : sql`0`;
}

/** Insertion order. Every index ends in the rowid, so it breaks ties without a sort step. */
export function getRowId(table: SQLiteTable): SQL<number> {
  return sql<number>`${table}.rowid`;
}

export function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
}

/** Prepares the INSERT once and binds each row, which stays below SQLite's parameter limit. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  const placeholders = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((name) => [name, sql.placeholder(name)]),
  ) as SQLiteInsertValue<Table>;
  const query = database.insert(table).values(placeholders).toSQL();
  runWithStatement(database.connection, query.sql, (statement) => {
    for (const row of rows) {
      statement.executeForRawResultSync(fillPlaceholders(query.params, row) as SqliteValue[]);
    }
  });
}
