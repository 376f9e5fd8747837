import { zodResolver } from '@hookform/resolvers/zod';
import { pickup, type SeatRequest } from '@tuleruta/contract/schemas/requests';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation, type ApiMutation } from '@/hooks/use-api-mutation';
import { useFormField, type FieldProps } from '@/hooks/use-form-field';
import { showToast } from '@/services/toast';

interface PickupForm {
  placeField: FieldProps<string>;
  timeField: FieldProps<string | null>;
  isDirty: boolean;
  mutation: ApiMutation<'PUT /api/requests/:id/pickup'>;
  savePickup: () => void;
}

export function usePickupForm(request: SeatRequest, onSaved: () => void): PickupForm {
  const { t } = useTranslation();
  const { departTime } = request.route;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(pickup),
    defaultValues: { place: request.pickup.place, time: request.pickup.time ?? departTime },
  });
  const { isDirty } = useFormState({ control });
  const mutation = useApiMutation('PUT /api/requests/:id/pickup', {
    invalidates: ['requests', 'rides'],
    onSuccess() {
      onSaved();
      showToast(t('routeRiders.pickup.saved'));
    },
  });

  return {
    placeField: useFormField(control, 'place'),
    timeField: useFormField(control, 'time'),
    isDirty,
    mutation,
    savePickup: handleSubmit(({ place, time }) =>
      mutation.mutate({
        params: { id: request.id },
        body: { place, time: time === departTime ? null : time },
      }),
    ),
  };
}
