import type { ReactNode } from 'react';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { formatPrice } from '../../domain/price';
import { formatCount, formatInteger } from '../../domain/textFormat';
import { useSettings } from '../../hooks/useSettings';
import { useStats } from '../../hooks/useStats';
import { BrandCountsCard } from './BrandCountsCard';
import { CompletionCard } from './CompletionCard';
import { MetricTiles } from './MetricTiles';
import { MonthlySpendCard } from './MonthlySpendCard';

export function StatsScreen(): ReactNode {
  const { currencySymbol } = useSettings();
  const {
    kitCounts,
    totalSpentMinor,
    unpricedKitCount,
    undatedKitCount,
    monthlySpend,
    brandCounts,
  } = useStats();

  return (
    <Screen header={<TabHeader title="Stats" subtitle="Your collection in numbers" />}>
      <ScreenScrollView>
        <MetricTiles
          metrics={[
            {
              label: 'Kits owned',
              value: formatInteger(kitCounts.total),
              footnote: `${formatInteger(kitCounts.unopened)} still unopened`,
              edgeColor: 'primary',
            },
            {
              label: 'Total spent',
              value: formatPrice(totalSpentMinor, currencySymbol),
              footnote: `${formatCount(unpricedKitCount, 'kit')} without price`,
              edgeColor: 'accent',
            },
          ]}
        />
        <CompletionCard kitCounts={kitCounts} />
        <MonthlySpendCard
          monthlySpend={monthlySpend}
          undatedKitCount={undatedKitCount}
          currencySymbol={currencySymbol}
        />
        <BrandCountsCard brandCounts={brandCounts} />
      </ScreenScrollView>
    </Screen>
  );
}
