import { beforeEach, expect, test } from 'vitest';
import { offsetLatitude, postRoute, TRIP } from '../support/carpool';
import { blockUser } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';
import { clearSearchIndex, widenSearch } from './support';

const world = setUpSharedWorld();
let driver, rider;

beforeEach(async () => {
  await clearSearchIndex(world);
  [driver, rider] = await Promise.all([world.createUser(), world.createUser()]);
});

test.each([
  ['08:10', '06:45', '08:15'],
  ['06:00', '06:00', '09:00'],
  ['21:00', '00:00', '23:45'],
  ['23:50', '00:00', '23:59'],
])('a route at %s widens 07:00-08:00 to %s-%s', async (departTime, earliest, latest) => {
  await postRoute(driver, { departTime });
  expect(await widenSearch(rider)).toEqual({ days: [1], earliest, latest, count: 1 });
});

test('the narrowest window that finds a route is chosen', async () => {
  await postRoute(driver, { departTime: '08:30' });
  await postRoute(driver, { departTime: '10:00' });
  expect(await widenSearch(rider)).toMatchObject({ latest: '08:30', count: 1 });
});

test('widening back past midnight moves the window to the previous weekday', async () => {
  await postRoute(driver, { days: [6], departTime: '23:45' });
  const sundayMorning = { days: [0], earliest: '00:00', latest: '01:00' };
  expect(await widenSearch(rider, sundayMorning)).toEqual({
    days: [6],
    earliest: '23:45',
    latest: '01:15',
    count: 1,
  });
});

test('the count is zero when no route is near enough', async () => {
  await postRoute(driver, { originLat: offsetLatitude(TRIP.originLat, 6) });
  expect(await widenSearch(rider)).toMatchObject({ count: 0 });
});

test("the count excludes a blocked driver's routes", async () => {
  await postRoute(driver, { departTime: '08:30' });
  await blockUser(rider, driver);
  expect(await widenSearch(rider)).toMatchObject({ count: 0 });
});
