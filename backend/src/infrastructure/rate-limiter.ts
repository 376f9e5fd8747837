import { MINUTE_MS, addMilliseconds } from '@tuleruta/contract/calendar';
import type pg from 'pg';
import type { Context } from './context';
import { hashWithKey } from './hashing';
import { refuse } from './refusal';
import type { Sweep } from './scheduler';
import type { Clock, RateLimiter } from './services';

const COUNT_CALL = `
  INSERT INTO rate_windows AS current (key, calls, ends_at) VALUES ($1, 1, $3)
  ON CONFLICT (key) DO UPDATE SET
    calls = CASE WHEN current.ends_at > $2 THEN current.calls + 1 ELSE 1 END,
    ends_at = CASE WHEN current.ends_at > $2 THEN current.ends_at ELSE $3 END
  RETURNING calls`;

export const createPostgresRateLimiter = (pool: pg.Pool, clock: Clock): RateLimiter => ({
  async tryConsume(key, limit) {
    const now = clock.now();
    const { rows } = await pool.query<{ calls: number }>({
      name: 'count call',
      text: COUNT_CALL,
      values: [key, now, addMilliseconds(now, limit.minutes * MINUTE_MS)],
    });
    return rows.every(({ calls }) => calls <= limit.calls);
  },
});

/** Counts one `action` of a user, or else of an IP address, and refuses it past `limit`. */
export async function enforceRateLimit(
  { rateLimiter, settings }: Context,
  caller: { userId: string } | { ip: string },
  action: string,
  limit: { calls: number; minutes: number },
): Promise<void> {
  const callerKey = 'userId' in caller ? caller.userId : hashWithKey(settings, caller.ip);
  if (!(await rateLimiter.tryConsume(`${callerKey} ${action}`, limit))) refuse('RATE_LIMITED');
}

export const deleteEndedRateWindows: Sweep = {
  name: 'delete ended rate windows',
  everySeconds: 600,
  async run({ db, clock }) {
    await db.deleteFrom('rateWindows').where('endsAt', '<', clock.now()).execute();
  },
};
