import { deleteDraft } from '../database/draftRepository';
import { deleteOwnerPhotos } from '../database/photoRepository';
import { countStages, deleteStageRow, getStage, upsertStage } from '../database/stageRepository';
import { runTransaction } from '../database/transaction';
import type { StageInput } from '../domain/stageForm';
import type { OperationContext } from './operationContext';
import { deleteUnreferencedPhotoFiles, replacePhotoRows } from './photoOperations';

export interface StageTarget {
  kitId: string;
  /** Omitted for a new stage. */
  stageId?: string;
}

export interface SavedStage {
  isFirstStage: boolean;
}

export function saveStage(
  context: OperationContext,
  input: StageInput,
  { kitId, stageId = context.services.generateId() }: StageTarget,
): SavedStage {
  const { database, services } = context;
  const savedStage = getStage(database, stageId);
  const isFirstStage = countStages(database, kitId) === 0;

  const { previousPhotos } = runTransaction(database, () => {
    upsertStage(database, {
      id: stageId,
      kitId,
      type: input.type,
      date: input.date,
      note: input.note,
      recipeId: savedStage?.recipeId ?? null,
      thinnerPercent: savedStage?.thinnerPercent ?? null,
      createdAt: savedStage?.createdAt ?? services.getCurrentTime().toISOString(),
    });
    deleteDraft(database);
    return replacePhotoRows(context, { ownerType: 'stage', ownerId: stageId }, input.photos);
  });
  deleteUnreferencedPhotoFiles(context, previousPhotos);
  return { isFirstStage };
}

export function deleteStage(context: OperationContext, stageId: string): void {
  const { database } = context;
  const deletedPhotos = runTransaction(database, () => {
    deleteStageRow(database, stageId);
    deleteDraft(database);
    return deleteOwnerPhotos(database, { ownerType: 'stage', ownerId: stageId });
  });
  deleteUnreferencedPhotoFiles(context, deletedPhotos);
}
