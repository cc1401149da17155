import { deleteDraft } from '../database/draftRepository';
import { deleteOwnerPhotos } from '../database/photoRepository';
import { clearSourceStage, getRecipe } from '../database/recipeRepository';
import {
  countStages,
  deleteStageRow,
  getStage,
  replaceStagePaints,
  upsertStage,
} from '../database/stageRepository';
import { runTransaction } from '../database/transaction';
import type { Stage } from '../domain/stage';
import type { StageInput } from '../domain/stageForm';
import type { OperationContext } from './operationContext';
import { deleteUnreferencedPhotoFiles, replacePhotoRows } from './photoOperations';
import { createIngredientRows, writeRecipeRows } from './recipeOperations';

interface StageTarget {
  kitId: string;
  /** Omitted for a new stage. */
  stageId?: string;
}

export interface SavedStage {
  isFirstStage: boolean;
}

/** Saves a stage with its paints, its photos and its new recipe, if any, in one transaction. */
export function saveStage(
  context: OperationContext,
  input: StageInput,
  { kitId, stageId = context.services.generateId() }: StageTarget,
): SavedStage {
  const { database, services } = context;
  const savedStage = getStage(database, stageId);
  const isFirstStage = countStages(database, kitId) === 0;
  const { type, date, note, mix, recipeId, newRecipeName } = input;
  // The recipe can be deleted while the form is open.
  const linkedRecipe = recipeId === null ? null : getRecipe(database, recipeId);
  const stage: Stage = {
    id: stageId,
    kitId,
    type,
    date,
    note,
    recipeId: linkedRecipe?.id ?? null,
    thinnerPercent: mix.thinnerPercent,
    createdAt: savedStage?.createdAt ?? services.getCurrentTime().toISOString(),
  };
  const stagePaints = createIngredientRows(context, mix).map((row) => ({ ...row, stageId }));

  const { previousPhotos } = runTransaction(database, () => {
    upsertStage(database, stage);
    replaceStagePaints(database, stageId, stagePaints);
    if (savedStage?.recipeId && !linkedRecipe) {
      clearSourceStage(database, stageId);
    }
    if (newRecipeName !== null) {
      // The stage and the recipe reference each other, so the stage is linked once both exist.
      const newRecipeId = services.generateId();
      writeRecipeRows(
        context,
        { name: newRecipeName, mix, note: '' },
        { recipeId: newRecipeId, sourceStageId: stageId },
      );
      upsertStage(database, { ...stage, recipeId: newRecipeId });
    }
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
