import { transact } from '@tuleruta/backend/infrastructure/transaction';
import { notify } from '@tuleruta/backend/modules/notices/service';
import { HOUR_MS } from '@tuleruta/contract/calendar';
import { afterEach, expect, test, vi } from 'vitest';
import { retryFailedJobs } from '../support/jobs';
import { setUpSharedWorld } from '../support/shared-world';
import {
  allowPush,
  createNoticeFixture,
  PAUSE,
  REMINDER,
  setNotificationSettings,
} from './support';

const world = setUpSharedWorld({ logLevel: 'error' });
const listPushedTokens = (user) => world.push.listSent(user.id).map(({ token }) => token);
afterEach(() => void vi.restoreAllMocks());

test("a notice is pushed in the reader's language, with where it leads", async () => {
  const { rider, route, notifyRider } = await createNoticeFixture(world, { language: 'es' });
  await allowPush(rider);
  await notifyRider(PAUSE);
  await world.runDueWork();
  const [notice] = (await rider.call('GET /api/notices')).items;
  expect(world.push.listSent(rider.id)).toMatchObject([
    {
      title: 'Marta puso la ruta en pausa',
      body: notice.body,
      data: { kind: 'route_paused', role: 'rider', routeId: route.id, noticeId: notice.id },
    },
  ]);
});

test('each device gets a push once, even when one of them needs another try', async () => {
  const { rider, notifyRider } = await createNoticeFixture(world);
  await allowPush(rider, 'phone');
  await allowPush(await world.signIn(rider.contact), 'tablet');
  const send = world.push.send.bind(world.push);
  const outage = vi
    .spyOn(world.push, 'send')
    .mockImplementation((userId, payload) =>
      payload.token === 'tablet' ? Promise.reject(new Error('Unreachable')) : send(userId, payload),
    );
  await notifyRider(PAUSE);
  await world.runDueWork();
  expect(listPushedTokens(rider)).toEqual(['phone']);

  outage.mockRestore();
  await retryFailedJobs(world);
  expect(listPushedTokens(rider)).toEqual(['tablet', 'phone']);
});

test('a switch stops the push of its kind, and the notice stays under the bell', async () => {
  const { rider, notifyRider } = await createNoticeFixture(world);
  await allowPush(rider);
  await setNotificationSettings(rider, { routeChanges: false });
  await notifyRider(PAUSE, REMINDER);
  await world.runDueWork();
  expect(world.push.listSent(rider.id).map(({ data }) => data.kind)).toEqual(['ride_reminder']);
  expect((await rider.call('GET /api/badges')).notices).toBe(2);
});

test('a cause that is undone leaves no notice and no push', async () => {
  const user = await world.createUser();
  await allowPush(user);
  const rolledBack = transact(world.context, async (work) => {
    await notify(work, [
      { userId: user.id, role: 'driver', kind: 'pro_ended', details: { pausedRoutes: 0 } },
    ]);
    throw new Error('Refused');
  });
  await expect(rolledBack).rejects.toThrow('Refused');
  await world.runDueWork();
  expect(listPushedTokens(user)).toEqual([]);
  expect((await user.call('GET /api/badges')).notices).toBe(0);
});

test('a delayed push is dropped once the phone has changed hands or the ride has left', async () => {
  const [transferred, late] = [await createNoticeFixture(world), await createNoticeFixture(world)];
  await allowPush(transferred.rider, 'second-hand');
  await allowPush(late.rider);
  world.push.isDown = true;
  await transferred.notifyRider(PAUSE);
  await late.notifyRider(REMINDER);
  await world.advanceClock(2 * HOUR_MS);
  await allowPush(await world.createUser(), 'second-hand');

  world.push.isDown = false;
  await retryFailedJobs(world);
  expect([...listPushedTokens(transferred.rider), ...listPushedTokens(late.rider)]).toEqual([]);
});
