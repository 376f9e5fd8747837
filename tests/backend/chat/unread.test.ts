import { HOUR_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allowPush, listMailTo } from '../notices/support';
import { createBodies, getConversation, sendAll } from '../support/conversation';
import { setUpSharedWorld } from '../support/shared-world';
import { createConnectedConversation } from './support';

const world = setUpSharedWorld();

test('a read receipt reaches the sender', async () => {
  const { id, driver, riderSocket, driverSocket } = await createConnectedConversation(world);
  await sendAll(riderSocket, id, createBodies(3));
  await driverSocket.markRead(id);
  await expect
    .poll(() => riderSocket.getFrames('read'))
    .toEqual([{ type: 'read', conversationId: id, userId: driver.id, seq: 3 }]);
});

test('unread counts match a model for any sequence of sends and reads', async () => {
  const step = fc.record({
    role: fc.constantFrom('driver', 'rider'),
    action: fc.constantFrom('send', 'send', 'read'),
    seq: fc.option(fc.nat(20), { nil: undefined }),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 5, maxLength: 25 }),
    async (steps) => {
      const chat = await createConnectedConversation(world);
      const senderRoles = [];
      const readSeqs = { driver: 0, rider: 0 };
      for (const { role, action, seq } of steps) {
        const socket = chat[`${role}Socket`];
        if (action === 'send') {
          await socket.sendMessage(chat.id, 'hello');
          senderRoles.push(role);
        } else {
          socket.sendFrame({ type: 'read', conversationId: chat.id, seq });
          await socket.waitForFrame(
            ({ type, userId }) => type === 'read' && userId === chat[role].id,
          );
          readSeqs[role] = Math.max(readSeqs[role], Math.min(seq ?? Infinity, senderRoles.length));
        }
      }
      const countUnread = (role) =>
        senderRoles.slice(readSeqs[role]).filter((sender) => sender !== role).length;
      expect(await getConversation(chat.rider, chat.id)).toMatchObject({
        unreadDriver: countUnread('driver'),
        unreadRider: countUnread('rider'),
        otherReadSeq: readSeqs.driver,
      });
    },
  );
  await fc.assert(property, { numRuns: 6 });
});

test('messages count in the Chat badge, not under the bell', async () => {
  const { id, rider, driverSocket } = await createConnectedConversation(world);
  await sendAll(driverSocket, id, createBodies(2));
  expect(await rider.call('GET /api/badges')).toMatchObject({ messages: 2, notices: 0 });
});

test('a push names the sender and omits the text', async () => {
  const { id, rider, driverSocket } = await createConnectedConversation(world);
  await allowPush(rider);
  await driverSocket.sendMessage(id, 'The gate code is zebra');
  await world.runDueWork();
  const pushes = world.push.listSent(rider.id);
  expect(pushes).toMatchObject([{ data: { kind: 'message', role: 'rider', conversationId: id } }]);
  expect(JSON.stringify(pushes)).toContain('Marta');
  expect(JSON.stringify(pushes)).not.toContain('zebra');
});

describe('without push', () => {
  test('an e-mail without the text follows after two minutes', async () => {
    const { id, rider, driverSocket } = await createConnectedConversation(world);
    await driverSocket.sendMessage(id, 'The gate code is zebra');
    await world.advanceClock(MINUTE_MS);
    expect(listMailTo(world, rider)).toEqual([]);
    await world.advanceClock(MINUTE_MS);
    expect(listMailTo(world, rider)).toMatchObject([
      { text: expect.not.stringContaining('zebra') },
    ]);
  });

  test('e-mails are at least an hour apart', async () => {
    const { id, rider, driverSocket } = await createConnectedConversation(world);
    for (const body of createBodies(2)) {
      await driverSocket.sendMessage(id, body);
      await world.advanceClock(5 * MINUTE_MS);
    }
    expect(listMailTo(world, rider)).toHaveLength(1);
    await world.advanceClock(HOUR_MS);
    expect(listMailTo(world, rider)).toHaveLength(2);
  });

  test('no e-mail is sent for a message that has been read', async () => {
    const { id, rider, riderSocket, driverSocket } = await createConnectedConversation(world);
    await driverSocket.sendMessage(id, 'hello');
    await riderSocket.markRead(id);
    await world.advanceClock(5 * MINUTE_MS);
    expect(listMailTo(world, rider)).toEqual([]);
  });
});
