import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip, ChipScrollRow } from '../../components/Chip';
import { LabeledInput } from '../../components/forms/TextField';
import { SectionHeader } from '../../components/SectionHeader';
import {
  BATCH_TOTAL_MESSAGES,
  BATCH_UNITS,
  type BatchSize,
  type BatchUnit,
  parseBatchSize,
} from '../../domain/batch';
import type { RecipeMix } from '../../domain/recipe';
import { spacing } from '../../theme/metrics';
import { BatchIngredients } from './BatchIngredients';

const DEFAULT_SIZE: BatchSize = { total: 10, unit: 'ml' };
const PRESET_SIZES: BatchSize[] = [
  { total: 5, unit: 'ml' },
  DEFAULT_SIZE,
  { total: 20, unit: 'ml' },
  { total: 40, unit: 'drops' },
];

export function BatchSection({ recipe }: { recipe: RecipeMix }): ReactNode {
  const [presetSize, setPresetSize] = useState<BatchSize | null>(DEFAULT_SIZE);
  const [customTotal, setCustomTotal] = useState('');
  const [customUnit, setCustomUnit] = useState<BatchUnit>('ml');
  const size = presetSize ?? parseBatchSize(customTotal, customUnit);
  const isTotalInvalid = size === null && customTotal.trim() !== '';

  return (
    <>
      <SectionHeader title="Mix a batch" />
      <ChipScrollRow>
        {PRESET_SIZES.map((preset) => (
          <Chip
            key={`${preset.total} ${preset.unit}`}
            label={`${preset.total} ${preset.unit}`}
            isSelected={preset === presetSize}
            onPress={() => setPresetSize(preset)}
          />
        ))}
        <Chip label="Other" isSelected={presetSize === null} onPress={() => setPresetSize(null)} />
      </ChipScrollRow>
      {presetSize === null && (
        <Card>
          <LabeledInput
            label="Total amount"
            placeholder="Paint and thinner"
            value={customTotal}
            error={isTotalInvalid ? BATCH_TOTAL_MESSAGES[customUnit] : undefined}
            keyboardType="decimal-pad"
            autoFocus
            onChangeText={setCustomTotal}
            trailing={
              <View role="radiogroup" aria-label="Unit" style={styles.units}>
                {BATCH_UNITS.map((unit) => (
                  <Chip
                    key={unit}
                    label={unit}
                    isSelected={unit === customUnit}
                    onPress={() => setCustomUnit(unit)}
                  />
                ))}
              </View>
            }
          />
        </Card>
      )}
      <BatchIngredients recipe={recipe} size={size} />
    </>
  );
}

const styles = StyleSheet.create({
  units: { flexDirection: 'row', gap: spacing.xs, paddingRight: spacing.xs },
});
