import { measureBackupBytes } from '../../backup/backupSize';
import { exportBackup, recordExportTime } from '../../backup/exportBackup';
import { requestConfirmation } from '../../components/sheets/showDialog';
import { useDependencies } from '../../context/DependenciesContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useOperation } from '../../hooks/useOperation';
import { formatFileSize } from './backupMessages';
import { deliverBackupFile } from './deliverBackupFile';
import { runWithProgressSheet } from './progressSheets';
import { showFailureDialog } from './showFailureDialog';

const LARGE_BACKUP_BYTES = 200_000_000;

function confirmLargeExport(sizeBytes: number): Promise<boolean> {
  return requestConfirmation({
    title: 'Export a large backup?',
    message: `The file will be about ${formatFileSize(sizeBytes)}. It can take a few minutes to create, and is too large for email and most chat apps.`,
    confirmLabel: 'Export anyway',
  });
}

export function useExportBackup(): () => Promise<void> {
  const context = useDependencies();
  const { database, services } = context;
  const runRecordExportTime = useOperation(recordExportTime);

  return useExclusiveAction(async () => {
    try {
      const sizeBytes = await runWithProgressSheet(services, 'Creating backup', (task) =>
        measureBackupBytes(database, services.files, task),
      );
      if (sizeBytes > LARGE_BACKUP_BYTES && !(await confirmLargeExport(sizeBytes))) {
        return;
      }
      const backup = await runWithProgressSheet(services, 'Creating backup', (task) =>
        exportBackup(context, sizeBytes, task),
      );
      await runRecordExportTime();
      await deliverBackupFile(services, backup);
    } catch (error) {
      await showFailureDialog(error, services.files, {
        title: 'Could not create the backup',
        message: 'Please try again.',
      });
    }
  });
}
