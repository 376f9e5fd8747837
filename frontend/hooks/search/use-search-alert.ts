import { useQuery } from '@tanstack/react-query';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { invalidateTopics } from '@/services/api/invalidation';
import { alertsQuery } from '@/services/api/search';
import { isSameQuery, toNewAlert, toSearchQuery, type TripSearch } from '@/utils/trip-search';

interface SearchAlertState {
  isSaved: boolean;
  isSaving: boolean;
  error: Error | null;
  saveAlert(): void;
}

export function useSearchAlert(search: TripSearch): SearchAlertState {
  const { data: alerts } = useQuery(alertsQuery);
  // Needs no clientId, since the server returns the existing alert for a repeated search.
  // Awaiting the refetch keeps the button busy until `isSaved` is true.
  const creation = useApiMutation('POST /api/alerts', {
    onSuccess: () => invalidateTopics(['alerts']),
  });
  return {
    isSaved: alerts?.items.some((alert) => isSameQuery(alert, toSearchQuery(search))) ?? false,
    isSaving: creation.isPending,
    error: creation.error,
    saveAlert: () => creation.mutate({ body: toNewAlert(search) }),
  };
}
