import { mixColors } from './colorMixing';
import type { Timestamp } from './dates';
import {
  excludeThinners,
  formatParts,
  type Ingredient,
  isThinner,
  type Mix,
  sumParts,
} from './mix';
import { roundDecimals, sumNumbers } from './numbers';
import { PAINT_ROLE_LABELS, type PaintRole } from './paint';
import { normalizeRatio } from './ratio';
import { joinDetails } from './textFormat';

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

interface RecipeIngredient extends Ingredient {
  parts: number;
}

export type RecipeMix = Mix<RecipeIngredient>;

export type RecipeDetails = Recipe & RecipeMix;

/** Returns the color of the mixed paints, or null if there is none or one of them is deleted. */
export function estimateRecipeColor(ingredients: RecipeIngredient[]): string | null {
  const paintIngredients = excludeThinners(ingredients);
  const knownColors = paintIngredients.flatMap(({ paint, parts }) =>
    paint ? [{ swatchHex: paint.swatchHex, parts }] : [],
  );
  const isComplete = knownColors.length > 0 && knownColors.length === paintIngredients.length;
  return isComplete ? mixColors(knownColors) : null;
}

function formatShare(fraction: number): string {
  const percent = roundDecimals(fraction * 100, 1);
  return percent === 0 ? '<0.1%' : `${percent}%`;
}

export function describeThinnerPercent(percent: number): string {
  return `${roundDecimals(percent, 2)}% of the paint`;
}

/** Returns text such as "Base · 3 parts · 75%", with the parts scaled like the recipe's ratio. */
export function describeIngredient(
  ingredient: RecipeIngredient,
  { ingredients }: RecipeMix,
): string {
  const roleLabel = PAINT_ROLE_LABELS[ingredient.role];
  const paintIngredients = excludeThinners(ingredients);
  if (paintIngredients.length === 0) {
    return roleLabel;
  }
  const fraction = ingredient.parts / sumParts(paintIngredients);
  if (isThinner(ingredient)) {
    return joinDetails([roleLabel, describeThinnerPercent(fraction * 100)]);
  }
  const ratioTotal = sumNumbers(normalizeRatio(paintIngredients.map(({ parts }) => parts)));
  const partsText = formatParts(fraction * ratioTotal);
  return joinDetails([
    roleLabel,
    paintIngredients.length > 1 && `${partsText} ${partsText === '1' ? 'part' : 'parts'}`,
    formatShare(fraction),
  ]);
}
