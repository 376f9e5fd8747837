// Two real server processes on one database. The in-process world only creates fixtures and reads results.

import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { ApiClient } from '../../../dev/server/api-client';
import { bundleProgram } from '../../../dev/server/program-bundle';
import { startServerProcess } from '../../../dev/server/server-process';
import {
  createBodies,
  createConversation,
  getAllMessages,
  getBodies,
  getConversation,
  getReceivedBodies,
  sendAll,
} from '../support/conversation';
import { setUpDedicatedWorld } from '../support/shared-world';
import { connectSocket } from './support';

const world = setUpDedicatedWorld();
const entry = pathToFileURL(await bundleProgram('dev/server/server-process-entry.ts'));
let firstServer;
let secondServer;

/** On the world's clock: by the real date, the world's sessions may have expired. */
async function startServer() {
  const server = await startServerProcess(world.databaseUrl, { entry });
  await new ApiClient(server.url).send('POST /dev/clock', { body: { now: world.clock.now() } });
  return server;
}

beforeAll(async () => {
  [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);
});
afterAll(() => Promise.all([firstServer?.kill(), secondServer?.kill()]));

/** The rider is on `riderServer`, and the driver on the second server. */
async function createSplitConversation(riderServer = firstServer) {
  const chat = await createConversation(world);
  return {
    ...chat,
    riderSocket: await connectSocket(chat.rider, riderServer.url),
    driverSocket: await connectSocket(chat.driver, secondServer.url),
  };
}

const createOutbox = (count) =>
  createBodies(count).map((body) => ({ body, clientId: randomUUID() }));

const sendOutbox = (socket, id, outbox) =>
  outbox.map(({ body, clientId }) => socket.sendMessage(id, body, { clientId }));

async function expectStoredOnce({ id, driver }, outbox) {
  const messages = await getAllMessages(driver, id);
  expect(messages).toMatchObject(outbox.map((entry, index) => ({ ...entry, seq: index + 1 })));
  expect(await getConversation(driver, id)).toMatchObject({
    unreadDriver: outbox.length,
    unreadRider: 0,
  });
}

const dropListenConnections = () =>
  world.context.pool.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE application_name = 'tuleruta_events' AND datname = current_database()`);

test('simultaneous messages from both parties are numbered without gaps, in each sender’s order', async () => {
  const { id, driver, rider, riderSocket, driverSocket } = await createSplitConversation();
  const [riderBodies, driverBodies] = [createBodies(150, 'rider'), createBodies(100, 'driver')];
  await Promise.all([
    sendAll(riderSocket, id, riderBodies),
    sendAll(driverSocket, id, driverBodies),
  ]);

  const messages = await getAllMessages(driver, id);
  expect(messages.map(({ seq }) => seq)).toEqual(
    Array.from({ length: 250 }, (_, index) => index + 1),
  );
  expect(getBodies(messages.filter(({ senderId }) => senderId === rider.id))).toEqual(riderBodies);
  expect(getBodies(messages.filter(({ senderId }) => senderId === driver.id))).toEqual(
    driverBodies,
  );
  expect(await getConversation(driver, id)).toMatchObject({ unreadDriver: 150, unreadRider: 100 });
  await expect
    .poll(() => getReceivedBodies(driverSocket).sort())
    .toEqual(getBodies(messages).sort());
});

test('killing a process in mid-conversation loses and duplicates nothing', async () => {
  const crashingServer = await startServer();
  onTestFinished(() => crashingServer.kill());
  const chat = await createSplitConversation(crashingServer);
  const outbox = createOutbox(300);

  await Promise.all(sendOutbox(chat.riderSocket, chat.id, outbox.slice(0, 50)));
  const inFlight = sendOutbox(chat.riderSocket, chat.id, outbox.slice(50, 250));
  await Promise.allSettled([...inFlight, inFlight[0].then(() => crashingServer.kill())]);

  const acknowledgedCount = chat.riderSocket.getFrames('message:ack').length;
  const reconnectedSocket = await connectSocket(chat.rider, secondServer.url);
  await Promise.all(sendOutbox(reconnectedSocket, chat.id, outbox.slice(acknowledgedCount)));

  await expectStoredOnce(chat, outbox);
  await expect.poll(() => getReceivedBodies(chat.driverSocket)).toEqual(getBodies(outbox));
});

test('messages whose acks were lost are delivered once when resent to another process', async () => {
  const chat = await createSplitConversation();
  const outbox = createOutbox(100);
  chat.riderSocket.socket.pause();
  for (const entry of outbox) {
    chat.riderSocket.sendFrame({ type: 'message:send', conversationId: chat.id, ...entry });
  }
  await Promise.all(sendOutbox(await connectSocket(chat.rider, secondServer.url), chat.id, outbox));

  await expectStoredOnce(chat, outbox);
  await expect.poll(() => getReceivedBodies(chat.driverSocket)).toEqual(getBodies(outbox));
});

test('a message that was committed but never published is delivered when it is resent', async () => {
  const { id, rider, riderSocket, driverSocket } = await createSplitConversation(world);
  const publish = vi.spyOn(world.context.events, 'publish').mockResolvedValue();
  onTestFinished(() => publish.mockRestore());
  const { clientId } = await riderSocket.sendMessage(id, 'hello');

  await (await connectSocket(rider, firstServer.url)).sendMessage(id, 'hello', { clientId });
  await expect.poll(() => getReceivedBodies(driverSocket)).toEqual(['hello']);
});

test('after the LISTEN connection drops, clients are told to resync and delivery resumes', async () => {
  const chat = await createSplitConversation();
  const outbox = createOutbox(21);
  await dropListenConnections();
  await Promise.all(sendOutbox(chat.riderSocket, chat.id, outbox.slice(0, 20)));
  for (const socket of [chat.riderSocket, chat.driverSocket]) {
    await expect.poll(() => socket.getFrames('resync')).toHaveLength(1);
  }

  await Promise.all(sendOutbox(chat.riderSocket, chat.id, outbox.slice(20)));
  await expect.poll(() => getReceivedBodies(chat.driverSocket)).toContain('message 21');
  await expectStoredOnce(chat, outbox);
});

test('a session that ends while the LISTEN connection is down still loses its socket', async () => {
  const { driver, driverSocket } = await createSplitConversation();
  await dropListenConnections();
  await driver.call('DELETE /api/auth/session');
  await driverSocket.closed;
  expect(driverSocket.frames.at(-1)).toEqual({ type: 'error', code: 'UNAUTHENTICATED' });
});
