import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { ListControls, ScreenList } from '../../components/layout/ScreenList';
import { SearchField } from '../../components/SearchField';
import { useCyclePaintQuantity, usePaints } from '../../hooks/usePaints';
import { updatePaintFilter, usePaintFilterStore } from '../../stores/paintFilterStore';
import { spacing } from '../../theme/metrics';
import { CabinetFilters } from './CabinetFilters';
import { CabinetRow } from './CabinetRow';
import { NoMatchingPaints } from './NoMatchingPaints';

export function Cabinet(): ReactNode {
  const filter = usePaintFilterStore();
  const { rows, loadNextPage } = usePaints(filter);
  const cyclePaintQuantity = useCyclePaintQuantity();

  return (
    <>
      <ListControls>
        <SearchField
          placeholder="Search code, name or brand"
          query={filter.query}
          onChange={(query) => updatePaintFilter({ query })}
        />
        <CabinetFilters filter={filter} />
      </ListControls>
      {rows.length === 0 ? (
        <NoMatchingPaints filter={filter} />
      ) : (
        <ScreenList
          data={rows}
          keyExtractor={(paint) => paint.id}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
              <CabinetRow paint={item} onCycleQuantity={() => cyclePaintQuantity(item)} />
            </CardSegment>
          )}
          onEndReached={loadNextPage}
          scrollResetKey={filter}
          ListFooterComponent={
            <AppText variant="caption" color="onSurfaceSubtle" style={styles.hint}>
              Touch and hold a paint to change its quantity.
            </AppText>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.md },
});
