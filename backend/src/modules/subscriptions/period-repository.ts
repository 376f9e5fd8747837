import type {
  Expression,
  ExpressionBuilder,
  Insertable,
  Selectable,
  SqlBool,
  Updateable,
} from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { DB, ProPeriods, SubscriptionStatus } from '../../infrastructure/database/schema';

export type PeriodRow = Selectable<ProPeriods>;

/** Ordered by `endsAt`, descending. */
export const listPeriods = (db: Database, userId: string): Promise<PeriodRow[]> =>
  db
    .selectFrom('proPeriods')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('endsAt', 'desc')
    .execute();

export async function insertPeriod(db: Database, period: Insertable<ProPeriods>): Promise<void> {
  await db.insertInto('proPeriods').values(period).execute();
}

export async function updatePeriod(
  db: Database,
  id: string,
  changes: Updateable<ProPeriods>,
): Promise<void> {
  await db.updateTable('proPeriods').set(changes).where('id', '=', id).execute();
}

const hasNoSubscription =
  (statuses: SubscriptionStatus[]) =>
  ({ not, exists, selectFrom }: ExpressionBuilder<DB, 'users'>): Expression<SqlBool> =>
    not(
      exists(
        selectFrom('subscriptions')
          .select('subscriptions.userId')
          .whereRef('subscriptions.userId', '=', 'users.id')
          .where('subscriptions.status', 'in', statuses),
      ),
    );

/** Omits users whose subscription the store has not yet confirmed as expired. */
export const listExpiredProUsers = (db: Database, now: Date): Promise<{ id: string }[]> =>
  db
    .selectFrom('users')
    .select('id')
    .where('isPro', '=', true)
    .where('proExpiresAt', '<=', now)
    .where(hasNoSubscription(['active', 'grace', 'cancelled']))
    .execute();

/** Users whose Pro expires by `cutoff`, with no renewing subscription and no warning yet. */
export const listUsersToWarn = (db: Database, cutoff: Date): Promise<{ id: string }[]> =>
  db
    .selectFrom('users')
    .where('isPro', '=', true)
    .where('proExpiresAt', '<=', cutoff)
    .where(hasNoSubscription(['active']))
    .leftJoin('proPeriods', (join) =>
      join.onRef('proPeriods.userId', '=', 'users.id').onRef('announcedEnd', '=', 'proExpiresAt'),
    )
    .where('proPeriods.id', 'is', null)
    .select('users.id')
    .execute();
