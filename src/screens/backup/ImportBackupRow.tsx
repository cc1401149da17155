import type { ReactNode } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useImportBackup } from './useImportBackup';

const SUBTITLE = 'Replaces everything on this phone';

export function ImportBackupRow(): ReactNode {
  const handleImport = useImportBackup();
  return (
    <ListRow
      aria-label="Import backup"
      accessibilityHint={SUBTITLE}
      title="Import backup"
      subtitle={SUBTITLE}
      leading={<IconTile icon="download-outline" tone="warning" />}
      hasChevron
      onPress={handleImport}
    />
  );
}
