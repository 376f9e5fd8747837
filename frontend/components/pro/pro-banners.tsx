import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { FREE_ROUTES } from '@tuleruta/contract/limits';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/banner';
import { Chip } from '@/components/shared/chip';
import { useAccount } from '@/contexts/account';
import { useFormatters } from '@/hooks/use-formatters';
import { ownRoutesQuery } from '@/services/api/routes';
import { proStatusQuery } from '@/services/api/subscription';
import { openTabInRole } from '@/services/navigation';

export function RouteLimitBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner tone="warning" icon="star" message={t('pro.limitNotice', { limit: FREE_ROUTES })}>
      <Chip label={t('pro.seePro')} onPress={() => router.navigate('/pro')} />
    </Banner>
  );
}

/** Renders nothing unless the subscription is in its grace period. */
export function GraceBanner({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();
  const { isPro } = useAccount();
  const subscription = useQuery({ ...proStatusQuery, enabled: isPro }).data?.subscription;
  if (!isPro || subscription?.status !== 'grace') return null;

  const date = formatInstantDate(subscription.expiresAt, 'withYear');
  return (
    <Banner tone="warning" icon="card-outline" message={t('pro.grace', { date })}>
      {children}
    </Banner>
  );
}

/** Renders nothing unless the end of Pro has paused routes. */
export function ChooseRoutesBanner(): ReactNode {
  const { t } = useTranslation();
  const { mustChooseRoutes } = useAccount();
  if (!mustChooseRoutes) return null;
  return (
    <Banner
      tone="warning"
      icon="pause-circle-outline"
      message={t('pro.expired.banner', { limit: FREE_ROUTES })}
    >
      <Chip label={t('pro.keep.choose')} onPress={() => router.navigate('/keep-routes')} />
    </Banner>
  );
}

/** Renders nothing unless a Pro driver has paused routes. Regaining Pro does not resume them. */
export function PausedRoutesBanner(): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useAccount();
  const { data: routes = [] } = useInfiniteQuery(ownRoutesQuery);
  const count = routes.filter((route) => route.status === 'paused').length;
  if (!isPro || count === 0) return null;
  return (
    <Banner tone="warning" icon="pause-circle-outline" message={t('pro.pausedRoutes', { count })}>
      <Chip label={t('pro.seeRoutes')} onPress={() => openTabInRole('/', 'driver')} />
    </Banner>
  );
}
