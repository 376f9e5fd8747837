import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { resolveBackendPath } from '../paths';
import { openPool } from './connection';

const FOLDER = resolveBackendPath('db', 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const fromFile = (file: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(path.join(FOLDER, file), 'utf8')).execute(db);
    },
  });
  const files = (await readdir(FOLDER)).filter((file) => file.endsWith('.sql'));
  return Object.fromEntries(files.map((file) => [path.parse(file).name, fromFile(file)]));
}

/** Processes that start together take turns. */
export async function migrate(url: string): Promise<void> {
  const pool = openPool(url);
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    await db.transaction().execute(async (turn) => {
      await sql`SELECT pg_advisory_xact_lock(hashtext('tuleruta migrations'))`.execute(turn);
      await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
      const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
      if (error) throw error;
    });
  } finally {
    await db.destroy();
  }
}
