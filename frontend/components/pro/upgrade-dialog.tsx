import { useInfiniteQuery } from '@tanstack/react-query';
import { FREE_ROUTES } from '@tuleruta/contract/limits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/shared/dialog';
import { ownRoutesQuery } from '@/services/api/routes';

/** Explains the route limit of the free plan. */
export function UpgradeDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: routes = [] } = useInfiniteQuery(ownRoutesQuery);
  // Only a driver whose Pro has ended has more routes than the limit.
  const canSwapRoutes = routes.length > FREE_ROUTES;

  function openScreen(path: '/pro' | '/keep-routes'): void {
    onClose();
    router.navigate(path);
  }

  return (
    <Dialog
      icon="star"
      tone="pro"
      title={t('pro.upgrade.title', { limit: FREE_ROUTES })}
      message={t(canSwapRoutes ? 'pro.upgrade.swapBody' : 'pro.upgrade.body')}
      confirmButton={{ label: t('pro.seePro'), onPress: () => openScreen('/pro') }}
      secondaryButton={
        canSwapRoutes
          ? { label: t('pro.keep.choose'), onPress: () => openScreen('/keep-routes') }
          : undefined
      }
      cancelLabel={t('pro.notNow')}
      onClose={onClose}
    />
  );
}
