import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { ListRow } from '../ListRow';
import { type FieldBinding, useField } from './useField';

interface SwitchFieldProps<Values extends FieldValues> extends FieldBinding<Values, boolean> {
  label: string;
  description?: string;
  /** Called after the user has toggled the switch. */
  onChange?: (isOn: boolean) => void;
}

/** The whole row is the control. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  description,
  onChange,
}: SwitchFieldProps<Values>): ReactNode {
  const { colors } = useTheme();
  const { value: isOn, setValue } = useField<Values, boolean>({ control, name });

  function handlePress(): void {
    setValue(!isOn);
    onChange?.(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      onPress={handlePress}
      style={styles.row}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.outlineStrong, true: colors.primary }}
            thumbColor={colors.onNavigationBar}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 },
  indicator: { pointerEvents: 'none' },
});
