import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import { BUTTON_MAX_FONT_SCALE, CONTROL_HEIGHT, radius, spacing } from '../theme/metrics';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ButtonVariant = 'filled' | 'outlined' | 'text' | 'destructive';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  filled: { content: 'onPrimary', fill: 'primary' },
  outlined: { content: 'primary', border: 'primary' },
  text: { content: 'primary' },
  destructive: { content: 'onPrimary', fill: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && [styles.border, { borderColor: colors[border] }],
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <AppText
        variant="bodyStrong"
        color={content}
        maxFontSizeMultiplier={BUTTON_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  border: { borderWidth: 1.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
