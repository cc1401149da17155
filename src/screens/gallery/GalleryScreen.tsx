import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import type { GalleryRow } from '../../domain/gallery';
import { formatCount } from '../../domain/textFormat';
import { useGalleryRows } from '../../hooks/useGallery';
import { useKitCounts } from '../../hooks/useKits';
import { spacing } from '../../theme/metrics';
import { GalleryTile } from './GalleryTile';

function renderGalleryRow({ item }: { item: GalleryRow }): ReactElement {
  const { heading, columnCount, kits } = item;
  return (
    <View style={styles.row}>
      {heading !== null && <SectionHeader title={heading} />}
      <View style={styles.columns}>
        {/* Keyed by index, so that a recycled row reuses its tiles. */}
        {kits.map((kit, columnIndex) => (
          <GalleryTile key={columnIndex} kit={kit} isFullWidth={columnCount === 1} />
        ))}
        {kits.length < columnCount && <View style={styles.emptyColumn} />}
      </View>
    </View>
  );
}

export function GalleryScreen(): ReactNode {
  const navigation = useNavigation();
  const { completed: completedCount } = useKitCounts();
  const { rows, loadNextPage } = useGalleryRows();

  if (rows.length === 0) {
    return (
      <Screen header={<TabHeader title="Gallery" subtitle="Your finished builds" />}>
        <EmptyState
          icon="trophy-outline"
          title="No completed kits yet"
          message="Set a kit to Completed and it goes on show here with its build photos."
        >
          <Button
            label="Go to Kits"
            icon="cube-outline"
            onPress={() => navigation.navigate('Tabs', { screen: 'Kits' })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={<TabHeader title="Gallery" subtitle={formatCount(completedCount, 'completed kit')} />}
    >
      <ScreenList
        data={rows}
        keyExtractor={(row) => row.kits[0].id}
        getItemType={(row) => row.columnCount}
        renderItem={renderGalleryRow}
        onEndReached={loadNextPage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingTop: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.md },
  emptyColumn: { flex: 1 },
});
