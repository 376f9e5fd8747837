import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { Subscriptions } from '../../infrastructure/database/schema';

export type SubscriptionRow = Selectable<Subscriptions>;

export const findByTransaction = (db: Database, id: string): Promise<SubscriptionRow | undefined> =>
  db
    .selectFrom('subscriptions')
    .selectAll()
    .where('storeTransactionId', '=', id)
    .executeTakeFirst();

/** The unexpired subscription with the latest `expiresAt`, or else the latest expired one. */
export const findCurrentSubscription = (
  db: Database,
  userId: string,
): Promise<SubscriptionRow | undefined> =>
  db
    .selectFrom('subscriptions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy((row) => row('status', '=', 'expired'))
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();

/** Returns undefined if the store transaction belongs to another user. */
export const saveSubscription = (
  db: Database,
  row: SubscriptionRow,
): Promise<SubscriptionRow | undefined> =>
  db
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('storeTransactionId')
        .doUpdateSet(row)
        .where('subscriptions.userId', '=', row.userId),
    )
    .returningAll()
    .executeTakeFirst();

/** Claims one due subscription by moving its `checkAt` to `retryAt`, in case the check fails. */
export const claimDueCheck = (
  db: Database,
  now: Date,
  retryAt: Date,
): Promise<SubscriptionRow | undefined> =>
  db
    .updateTable('subscriptions')
    .set({ checkAt: retryAt })
    .where('storeTransactionId', '=', (query) =>
      query
        .selectFrom('subscriptions')
        .select('storeTransactionId')
        .where('checkAt', '<=', now)
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .returningAll()
    .executeTakeFirst();
