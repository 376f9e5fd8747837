import { useInfiniteQuery } from '@tanstack/react-query';
import { PAGE_SIZE } from '@tuleruta/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteMap } from '@/components/map/route-map';
import { AppText } from '@/components/shared/app-text';
import { Row } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';
import { PagedList } from '@/components/shared/paged-list';
import { getSearchResultsQuery } from '@/services/api/search';
import type { TripSearch } from '@/utils/trip-search';
import { NoResults } from './no-results';
import { ResultCard } from './result-card';

const MAP_HEIGHT = 190;
// More markers than this cover each other and slow the list down.
const MAX_MAPPED_RESULT_COUNT = 2 * PAGE_SIZE;

interface SearchResultsProps {
  hero: ReactNode;
  search: TripSearch;
  onSearch: (search: TripSearch) => void;
}

export function SearchResults({ hero, search, onSearch }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getSearchResultsQuery(search));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const routes = query.data;
  const selectedRoute = routes?.find(({ id }) => id === selectedId);

  const header = routes && routes.length > 0 && (
    <>
      <Row wrap spaceBetween>
        <LiveText variant="section">
          {query.hasNextPage
            ? t('search.partialCount', { count: PAGE_SIZE })
            : t('search.resultCount', { count: routes.length })}
        </LiveText>
        {routes.length > 1 && (
          <AppText variant="caption" color="muted">
            {t('search.order')}
          </AppText>
        )}
      </Row>
      <RouteMap
        height={MAP_HEIGHT}
        origin={search.origin}
        destination={search.destination}
        results={routes.slice(0, MAX_MAPPED_RESULT_COUNT)}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      {selectedRoute && <ResultCard isSelected route={selectedRoute} search={search} />}
    </>
  );

  return (
    <PagedList
      query={query}
      items={routes?.filter((route) => route !== selectedRoute)}
      getKey={(route) => route.id}
      renderItem={(route) => <ResultCard route={route} search={search} />}
      hero={hero}
      header={header}
      empty={!selectedRoute && <NoResults search={search} onSearch={onSearch} />}
    />
  );
}
