import { TaskCanceledError } from '../../backup/task';
import { Notice } from '../../components/Notice';
import { showDialog } from '../../components/sheets/showDialog';
import type { FileStorage } from '../../services/fileStorage';
import { describeFailure, type FailureText } from './backupMessages';

/** Explains a failed export or import. A cancellation shows nothing. */
export async function showFailureDialog(
  error: unknown,
  files: FileStorage,
  defaultText: FailureText,
): Promise<void> {
  if (error instanceof TaskCanceledError) {
    return;
  }
  await showDialog({
    ...describeFailure(error, files, defaultText),
    details: (
      <Notice icon="shield-checkmark-outline" tone="primary" title="Your data has not changed" />
    ),
    actions: [{ value: null, label: 'OK' }],
  });
}
