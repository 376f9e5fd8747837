import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createBodies,
  getAllMessages,
  getBodies,
  getConversation,
  getReceivedBodies,
  sendAll,
} from '../support/conversation';
import { blockUser } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';
import { connectSocket, createConnectedConversation } from './support';

const world = setUpSharedWorld();

test("a message reaches the other party and the sender's other device", async () => {
  const { id, rider, riderSocket, driverSocket } = await createConnectedConversation(world);
  const tabletSocket = await connectSocket(await world.signIn(rider.contact));
  const message = await riderSocket.sendMessage(id, 'By the library?');
  expect(message).toMatchObject({
    conversationId: id,
    seq: 1,
    senderId: rider.id,
    body: 'By the library?',
  });
  for (const socket of [driverSocket, tabletSocket]) {
    await expect
      .poll(() => socket.getFrames('message:new'))
      .toEqual([{ type: 'message:new', message }]);
  }
});

test('a quick reply is stored with its key and its text', async () => {
  const { id, driver, riderSocket } = await createConnectedConversation(world);
  await riderSocket.sendMessage(id, 'Ya llegué', { quickReply: 'imHere' });
  expect(await getAllMessages(driver, id)).toMatchObject([
    { body: 'Ya llegué', quickReply: 'imHere' },
  ]);
});

test.each([
  ['1,000 emoji', '🚗'.repeat(1000)],
  ['quotes and backslashes', '"\\'.repeat(500)],
  ['markup and SQL', `<b>{"a"}</b>'); DROP TABLE messages; --`],
  ['line breaks and other scripts', 'ਸਤ ਸ੍ਰੀ ਅਕਾਲ\n你好\nمرحبا'],
])('%s arrive unchanged', async (_name, body) => {
  const { id, driver, riderSocket, driverSocket } = await createConnectedConversation(world);
  await riderSocket.sendMessage(id, body);
  await expect.poll(() => getReceivedBodies(driverSocket)).toEqual([body]);
  expect(getBodies(await getAllMessages(driver, id))).toEqual([body]);
});

test('a burst from one socket is stored and delivered in order', async () => {
  const { id, driver, riderSocket, driverSocket } = await createConnectedConversation(world);
  const bodies = createBodies(600);
  await sendAll(riderSocket, id, bodies);
  expect(getBodies(await getAllMessages(driver, id))).toEqual(bodies);
  await expect.poll(() => getReceivedBodies(driverSocket)).toEqual(bodies);
});

test('`after` returns exactly the later messages, across pages', async () => {
  const { id, driver, riderSocket } = await createConnectedConversation(world);
  const bodies = createBodies(130);
  await sendAll(riderSocket, id, bodies);
  expect(getBodies(await getAllMessages(driver, id, 30))).toEqual(bodies.slice(30));
});

test('`before` returns the earlier messages, newest first', async () => {
  const { id, driver, riderSocket } = await createConnectedConversation(world);
  await sendAll(riderSocket, id, createBodies(4));
  const { items } = await driver.call('GET /api/conversations/:id/messages', {
    params: { id },
    query: { before: 3 },
  });
  expect(getBodies(items)).toEqual(['message 2', 'message 1']);
});

describe('a resent clientId', () => {
  test('is acknowledged with the first message, and is stored and counted once', async () => {
    const { id, driver, riderSocket } = await createConnectedConversation(world);
    const clientId = randomUUID();
    const acknowledged = await Promise.all(
      ['first', 'second', 'third'].map((body) => riderSocket.sendMessage(id, body, { clientId })),
    );
    expect(getBodies(acknowledged)).toEqual(['first', 'first', 'first']);
    expect(await getAllMessages(driver, id)).toEqual([acknowledged[0]]);
    expect(await getConversation(driver, id)).toMatchObject({ unreadDriver: 1 });
  });

  test('is delivered once', async () => {
    const { id, riderSocket, driverSocket } = await createConnectedConversation(world);
    const { clientId } = await riderSocket.sendMessage(id, 'first');
    await riderSocket.sendMessage(id, 'first', { clientId });
    await riderSocket.sendMessage(id, 'last');
    await expect.poll(() => getReceivedBodies(driverSocket)).toEqual(['first', 'last']);
  });

  test('is a new message when the other party uses it', async () => {
    const { id, riderSocket, driverSocket } = await createConnectedConversation(world);
    const { clientId } = await riderSocket.sendMessage(id, 'question');
    expect(await driverSocket.sendMessage(id, 'answer', { clientId })).toMatchObject({
      seq: 2,
      body: 'answer',
    });
  });

  test('is still acknowledged after the conversation has closed', async () => {
    const { id, driver, rider, riderSocket } = await createConnectedConversation(world);
    const message = await riderSocket.sendMessage(id, 'hello');
    await blockUser(driver, rider);
    expect(await riderSocket.sendMessage(id, 'hello', { clientId: message.clientId })).toEqual(
      message,
    );
  });
});
