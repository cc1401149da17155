import * as z from 'zod';
import { textSchema } from './fieldSchemas';
import {
  hasRecipePaint,
  type MixFormValues,
  type MixInput,
  mixSchema,
  RECIPE_PAINT_MESSAGE,
  recipeNameSchema,
  resolveMixValues,
  toMixFormValues,
} from './mixForm';
import type { RecipeDetails } from './recipe';

export interface RecipeFormValues {
  name: string;
  mix: MixFormValues;
  note: string;
}

export interface RecipeInput {
  name: string;
  mix: MixInput;
  note: string;
}

/** Every recipe item has parts, so a thinner without them would be dropped by the save. */
function checkThinnerParts({ ingredients }: MixInput, context: z.RefinementCtx): void {
  ingredients.forEach(({ parts }, index) => {
    if (parts === null) {
      context.addIssue({
        code: 'custom',
        path: ['ingredients', index, 'parts'],
        message: 'Enter parts for this thinner, or remove it',
      });
    }
  });
}

export const recipeFormSchema: z.ZodType<RecipeInput, RecipeFormValues> = z.preprocess(
  (values: RecipeFormValues) => ({
    ...values,
    mix: resolveMixValues(values.mix, { isRecipe: true }),
  }),
  z.object({
    name: recipeNameSchema,
    mix: mixSchema
      .refine(hasRecipePaint, { error: RECIPE_PAINT_MESSAGE, abort: true })
      .superRefine(checkThinnerParts),
    note: textSchema,
  }),
);

export function toRecipeFormValues(recipe: RecipeDetails): RecipeFormValues {
  return { name: recipe.name, mix: toMixFormValues(recipe), note: recipe.note };
}

/** Returns the values of a new recipe. The first of `items` is its base. */
export function createRecipeFormValues(
  items: { paintId: string; parts: number }[] = [],
): RecipeFormValues {
  return {
    name: '',
    mix: {
      ingredients: items.map(({ paintId, parts }, index) => ({
        paintId,
        parts,
        role: index === 0 ? 'base' : 'mix',
      })),
      thinnerPercent: '',
    },
    note: '',
  };
}
