import { type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import type { Database } from '../database/database';
import type { Page } from '../database/queryHelpers';

const PAGE_SIZE = 60;

// SQLite reads are synchronous, so the first render already has its rows and no screen needs a
// loading state. A failed read throws to the screen's error boundary.

/**
 * Returns the result of `read`, which runs again after every write. `queryKey` must contain each
 * value that `read` depends on. While `isSubscribed` is false, writes do not repeat the read.
 */
export function useDatabaseQuery<Result extends object | number | string | boolean | null>(
  queryKey: QueryKey,
  read: (database: Database) => Result,
  { isSubscribed = true } = {},
): Result {
  const { database } = useDependencies();
  const readResult = (): Result => read(database);
  const { data } = useQuery({
    queryKey,
    queryFn: readResult,
    initialData: readResult,
    subscribed: isSubscribed,
  });
  return data as Result;
}

export interface PagedRows<Row> {
  rows: Row[];
  /** Pass it to the list's `onEndReached`. */
  loadNextPage: () => void;
}

export function usePagedQuery<Row>(
  queryKey: QueryKey,
  readPage: (database: Database, page: Page) => Row[],
): PagedRows<Row> {
  const { database } = useDependencies();
  const readRows = (offset: number): Row[] => readPage(database, { limit: PAGE_SIZE, offset });
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readRows(pageParam),
    initialPageParam: 0,
    initialData: () => ({ pages: [readRows(0)], pageParams: [0] }),
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
  });
  const rows = useMemo(() => data.pages.flat(), [data]);

  function loadNextPage(): void {
    if (hasNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }

  return { rows, loadNextPage };
}
