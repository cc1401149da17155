import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton, StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { chooseOption } from '../../components/sheets/chooseOption';
import { requestConfirmation } from '../../components/sheets/showDialog';
import type { Recipe } from '../../domain/recipe';
import { useOperation } from '../../hooks/useOperation';
import { useRecipe } from '../../hooks/useRecipes';
import type { RootScreenProps } from '../../navigation/types';
import { deleteRecipe } from '../../operations/recipeOperations';
import { showSuccess } from '../../stores/snackbarStore';
import { RecipeContent } from './RecipeContent';

async function confirmRecipeDeletion({ name }: Recipe): Promise<boolean> {
  const action = await chooseOption({
    title: 'Recipe options',
    options: [{ value: 'delete', label: 'Delete recipe', icon: 'trash-outline', tone: 'error' }],
  });
  if (action !== 'delete') {
    return false;
  }
  return requestConfirmation({
    title: 'Delete this recipe?',
    message: `This deletes ${name} and cannot be undone. Stages that used it keep their paints and ratio.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

export function RecipeDetailScreen({
  navigation,
  route,
}: RootScreenProps<'RecipeDetail'>): ReactNode {
  const { recipeId } = route.params;
  const recipe = useRecipe(recipeId);
  const runDeleteRecipe = useOperation(deleteRecipe);

  async function handleMenu(): Promise<void> {
    if (!recipe || !(await confirmRecipeDeletion(recipe))) {
      return;
    }
    const { isSuccess } = await runDeleteRecipe(recipeId);
    if (isSuccess) {
      navigation.goBack();
      showSuccess(`${recipe.name} deleted`);
    }
  }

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
        <StackHeader title="Recipe">
          <HeaderButton
            icon="create-outline"
            label="Edit recipe"
            onPress={() => navigation.navigate('RecipeForm', { recipeId })}
          />
          <HeaderButton icon="ellipsis-horizontal" label="More options" onPress={handleMenu} />
        </StackHeader>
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
