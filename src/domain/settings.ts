import type { Timestamp } from './dates';

/** Version of the data model, written to the settings row and to backups. */
export const SCHEMA_VERSION = 1;

export const DEFAULT_CURRENCY_SYMBOL = '$';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export interface Settings {
  currencySymbol: string;
  schemaVersion: number;
  /** Device setting: not exported, and kept on import. */
  themeMode: ThemeMode;
  /** Device setting: not exported, and kept on import. */
  lastExportedAt: Timestamp | null;
}
