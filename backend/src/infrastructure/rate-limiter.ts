import { MINUTE_MS, shifted } from '@tuleruta/contract/calendar';
import type pg from 'pg';
import type { Sweep } from './scheduler';
import type { Clock, RateLimiter } from './services';

const COUNT_CALL = `
  INSERT INTO rate_windows AS current (key, calls, ends_at) VALUES ($1, 1, $3)
  ON CONFLICT (key) DO UPDATE SET
    calls = CASE WHEN current.ends_at > $2 THEN current.calls + 1 ELSE 1 END,
    ends_at = CASE WHEN current.ends_at > $2 THEN current.ends_at ELSE $3 END
  RETURNING calls`;

export const postgresRateLimiter = (pool: pg.Pool, clock: Clock): RateLimiter => ({
  async allows(key, limit) {
    const now = clock.now();
    const { rows } = await pool.query<{ calls: number }>({
      name: 'count call',
      text: COUNT_CALL,
      values: [key, now, shifted(now, limit.minutes * MINUTE_MS)],
    });
    return rows.every(({ calls }) => calls <= limit.calls);
  },
});

export const dropEndedRateWindows: Sweep = {
  name: 'drop ended rate windows',
  everySeconds: 600,
  async run({ db, clock }) {
    await db.deleteFrom('rateWindows').where('endsAt', '<', clock.now()).execute();
  },
};
