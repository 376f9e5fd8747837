import { LIMITS } from '@tuleruta/contract/limits';
import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { Button } from '@/components/shared/button';
import { TimeField } from '@/components/shared/date-time/time-field';
import { TextField } from '@/components/shared/text-field';
import { usePickupForm } from '@/hooks/rides/use-pickup-form';

interface PickupSheetProps {
  request: SeatRequest;
  onClose: () => void;
}

export function PickupSheet({ request, onClose }: PickupSheetProps): ReactNode {
  const { t } = useTranslation();
  const { placeField, timeField, isDirty, mutation, savePickup } = usePickupForm(request, onClose);
  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        label={t('common.save')}
        loading={mutation.isPending}
        requiresConnection
        onPress={savePickup}
      />
    </>
  );

  return (
    <BottomSheet
      title={t('routeRiders.pickup.title', { name: request.rider?.displayName })}
      footer={footer}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <AppText color="muted">{t('routeRiders.pickup.message')}</AppText>
      <TextField
        label={t('routeRiders.pickup.place')}
        hint={t('routeRiders.pickup.placeHint')}
        icon="location-outline"
        characterLimit={LIMITS.pickupPlace.max}
        {...placeField}
      />
      <TimeField label={t('routeRiders.pickup.time')} stepMinutes={5} {...timeField} />
    </BottomSheet>
  );
}
