import { format } from 'date-fns/format';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { updateKit } from '../database/kitRepository';
import { runTransaction } from '../database/transaction';
import type { PhotoFile } from '../domain/photo';
import { SHARE_CARD_PIXEL_SIZE } from '../domain/shareCard';
import { copyPhotoFile } from '../photos/photoFiles';
import type { StoredFile } from '../services/fileStorage';
import type { PlatformServices } from '../services/platformServices';
import type { OperationContext } from './operationContext';
import { deleteUnreferencedPhotoFiles, replacePhotoRows } from './photoOperations';

/** Replaces the cover with a copy of `photo`, so that deleting its stage leaves the cover intact. */
export async function copyPhotoToCover(
  context: OperationContext,
  kitId: string,
  photo: PhotoFile,
): Promise<void> {
  const { database, services } = context;
  const coverFile = await copyPhotoFile(services, photo);
  try {
    const replacedPhotos = runTransaction(database, () => {
      const owner = { ownerType: 'kit', ownerId: kitId } as const;
      const { photos, previousPhotos } = replacePhotoRows(context, owner, [coverFile]);
      const updatedAt = services.getCurrentTime().toISOString();
      updateKit(database, kitId, { coverPhotoId: photos[0]?.id, updatedAt });
      return previousPhotos;
    });
    deleteUnreferencedPhotoFiles(context, replacedPhotos);
  } catch (error) {
    deleteUnreferencedPhotoFiles(context, [coverFile]);
    throw error;
  }
}

/** Writes the view `cardRef` as a PNG in the export directory. A failure leaves no file. */
export async function exportShareCard(
  services: PlatformServices,
  cardRef: RefObject<View | null>,
): Promise<StoredFile> {
  const { files } = services;
  const timestamp = format(services.getCurrentTime(), 'yyyyMMdd-HHmmss');
  const file: StoredFile = { directory: 'exports', name: `spruebook-card-${timestamp}.png` };
  const temporaryUri = await services.captureView(cardRef, SHARE_CARD_PIXEL_SIZE);
  try {
    await files.moveFile(temporaryUri, file);
    return file;
  } catch (error) {
    files.deleteFile(file);
    files.deleteTemporaryFile(temporaryUri);
    throw error;
  }
}
