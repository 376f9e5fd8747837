import { useMutation } from '@tanstack/react-query';
import type { RouteFields } from '@tuleruta/contract/schemas/routes';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account';
import { invalidateTopics } from '@/services/api/invalidation';
import { createRoute } from '@/services/api/routes';
import { clearRouteDraft, setRouteDraft } from '@/services/route-draft';
import { setRole } from '@/services/session';
import { showToast } from '@/services/toast';
import type { RouteFormState } from './use-route-form';
import { useIsAtRouteLimit } from './use-route-limit';

interface RouteCreation {
  saveRoute: (fields: RouteFields) => void;
  /** Set while a first route waits for the driver's confirmation. */
  driverConfirmation: { onConfirmed: () => void; onClose: () => void } | null;
  showsLimitNotice: boolean;
  isPending: boolean;
  error: Error | null;
}

/** Saves `form` as a new route. Until then, each change is stored as the draft. */
export function useRouteCreation(form: RouteFormState): RouteCreation {
  const { t } = useTranslation();
  const { driverConfirmed } = useAccount();
  const isAtRouteLimit = useIsAtRouteLimit();
  // Not part of the draft: restored and rewritten, it would overwrite a route that was saved.
  const [clientId] = useState(randomUUID);
  const [heldFields, setHeldFields] = useState<RouteFields | null>(null);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change') setRouteDraft(values);
        },
      }),
    [subscribe],
  );

  const { mutate, isIdle, isPending, error } = useMutation({
    mutationFn: (fields: RouteFields) => createRoute(fields, clientId),
    onSuccess: ({ status }) => {
      clearRouteDraft();
      showToast(t(`routeEditor.createdToast.${status}`));
      // A rider who came from "Offer this route" returns to My Routes.
      setRole('driver');
      form.finishEditing();
    },
    onError: form.handleRefusal,
    onSettled: () => void invalidateTopics(['routes']),
  });

  return {
    saveRoute: (fields) => (driverConfirmed ? mutate(fields) : setHeldFields(fields)),
    driverConfirmation: heldFields && {
      onConfirmed: () => {
        setHeldFields(null);
        mutate(heldFields);
      },
      onClose: () => setHeldFields(null),
    },
    // After a save attempt, the count may include this very route.
    showsLimitNotice: isAtRouteLimit && isIdle,
    isPending,
    error,
  };
}
