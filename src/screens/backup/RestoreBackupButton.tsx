import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useImportBackup } from './useImportBackup';

export function RestoreBackupButton(): ReactNode {
  const handleImport = useImportBackup();
  return <Button label="Restore a backup" variant="text" onPress={handleImport} />;
}
