import type { Database } from '../../infrastructure/database/connection';

/** Accounts that never accepted the terms and have no session. */
export const listAbandonedAccounts = (
  db: Database,
  createdBefore: Date,
): Promise<{ id: string }[]> =>
  db
    .selectFrom('users')
    .leftJoin('sessions', 'sessions.userId', 'users.id')
    .select('users.id')
    .where('termsAcceptedAt', 'is', null)
    .where('isStaff', '=', false)
    .where('users.createdAt', '<', createdBefore)
    .where('sessions.id', 'is', null)
    .execute();
