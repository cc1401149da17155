import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RestoreBackupButton } from '../backup/RestoreBackupButton';
import { CsvImportButton } from '../csvImport/CsvImportControls';

export function NoKits({ onAddKit }: { onAddKit: () => void }): ReactNode {
  return (
    <EmptyState
      title="No kits yet"
      message="Log each kit as you buy it, and you will never buy the same box twice."
    >
      <Button label="Add kit" icon="add" onPress={onAddKit} />
      <RestoreBackupButton />
      <CsvImportButton recordType="kits" />
    </EmptyState>
  );
}
