import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { CsvRecordType } from '../../csv/csvPreview';
import { useCsvPicker } from '../../hooks/useCsvImport';
import { RECORD_TYPE_DETAILS } from './recordTypes';

interface CsvImportControlProps {
  recordType: CsvRecordType;
}

function useStartCsvImport(recordType: CsvRecordType): () => Promise<void> {
  const navigation = useNavigation();
  return useCsvPicker((pickedDocument) =>
    navigation.navigate('CsvImport', { recordType, pickedDocument }),
  );
}

export function CsvImportRow({ recordType }: CsvImportControlProps): ReactNode {
  const { title, description, icon } = RECORD_TYPE_DETAILS[recordType];
  const startImport = useStartCsvImport(recordType);
  return (
    <ListRow
      aria-label={title}
      accessibilityHint={description}
      title={title}
      subtitle={description}
      leading={<IconTile icon={icon} />}
      hasChevron
      onPress={startImport}
    />
  );
}

export function CsvImportButton({ recordType }: CsvImportControlProps): ReactNode {
  const startImport = useStartCsvImport(recordType);
  return (
    <Button label={RECORD_TYPE_DETAILS[recordType].title} variant="text" onPress={startImport} />
  );
}
