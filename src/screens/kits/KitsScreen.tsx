import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Chip, ChipScrollRow } from '../../components/Chip';
import { HeaderButton, TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ListControls } from '../../components/layout/ScreenList';
import { SearchField } from '../../components/SearchField';
import { chooseOption, type Option } from '../../components/sheets/chooseOption';
import { KIT_STATUS_LABELS, KIT_STATUSES, type KitSortOrder } from '../../domain/kit';
import { formatCount, formatInteger, joinDetails } from '../../domain/textFormat';
import { useKitCounts } from '../../hooks/useKits';
import { updateKitFilter, useKitFilterStore } from '../../stores/kitFilterStore';
import { KitGrid } from './KitGrid';
import { NoKits } from './NoKits';

const SORT_OPTIONS: Option<KitSortOrder>[] = [
  { value: 'added', label: 'Date added', description: 'Newest first', icon: 'time-outline' },
  { value: 'name', label: 'Name', description: 'A to Z', icon: 'text-outline' },
  { value: 'price', label: 'Price', description: 'Highest first', icon: 'pricetag-outline' },
];

export function KitsScreen(): ReactNode {
  const navigation = useNavigation();
  const filter = useKitFilterStore();
  const counts = useKitCounts();

  function handleAddKit(): void {
    navigation.navigate('KitForm', {});
  }

  async function handleSort(): Promise<void> {
    const sortOrder = await chooseOption({
      title: 'Sort by',
      options: SORT_OPTIONS,
      selectedValue: filter.sortOrder,
    });
    if (sortOrder) {
      updateKitFilter({ sortOrder });
    }
  }

  if (counts.total === 0) {
    return (
      <Screen header={<TabHeader title="Kits" subtitle="Spruebook" />}>
        <NoKits onAddKit={handleAddKit} />
      </Screen>
    );
  }

  const subtitle = joinDetails([
    formatCount(counts.total, 'kit'),
    counts.in_progress > 0 && `${formatInteger(counts.in_progress)} in progress`,
  ]);
  return (
    <Screen
      header={
        <TabHeader title="Kits" subtitle={subtitle}>
          <HeaderButton icon="swap-vertical-outline" label="Sort kits" onPress={handleSort} />
        </TabHeader>
      }
      addAction={{ label: 'Add kit', onPress: handleAddKit }}
    >
      <ListControls>
        <SearchField
          placeholder="Search name or series"
          query={filter.query}
          onChange={(query) => updateKitFilter({ query })}
        />
        <ChipScrollRow>
          {[null, ...KIT_STATUSES].map((status) => (
            <Chip
              key={status}
              label={`${status ? KIT_STATUS_LABELS[status] : 'All'} ${formatInteger(counts[status ?? 'total'])}`}
              isSelected={status === filter.status}
              onPress={() => updateKitFilter({ status })}
            />
          ))}
        </ChipScrollRow>
      </ListControls>
      <KitGrid filter={filter} />
    </Screen>
  );
}
