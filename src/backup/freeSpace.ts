import type { FileStorage } from '../services/fileStorage';

/** Left free for the database journal and the operating system. */
const RESERVED_BYTES = 20_000_000;

export class InsufficientSpaceError extends Error {
  readonly missingBytes: number;

  constructor(requiredBytes: number, availableBytes: number) {
    super(`requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`);
    this.missingBytes = requiredBytes - availableBytes;
  }
}

export function assertFreeSpace(files: FileStorage, sizeBytes: number): void {
  const requiredBytes = sizeBytes + RESERVED_BYTES;
  const availableBytes = files.getAvailableBytes();
  if (requiredBytes > availableBytes) {
    throw new InsufficientSpaceError(requiredBytes, availableBytes);
  }
}
