import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { formatPrice } from '../../domain/price';
import { type CalendarMonth, formatMonth, type MonthlySpend } from '../../domain/stats';
import { formatCount } from '../../domain/textFormat';
import type { ColorName } from '../../theme/colors';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { ChartCard } from './ChartCard';

const CHART_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 5;
const BAR_MARGIN = 3;

function SpendBar({ fraction, color }: { fraction: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const barHeight = Math.max(fraction * CHART_HEIGHT, MIN_BAR_HEIGHT);
  return (
    <Svg aria-hidden width="100%" height={CHART_HEIGHT}>
      {/* The bar extends below the canvas, which clips its two lower corners square. */}
      <Rect
        y={CHART_HEIGHT - barHeight}
        width="100%"
        height={barHeight + BAR_RADIUS}
        rx={BAR_RADIUS}
        fill={colors[color]}
      />
    </Svg>
  );
}

interface MonthlySpendCardProps {
  monthlySpend: MonthlySpend[];
  undatedKitCount: number;
  currencySymbol: string;
}

export function MonthlySpendCard({
  monthlySpend,
  undatedKitCount,
  currencySymbol,
}: MonthlySpendCardProps): ReactNode {
  const [pressedMonth, setPressedMonth] = useState<CalendarMonth | null>(null);
  const selectedSpend =
    monthlySpend.find(({ month }) => month === pressedMonth) ?? monthlySpend.at(-1);
  const hasSpend = monthlySpend.some(({ spentMinor }) => spentMinor > 0);
  const maxSpentMinor = Math.max(1, ...monthlySpend.map(({ spentMinor }) => spentMinor));

  return (
    <ChartCard
      title="Spend by month"
      summary={
        selectedSpend && (
          <AppText variant="small" color="onSurfaceVariant">
            {formatMonth(selectedSpend.month, 'MMM yyyy')} ·{' '}
            <AppText variant="smallStrong">
              {formatPrice(selectedSpend.spentMinor, currencySymbol)}
            </AppText>
          </AppText>
        )
      }
      footnote={
        undatedKitCount > 0
          ? `Not shown: ${formatCount(undatedKitCount, 'priced kit')} without a purchase date`
          : !hasSpend && 'Kits bought in the last 12 months show here.'
      }
    >
      <View role="radiogroup" aria-label="Spend in the last 12 months" style={styles.chart}>
        {monthlySpend.map(({ month, spentMinor }) => {
          const isSelected = month === selectedSpend?.month;
          const unselectedColor = spentMinor > 0 ? 'primary' : 'outlineStrong';
          return (
            <AppPressable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatMonth(month, 'MMMM yyyy')}: ${formatPrice(spentMinor, currencySymbol)}`}
              onPress={() => setPressedMonth(month)}
              style={styles.column}
            >
              <SpendBar
                fraction={spentMinor / maxSpentMinor}
                color={isSelected ? 'accent' : unselectedColor}
              />
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                color={isSelected ? 'onSurface' : 'onSurfaceSubtle'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {formatMonth(month, 'MMMMM')}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -BAR_MARGIN },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: BAR_MARGIN },
});
