import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { Kit } from '../../domain/kit';
import { formatCount, joinDetails } from '../../domain/textFormat';
import { useKit } from '../../hooks/useKits';
import { useOperation } from '../../hooks/useOperation';
import { useStageCount, useStages } from '../../hooks/useStages';
import type { RootScreenProps } from '../../navigation/types';
import { deleteKit } from '../../operations/kitOperations';
import { spacing } from '../../theme/metrics';
import { TimelineEntry } from '../stages/TimelineEntry';
import { KitSummary } from './KitSummary';

function describeKitDeletion(kit: Kit, stageCount: number): string {
  const contents = stageCount > 0 ? `${formatCount(stageCount, 'stage')} and photos` : 'photos';
  return `This deletes ${kit.name} with its ${contents}, and cannot be undone. Your recipes stay.`;
}

export function KitDetailScreen({ navigation, route }: RootScreenProps<'KitDetail'>): ReactNode {
  const { kitId } = route.params;
  const kit = useKit(kitId);
  const stageCount = useStageCount(kitId);
  const { rows: stages, loadNextPage } = useStages(kitId);
  const runDeleteKit = useOperation(deleteKit);

  if (!kit) {
    return (
      <Screen header={<StackHeader title="Kit" />}>
        <EmptyState title="Kit deleted" message="This kit is no longer in your collection." />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <DetailHeader
          title="Kit"
          onEdit={() => navigation.navigate('KitForm', { kitId })}
          deleteAction={{
            recordNoun: 'kit',
            recordName: kit.name,
            message: describeKitDeletion(kit, stageCount),
            onDelete: () => runDeleteKit(kitId),
          }}
        />
      }
      footer={
        <ButtonRow>
          {kit.status === 'completed' && (
            <Button
              label="Share card"
              icon="share-outline"
              variant="outlined"
              onPress={() => navigation.navigate('ShareCard', { kitId })}
            />
          )}
          <Button
            label="Add stage"
            icon="add"
            onPress={() => navigation.navigate('StageForm', { kitId })}
          />
        </ButtonRow>
      }
    >
      <ScreenList
        data={stages}
        keyExtractor={(stage) => stage.id}
        renderItem={({ item, index }) => (
          <TimelineEntry stage={item} isLast={index === stageCount - 1} />
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <KitSummary kit={kit} />
            <SectionHeader
              title={joinDetails(['Build log', stageCount > 0 && formatCount(stageCount, 'stage')])}
            />
          </View>
        }
        ListEmptyComponent={
          <RowCard>
            <ListRow
              leading={<IconTile icon="camera-outline" />}
              title="No stages yet"
              subtitle="Add a stage to record each step with photos, paints and notes."
            />
          </RowCard>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
});
