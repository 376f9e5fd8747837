import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Member, MemberFilter } from '@tuleruta/contract/schemas/staff';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { pageNewestFirst, type Cursor } from '../../infrastructure/database/paging';
import { toPerson } from '../users/views';

export interface MemberQuery {
  id?: string;
  name?: string;
  filter?: MemberFilter;
  cursor?: Cursor;
}

const FILTERS: Record<MemberFilter, Expression<SqlBool>> = {
  all: sql`true`,
  reported: sql`users.id IN (SELECT subject_id FROM reports)`,
  suspended: sql`suspended_at IS NOT NULL`,
  pro: sql`is_pro`,
};

/** Matches each typed word as a prefix of a word of the name, ignoring case and accents. */
const matchesName = (typed: string): Expression<SqlBool> => sql`
  name_terms @@ regexp_replace(
    plainto_tsquery('simple', without_accents(${typed}))::text, '''( |$)', ''':*\\1', 'g'
  )::tsquery`;

export function listMembers(
  db: Database,
  { id, name, filter = 'all', cursor }: MemberQuery,
): Promise<Page<Member>> {
  let query = db
    .selectFrom('users')
    .selectAll()
    .select([
      sql<number>`(SELECT count(*)::int FROM reports WHERE subject_id = users.id)`.as(
        'reportsAgainst',
      ),
      sql<number>`(
        SELECT count(*)::int FROM routes
        WHERE driver_id = users.id AND status = 'active' AND deleted_at IS NULL
      )`.as('activeRoutes'),
    ])
    .where(FILTERS[filter]);
  if (id) query = query.where('id', '=', id);
  if (name) query = query.where(matchesName(name));
  return pageNewestFirst(query, ['createdAt', 'id'], cursor, (row) => ({
    ...toPerson(row),
    isStaff: row.isStaff,
    isPro: row.isPro,
    proExpiresAt: row.proExpiresAt?.toISOString() ?? null,
    suspended: row.suspendedAt !== null,
    ridesCompleted: row.ridesCompleted,
    activeRoutes: row.activeRoutes,
    reportsAgainst: row.reportsAgainst,
    createdAt: row.createdAt.toISOString(),
  }));
}
