import { desc, eq, max } from 'drizzle-orm';
import type { Paint } from '../domain/paint';
import type { Database } from './database';
import { paintColumns } from './entityColumns';
import { paints } from './schema';

export function getPaint(database: Database, paintId: string): Paint | null {
  return database.select(paintColumns).from(paints).where(eq(paints.id, paintId)).get() ?? null;
}

/** Returns each brand once, last used first. An empty string stands for paints without a brand. */
export function listBrands(database: Database): string[] {
  return database
    .select({ brand: paints.brand })
    .from(paints)
    .groupBy(paints.brandKey)
    .orderBy(desc(max(paints.createdAt)))
    .all()
    .map((row) => row.brand);
}
