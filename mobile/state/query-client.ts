import type { Topic } from '@relevo/domain/live';
import { MINUTE_MS } from '@relevo/domain/time';
import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** A key starts with the topic whose live signal refreshes it, or `fixed` if none does. */
    queryKey: readonly [Topic | 'fixed', ...unknown[]];
    /** `saved` keeps the answer on the device, for offline use and an instant start. */
    queryMeta: { saved?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // The connection store decides what "offline" means, and screens offer the retry.
    queries: { networkMode: 'always', retry: false, staleTime: MINUTE_MS, gcTime: 30 * MINUTE_MS },
    mutations: { networkMode: 'always' },
  },
});

export async function refreshTopics(...topics: Topic[]): Promise<void> {
  await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}
