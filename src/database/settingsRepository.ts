import { SCHEMA_VERSION, type Settings } from '../domain/settings';
import type { Database } from './database';
import { settings, SINGLETON_ROW_ID } from './schema';

/** Writes only on the first launch, so that the app still opens on a full disk. */
export function initializeSettings(database: Database, currencySymbol: string): void {
  if (database.select().from(settings).get()) {
    return;
  }
  database
    .insert(settings)
    .values({
      id: SINGLETON_ROW_ID,
      currencySymbol,
      schemaVersion: SCHEMA_VERSION,
      themeMode: 'system',
    })
    .run();
}

export function getSettings(database: Database): Settings {
  const row = database.select().from(settings).get();
  if (!row) {
    throw new Error(`Table settings has no row with id ${SINGLETON_ROW_ID}`);
  }
  const { id, ...values } = row;
  return values;
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  database.update(settings).set(changes).run();
}
