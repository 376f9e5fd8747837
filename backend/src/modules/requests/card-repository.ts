// Requests with the related rows that the API response includes.

import type { ParsedInput } from '@tuleruta/contract/api';
import { PAGE_SIZE } from '@tuleruta/contract/limits';
import type { Page } from '@tuleruta/contract/schemas/fields';
import { requestStatus } from '@tuleruta/contract/schemas/routes';
import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import * as z from 'zod';
import type { Database } from '../../infrastructure/database/connection';
import {
  pageNewestFirst,
  readCursor,
  timeAndIdCursor,
  toPage,
  type Cursor,
} from '../../infrastructure/database/paging';
import type { PersonRow } from '../users/repository';
import { selectRequests, type RequestQuery, type RequestRow } from './repository';
import { CLOSED_STATUSES, OPEN_STATUSES } from './rules';
import { selectTrackRecord, type TrackRecordRow } from './track-record';

export type RequestFilter = ParsedInput<'GET /api/requests'>['query'];

export interface RequestCardRow extends RequestRow {
  rider: (PersonRow & { record: TrackRecordRow }) | null;
  conversationId: string | null;
  isBlocked: boolean;
}

const STATUSES_BY_FILTER = {
  pending: ['pending'],
  accepted: ['accepted'],
  open: OPEN_STATUSES,
  closed: CLOSED_STATUSES,
} as const;

const selectRequestCards = (db: Database, now: Date): RequestQuery<RequestCardRow> =>
  selectRequests(db).select(({ selectFrom }) => [
    jsonObjectFrom(
      selectFrom('users')
        .select(['users.id', 'displayName', 'photoId', selectTrackRecord(now).as('record')])
        .whereRef('users.id', '=', 'seatRequests.riderId'),
    ).as('rider'),
    selectFrom('conversations')
      .select('conversations.id')
      .whereRef('conversations.routeId', '=', 'seatRequests.routeId')
      .whereRef('conversations.riderId', '=', 'seatRequests.riderId')
      .as('conversationId'),
    sql<boolean>`route_snapshot IS NOT NULL AND EXISTS (
      SELECT FROM blocked_pairs
      WHERE user_id = seat_requests.rider_id AND other_id = routes.driver_id)`.as('isBlocked'),
  ]);

export const getRequestCard = (db: Database, id: string, now: Date): Promise<RequestCardRow> =>
  selectRequestCards(db, now).where('seatRequests.id', '=', id).executeTakeFirstOrThrow();

const statusCursor = z.tuple([requestStatus, timeAndIdCursor]);

const getStatusRank = (status: unknown): RawBuilder<number> =>
  sql`array_position(${requestStatus.options}::text[], ${status}::text)`;

/** Groups by status in the order of `requestStatus`, newest first within each group. */
async function pageByStatus(
  query: RequestQuery<RequestCardRow>,
  cursor: Cursor,
): Promise<Page<RequestCardRow>> {
  const rank = getStatusRank(sql.ref('seatRequests.status'));
  const after = readCursor(cursor, statusCursor);
  let remainder = query;
  if (after) {
    const [status, [createdAt, id]] = after;
    remainder = query.where(sql<boolean>`(${rank} > ${getStatusRank(status)}
      OR (seat_requests.status = ${status}
        AND (seat_requests.created_at, seat_requests.id) < (${createdAt}, ${id})))`);
  }
  const rows = await remainder
    .orderBy(rank)
    .orderBy('seatRequests.createdAt', 'desc')
    .orderBy('seatRequests.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, (row) => [row.status, [row.createdAt, row.id]]);
}

export function pageRequestCards(
  db: Database,
  userId: string,
  { as: role, routeId, status, order, cursor }: RequestFilter,
  now: Date,
): Promise<Page<RequestCardRow>> {
  let query = selectRequestCards(db, now).where(`${role}Id`, '=', userId);
  if (routeId) query = query.where('routeId', '=', routeId);
  if (status) query = query.where('seatRequests.status', 'in', STATUSES_BY_FILTER[status]);
  if (order === 'status') return pageByStatus(query, cursor);
  return pageNewestFirst(
    query,
    ['seatRequests.createdAt', 'seatRequests.id'],
    cursor,
    (row) => row,
  );
}
