import type { Database } from '../../infrastructure/database/connection';

/** Returns one account that never accepted the terms and has no session. */
export const findAbandonedAccount = (
  db: Database,
  createdBefore: Date,
): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('users')
    .leftJoin('sessions', 'sessions.userId', 'users.id')
    .select('users.id')
    .where('termsAcceptedAt', 'is', null)
    .where('isStaff', '=', false)
    .where('users.createdAt', '<', createdBefore)
    .where('sessions.id', 'is', null)
    .limit(1)
    .executeTakeFirst();
