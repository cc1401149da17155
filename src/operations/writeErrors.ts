import type { FileStorage } from '../services/fileStorage';

export const DISK_FULL_MESSAGE = 'Could not save — free some space';
const WRITE_FAILED_MESSAGE = 'Could not save — please try again';

/** Below this amount of free space, a failed write is attributed to a full disk. */
const LOW_SPACE_THRESHOLD_BYTES = 20_000_000;

function hasDiskFullCause(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) {
    return false;
  }
  const { message, cause } = error as Partial<Error>;
  return /disk is full|ENOSPC/.test(message ?? '') || hasDiskFullCause(cause);
}

/** Expo has no error code for a full disk and iOS localizes the message, so free space counts too. */
export function isDiskFullError(error: unknown, files: FileStorage): boolean {
  return hasDiskFullCause(error) || files.getAvailableBytes() < LOW_SPACE_THRESHOLD_BYTES;
}

export function describeWriteError(error: unknown, files: FileStorage): string {
  return isDiskFullError(error, files) ? DISK_FULL_MESSAGE : WRITE_FAILED_MESSAGE;
}
