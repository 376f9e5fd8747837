import type { OwnRoute } from '@tuleruta/contract/schemas/routes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { UpgradeDialog } from '@/components/pro/upgrade-dialog';
import { Banner, ErrorBanner } from '@/components/shared/banner';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { Fact } from '@/components/shared/fact';
import { Column, Row } from '@/components/shared/layout';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { TripLine } from '@/components/shared/trip-line';
import { useTheme } from '@/contexts/theme';
import { useRouteDeletion } from '@/hooks/routes/use-route-deletion';
import { useRouteUpdate } from '@/hooks/routes/use-route-update';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { useIsOnline } from '@/hooks/use-is-online';
import { getFailureCode } from '@/services/api/api-error';
import { showToast } from '@/services/toast';
import { RiderWarningDialog } from './rider-warning-dialog';

const STATUS_TOGGLES = {
  active: { action: 'pause', icon: 'pause', nextStatus: 'paused' },
  paused: { action: 'resume', icon: 'play', nextStatus: 'active' },
} as const;

interface RouteOptionsSheetProps {
  route: OwnRoute;
  onClose: () => void;
}

export function RouteOptionsSheet({ route, onClose }: RouteOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { days, departTime } = useScheduleText(route);
  const [isUpgradePromptOpen, setIsUpgradePromptOpen] = useState(false);
  const { action, icon, nextStatus } = STATUS_TOGGLES[route.status];
  const deletion = useRouteDeletion(onClose);
  const update = useRouteUpdate(route.id, {
    onSuccess: () => {
      showToast(t(`myRoutes.statusToast.${nextStatus}`));
      onClose();
    },
    onError: (error) => setIsUpgradePromptOpen(getFailureCode(error) === 'ROUTE_LIMIT'),
  });
  const isPending = update.isPending || deletion.isPending;
  const isDisabled = !isOnline || isPending;
  const error = isPending ? null : (deletion.error ?? update.error);

  function openPreview(): void {
    onClose();
    router.navigate(`/route/${route.id}`);
  }

  const footer = isOnline ? (
    error && <ErrorBanner error={error} />
  ) : (
    <Banner tone="warning" icon="cloud-offline-outline" message={t('common.offline.action')} />
  );

  return (
    <BottomSheet title={t('myRoutes.options')} footer={footer} onClose={onClose}>
      <Row>
        <Column grow gap="sm">
          <TripLine trip={route} />
          <Fact gap="sm" icon="time-outline" text={`${days} · ${departTime}`} />
        </Column>
        {isPending && (
          <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.primary} />
        )}
      </Row>
      <MenuGroup>
        <MenuRow icon="eye-outline" label={t('myRoutes.preview')} onPress={openPreview} />
        <MenuRow
          icon={icon}
          label={t(`myRoutes.${action}`)}
          description={t(`myRoutes.${action}Hint`)}
          disabled={isDisabled}
          onPress={() => update.submitChange({ status: nextStatus })}
        />
        <MenuRow
          destructive
          icon="trash-outline"
          label={t('myRoutes.delete')}
          disabled={isDisabled}
          onPress={() => deletion.submitChange(route.id)}
        />
      </MenuGroup>
      {update.warning && <RiderWarningDialog action="pause" {...update.warning} />}
      {deletion.warning && <RiderWarningDialog action="delete" {...deletion.warning} />}
      {isUpgradePromptOpen && <UpgradeDialog onClose={onClose} />}
    </BottomSheet>
  );
}
