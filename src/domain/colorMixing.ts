import { Color, mix } from 'spectral.js';

export interface MixIngredient {
  swatchHex: string;
  parts: number;
}

/**
 * Estimates the color of mixed pigments with the Kubelka-Munk model, as uppercase `#RRGGBB`.
 * At least one ingredient must have positive `parts`.
 */
export function mixColors(ingredients: readonly MixIngredient[]): string {
  if (!ingredients.some(({ parts }) => parts > 0)) {
    throw new RangeError('ingredients must contain an item with parts greater than 0');
  }
  // spectral.js squares each factor, so the square root makes concentration linear in parts.
  const weightedColors = ingredients.map(({ swatchHex, parts }): [Color, number] => [
    new Color(swatchHex),
    Math.sqrt(parts),
  ]);
  return mix(...weightedColors).toString();
}
