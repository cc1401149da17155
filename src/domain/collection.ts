import type { Kit } from './kit';
import type { Paint } from './paint';
import type { Photo } from './photo';
import type { Recipe, RecipeItem } from './recipe';
import type { Stage, StagePaint } from './stage';

/** Every record that the user creates. */
export interface Collection {
  kits: Kit[];
  stages: Stage[];
  photos: Photo[];
  paints: Paint[];
  stagePaints: StagePaint[];
  recipes: Recipe[];
  recipeItems: RecipeItem[];
}
