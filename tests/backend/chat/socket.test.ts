import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tuleruta/contract/calendar';
import { describe, expect, test } from 'vitest';
import { SocketClient } from '../../../dev/server/socket-client';
import { setUpSharedWorld } from '../support/shared-world';
import { connectSocket, createConnectedConversation, pingServer, waitForError } from './support';

const world = setUpSharedWorld();
const UNAUTHENTICATED = { type: 'error', code: 'UNAUTHENTICATED' };

test.each([
  ['an unknown token', { type: 'auth', token: 'unknown' }],
  ['a command before auth', { type: 'read', conversationId: randomUUID() }],
  ['a malformed first frame', 'hello'],
])('%s closes the socket', async (_name, frame) => {
  const socket = await SocketClient.openUnauthenticated(world.url);
  socket.sendFrame(frame);
  await socket.closed;
  expect(socket.frames).toEqual([UNAUTHENTICATED]);
});

test('a message sent directly after auth is accepted', async () => {
  const { id, rider } = await createConnectedConversation(world);
  const socket = await SocketClient.openUnauthenticated(world.url);
  socket.sendFrame({ type: 'auth', token: rider.token });
  expect(await socket.sendMessage(id, 'hello')).toMatchObject({ senderId: rider.id });
});

test('a second auth frame does not change the sender', async () => {
  const { id, driver, rider, riderSocket } = await createConnectedConversation(world);
  riderSocket.sendFrame({ type: 'auth', token: driver.token });
  expect(await riderSocket.sendMessage(id, 'hello')).toMatchObject({ senderId: rider.id });
});

test("a change by one party sends `changed` to the other's socket", async () => {
  const { driver, request, riderSocket } = await createConnectedConversation(world);
  await driver.call('POST /api/requests/:id/accept', { params: { id: request.id } });
  await expect
    .poll(() => riderSocket.getFrames('changed').flatMap(({ topics }) => topics))
    .toEqual(expect.arrayContaining(['requests', 'notices']));
});

describe('ending a session', () => {
  test("by sign-out closes its socket, and not the account's other sockets", async () => {
    const phone = await world.createUser();
    const phoneSocket = await connectSocket(phone);
    const tabletSocket = await connectSocket(await world.signIn(phone.contact));
    await phone.call('DELETE /api/auth/session');
    await phoneSocket.closed;
    expect(phoneSocket.frames.at(-1)).toEqual(UNAUTHENTICATED);
    expect(await pingServer(tabletSocket)).toEqual({ type: 'pong' });
  });

  test.each([
    ['account deletion', (user) => user.call('DELETE /api/me')],
    ['expiry', () => world.advanceClock(91 * DAY_MS)],
  ])('by %s closes its socket', async (_name, endSession) => {
    const user = await world.createUser();
    const socket = await connectSocket(user);
    await endSession(user);
    await socket.closed;
    expect(socket.frames.at(-1)).toEqual(UNAUTHENTICATED);
  });
});

describe('invalid input', () => {
  test.each([
    ['an empty frame', ''],
    ['truncated JSON', '{"type":'],
    ['null', 'null'],
    ['an unknown type', '{"type":"typing"}'],
    ['deep nesting', '['.repeat(10_000) + ']'.repeat(10_000)],
    ['binary data', Buffer.from([0, 255, 1])],
  ])('%s gets an error, and the socket stays usable', async (_name, data) => {
    const client = await connectSocket(await world.createUser());
    client.socket.send(data);
    expect(await waitForError(client)).toEqual({ type: 'error', code: 'INVALID_INPUT' });
    expect(await pingServer(client)).toEqual({ type: 'pong' });
  });

  test.each([
    ['blank', ' \n\u200b'],
    ['over-long', 'a'.repeat(1001)],
    ['broken by a NUL', 'a\u0000b'],
    ['broken by a lone surrogate', 'a\ud83d'],
  ])('a body that is %s gets an error with its clientId', async (_name, body) => {
    const { id, riderSocket } = await createConnectedConversation(world);
    const clientId = randomUUID();
    await expect(riderSocket.sendMessage(id, body, { clientId })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
      clientId,
    });
  });

  test('a frame over the size limit closes the socket with 1009', async () => {
    const client = await connectSocket(await world.createUser());
    client.socket.send('a'.repeat(40_000));
    expect(await client.closed).toBe(1009);
  });
});
