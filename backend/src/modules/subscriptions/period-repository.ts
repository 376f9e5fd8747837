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

/** The last to end comes first. */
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

/** Leaves out those whose store has yet to confirm the end. */
export const listLapsed = (db: Database, now: Date): Promise<{ id: string }[]> =>
  db
    .selectFrom('users')
    .select('id')
    .where('isPro', '=', true)
    .where('proExpiresAt', '<=', now)
    .where(hasNoSubscription(['active', 'grace', 'cancelled']))
    .execute();

/** Those whose Pro ends by then, with nothing set to renew it, and who haven't been told. */
export const listUnwarned = (db: Database, by: Date): Promise<{ id: string }[]> =>
  db
    .selectFrom('users')
    .where('isPro', '=', true)
    .where('proExpiresAt', '<=', by)
    .where(hasNoSubscription(['active']))
    .leftJoin('proPeriods', (join) =>
      join.onRef('proPeriods.userId', '=', 'users.id').onRef('announcedEnd', '=', 'proExpiresAt'),
    )
    .where('proPeriods.id', 'is', null)
    .select('users.id')
    .execute();
