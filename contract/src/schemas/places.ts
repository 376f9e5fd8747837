import * as z from 'zod';
import { latitude, longitude, pageOf } from './fields';

export const point = z.object({ lat: latitude, lng: longitude });

export const place = point.extend({
  label: z.string(),
  /** An `address` may be a home, so it can't be the end of a route. An `area` is a grid cell. */
  kind: z.enum(['place', 'corner', 'street', 'address', 'town', 'zip', 'area']),
  /** For a `place`: what it is. */
  category: z.enum(['work', 'health', 'school', 'transit', 'shop', 'park', 'other']).optional(),
  approximate: z.boolean(),
});

export const placeMatches = pageOf(place).extend({
  /** Set when the text names somewhere beyond the service area. */
  code: z.literal('OUTSIDE_SERVICE_AREA').optional(),
});

export type Place = z.infer<typeof place>;
export type PlaceMatches = z.infer<typeof placeMatches>;
