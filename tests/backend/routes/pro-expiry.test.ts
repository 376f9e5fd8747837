import { expect, test } from 'vitest';
import { postRoute, postStoreEvent, subscribe } from '../support/carpool';
import { expectErrorCode } from '../support/assertions';
import { addRider, deleteRoute, editRoute, listNotices, listOwnRoutes } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

/** `routes` is oldest first, and `rider` has a seat on the newest. */
async function createExpiredProDriver() {
  const driver = await world.createUser();
  const receipt = await subscribe(driver);
  const routes = [];
  for (let index = 0; index < 4; index++) routes.push(await postRoute(driver));
  const rider = await addRider(world, { driver, route: routes[3] });
  await postStoreEvent(driver, receipt, 'expire');
  return { driver, rider, routes };
}

const listStatuses = async (driver) =>
  (await listOwnRoutes(driver)).map(({ status }) => status).reverse();
const mustChooseRoutes = async (driver) => (await driver.call('GET /api/me')).mustChooseRoutes;
const keepRoutes = (driver, routes) =>
  driver.call('POST /api/routes/keep', { body: { routeIds: routes.map(({ id }) => id) } });

test('expiry pauses the newest routes and notifies their riders', async () => {
  const { driver, rider } = await createExpiredProDriver();
  expect(await listStatuses(driver)).toEqual(['active', 'active', 'paused', 'paused']);
  expect(await listNotices(rider, 'route_paused')).toHaveLength(1);
});

test('resuming requires fewer than two active routes', async () => {
  const { driver, routes } = await createExpiredProDriver();
  await expectErrorCode(editRoute(driver, routes[3], { status: 'active' }), 'ROUTE_LIMIT');
  await editRoute(driver, routes[0], { status: 'paused' });
  expect((await editRoute(driver, routes[3], { status: 'active' })).status).toBe('active');
});

test('a driver over the limit can still edit an active route', async () => {
  const { driver, routes } = await createExpiredProDriver();
  expect((await editRoute(driver, routes[0], { status: 'active', seats: 3 })).seats).toBe(3);
});

test('keeping two routes swaps them in one step and ends the prompt', async () => {
  const { driver, rider, routes } = await createExpiredProDriver();
  await keepRoutes(driver, [routes[0], routes[3]]);
  expect(await listStatuses(driver)).toEqual(['active', 'paused', 'paused', 'active']);
  expect(await listNotices(rider, 'route_resumed')).toHaveLength(1);
  expect(await mustChooseRoutes(driver)).toBe(false);
});

test("keeping another driver's route is refused and changes nothing", async () => {
  const { driver, rider, routes } = await createExpiredProDriver();
  await expectErrorCode(keepRoutes(driver, [routes[3], await postRoute(rider)]), 'NOT_FOUND');
  expect(await listStatuses(driver)).toEqual(['active', 'active', 'paused', 'paused']);
});

test('deleting the last paused route ends the prompt', async () => {
  const { driver, routes } = await createExpiredProDriver();
  await deleteRoute(driver, routes[3]);
  expect(await mustChooseRoutes(driver)).toBe(true);
  await deleteRoute(driver, routes[2]);
  expect(await mustChooseRoutes(driver)).toBe(false);
});
