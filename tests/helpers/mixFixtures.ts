import type { PaintRole } from '../../src/domain/paint';
import {
  createKitFixture,
  createPaintFixture,
  createRecipeFixture,
  createRecipeItemFixture,
  createStageFixture,
  createStagePaintFixture,
} from './fixtures';

export const BLUE_PAINT = createPaintFixture({ code: null, name: 'Blue', swatchHex: '#1D3F8A' });
export const WHITE_PAINT = createPaintFixture({ code: null, name: 'White', swatchHex: '#F4F4F0' });
export const THINNER_PAINT = createPaintFixture({
  code: null,
  name: 'Leveller',
  swatchHex: '#E8EEF2',
});

export function createIngredientFixture(
  parts: number | null,
  role: PaintRole = 'mix',
  paint = BLUE_PAINT,
) {
  return { paint, parts, role };
}

/** Returns a kit in progress and a cabinet of Blue, White and Leveller. */
export function createCabinetCollection() {
  return {
    kits: [createKitFixture({ status: 'in_progress' })],
    paints: [BLUE_PAINT, WHITE_PAINT, THINNER_PAINT],
  };
}

/** Adds "Chest blue" (6 Blue, 2 White, 150% thinner) and the painting stage that created it. */
export function createRecipeCollection() {
  const collection = createCabinetCollection();
  const recipe = createRecipeFixture({ name: 'Chest blue', thinnerPercent: 150 });
  const stage = createStageFixture({
    kitId: collection.kits[0].id,
    type: 'painting',
    recipeId: recipe.id,
    thinnerPercent: 150,
  });
  const rows = [
    { paintId: BLUE_PAINT.id, parts: 6, role: 'base', sortIndex: 0 },
    { paintId: WHITE_PAINT.id, parts: 2, role: 'mix', sortIndex: 1 },
  ] as const;
  return {
    ...collection,
    stages: [stage],
    stagePaints: rows.map((row) => createStagePaintFixture({ ...row, stageId: stage.id })),
    recipes: [{ ...recipe, sourceStageId: stage.id }],
    recipeItems: rows.map((row) => createRecipeItemFixture({ ...row, recipeId: recipe.id })),
  };
}
