import { useInfiniteQuery } from '@tanstack/react-query';
import type { OwnRoute } from '@tuleruta/contract/schemas/routes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseRoutesBanner, GraceBanner } from '@/components/pro/pro-banners';
import { UpgradeDialog } from '@/components/pro/upgrade-dialog';
import { NextRideStrip } from '@/components/rides/next-ride-strip';
import { Button } from '@/components/shared/button';
import { Chip } from '@/components/shared/chip';
import { EmptyState } from '@/components/shared/empty-state';
import { HomeList } from '@/components/tabs/home-list';
import { RoleHero } from '@/components/tabs/role-hero';
import { useIsAtRouteLimit } from '@/hooks/routes/use-route-limit';
import { ownRoutesQuery } from '@/services/api/routes';
import { OwnRouteCard } from './own-route-card';
import { RouteListHeader } from './route-list-header';
import { RouteOptionsSheet } from './route-options-sheet';

export function DriverHome(): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery(ownRoutesQuery);
  const routes = query.data ?? [];
  const isAtRouteLimit = useIsAtRouteLimit();
  const [selectedRoute, setSelectedRoute] = useState<OwnRoute | null>(null);
  const [isUpgradePromptOpen, setIsUpgradePromptOpen] = useState(false);
  // The first route replaces the empty state, whose button had the focus.
  const [isAddingFirstRoute, setIsAddingFirstRoute] = useState(false);

  function addRoute(): void {
    setIsAddingFirstRoute(routes.length === 0);
    if (isAtRouteLimit) setIsUpgradePromptOpen(true);
    else router.navigate('/route/new');
  }

  return (
    <>
      <HomeList
        query={query}
        items={query.data}
        getKey={(route) => route.id}
        renderItem={(route) => (
          <OwnRouteCard route={route} onOpenOptions={() => setSelectedRoute(route)} />
        )}
        hero={
          <RoleHero title={t('myRoutes.heroTitle')}>
            <NextRideStrip />
            <GraceBanner>
              <Chip label={t('pro.fixPayment')} onPress={() => router.navigate('/pro')} />
            </GraceBanner>
            <ChooseRoutesBanner />
          </RoleHero>
        }
        header={
          routes.length > 0 && (
            <RouteListHeader routes={routes} autoFocus={isAddingFirstRoute} onAddRoute={addRoute} />
          )
        }
        empty={
          <EmptyState
            subject="routes"
            title={t('myRoutes.empty.title')}
            message={t('myRoutes.empty.body')}
          >
            <Button icon="add" label={t('myRoutes.add')} requiresConnection onPress={addRoute} />
          </EmptyState>
        }
      />
      {selectedRoute && (
        <RouteOptionsSheet route={selectedRoute} onClose={() => setSelectedRoute(null)} />
      )}
      {isUpgradePromptOpen && <UpgradeDialog onClose={() => setIsUpgradePromptOpen(false)} />}
    </>
  );
}
