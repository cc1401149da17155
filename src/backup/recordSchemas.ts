import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import {
  calendarDateSchema,
  hasPaintTitle,
  kitNameSchema,
  optionalTextSchema,
  partsSchema,
  priceMinorSchema,
  stageNoteSchema,
  swatchHexSchema,
  textSchema,
  thinnerPercentSchema,
  timestampSchema,
} from '../domain/fieldSchemas';
import { KIT_STATUSES } from '../domain/kit';
import { PAINT_FINISHES, PAINT_QUANTITIES, PAINT_ROLES, PAINT_TYPES } from '../domain/paint';
import { PHOTO_OWNER_TYPES } from '../domain/photo';
import { STAGE_TYPES } from '../domain/stage';

/** parseISO alone would accept a bare year and read an unknown offset as UTC. */
const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)?$/;

/** Converts to UTC with milliseconds. A time without an offset is in the device's time zone. */
export const dateTimeSchema = z
  .string()
  .regex(DATE_TIME_PATTERN)
  .transform((text) => parseISO(text).toJSON())
  .pipe(timestampSchema);

const idSchema = z.string().min(1);

/** Many JSON serializers omit a field whose value is null. */
function createNullableSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

export const kitSchema = z.object({
  id: idSchema,
  name: kitNameSchema,
  grade: textSchema,
  scale: textSchema,
  series: createNullableSchema(optionalTextSchema),
  priceMinor: createNullableSchema(priceMinorSchema),
  purchaseDate: createNullableSchema(calendarDateSchema),
  status: z.enum(KIT_STATUSES),
  coverPhotoId: createNullableSchema(idSchema),
  notes: textSchema,
  startedAt: createNullableSchema(dateTimeSchema),
  completedAt: createNullableSchema(dateTimeSchema),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export const stageSchema = z.object({
  id: idSchema,
  kitId: idSchema,
  type: z.enum(STAGE_TYPES),
  date: calendarDateSchema,
  note: stageNoteSchema,
  /** If omitted, `buildCollection` derives it from the `sourceStageId` of the recipes. */
  recipeId: idSchema.nullish(),
  thinnerPercent: createNullableSchema(thinnerPercentSchema),
  createdAt: dateTimeSchema,
});

/** `fileUri` is not read, so it can never become a path. */
export const photoSchema = z.object({
  id: idSchema,
  ownerType: z.enum(PHOTO_OWNER_TYPES),
  ownerId: idSchema,
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
  createdAt: dateTimeSchema,
});

export const paintSchema = z
  .object({
    id: idSchema,
    brand: textSchema,
    code: createNullableSchema(optionalTextSchema),
    name: textSchema,
    type: z.enum(PAINT_TYPES),
    finish: z.enum(PAINT_FINISHES),
    swatchHex: swatchHexSchema,
    quantity: z.enum(PAINT_QUANTITIES),
    wishlist: z.boolean(),
    ownedCount: z.int().nonnegative(),
    notes: textSchema,
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
  })
  .refine(hasPaintTitle, { path: ['name'] });

export const stagePaintSchema = z.object({
  id: idSchema,
  stageId: idSchema,
  paintId: createNullableSchema(idSchema),
  parts: createNullableSchema(partsSchema),
  role: z.enum(PAINT_ROLES),
});

export const recipeSchema = z.object({
  id: idSchema,
  name: textSchema,
  thinnerPercent: createNullableSchema(thinnerPercentSchema),
  note: textSchema,
  sourceStageId: createNullableSchema(idSchema),
  createdAt: dateTimeSchema,
});

export const recipeItemSchema = z.object({
  id: idSchema,
  recipeId: idSchema,
  paintId: createNullableSchema(idSchema),
  parts: partsSchema,
  role: z.enum(PAINT_ROLES),
});
