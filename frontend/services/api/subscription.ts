import { createQuery } from './queries';

export const proStatusQuery = createQuery('GET /api/subscription', {
  topic: 'subscription',
  persist: true,
});
