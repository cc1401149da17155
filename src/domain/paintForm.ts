import * as z from 'zod';
import { parseCount } from './decimal';
import {
  hasPaintTitle,
  optionalTextSchema,
  PAINT_TITLE_MESSAGE,
  swatchHexSchema,
  textSchema,
} from './fieldSchemas';
import { type Paint, PAINT_FINISHES, PAINT_QUANTITIES, PAINT_TYPES } from './paint';

export const DEFAULT_SWATCH_HEX = '#808080';
export const MAX_OWNED_COUNT = 999;
const OWNED_COUNT_MESSAGE = `Enter a whole number from 0 to ${MAX_OWNED_COUNT}`;

export type PaintInput = Omit<Paint, 'id' | 'createdAt' | 'updatedAt'>;

export interface PaintFormValues extends Omit<PaintInput, 'code' | 'ownedCount'> {
  code: string;
  ownedCount: string;
}

export const paintFormSchema: z.ZodType<PaintInput, PaintFormValues> = z
  .object({
    brand: textSchema,
    code: optionalTextSchema,
    name: textSchema,
    type: z.enum(PAINT_TYPES),
    finish: z.enum(PAINT_FINISHES),
    swatchHex: swatchHexSchema,
    quantity: z.enum(PAINT_QUANTITIES),
    wishlist: z.boolean(),
    ownedCount: z
      .string()
      .transform((text) => parseCount(text, 0, MAX_OWNED_COUNT))
      .pipe(z.number(OWNED_COUNT_MESSAGE)),
    notes: textSchema,
  })
  // Without `when`, zod skips this check while another field is invalid.
  .refine(hasPaintTitle, { path: ['name'], message: PAINT_TITLE_MESSAGE, when: () => true });

/** A new paint on the wishlist is not owned yet. */
export function getPresetOwnedCount(isWishlisted: boolean): string {
  return isWishlisted ? '0' : '1';
}

export function createPaintFormValues(isWishlisted: boolean): PaintFormValues {
  return {
    brand: '',
    code: '',
    name: '',
    type: 'lacquer',
    finish: 'gloss',
    swatchHex: DEFAULT_SWATCH_HEX,
    quantity: 'full',
    wishlist: isWishlisted,
    ownedCount: getPresetOwnedCount(isWishlisted),
    notes: '',
  };
}

export function toPaintFormValues(paint: Paint): PaintFormValues {
  const { id, createdAt, updatedAt, code, ownedCount, ...fields } = paint;
  return { ...fields, code: code ?? '', ownedCount: String(ownedCount) };
}
