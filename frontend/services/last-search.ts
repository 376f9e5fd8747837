// The rider's latest search, which Home shows again when the app opens.

import type { FoundRoute } from '@tuleruta/contract/schemas/routes';
import { isSameQuery, toSearchQuery, type TripSearch } from '@/utils/trip-search';
import { getSearchResultsQuery } from './api/search';
import { queryClient } from './query-client';
import { createAccountStore } from './storage/persisted-store';

const useLastSearchStore = createAccountStore<{ search: TripSearch | null }>('lastSearch', {
  search: null,
});

export const useLastSearch = (): TripSearch | null => useLastSearchStore((state) => state.search);

export function setLastSearch(search: TripSearch): void {
  const { search: previousSearch } = useLastSearchStore.getState();
  useLastSearchStore.setState({ search });
  if (!previousSearch) return;

  const { queryKey } = getSearchResultsQuery(previousSearch);
  // Repeating a search asks the server again. The device stores the results of one search only.
  if (isSameQuery(toSearchQuery(search), toSearchQuery(previousSearch)))
    void queryClient.invalidateQueries({ queryKey, exact: true });
  else queryClient.removeQueries({ queryKey, exact: true });
}

export function findSearchResult(routeId: string): FoundRoute | undefined {
  const { search } = useLastSearchStore.getState();
  const results = search && queryClient.getQueryData(getSearchResultsQuery(search).queryKey);
  return results?.pages.flatMap((page) => page.items).find((route) => route.id === routeId);
}
