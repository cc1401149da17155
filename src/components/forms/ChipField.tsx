import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Chip } from '../Chip';
import type { Option } from '../sheets/chooseOption';
import { LabeledField } from './FieldLayout';
import { type FieldBinding, useField } from './useField';

interface ChipFieldProps<Values extends FieldValues, Value> extends FieldBinding<Values, Value> {
  label: string;
  isLabelHidden?: boolean;
  options: Option<Value>[];
}

export function ChipField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  isLabelHidden = false,
  options,
}: ChipFieldProps<Values, Value>): ReactNode {
  const { value, error, setValue } = useField<Values, Value>({ control, name });
  return (
    <LabeledField label={isLabelHidden ? undefined : label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => setValue(option.value)}
          />
        ))}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
