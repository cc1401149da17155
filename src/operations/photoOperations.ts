import {
  deleteOwnerPhotos,
  insertPhotos,
  isPhotoFileReferenced,
} from '../database/photoRepository';
import type { Photo, PhotoFile, PhotoOwner } from '../domain/photo';
import { locatePhotoFile } from '../photos/photoFiles';
import type { OperationContext } from './operationContext';

interface PhotoReplacement {
  previousPhotos: Photo[];
  photos: Photo[];
}

/**
 * Makes `photoFiles` the photos of `owner`. A file that already had a row keeps its id. Call it in a
 * transaction, and pass `previousPhotos` to `deleteUnreferencedPhotoFiles` after the commit.
 */
export function replacePhotoRows(
  { database, services }: OperationContext,
  owner: PhotoOwner,
  photoFiles: PhotoFile[],
): PhotoReplacement {
  const previousPhotos = deleteOwnerPhotos(database, owner);
  const createdAt = services.getCurrentTime().toISOString();
  const photos = photoFiles.map((photoFile, sortIndex) => {
    const previousPhoto = previousPhotos.find(({ fileUri }) => fileUri === photoFile.fileUri);
    const photo = previousPhoto ?? { ...photoFile, ...owner, id: services.generateId(), createdAt };
    return { ...photo, sortIndex };
  });
  insertPhotos(database, photos);
  return { previousPhotos, photos };
}

/** Deletes those of `candidates` that no photo row references. */
export function deleteUnreferencedPhotoFiles(
  { database, services }: OperationContext,
  candidates: Pick<PhotoFile, 'fileUri'>[],
): void {
  for (const { fileUri } of candidates) {
    try {
      if (!isPhotoFileReferenced(database, fileUri)) {
        services.files.deleteFile(locatePhotoFile(fileUri));
      }
    } catch (error) {
      // The rows are committed, so the operation has succeeded. The next launch deletes the file.
      console.warn(`Could not delete unreferenced photo file ${fileUri}`, error);
    }
  }
}
