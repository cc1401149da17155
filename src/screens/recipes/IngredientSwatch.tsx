import type { ReactNode } from 'react';
import { Swatch } from '../../components/Swatch';
import type { Paint } from '../../domain/paint';

/** The size of `IconTile`, which stands for the thinner in the same column. */
export const INGREDIENT_SWATCH_SIZE = 40;

interface IngredientSwatchProps {
  /** Null for a deleted paint. */
  paint: Paint | null;
  size?: number;
  isRound?: boolean;
}

export function IngredientSwatch({
  paint,
  size = INGREDIENT_SWATCH_SIZE,
  isRound,
}: IngredientSwatchProps): ReactNode {
  return (
    <Swatch
      hexColor={paint?.swatchHex ?? null}
      finish={paint?.finish}
      size={size}
      isRound={isRound}
    />
  );
}
