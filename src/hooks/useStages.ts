import {
  countRecipeStages,
  countStages,
  getStage,
  listRecipeStages,
  listStages,
  type StageWithKit,
} from '../database/stageRepository';
import type { StageDetails } from '../domain/stage';
import { type PagedRows, useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useStages(kitId: string): PagedRows<StageDetails> {
  return usePagedQuery(['stages', kitId], (database, page) => listStages(database, kitId, page));
}

export function useStage(stageId: string | undefined): StageDetails | null {
  return useDatabaseQuery(['stage', stageId], (database) =>
    stageId ? getStage(database, stageId) : null,
  );
}

export function useStageCount(kitId: string): number {
  return useDatabaseQuery(['stageCount', kitId], (database) => countStages(database, kitId));
}

export function useRecipeStages(recipeId: string): PagedRows<StageWithKit> {
  return usePagedQuery(['recipeStages', recipeId], (database, page) =>
    listRecipeStages(database, recipeId, page),
  );
}

export function useRecipeStageCount(recipeId: string): number {
  return useDatabaseQuery(['recipeStageCount', recipeId], (database) =>
    countRecipeStages(database, recipeId),
  );
}
