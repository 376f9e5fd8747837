import { createQuery } from './queries';

export const featuresQuery = createQuery('GET /api/features', { topic: 'static', persist: true });

export const accountQuery = createQuery('GET /api/me', { topic: 'me' });
