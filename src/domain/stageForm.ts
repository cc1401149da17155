import * as z from 'zod';
import type { CalendarDate } from './dates';
import { calendarDateSchema, photoFileSchema, stageNoteSchema } from './fieldSchemas';
import {
  EMPTY_MIX_FORM_VALUES,
  hasRecipePaint,
  type MixFormValues,
  mixSchema,
  RECIPE_PAINT_MESSAGE,
  recipeNameSchema,
  resolveMixValues,
  toMixFormValues,
} from './mixForm';
import type { PhotoFile } from './photo';
import type { RecipeDetails } from './recipe';
import { STAGE_TYPES, type StageDetails, type StageType } from './stage';

/** Persisted as JSON in the draft. */
export interface StageFormValues {
  type: StageType;
  date: CalendarDate;
  note: string;
  photos: PhotoFile[];
  mix: MixFormValues;
  /** The saved recipe that the stage links to. */
  recipeId: string | null;
  shouldSaveRecipe: boolean;
  newRecipeName: string;
}

const stageInputSchema = z
  .object({
    type: z.enum(STAGE_TYPES),
    date: calendarDateSchema,
    note: stageNoteSchema,
    photos: z.array(photoFileSchema),
    mix: mixSchema,
    recipeId: z.string().nullable(),
    /** Null unless the mix is also saved as a new recipe. */
    newRecipeName: recipeNameSchema.nullable(),
  })
  .refine(({ mix, newRecipeName }) => newRecipeName === null || hasRecipePaint(mix), {
    path: ['mix'],
    error: RECIPE_PAINT_MESSAGE,
  });

export type StageInput = z.output<typeof stageInputSchema>;

export const stageFormSchema: z.ZodType<StageInput, StageFormValues> = z.preprocess(
  ({ mix, shouldSaveRecipe, newRecipeName, ...fields }: StageFormValues) => ({
    ...fields,
    mix: resolveMixValues(mix, { isRecipe: shouldSaveRecipe }),
    newRecipeName: shouldSaveRecipe ? newRecipeName : null,
  }),
  stageInputSchema,
);

/** Returns the values of a new stage. With a `recipe`, it is a painting stage that uses it. */
export function createStageFormValues(
  date: CalendarDate,
  recipe: RecipeDetails | null,
): StageFormValues {
  return {
    type: recipe ? 'painting' : 'assembly',
    date,
    note: '',
    photos: [],
    mix: recipe ? toMixFormValues(recipe) : EMPTY_MIX_FORM_VALUES,
    recipeId: recipe?.id ?? null,
    shouldSaveRecipe: false,
    newRecipeName: '',
  };
}

export function toStageFormValues(stage: StageDetails): StageFormValues {
  const { type, date, note, photos, recipeId } = stage;
  const mix = toMixFormValues(stage);
  return { type, date, note, photos, mix, recipeId, shouldSaveRecipe: false, newRecipeName: '' };
}
