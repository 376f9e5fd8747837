import { zodResolver } from '@hookform/resolvers/zod';
import { note } from '@tuleruta/contract/schemas/fields';
import { newSeatRequest } from '@tuleruta/contract/schemas/requests';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { setServerProblems } from '@/hooks/use-form-field';
import { cacheOwnRequest } from '@/services/api/own-requests';
import { openTabInRole } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { getAvailableDays } from '@/utils/seat-availability';
import type { DisplayedRoute } from './use-route-detail';

const formSchema = newSeatRequest.extend({ note });

export interface SeatRequestForm {
  control: Control<z.infer<typeof formSchema>>;
  selectedDays: number[];
  hasUnsentNote: boolean;
  isSending: boolean;
  error: Error | null;
  sendRequest(onInvalid: () => void): void;
}

/** Preselects those of `preferredDays` that have a free seat. */
export function useSeatRequestForm(
  route: DisplayedRoute,
  preferredDays: number[],
): SeatRequestForm {
  const { t } = useTranslation();
  const clientIdRef = useRef<string>(undefined);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { days: getAvailableDays(route, preferredDays), note: '' },
  });
  const checkedDays = useWatch({ control, name: 'days' });
  const hasNote = useWatch({ control, name: 'note', compute: (text) => text.trim() !== '' });
  // The driver may drop a checked day while this form is open.
  const selectedDays = route.days.filter((day) => checkedDays.includes(day));

  const creation = useApiMutation('POST /api/routes/:id/requests', {
    invalidates: ['requests', 'routes', 'conversations'],
    onSuccess(request) {
      cacheOwnRequest(request);
      showToast(t('routeDetail.request.sent'));
    },
    onError: (error) => setServerProblems(error, setError),
  });

  // A retry reuses `clientId`. Once a request is known to have arrived, the next one is no retry.
  useEffect(() => {
    clientIdRef.current = randomUUID();
  }, [route.myRequest?.id]);

  // An effect, so that the unsaved-changes guard is off before the screen closes.
  useEffect(() => {
    if (creation.isSuccess) openTabInRole('/requests', 'rider');
  }, [creation.isSuccess]);

  return {
    control,
    selectedDays,
    hasUnsentNote: hasNote && !creation.isSuccess,
    isSending: creation.isPending,
    error: creation.error,
    sendRequest(onInvalid) {
      void handleSubmit((values) => {
        const body = { days: selectedDays, note: values.note, clientId: clientIdRef.current };
        creation.mutate({ params: { id: route.id }, body });
      }, onInvalid)();
    },
  };
}
