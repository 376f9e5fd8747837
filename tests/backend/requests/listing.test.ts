import { PAGE_SIZE } from '@tuleruta/contract/limits';
import { expect, test } from 'vitest';
import { postRoute, requestSeat } from '../support/carpool';
import {
  addRider,
  createPendingRequest,
  decideRequest,
  listAllPages,
  listRequests,
} from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

test.each([
  [undefined, ['declined', 'accepted', 'pending']],
  ['pending', ['pending']],
  ['accepted', ['accepted']],
  ['open', ['accepted', 'pending']],
  ['closed', ['declined']],
])('status=%s lists %j', async (status, expectedStatuses) => {
  const { driver, route } = await createPendingRequest(world);
  await addRider(world, { driver, route });
  await decideRequest(driver, 'decline', await requestSeat(await world.createUser(), route));
  const requests = await listRequests(driver, 'driver', { status });
  expect(requests.map((request) => request.status)).toEqual(expectedStatuses);
});

test('routeId restricts the list to one route', async () => {
  const { driver, rider, route, request } = await createPendingRequest(world);
  await requestSeat(rider, await postRoute(driver));
  expect(await listRequests(driver, 'driver', { routeId: route.id })).toMatchObject([
    { id: request.id },
  ]);
});

test('the two roles of one account have separate lists', async () => {
  const { driver, rider, request: received } = await createPendingRequest(world);
  const sent = await requestSeat(driver, await postRoute(rider));
  expect(await listRequests(driver, 'driver')).toMatchObject([{ id: received.id }]);
  expect(await listRequests(driver, 'rider')).toMatchObject([{ id: sent.id }]);
});

test('requests are paged newest first', async () => {
  const { driver, route, request } = await createPendingRequest(world);
  const expectedIds = [request.id];
  for (let index = 0; index < PAGE_SIZE; index++) {
    expectedIds.unshift((await requestSeat(await world.createUser(), route)).id);
  }
  expect(await listRequests(driver, 'driver')).toHaveLength(PAGE_SIZE);
  const requests = await listAllPages(driver, 'GET /api/requests', { as: 'driver' });
  expect(requests.map(({ id }) => id)).toEqual(expectedIds);
});

test('order=status lists open requests first, across pages', async () => {
  const { driver, route, request } = await createPendingRequest(world);
  const pendingIds = [request.id];
  for (let index = 0; index < PAGE_SIZE; index++) {
    pendingIds.unshift((await requestSeat(await world.createUser(), route)).id);
  }
  const accepted = await requestSeat(await world.createUser(), route);
  const declined = await requestSeat(await world.createUser(), route);
  await decideRequest(driver, 'accept', accepted);
  await decideRequest(driver, 'decline', declined);

  const requests = await listAllPages(driver, 'GET /api/requests', {
    as: 'driver',
    order: 'status',
  });

  expect(requests.map(({ id }) => id)).toEqual([...pendingIds, accepted.id, declined.id]);
});
