import type { ReactNode } from 'react';
import { SectionHeader } from '../../components/SectionHeader';

export function CsvSection(): ReactNode {
  return <SectionHeader title="From a spreadsheet" />;
}
