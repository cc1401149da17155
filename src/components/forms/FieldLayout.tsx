import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { CONTROL_HEIGHT, radius, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { useFontScale } from '../useFontScale';
import { FieldError } from './FieldError';

const MIN_FIELD_WIDTH = 140;

interface LabeledFieldProps {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function LabeledField({ label, error, hint, children }: LabeledFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      {label ? (
        <AppText aria-hidden variant="smallStrong" color="onSurfaceVariant">
          {label}
        </AppText>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint ? (
        <AppText variant="caption" color="onSurfaceSubtle">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface InputFrameProps {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The border and background of an input. Its children form a row. */
export function InputFrame({
  hasError = false,
  isFocused = false,
  children,
}: InputFrameProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
        isFocused && { borderColor: colors.primary },
        hasError && { borderColor: colors.error },
      ]}
    >
      {children}
    </View>
  );
}

/** Places fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
