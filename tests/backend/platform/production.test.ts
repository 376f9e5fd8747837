// The production entry point, as two processes that start together on an empty database.

import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../../dev/server/api-client';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { startProductionProcess } from '../../../dev/server/production-process';
import { bundleProgram } from '../../../dev/server/program-bundle';
import { Outbox } from '../../../dev/server/stand-ins/outbox';

const NODE_ARGUMENTS = [await bundleProgram('backend/src/main.ts')];

const outbox = new Outbox();
let environment;
let servers;

async function signIn({ client }, contact) {
  await client.call('POST /api/auth/code', { body: { contact } });
  const body = { contact, code: outbox.getLatestCode(contact) };
  const { token } = await client.call('POST /api/auth/session', { body });
  return new ApiClient(client.url, token);
}

beforeAll(async () => {
  const database = await createTemporaryDatabase();
  environment = { DATABASE_URL: database.url, SMTP_URL: await outbox.start() };
  servers = await Promise.all(
    [1, 2].map(() => startProductionProcess(NODE_ARGUMENTS, environment)),
  );
  return async () => {
    for (const { child } of servers) child.kill('SIGKILL');
    await Promise.all([outbox.stop(), database.release()]);
  };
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

test('the log holds no contact, token or typed place', async () => {
  const [server] = servers;
  const user = await signIn(server, 'private@example.org');
  await user.call('GET /api/places', { query: { q: 'Weberstown' } });

  const readLog = () => server.logLines.join('\n');
  await expect.poll(readLog).toContain('"route":"/api/places"');
  for (const value of ['private@', user.token, 'Weberstown'])
    expect(readLog()).not.toContain(value);
});

test('SIGTERM lets a request in progress finish', async () => {
  const { child, client, exit } = await startProductionProcess(NODE_ARGUMENTS, environment);
  onTestFinished(() => void child.kill('SIGKILL'));
  outbox.once('delivery', () => child.kill('SIGTERM'));
  const body = { contact: 'last@example.org' };
  expect((await client.send('POST /api/auth/code', { body })).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});
