import { postRoute, seatRider } from '../support/carpool';
import type { TestUser, World } from '../support/world';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Marta drives Luis, by default at 07:30 from Monday to Friday. */
export async function createCarpool(world: World, routeFields = {}) {
  const driver = await world.createUser({ displayName: 'Marta' });
  const route = await postRoute(driver, routeFields);

  async function addRider(requestFields = {}, profile = {}) {
    const rider = await world.createUser(profile);
    return Object.assign(rider, { request: await seatRider(driver, rider, route, requestFields) });
  }

  const rider = await addRider({}, { displayName: 'Luis' });
  return { driver, rider, route, addRider };
}

export const listRides = async (user: TestUser) => (await user.call('GET /api/rides')).items;

export const findRide = async (user: TestUser, date: string) =>
  (await listRides(user)).find((ride) => ride.date === date);

export const listSkippedDates = async (user: TestUser) =>
  (await listRides(user)).filter((ride) => ride.skipped).map((ride) => ride.date);

export const skipDate = (user: TestUser, route, date: string, body = {}) =>
  user.call('PUT /api/routes/:id/skips/:date', { params: { id: route.id, date }, body });

export const undoSkip = (user: TestUser, route, date: string, query = {}) =>
  user.call('DELETE /api/routes/:id/skips/:date', { params: { id: route.id, date }, query });

export const completeRide = (driver: TestUser, route, date: string, riders, fields = {}) =>
  driver.call('POST /api/routes/:id/completions', {
    params: { id: route.id },
    body: { date, riderIds: riders.map((rider) => rider.id), ...fields },
  });

export const setPickup = (driver: TestUser, rider, body) =>
  driver.call('PUT /api/requests/:id/pickup', { params: { id: rider.request.id }, body });

export const removeRider = (driver: TestUser, rider) =>
  driver.call('POST /api/requests/:id/remove', { params: { id: rider.request.id } });
