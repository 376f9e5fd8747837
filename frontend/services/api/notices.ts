import type { Language } from '@tuleruta/contract/language';
import type { Notice } from '@tuleruta/contract/schemas/notices';
import { createPagedQuery, createQuery, type PagedQuery } from './queries';

export const badgesQuery = createQuery('GET /api/badges', { topic: 'notices', persist: true });

export const getNoticesQuery = (language: Language): PagedQuery<Notice> =>
  createPagedQuery('GET /api/notices', {
    topic: 'notices',
    input: { query: { language } },
    persist: true,
  });
