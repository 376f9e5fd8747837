import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { resolveBackendPath } from '../paths';
import { openPool } from './connection';

const MIGRATIONS_DIRECTORY = resolveBackendPath('db', 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const toMigration = (file: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(path.join(MIGRATIONS_DIRECTORY, file), 'utf8')).execute(db);
    },
  });
  const files = (await readdir(MIGRATIONS_DIRECTORY)).filter((file) => file.endsWith('.sql'));
  return Object.fromEntries(files.map((file) => [path.parse(file).name, toMigration(file)]));
}

/** An advisory lock serializes processes that start at the same time. */
export async function migrate(url: string): Promise<void> {
  const pool = openPool(url);
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    await db.transaction().execute(async (transaction) => {
      await sql`SELECT pg_advisory_xact_lock(hashtext('tuleruta migrations'))`.execute(transaction);
      await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
      const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
      if (error) throw error;
    });
  } finally {
    await db.destroy();
  }
}
