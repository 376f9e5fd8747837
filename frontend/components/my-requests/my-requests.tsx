import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { PagedList } from '@/components/shared/paged-list';
import { RoleHero } from '@/components/tabs/role-hero';
import { useMarkUpdatesSeen } from '@/hooks/my-requests/use-mark-updates-seen';
import { ownRequestsQuery } from '@/services/api/own-requests';
import { groupRequestsByStatus, type RequestListRow } from '@/utils/request-status';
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

  function renderRow(row: RequestListRow): ReactNode {
    if (row.type === 'heading') {
      return (
        <AppText role="heading" variant="section">
          {t(`myRequests.groups.${row.status}`)}
        </AppText>
      );
    }
    return (
      <OwnRequestCard
        request={row.request}
        onAction={(action) => setSelection({ action, requestId: row.request.id })}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        items={query.data && groupRequestsByStatus(query.data)}
        getKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        hero={<RoleHero title={t('myRequests.title')} />}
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
