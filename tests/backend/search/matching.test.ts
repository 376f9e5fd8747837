import { beforeEach, describe, expect, test } from 'vitest';
import { offsetLatitude, postRoute, requestSeat, seatRider, TRIP } from '../support/carpool';
import {
  blockUser,
  decideRequest,
  deleteRoute,
  editRoute,
  getRoute,
  unblockUser,
} from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';
import { clearSearchIndex, searchIds, searchPage } from './support';

const world = setUpSharedWorld();
let driver, rider;

beforeEach(async () => {
  await clearSearchIndex(world);
  [driver, rider] = await Promise.all([world.createUser(), world.createUser()]);
});

describe('distance', () => {
  test.each(['originLat', 'destLat'])('%s matches up to 5 km and no further', async (field) => {
    const route = await postRoute(driver);
    expect(await searchIds(rider, { [field]: offsetLatitude(TRIP[field], 4.9999) })).toEqual([
      route.id,
    ]);
    expect(await searchIds(rider, { [field]: offsetLatitude(TRIP[field], 5.0001) })).toEqual([]);
  });

  test('the pickup radius does not extend the match', async () => {
    await postRoute(driver, { pickupRadiusKm: 5 });
    expect(await searchIds(rider, { originLat: offsetLatitude(TRIP.originLat, 6) })).toEqual([]);
  });

  test.each(['originLat', 'destLat'])('%s outside the service area is refused', (field) =>
    expect(searchPage(rider, { [field]: 38.58 })).rejects.toMatchObject({
      code: 'OUTSIDE_SERVICE_AREA',
    }),
  );
});

describe('time window', () => {
  test.each([
    ['06:59', 0],
    ['07:00', 1],
    ['08:00', 1],
    ['08:01', 0],
  ])('07:00 to 08:00 finds a route at %s %i times', async (departTime, expected) => {
    await postRoute(driver, { departTime });
    expect(await searchIds(rider)).toHaveLength(expected);
  });

  test('the part after midnight belongs to the next weekday', async () => {
    const sundayRoute = await postRoute(driver, { days: [0], departTime: '00:30' });
    await postRoute(driver, { days: [6], departTime: '00:30' });
    const saturdayNight = { days: [6], earliest: '23:00', latest: '01:00' };
    expect(await searchIds(rider, saturdayNight)).toEqual([sundayRoute.id]);
  });
});

describe('seats', () => {
  test('a route needs a free seat on at least one searched day', async () => {
    const route = await postRoute(driver, { seats: 1 });
    await seatRider(driver, await world.createUser(), route, { days: [1] });
    expect(await searchIds(rider, { days: [1] })).toEqual([]);
    expect(await searchIds(rider, { days: [1, 2] })).toEqual([route.id]);
  });

  test('a pending request holds no seat', async () => {
    const route = await postRoute(driver, { seats: 1 });
    await requestSeat(await world.createUser(), route);
    expect(await searchIds(rider)).toEqual([route.id]);
  });
});

describe('visibility', () => {
  test('drivers do not find their own routes', async () => {
    await postRoute(driver);
    expect(await searchIds(driver)).toEqual([]);
  });

  test('a route is hidden while it is paused', async () => {
    const route = await postRoute(driver);
    await editRoute(driver, route, { status: 'paused' });
    expect(await searchIds(rider)).toEqual([]);
    await editRoute(driver, route, { status: 'active' });
    expect(await searchIds(rider)).toEqual([route.id]);
  });

  test('an edited route is found at its new time only', async () => {
    const route = await postRoute(driver);
    await editRoute(driver, route, { departTime: '09:00' });
    expect(await searchIds(rider)).toEqual([]);
    expect(await searchIds(rider, { latest: '09:00' })).toEqual([route.id]);
  });

  test('a deleted route is hidden', async () => {
    await deleteRoute(driver, await postRoute(driver));
    expect(await searchIds(rider)).toEqual([]);
  });

  test("a deleted account's route is hidden", async () => {
    await postRoute(driver);
    await driver.call('DELETE /api/me');
    expect(await searchIds(rider)).toEqual([]);
  });

  test.each(['rider', 'driver'])('a block by the %s hides routes until undone', async (role) => {
    const route = await postRoute(driver);
    const [blocker, blocked] = role === 'rider' ? [rider, driver] : [driver, rider];
    await blockUser(blocker, blocked);
    expect(await searchIds(rider)).toEqual([]);
    await unblockUser(blocker, blocked);
    expect(await searchIds(rider)).toEqual([route.id]);
  });

  test('a block hides nothing from a third user', async () => {
    const route = await postRoute(driver);
    await blockUser(rider, driver);
    expect(await searchIds(await world.createUser())).toEqual([route.id]);
  });
});

describe('a result', () => {
  test('has the fields of the route detail, and both distances', async () => {
    const route = await postRoute(driver, { returnTime: '17:00', notes: '"Sí" \\ 🚗\nCash' });
    await seatRider(driver, await world.createUser(), route, { days: [1] });
    const { car, record, ...detail } = await getRoute(rider, route);
    const { items } = await searchPage(rider, {
      originLat: offsetLatitude(TRIP.originLat, 3),
      destLat: offsetLatitude(TRIP.destLat, 2),
    });
    expect(items).toEqual([
      { ...detail, originDistanceKm: expect.closeTo(3, 6), destDistanceKm: expect.closeTo(2, 6) },
    ]);
  });

  test("shows the driver's current name", async () => {
    await postRoute(driver);
    await driver.call('PATCH /api/me', { body: { displayName: 'Renamed Driver' } });
    const { items } = await searchPage(rider);
    expect(items[0].driver.displayName).toBe('Renamed Driver');
  });

  test("shows the rider's latest request", async () => {
    const route = await postRoute(driver);
    await decideRequest(rider, 'cancel', await requestSeat(rider, route));
    const { id, conversationId } = await requestSeat(rider, route);
    const { items } = await searchPage(rider);
    expect(items[0].myRequest).toEqual({ id, conversationId, status: 'pending' });
  });
});
