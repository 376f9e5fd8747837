import { useInfiniteQuery } from '@tanstack/react-query';
import type { FoundRoute } from '@tuleruta/contract/schemas/routes';
import { useState } from 'react';
import { getSearchResultsQuery } from '@/services/api/search';
import type { TripSearch } from '@/utils/trip-search';

interface MapResults {
  routes: FoundRoute[];
  /** The search has results beyond `routes`. */
  hasMore: boolean;
  isLoading: boolean;
  error: Error | null;
  showNextPage(): void;
}

/** The map has its own page limit, so that scrolling the list never redraws it. */
export function useMapResults(search: TripSearch): MapResults {
  const [pageLimit, setPageLimit] = useState(1);
  const { data, error, isFetching, isFetchNextPageError, fetchNextPage } = useInfiniteQuery({
    ...getSearchResultsQuery(search),
    select: ({ pages }) => {
      const shownPages = pages.slice(0, pageLimit);
      return {
        routes: shownPages.flatMap((page) => page.items),
        hasMore: Boolean(shownPages.at(-1)?.nextCursor),
        shownPageCount: shownPages.length,
        isNextPageCached: pages.length > pageLimit,
      };
    },
  });
  const isPageRequested = data !== undefined && data.shownPageCount < pageLimit;

  return {
    routes: data?.routes ?? [],
    hasMore: data?.hasMore ?? false,
    isLoading: isPageRequested && isFetching,
    error: isPageRequested && isFetchNextPageError ? error : null,
    showNextPage() {
      if (!data) return;
      setPageLimit(data.shownPageCount + 1);
      if (!data.isNextPageCached) void fetchNextPage();
    },
  };
}
