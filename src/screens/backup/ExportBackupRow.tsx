import type { ReactNode } from 'react';
import { estimateBackupBytes } from '../../backup/backupSize';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/DependenciesContext';
import { formatTimestampAsDate } from '../../domain/dates';
import { joinDetails } from '../../domain/textFormat';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useSettings } from '../../hooks/useSettings';
import { formatFileSize } from './backupMessages';
import { useExportBackup } from './useExportBackup';

export function ExportBackupRow(): ReactNode {
  const { files } = useServices();
  const { lastExportedAt } = useSettings();
  const sizeBytes = useDatabaseQuery(['backupBytes'], (database) =>
    estimateBackupBytes(database, files),
  );
  const handleExport = useExportBackup();

  const subtitle = joinDetails([
    lastExportedAt ? `Last created ${formatTimestampAsDate(lastExportedAt)}` : 'None created yet',
    sizeBytes > 0 && `about ${formatFileSize(sizeBytes)}`,
  ]);
  return (
    <ListRow
      aria-label="Export backup"
      accessibilityHint={subtitle}
      title="Export backup"
      subtitle={subtitle}
      leading={<IconTile icon="share-outline" tone="success" />}
      hasChevron
      onPress={handleExport}
    />
  );
}
