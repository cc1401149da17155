import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { OVERLAY_CLEARANCE, radius, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SprueDrawing } from './SprueDrawing';

/** Below this window height the illustration shrinks, so that the buttons stay visible. */
const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the sprue drawing. */
  icon?: IconName;
  /** Small and top-aligned, so that it stays above the keyboard of a search field. */
  isCompact?: boolean;
  /** Buttons, the main action first. */
  children?: ReactNode;
}

/** Fills the rest of a screen that has nothing to list. It scrolls, so it replaces the list. */
export function EmptyState({
  title,
  message,
  icon,
  isCompact = false,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const regularDiameter = height < SHORT_WINDOW_HEIGHT * fontScale ? 88 : 156;
  const diameter = isCompact ? 56 : regularDiameter;
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      keyboardShouldPersistTaps="handled"
    >
      <View
        style={[
          styles.illustration,
          isCompact && styles.compactIllustration,
          { width: diameter, height: diameter, backgroundColor: colors.surface },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={Math.round(diameter * 0.44)} color="primary" />
        ) : (
          <View style={styles.drawing}>
            <SprueDrawing color={colors.primary} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  compactContent: {
    justifyContent: 'flex-start',
    paddingTop: spacing.xs,
    paddingBottom: OVERLAY_CLEARANCE,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.full,
  },
  compactIllustration: { marginBottom: 0 },
  drawing: { width: '64%', aspectRatio: 4 / 3, transform: [{ rotate: '-8deg' }] },
  text: { maxWidth: 288, textAlign: 'center' },
  actions: { minWidth: 208, maxWidth: '100%', gap: spacing.xs, marginTop: spacing.md },
});
