import { getPaint } from '../database/paintRepository';
import { countRecipes, getRecipe, listRecipes } from '../database/recipeRepository';
import type { Mix } from '../domain/mix';
import { type MixFormValues, parseMixValues } from '../domain/mixForm';
import type { RecipeDetails } from '../domain/recipe';
import { type PagedRows, useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useRecipes(query: string): PagedRows<RecipeDetails> {
  return usePagedQuery(['recipes', query], (database, page) => listRecipes(database, query, page));
}

export function useRecipe(recipeId: string | null | undefined): RecipeDetails | null {
  return useDatabaseQuery(['recipe', recipeId], (database) =>
    recipeId ? getRecipe(database, recipeId) : null,
  );
}

export function useRecipeCount(): number {
  return useDatabaseQuery(['recipeCount'], countRecipes);
}

/** Returns the mix that a form's `values` describe, with its paints from the cabinet. */
export function useEditedMix(values: MixFormValues): Mix {
  const { ingredients, thinnerPercent } = parseMixValues(values);
  const paintIds = ingredients.map(({ paintId }) => paintId);
  const paints = useDatabaseQuery(['ingredientPaints', paintIds], (database) =>
    paintIds.map((paintId) => (paintId ? getPaint(database, paintId) : null)),
  );
  return {
    ingredients: ingredients.map(({ parts, role }, index) => ({
      paint: paints[index] ?? null,
      parts,
      role,
    })),
    thinnerPercent,
  };
}
