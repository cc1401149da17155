import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList } from '../../components/layout/ScreenList';
import { KIT_STATUS_LABELS, type KitFilter, type KitWithCover } from '../../domain/kit';
import { useKits } from '../../hooks/useKits';
import { updateKitFilter } from '../../stores/kitFilterStore';
import { spacing } from '../../theme/metrics';
import { KIT_TILE_MARGIN, KitTile } from './KitTile';

/** Scaled by the text size. In a narrower window, two columns would break names mid-word. */
const MIN_TWO_COLUMN_WIDTH = 220;

function renderKitTile({ item }: { item: KitWithCover }): ReactElement {
  return <KitTile kit={item} />;
}

function NoMatchingKits({ filter }: { filter: KitFilter }): ReactNode {
  const navigation = useNavigation();
  const query = filter.query.trim();
  const clearStatus = (): void => updateKitFilter({ status: null });

  if (query === '') {
    return (
      <EmptyState
        isCompact
        icon="funnel-outline"
        title="No kits with this status"
        message="Open a kit to change its status."
      >
        <Button label="Show all kits" variant="outlined" onPress={clearStatus} />
      </EmptyState>
    );
  }
  const scope = filter.status ? `under ${KIT_STATUS_LABELS[filter.status]}` : 'in your stash';
  return (
    <EmptyState
      isCompact
      icon="search-outline"
      title="No kits found"
      message={`Nothing ${scope} matches “${query}”.`}
    >
      {filter.status ? (
        <Button label="Search all kits" variant="outlined" onPress={clearStatus} />
      ) : (
        <Button
          label="Add it to the stash"
          variant="outlined"
          onPress={() => navigation.navigate('KitForm', { initialName: query })}
        />
      )}
    </EmptyState>
  );
}

export function KitGrid({ filter }: { filter: KitFilter }): ReactNode {
  const { rows, loadNextPage } = useKits(filter);
  const { width, fontScale } = useWindowDimensions();
  if (rows.length === 0) {
    return <NoMatchingKits filter={filter} />;
  }
  return (
    <ScreenList
      data={rows}
      numColumns={width < MIN_TWO_COLUMN_WIDTH * fontScale ? 1 : 2}
      keyExtractor={(kit) => kit.id}
      renderItem={renderKitTile}
      onEndReached={loadNextPage}
      scrollResetKey={filter}
      contentContainerStyle={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - KIT_TILE_MARGIN },
});
