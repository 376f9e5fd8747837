import { useQuery } from '@tanstack/react-query';
import type { Badges } from '@tuleruta/contract/schemas/notices';
import { badgesQuery } from '@/services/api/notices';

const NO_BADGES: Badges = { notices: 0, messages: 0, pendingRequests: 0, requestUpdates: 0 };

export const useBadges = (): Badges => useQuery(badgesQuery).data ?? NO_BADGES;
