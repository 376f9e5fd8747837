import type { Topic } from '@tuleruta/contract/socket';
import { createPagedQuery } from './queries';

export const TOPICS_CHANGED_BY_BLOCK: Topic[] = [
  'blocks',
  'routes',
  'requests',
  'rides',
  'conversations',
];

export const blocksQuery = createPagedQuery('GET /api/blocks', { topic: 'blocks' });
