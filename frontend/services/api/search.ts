import type { FoundRoute } from '@tuleruta/contract/schemas/routes';
import type { WiderSearch } from '@tuleruta/contract/schemas/search';
import { toSearchQuery, type TripSearch } from '@/utils/trip-search';
import { createPagedQuery, createQuery, type ApiQuery, type PagedQuery } from './queries';

/** Disabled while `search` is null. */
export const getSearchResultsQuery = (search: TripSearch | null): PagedQuery<FoundRoute> => ({
  ...createPagedQuery('POST /api/routes/search', {
    topic: 'routes',
    input: search ? { body: toSearchQuery(search) } : undefined,
    persist: true,
  }),
  enabled: search !== null,
});

export const getWiderSearchQuery = (search: TripSearch): ApiQuery<WiderSearch> =>
  createQuery('POST /api/routes/search/wider', {
    topic: 'routes',
    input: { body: toSearchQuery(search) },
  });

export const alertsQuery = createQuery('GET /api/alerts', { topic: 'alerts', persist: true });
