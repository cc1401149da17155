import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE } from '../theme/metrics';
import { type TextVariant, typography, VARIANT_MAX_FONT_SCALES } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, for figures that align in a column or change in place. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
