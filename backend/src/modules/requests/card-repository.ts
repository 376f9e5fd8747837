// Requests with the related rows that the API response includes.

import type { ParsedInput } from '@tuleruta/contract/api';
import type { Page } from '@tuleruta/contract/schemas/fields';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../infrastructure/database/connection';
import { newestFirst } from '../../infrastructure/database/paging';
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

export function pageRequestCards(
  db: Database,
  userId: string,
  { as: role, routeId, status, cursor }: RequestFilter,
  now: Date,
): Promise<Page<RequestCardRow>> {
  let query = selectRequestCards(db, now).where(`${role}Id`, '=', userId);
  if (routeId) query = query.where('routeId', '=', routeId);
  if (status) query = query.where('seatRequests.status', 'in', STATUSES_BY_FILTER[status]);
  return newestFirst(query, ['seatRequests.createdAt', 'seatRequests.id'], cursor, (row) => row);
}
