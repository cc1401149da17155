import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { DuplicateEntry, UnreadableRow } from '../../csv/csvPreview';
import { joinDetails } from '../../domain/textFormat';
import { spacing } from '../../theme/metrics';

/** The `ListRow` props that present a kit or a paint. */
export interface RecordRowProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  trailing: ReactNode;
}

interface DuplicateRowProps {
  entry: DuplicateEntry<unknown>;
  rowProps: RecordRowProps;
  isIncluded: boolean;
  onToggle: () => void;
}

export function DuplicateRow({
  entry,
  rowProps,
  isIncluded,
  onToggle,
}: DuplicateRowProps): ReactNode {
  const { rowNumber, originalRowNumber } = entry;
  const cause =
    originalRowNumber === null
      ? `Row ${rowNumber} is already logged`
      : `Row ${rowNumber} repeats row ${originalRowNumber}`;
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-label={`Include ${rowProps.title}, row ${rowNumber}`}
      aria-checked={isIncluded}
      accessibilityHint={cause}
      subtitle={[cause, rowProps.subtitle].filter(Boolean).join('\n')}
      trailing={
        isIncluded ? (
          <Icon name="checkmark-circle" size={26} color="primary" />
        ) : (
          <Icon name="ellipse-outline" size={26} />
        )
      }
      onPress={onToggle}
    />
  );
}

/** Not a `ListRow`, which would truncate the cause. */
export function ErrorRow({ row: { rowNumber, title, cause } }: { row: UnreadableRow }): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon="alert-circle-outline" tone="error" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {joinDetails([`Row ${rowNumber}`, title])}
        </AppText>
        <AppText variant="caption" color="error">
          {cause}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
});
