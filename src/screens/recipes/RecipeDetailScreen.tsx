import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useOperation } from '../../hooks/useOperation';
import { useRecipe } from '../../hooks/useRecipes';
import type { RootScreenProps } from '../../navigation/types';
import { deleteRecipe } from '../../operations/recipeOperations';
import { RecipeContent } from './RecipeContent';

export function RecipeDetailScreen({
  navigation,
  route,
}: RootScreenProps<'RecipeDetail'>): ReactNode {
  const { recipeId } = route.params;
  const recipe = useRecipe(recipeId);
  const runDeleteRecipe = useOperation(deleteRecipe);

  if (!recipe) {
    return (
      <Screen header={<StackHeader title="Recipe" />}>
        <EmptyState
          icon="flask-outline"
          title="Recipe deleted"
          message="This recipe is no longer in your list."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <DetailHeader
          title="Recipe"
          onEdit={() => navigation.navigate('RecipeForm', { recipeId })}
          deleteAction={{
            recordNoun: 'recipe',
            recordName: recipe.name,
            message: `This deletes ${recipe.name} and cannot be undone. Stages that used it keep their paints and ratio.`,
            onDelete: () => runDeleteRecipe(recipeId),
          }}
        />
      }
      footer={
        <Button
          label="Use in stage"
          onPress={() => navigation.navigate('KitPicker', { recipeId })}
        />
      }
    >
      <RecipeContent recipe={recipe} />
    </Screen>
  );
}
