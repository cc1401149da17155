import { format } from 'date-fns/format';
import type { Collection } from '../domain/collection';
import type { Timestamp } from '../domain/dates';

export const BACKUP_FORMAT = 'kit-record-backup';
export const BACKUP_MIME_TYPE = 'application/json';
export const BACKUP_FILE_PREFIX = 'kit-record-';

/** Marks an export that is not complete. */
export const PARTIAL_FILE_SUFFIX = '.partial';

/** Limit on one JSON string, such as the base64 of an image. A stored photo takes about 0.5 MB. */
export const MAX_VALUE_BYTES = 32_000_000;

/** Limit on everything outside `images`. 5,000 kits with 50,000 photos take about 30 MB. */
export const MAX_RECORDS_BYTES = 128_000_000;

export interface BackupContent {
  exportedAt: Timestamp;
  currencySymbol: string;
  collection: Collection;
}

export type TableName = keyof Collection;

export const TABLE_NAMES: TableName[] = [
  'kits',
  'stages',
  'photos',
  'paints',
  'stagePaints',
  'recipes',
  'recipeItems',
];

export function createBackupFileName(exportedAt: Date): string {
  return `${BACKUP_FILE_PREFIX}${format(exportedAt, 'yyyyMMdd-HHmm')}.json`;
}
