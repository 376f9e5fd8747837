import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@tuleruta/contract/limits';
import { newRoute } from '@tuleruta/contract/schemas/routes';
import { expect, test } from 'vitest';
import { postRoute, ROUTE } from '../support/carpool';
import { expectErrorCode, expectFieldError } from '../support/assertions';
import { countOutcomes, deleteRoute, listAllPages, listOwnRoutes } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

test('a new route is active, one-way and empty by default', async () => {
  const driver = await world.createUser();
  expect(await postRoute(driver)).toMatchObject({
    ...ROUTE,
    status: 'active',
    returnTime: null,
    notes: '',
    seatsLeft: { 1: 2, 2: 2, 3: 2, 4: 2, 5: 2 },
    pendingCount: 0,
    riderCount: 0,
    driver: { id: driver.id, displayName: driver.displayName, isPro: false, points: 0 },
  });
});

test('days are sorted and deduplicated', async () => {
  const route = await postRoute(await world.createUser(), { days: [5, 0, 5, 2] });
  expect(route.days).toEqual([0, 2, 5]);
});

test.each([0, 0.07, 4.35, 19.99, 50])('a price of %d is stored exactly', async (pricePerSeat) => {
  expect(await postRoute(await world.createUser(), { pricePerSeat })).toMatchObject({
    pricePerSeat,
  });
});

test('the schema accepts every whole-cent price', () => {
  const prices = Array.from({ length: 5001 }, (_, cents) => cents / 100);
  expect(prices.filter((price) => !newRoute.shape.pricePerSeat.safeParse(price).success)).toEqual(
    [],
  );
});

test.each([
  ['seats', 0, 'OUT_OF_RANGE'],
  ['seats', 7, 'OUT_OF_RANGE'],
  ['pricePerSeat', 50.01, 'PRICE_OUT_OF_RANGE'],
  ['pricePerSeat', 3.505, 'NOT_A_PRICE'],
  ['pickupRadiusKm', 0.4, 'OUT_OF_RANGE'],
  ['days', [], 'NO_DAYS'],
  ['notes', 'x'.repeat(301), 'TOO_LONG'],
  ['notes', 'No wetbacks', 'OFFENSIVE'],
  ['destLabel', 'No wetbacks', 'OFFENSIVE'],
])('invalid %s (case %#) is refused and stores nothing', async (field, value, problem) => {
  const driver = await world.createUser();
  await expectFieldError(postRoute(driver, { [field]: value }), { [field]: problem });
  expect(await listOwnRoutes(driver)).toEqual([]);
});

test.each(['originLat', 'destLat'])('%s must be in the service area', async (field) => {
  await expectErrorCode(
    postRoute(await world.createUser(), { [field]: 38.58 }),
    'OUTSIDE_SERVICE_AREA',
  );
});

test('an unfinished profile cannot post', async () => {
  const driver = await world.createUser({ termsAcceptedAt: null });
  await expectErrorCode(postRoute(driver), 'PROFILE_INCOMPLETE');
});

test('paused routes count toward the free limit', async () => {
  const driver = await world.createUser();
  await postRoute(driver);
  await postRoute(driver, { status: 'paused' });
  await expectErrorCode(postRoute(driver, { status: 'paused' }), 'ROUTE_LIMIT');
});

test('deleted routes do not count toward the free limit', async () => {
  const driver = await world.createUser();
  await postRoute(driver);
  await deleteRoute(driver, await postRoute(driver));
  await postRoute(driver);
  expect(await listOwnRoutes(driver)).toHaveLength(2);
});

test('50 simultaneous creations by a free driver give two routes', async () => {
  const driver = await world.createUser();
  const calls = Array.from({ length: 50 }, () => postRoute(driver));
  expect(await countOutcomes(calls)).toEqual({ OK: 2, ROUTE_LIMIT: 48 });
  expect(await listOwnRoutes(driver)).toHaveLength(2);
});

test('retries of the creation that reaches the limit all return the same route', async () => {
  const driver = await world.createUser();
  await postRoute(driver);
  const clientId = randomUUID();
  const routes = await Promise.all([1, 2, 3].map(() => postRoute(driver, { clientId })));
  expect(new Set(routes.map(({ id }) => id)).size).toBe(1);
});

test("a Pro driver's routes are paged newest first", async () => {
  const driver = await world.createUser({ isPro: true, proExpiresAt: new Date('2030-01-01') });
  const expectedIds = [];
  for (let index = 0; index <= PAGE_SIZE; index++)
    expectedIds.unshift((await postRoute(driver)).id);
  const routes = await listAllPages(driver, 'GET /api/routes/mine');
  expect(routes.map(({ id }) => id)).toEqual(expectedIds);
});
