import { type ReactNode, useMemo } from 'react';
import { Swatch } from '../../components/Swatch';
import { estimateRecipeColor, type RecipeDetails } from '../../domain/recipe';

interface RecipeSwatchProps {
  recipe: RecipeDetails;
  size?: number;
}

export function RecipeSwatch({ recipe: { ingredients }, size }: RecipeSwatchProps): ReactNode {
  const hexColor = useMemo(() => estimateRecipeColor(ingredients), [ingredients]);
  return <Swatch hexColor={hexColor} size={size} />;
}
