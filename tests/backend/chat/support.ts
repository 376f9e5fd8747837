import { onTestFinished } from 'vitest';
import type { ApiClient } from '../../../dev/server/api-client';
import { SocketClient } from '../../../dev/server/socket-client';
import { createConversation } from '../support/conversation';
import type { World } from '../support/world';

/** Connects a socket that is closed when the test ends. */
export async function connectSocket(user: ApiClient, url = user.url) {
  const socket = await SocketClient.connect({ url, token: user.token });
  onTestFinished(() => socket.close());
  return socket;
}

export async function createConnectedConversation(world: World) {
  const conversation = await createConversation(world);
  return {
    ...conversation,
    driverSocket: await connectSocket(conversation.driver),
    riderSocket: await connectSocket(conversation.rider),
  };
}

export const waitForError = (socket: SocketClient) =>
  socket.waitForFrame(({ type }) => type === 'error');

export async function pingServer(socket: SocketClient) {
  socket.sendFrame({ type: 'ping' });
  return socket.waitForFrame(({ type }) => type === 'pong');
}
