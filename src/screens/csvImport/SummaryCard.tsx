import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import type { CsvRecordType } from '../../csv/csvPreview';
import { formatCount } from '../../domain/textFormat';
import { spacing } from '../../theme/metrics';
import { RECORD_TYPE_DETAILS } from './recordTypes';

interface SummaryCardProps {
  recordType: CsvRecordType;
  /** Describes the selected records. */
  summary: string;
  selectedCount: number;
  skippedCount: number;
  unreadableCount: number;
}

export function SummaryCard({
  recordType,
  summary,
  selectedCount,
  skippedCount,
  unreadableCount,
}: SummaryCardProps): ReactNode {
  const { noun, icon } = RECORD_TYPE_DETAILS[recordType];
  const hasRecords = selectedCount > 0;
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={hasRecords ? 'success' : 'neutral'} />
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {hasRecords ? `${formatCount(selectedCount, noun)} to add` : `No new ${recordType}`}
          </AppText>
          <AppText variant="small" color="onSurfaceSubtle">
            {hasRecords ? summary : 'Every row of this file is skipped'}
          </AppText>
        </View>
      </View>
      {skippedCount + unreadableCount > 0 && (
        <View style={styles.badges}>
          {skippedCount > 0 && (
            <Badge label={`${formatCount(skippedCount, 'duplicate')} skipped`} tone="warning" />
          )}
          {unreadableCount > 0 && (
            <Badge label={formatCount(unreadableCount, 'unreadable row')} tone="error" />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
