// Dev, tests and benchmarks make their own databases on the server at DATABASE_URL.

import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { isDatabaseRefusal } from '@tuleruta/backend/infrastructure/program';
import pg from 'pg';

export interface DatabaseHandle {
  url: string;
  /** Drops a temporary database, and leaves a named one. */
  release(): Promise<void>;
}

export const getServerUrl = (): string =>
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@127.0.0.1:5432/postgres`;

function getDatabaseUrl(name: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function queryServer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getServerUrl(),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    if (!(error instanceof Error && isDatabaseRefusal(error))) throw error;
    throw new Error(
      `PostgreSQL refused (${error.message}). Set DATABASE_URL to a login that may create databases, ` +
        'such as postgres://postgres:password@127.0.0.1:5432/postgres.',
    );
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(
  name: string,
  template = 'template0',
): Promise<DatabaseHandle> {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await queryServer(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${template} ENCODING UTF8`,
    );
  }
  return { url: getDatabaseUrl(name), release: () => Promise.resolve() };
}

/** Empty, or a copy of the database named `template`, which must have no open connection. */
export async function createTemporaryDatabase(template?: string): Promise<DatabaseHandle> {
  const name = `tuleruta_temp_${randomBytes(6).toString('hex')}`;
  const { url } = await ensureDatabase(name, template);
  return {
    url,
    release: async () => void (await queryServer(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
