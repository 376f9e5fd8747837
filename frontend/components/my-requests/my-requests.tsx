import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestList } from '@/components/requests/request-list';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { useMarkUpdatesSeen } from '@/hooks/my-requests/use-mark-updates-seen';
import { ownRequestsQuery } from '@/services/api/own-requests';
import { OwnRequestCard } from './own-request-card';
import { RequestActionSheet, type RequestAction } from './request-action-sheet';

export function MyRequests(): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery(ownRequestsQuery);
  const [selection, setSelection] = useState<{ action: RequestAction; requestId: string } | null>(
    null,
  );
  const selectedRequest = query.data?.find(({ id }) => id === selection?.requestId);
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
      {selection && selectedRequest && (
        <RequestActionSheet
          action={selection.action}
          request={selectedRequest}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
