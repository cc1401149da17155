import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default scheduler is a timer, which would show the state before a write for one more frame.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        throwOnError: true,
        // Only the app's own writes change the database, and each one calls refreshQueries.
        staleTime: Infinity,
        // A read takes milliseconds, so rows that no screen shows are not worth their memory.
        gcTime: 1000,
      },
    },
  });
}

/** Reads the mounted queries again and drops the others, so that no screen opens on stale rows. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  await queryClient.invalidateQueries();
}
