import type { PhotoFile } from '../domain/photo';
import type { StoredFile } from '../services/fileStorage';
import type { JpegOptions, PlatformServices } from '../services/platformServices';
import { isCompleteJpeg } from './jpeg';

const PHOTO_JPEG_OPTIONS: JpegOptions = { maxLongEdge: 1600, quality: 0.8 };

export function locatePhotoFile(fileUri: string): StoredFile {
  return { directory: 'photos', name: fileUri };
}

/** A name is never reused, because the image cache is keyed by URI. */
export function generatePhotoFileUri({ generateId }: Pick<PlatformServices, 'generateId'>): string {
  return `${generateId()}.jpg`;
}

/** Creates a photo file with `writeFile` and returns its `fileUri`. Partial output is deleted. */
async function createPhotoFile(
  services: PlatformServices,
  writeFile: (file: StoredFile) => Promise<void>,
): Promise<string> {
  const file = locatePhotoFile(generatePhotoFileUri(services));
  try {
    await writeFile(file);
    return file.name;
  } catch (error) {
    services.files.deleteFile(file);
    throw error;
  }
}

/**
 * Stores a picked image in the photo directory. Every image is re-encoded, small ones too, which
 * converts HEIC and removes GPS tags.
 */
export async function storePhoto(
  services: PlatformServices,
  sourceUri: string,
): Promise<PhotoFile> {
  const { files } = services;
  const { uri, width, height } = await services.encodeJpeg(sourceUri, PHOTO_JPEG_OPTIONS);
  try {
    const fileUri = await createPhotoFile(services, async (file) => {
      await files.moveFile(uri, file);
      // Android's encoder reports success after a short write to a full disk.
      if (!isCompleteJpeg(files, file)) {
        throw new Error(`Encoded photo ${file.name} is not a complete JPEG`);
      }
    });
    return { fileUri, width, height };
  } finally {
    files.deleteTemporaryFile(uri);
  }
}

export async function copyPhotoFile(
  services: PlatformServices,
  photo: PhotoFile,
): Promise<PhotoFile> {
  const { files } = services;
  const sourceUri = files.getUri(locatePhotoFile(photo.fileUri));
  const fileUri = await createPhotoFile(services, (file) => files.copyFile(sourceUri, file));
  return { fileUri, width: photo.width, height: photo.height };
}
