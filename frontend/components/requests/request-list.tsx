import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { RequestStatus } from '@tuleruta/contract/schemas/routes';
import { Fragment, type ReactNode } from 'react';
import { AppText } from '@/components/shared/app-text';
import { PagedList } from '@/components/shared/paged-list';
import { RoleHero } from '@/components/tabs/role-hero';
import { groupRequestsByStatus, type RequestListRow } from '@/utils/request-status';

interface RequestListProps {
  query: UseInfiniteQueryResult<SeatRequest[]>;
  title: string;
  getHeading: (status: RequestStatus) => string;
  renderRequest: (request: SeatRequest) => ReactNode;
  empty: ReactNode;
}

/** The Requests tab of either role, grouped by status. */
export function RequestList({
  query,
  title,
  getHeading,
  renderRequest,
  empty,
}: RequestListProps): ReactNode {
  function renderRow(row: RequestListRow): ReactNode {
    // Without the key, a recycled row would keep the focus on its button, now for another request.
    if (row.type === 'request')
      return <Fragment key={row.key}>{renderRequest(row.request)}</Fragment>;
    return (
      <AppText role="heading" variant="section">
        {getHeading(row.status)}
      </AppText>
    );
  }

  return (
    <PagedList
      query={query}
      items={query.data && groupRequestsByStatus(query.data)}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      hero={<RoleHero title={title} />}
      empty={empty}
    />
  );
}
