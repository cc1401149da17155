import * as z from 'zod';
import { textSchema } from '../domain/fieldSchemas';
import { sumNumbers } from '../domain/numbers';
import { BackupError } from './backupError';
import { type BackupContent, TABLE_NAMES, type TableName } from './backupFormat';
import type { BackupFields } from './backupParser';
import {
  dateTimeSchema,
  kitSchema,
  paintSchema,
  photoSchema,
  recipeItemSchema,
  recipeSchema,
  stagePaintSchema,
  stageSchema,
} from './recordSchemas';
import type { Task } from './task';

const tableSchema = z.array(z.unknown());

/** The parser has already checked `format` and the upper bound of `schemaVersion`. */
const envelopeSchema = z.object({
  schemaVersion: z.int().nonnegative(),
  exportedAt: dateTimeSchema,
  settings: z.object({ currencySymbol: textSchema }),
  kits: tableSchema,
  stages: tableSchema,
  photos: tableSchema,
  paints: tableSchema,
  stagePaints: tableSchema,
  recipes: tableSchema,
  recipeItems: tableSchema,
});

/** Valid records whose references are not yet checked. */
export interface BackupRecords {
  kits: z.output<typeof kitSchema>[];
  stages: z.output<typeof stageSchema>[];
  photos: z.output<typeof photoSchema>[];
  paints: z.output<typeof paintSchema>[];
  stagePaints: z.output<typeof stagePaintSchema>[];
  recipes: z.output<typeof recipeSchema>[];
  recipeItems: z.output<typeof recipeItemSchema>[];
}

interface ValidFields extends Omit<BackupContent, 'collection'> {
  records: BackupRecords;
}

function getInvalidFieldName(error: z.ZodError): string {
  return error.issues[0]?.path.join('.') ?? '';
}

function parseEnvelope(fields: BackupFields): z.output<typeof envelopeSchema> {
  const { data, error } = envelopeSchema.safeParse(fields);
  if (error) {
    throw new BackupError({ kind: 'invalidField', fieldName: getInvalidFieldName(error) });
  }
  return data;
}

/** Throws a `BackupError` that names the first invalid field. */
export async function validateFields(fields: BackupFields, task: Task): Promise<ValidFields> {
  const envelope = parseEnvelope(fields);
  const totalCount = sumNumbers(TABLE_NAMES.map((tableName) => envelope[tableName].length));
  let completedCount = 0;

  async function parseTable<Row>(tableName: TableName, schema: z.ZodType<Row>): Promise<Row[]> {
    const rows: Row[] = [];
    for (const [recordIndex, record] of envelope[tableName].entries()) {
      const result = schema.safeParse(record);
      if (!result.success) {
        const fieldName = getInvalidFieldName(result.error);
        throw new BackupError({ kind: 'invalidRecord', tableName, recordIndex, fieldName });
      }
      rows.push(result.data);
      completedCount += 1;
      await task.yieldIfDue({ phase: 'validating', completedCount, totalCount });
    }
    return rows;
  }

  return {
    exportedAt: envelope.exportedAt,
    currencySymbol: envelope.settings.currencySymbol,
    records: {
      kits: await parseTable('kits', kitSchema),
      stages: await parseTable('stages', stageSchema),
      photos: await parseTable('photos', photoSchema),
      paints: await parseTable('paints', paintSchema),
      stagePaints: await parseTable('stagePaints', stagePaintSchema),
      recipes: await parseTable('recipes', recipeSchema),
      recipeItems: await parseTable('recipeItems', recipeItemSchema),
    },
  };
}
