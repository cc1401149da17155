import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StockBadge } from '../../components/StockBadge';
import { useTheme } from '../../context/ThemeContext';
import { type Paint, PAINT_QUANTITY_LABELS, type PaintQuantity } from '../../domain/paint';
import type { ColorName } from '../../theme/colors';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../../theme/metrics';

const QUANTITY_COLORS: Record<PaintQuantity, { segments: ColorName[]; label: ColorName }> = {
  full: { segments: ['primary', 'primary', 'primary'], label: 'onSurfaceSubtle' },
  half: { segments: ['primary', 'primary', 'outline'], label: 'onSurfaceSubtle' },
  low: { segments: ['accent', 'outline', 'outline'], label: 'warning' },
  empty: { segments: ['outline', 'outline', 'outline'], label: 'error' },
};

/** A paint that is not owned has no quantity, and shows a badge instead. */
export function QuantityBar({ paint }: { paint: Paint }): ReactNode {
  const { colors } = useTheme();
  if (paint.ownedCount === 0) {
    return <StockBadge paint={paint} />;
  }
  const { segments, label } = QUANTITY_COLORS[paint.quantity];
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {segments.map((colorName, index) => (
          <View key={index} style={[styles.segment, { backgroundColor: colors[colorName] }]} />
        ))}
      </View>
      <AppText variant="caption" color={label} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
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
