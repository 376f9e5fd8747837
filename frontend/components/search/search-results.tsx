import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { PagedList } from '@/components/shared/paged-list';
import { getSearchResultsQuery } from '@/services/api/search';
import type { TripSearch } from '@/utils/trip-search';
import { NoResults } from './no-results';
import { ResultCard } from './result-card';
import { ResultCount } from './result-count';
import { ResultsMap } from './results-map';

interface SearchResultsProps {
  hero: ReactNode;
  /** Null before the first search, when only `hero` shows. */
  search: TripSearch | null;
  onSearch: (search: TripSearch) => void;
}

/** The route selected on the map moves out of the list, to directly under the map. */
export function SearchResults({ hero, search, onSearch }: SearchResultsProps): ReactNode {
  const query = useInfiniteQuery(getSearchResultsQuery(search));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const routes = search ? query.data : [];
  const selectedRoute = routes?.find(({ id }) => id === selectedId);

  const header = search && routes && routes.length > 0 && (
    <>
      <ResultCount count={routes.length} hasNextPage={query.hasNextPage} />
      <ResultsMap search={search} selectedId={selectedId} onSelect={setSelectedId} />
      {selectedRoute && <ResultCard isSelected route={selectedRoute} search={search} />}
    </>
  );

  return (
    <PagedList
      query={query}
      items={routes?.filter((route) => route !== selectedRoute)}
      getKey={(route) => route.id}
      renderItem={(route) => search && <ResultCard route={route} search={search} />}
      hero={hero}
      header={header}
      empty={search && !selectedRoute && <NoResults search={search} onSearch={onSearch} />}
    />
  );
}
