import { eq } from 'drizzle-orm';
import * as z from 'zod';
import type { Draft } from '../domain/draft';
import { photoFileSchema } from '../domain/fieldSchemas';
import type { Database } from './database';
import { drafts, SINGLETON_ROW_ID } from './schema';

/** The part of a draft that code outside its form reads. The form validates the rest on save. */
const draftEnvelopeSchema = z.object({
  form: z.enum(['kit', 'stage']),
  values: z.object({ photos: z.array(photoFileSchema) }),
});

/** Returns null if there is no draft. Throws if the stored draft is unreadable. */
export function getDraft(database: Database): Draft | null {
  const row = database.select().from(drafts).get();
  if (!row) {
    return null;
  }
  draftEnvelopeSchema.parse(row.content);
  return row.content as Draft;
}

export function saveDraft(database: Database, content: Draft): void {
  database
    .insert(drafts)
    .values({ id: SINGLETON_ROW_ID, content })
    .onConflictDoUpdate({ target: drafts.id, set: { content } })
    .run();
}

export function deleteDraft(database: Database): void {
  // With a WHERE clause SQLite writes nothing if there is no draft, so this succeeds on a full disk.
  database.delete(drafts).where(eq(drafts.id, SINGLETON_ROW_ID)).run();
}
