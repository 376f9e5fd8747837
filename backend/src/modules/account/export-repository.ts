import type { Database } from '../../infrastructure/database/connection';

type SectionQuery = (db: Database, userId: string) => { execute(): Promise<object[]> };

// Omits `routeSnapshot`, which would reveal a block.
const REQUEST_COLUMNS = [
  'id',
  'routeId',
  'days',
  'status',
  'declineReason',
  'pickupPlace',
  'pickupTime',
  'createdAt',
  'decidedAt',
] as const;

// Columns are listed wherever a table also holds a credential or another user's data.
const SECTION_QUERIES: Record<string, SectionQuery> = {
  sessions: (db, userId) =>
    db
      .selectFrom('sessions')
      .select(['createdAt', 'lastUsedAt', 'pushToken'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
  routes: (db, userId) =>
    db.selectFrom('routes').selectAll().where('driverId', '=', userId).orderBy('createdAt'),
  requestsSent: (db, userId) =>
    db
      .selectFrom('seatRequests')
      .select([...REQUEST_COLUMNS, 'note'])
      .where('riderId', '=', userId)
      .orderBy('createdAt'),
  requestsReceived: (db, userId) =>
    db
      .selectFrom('seatRequests')
      .select(REQUEST_COLUMNS)
      .where('routeId', 'in', db.selectFrom('routes').select('id').where('driverId', '=', userId))
      .orderBy('createdAt'),
  conversations: (db, userId) =>
    db
      .selectFrom('conversations')
      .select(['id', 'routeId', 'driverId', 'riderId', 'lastMessageAt'])
      .where(({ or }) => or({ driverId: userId, riderId: userId }))
      .orderBy('lastMessageAt'),
  messagesSent: (db, userId) =>
    db
      .selectFrom('messages')
      .select(['id', 'conversationId', 'body', 'sentAt'])
      .where('senderId', '=', userId)
      .orderBy('sentAt'),
  completions: (db, userId) =>
    db
      .selectFrom('rideCompletions')
      .select(['id', 'routeId', 'driverId', 'riderId', 'date', 'pointsAwarded'])
      .where(({ or }) => or({ driverId: userId, riderId: userId }))
      .orderBy('date'),
  skips: (db, userId) =>
    db.selectFrom('skips').selectAll().where('userId', '=', userId).orderBy('date'),
  skipAcknowledgements: (db, userId) =>
    db
      .selectFrom('skipAcknowledgements')
      .select(['routeId', 'date'])
      .where('riderId', '=', userId)
      .orderBy('date'),
  alerts: (db, userId) =>
    db.selectFrom('alerts').selectAll().where('userId', '=', userId).orderBy('createdAt'),
  notices: (db, userId) =>
    db
      .selectFrom('notices')
      .select(['kind', 'role', 'routeId', 'requestId', 'details', 'createdAt', 'seenAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
  subscriptions: (db, userId) =>
    db
      .selectFrom('subscriptions')
      .select(['storeTransactionId', 'plan', 'status', 'expiresAt'])
      .where('userId', '=', userId)
      .orderBy('expiresAt'),
  proPeriods: (db, userId) =>
    db
      .selectFrom('proPeriods')
      .select(['source', 'startsAt', 'endsAt'])
      .where('userId', '=', userId)
      .orderBy('startsAt'),
  blocks: (db, userId) =>
    db
      .selectFrom('blocks')
      .select(['blockedId', 'createdAt'])
      .where('blockerId', '=', userId)
      .orderBy('createdAt'),
  reportsFiled: (db, userId) =>
    db
      .selectFrom('reports')
      .select(['id', 'subjectId', 'reason', 'details', 'createdAt', 'closedAt'])
      .where('reporterId', '=', userId)
      .orderBy('createdAt'),
};

/** Returns the rows that belong to `userId`, keyed by the name of their export section. */
export async function listUserRecords(
  db: Database,
  userId: string,
): Promise<Record<string, object[]>> {
  const sections: Record<string, object[]> = {};
  for (const [name, buildQuery] of Object.entries(SECTION_QUERIES)) {
    sections[name] = await buildQuery(db, userId).execute();
  }
  return sections;
}
