import { useInfiniteQuery } from '@tanstack/react-query';
import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { Person } from '@tuleruta/contract/schemas/users';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { RequestList } from '@/components/requests/request-list';
import { SafetySheet } from '@/components/safety/safety-sheet';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { useRequestDecision } from '@/hooks/inbox/use-request-decision';
import { inboxQuery } from '@/services/api/requests';
import { DeclineSheet } from './decline-sheet';
import { AnsweredRequestCard, PendingRequestCard } from './received-request-card';

const DOUBLE_TAP_WINDOW_MS = 500;

export function RequestInbox(): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery(inboxQuery);
  // The next request moves into an accepted one's position, where a double tap would accept it too.
  const [wasJustAccepted, setWasJustAccepted] = useState(false);
  const scheduleReset = useDebouncedCallback(() => setWasJustAccepted(false), DOUBLE_TAP_WINDOW_MS);
  const acceptance = useRequestDecision('accept', () => {
    setWasJustAccepted(true);
    scheduleReset();
  });
  const isAcceptInProgress = acceptance.isPending || wasJustAccepted;
  const [requestToDecline, setRequestToDecline] = useState<SeatRequest | null>(null);
  const [safetyTarget, setSafetyTarget] = useState<Person | null>(null);
  // A refusal is outdated once the driver has left to edit the route.
  const { reset: resetAcceptance } = acceptance;
  useFocusEffect(useCallback(() => resetAcceptance, [resetAcceptance]));

  function renderRequest(request: SeatRequest): ReactNode {
    const openSafety = (): void => setSafetyTarget(request.rider);
    const isAcceptTarget = acceptance.variables?.params.id === request.id;
    if (request.status !== 'pending') {
      return (
        <AnsweredRequestCard
          request={request}
          autoFocus={isAcceptTarget && isAcceptInProgress}
          onOpenSafety={openSafety}
        />
      );
    }
    return (
      <PendingRequestCard
        request={request}
        isAccepting={isAcceptTarget && acceptance.isPending}
        isAcceptDisabled={!isAcceptTarget && isAcceptInProgress}
        acceptError={isAcceptTarget ? acceptance.error : null}
        onAccept={() => acceptance.mutate({ params: { id: request.id }, body: {} })}
        onDecline={() => setRequestToDecline(request)}
        onOpenSafety={openSafety}
      />
    );
  }

  return (
    <>
      <RequestList
        query={query}
        title={t('inbox.title')}
        getHeading={(status) => t(`inbox.groups.${status}`)}
        renderRequest={renderRequest}
        empty={
          <EmptyState
            subject="requests"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.body')}
          >
            <Button
              icon="car-outline"
              label={t('inbox.empty.action')}
              onPress={() => router.navigate('/')}
            />
          </EmptyState>
        }
      />
      {requestToDecline && (
        <DeclineSheet request={requestToDecline} onClose={() => setRequestToDecline(null)} />
      )}
      {safetyTarget && <SafetySheet person={safetyTarget} onClose={() => setSafetyTarget(null)} />}
    </>
  );
}
