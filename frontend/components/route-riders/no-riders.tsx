import type { Route } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { useRouteSharing } from '@/hooks/route-detail/use-route-sharing';
import { openTabInRole } from '@/services/navigation';

export function NoRiders({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const shareRoute = useRouteSharing(route);
  return (
    <EmptyState
      subject="requests"
      title={t('routeRiders.empty.title')}
      message={t('routeRiders.empty.body')}
    >
      {route.status === 'active' && (
        <Button icon="share-social-outline" label={t('myRoutes.share')} onPress={shareRoute} />
      )}
      <Button
        variant="outlined"
        label={t('routeRiders.empty.action')}
        onPress={() => openTabInRole('/requests', 'driver')}
      />
    </EmptyState>
  );
}
