import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { ListRow } from '../../components/ListRow';
import { TextLink } from '../../components/TextLink';
import { fillBlankParts } from '../../domain/mixForm';
import type { StageFormValues, StageInput } from '../../domain/stageForm';
import { useRecipe } from '../../hooks/useRecipes';
import { INGREDIENT_SWATCH_SIZE } from '../recipes/IngredientSwatch';
import { MixEditor } from '../recipes/MixEditor';
import { RecipeSwatch } from '../recipes/RecipeSwatch';

interface StagePaintsCardProps {
  control: Control<StageFormValues, unknown, StageInput>;
  onOpenPicker: () => void;
}

/** A stage has at most one recipe, so "Save as recipe" is offered only while none is linked. */
export function StagePaintsCard({ control, onOpenPicker }: StagePaintsCardProps): ReactNode {
  const { field: mixField, formState } = useController({ control, name: 'mix' });
  const { field: recipeIdField } = useController({ control, name: 'recipeId' });
  const shouldSaveRecipe = useWatch({ control, name: 'shouldSaveRecipe' });
  const linkedRecipe = useRecipe(recipeIdField.value);
  const mix = mixField.value;
  const canSaveRecipe = !linkedRecipe && (mix.ingredients.length > 0 || shouldSaveRecipe);

  function handleSaveRecipeChange(isOn: boolean): void {
    // The mix is also set when the switch turns off, which clears its recipe errors.
    mixField.onChange(isOn ? fillBlankParts(mix) : mix);
  }

  return (
    <Card>
      <MixEditor
        title="Paints used"
        values={mix}
        errors={formState.errors.mix}
        isRecipe={shouldSaveRecipe}
        onChange={mixField.onChange}
        onOpenPicker={onOpenPicker}
      />
      {linkedRecipe && (
        <>
          <Divider />
          <ListRow
            leading={<RecipeSwatch recipe={linkedRecipe} size={INGREDIENT_SWATCH_SIZE} />}
            title={linkedRecipe.name}
            subtitle="Recipe · unchanged by edits here"
            trailing={<TextLink label="Unlink" onPress={() => recipeIdField.onChange(null)} />}
            style={styles.recipeRow}
          />
        </>
      )}
      {canSaveRecipe && (
        <>
          <Divider />
          <SwitchField
            control={control}
            name="shouldSaveRecipe"
            label="Save as recipe"
            onChange={handleSaveRecipeChange}
          />
        </>
      )}
      {shouldSaveRecipe && (
        <TextField
          control={control}
          name="newRecipeName"
          label="Recipe name"
          placeholder="What the colour is for"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  recipeRow: { paddingVertical: 0 },
});
