// The public history by which riders choose a driver, and drivers a rider.

import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import type { TrackRecord } from '@tuleruta/contract/schemas/users';
import { sql, type RawBuilder } from 'kysely';

const LATE_CANCELLATION_WINDOW_DAYS = 90;

export type TrackRecordRow = Omit<TrackRecord, 'memberSince'> & { createdAt: string };

/** A column for a query that joins `users`. */
export function selectTrackRecord(now: Date): RawBuilder<TrackRecordRow> {
  const windowStart = addDays(toStocktonDate(now), -LATE_CANCELLATION_WINDOW_DAYS);
  return sql`json_build_object(
    'createdAt', users.created_at,
    'ridesCompleted', users.rides_completed,
    'lateCancellations', (
      SELECT count(DISTINCT date) FROM skips
      WHERE skips.user_id = users.id AND late AND date > ${windowStart}))`;
}

export const toTrackRecord = ({ createdAt, ...counts }: TrackRecordRow): TrackRecord => ({
  memberSince: toStocktonDate(new Date(createdAt)),
  ...counts,
});
