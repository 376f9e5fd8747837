import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { InactiveRouteBadge } from '@/components/requests/inactive-route-badge';
import { RequestStatusBadge } from '@/components/requests/request-status-badge';
import { RouteSummary } from '@/components/routes/route-summary';
import { Icon } from '@/components/shared/icon';
import { Column, Row } from '@/components/shared/layout';
import { Touchable } from '@/components/shared/touchable';

/** The status and route of a request. Opens the route unless it was deleted. */
export function RequestedRoute({ request }: { request: SeatRequest }): ReactNode {
  const { route } = request;

  const summary = (
    <Column gap="md">
      <Row>
        <Row wrap grow>
          <RequestStatusBadge status={request.status} />
          <InactiveRouteBadge route={route} />
        </Row>
        {!route.deleted && <Icon name="chevron-forward" size={18} color="muted" />}
      </Row>
      <RouteSummary route={route} days={request.days} />
    </Column>
  );

  if (route.deleted) return summary;
  return <Touchable onPress={() => router.navigate(`/route/${route.id}`)}>{summary}</Touchable>;
}
