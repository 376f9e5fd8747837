import type { QueryFilters } from '@tanstack/react-query';
import type { Topic } from '@tuleruta/contract/socket';
import { queryClient } from '../query-client';
import { badgesQuery } from './notices';

const TOPICS_WITH_BADGES: Topic[] = ['requests', 'conversations'];

/** Refetches the visible queries of `topics`, and marks the others stale. */
export async function invalidateTopics(topics: readonly Topic[]): Promise<void> {
  const queryKeys = [
    ...topics.map((topic) => [topic]),
    ...(topics.some((topic) => TOPICS_WITH_BADGES.includes(topic)) ? [badgesQuery.queryKey] : []),
  ];
  await Promise.all(
    queryKeys.map(async (queryKey) => {
      // Invalidation alone keeps a first fetch in flight, although it may predate the change.
      await queryClient.cancelQueries({ queryKey, type: 'active' });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

export function refetchFailedQueries(): void {
  void queryClient.refetchQueries({
    type: 'active',
    predicate: ({ state }) => state.status === 'error',
  });
}

/**
 * Invalidates each matching query once its fetch in flight, if any, has finished. A burst of calls
 * therefore shares one refetch, and never restarts a slow request.
 */
export async function invalidateAfterFetch(filters: QueryFilters): Promise<void> {
  const queries = queryClient.getQueryCache().findAll(filters);
  const joinFetch = { cancelRefetch: false };
  await Promise.all(
    queries.map(async ({ queryKey }) => {
      await queryClient.refetchQueries(
        { queryKey, exact: true, fetchStatus: 'fetching' },
        joinFetch,
      );
      await queryClient.invalidateQueries({ queryKey, exact: true }, joinFetch);
    }),
  );
}
