import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/shared/dialog';
import { Column } from '@/components/shared/layout';
import { PersonRow } from '@/components/shared/person-row';
import type { RiderWarning } from '@/hooks/routes/use-guarded-mutation';
import { useFormatters } from '@/hooks/use-formatters';
import type { AffectedRider } from '@/utils/route-changes';

const APPEARANCES = {
  edit: { icon: 'people-outline', tone: 'warning' },
  pause: { icon: 'pause', tone: 'warning' },
  swap: { icon: 'swap-horizontal', tone: 'warning' },
  delete: { icon: 'trash-outline', tone: 'error' },
} as const;

function AffectedRiderRow({ rider }: { rider: AffectedRider }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { request, effect, droppedDays, losesPickupTime } = rider;
  const status = request.status === 'accepted' ? 'accepted' : 'pending';
  const effectText = t(`myRoutes.effects.${status}.${effect}`, {
    days: droppedDays.map((day) => formatWeekday(day, 'long')).join(', '),
  });
  return (
    <PersonRow
      person={request.rider}
      description={
        losesPickupTime ? `${effectText}\n${t('myRoutes.effects.losesPickupTime')}` : effectText
      }
    />
  );
}

export function RiderWarningDialog({
  action,
  riders,
  isPending,
  onConfirm,
  onClose,
}: RiderWarning & { action: keyof typeof APPEARANCES }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      {...APPEARANCES[action]}
      title={t(`myRoutes.warning.${action}.title`)}
      message={t(
        riders.length > 0 ? `myRoutes.warning.${action}.body` : 'myRoutes.warning.withoutRiders',
      )}
      confirmButton={{
        label: t(`myRoutes.warning.${action}.confirm`),
        loading: isPending,
        requiresConnection: true,
        onPress: onConfirm,
      }}
      onClose={onClose}
    >
      {riders.length > 0 && (
        <Column gap="md">
          {riders.map((rider) => (
            <AffectedRiderRow key={rider.request.id} rider={rider} />
          ))}
        </Column>
      )}
    </Dialog>
  );
}
