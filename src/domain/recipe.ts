import { mixColors } from './colorMixing';
import type { Timestamp } from './dates';
import { excludeThinners, type Ingredient } from './mix';
import type { PaintRole } from './paint';

export interface Recipe {
  id: string;
  name: string;
  /** Thinner volume ÷ paint volume × 100. */
  thinnerPercent: number | null;
  note: string;
  sourceStageId: string | null;
  createdAt: Timestamp;
}

export interface RecipeItem {
  id: string;
  recipeId: string;
  /** Null once the paint is deleted. */
  paintId: string | null;
  parts: number;
  role: PaintRole;
  sortIndex: number;
}

export interface RecipeIngredient extends Ingredient {
  parts: number;
}

export interface RecipeDetails extends Recipe {
  ingredients: RecipeIngredient[];
}

/** Returns the color of the mixed paints, or null if there is none or one of them is deleted. */
export function estimateRecipeColor(ingredients: RecipeIngredient[]): string | null {
  const paintIngredients = excludeThinners(ingredients);
  const knownColors = paintIngredients.flatMap(({ paint, parts }) =>
    paint ? [{ swatchHex: paint.swatchHex, parts }] : [],
  );
  const isComplete = knownColors.length > 0 && knownColors.length === paintIngredients.length;
  return isComplete ? mixColors(knownColors) : null;
}
