import type { ReactNode } from 'react';
import { RowCard } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { ExportBackupRow } from '../backup/ExportBackupRow';
import { ImportBackupRow } from '../backup/ImportBackupRow';

export function BackupSection(): ReactNode {
  return (
    <>
      <SectionHeader title="Your data" />
      <RowCard>
        <ExportBackupRow />
        <ImportBackupRow />
      </RowCard>
    </>
  );
}
