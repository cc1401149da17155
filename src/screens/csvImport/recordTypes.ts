import type { IconName } from '../../components/Icon';
import type { CsvFormat } from '../../csv/csvColumns';
import type { CsvRecordType } from '../../csv/csvPreview';
import { KIT_CSV_FORMAT } from '../../csv/kitFormat';
import { PAINT_CSV_FORMAT } from '../../csv/paintFormat';
import type { TabParamList } from '../../navigation/types';

interface RecordTypeDetails {
  title: string;
  description: string;
  /** Singular. */
  noun: string;
  requiredColumn: string;
  icon: IconName;
  tabName: keyof TabParamList;
  format: CsvFormat<string>;
}

export const RECORD_TYPE_DETAILS: Record<CsvRecordType, RecordTypeDetails> = {
  kits: {
    title: 'Add kits from CSV',
    description: 'Your own list or a Scalemates export',
    noun: 'kit',
    requiredColumn: 'Name or Title',
    icon: 'cube-outline',
    tabName: 'Kits',
    format: KIT_CSV_FORMAT,
  },
  paints: {
    title: 'Add paints from CSV',
    description: 'A list of colour names or codes',
    noun: 'paint',
    requiredColumn: 'Colour name or Code',
    icon: 'color-palette-outline',
    tabName: 'Paints',
    format: PAINT_CSV_FORMAT,
  },
};
