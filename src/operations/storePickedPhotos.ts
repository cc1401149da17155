import type { PhotoFile } from '../domain/photo';
import { storePhoto } from '../photos/photoFiles';
import type { PlatformServices } from '../services/platformServices';
import { isDiskFullError } from './writeErrors';

interface StorePickedPhotosOptions {
  sourceUris: string[];
  /** Images past this count are dropped. */
  maxCount: number;
  onProgress: (photoIndex: number, photoCount: number) => void;
  onPhotoStored: (photo: PhotoFile) => void;
}

interface PhotoFailures {
  isDiskFull: boolean;
  unreadableCount: number;
}

/**
 * Stores the images one at a time, because a decoded photo can take 200 MB of native memory.
 * One failure does not affect the other images. The picker's copies are deleted.
 */
export async function storePickedPhotos(
  services: PlatformServices,
  { sourceUris, maxCount, onProgress, onPhotoStored }: StorePickedPhotosOptions,
): Promise<PhotoFailures> {
  const failures: PhotoFailures = { isDiskFull: false, unreadableCount: 0 };
  const acceptedUris = sourceUris.slice(0, maxCount);
  for (const [photoIndex, sourceUri] of acceptedUris.entries()) {
    onProgress(photoIndex, acceptedUris.length);
    try {
      onPhotoStored(await storePhoto(services, sourceUri));
    } catch (error) {
      if (isDiskFullError(error, services.files)) {
        failures.isDiskFull = true;
      } else {
        failures.unreadableCount += 1;
      }
    }
  }
  for (const sourceUri of sourceUris) {
    services.files.deleteTemporaryFile(sourceUri);
  }
  return failures;
}
