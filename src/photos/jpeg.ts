import type { FileStorage, StoredFile } from '../services/fileStorage';

const MARKER_LENGTH = 2;
const START_OF_IMAGE_MARKER = [0xff, 0xd8];
const END_OF_IMAGE_MARKER = [0xff, 0xd9];

/** Some cameras append metadata after the end marker. This much base64 holds 12 KB of it. */
const TRAILER_BASE64_LENGTH = 16_000;

function isMarker(bytes: Uint8Array, marker: number[]): boolean {
  return marker.every((byte, index) => bytes[index] === byte);
}

/** Returns whether `file` begins and ends with the JPEG markers, which a truncated file does not. */
export function isCompleteJpeg(files: FileStorage, file: StoredFile): boolean {
  const sizeBytes = files.getFileInfo(file)?.sizeBytes ?? 0;
  if (sizeBytes < 2 * MARKER_LENGTH) {
    return false;
  }
  const reader = files.openReader(file);
  try {
    const firstBytes = reader.readBytes(MARKER_LENGTH);
    reader.seek(sizeBytes - MARKER_LENGTH);
    const lastBytes = reader.readBytes(MARKER_LENGTH);
    return isMarker(firstBytes, START_OF_IMAGE_MARKER) && isMarker(lastBytes, END_OF_IMAGE_MARKER);
  } finally {
    reader.close();
  }
}

/** Decodes only the two ends of `base64`, which must be padded and have no whitespace. */
export function isJpegBase64(base64: string): boolean {
  const firstBytes = atob(base64.slice(0, 4));
  const lastBytes = atob(base64.slice(-TRAILER_BASE64_LENGTH));
  return (
    firstBytes.startsWith(String.fromCharCode(...START_OF_IMAGE_MARKER)) &&
    lastBytes.includes(String.fromCharCode(...END_OF_IMAGE_MARKER))
  );
}
