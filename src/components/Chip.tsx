import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A `radio` is one of a set, a `checkbox` toggles, and a `button` opens a sheet of options. */
  role?: 'radio' | 'checkbox' | 'button';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'onSurfaceVariant';
  const chipColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, chipColors]}>
        <AppText variant="smallStrong" color={contentColor} style={styles.label}>
          {label}
        </AppText>
        {role === 'button' && <Icon name="chevron-down" size={14} color={contentColor} />}
      </View>
    </AppPressable>
  );
}

/** One line of chips that scrolls through the screen margins. */
export function ChipScrollRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollRowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  scrollRow: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollRowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
