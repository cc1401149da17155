import { countRecipes, listRecipes } from '../database/recipeRepository';
import type { RecipeDetails } from '../domain/recipe';
import { type PagedRows, useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useRecipes(query: string): PagedRows<RecipeDetails> {
  return usePagedQuery(['recipes', query], (database, page) => listRecipes(database, query, page));
}

export function useRecipeCount(): number {
  return useDatabaseQuery(['recipeCount'], countRecipes);
}
