import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/forms/FieldError';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { deriveThinnerPercent, formatRatio } from '../../domain/mix';
import {
  applyPaintSelection,
  fillBlankParts,
  hasBlankPaintParts,
  type IngredientFormValues,
  type MixFormValues,
  replaceIngredients,
} from '../../domain/mixForm';
import { joinDetails } from '../../domain/textFormat';
import { useEditedMix } from '../../hooks/useRecipes';
import { startPaintSelection } from '../../stores/paintSelectionStore';
import { IngredientField } from './IngredientField';
import { ThinnerField } from './ThinnerField';

interface MixEditorProps {
  title: string;
  values: MixFormValues;
  errors: FieldErrors<{ mix: MixFormValues }>['mix'];
  /** In a recipe, a paint without parts counts as 1 part. */
  isRecipe: boolean;
  onChange: (values: MixFormValues) => void;
  onOpenPicker?: () => void;
}

/**
 * The paints, parts, roles and thinner of a stage or a recipe. They are one form field, so that a
 * change to a row also validates the thinner percent that depends on it.
 */
export function MixEditor({
  title,
  values,
  errors,
  isRecipe,
  onChange,
  onOpenPicker,
}: MixEditorProps): ReactNode {
  const navigation = useNavigation();
  const { ingredients } = values;
  const mix = useEditedMix(isRecipe ? fillBlankParts(values) : values);

  function handleSelectionFinish(paintIds: string[]): void {
    const selectedValues = applyPaintSelection(values, paintIds);
    onChange(isRecipe ? fillBlankParts(selectedValues) : selectedValues);
  }

  function handleAddPaints(): void {
    Keyboard.dismiss();
    onOpenPicker?.();
    startPaintSelection({
      paintIds: ingredients.flatMap(({ paintId }) => paintId ?? []),
      onFinish: handleSelectionFinish,
    });
    navigation.navigate('PaintPicker');
  }

  function handleIngredientChange(changedIndex: number, changedRow: IngredientFormValues): void {
    const rows = ingredients.map((row, index) => (index === changedIndex ? changedRow : row));
    onChange(replaceIngredients(values, rows));
  }

  function handleIngredientRemove(removedIndex: number): void {
    const rows = ingredients.filter((_row, index) => index !== removedIndex);
    onChange(replaceIngredients(values, rows));
  }

  return (
    <>
      <SectionHeader
        title={joinDetails([title, formatRatio(mix.ingredients)])}
        trailing={<TextLink label="Add paints" onPress={handleAddPaints} />}
      />
      {ingredients.map((row, index) => (
        <IngredientField
          key={index}
          values={row}
          paint={mix.ingredients[index]?.paint ?? null}
          error={errors?.ingredients?.[index]?.parts?.message}
          hint={isRecipe && hasBlankPaintParts(row) ? 'Blank counts as 1 part' : undefined}
          onChange={(changedRow) => handleIngredientChange(index, changedRow)}
          onRemove={() => handleIngredientRemove(index)}
        />
      ))}
      {ingredients.length === 0 ? (
        <AppText variant="small" color="onSurfaceSubtle">
          Choose paints from your cabinet. Give them parts to record a mix.
        </AppText>
      ) : (
        <ThinnerField
          value={values.thinnerPercent}
          derivedPercent={deriveThinnerPercent(mix.ingredients)}
          error={errors?.thinnerPercent?.message}
          onChange={(thinnerPercent) => onChange({ ...values, thinnerPercent })}
        />
      )}
      <FieldError message={errors?.message} />
    </>
  );
}
