import { Asset } from 'expo-asset';
import { createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqliteConnection } from '../../src/services/sqliteConnection';
import { createSqlJsConnection } from './sqlJsConnection';

const DATABASE_KEY = 'database';

/** If `isPersistent`, the whole database is copied to IndexedDB after each write. */
export async function createBrowserSqliteConnection(
  isPersistent: boolean,
): Promise<SqliteConnection> {
  const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  if (!isPersistent) {
    return createSqlJsConnection(new Database());
  }

  const store = createStore('spruebook-database', 'files');
  const sqlJsDatabase = new Database(await get<Uint8Array>(DATABASE_KEY, store));
  const connection = createSqlJsConnection(sqlJsDatabase);
  let isPersistScheduled = false;

  function persistDatabase(): void {
    isPersistScheduled = false;
    // export() reopens the database, which resets the foreign_keys pragma.
    const foreignKeys = sqlJsDatabase.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
    void set(DATABASE_KEY, sqlJsDatabase.export(), store);
    sqlJsDatabase.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  }

  return {
    ...connection,
    prepareSync(source) {
      // Transactions are synchronous, so the microtask runs after the commit.
      if (!isPersistScheduled && /^(insert|update|delete)/i.test(source)) {
        isPersistScheduled = true;
        queueMicrotask(persistDatabase);
      }
      return connection.prepareSync(source);
    },
  };
}
