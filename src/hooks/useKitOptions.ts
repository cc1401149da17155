import { listKitOptions } from '../database/kitOptionRepository';
import type { KitWithCover } from '../domain/kit';
import { type PagedRows, usePagedQuery } from './useDatabaseQuery';

export function useKitOptions(query: string): PagedRows<KitWithCover> {
  return usePagedQuery(['kitOptions', query], (database, page) =>
    listKitOptions(database, query, page),
  );
}
