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

/** The one that lasts longest, or else the last to have ended. */
export const findCurrent = (db: Database, userId: string): Promise<SubscriptionRow | undefined> =>
  db
    .selectFrom('subscriptions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy((row) => row('status', '=', 'expired'))
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();

/** Gives nothing when the store transaction is another account's. */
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

/** Takes one subscription that is due a check, putting its next check off in case this one fails. */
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
