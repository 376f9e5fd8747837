import { REPORT_CONTEXT_MESSAGES } from '@tuleruta/contract/limits';
import type { Evidence } from '@tuleruta/contract/schemas/staff';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { Reports } from '../../infrastructure/database/schema';

type ReportRow = Selectable<Reports>;
type ReportText = Pick<ReportRow, 'id' | 'details' | 'outcome'>;

export interface Parties {
  reporterId: string;
  subjectId: string;
}

export const findReport = (db: Database, id: string): Promise<ReportRow | undefined> =>
  db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();

export const findReportByClientId = (
  db: Database,
  reporterId: string,
  clientId: string,
): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('reports')
    .select('id')
    .where('reporterId', '=', reporterId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();

export const insertReport = (db: Database, report: Insertable<Reports>): Promise<{ id: string }> =>
  db.insertInto('reports').values(report).returning('id').executeTakeFirstOrThrow();

/** Returns undefined if the report was already closed. */
export const markClosed = (
  db: Database,
  id: string,
  closing: Pick<ReportRow, 'outcome' | 'closedAt'>,
): Promise<Pick<ReportRow, 'subjectId'> | undefined> =>
  db
    .updateTable('reports')
    .set(closing)
    .where('id', '=', id)
    .where('closedAt', 'is', null)
    .returning('subjectId')
    .executeTakeFirst();

export const findReportTexts = (db: Database, userId: string): Promise<ReportText[]> =>
  db
    .selectFrom('reports')
    .select(['id', 'details', 'outcome'])
    .where(({ or }) => or({ reporterId: userId, subjectId: userId }))
    .execute();

export async function updateReportText(db: Database, { id, ...text }: ReportText): Promise<void> {
  await db.updateTable('reports').set(text).where('id', '=', id).execute();
}

export const copyRoute = (
  db: Database,
  id: string,
  { subjectId }: Parties,
): Promise<Evidence['route']> =>
  db
    .selectFrom('routes')
    .select(['originLabel', 'destLabel', 'notes'])
    .where('id', '=', id)
    .where('driverId', '=', subjectId)
    .executeTakeFirst();

/**
 * Returns message `id` and its sender's preceding ones, oldest first, or undefined unless
 * `subjectId` sent it to `reporterId`.
 */
export async function copyMessages(
  db: Database,
  id: string,
  { reporterId, subjectId }: Parties,
): Promise<Evidence['messages']> {
  const messages = await db
    .selectFrom('messages as reported')
    .innerJoin('conversations', 'conversations.id', 'reported.conversationId')
    .innerJoin('messages', 'messages.conversationId', 'reported.conversationId')
    .select(['messages.body', 'messages.sentAt'])
    .where('reported.id', '=', id)
    .where('reported.senderId', '=', subjectId)
    .where(({ or }) => or({ driverId: reporterId, riderId: reporterId }))
    .where('messages.senderId', '=', subjectId)
    .whereRef('messages.seq', '<=', 'reported.seq')
    .orderBy('messages.seq', 'desc')
    .limit(REPORT_CONTEXT_MESSAGES + 1)
    .execute();
  if (messages.length === 0) return undefined;
  return messages.reverse().map(({ body, sentAt }) => ({ body, sentAt: sentAt.toISOString() }));
}

/** A rider writes a request's note and its reason for cancelling; a driver, any other reason. */
export async function copyRequestNote(
  db: Database,
  { reporterId, subjectId }: Parties,
): Promise<string | undefined> {
  const request = await db
    .selectFrom('seatRequests as request')
    .innerJoin('routes', 'routes.id', 'request.routeId')
    .select(['riderId', 'note', 'declineReason', 'request.status'])
    .where('riderId', 'in', [reporterId, subjectId])
    .where('routes.driverId', 'in', [reporterId, subjectId])
    .orderBy('request.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!request) return undefined;
  const isRider = request.riderId === subjectId;
  const wroteReason = isRider === (request.status === 'cancelled');
  return (
    [isRider && request.note, wroteReason && request.declineReason].filter(Boolean).join('\n') ||
    undefined
  );
}
