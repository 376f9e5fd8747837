// The production entry point, as two processes that start together on an empty database.

import { backendPath } from '@tuleruta/backend/infrastructure/paths';
import { beforeAll, expect, test, vi } from 'vitest';
import { ApiClient } from '../../../dev/server/api-client';
import { temporaryDatabase } from '../../../dev/server/databases';
import { findFreePort } from '../../../dev/server/ports';
import { Outbox } from '../../../dev/server/stand-ins/outbox';
import { spawnProductionServer } from '../support/production-process';

const STARTUP_TIMEOUT_MS = 50_000;
const NODE_ARGUMENTS = ['--import', 'tsx', backendPath('src/main.ts')];

const outbox = new Outbox();
let servers;

async function signIn({ client }, contact) {
  await client.call('POST /api/auth/code', { body: { contact } });
  const body = { contact, code: outbox.latestCode(contact) };
  const { token } = await client.call('POST /api/auth/session', { body });
  return new ApiClient(client.url, token);
}

beforeAll(async () => {
  const database = await temporaryDatabase();
  const smtpUrl = await outbox.start();
  const ports = await Promise.all([findFreePort(), findFreePort()]);
  servers = ports.map((port) =>
    spawnProductionServer(NODE_ARGUMENTS, { databaseUrl: database.url, smtpUrl, port }),
  );
  return async () => {
    for (const { child } of servers) child.kill('SIGKILL');
    await Promise.all([outbox.stop(), database.release()]);
  };
});

beforeAll(async () => {
  for (const { client } of servers) {
    await vi.waitFor(() => client.call('GET /api/health'), STARTUP_TIMEOUT_MS);
  }
});

test('a session from one process is valid on the other', async () => {
  const { token } = await signIn(servers[0], 'first@example.org');
  const user = await new ApiClient(servers[1].client.url, token).call('GET /api/me');
  expect(user).toMatchObject({ email: 'first@example.org', isStaff: false });
});

test.each(['GET /dev/outbox', 'GET /dev/logins', 'POST /dev/clock', 'POST /dev/store/purchases'])(
  '%s does not exist',
  async (endpoint) => {
    expect((await servers[0].client.send(endpoint)).status).toBe(404);
  },
);

test('a made-up receipt grants nothing', async () => {
  const user = await signIn(servers[0], 'buyer@example.org');
  const { body } = await user.send('POST /api/subscription', { body: { receipt: 'local-1' } });
  expect(body).toEqual({ code: 'BILLING_UNAVAILABLE' });
  expect((await user.call('GET /api/me')).isPro).toBe(false);
});

// Each of the last two tests stops one of the processes.

test('the log holds no contact, token or typed place', async () => {
  const [server] = servers;
  const user = await signIn(server, 'private@example.org');
  await user.call('GET /api/places', { query: { q: 'Weberstown' } });
  server.child.kill('SIGTERM');

  const log = await server.log;
  expect(log).toContain('"route":"/api/places"');
  for (const value of ['private@', user.token, 'Weberstown']) expect(log).not.toContain(value);
});

test('SIGTERM lets a request in progress finish', async () => {
  const [, { child, client, exit }] = servers;
  outbox.once('delivery', () => child.kill('SIGTERM'));
  const body = { contact: 'last@example.org' };
  expect((await client.send('POST /api/auth/code', { body })).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});
