import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { DEFAULT_CURRENCY_SYMBOL } from '../domain/settings';
import type { PlatformServices } from '../services/platformServices';
import type { SqliteConnection } from '../services/sqliteConnection';
import { createDatabase, type Database, executeStatement } from './database';
import bundledMigrations from './migrations/migrations';
import { initializeSettings } from './settingsRepository';

type DatabaseServices = Pick<PlatformServices, 'openSqliteConnection' | 'getRegionCurrencySymbol'>;
type Migrations = Parameters<typeof migrate>[1];

function readPragma(connection: SqliteConnection, pragmaName: string): unknown {
  const rows = executeStatement(connection, `PRAGMA ${pragmaName}`).getAllSync() as unknown[][];
  return rows[0]?.[0];
}

function assertValidForeignKeys(connection: SqliteConnection): void {
  const tableName = readPragma(connection, 'foreign_key_check');
  if (tableName !== undefined) {
    throw new Error(`Migration left a foreign key violation in table ${tableName}`);
  }
}

function enableForeignKeys(connection: SqliteConnection): void {
  connection.execSync('PRAGMA foreign_keys = ON');
  if (readPragma(connection, 'foreign_keys') !== 1) {
    throw new Error('PRAGMA foreign_keys is 0 after it was set to ON');
  }
}

/** Opens and migrates the database. On failure it closes the connection and deletes nothing. */
export async function openDatabase(
  services: DatabaseServices,
  migrations: Migrations = bundledMigrations,
): Promise<Database> {
  const connection = await services.openSqliteConnection();
  try {
    const database = createDatabase(connection);
    const initialSchemaVersion = readPragma(connection, 'schema_version');
    // With foreign keys on, a migration that rebuilds a parent table cascades into its children.
    connection.execSync('PRAGMA foreign_keys = OFF');
    await migrate(database, migrations);
    // The check scans every row, so it runs only on a launch that changed the schema.
    if (readPragma(connection, 'schema_version') !== initialSchemaVersion) {
      assertValidForeignKeys(connection);
    }
    enableForeignKeys(connection);
    initializeSettings(database, services.getRegionCurrencySymbol() ?? DEFAULT_CURRENCY_SYMBOL);
    return database;
  } catch (error) {
    connection.closeSync();
    throw error;
  }
}
