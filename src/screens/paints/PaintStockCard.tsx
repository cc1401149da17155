import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { Card, Divider } from '../../components/Card';
import { ChipField } from '../../components/forms/ChipField';
import { LabeledField } from '../../components/forms/FieldLayout';
import { Stepper } from '../../components/forms/Stepper';
import { SwitchField } from '../../components/forms/SwitchField';
import { useField } from '../../components/forms/useField';
import { createOptions } from '../../components/sheets/chooseOption';
import { PAINT_QUANTITIES, PAINT_QUANTITY_LABELS } from '../../domain/paint';
import {
  getPresetOwnedCount,
  MAX_OWNED_COUNT,
  type PaintFormValues,
  type PaintInput,
} from '../../domain/paintForm';

const QUANTITY_OPTIONS = createOptions(PAINT_QUANTITIES, PAINT_QUANTITY_LABELS);

interface PaintStockCardProps {
  control: Control<PaintFormValues, unknown, PaintInput>;
  isNewPaint: boolean;
}

export function PaintStockCard({ control, isNewPaint }: PaintStockCardProps): ReactNode {
  const ownedCountField = useField<PaintFormValues, string>({ control, name: 'ownedCount' });

  function handleWishlistChange(isWishlisted: boolean): void {
    const hasPreviousPreset = ownedCountField.value === getPresetOwnedCount(!isWishlisted);
    if (isNewPaint && hasPreviousPreset) {
      ownedCountField.setValue(getPresetOwnedCount(isWishlisted));
    }
  }

  return (
    <Card>
      <ChipField control={control} name="quantity" label="Quantity" options={QUANTITY_OPTIONS} />
      <LabeledField
        label="Owned count"
        error={ownedCountField.error}
        hint="Use 0 for a paint that you do not own yet."
      >
        <Stepper
          label="Owned count"
          text={ownedCountField.value}
          minimum={0}
          maximum={MAX_OWNED_COUNT}
          hasError={Boolean(ownedCountField.error)}
          keyboardType="number-pad"
          onChange={ownedCountField.setValue}
        />
      </LabeledField>
      <Divider />
      <SwitchField
        control={control}
        name="wishlist"
        label="Wishlist"
        description="Keep it on the To buy list"
        onChange={handleWishlistChange}
      />
    </Card>
  );
}
