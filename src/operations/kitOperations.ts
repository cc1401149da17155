import { deleteDraft } from '../database/draftRepository';
import { deleteKitRow, getKit, updateKit, upsertKit } from '../database/kitRepository';
import { deleteKitStagePhotos, deleteOwnerPhotos } from '../database/photoRepository';
import { runTransaction } from '../database/transaction';
import { applyStatusChange, type Kit, type KitStatus } from '../domain/kit';
import { type KitInput, resolveTimestamp } from '../domain/kitForm';
import type { OperationContext } from './operationContext';
import { deleteUnreferencedPhotoFiles, replacePhotoRows } from './photoOperations';

/** Creates or updates the kit `kitId`. */
export function saveKit(context: OperationContext, kitId: string, input: KitInput): void {
  const { database, services } = context;
  const { photos: photoFiles, startedDate, completedDate, ...fields } = input;
  const savedKit = getKit(database, kitId);
  const currentTime = services.getCurrentTime();
  const completedAt = resolveTimestamp(completedDate, savedKit?.completedAt ?? null, currentTime);

  const replacedPhotos = runTransaction(database, () => {
    const { photos, previousPhotos } = replacePhotoRows(
      context,
      { ownerType: 'kit', ownerId: kitId },
      photoFiles,
    );
    upsertKit(database, {
      ...fields,
      id: kitId,
      coverPhotoId: photos[0]?.id ?? null,
      startedAt: resolveTimestamp(startedDate, savedKit?.startedAt ?? null, currentTime),
      completedAt: fields.status === 'completed' ? completedAt : null,
      createdAt: savedKit?.createdAt ?? currentTime.toISOString(),
      updatedAt: currentTime.toISOString(),
    });
    deleteDraft(database);
    return previousPhotos;
  });
  deleteUnreferencedPhotoFiles(context, replacedPhotos);
}

export function changeKitStatus(
  { database, services }: OperationContext,
  kit: Kit,
  status: KitStatus,
): void {
  const updatedAt = services.getCurrentTime().toISOString();
  updateKit(database, kit.id, { ...applyStatusChange(kit, status, updatedAt), updatedAt });
}

/** Reverts `changeKitStatus`, given the kit as it was before the change. */
export function restoreKitStatus(
  { database }: OperationContext,
  { id, status, startedAt, completedAt, updatedAt }: Kit,
): void {
  updateKit(database, id, { status, startedAt, completedAt, updatedAt });
}

/** Deletes a kit with its stages and photos. Recipes remain. */
export function deleteKit(context: OperationContext, kitId: string): void {
  const { database } = context;
  const deletedPhotos = runTransaction(database, () => {
    const photos = [
      ...deleteOwnerPhotos(database, { ownerType: 'kit', ownerId: kitId }),
      ...deleteKitStagePhotos(database, kitId),
    ];
    deleteKitRow(database, kitId);
    return photos;
  });
  deleteUnreferencedPhotoFiles(context, deletedPhotos);
}
