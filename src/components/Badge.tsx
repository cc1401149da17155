import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <View style={[styles.dot, { backgroundColor: colors[content] }]} />
      <AppText
        variant="badge"
        color={content}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
  label: { flexShrink: 1 },
});
