// A dev server on a fresh database, with helpers that create users and move its clock.

import assert from 'node:assert';
import { endpoints } from '@tuleruta/contract/api';
import { createAccount, type AccountFields } from '../../../dev/server/accounts';
import { ApiClient } from '../../../dev/server/api-client';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { startDevServer, type DevServerOptions } from '../../../dev/server/dev-server';
import { runDueWork } from '../../../dev/server/due-work';

/** Checks each response strictly against its schema, so that a leaked field fails any test. */
export class CheckedClient extends ApiClient {
  async send(endpoint, input?) {
    const response = await super.send(endpoint, input);
    const schema = endpoints[endpoint]?.response;
    if (schema && response.status < 300)
      assert.deepStrictEqual(response.body, schema.parse(response.body));
    return response;
  }
}

/** Monday 2027-03-01, 06:00 in Stockton. */
export const START_TIME = '2027-03-01T06:00:00-08:00';

export const createTestDatabase = () => createTemporaryDatabase(process.env.TEMPLATE_DATABASE);

export async function startWorld(options: Partial<DevServerOptions> = {}) {
  const database = await createTestDatabase();
  const server = await startDevServer({ databaseUrl: database.url, ...options });
  const anonymous = new CheckedClient(server.url);
  let userCount = 0;
  server.clock.set(new Date(START_TIME));

  /** Sets the clock, and waits for the sweeps and jobs that are then due. */
  async function setClock(now: string | Date) {
    const { status } = await anonymous.send('POST /dev/clock', { body: { now } });
    assert.equal(status, 200);
  }

  return {
    ...server,
    databaseUrl: database.url,
    db: server.context.db,
    anonymous,
    setClock,
    advanceClock: (ms: number) => setClock(new Date(server.clock.now().getTime() + ms)),
    runDueWork: () => runDueWork(server.context),
    resetUserCount: () => void (userCount = 0),

    async createUser({ contact, ...fields }: Partial<AccountFields> & { contact?: string } = {}) {
      const number = ++userCount;
      const profile = { displayName: `User ${number}`, ...fields };
      const address = contact ?? `user${number}@example.org`;
      const { id, token } = await createAccount(server.context, address, profile);
      const identity = { id, contact: address, displayName: profile.displayName };
      return Object.assign(new CheckedClient(server.url, token), identity);
    },

    /** Signs in with a delivered code. `contact` must be in its stored form. */
    async signIn(contact: string) {
      await anonymous.call('POST /api/auth/code', { body: { contact } });
      const body = { contact, code: server.outbox.getLatestCode(contact) };
      const { token, user } = await anonymous.call('POST /api/auth/session', { body });
      const identity = { id: user.id, contact, displayName: user.displayName };
      return Object.assign(new CheckedClient(server.url, token), identity);
    },

    async stop() {
      await server.stop();
      await database.release();
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
export type TestUser = Awaited<ReturnType<World['createUser']>>;
