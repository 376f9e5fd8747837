// A stand-in for an app store. Its purchases are kept in a schema of their own, to survive a restart.

import { randomUUID } from 'node:crypto';
import { openPool } from '@tuleruta/backend/infrastructure/database/connection';
import { refuse } from '@tuleruta/backend/infrastructure/refusal';
import type {
  Clock,
  ReceiptVerifier,
  VerifiedReceipt,
} from '@tuleruta/backend/infrastructure/services';
import { DAY_MS, addMilliseconds } from '@tuleruta/contract/calendar';
import type { Plan } from '@tuleruta/contract/schemas/subscriptions';
import { DateTime } from 'luxon';
import type pg from 'pg';

export const STORE_EVENTS = ['cancel', 'grace', 'expire', 'refund'] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

const GRACE_MS = 7 * DAY_MS;

const getPeriodEnd = (start: Date, plan: Plan): Date =>
  DateTime.fromJSDate(start, { zone: 'utc' })
    .plus({ months: plan === 'yearly' ? 12 : 1 })
    .toJSDate();

export class LocalStore implements ReceiptVerifier {
  private readonly pool: pg.Pool;

  constructor(
    databaseUrl: string,
    private readonly clock: Clock,
  ) {
    this.pool = openPool(databaseUrl, { max: 2 });
  }

  async start(): Promise<void> {
    await this.pool.query(`
      SELECT pg_advisory_xact_lock(hashtext('dev store'));
      CREATE SCHEMA IF NOT EXISTS dev;
      CREATE TABLE IF NOT EXISTS dev.purchases (
        receipt text PRIMARY KEY, plan text, status text, expires_at timestamptz
      )`);
  }

  stop(): Promise<void> {
    return this.pool.end();
  }

  async purchase(plan: Plan): Promise<string> {
    const receipt = `local-${randomUUID()}`;
    const values = [receipt, plan, getPeriodEnd(this.clock.now(), plan)];
    await this.pool.query(`INSERT INTO dev.purchases VALUES ($1, $2, 'active', $3)`, values);
    return receipt;
  }

  async verify(receipt: string): Promise<VerifiedReceipt | null> {
    const { rows } = await this.pool.query<VerifiedReceipt>(
      `SELECT md5(receipt) AS "storeTransactionId", plan, status, expires_at AS "expiresAt"
       FROM dev.purchases WHERE receipt = $1`,
      [receipt],
    );
    const [purchase] = rows;
    if (!purchase) return null;
    const now = this.clock.now();
    while (purchase.status === 'active' && purchase.expiresAt <= now) {
      purchase.expiresAt = getPeriodEnd(purchase.expiresAt, purchase.plan);
    }
    return purchase.expiresAt <= now ? { ...purchase, status: 'expired' } : purchase;
  }

  async apply(receipt: string, event: StoreEvent): Promise<void> {
    const { expiresAt } = (await this.verify(receipt)) ?? refuse('NOT_FOUND');
    const outcomes: Record<StoreEvent, [VerifiedReceipt['status'], Date]> = {
      cancel: ['cancelled', expiresAt],
      grace: ['grace', addMilliseconds(expiresAt, GRACE_MS)],
      expire: ['expired', this.clock.now()],
      refund: ['expired', this.clock.now()],
    };
    await this.pool.query(
      'UPDATE dev.purchases SET status = $2, expires_at = $3 WHERE receipt = $1',
      [receipt, ...outcomes[event]],
    );
  }
}
