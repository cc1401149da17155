import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { showDialog } from '../../components/sheets/showDialog';
import type { CsvRecordType } from '../../csv/csvPreview';
import { spacing } from '../../theme/metrics';
import { RECORD_TYPE_DETAILS } from './recordTypes';

/** Opens a sheet that lists every recognized header. */
export function showColumnGuide(recordType: CsvRecordType): void {
  const { format, requiredColumn } = RECORD_TYPE_DETAILS[recordType];
  void showDialog({
    title: 'Column names',
    message: `Only ${requiredColumn} is needed. Order and capitals do not matter, and any other column goes into notes.`,
    details: Object.values(format.headersByField).map(([label, ...synonyms]) => (
      <View key={label}>
        <Divider />
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {synonyms.length > 0 && (
          <AppText variant="small" color="onSurfaceSubtle">
            {synonyms.join(', ')}
          </AppText>
        )}
      </View>
    )),
    actions: [],
  });
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md },
});
