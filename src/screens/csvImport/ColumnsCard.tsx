import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { TextLink } from '../../components/TextLink';
import type { ColumnSummary, CsvRecordType } from '../../csv/csvPreview';
import { formatCount } from '../../domain/textFormat';
import { normalizeText } from '../../domain/textKeys';
import { spacing } from '../../theme/metrics';
import { showColumnGuide } from './columnGuide';

/** A badge stays short by omitting a suffix such as "(dd/mm/yyyy)". */
const BRACKETED_SUFFIX_PATTERN = / ?[([].*/;

interface ColumnsCardProps {
  recordType: CsvRecordType;
  columnSummary: ColumnSummary;
}

export function ColumnsCard({ recordType, columnSummary }: ColumnsCardProps): ReactNode {
  const { recognizedColumns, noteColumnNames, titleRowCount } = columnSummary;
  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong">
          Columns found
        </AppText>
        <TextLink label="Column names" onPress={() => showColumnGuide(recordType)} />
      </View>
      <View style={styles.badges}>
        {recognizedColumns.map(({ header, fieldLabel }) => {
          const isSynonym = !normalizeText(header).startsWith(normalizeText(fieldLabel));
          const label = isSynonym
            ? `${header.replace(BRACKETED_SUFFIX_PATTERN, '')} → ${fieldLabel}`
            : fieldLabel;
          return <Badge key={fieldLabel} label={label} tone="primary" />;
        })}
      </View>
      {noteColumnNames.length > 0 && (
        <AppText variant="caption" color="onSurfaceSubtle" numberOfLines={6}>
          Kept in notes: {noteColumnNames.join(', ')}
        </AppText>
      )}
      {titleRowCount > 0 && (
        <AppText variant="caption" color="onSurfaceSubtle">
          Skipped {formatCount(titleRowCount, 'title row')} above the column names
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
