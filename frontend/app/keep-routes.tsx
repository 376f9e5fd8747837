import { useQuery } from '@tanstack/react-query';
import { FREE_ROUTES } from '@tuleruta/contract/limits';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RiderWarningDialog } from '@/components/my-routes/rider-warning-dialog';
import { RouteChoice } from '@/components/pro/route-choice';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Column } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';
import { QueryFallbackScreen } from '@/components/shared/query-fallback-screen';
import { RetryBanner } from '@/components/shared/retry-banner';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { TopBar } from '@/components/shared/top-bar';
import { UnsavedChangesGuard } from '@/components/shared/unsaved-changes-guard';
import { useAccount } from '@/contexts/account';
import { useRouteSelection } from '@/hooks/pro/use-route-selection';
import { allOwnRoutesQuery } from '@/services/api/routes';

export default function KeepRoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useAccount();
  const query = useQuery(allOwnRoutesQuery);
  const routes = query.data;
  const { selectedIds, setRouteSelected, mutation, hasChanges, isSaved } = useRouteSelection(
    routes ?? [],
  );
  const excessCount = selectedIds.length - FREE_ROUTES;

  if (isPro || routes?.length === 0) return <Redirect href="/pro" />;
  if (!routes) return <QueryFallbackScreen title={t('pro.keep.title')} query={query} />;

  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <LiveText variant="label" color={excessCount > 0 ? 'error' : 'muted'} centered>
        {excessCount > 0
          ? t('pro.keep.tooMany', { limit: FREE_ROUTES, excessCount })
          : t('pro.keep.selectedCount', { limit: FREE_ROUTES, selectedCount: selectedIds.length })}
      </LiveText>
      <Button
        label={t('pro.keep.confirm')}
        disabled={selectedIds.length === 0 || excessCount > 0}
        loading={mutation.isPending}
        requiresConnection
        onPress={() => mutation.submitChange(selectedIds)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <TopBar title={t('pro.keep.title')} />
      <ScrollPage>
        <AppText color="muted">{t('pro.keep.body', { limit: FREE_ROUTES })}</AppText>
        {!mutation.error && <RetryBanner query={query} message={t('pro.keep.refreshFailed')} />}
        <Column gap="md">
          {routes.map((route) => (
            <RouteChoice
              key={route.id}
              route={route}
              isSelected={selectedIds.includes(route.id)}
              onChange={(isSelected) => setRouteSelected(route.id, isSelected)}
            />
          ))}
        </Column>
      </ScrollPage>
      {mutation.warning && <RiderWarningDialog action="swap" {...mutation.warning} />}
      <UnsavedChangesGuard hasChanges={hasChanges} isSaved={isSaved} />
    </Screen>
  );
}
