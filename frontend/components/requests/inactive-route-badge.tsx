import type { Route } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/shared/badge';

/** Renders nothing for an active route. */
export function InactiveRouteBadge({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  if (route.deleted)
    return <Badge icon="trash-outline" tone="neutral" label={t('requests.routeDeleted')} />;
  if (route.status === 'paused')
    return <Badge icon="pause-circle-outline" tone="warning" label={t('requests.routePaused')} />;
  return null;
}
