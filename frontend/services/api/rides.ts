import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { createPagedQuery, createQuery, type ApiQuery } from './queries';

export const upcomingRidesQuery = createPagedQuery('GET /api/rides', {
  topic: 'rides',
  input: { query: { include: 'ongoing' } },
  persist: true,
});

export const skipsQuery = createPagedQuery('GET /api/skips', { topic: 'rides', persist: true });

export const completionsQuery = createPagedQuery('GET /api/completions', {
  topic: 'rides',
  persist: true,
});

export const calendarFeedQuery = createQuery('GET /api/rides/calendar', { topic: 'rides' });

export const getRecentRidesQuery = (routeId: string): ApiQuery<Page<Ride>> =>
  createQuery('GET /api/routes/:id/recent-rides', {
    topic: 'rides',
    input: { params: { id: routeId } },
    persist: true,
  });
