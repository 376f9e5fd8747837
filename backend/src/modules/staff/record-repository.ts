// The report queue and the audit log of staff actions.

import type { ParsedInput } from '@tuleruta/contract/api';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Evidence, Report, StaffAction } from '@tuleruta/contract/schemas/staff';
import type { Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { pageNewestFirst } from '../../infrastructure/database/paging';
import type { StaffActions } from '../../infrastructure/database/schema';
import { selectPerson } from '../users/repository';
import { toPerson } from '../users/views';

export type NewAction = Insertable<StaffActions>;

export function listReports(
  db: Database,
  { status, userId, cursor }: ParsedInput<'GET /api/staff/reports'>['query'],
): Promise<Page<Report>> {
  let query = db
    .selectFrom('reports')
    .leftJoin('users', 'users.id', 'reports.subjectId')
    .selectAll('reports')
    .select([
      'suspendedAt',
      selectPerson('reporterId').as('reporter'),
      selectPerson('subjectId').as('subject'),
    ]);
  if (status) query = query.where('closedAt', status === 'open' ? 'is' : 'is not', null);
  if (userId) query = query.where('subjectId', '=', userId);
  return pageNewestFirst(query, ['reports.createdAt', 'reports.id'], cursor, (row) => ({
    id: row.id,
    reason: row.reason,
    details: row.details,
    evidence: row.evidence as Evidence,
    reporter: row.reporter && toPerson(row.reporter),
    subject: row.subject && toPerson(row.subject),
    subjectSuspended: row.suspendedAt !== null,
    outcome: row.outcome,
    createdAt: row.createdAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  }));
}

export async function insertAction(db: Database, action: NewAction): Promise<void> {
  await db.insertInto('staffActions').values(action).execute();
}

export const findNotesAbout = (
  db: Database,
  subjectId: string,
): Promise<{ id: string; note: string }[]> =>
  db.selectFrom('staffActions').select(['id', 'note']).where('subjectId', '=', subjectId).execute();

export async function updateNote(db: Database, id: string, note: string): Promise<void> {
  await db.updateTable('staffActions').set({ note }).where('id', '=', id).execute();
}

export function listActions(
  db: Database,
  { userId, cursor }: ParsedInput<'GET /api/staff/actions'>['query'],
): Promise<Page<StaffAction>> {
  const all = db
    .selectFrom('staffActions')
    .select(['id', 'kind', 'note', 'until', 'createdAt'])
    .select([selectPerson('staffId').as('staff'), selectPerson('subjectId').as('subject')]);
  const query = userId ? all.where('subjectId', '=', userId) : all;
  return pageNewestFirst(query, ['createdAt', 'id'], cursor, (row) => ({
    ...row,
    staff: row.staff && toPerson(row.staff),
    subject: row.subject && toPerson(row.subject),
    createdAt: row.createdAt.toISOString(),
  }));
}
