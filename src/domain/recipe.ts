import type { Timestamp } from './dates';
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
