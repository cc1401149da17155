import { getPaint } from '../database/paintRepository';
import {
  deleteRecipeRow,
  getRecipe,
  replaceRecipeItems,
  upsertRecipe,
} from '../database/recipeRepository';
import { runTransaction } from '../database/transaction';
import { hasParts } from '../domain/mix';
import type { IngredientInput, MixInput } from '../domain/mixForm';
import type { RecipeInput } from '../domain/recipeForm';
import type { OperationContext } from './operationContext';

/** The columns that stage paints and recipe items have in common. */
interface IngredientRow extends IngredientInput {
  id: string;
  sortIndex: number;
}

/** A paint that was deleted while the form was open is saved with a null `paintId`. */
export function createIngredientRows(
  { database, services }: OperationContext,
  { ingredients }: MixInput,
): IngredientRow[] {
  return ingredients.map(({ paintId, parts, role }, sortIndex) => ({
    id: services.generateId(),
    paintId: paintId !== null && getPaint(database, paintId) ? paintId : null,
    parts,
    role,
    sortIndex,
  }));
}

interface RecipeTarget {
  recipeId: string;
  /** If omitted, a saved recipe keeps its source stage. */
  sourceStageId?: string;
}

/** The caller must hold a transaction. Ingredients without parts are left out. */
export function writeRecipeRows(
  context: OperationContext,
  { name, mix, note }: RecipeInput,
  { recipeId, sourceStageId }: RecipeTarget,
): void {
  const { database, services } = context;
  const savedRecipe = getRecipe(database, recipeId);
  upsertRecipe(database, {
    id: recipeId,
    name,
    thinnerPercent: mix.thinnerPercent,
    note,
    sourceStageId: sourceStageId ?? savedRecipe?.sourceStageId ?? null,
    createdAt: savedRecipe?.createdAt ?? services.getCurrentTime().toISOString(),
  });
  const items = createIngredientRows(context, mix)
    .filter(hasParts)
    .map((row) => ({ ...row, recipeId }));
  replaceRecipeItems(database, recipeId, items);
}

/** Creates or updates a recipe, and returns its id. */
export function saveRecipe(
  context: OperationContext,
  input: RecipeInput,
  recipeId = context.services.generateId(),
): string {
  runTransaction(context.database, () => writeRecipeRows(context, input, { recipeId }));
  return recipeId;
}

export function deleteRecipe({ database }: OperationContext, recipeId: string): void {
  deleteRecipeRow(database, recipeId);
}
