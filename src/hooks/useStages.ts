import { countStages, getStage, listStages, type StageDetails } from '../database/stageRepository';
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
