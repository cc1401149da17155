import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { InputFrame, LabeledField } from './FieldLayout';

export const NOT_SET_LABEL = 'Not set';

interface PickerButtonProps {
  label: string;
  /** Empty if no value is set. */
  valueText: string;
  error?: string;
  icon?: IconName;
  onPress: () => void;
  /** Replaces the icon with a clear button while a value is set. */
  onClear?: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerButton({
  label,
  valueText,
  error,
  icon = 'chevron-down',
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const displayText = valueText || NOT_SET_LABEL;
  const isClearable = onClear !== undefined && valueText !== '';
  return (
    <LabeledField label={label} error={error}>
      <InputFrame hasError={Boolean(error)}>
        <AppPressable
          aria-label={`${label}: ${displayText}`}
          onPress={() => onPress()}
          style={[styles.button, isClearable && styles.clearableButton]}
        >
          <AppText
            color={valueText ? 'onSurface' : 'onSurfaceSubtle'}
            numberOfLines={1}
            style={styles.value}
          >
            {displayText}
          </AppText>
          {!isClearable && <Icon name={icon} size={18} />}
        </AppPressable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
  },
  clearableButton: { paddingRight: 0 },
  value: { flex: 1 },
});
