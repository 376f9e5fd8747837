import { focusManager, useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { ChoiceRow } from '@/components/shared/choice-row';
import { Row } from '@/components/shared/layout';
import { useSessionUser } from '@/services/session';
import { callDevRoute } from './dev-api';
import { useLocalBillingStore } from './local-billing';
import { useLocalPushStore } from './local-push';

const STORE_EVENTS = [
  { event: 'cancel', label: 'Cancel renewal' },
  { event: 'grace', label: 'Start grace' },
  { event: 'expire', label: 'Expire now' },
  { event: 'refund', label: 'Refund' },
];

function setPushDenied(isDenied: boolean): void {
  useLocalPushStore.setState({ isDenied });
  // A real user returns from the system settings, which refocuses the app.
  focusManager.onFocus();
}

function useAccountReceipt(): string | null {
  const userId = useSessionUser()?.id;
  const { data } = useQuery({
    queryKey: ['subscription', 'dev receipt', userId],
    queryFn: () => callDevRoute<{ receipt: string | null }>(`/dev/store/receipt?userId=${userId}`),
    enabled: userId !== undefined,
  });
  return data?.receipt ?? null;
}

export function StandInControls({ onStoreEvent }: { onStoreEvent: () => void }): ReactNode {
  const { isDenied } = useLocalPushStore();
  const { refusesPurchases } = useLocalBillingStore();
  const receipt = useAccountReceipt();
  const storeEvent = useMutation({
    mutationFn: (event: string) => callDevRoute('/dev/store/events', { receipt, event }),
    onSuccess: onStoreEvent,
  });

  return (
    <>
      <AppText role="heading" variant="section">
        Push and store
      </AppText>
      <ChoiceRow
        role="checkbox"
        label="Deny push permission"
        value={isDenied}
        onChange={setPushDenied}
      />
      <ChoiceRow
        role="checkbox"
        label="Refuse purchases"
        value={refusesPurchases}
        onChange={(value) => useLocalBillingStore.setState({ refusesPurchases: value })}
      />
      <AppText color="muted">For the signed-in account’s subscription:</AppText>
      <Row wrap>
        {STORE_EVENTS.map(({ event, label }) => (
          <Button
            key={event}
            compact
            variant="tinted"
            label={label}
            disabled={!receipt}
            onPress={() => storeEvent.mutate(event)}
          />
        ))}
      </Row>
      <ErrorBanner error={storeEvent.error} />
    </>
  );
}
