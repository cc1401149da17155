import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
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
import { spacing } from '../../theme/metrics';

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
      <Divider />
      <LabeledField error={ownedCountField.error}>
        <View style={styles.ownedCountRow}>
          <View style={styles.ownedCountText}>
            <AppText aria-hidden variant="bodyStrong">
              Owned count
            </AppText>
            <AppText variant="caption" color="onSurfaceSubtle">
              0 if not bought yet
            </AppText>
          </View>
          <Stepper
            label="Owned count"
            text={ownedCountField.value}
            minimum={0}
            maximum={MAX_OWNED_COUNT}
            hasError={Boolean(ownedCountField.error)}
            keyboardType="number-pad"
            onChange={ownedCountField.setValue}
          />
        </View>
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

const styles = StyleSheet.create({
  ownedCountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  ownedCountText: { gap: 2 },
});
