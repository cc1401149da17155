import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';
import type {
  SqliteConnection,
  SqliteExecution,
  SqliteStatement,
  SqliteValue,
} from '../services/sqliteConnection';

/** Drizzle's query builder. Its `transaction` is left out in favor of `runTransaction`. */
export interface Database extends Pick<
  ExpoSQLiteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete'
> {
  connection: SqliteConnection;
}

function finalizeFailedStatement(statement: SqliteStatement): void {
  try {
    statement.finalizeSync();
  } catch {
    // SQLite frees the statement and repeats its execution error, which the caller rethrows.
  }
}

/** Prepares `source`, passes it to `runStatement` and finalizes it exactly once. */
export function runWithStatement<Result>(
  connection: SqliteConnection,
  source: string,
  runStatement: (statement: SqliteStatement) => Result,
): Result {
  const statement = connection.prepareSync(source);
  let result: Result;
  try {
    result = runStatement(statement);
  } catch (error) {
    finalizeFailedStatement(statement);
    throw error;
  }
  statement.finalizeSync();
  return result;
}

/** Executes `source` and reads every row before the statement is finalized. */
export function executeStatement(
  connection: SqliteConnection,
  source: string,
  parameters: SqliteValue[] = [],
): SqliteExecution {
  return runWithStatement(connection, source, (statement) => {
    const execution = statement.executeForRawResultSync(parameters);
    const rows = execution.getAllSync();
    const { changes, lastInsertRowId } = execution;
    return { changes, lastInsertRowId, getAllSync: () => rows };
  });
}

/**
 * Drizzle's Expo driver never finalizes a statement, which leaks native memory until the
 * connection closes. This client defers preparation and finalizes after each execution.
 */
export function createDatabase(connection: SqliteConnection): Database & ExpoSQLiteDatabase {
  const client = {
    prepareSync(source: string): Record<string, (parameters: SqliteValue[]) => SqliteExecution> {
      const executeSource = (parameters: SqliteValue[]): SqliteExecution =>
        executeStatement(connection, source, parameters);
      return { executeSync: executeSource, executeForRawResultSync: executeSource };
    },
  };
  // The driver's parameter type is the whole SQLiteDatabase class, but it calls only prepareSync.
  const queryBuilder = drizzle(client as unknown as SQLiteDatabase, { casing: 'snake_case' });
  return Object.assign(queryBuilder, { connection });
}
