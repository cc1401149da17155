import type { PreparedImport } from '../../backup/importBackup';
import { Notice } from '../../components/Notice';
import { requestConfirmation } from '../../components/sheets/showDialog';
import type { CollectionCounts } from '../../database/collectionRepository';
import { formatTimestampAsDate } from '../../domain/dates';
import { formatCount } from '../../domain/textFormat';
import { CountComparison } from './CountComparison';

export function confirmImport(
  { exportedAt, collection, missingPhotoCount }: PreparedImport,
  currentCounts: CollectionCounts,
): Promise<boolean> {
  const dateMessage = `This backup was made on ${formatTimestampAsDate(exportedAt)}.`;
  const details = (
    <>
      <CountComparison currentCounts={currentCounts} backup={collection} />
      {missingPhotoCount > 0 && (
        <Notice
          icon="image-outline"
          title={`${formatCount(missingPhotoCount, 'photo is', 'photos are')} missing from this backup`}
        />
      )}
    </>
  );

  if (Object.values(currentCounts).every((count) => count === 0)) {
    return requestConfirmation({
      title: 'Restore this backup?',
      message: dateMessage,
      details,
      confirmLabel: 'Restore backup',
    });
  }
  return requestConfirmation({
    title: 'Replace all data?',
    message: `${dateMessage} It replaces everything now on this phone.`,
    details,
    confirmLabel: 'Replace all data',
    isDestructive: true,
  });
}
