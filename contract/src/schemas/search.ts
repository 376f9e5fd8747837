import type * as z from 'zod';
import { count, days, id, instant, time } from './fields';
import { tripEnds, tripLabels } from './routes';

/** A window includes both ends, and runs past midnight when it ends before it starts. */
export const searchQuery = tripEnds.extend({ days, earliest: time, latest: time });

/** The smallest widening that finds rides, with how many; zero when no time of day has any. */
export const widerSearch = searchQuery
  .pick({ days: true, earliest: true, latest: true })
  .extend({ count });

export const newAlert = searchQuery.extend(tripLabels.partial().shape);
export const alert = newAlert.extend({ id, createdAt: instant });

export type SearchQuery = z.infer<typeof searchQuery>;
export type WiderSearch = z.infer<typeof widerSearch>;
export type NewAlert = z.infer<typeof newAlert>;
export type Alert = z.infer<typeof alert>;
