import { useMutation } from '@tanstack/react-query';
import type { RouteFields } from '@tuleruta/contract/schemas/routes';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account';
import { invalidateTopics } from '@/services/api/invalidation';
import { createRoute } from '@/services/api/routes';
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

export function useRouteCreation(form: RouteFormState): RouteCreation {
  const { t } = useTranslation();
  const { driverConfirmed } = useAccount();
  const isAtRouteLimit = useIsAtRouteLimit();
  const [clientId] = useState(randomUUID);
  const [heldFields, setHeldFields] = useState<RouteFields | null>(null);

  const { mutate, isIdle, isPending, error } = useMutation({
    mutationFn: (fields: RouteFields) => createRoute(fields, clientId),
    onSuccess: ({ status }) => {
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
