import { describe, expect, test } from 'vitest';
import { postRoute, requestSeat, ROUTE } from '../support/carpool';
import {
  createConversation,
  getAllMessages,
  getBodies,
  getConversation,
  getReceivedBodies,
} from '../support/conversation';
import { blockUser, unblockUser } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';
import { connectSocket, createConnectedConversation, pingServer, waitForError } from './support';

const world = setUpSharedWorld();

test('a request opens an empty conversation that names the route and the other party', async () => {
  const { id, driver, rider } = await createConversation(world);
  expect((await rider.call('GET /api/conversations')).items).toMatchObject([
    {
      id,
      role: 'rider',
      other: { id: driver.id, displayName: 'Marta' },
      route: { originLabel: ROUTE.originLabel, destLabel: ROUTE.destLabel },
      lastMessage: null,
      readOnly: false,
    },
  ]);
});

test('a second request on the same route reuses the conversation', async () => {
  const { id, rider, route, request } = await createConversation(world);
  await rider.call('POST /api/requests/:id/cancel', { params: { id: request.id } });
  expect(await requestSeat(rider, route)).toMatchObject({ conversationId: id });
});

test('the list is paged, with the latest message first', async () => {
  const driver = await world.createUser();
  const route = await postRoute(driver);
  const socket = await connectSocket(driver);
  const ids = [];
  for (let count = 0; count < 22; count++) {
    ids.push((await requestSeat(await world.createUser(), route)).conversationId);
  }
  const messages = [];
  for (const id of ids.toReversed()) {
    world.clock.set(new Date(world.clock.now().getTime() + 1000));
    messages.unshift(await socket.sendMessage(id, 'hello'));
  }
  const first = await driver.call('GET /api/conversations');
  const second = await driver.call('GET /api/conversations', {
    query: { cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ lastMessage }) => lastMessage)).toEqual(messages);
});

test('a conversation stays writable after its route is deleted', async () => {
  const { id, driver, route, riderSocket } = await createConnectedConversation(world);
  await driver.call('DELETE /api/routes/:id', { params: { id: route.id } });
  expect(await riderSocket.sendMessage(id, 'I left my hat in your car')).toMatchObject({ seq: 1 });
});

describe('a third person', () => {
  test.each(['GET /api/conversations/:id', 'GET /api/conversations/:id/messages'])(
    'gets 404 from %s',
    async (endpoint) => {
      const { id } = await createConversation(world);
      const stranger = await world.createUser();
      expect(await stranger.send(endpoint, { params: { id } })).toMatchObject({ status: 404 });
    },
  );

  test('cannot send a message', async () => {
    const { id } = await createConversation(world);
    const socket = await connectSocket(await world.createUser());
    await expect(socket.sendMessage(id, 'hello')).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('cannot mark messages read', async () => {
    const { id } = await createConversation(world);
    const socket = await connectSocket(await world.createUser());
    socket.sendFrame({ type: 'read', conversationId: id });
    expect(await waitForError(socket)).toMatchObject({ code: 'NOT_FOUND' });
  });

  test('receives no frame of the conversation', async () => {
    const { id, riderSocket, driverSocket } = await createConnectedConversation(world);
    const socket = await connectSocket(await world.createUser());
    await riderSocket.sendMessage(id, 'private');
    await expect.poll(() => getReceivedBodies(driverSocket)).toEqual(['private']);
    await pingServer(socket);
    expect(socket.frames).toEqual([{ type: 'ready' }, { type: 'pong' }]);
  });
});

describe('a block', () => {
  async function createBlockedConversation() {
    const chat = await createConnectedConversation(world);
    await chat.riderSocket.sendMessage(chat.id, 'before');
    await blockUser(chat.driver, chat.rider);
    return chat;
  }

  test('stops both parties from writing', async () => {
    const { id, riderSocket, driverSocket } = await createBlockedConversation();
    for (const socket of [riderSocket, driverSocket]) {
      await expect(socket.sendMessage(id, 'after')).rejects.toMatchObject({ code: 'CHAT_CLOSED' });
    }
  });

  test('leaves the history readable', async () => {
    const { id, driver } = await createBlockedConversation();
    expect(await getConversation(driver, id)).toMatchObject({ readOnly: true });
    expect(getBodies(await getAllMessages(driver, id))).toEqual(['before']);
  });

  test('ends when it is lifted', async () => {
    const { id, driver, rider, riderSocket } = await createBlockedConversation();
    await unblockUser(driver, rider);
    expect(await riderSocket.sendMessage(id, 'after')).toMatchObject({ seq: 2 });
  });
});

describe('deleting an account', () => {
  test("makes the other party's conversation read-only and anonymous", async () => {
    const { id, driver, rider } = await createConversation(world);
    await rider.call('DELETE /api/me');
    expect(await getConversation(driver, id)).toMatchObject({
      readOnly: true,
      other: null,
      riderId: null,
    });
  });

  test("masks contacts in that account's messages only", async () => {
    const { id, driver, rider, riderSocket, driverSocket } =
      await createConnectedConversation(world);
    await riderSocket.sendMessage(id, 'Call (209) 555-0142 or luis@example.org');
    await driverSocket.sendMessage(id, 'Mine is 209-555-0199');
    await rider.call('DELETE /api/me');
    expect(await getAllMessages(driver, id)).toMatchObject([
      { senderId: null, body: 'Call ••• or •••' },
      { senderId: driver.id, body: 'Mine is 209-555-0199' },
    ]);
  });

  test('erases the conversation once both parties are gone', async () => {
    const { id, driver, rider } = await createConversation(world);
    await rider.call('DELETE /api/me');
    await driver.call('DELETE /api/me');
    expect(
      await world.db.selectFrom('conversations').select('id').where('id', '=', id).execute(),
    ).toEqual([]);
  });
});
