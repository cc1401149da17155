import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { BackupError } from '../../backup/backupError';
import { commitImport, discardImport, prepareImport } from '../../backup/importBackup';
import { useDependencies } from '../../context/DependenciesContext';
import { countCollection } from '../../database/collectionRepository';
import { refreshQueries } from '../../hooks/queryClient';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { OperationContext } from '../../operations/operationContext';
import { resetStores } from '../../stores/resettableStore';
import { showSuccess } from '../../stores/snackbarStore';
import { confirmImport } from './confirmImport';
import { runWithBusySheet, runWithProgressSheet } from './progressSheets';
import { showFailureDialog } from './showFailureDialog';

/** Picks a file, reads it, asks and replaces. Resolves with whether the data was replaced. */
async function runImport(context: OperationContext): Promise<boolean> {
  const { database, services } = context;
  try {
    const pickedDocument = await services.pickDocument();
    if (!pickedDocument) {
      return false;
    }
    const prepared = await runWithProgressSheet(services, 'Reading backup', (task) =>
      prepareImport(context, pickedDocument, task),
    );
    const isConfirmed = await confirmImport(prepared, countCollection(database));
    if (isConfirmed) {
      await runWithBusySheet(services, 'Restoring backup', () => commitImport(context, prepared));
    } else {
      await discardImport(context, prepared);
    }
    return isConfirmed;
  } catch (error) {
    await showFailureDialog(error, services.files, {
      title:
        error instanceof BackupError ? 'Not a valid backup file' : 'Could not import the backup',
      message: 'Please try again. If the file is in cloud storage, download it first.',
    });
    return false;
  }
}

export function useImportBackup(): () => Promise<void> {
  const context = useDependencies();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useExclusiveAction(async () => {
    if (await runImport(context)) {
      // Filters, a pending Undo and open screens all refer to records that no longer exist.
      resetStores();
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
      await refreshQueries(queryClient);
      showSuccess('Backup restored');
    }
  });
}
