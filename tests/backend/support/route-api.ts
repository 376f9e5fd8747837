// Fixtures and API wrappers for the route and request tests.

import { postRoute, requestSeat, SEARCH, seatRider } from './carpool';
import type { World } from './world';

export async function createPendingRequest(world: World, routeFields = {}, requestFields = {}) {
  const [driver, rider] = [await world.createUser(), await world.createUser()];
  const route = await postRoute(driver, routeFields);
  return { driver, rider, route, request: await requestSeat(rider, route, requestFields) };
}

export async function createAcceptedRequest(world: World, routeFields = {}, requestFields = {}) {
  const fixture = await createPendingRequest(world, routeFields, requestFields);
  return { ...fixture, request: await decideRequest(fixture.driver, 'accept', fixture.request) };
}

export async function addRider(world: World, { driver, route }, requestFields = {}) {
  const rider = await world.createUser();
  await seatRider(driver, rider, route, requestFields);
  return rider;
}

export const getRoute = (user, { id }) => user.call('GET /api/routes/:id', { params: { id } });

export const editRoute = (driver, { id }, body) =>
  driver.call('PATCH /api/routes/:id', { params: { id }, body });

export const deleteRoute = (driver, { id }) =>
  driver.call('DELETE /api/routes/:id', { params: { id } });

export const listOwnRoutes = async (driver) => (await driver.call('GET /api/routes/mine')).items;

export const decideRequest = (user, action, { id }, body = {}) =>
  user.call(`POST /api/requests/:id/${action}`, { params: { id }, body });

export const keepDays = (rider, { id }, days) =>
  rider.call('PATCH /api/requests/:id', { params: { id }, body: { days } });

export const setPickup = (driver, { id }, body) =>
  driver.call('PUT /api/requests/:id/pickup', { params: { id }, body });

export const blockUser = (user, { id }) =>
  user.call('PUT /api/blocks/:userId', { params: { userId: id } });

export const unblockUser = (user, { id }) =>
  user.call('DELETE /api/blocks/:userId', { params: { userId: id } });

export const listRequests = async (user, as = 'rider', filter = {}) =>
  (await user.call('GET /api/requests', { query: { as, ...filter } })).items;

/** Oldest first. */
export async function listNotices(user, kind) {
  const { items } = await user.call('GET /api/notices');
  return items.filter((notice) => notice.kind === kind).reverse();
}

export async function listAllPages(user, endpoint, query = {}) {
  const items = [];
  let cursor;
  do {
    const page = await user.call(endpoint, { query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Searches Monday at the route's exact departure, which should be unique within the test file. */
export async function isSearchable(user, { id, departTime }) {
  const body = { ...SEARCH, earliest: departTime, latest: departTime };
  const { items } = await user.call('POST /api/routes/search', { body });
  return items.some((route) => route.id === id);
}

/** Maps each outcome of the calls, `OK` or an error code, to its count. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'OK' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
