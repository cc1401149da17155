import { type ReactNode, useState } from 'react';
import { type KeyboardTypeOptions, StyleSheet, View } from 'react-native';
import { parseDecimal } from '../../domain/decimal';
import { roundDecimals } from '../../domain/numbers';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { AppTextInput } from '../AppTextInput';
import { IconButton } from '../IconButton';
import { useFontScale } from '../useFontScale';
import { InputFrame } from './FieldLayout';

interface StepperProps {
  /** The accessibility label of the input, such as "Parts of L-01 White". */
  label: string;
  /** The typed text, which the form validates. Blank or invalid text steps from 0. */
  text: string;
  onChange: (text: string) => void;
  minimum: number;
  maximum: number;
  hasError?: boolean;
  keyboardType?: KeyboardTypeOptions;
}

/** A number that is typed, or stepped by 1. */
export function Stepper({
  label,
  text,
  onChange,
  minimum,
  maximum,
  hasError,
  keyboardType = 'decimal-pad',
}: StepperProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = useFontScale();
  const value = parseDecimal(text) ?? 0;

  function stepValue(difference: number): void {
    const steppedValue = Math.min(Math.max(value + difference, minimum), maximum);
    // Rounding removes floating-point error: 1.1 - 1 is 0.10000000000000009.
    onChange(String(roundDecimals(steppedValue, 2)));
  }

  const buttonProps = { iconSize: 18, color: 'onSurface' } as const;
  return (
    <View style={{ width: MIN_TOUCH_SIZE * (2 + fontScale) + 2 }}>
      <InputFrame hasError={hasError} isFocused={isFocused}>
        <IconButton
          {...buttonProps}
          icon="remove"
          label={`Decrease: ${label}`}
          isDisabled={value - 1 < minimum}
          onPress={() => stepValue(-1)}
        />
        <AppTextInput
          aria-label={label}
          value={text}
          placeholder="–"
          keyboardType={keyboardType}
          selectTextOnFocus
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <IconButton
          {...buttonProps}
          icon="add"
          label={`Increase: ${label}`}
          isDisabled={value >= maximum}
          onPress={() => stepValue(1)}
        />
      </InputFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: typography.bodyStrong.fontFamily, textAlign: 'center' },
});
