import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { conversationsQuery } from '@/services/api/chat';
import { getNoticesQuery } from '@/services/api/notices';
import { ownRequestsQuery } from '@/services/api/own-requests';
import { acceptedRequestsQuery, inboxQuery } from '@/services/api/requests';
import { skipsQuery, upcomingRidesQuery } from '@/services/api/rides';
import { ownRoutesQuery } from '@/services/api/routes';
import { alertsQuery } from '@/services/api/search';
import { useLanguage } from '@/services/language';

// The caller never renders again, and the socket's catch-up already refetches stored lists.
const BACKGROUND_OPTIONS = {
  notifyOnChangeProps: [],
  refetchOnMount: false,
  refetchOnWindowFocus: false,
};

/**
 * Observes the lists that must be readable offline. Only an observed query is refetched when it is
 * invalidated, so the stored copy of a list that is not on screen would be missing or outdated.
 */
export function useOfflineData(): void {
  useInfiniteQuery({ ...upcomingRidesQuery, ...BACKGROUND_OPTIONS });
  useInfiniteQuery({ ...skipsQuery, ...BACKGROUND_OPTIONS });
  useInfiniteQuery({ ...ownRequestsQuery, ...BACKGROUND_OPTIONS });
  useInfiniteQuery({ ...inboxQuery, ...BACKGROUND_OPTIONS });
  useInfiniteQuery({ ...ownRoutesQuery, ...BACKGROUND_OPTIONS });
  useInfiniteQuery({ ...conversationsQuery, ...BACKGROUND_OPTIONS });
  useInfiniteQuery({ ...getNoticesQuery(useLanguage()), ...BACKGROUND_OPTIONS });
  useQuery({ ...acceptedRequestsQuery, ...BACKGROUND_OPTIONS });
  useQuery({ ...alertsQuery, ...BACKGROUND_OPTIONS });
}
