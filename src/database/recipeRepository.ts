import { count, eq, inArray } from 'drizzle-orm';
import type { Recipe, RecipeDetails } from '../domain/recipe';
import type { Database } from './database';
import { paintColumns, recipeColumns } from './entityColumns';
import { createSearchCondition, getRowId, type Page } from './queryHelpers';
import { paints, recipeItems, recipes } from './schema';

function loadRecipeDetails(database: Database, rows: Recipe[]): RecipeDetails[] {
  const recipeIds = rows.map((recipe) => recipe.id);
  const { recipeId, parts, role, sortIndex } = recipeItems;
  const ingredients = database
    .select({ recipeId, parts, role, paint: paintColumns })
    .from(recipeItems)
    .leftJoin(paints, eq(paints.id, recipeItems.paintId))
    .where(inArray(recipeId, recipeIds))
    .orderBy(recipeId, sortIndex)
    .all();
  return rows.map((recipe) => ({
    ...recipe,
    ingredients: ingredients.filter((ingredient) => ingredient.recipeId === recipe.id),
  }));
}

/** Returns the recipes whose name matches `query`, in natural order. */
export function listRecipes(database: Database, query: string, page: Page): RecipeDetails[] {
  const rows = database
    .select(recipeColumns)
    .from(recipes)
    .where(createSearchCondition(recipes.searchKey, query))
    .orderBy(recipes.sortKey, getRowId(recipes))
    .limit(page.limit)
    .offset(page.offset)
    .all();
  return loadRecipeDetails(database, rows);
}

export function countRecipes(database: Database): number {
  return database.select({ recipeCount: count() }).from(recipes).get()?.recipeCount ?? 0;
}
