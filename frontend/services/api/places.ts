import type { Basemap } from '@tuleruta/contract/basemap';
import type { PlaceMatches } from '@tuleruta/contract/schemas/places';
import { createQuery, type ApiQuery } from './queries';

export const getPlaceMatchesQuery = (text: string): ApiQuery<PlaceMatches> => ({
  ...createQuery('GET /api/places', { topic: 'static', input: { query: { q: text } } }),
  staleTime: Infinity,
});

export const getBasemapQuery = (detail: 'main' | 'minor'): ApiQuery<Basemap> => ({
  ...(createQuery('GET /api/map', {
    topic: 'static',
    input: { query: { detail } },
  }) as ApiQuery<Basemap>),
  gcTime: Infinity,
  staleTime: Infinity,
});
