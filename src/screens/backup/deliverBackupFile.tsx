import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { BACKUP_MIME_TYPE } from '../../backup/backupFormat';
import type { ExportedBackup } from '../../backup/exportBackup';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { showDialog } from '../../components/sheets/showDialog';
import { formatCount } from '../../domain/textFormat';
import type { PlatformServices } from '../../services/platformServices';
import { showSuccess } from '../../stores/snackbarStore';
import { type FailureText, formatFileSize } from './backupMessages';
import { runWithBusySheet } from './progressSheets';
import { SheetPanel } from './SheetPanel';
import { showFailureDialog } from './showFailureDialog';

type Destination = 'shareSheet' | 'directory';

const FAILURE_TEXTS: Record<Destination, FailureText> = {
  shareSheet: { title: 'Could not share the backup', message: 'Please try again.' },
  directory: { title: 'Could not save to that folder', message: 'Try again with another folder.' },
};

function BackupFileSummary({ backup }: { backup: ExportedBackup }): ReactNode {
  return (
    <>
      <SheetPanel>
        <ListRow
          title={backup.file.name}
          subtitle={formatFileSize(backup.sizeBytes)}
          leading={<IconTile icon="document-text-outline" tone="success" />}
        />
      </SheetPanel>
      {backup.missingPhotoCount > 0 && (
        <Notice
          icon="image-outline"
          title={`${formatCount(backup.missingPhotoCount, 'photo')} left out`}
          message="Missing or damaged on this phone. Everything else is in the backup."
        />
      )}
    </>
  );
}

/** The share sheet does not report whether the file was saved, so this never claims that it was. */
function chooseDestination(backup: ExportedBackup): Promise<Destination | null> {
  // The iOS share sheet always has Save to Files. Android's may have no local target.
  const directoryActions =
    Platform.OS === 'android'
      ? ([{ value: 'directory', label: 'Save to folder', variant: 'outlined' }] as const)
      : [];
  return showDialog<Destination | null>({
    title: 'Backup file created',
    message: 'It only protects you once a copy is saved somewhere other than this phone.',
    details: <BackupFileSummary backup={backup} />,
    actions: [
      ...directoryActions,
      { value: 'shareSheet', label: 'Share again', variant: 'outlined' },
      { value: null, label: 'Done' },
    ],
  });
}

/** Opens the share sheet, then offers the same file again until the user is done. */
export async function deliverBackupFile(
  services: PlatformServices,
  backup: ExportedBackup,
): Promise<void> {
  const { sharing, files } = services;
  const saveFile = (): Promise<boolean> => sharing.saveToDirectory(backup.file, BACKUP_MIME_TYPE);

  let destination: Destination | null = 'shareSheet';
  while (destination !== null) {
    try {
      if (destination === 'shareSheet') {
        await sharing.shareFile(backup.file, BACKUP_MIME_TYPE);
      } else if (await runWithBusySheet(services, 'Saving to folder', saveFile)) {
        showSuccess('Backup saved to the folder');
        return;
      }
    } catch (error) {
      await showFailureDialog(error, files, FAILURE_TEXTS[destination]);
    }
    destination = await chooseDestination(backup);
  }
}
