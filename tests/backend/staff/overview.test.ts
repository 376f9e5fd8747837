import { expect, test } from 'vitest';
import { postRoute, SEARCH, seatRider } from '../support/carpool';
import { completeRide } from '../rides/support';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

test('the overview counts routes, seats, rides and searches that found nothing', async () => {
  const staff = await world.createUser({ isStaff: true });
  const [driver, rider] = [await world.createUser(), await world.createUser()];
  const route = await postRoute(driver);
  await seatRider(driver, rider, route, { days: [1, 2, 3] });
  await completeRide(driver, route, '2027-03-01', [rider]);
  await rider.call('POST /api/routes/search', { body: SEARCH });
  await rider.call('POST /api/routes/search', { body: { ...SEARCH, days: [0] } });
  await world.runDueWork();

  const { days } = await staff.call('GET /api/staff/overview');
  expect(days).toHaveLength(28);
  expect(days.at(-1)).toEqual({
    date: '2027-03-01',
    people: 3,
    activeRoutes: 1,
    seatsOffered: 10,
    seatsFilled: 3,
    ridesCompleted: 1,
    searches: 2,
    emptySearches: 1,
  });
});
