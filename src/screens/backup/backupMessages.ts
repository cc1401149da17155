import { BackupError, type BackupProblem, type RecordProblem } from '../../backup/backupError';
import { MAX_RECORDS_BYTES, MAX_VALUE_BYTES, type TableName } from '../../backup/backupFormat';
import { InsufficientSpaceError } from '../../backup/freeSpace';
import type { TaskProgress } from '../../backup/task';
import { formatCount, formatInteger } from '../../domain/textFormat';
import { DISK_FULL_MESSAGE, isDiskFullError } from '../../operations/writeErrors';
import type { FileStorage } from '../../services/fileStorage';

const FILE_NAME_HINT = 'Look for a name that starts with “kit-record”.';

const RECORD_LABELS: Record<TableName, string> = {
  kits: 'Kit',
  stages: 'Stage',
  photos: 'Photo',
  paints: 'Paint',
  stagePaints: 'Stage paint',
  recipes: 'Recipe',
  recipeItems: 'Recipe paint',
};

/** Returns text such as "84 MB", in the decimal units of both systems' storage settings. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  const megabytes = Math.round(sizeBytes / 1e6);
  if (kilobytes < 1000) {
    return `${kilobytes}\u00A0KB`;
  }
  return megabytes < 1000 ? `${megabytes}\u00A0MB` : `${(sizeBytes / 1e9).toFixed(1)}\u00A0GB`;
}

export function describeProgress({ phase, completedCount, totalCount }: TaskProgress): string {
  switch (phase) {
    case 'measuring':
      return `Checked ${formatInteger(completedCount)} of ${formatCount(totalCount, 'photo')}`;
    case 'writing':
      return `Added ${formatInteger(completedCount)} of ${formatCount(totalCount, 'photo')}`;
    case 'reading':
      return `Read ${formatFileSize(completedCount)} of ${formatFileSize(totalCount)}`;
    case 'validating':
      return `Checked ${formatInteger(completedCount)} of ${formatCount(totalCount, 'record')}`;
  }
}

function describeRecord({ tableName, recordIndex }: RecordProblem): string {
  return `${RECORD_LABELS[tableName]} ${formatInteger(recordIndex + 1)} in the file`;
}

export function describeProblem(problem: BackupProblem): string {
  switch (problem.kind) {
    case 'empty':
      return 'The file is empty. Copy or download it again.';
    case 'notJson':
      return `The file is not plain JSON text. ${FILE_NAME_HINT}`;
    case 'notBackup':
      return `The file was not made by Export backup. ${FILE_NAME_HINT}`;
    case 'newerVersion':
      return 'This backup is from a newer Spruebook. Update the app to open it.';
    case 'truncated':
      return 'The file is incomplete. Copy or download it again.';
    case 'invalidJson':
      return `The file is damaged near byte ${formatInteger(problem.byteOffset)}. Try another copy of it.`;
    case 'invalidField':
      return `The file has no valid “${problem.fieldName}”.`;
    case 'invalidRecord':
      return `${describeRecord(problem)} has no valid “${problem.fieldName || 'id'}”.`;
    case 'duplicateId':
      return `${describeRecord(problem)} has the same “id” as an earlier one.`;
    case 'missingReference':
      return `${describeRecord(problem)} links to a missing record through “${problem.fieldName}”.`;
    case 'invalidImage':
      return `Image ${formatInteger(problem.imageIndex + 1)} in the file is damaged or is not a JPEG.`;
    case 'valueTooLarge':
      return `One photo or note is over the backup limit of ${formatFileSize(MAX_VALUE_BYTES)}.`;
    case 'recordsTooLarge':
      return `The records, without photos, are over the backup limit of ${formatFileSize(MAX_RECORDS_BYTES)}.`;
  }
}

export interface FailureText {
  title: string;
  message: string;
}

/** Returns `defaultText` with whatever `error` tells about the cause. */
export function describeFailure(
  error: unknown,
  files: FileStorage,
  defaultText: FailureText,
): FailureText {
  if (error instanceof BackupError) {
    return { ...defaultText, message: describeProblem(error.problem) };
  }
  if (error instanceof InsufficientSpaceError) {
    const message = `This backup needs about ${formatFileSize(error.missingBytes)} more free space on this phone.`;
    return { title: DISK_FULL_MESSAGE, message };
  }
  if (isDiskFullError(error, files)) {
    return { title: DISK_FULL_MESSAGE, message: 'There is not enough room for this backup.' };
  }
  return defaultText;
}
