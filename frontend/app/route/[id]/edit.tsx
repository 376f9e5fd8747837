import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditRouteForm } from '@/components/route-editor/edit-route-form';
import { QueryFallbackScreen } from '@/components/shared/query-fallback-screen';
import { useAccount } from '@/contexts/account';
import { getRouteSnapshotQuery } from '@/services/api/routes';

export default function EditRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const query = useQuery(getRouteSnapshotQuery(id));
  const route = query.data;

  if (route?.driverId === account.id && !route.deleted)
    return <EditRouteForm key={route.id} route={route} />;
  if (route) return <Redirect href={`/route/${id}`} />;
  return <QueryFallbackScreen title={t('routeEditor.editTitle')} query={query} />;
}
