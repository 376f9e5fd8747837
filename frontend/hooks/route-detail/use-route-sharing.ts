import { useQuery } from '@tanstack/react-query';
import type { Route } from '@tuleruta/contract/schemas/routes';
import { useTranslation } from 'react-i18next';
import { API_URL } from '@/constants/config';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { useShare } from '@/hooks/use-share';
import { featuresQuery } from '@/services/api/account';

/** Returns a function that shares the link to `route`, with a line that describes it. */
export function useRouteSharing(route: Route): () => void {
  const { t } = useTranslation();
  const shareMessage = useShare();
  const { days, departTime } = useScheduleText(route);
  const publicUrl = useQuery(featuresQuery).data?.publicUrl ?? API_URL;

  return () => {
    const trip = t('common.trip', { origin: route.originLabel, destination: route.destLabel });
    const url = `${publicUrl}/route/${route.id}`;
    shareMessage(t('routeDetail.shareMessage', { trip, days, time: departTime, url }));
  };
}
