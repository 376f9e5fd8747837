import { FREE_ROUTES } from '@tuleruta/contract/limits';
import type { OwnRoute } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Column, Row } from '@/components/shared/layout';
import { useAccount } from '@/contexts/account';
import { useInitialFocus } from '@/hooks/use-initial-focus';
import { NO_OUTLINE } from '@/styles/no-outline';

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
  const headingRef = useInitialFocus(autoFocus);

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
        <View
          ref={headingRef}
          accessible
          role="heading"
          aria-level={2}
          tabIndex={-1}
          style={NO_OUTLINE}
        >
          <AppText variant="title">{t('myRoutes.title')}</AppText>
        </View>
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
