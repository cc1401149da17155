import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { HeaderButton, StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { chooseOption } from '../../components/sheets/chooseOption';
import { requestConfirmation } from '../../components/sheets/showDialog';
import type { Kit } from '../../domain/kit';
import { formatCount, joinDetails } from '../../domain/textFormat';
import { useKit } from '../../hooks/useKits';
import { useOperation } from '../../hooks/useOperation';
import { useStageCount, useStages } from '../../hooks/useStages';
import type { RootScreenProps } from '../../navigation/types';
import { deleteKit } from '../../operations/kitOperations';
import { showSuccess } from '../../stores/snackbarStore';
import { spacing } from '../../theme/metrics';
import { TimelineEntry } from '../stages/TimelineEntry';
import { KitSummary } from './KitSummary';

async function confirmKitDeletion(kit: Kit, stageCount: number): Promise<boolean> {
  const action = await chooseOption({
    title: 'Kit options',
    options: [{ value: 'delete', label: 'Delete kit', icon: 'trash-outline', tone: 'error' }],
  });
  if (action !== 'delete') {
    return false;
  }
  const contents = stageCount > 0 ? `${formatCount(stageCount, 'stage')} and photos` : 'photos';
  return requestConfirmation({
    title: 'Delete this kit?',
    message: `This deletes ${kit.name} with its ${contents}, and cannot be undone. Your recipes stay.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

export function KitDetailScreen({ navigation, route }: RootScreenProps<'KitDetail'>): ReactNode {
  const { kitId } = route.params;
  const kit = useKit(kitId);
  const stageCount = useStageCount(kitId);
  const { rows: stages, loadNextPage } = useStages(kitId);
  const runDeleteKit = useOperation(deleteKit);

  async function handleMenu(): Promise<void> {
    if (!kit || !(await confirmKitDeletion(kit, stageCount))) {
      return;
    }
    const { isSuccess } = await runDeleteKit(kitId);
    if (isSuccess) {
      navigation.goBack();
      showSuccess(`${kit.name} deleted`);
    }
  }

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
        <StackHeader title="Kit">
          <HeaderButton
            icon="create-outline"
            label="Edit kit"
            onPress={() => navigation.navigate('KitForm', { kitId })}
          />
          <HeaderButton icon="ellipsis-horizontal" label="More options" onPress={handleMenu} />
        </StackHeader>
      }
      footer={
        <>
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
        </>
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
