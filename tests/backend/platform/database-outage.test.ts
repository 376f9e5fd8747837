// The server reaches PostgreSQL through a TCP proxy, which a test can cut.

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ApiClient } from '../../../dev/server/api-client';
import { postRoute, requestSeat } from '../support/carpool';
import { countLockWaits } from '../support/database-scan';
import { createTestDatabase, startWorld } from '../support/world';

const METRICS_TOKEN = 'sixteen-characters';

/** A connection that sends `stalledStatement` gets no response, and outlasts `disconnect`. */
async function startProxy(databaseUrl, stalledStatement) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const stalledSockets = [];
  let isConnected = true;
  const server = createServer((socket) => {
    if (!isConnected) return socket.destroy();
    sockets.add(socket);
    socket.on('data', (data) => {
      if (!stalledStatement || !data.includes(stalledStatement)) return;
      socket.cork();
      sockets.delete(socket);
      stalledSockets.push(socket);
    });
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    stalledSockets,
    disconnect() {
      isConnected = false;
      for (const socket of sockets) socket.destroy();
    },
    reconnect() {
      isConnected = true;
    },
  };
}

async function startProxiedWorld({ stalledStatement } = {}) {
  const database = await createTestDatabase();
  onTestFinished(database.release);
  const proxy = await startProxy(database.url, stalledStatement);
  const world = await startWorld({
    databaseUrl: proxy.url,
    environment: { LOG_LEVEL: 'silent', METRICS_TOKEN },
  });
  onTestFinished(world.stop);
  return { world, proxy };
}

async function disconnectDuringJobPoll(world, proxy) {
  const client = await world.context.pool.connect();
  await client.query('BEGIN; LOCK graphile_worker.jobs');
  await expect.poll(() => countLockWaits(world)).toBeGreaterThan(0);
  proxy.disconnect();
  client.release(true);
}

test('requests get 503 during an outage, and succeed after it', async () => {
  const { world, proxy } = await startProxiedWorld();
  const user = await world.createUser();

  proxy.disconnect();
  for (const endpoint of ['GET /api/health', 'GET /api/me']) {
    expect(await user.send(endpoint)).toEqual({ status: 503, body: { code: 'UNAVAILABLE' } });
  }

  proxy.reconnect();
  await expect.poll(async () => (await user.send('GET /api/me')).status).toBe(200);
});

test('metrics are served during an outage', async () => {
  const { world, proxy } = await startProxiedWorld();
  proxy.disconnect();
  expect((await new ApiClient(world.url, METRICS_TOKEN).send('GET /metrics')).status).toBe(200);
});

test.each([
  ['finishes during the outage', () => Promise.resolve()],
  ['never finishes', () => new Promise(() => undefined)],
])('the job queue resumes after an outage, if a job %s', async (_description, getSendResult) => {
  const { world, proxy } = await startProxiedWorld();
  const driver = await world.createUser();
  await driver.call('PUT /api/me/push-token', { body: { token: 'device' } });
  const route = await postRoute(driver);
  const warn = vi.spyOn(world.context.log, 'warn');
  vi.spyOn(world.push, 'send').mockImplementationOnce(() => {
    proxy.disconnect();
    return getSendResult();
  });

  // The outage can start before the response is sent.
  await Promise.allSettled([requestSeat(await world.createUser(), route)]);
  await expect.poll(() => warn).toHaveBeenCalledWith(expect.anything(), 'job worker stopped');
  proxy.reconnect();

  const { id } = await requestSeat(await world.createUser(), route);
  await expect
    .poll(() => world.push.listSent(driver.id).map(({ data }) => data.requestId))
    .toContain(id);
});

test('an outage during the job worker’s LISTEN causes no unhandled rejection', async () => {
  const { world, proxy } = await startProxiedWorld({ stalledStatement: 'LISTEN "jobs:insert"' });
  const warn = vi.spyOn(world.context.log, 'warn');
  const onRejection = vi.fn();
  process.on('unhandledRejection', onRejection);
  onTestFinished(() => void process.off('unhandledRejection', onRejection));
  await expect.poll(() => proxy.stalledSockets).toHaveLength(1);

  await disconnectDuringJobPoll(world, proxy);
  expect((await world.anonymous.send('GET /api/health')).status).toBe(503);
  proxy.stalledSockets[0].destroy();

  await expect.poll(() => warn).toHaveBeenCalledWith(expect.anything(), 'job worker stopped');
  expect(onRejection).not.toHaveBeenCalled();
});

test('an outage prints nothing outside the structured log', async () => {
  const { world, proxy } = await startProxiedWorld();
  const trace = vi.spyOn(console, 'trace');
  onTestFinished(() => trace.mockRestore());
  const warn = vi.spyOn(world.context.log, 'warn');

  await disconnectDuringJobPoll(world, proxy);
  await expect.poll(() => warn).toHaveBeenCalledWith(expect.anything(), 'job worker stopped');
  expect(trace).not.toHaveBeenCalled();
});
