import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useRecipeCount, useRecipes } from '../../hooks/useRecipes';
import { RecipeRow } from './RecipeRow';
import { SearchableList } from './SearchableList';

export function RecipeList(): ReactNode {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const recipeCount = useRecipeCount();
  const recipes = useRecipes(query);

  if (recipeCount === 0) {
    return (
      <EmptyState
        icon="flask-outline"
        title="No recipes yet"
        message="Save a mix with its ratio and thinner, and you can make the same colour again."
      >
        <Button
          label="Add recipe"
          icon="add"
          onPress={() => navigation.navigate('RecipeForm', {})}
        />
      </EmptyState>
    );
  }
  return (
    <SearchableList
      placeholder="Search recipes"
      query={query}
      onQueryChange={setQuery}
      results={recipes}
      renderRow={(recipe) => <RecipeRow recipe={recipe} />}
      noResultsTitle="No recipes found"
      footnote="Mixed colours are estimated from your swatches."
    />
  );
}
