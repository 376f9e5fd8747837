import type { Context } from '@tuleruta/backend/infrastructure/context';
import { openPool } from '@tuleruta/backend/infrastructure/database/connection';
import { deleteAccount } from '@tuleruta/backend/modules/account/service';
import { startDevServer } from '../dev-server';
import { seedDemoCity } from './city';

const FIND_MARKER = `SELECT FROM pg_tables WHERE schemaname = 'dev' AND tablename = 'demo_city'`;
const CREATE_MARKER = 'CREATE TABLE dev.demo_city ()';

/** Cleans up after a run that was interrupted while seeding. */
async function deleteDemoAccounts(context: Context): Promise<void> {
  const users = await context.db
    .selectFrom('users')
    .select('id')
    .where('email', 'like', '%@tuleruta.example')
    .execute();
  for (const { id } of users) await deleteAccount(context, id);
}

/**
 * Seeds the demo city up to `now`, unless `databaseUrl` already has it. Seeding moves the clock, so
 * it uses a temporary server that no app is connected to.
 */
export async function installDemoCity(databaseUrl: string, now: Date): Promise<void> {
  const pool = openPool(databaseUrl);
  const { rowCount } = await pool.query(FIND_MARKER).finally(() => pool.end());
  if (rowCount === 1) return;

  console.log('Adding the demo city. This happens once.');
  const server = await startDevServer({ databaseUrl });
  try {
    server.clock.set(now);
    await deleteDemoAccounts(server.context);
    await seedDemoCity(server);
    await server.context.pool.query(CREATE_MARKER);
  } finally {
    await server.stop();
  }
}
