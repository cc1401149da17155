import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { hasParts } from '../../domain/mix';
import { fillBlankParts } from '../../domain/mixForm';
import {
  createRecipeFormValues,
  recipeFormSchema,
  type RecipeFormValues,
  type RecipeInput,
  toRecipeFormValues,
} from '../../domain/recipeForm';
import { useOperation } from '../../hooks/useOperation';
import { useEditedMix, useRecipe } from '../../hooks/useRecipes';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { saveRecipe } from '../../operations/recipeOperations';
import { MixEditor } from './MixEditor';
import { MixSummary } from './MixSummary';

interface MixCardsProps {
  control: Control<RecipeFormValues, unknown, RecipeInput>;
}

/** The editor, and a preview of the recipe once every row has valid parts. */
function MixCards({ control }: MixCardsProps): ReactNode {
  const { field, formState } = useController({ control, name: 'mix' });
  const { ingredients, thinnerPercent } = useEditedMix(fillBlankParts(field.value));
  return (
    <>
      <Card>
        <MixEditor
          title="Paints"
          values={field.value}
          errors={formState.errors.mix}
          isRecipe
          onChange={field.onChange}
        />
      </Card>
      {ingredients.length > 0 && ingredients.every(hasParts) && (
        <Card>
          <MixSummary mix={{ ingredients, thinnerPercent }} />
        </Card>
      )}
    </>
  );
}

export function RecipeFormScreen({ navigation, route }: RootScreenProps<'RecipeForm'>): ReactNode {
  const { recipeId, initialItems } = route.params;
  const recipe = useRecipe(recipeId);
  const runSaveRecipe = useOperation(saveRecipe);
  const savedValues = recipe ? toRecipeFormValues(recipe) : createRecipeFormValues(initialItems);
  const form = useSchemaForm(recipeFormSchema, savedValues);
  const { control } = form;

  function handleSaved(savedRecipeId: string): void {
    if (recipeId) {
      navigation.goBack();
    } else {
      navigation.replace('RecipeDetail', { recipeId: savedRecipeId });
    }
  }

  return (
    <FormScreen
      form={form}
      title={recipeId ? 'Edit recipe' : 'New recipe'}
      saveLabel="Save recipe"
      onSave={(input) => runSaveRecipe(input, recipeId)}
      onSaved={handleSaved}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Recipe name"
          placeholder="What the colour is for"
        />
      </Card>
      <MixCards control={control} />
      <Card>
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Undercoat, air pressure, mixing order…"
          multiline
        />
      </Card>
    </FormScreen>
  );
}
