import { FREE_ROUTES } from '@tuleruta/contract/limits';
import type { OwnRoute } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { FocusableHeading } from '@/components/shared/focusable-heading';
import { Column, Row } from '@/components/shared/layout';
import { useAccount } from '@/contexts/account';

interface RouteListHeaderProps {
  routes: OwnRoute[];
  autoFocus: boolean;
  onAddRoute: () => void;
}

export function RouteListHeader({
  routes,
  autoFocus,
  onAddRoute,
}: RouteListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useAccount();

  function describeUsage(): string {
    if (isPro) return t('myRoutes.unlimited');
    if (routes.length <= FREE_ROUTES) {
      return t('myRoutes.freeUsage', { routeCount: routes.length, limit: FREE_ROUTES });
    }
    return t('myRoutes.activeLimit', { limit: FREE_ROUTES });
  }

  return (
    <Row wrap spaceBetween>
      <Column>
        <FocusableHeading aria-level={2} autoFocus={autoFocus}>
          <AppText variant="title">{t('myRoutes.title')}</AppText>
        </FocusableHeading>
        <AppText variant="caption" color="muted">
          {describeUsage()}
        </AppText>
      </Column>
      <Button
        compact
        fitContent
        icon="add"
        label={t('myRoutes.add')}
        requiresConnection
        onPress={onAddRoute}
      />
    </Row>
  );
}
