import type { Kit } from '../domain/kit';
import type { PaintType } from '../domain/paint';
import type { Database } from './database';
import { kits, paints } from './schema';

// CSV import reads these columns once per file, instead of running a duplicate query per row.

export type KitIdentity = Pick<Kit, 'name' | 'grade' | 'scale'>;

export interface PaintTypeKey {
  type: PaintType;
  duplicateKey: string;
}

export function listKitIdentities(database: Database): KitIdentity[] {
  return database
    .select({ name: kits.name, grade: kits.grade, scale: kits.scale })
    .from(kits)
    .all();
}

export function listPaintTypeKeys(database: Database): PaintTypeKey[] {
  return database
    .select({ type: paints.type, duplicateKey: paints.duplicateKey })
    .from(paints)
    .all();
}
