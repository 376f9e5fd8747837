import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { FoundRoute } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { RouteMap } from '@/components/map/route-map';
import { getSearchResultsQuery } from '@/services/api/search';
import type { TripSearch } from '@/utils/trip-search';

const MAP_HEIGHT = 190;

interface ResultsMapProps {
  search: TripSearch;
  selectedId: string | null;
  onSelect: (routeId: string) => void;
}

const selectFirstPage = ({ pages }: InfiniteData<Page<FoundRoute>>): FoundRoute[] =>
  pages[0]?.items ?? [];

/** Shows the first page, which holds the best matches, so that paging the list never redraws it. */
export function ResultsMap({ search, selectedId, onSelect }: ResultsMapProps): ReactNode {
  const { data: routes } = useInfiniteQuery({
    ...getSearchResultsQuery(search),
    select: selectFirstPage,
  });
  return (
    <RouteMap
      height={MAP_HEIGHT}
      origin={search.origin}
      destination={search.destination}
      results={routes}
      selectedId={selectedId}
      onSelect={onSelect}
    />
  );
}
