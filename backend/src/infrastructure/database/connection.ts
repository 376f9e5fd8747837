import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DB } from './schema';

export type Database = Kysely<DB>;

const CONNECT_TIMEOUT_MS = 5000;

// A date is a day in Stockton, not an instant in the server's zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

export function openPool(url: string, config: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // Every query here is short, and compiling one would take longer than running it.
    options: '-c jit=off',
    ...config,
  });
  // A lost connection also fails the query that was using it, which is where it is reported.
  const ignore = (): void => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export const openDatabase = (pool: pg.Pool): Database =>
  new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });

const OUTAGE_CODE = /^(08|53|57P)|^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
// The driver gives these no code.
const OUTAGE_MESSAGE = /^Connection terminated|trying to connect|not queryable/;

export const isOutage = (error: Error & { code?: unknown; severity?: unknown }): boolean =>
  // FATAL ends or refuses the connection, as for a database that is closed for maintenance.
  error.severity === 'FATAL' ||
  OUTAGE_CODE.test(String(error.code)) ||
  OUTAGE_MESSAGE.test(error.message);
