import type { ReactNode } from 'react';
import { RowCard } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { CsvImportRow } from '../csvImport/CsvImportControls';

export function CsvSection(): ReactNode {
  return (
    <>
      <SectionHeader title="From a spreadsheet" />
      <RowCard>
        <CsvImportRow recordType="kits" />
        <CsvImportRow recordType="paints" />
      </RowCard>
    </>
  );
}
