import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { brandColors } from '../theme/colors';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../theme/metrics';
import { typography } from '../theme/typography';
import { AppText } from './AppText';

/** Renders nothing if `grade` is empty. */
export function GradeBadge({ grade }: { grade: string }): ReactNode {
  if (!grade) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText
        variant="badge"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {grade}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: brandColors.navigationBar,
  },
  label: { fontFamily: typography.display.fontFamily, letterSpacing: 0.4 },
});
