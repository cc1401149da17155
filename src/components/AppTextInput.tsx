import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE } from '../theme/metrics';
import { typography } from '../theme/typography';

/** A themed input without a border. Its container draws the border and the focus state. */
export function AppTextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceSubtle}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // iOS adds a Done button to its number pads only if returnKeyType is set.
      returnKeyType={inputProps.multiline ? 'default' : 'done'}
      {...inputProps}
      style={[styles.input, { color: colors.onSurface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
