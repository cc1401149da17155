import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFontScale } from '../../components/useFontScale';
import { useTheme } from '../../context/ThemeContext';
import { KIT_STATUS_LABELS, type KitCounts, type KitStatus } from '../../domain/kit';
import { calculateCompletionRate } from '../../domain/stats';
import { formatInteger } from '../../domain/textFormat';
import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { ChartCard } from './ChartCard';

const MIN_LEGEND_ITEM_WIDTH = 110;

const SEGMENTS: { status: KitStatus; color: ColorName }[] = [
  { status: 'completed', color: 'success' },
  { status: 'in_progress', color: 'primary' },
  { status: 'on_hold', color: 'accent' },
  { status: 'unopened', color: 'navigationInactive' },
];

export function CompletionCard({ kitCounts }: { kitCounts: KitCounts }): ReactNode {
  const { colors } = useTheme();
  const minWidth = MIN_LEGEND_ITEM_WIDTH * useFontScale();
  return (
    <ChartCard
      title="Completion rate"
      summary={<AppText variant="title">{calculateCompletionRate(kitCounts)}%</AppText>}
    >
      <View style={[styles.bar, kitCounts.total === 0 && { backgroundColor: colors.outline }]}>
        {SEGMENTS.filter(({ status }) => kitCounts[status] > 0).map(({ status, color }) => (
          <View
            key={status}
            style={[styles.segment, { flex: kitCounts[status], backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {SEGMENTS.map(({ status, color }) => (
          <View
            key={status}
            accessible
            aria-label={`${KIT_STATUS_LABELS[status]}: ${kitCounts[status]}`}
            style={[styles.legendItem, { minWidth }]}
          >
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <AppText variant="small" color="onSurfaceVariant" style={styles.legendLabel}>
              {KIT_STATUS_LABELS[status]}
            </AppText>
            <AppText variant="smallStrong" isTabular>
              {formatInteger(kitCounts[status])}
            </AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: radius.full, overflow: 'hidden' },
  segment: { minWidth: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: 6 },
  legendItem: { flexGrow: 1, flexBasis: '40%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
