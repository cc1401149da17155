import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeaderButton, StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useTheme } from '../../context/ThemeContext';
import { useCsvPicker, useCsvPreview } from '../../hooks/useCsvImport';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { KitPreview } from './KitPreview';
import { PaintPreview } from './PaintPreview';
import { ReadFailure } from './ReadFailure';
import { RECORD_TYPE_DETAILS } from './recordTypes';

export function CsvImportScreen({ navigation, route }: RootScreenProps<'CsvImport'>): ReactNode {
  const { recordType, pickedDocument } = route.params;
  const { colors } = useTheme();
  const readState = useCsvPreview(recordType, pickedDocument);
  // A new screen instance starts without the answers given for the previous file.
  const pickAnotherFile = useCsvPicker((nextDocument) =>
    navigation.replace('CsvImport', { recordType, pickedDocument: nextDocument }),
  );
  const header = (
    <StackHeader
      isModal
      title={RECORD_TYPE_DETAILS[recordType].title}
      subtitle={pickedDocument.name}
    >
      {readState.status === 'ready' && (
        <HeaderButton
          icon="folder-open-outline"
          label="Choose another file"
          onPress={pickAnotherFile}
        />
      )}
    </StackHeader>
  );

  if (readState.status === 'reading') {
    return (
      <Screen header={header}>
        <View aria-live="polite" style={styles.progress}>
          <ActivityIndicator size="large" color={colors.primary} />
          <AppText color="onSurfaceVariant">Reading the file…</AppText>
        </View>
      </Screen>
    );
  }
  if (readState.status === 'failed') {
    return (
      <Screen header={header}>
        <ReadFailure recordType={recordType} error={readState.error} onPickFile={pickAnotherFile} />
      </Screen>
    );
  }
  const { preview } = readState;
  return preview.recordType === 'kits' ? (
    <KitPreview header={header} preview={preview} />
  ) : (
    <PaintPreview header={header} preview={preview} />
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
