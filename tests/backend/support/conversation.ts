import type { ApiClient } from '../../../dev/server/api-client';
import { SocketClient } from '../../../dev/server/socket-client';
import { postRoute, requestSeat } from './carpool';
import type { World } from './world';

/** Luis has requested a seat on Marta's route. */
export async function createConversation(world: World) {
  const driver = await world.createUser({ displayName: 'Marta' });
  const rider = await world.createUser({ displayName: 'Luis' });
  const route = await postRoute(driver);
  const request = await requestSeat(rider, route);
  return { driver, rider, route, request, id: request.conversationId };
}

export const getConversation = (user: ApiClient, id: string) =>
  user.call('GET /api/conversations/:id', { params: { id } });

/** Returns every page, oldest message first. */
export async function getAllMessages(user: ApiClient, id: string, after?: number) {
  const messages = [];
  let cursor;
  do {
    const page = await user.call('GET /api/conversations/:id/messages', {
      params: { id },
      query: { cursor, after },
    });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages.reverse();
}

export const getBodies = (messages) => messages.map(({ body }) => body);

export const getReceivedBodies = (socket: SocketClient) =>
  socket.getFrames('message:new').map(({ message }) => message.body);

export const createBodies = (count: number, prefix = 'message') =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

/** Sends without waiting for each acknowledgement. */
export const sendAll = (socket: SocketClient, id: string, bodies: string[]) =>
  Promise.all(bodies.map((body) => socket.sendMessage(id, body)));

/** Sends `bodies` over a temporary socket of `sender`. */
export async function sendMessages(sender: ApiClient, id: string, bodies: string[]) {
  const socket = await SocketClient.connect(sender);
  await sendAll(socket, id, bodies);
  socket.close();
}
