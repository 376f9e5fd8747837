import * as z from 'zod';
import { LIMITS } from '../limits';
import { line, pageOf } from '../schemas/fields';
import { place, placeMatches, point } from '../schemas/places';
import type { EndpointTable } from './definition';

export const placeEndpoints = {
  'GET /api/places': {
    summary: 'Places, corners, streets and addresses for typed text, best first',
    access: 'user',
    query: z.object({ q: line(LIMITS.placeQuery) }),
    response: placeMatches,
  },
  'POST /api/places/nearby': {
    summary: 'Public spots at least 200 m from a private point, then the centre of its grid cell',
    access: 'user',
    body: point,
    response: pageOf(place),
  },
  'GET /api/map': {
    summary:
      'The drawing of the region; `detail=minor` gives the streets and names of a close view',
    access: 'public',
    query: z.object({ detail: z.enum(['main', 'minor']).default('main') }),
    produces: 'application/json',
  },
} as const satisfies EndpointTable;
