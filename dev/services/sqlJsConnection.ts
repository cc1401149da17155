import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqliteConnection, SqliteStatement } from '../../src/services/sqliteConnection';

function prepareStatement(sqlJsDatabase: SqlJsDatabase, source: string): SqliteStatement {
  const statement = sqlJsDatabase.prepare(source);
  return {
    executeForRawResultSync(parameters) {
      statement.bind(parameters);
      const rows: unknown[] = [];
      while (statement.step()) {
        rows.push(statement.get());
      }
      // The app's primary keys are UUIDs, so it never reads lastInsertRowId.
      return {
        changes: sqlJsDatabase.getRowsModified(),
        lastInsertRowId: 0,
        getAllSync: () => rows,
      };
    },
    finalizeSync() {
      statement.free();
    },
  };
}

/** sql.js does not expose sqlite3_get_autocommit, but BEGIN fails only inside a transaction. */
function isInTransaction(sqlJsDatabase: SqlJsDatabase): boolean {
  try {
    sqlJsDatabase.run('BEGIN');
  } catch {
    return true;
  }
  sqlJsDatabase.run('ROLLBACK');
  return false;
}

/** Implements the expo-sqlite methods on sql.js, for the preview, tests and benchmarks. */
export function createSqlJsConnection(sqlJsDatabase: SqlJsDatabase): SqliteConnection {
  return {
    execSync: (source) => sqlJsDatabase.run(source),
    prepareSync: (source) => prepareStatement(sqlJsDatabase, source),
    isInTransactionSync: () => isInTransaction(sqlJsDatabase),
    // Closing a sql.js database discards its data. Only the per-connection state is reset.
    closeSync: () => sqlJsDatabase.run('PRAGMA foreign_keys = OFF'),
  };
}

/** Returns a connection on which every INSERT and UPDATE fails as it does on a full disk. */
export function failDatabaseWrites(connection: SqliteConnection): SqliteConnection {
  return {
    ...connection,
    prepareSync(source) {
      if (/^(insert|update)/i.test(source)) {
        throw new Error('database or disk is full');
      }
      return connection.prepareSync(source);
    },
  };
}
