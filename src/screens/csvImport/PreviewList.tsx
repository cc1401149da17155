import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { Chip, ChipScrollRow } from '../../components/Chip';
import { ScreenList } from '../../components/layout/ScreenList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import type { CsvEntry, CsvPreview, DuplicateEntry, UnreadableRow } from '../../csv/csvPreview';
import { formatInteger, joinDetails } from '../../domain/textFormat';
import { spacing } from '../../theme/metrics';
import { DuplicateRow, ErrorRow, type RecordRowProps } from './PreviewRows';
import type { RecordSelection } from './useRecordSelection';

/** FlashList lays out every item of `data`, mounted or not, so it receives a page at a time. */
const PAGE_SIZE = 60;

const GROUP_NAMES = ['newEntries', 'duplicateEntries', 'unreadableRows'] as const;
type GroupName = (typeof GROUP_NAMES)[number];

const GROUP_TEXTS: Record<GroupName, { label: string; hint?: string }> = {
  newEntries: { label: 'New' },
  duplicateEntries: { label: 'Duplicates', hint: 'Skipped unless you tick them.' },
  unreadableRows: {
    label: 'Unreadable',
    hint: 'Skipped. Fix them and add the file again: nothing is added twice.',
  },
};

type PreviewItem<CsvRecord> = CsvEntry<CsvRecord> | DuplicateEntry<CsvRecord> | UnreadableRow;

interface PreviewListProps<CsvRecord> {
  preview: CsvPreview<CsvRecord>;
  selection: RecordSelection<CsvRecord>;
  getRowProps: (record: CsvRecord) => RecordRowProps;
  /** Cards that scroll above the rows. */
  children: ReactNode;
}

/** Shows one group of rows at a time, so that a few problems never hide below thousands of rows. */
export function PreviewList<CsvRecord>({
  preview,
  selection,
  getRowProps,
  children,
}: PreviewListProps<CsvRecord>): ReactNode {
  const groupNames = GROUP_NAMES.filter((name) => preview[name].length > 0);
  const [groupName, setGroupName] = useState(groupNames[0] ?? 'newEntries');
  const items: PreviewItem<CsvRecord>[] = preview[groupName];
  const [pageCount, setPageCount] = useState(1);
  const { label, hint } = GROUP_TEXTS[groupName];

  function selectGroup(name: GroupName): void {
    setGroupName(name);
    setPageCount(1);
  }

  function loadNextPage(): void {
    if (pageCount * PAGE_SIZE < items.length) {
      setPageCount(pageCount + 1);
    }
  }

  function renderRow(item: PreviewItem<CsvRecord>): ReactNode {
    if ('cause' in item) {
      return <ErrorRow row={item} />;
    }
    if ('originalRowNumber' in item) {
      return (
        <DuplicateRow
          entry={item}
          rowProps={getRowProps(item.record)}
          isIncluded={selection.includedDuplicates.has(item)}
          onToggle={() => selection.toggleDuplicate(item)}
        />
      );
    }
    return <ListRow {...getRowProps(item.record)} />;
  }

  const header = (
    <View style={styles.header}>
      {children}
      {groupNames.length === 1 ? (
        <SectionHeader title={joinDetails([label, formatInteger(items.length)])} />
      ) : (
        <ChipScrollRow>
          {groupNames.map((name) => (
            <Chip
              key={name}
              label={`${GROUP_TEXTS[name].label} ${formatInteger(preview[name].length)}`}
              isSelected={name === groupName}
              onPress={() => selectGroup(name)}
            />
          ))}
        </ChipScrollRow>
      )}
      {hint ? (
        <View style={styles.hintRow}>
          <AppText variant="small" color="onSurfaceSubtle" style={styles.hint}>
            {hint}
          </AppText>
          {groupName === 'duplicateEntries' && (
            <TextLink
              label={selection.areAllIncluded ? 'Skip all' : 'Include all'}
              onPress={selection.toggleAllDuplicates}
            />
          )}
        </View>
      ) : null}
    </View>
  );

  return (
    <ScreenList
      data={items.slice(0, pageCount * PAGE_SIZE)}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
  hintRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  hint: { flex: 1 },
});
