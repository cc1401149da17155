import type { OperationResult } from '../../operations/operationContext';
import { showRecordSuccess } from '../../stores/snackbarStore';
import { requestConfirmation } from './showDialog';

export interface DeleteAction {
  recordNoun: 'kit' | 'stage' | 'paint' | 'recipe';
  recordName: string;
  /** Tells the user what the deletion affects. */
  message: string;
  onDelete: () => Promise<OperationResult<void>>;
}

/** Resolves with whether the record was deleted. */
export async function confirmAndDelete({
  recordNoun,
  recordName,
  message,
  onDelete,
}: DeleteAction): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: `Delete this ${recordNoun}?`,
    message,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  const isDeleted = isConfirmed && (await onDelete()).isSuccess;
  if (isDeleted) {
    showRecordSuccess(recordName, 'deleted');
  }
  return isDeleted;
}
