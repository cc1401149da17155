import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { InputFrame, LabeledField } from './FieldLayout';
import { type FieldBinding, useField } from './useField';

interface LabeledInputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  hint?: string;
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  trailing?: ReactNode;
}

/** A text field whose state the caller holds. Inside a form, use `TextField`. */
export function LabeledInput({
  label,
  error,
  hint,
  prefix,
  trailing,
  ...inputProps
}: LabeledInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <LabeledField label={label} error={error} hint={hint}>
      <InputFrame hasError={Boolean(error)} isFocused={isFocused}>
        {prefix ? (
          <AppText color="onSurfaceVariant" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </InputFrame>
    </LabeledField>
  );
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldBinding<Values, string> & LabeledInputProps): ReactNode {
  const { value, error, setValue } = useField<Values, string>({ control, name });
  return <LabeledInput {...inputProps} value={value} error={error} onChangeText={setValue} />;
}

const styles = StyleSheet.create({
  prefix: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
