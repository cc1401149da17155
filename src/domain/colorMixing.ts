import { Color, mix } from 'spectral.js';

interface MixIngredient {
  swatchHex: string;
  parts: number;
}

export type ColorMixer = (ingredients: readonly MixIngredient[]) => string;

/** Returns `mixColors` with a cache of each swatch's spectrum, for many mixes of a few paints. */
export function createColorMixer(): ColorMixer {
  const spectra = new Map<string, Color>();

  function getSpectrum(swatchHex: string): Color {
    const spectrum = spectra.get(swatchHex) ?? new Color(swatchHex);
    spectra.set(swatchHex, spectrum);
    return spectrum;
  }

  return (ingredients) => {
    if (!ingredients.some(({ parts }) => parts > 0)) {
      throw new RangeError('ingredients must contain an item with parts greater than 0');
    }
    // spectral.js squares each factor, so the square root makes concentration linear in parts.
    const weightedSpectra = ingredients.map(({ swatchHex, parts }): [Color, number] => [
      getSpectrum(swatchHex),
      Math.sqrt(parts),
    ]);
    return mix(...weightedSpectra).toString();
  };
}

/**
 * Estimates the color of mixed pigments with the Kubelka-Munk model, as uppercase `#RRGGBB`.
 * At least one ingredient must have positive `parts`.
 */
export function mixColors(ingredients: readonly MixIngredient[]): string {
  return createColorMixer()(ingredients);
}
