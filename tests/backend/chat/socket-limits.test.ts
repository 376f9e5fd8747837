import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tuleruta/contract/calendar';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { SocketClient } from '../../../dev/server/socket-client';
import { createBodies, getAllMessages, getBodies } from '../support/conversation';
import { setUpDedicatedWorld } from '../support/shared-world';
import { startWorld } from '../support/world';
import { connectSocket, createConnectedConversation, pingServer } from './support';

describe('with the production rate limiter', () => {
  const world = setUpDedicatedWorld({ services: { rateLimiter: undefined } });

  async function floodConversation() {
    const chat = await createConnectedConversation(world);
    for (const body of createBodies(2000)) {
      chat.riderSocket.sendFrame({
        type: 'message:send',
        clientId: randomUUID(),
        conversationId: chat.id,
        body,
      });
    }
    await chat.riderSocket.closed;
    return chat;
  }

  test('a flood is stored up to the rate limit, and then closes the socket', async () => {
    const { id, driver, riderSocket } = await floodConversation();
    expect(riderSocket.frames.at(-1)).toEqual({ type: 'error', code: 'RATE_LIMITED' });
    // The auth frame is one of the 300.
    await expect
      .poll(async () => getBodies(await getAllMessages(driver, id)))
      .toEqual(createBodies(299));
  });

  test('a flood does not limit the other party', async () => {
    const { id, driverSocket } = await floodConversation();
    expect(await driverSocket.sendMessage(id, 'hello')).toMatchObject({ body: 'hello' });
  });

  test('a user who flooded can reconnect only after a minute', async () => {
    const { rider } = await floodConversation();
    await expect(connectSocket(rider)).rejects.toThrow('RATE_LIMITED');
    await world.advanceClock(MINUTE_MS);
    expect(await pingServer(await connectSocket(rider))).toEqual({ type: 'pong' });
  });

  test('a socket that never reads is terminated', async () => {
    const user = await world.createUser();
    const client = await connectSocket(user);
    const serverSocket = [...world.app.websocketServer.clients].at(-1);
    client.socket.pause();
    // 50 MB in all, which exceeds the kernel's buffers as well as the server's.
    const frame = { type: 'changed', topics: ['a'.repeat(100_000)] };
    for (let count = 0; count < 500; count++)
      world.context.events.emit('event', { to: [user.id], frame });
    await expect.poll(() => serverSocket.readyState).toBe(serverSocket.CLOSED);
  });

  test('a socket that never authenticates is closed without a sign-out', async () => {
    // Fake timers would also fire the timeouts of the database pool and the job worker.
    const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => setTimeoutSpy.mockRestore());
    const client = await SocketClient.openUnauthenticated(world.url);
    const [onAuthTimeout] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === 15_000);
    onAuthTimeout();
    await client.closed;
    expect(client.frames).toEqual([]);
  });
});

test('a socket that misses a heartbeat is terminated', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const world = await startWorld();
  onTestFinished(async () => {
    await world.stop();
    vi.useRealTimers();
  });
  const client = await connectSocket(await world.createUser());
  client.socket.pause();
  vi.advanceTimersByTime(MINUTE_MS);
  vi.useRealTimers();
  await expect.poll(() => world.app.websocketServer.clients.size).toBe(0);
});
