// Reads requests as the API returns them: two queries, whatever the row count.

import assert from 'node:assert';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { Context } from '../../infrastructure/context';
import type { UnitOfWork } from '../../infrastructure/transaction';
import { getRequestCard, pageRequestCards, type RequestFilter } from './card-repository';
import { findRouteViews } from './route-repository';
import { toSeatRequest } from './views';

export async function getSeatRequest({ db, now }: UnitOfWork, id: string): Promise<SeatRequest> {
  const row = await getRequestCard(db, id, now);
  const [route] = await findRouteViews(db, [row.routeId]);
  assert(route, `Route ${row.routeId} of request ${id} does not exist`);
  return toSeatRequest(row, route);
}

export async function listSeatRequests(
  { db, clock }: Context,
  userId: string,
  filter: RequestFilter,
): Promise<Page<SeatRequest>> {
  const page = await pageRequestCards(db, userId, filter, clock.now());
  const routes = await findRouteViews(
    db,
    page.items.map(({ routeId }) => routeId),
  );
  const items = page.items.map((row) => {
    const route = routes.find(({ id }) => id === row.routeId);
    assert(route, `Route ${row.routeId} of request ${row.id} does not exist`);
    return toSeatRequest(row, route);
  });
  return { ...page, items };
}
