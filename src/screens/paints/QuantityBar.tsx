import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import {
  NOT_OWNED_LABEL,
  type Paint,
  PAINT_QUANTITY_LABELS,
  type PaintQuantity,
} from '../../domain/paint';
import type { ColorName } from '../../theme/colors';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../../theme/metrics';

const QUANTITY_COLORS: Record<PaintQuantity, { segments: ColorName[]; label: ColorName }> = {
  full: { segments: ['primary', 'primary', 'primary'], label: 'onSurfaceSubtle' },
  half: { segments: ['primary', 'primary', 'outline'], label: 'onSurfaceSubtle' },
  low: { segments: ['accent', 'outline', 'outline'], label: 'warning' },
  empty: { segments: ['outline', 'outline', 'outline'], label: 'error' },
};

const LABEL_PROPS = { variant: 'caption', maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE } as const;

/** A paint that is not owned has no quantity, so it shows a label without the bar. */
export function QuantityBar({ paint }: { paint: Paint }): ReactNode {
  const { colors } = useTheme();
  if (paint.ownedCount === 0) {
    return (
      <AppText {...LABEL_PROPS} color="onSurfaceSubtle">
        {NOT_OWNED_LABEL}
      </AppText>
    );
  }
  const { segments, label } = QUANTITY_COLORS[paint.quantity];
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {segments.map((colorName, index) => (
          <View key={index} style={[styles.segment, { backgroundColor: colors[colorName] }]} />
        ))}
      </View>
      <AppText {...LABEL_PROPS} color={label}>
        {PAINT_QUANTITY_LABELS[paint.quantity]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', gap: spacing.xs },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { width: 16, height: 7, borderRadius: radius.full },
});
