import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IS_MAP_AVAILABLE } from '@/components/map/map-availability';
import { HomeList } from '@/components/tabs/home-list';
import { getSearchResultsQuery } from '@/services/api/search';
import type { TripSearch } from '@/utils/trip-search';
import { AlertButton } from './alert-button';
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
  const { t } = useTranslation();
  const query = useInfiniteQuery(getSearchResultsQuery(search));
  const [selection, setSelection] = useState<{ search: TripSearch; routeId: string }>();
  const selectedId = selection?.search === search ? selection.routeId : undefined;
  const routes = search ? query.data : [];
  const selectedRoute = routes?.find(({ id }) => id === selectedId);
  const hasResults = search !== null && routes !== undefined && routes.length > 0;

  const header = hasResults && (
    <>
      <ResultCount count={routes.length} hasNextPage={query.hasNextPage} />
      {IS_MAP_AVAILABLE && (
        <ResultsMap
          search={search}
          selectedId={selectedId}
          onSelect={(routeId) => setSelection({ search, routeId })}
        />
      )}
      {selectedRoute && <ResultCard isSelected route={selectedRoute} search={search} />}
    </>
  );
  const footer = hasResults && !query.hasNextPage && (
    <AlertButton search={search} variant="outlined" label={t('search.alerts.saveForMore')} />
  );

  return (
    <HomeList
      query={query}
      items={routes?.filter((route) => route !== selectedRoute)}
      getKey={(route) => route.id}
      renderItem={(route) => search && <ResultCard route={route} search={search} />}
      hero={hero}
      header={header}
      footer={footer}
      empty={search && !selectedRoute && <NoResults search={search} onSearch={onSearch} />}
    />
  );
}
