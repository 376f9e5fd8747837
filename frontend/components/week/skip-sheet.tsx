import type { PresetReason } from '@tuleruta/contract/preset-reasons';
import { isLateSkip } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RideSummary } from '@/components/rides/ride-summary';
import { ReasonSheet } from '@/components/shared/reason-sheet';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { useNow } from '@/hooks/use-now';
import { showToast } from '@/services/toast';
import { LateSkipWarning } from './late-skip-warning';

const PRESETS_BY_ROLE: Record<Ride['role'], PresetReason[]> = {
  rider: ['sick', 'scheduleChanged'],
  driver: ['sick', 'scheduleChanged', 'carTrouble'],
};

export function SkipSheet({ ride, onClose }: { ride: Ride; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const mutation = useApiMutation('PUT /api/routes/:id/skips/:date', {
    invalidates: ['rides'],
    onSuccess() {
      onClose();
      showToast(t('week.skip.success'));
    },
  });

  return (
    <ReasonSheet
      title={t('week.skip.title')}
      message={t(`week.skip.message.${ride.role}`, { name: ride.driver.displayName })}
      presets={PRESETS_BY_ROLE[ride.role]}
      confirmLabel={t('week.skip.confirm')}
      mutation={mutation}
      onConfirm={(reason) =>
        mutation.mutate({ params: { id: ride.routeId, date: ride.date }, body: { reason } })
      }
      onClose={onClose}
    >
      <RideSummary ride={ride} />
      {isLateSkip(ride, now) && <LateSkipWarning />}
    </ReasonSheet>
  );
}
