import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestList } from '@/components/requests/request-list';
import { SafetySheet } from '@/components/safety/safety-sheet';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { useMarkUpdatesSeen } from '@/hooks/my-requests/use-mark-updates-seen';
import { ownRequestsQuery } from '@/services/api/own-requests';
import { CancelRequestSheet } from './cancel-request-sheet';
import { DropDaysSheet } from './drop-days-sheet';
import { OwnRequestCard, type RequestAction } from './own-request-card';

export function MyRequests(): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery(ownRequestsQuery);
  const [selection, setSelection] = useState<{ action: RequestAction; requestId: string } | null>(
    null,
  );
  const selectedRequest = query.data?.find(({ id }) => id === selection?.requestId);
  const closeSheet = (): void => setSelection(null);
  useMarkUpdatesSeen(query.isSuccess && !query.isFetching);

  return (
    <>
      <RequestList
        query={query}
        title={t('myRequests.title')}
        getHeading={(status) => t(`myRequests.groups.${status}`)}
        renderRequest={(request) => (
          <OwnRequestCard
            request={request}
            onAction={(action) => setSelection({ action, requestId: request.id })}
          />
        )}
        empty={
          <EmptyState
            subject="requests"
            title={t('myRequests.empty.title')}
            message={t('myRequests.empty.body')}
          >
            <Button
              icon="search"
              label={t('myRequests.empty.action')}
              onPress={() => router.navigate('/')}
            />
          </EmptyState>
        }
      />
      {selection?.action === 'cancel' && selectedRequest && (
        <CancelRequestSheet request={selectedRequest} onClose={closeSheet} />
      )}
      {selection?.action === 'dropDays' && selectedRequest && (
        <DropDaysSheet request={selectedRequest} onClose={closeSheet} />
      )}
      {selection?.action === 'safety' && selectedRequest?.route.driver && (
        <SafetySheet person={selectedRequest.route.driver} onClose={closeSheet} />
      )}
    </>
  );
}
