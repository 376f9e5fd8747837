import type { Ride } from '@tuleruta/contract/schemas/rides';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, type ApiMutation } from '@/hooks/use-api-mutation';
import { showToast } from '@/services/toast';
import { listSeatsAwaitingCompletion } from '@/utils/rides';
import { useSelection, type Selection } from './use-selection';

interface CompletionForm extends Selection {
  mutation: ApiMutation<'POST /api/routes/:id/completions'>;
  submitCompletion: () => void;
}

export function useCompletion(ride: Ride, onCompleted: () => void): CompletionForm {
  const { t } = useTranslation();
  const { selectedIds, setSelected } = useSelection(
    listSeatsAwaitingCompletion(ride).map((seat) => seat.rider.id),
  );
  const [clientId, setClientId] = useState(randomUUID);
  const mutation = useApiMutation('POST /api/routes/:id/completions', {
    invalidates: ['rides', 'me'],
    onSuccess({ pointsAwarded }) {
      onCompleted();
      showToast(t('rides.completion.success', { points: pointsAwarded }));
    },
  });

  return {
    mutation,
    selectedIds,
    setSelected(riderId, isSelected) {
      setSelected(riderId, isSelected);
      // A different set of riders is a new call, not a retry of the previous one.
      setClientId(randomUUID());
    },
    submitCompletion: () =>
      mutation.mutate({
        params: { id: ride.routeId },
        body: { date: ride.date, riderIds: selectedIds, clientId },
      }),
  };
}
