import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/TextLink';
import { useTheme } from '../../context/ThemeContext';
import { sumNumbers } from '../../domain/numbers';
import { formatBrand } from '../../domain/paint';
import type { BrandCount } from '../../domain/stats';
import { formatCount, formatInteger } from '../../domain/textFormat';
import { spacing } from '../../theme/metrics';
import { ChartCard } from './ChartCard';

const BAR_HEIGHT = 8;
const MIN_BAR_PERCENT = 3;
const COLLAPSED_BRAND_COUNT = 8;

function BrandBar({
  brand,
  paintCount,
  maxPaintCount,
}: BrandCount & { maxPaintCount: number }): ReactNode {
  const { colors } = useTheme();
  const barPercent = Math.max((paintCount / maxPaintCount) * 100, MIN_BAR_PERCENT);
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View
      accessible
      aria-label={`${formatBrand(brand)}: ${formatCount(paintCount, 'paint')}`}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant="small" color="onSurfaceVariant" numberOfLines={1} style={styles.brand}>
          {formatBrand(brand)}
        </AppText>
        <AppText variant="smallStrong" isTabular>
          {formatInteger(paintCount)}
        </AppText>
      </View>
      <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
        <Rect {...shape} width="100%" fill={colors.outline} />
        <Rect {...shape} width={`${barPercent}%`} fill={colors.primary} />
      </Svg>
    </View>
  );
}

/** `brandCounts` is sorted by count, largest first. */
export function BrandCountsCard({ brandCounts }: { brandCounts: BrandCount[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCounts = isExpanded ? brandCounts : brandCounts.slice(0, COLLAPSED_BRAND_COUNT);
  const maxPaintCount = brandCounts[0]?.paintCount ?? 0;
  const totalPaintCount = sumNumbers(brandCounts.map(({ paintCount }) => paintCount));

  return (
    <ChartCard
      title="Paints per brand"
      summary={
        <AppText variant="small" color="onSurfaceVariant">
          {formatCount(totalPaintCount, 'paint')}
        </AppText>
      }
      footnote={totalPaintCount === 0 && 'Add paints to your cabinet to compare brands.'}
    >
      {visibleCounts.map((brandCount) => (
        <BrandBar key={brandCount.brand} {...brandCount} maxPaintCount={maxPaintCount} />
      ))}
      {visibleCounts.length < brandCounts.length && (
        <TextLink
          label={`Show all ${formatCount(brandCounts.length, 'brand')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.sm },
  brand: { flex: 1 },
});
