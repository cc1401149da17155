import { eq, inArray } from 'drizzle-orm';
import type { Recipe, RecipeDetails, RecipeItem } from '../domain/recipe';
import type { Database } from './database';
import { deriveRecipeKeys } from './derivedColumns';
import { paintColumns, recipeColumns } from './entityColumns';
import { countRows, createSearchCondition, getRowId, insertRows, type Page } from './queryHelpers';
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

export function getRecipe(database: Database, recipeId: string): RecipeDetails | null {
  const rows = database.select(recipeColumns).from(recipes).where(eq(recipes.id, recipeId)).all();
  return loadRecipeDetails(database, rows)[0] ?? null;
}

export function countRecipes(database: Database): number {
  return countRows(database, recipes);
}

export function upsertRecipe(database: Database, recipe: Recipe): void {
  const { id, ...columns } = { ...recipe, ...deriveRecipeKeys(recipe) };
  database
    .insert(recipes)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: recipes.id, set: columns })
    .run();
}

export function replaceRecipeItems(database: Database, recipeId: string, rows: RecipeItem[]): void {
  database.delete(recipeItems).where(eq(recipeItems.recipeId, recipeId)).run();
  insertRows(database, recipeItems, rows);
}

export function clearSourceStage(database: Database, stageId: string): void {
  database
    .update(recipes)
    .set({ sourceStageId: null })
    .where(eq(recipes.sourceStageId, stageId))
    .run();
}

/** Cascades to recipe items. Stages lose the link and keep their own paints. */
export function deleteRecipeRow(database: Database, recipeId: string): void {
  database.delete(recipes).where(eq(recipes.id, recipeId)).run();
}
