import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteRidersScreen } from '@/components/route-riders/route-riders-screen';
import { QueryFallbackScreen } from '@/components/shared/query-fallback-screen';
import { useAccount } from '@/contexts/account';
import { getRouteQuery, ownRoutesQuery } from '@/services/api/routes';

export default function RidersScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  // The list is always stored on the device, but only as far as its loaded pages.
  const listedRoute = useInfiniteQuery(ownRoutesQuery).data?.find((route) => route.id === id);
  const routeQuery = useQuery({ ...getRouteQuery(id), enabled: !listedRoute });
  const route = listedRoute ?? routeQuery.data;

  if (!route) {
    return <QueryFallbackScreen title={t('routeRiders.title')} query={routeQuery} />;
  }
  if (route.driverId !== account.id || route.deleted) return <Redirect href={`/route/${id}`} />;
  return <RouteRidersScreen route={route} />;
}
