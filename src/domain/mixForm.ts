import * as z from 'zod';
import {
  kitNameSchema,
  partsInputSchema,
  partsSchema,
  thinnerPercentInputSchema,
  thinnerPercentSchema,
} from './fieldSchemas';
import { deriveThinnerPercent, excludeThinners, isThinner, type Mix, type Portion } from './mix';
import { PAINT_ROLES, type PaintRole } from './paint';

// The stage form and the recipe form share these rules.

/**
 * Typed text, or a saved number that has not been edited. Keeping the number preserves an imported
 * value with more decimals than can be typed.
 */
export type NumberFieldValue = string | number;

export interface IngredientFormValues {
  /** Null for a deleted paint. */
  paintId: string | null;
  parts: NumberFieldValue;
  role: PaintRole;
}

export interface MixFormValues {
  ingredients: IngredientFormValues[];
  thinnerPercent: NumberFieldValue;
}

export interface IngredientInput extends Portion {
  paintId: string | null;
}

export type MixInput = Mix<IngredientInput>;

export const EMPTY_MIX_FORM_VALUES: MixFormValues = { ingredients: [], thinnerPercent: '' };

export const RECIPE_PAINT_MESSAGE = 'A recipe needs at least one paint that is not a thinner';

/** Recipe names have the same limits as kit names. */
export const recipeNameSchema = kitNameSchema;

function createNumberFieldSchema(
  inputSchema: z.ZodType<number | null, string>,
  numberSchema: z.ZodNumber,
): z.ZodType<number | null, NumberFieldValue> {
  return z.union([inputSchema, numberSchema], { error: (issue) => issue.errors[0]?.[0]?.message });
}

const partsFieldSchema = createNumberFieldSchema(partsInputSchema, partsSchema);
const thinnerPercentFieldSchema = createNumberFieldSchema(
  thinnerPercentInputSchema,
  thinnerPercentSchema,
);

const ingredientSchema = z.object({
  paintId: z.string().nullable(),
  parts: partsFieldSchema,
  role: z.enum(PAINT_ROLES),
});

/** Validates the result of `resolveMixValues`. */
export const mixSchema = z.object({
  ingredients: z.array(ingredientSchema),
  thinnerPercent: thinnerPercentFieldSchema,
});

export function hasRecipePaint({ ingredients }: MixInput): boolean {
  return excludeThinners(ingredients).length > 0;
}

export function toMixFormValues({ ingredients, thinnerPercent }: Mix): MixFormValues {
  return {
    ingredients: ingredients.map(({ paint, parts, role }) => ({
      paintId: paint?.id ?? null,
      parts: parts ?? '',
      role,
    })),
    thinnerPercent: thinnerPercent ?? '',
  };
}

/** Reads `values` while they are edited. Invalid text counts as blank. */
export function parseMixValues({ ingredients, thinnerPercent }: MixFormValues): MixInput {
  return {
    ingredients: ingredients.map((ingredient) => ({
      ...ingredient,
      parts: partsFieldSchema.safeParse(ingredient.parts).data ?? null,
    })),
    thinnerPercent: thinnerPercentFieldSchema.safeParse(thinnerPercent).data ?? null,
  };
}

export function hasBlankPaintParts(ingredient: IngredientFormValues): boolean {
  return !isThinner(ingredient) && String(ingredient.parts).trim() === '';
}

/** Gives 1 part to each paint without parts. Thinners stay blank. */
export function fillBlankParts(values: MixFormValues): MixFormValues {
  const ingredients = values.ingredients.map((ingredient) =>
    hasBlankPaintParts(ingredient) ? { ...ingredient, parts: 1 } : ingredient,
  );
  return { ...values, ingredients };
}

/** Returns the values to save: a recipe has no blank paint parts, and thinner rows set the percent. */
export function resolveMixValues(
  values: MixFormValues,
  { isRecipe }: { isRecipe: boolean },
): MixFormValues {
  const filledValues = isRecipe ? fillBlankParts(values) : values;
  const derivedPercent = deriveThinnerPercent(parseMixValues(filledValues).ingredients);
  return { ...filledValues, thinnerPercent: derivedPercent ?? values.thinnerPercent };
}

/** Removing the last ingredient also clears the thinner percent, whose field is then hidden. */
export function replaceIngredients(
  values: MixFormValues,
  ingredients: IngredientFormValues[],
): MixFormValues {
  return ingredients.length === 0 ? EMPTY_MIX_FORM_VALUES : { ...values, ingredients };
}

/**
 * Removes the rows whose paint is not in `paintIds`, and appends a row for each new id. Rows of
 * deleted paints remain. The first new paint becomes the base if the mix has none.
 */
export function applyPaintSelection(values: MixFormValues, paintIds: string[]): MixFormValues {
  const ingredients = values.ingredients.filter(
    ({ paintId }) => paintId === null || paintIds.includes(paintId),
  );
  const addedPaintIds = paintIds.filter((id) => !ingredients.some(({ paintId }) => paintId === id));
  for (const paintId of addedPaintIds) {
    const hasBase = ingredients.some(({ role }) => role === 'base');
    ingredients.push({ paintId, parts: '', role: hasBase ? 'mix' : 'base' });
  }
  return replaceIngredients(values, ingredients);
}
