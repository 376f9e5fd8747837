import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../../dev/server/dev-server';
import { runDueWork } from '../../../dev/server/due-work';
import { SocketClient } from '../../../dev/server/socket-client';
import {
  offsetLatitude,
  postRoute,
  requestSeat,
  seatRider,
  subscribe,
  TRIP,
} from '../support/carpool';
import { blockUser, decideRequest, editRoute, listNotices } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';
import { removeAlert, saveAlert } from './support';

const world = setUpSharedWorld();
let driver, rider;

beforeEach(async () => {
  await world.db.deleteFrom('alerts').execute();
  [driver, rider] = await Promise.all([world.createUser(), world.createUser()]);
});

async function getAlertedRouteIds(user) {
  await world.runDueWork();
  return (await listNotices(user, 'alert_matched')).map(({ routeId }) => routeId);
}

async function postFullRoute() {
  const route = await postRoute(driver, { seats: 1 });
  const passenger = await world.createUser();
  return { route, passenger, request: await seatRider(driver, passenger, route) };
}

describe('an alert fires', () => {
  test('for a new route', async () => {
    await saveAlert(rider);
    const route = await postRoute(driver);
    expect(await getAlertedRouteIds(rider)).toEqual([route.id]);
  });

  test.each([
    ['departTime', '09:00', '07:45'],
    ['days', [2], [1, 2]],
    ['originLat', offsetLatitude(TRIP.originLat, 6), TRIP.originLat],
    ['status', 'paused', 'active'],
  ])('when a change of %s makes a route match', async (field, before, after) => {
    const route = await postRoute(driver, { [field]: before });
    await saveAlert(rider);
    await editRoute(driver, route, { [field]: after });
    expect(await getAlertedRouteIds(rider)).toEqual([route.id]);
  });

  test.each([
    ['a cancellation', ({ passenger, request }) => decideRequest(passenger, 'cancel', request)],
    ['a removal', ({ request }) => decideRequest(driver, 'remove', request)],
    ['an added seat', ({ route }) => editRoute(driver, route, { seats: 2 })],
    ['a deleted account', ({ passenger }) => passenger.call('DELETE /api/me')],
  ])('when %s frees a seat', async (_cause, freeSeat) => {
    const carpool = await postFullRoute();
    await saveAlert(rider);
    await freeSeat(carpool);
    expect(await getAlertedRouteIds(rider)).toEqual([carpool.route.id]);
  });

  test('for a rider who was declined while the car was full', async () => {
    const { route, passenger, request } = await postFullRoute();
    await decideRequest(driver, 'decline', await requestSeat(rider, route));
    await saveAlert(rider);
    await decideRequest(passenger, 'cancel', request);
    expect(await getAlertedRouteIds(rider)).toEqual([route.id]);
  });

  test('on the next weekday for the part of its window after midnight', async () => {
    await saveAlert(rider, { days: [6], earliest: '23:00', latest: '01:00' });
    const sundayRoute = await postRoute(driver, { days: [0], departTime: '00:30' });
    await postRoute(driver, { days: [6], departTime: '00:30' });
    expect(await getAlertedRouteIds(rider)).toEqual([sundayRoute.id]);
  });

  test('with a push', async () => {
    await rider.call('PUT /api/me/push-token', { body: { token: 'rider-device' } });
    await saveAlert(rider);
    await postRoute(driver);
    await world.runDueWork();
    const { body } = await rider.send('GET /dev/pushes', { query: { userId: rider.id } });
    expect(body.items).toMatchObject([{ title: 'A ride matches your alert' }]);
  });
});

describe('a route is announced once', () => {
  test('when it is paused and resumed', async () => {
    await saveAlert(rider);
    const route = await postRoute(driver);
    await world.runDueWork();
    await editRoute(driver, route, { status: 'paused' });
    await editRoute(driver, route, { status: 'active' });
    expect(await getAlertedRouteIds(rider)).toEqual([route.id]);
  });

  test("when it matches two of a rider's alerts", async () => {
    await saveAlert(rider, { days: [1] });
    await saveAlert(rider, { days: [2] });
    const route = await postRoute(driver);
    expect(await getAlertedRouteIds(rider)).toEqual([route.id]);
  });

  test('when two servers match alerts at the same time', async () => {
    const secondServer = await startDevServer({
      databaseUrl: world.databaseUrl,
      services: { clock: world.clock },
    });
    onTestFinished(secondServer.stop);
    await subscribe(driver);
    await saveAlert(rider);
    const routes = await Promise.all(Array.from({ length: 15 }, () => postRoute(driver)));
    await Promise.all([world.runDueWork(), runDueWork(secondServer.context)]);
    expect((await getAlertedRouteIds(rider)).sort()).toEqual(routes.map(({ id }) => id).sort());
  });
});

describe('an alert does not fire', () => {
  test.each([
    ['origin', { originLat: offsetLatitude(TRIP.originLat, 5.01) }],
    ['destination', { destLat: offsetLatitude(TRIP.destLat, 5.01) }],
    ['time', { departTime: '08:01' }],
    ['weekday', { days: [2] }],
    ['status', { status: 'paused' }],
  ])('for a route with the wrong %s', async (_name, fields) => {
    await saveAlert(rider);
    await postRoute(driver, fields);
    expect(await getAlertedRouteIds(rider)).toEqual([]);
  });

  test('for a route that already matched when it was saved, even after an edit', async () => {
    const route = await postRoute(driver);
    await saveAlert(rider);
    await editRoute(driver, route, { departTime: '07:45' });
    expect(await getAlertedRouteIds(rider)).toEqual([]);
  });

  test("for the user's own route", async () => {
    await saveAlert(driver);
    await postRoute(driver);
    expect(await getAlertedRouteIds(driver)).toEqual([]);
  });

  test('for the seat that the rider has just cancelled', async () => {
    const { passenger, request } = await postFullRoute();
    await saveAlert(passenger);
    await decideRequest(passenger, 'cancel', request);
    expect(await getAlertedRouteIds(passenger)).toEqual([]);
  });

  test.each(['rider', 'driver'])('after a block by the %s', async (role) => {
    const [blocker, blocked] = role === 'rider' ? [rider, driver] : [driver, rider];
    await blockUser(blocker, blocked);
    await saveAlert(rider);
    await postRoute(driver);
    expect(await getAlertedRouteIds(rider)).toEqual([]);
  });

  test('after it is removed', async () => {
    await removeAlert(rider, await saveAlert(rider));
    await postRoute(driver);
    expect(await getAlertedRouteIds(rider)).toEqual([]);
  });

  test('while its user is suspended', async () => {
    const setSuspendedAt = (suspendedAt) =>
      world.db.updateTable('users').set({ suspendedAt }).where('id', '=', rider.id).execute();
    await saveAlert(rider);
    await setSuspendedAt(world.clock.now());
    await postRoute(driver);
    await world.runDueWork();
    await setSuspendedAt(null);
    expect(await getAlertedRouteIds(rider)).toEqual([]);
  });
});

test("a match invalidates the rider's search results over the socket", async () => {
  await saveAlert(rider);
  const socket = await SocketClient.connect(rider);
  onTestFinished(() => socket.close());

  await postRoute(driver);
  await world.runDueWork();

  await expect
    .poll(() => socket.getFrames('changed').flatMap(({ topics }) => topics))
    .toContain('routes');
});
