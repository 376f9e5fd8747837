import { DAY_MS } from '@tuleruta/contract/calendar';
import { expect, test } from 'vitest';
import { postRoute, requestSeat } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';
import { createNoticeFixture, PAUSE, REMINDER } from './support';

const world = setUpSharedWorld();
const listNotices = async (user, query = {}) =>
  (await user.call('GET /api/notices', { query })).items;

test("notices come newest first, in the account's language or the one asked for", async () => {
  const { rider, route, notifyRider } = await createNoticeFixture(world, { language: 'es' });
  await notifyRider(REMINDER);
  expect(await listNotices(rider)).toMatchObject([
    { kind: 'ride_reminder', role: 'rider', routeId: route.id, date: '2027-03-01', seen: false },
    { kind: 'request_accepted', title: 'Marta aceptó tu solicitud', seen: true },
  ]);
  expect((await listNotices(rider, { language: 'en' }))[1].title).toBe(
    'Marta accepted your request',
  );
});

test('pages neither repeat nor miss notices of the same instant', async () => {
  const { rider, notifyRider } = await createNoticeFixture(world);
  await notifyRider(...Array(24).fill(PAUSE));
  const first = await rider.call('GET /api/notices');
  const rest = await listNotices(rider, { cursor: first.nextCursor });
  expect(first.items).toHaveLength(20);
  expect(new Set([...first.items, ...rest].map(({ id }) => id)).size).toBe(25);
});

test('only its reader can mark a notice as seen', async () => {
  const { driver, rider, notifyRider } = await createNoticeFixture(world);
  await notifyRider(PAUSE, REMINDER);
  const body = { ids: [(await listNotices(rider))[0].id] };
  await driver.call('POST /api/notices/seen', { body });
  expect((await rider.call('GET /api/badges')).notices).toBe(2);
  await rider.call('POST /api/notices/seen', { body });
  expect((await rider.call('GET /api/badges')).notices).toBe(1);
});

test('badges follow a request from the inbox to its answer being seen', async () => {
  const [driver, rider] = [await world.createUser(), await world.createUser()];
  const none = { notices: 0, messages: 0, pendingRequests: 0, requestUpdates: 0 };
  const { id } = await requestSeat(rider, await postRoute(driver));
  expect(await driver.call('GET /api/badges')).toEqual({ ...none, notices: 1, pendingRequests: 1 });

  await driver.call('POST /api/requests/:id/accept', { params: { id } });
  expect((await driver.call('GET /api/badges')).pendingRequests).toBe(0);
  expect(await rider.call('GET /api/badges')).toEqual({ ...none, notices: 1, requestUpdates: 1 });

  await rider.call('POST /api/notices/request-updates/seen');
  expect(await rider.call('GET /api/badges')).toEqual(none);
});

test("a deleted account's name and words leave other people's notices", async () => {
  const { driver, rider, notifyRider } = await createNoticeFixture(world);
  await notifyRider(
    { kind: 'ride_skipped', details: { dates: ['2027-03-02'], reason: 'Call 209 555 0134' } },
    { kind: 'pickup_changed', details: { place: 'My house, 209 555 0134', time: '07:20' } },
  );
  await driver.call('DELETE /api/me');
  const notices = await listNotices(rider);
  expect(notices[0].title).toBe('Your driver deleted the route');
  expect(JSON.stringify(notices)).not.toMatch(/Marta|555 0134/);
});

test('notices outlast the furthest skip, and are then dropped', async () => {
  const { rider } = await createNoticeFixture(world);
  const listStoredNotices = () =>
    world.db
      .selectFrom('notices')
      .selectAll()
      .where('userId', '=', rider.id)
      .where('kind', '=', 'request_accepted')
      .execute();
  await world.advanceClock(91 * DAY_MS);
  expect(await listStoredNotices()).toHaveLength(1);
  await world.advanceClock(30 * DAY_MS);
  expect(await listStoredNotices()).toEqual([]);
});
