import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { ListRow } from '../ListRow';
import { type FieldBinding, useField } from './useField';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. Inside a form, use `SwitchField`. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      onPress={() => onChange(!isOn)}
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

interface SwitchFieldProps<Values extends FieldValues> extends FieldBinding<Values, boolean> {
  label: string;
  description?: string;
  /** Called after the user has toggled the switch. */
  onChange?: (isOn: boolean) => void;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  onChange,
  ...rowProps
}: SwitchFieldProps<Values>): ReactNode {
  const { value, setValue } = useField<Values, boolean>({ control, name });

  function handleChange(isOn: boolean): void {
    setValue(isOn);
    onChange?.(isOn);
  }

  return <SwitchRow {...rowProps} isOn={value} onChange={handleChange} />;
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 },
  indicator: { pointerEvents: 'none' },
});
