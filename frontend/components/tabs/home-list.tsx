import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PagedList, type PagedListProps } from '@/components/shared/paged-list';
import { RetryHiddenContext } from '@/contexts/retry-hidden';
import { invalidateTopics, refetchFailedQueries } from '@/services/api/invalidation';
import { upcomingRidesQuery } from '@/services/api/rides';

function refetchHome(): void {
  refetchFailedQueries();
  void invalidateTopics(['rides']);
}

/**
 * Home's list in either role. Only the first of these failures shows a retry: the list's first
 * load, the rides in `hero`, the list's refresh, the map in `header`.
 */
export function HomeList<Item>({
  hero,
  header,
  ...listProps
}: Omit<PagedListProps<Item>, 'onRefetch'>): ReactNode {
  const { isLoadingError, isRefetchError } = listProps.query;
  const { isError: isRidesError } = useInfiniteQuery(upcomingRidesQuery);

  return (
    <RetryHiddenContext value={isRidesError}>
      <PagedList
        {...listProps}
        hero={<RetryHiddenContext value={isLoadingError}>{hero}</RetryHiddenContext>}
        header={
          header && (
            <RetryHiddenContext value={isRidesError || isRefetchError}>{header}</RetryHiddenContext>
          )
        }
        onRefetch={refetchHome}
      />
    </RetryHiddenContext>
  );
}
