import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import type { CsvPreview, CsvRecordType } from '../../csv/csvPreview';
import { formatCount } from '../../domain/textFormat';
import { waitForTimeout } from '../../domain/waitForTimeout';
import type { OperationResult } from '../../operations/operationContext';
import { resetStores } from '../../stores/resettableStore';
import { showSuccess } from '../../stores/snackbarStore';
import { ColumnsCard } from './ColumnsCard';
import { PreviewList } from './PreviewList';
import type { RecordRowProps } from './PreviewRows';
import { RECORD_TYPE_DETAILS } from './recordTypes';
import { SummaryCard } from './SummaryCard';
import type { RecordSelection } from './useRecordSelection';

interface PreviewScreenProps<CsvRecord> {
  header: ReactNode;
  preview: CsvPreview<CsvRecord> & { recordType: CsvRecordType };
  selection: RecordSelection<CsvRecord>;
  summary: string;
  getRowProps: (record: CsvRecord) => RecordRowProps;
  /** Writes the selected records. After a failure the preview stays as it is. */
  onAdd: () => Promise<OperationResult<void>>;
  /** Notices and questions about the selected records. */
  children: ReactNode;
}

export function PreviewScreen<CsvRecord>({
  header,
  preview,
  selection,
  summary,
  getRowProps,
  onAdd,
  children,
}: PreviewScreenProps<CsvRecord>): ReactNode {
  const navigation = useNavigation();
  const [isAdding, setIsAdding] = useState(false);
  // A ref, because the second press of a double tap can arrive before the next render.
  const isLockedRef = useRef(false);
  const { recordType, columnSummary, duplicateEntries, unreadableRows } = preview;
  const { noun, tabName } = RECORD_TYPE_DETAILS[recordType];
  const selectedCount = selection.records.length;
  const countText = formatCount(selectedCount, noun);

  async function handleAdd(): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setIsAdding(true);
    // The transaction blocks JavaScript, so the busy state has to render before it starts.
    await waitForTimeout(0);
    const { isSuccess } = await onAdd();
    if (!isSuccess) {
      isLockedRef.current = false;
      setIsAdding(false);
      return;
    }
    resetStores();
    // A reset remounts the tabs, so Paints opens on the cabinet whichever segment was showing.
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: tabName } }] });
    showSuccess(`${countText} added`);
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={selectedCount > 0 ? `Add ${countText}` : 'Nothing to add'}
          isDisabled={selectedCount === 0}
          isBusy={isAdding}
          onPress={handleAdd}
        />
      }
    >
      <PreviewList preview={preview} selection={selection} getRowProps={getRowProps}>
        <SummaryCard
          recordType={recordType}
          summary={summary}
          selectedCount={selectedCount}
          skippedCount={duplicateEntries.length - selection.includedDuplicates.size}
          unreadableCount={unreadableRows.length}
        />
        {children}
        <ColumnsCard recordType={recordType} columnSummary={columnSummary} />
      </PreviewList>
    </Screen>
  );
}
