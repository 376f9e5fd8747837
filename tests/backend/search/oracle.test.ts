import { transact } from '@tuleruta/backend/infrastructure/transaction';
import { refreshSearch } from '@tuleruta/backend/modules/search/service';
import { fromMinutes, WEEKDAYS } from '@tuleruta/contract/calendar';
import { CITY_CENTER } from '@tuleruta/contract/geo';
import { PAGE_SIZE } from '@tuleruta/contract/limits';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { searchByBruteForce } from '../../../dev/server/search-oracle';
import { offsetLatitude } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';
import { searchIds, widenSearch } from './support';

const world = setUpSharedWorld();

const RUN_COUNT = 40;

// Points spread over about 9 km, so many lie near the 5 km limit. Origins are in the far north of
// the service area, where the bounding box is tightest. Repeated points give ties in the order.
const offset = fc.noBias(fc.integer({ min: -45_000, max: 45_000 })).map((micro) => micro / 1e6);
const offsets = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(offset, offset, offset, offset) },
  { weight: 1, arbitrary: fc.constant([0, 0, 0, 0]) },
);
const tripEnds = offsets.map(([a, b, c, d]) => ({
  originLat: offsetLatitude(CITY_CENTER.lat, 34) + a,
  originLng: CITY_CENTER.lng + b,
  destLat: CITY_CENTER.lat + c,
  destLng: CITY_CENTER.lng + d,
}));
const days = fc.subarray([...WEEKDAYS], { minLength: 1 });
const steppedTime = fc.nat(95).map((step) => fromMinutes(step * 15));

const routePlan = fc.record({
  ends: tripEnds,
  days,
  departTime: fc.oneof(steppedTime, fc.nat(1439).map(fromMinutes)),
  seats: fc.integer({ min: 1, max: 2 }),
  status: fc.constantFrom('active', 'active', 'active', 'paused'),
  isPro: fc.boolean(),
  acceptedDays: fc.subarray([...WEEKDAYS]),
});
const searchQuery = fc
  .record({ ends: tripEnds, days, earliest: steppedTime, latest: steppedTime })
  .map(({ ends, ...window }) => ({ ...ends, ...window }));

const routes = [];
let rider;

async function insertRoute({ db, now }, { ends, isPro, acceptedDays, ...fields }, users) {
  const { id } = await db
    .insertInto('routes')
    .values({
      ...ends,
      ...fields,
      driverId: isPro ? users.proDriver.id : users.freeDriver.id,
      originLabel: 'Origin',
      destLabel: 'Destination',
      pickupRadiusKm: 1,
      priceCents: 300,
      notes: '',
      createdAt: now,
      updatedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const request = { routeId: id, riderId: users.passenger.id, days: acceptedDays, note: '' };
  await db
    .insertInto('seatRequests')
    .values({ ...request, status: 'accepted', createdAt: now, decidedAt: now })
    .execute();
  const freeDays = fields.days.filter((day) => fields.seats > 1 || !acceptedDays.includes(day));
  return { ...ends, ...fields, id, isPro, freeDays };
}

beforeAll(async () => {
  rider = await world.createUser();
  const users = {
    proDriver: await world.createUser({ isPro: true }),
    freeDriver: await world.createUser(),
    passenger: await world.createUser(),
  };
  await transact(world.context, async (work) => {
    for (const plan of fc.sample(routePlan, 500)) routes.push(await insertRoute(work, plan, users));
    await refreshSearch(
      work,
      routes.map(({ id }) => id),
    );
  });
});

test('the pages of a search equal the brute-force oracle', async () => {
  const matchCounts = [];
  await fc.assert(
    fc.asyncProperty(searchQuery, async (query) => {
      const expected = searchByBruteForce(routes, query);
      expect(await searchIds(rider, query)).toEqual(expected);
      matchCounts.push(expected.length);
    }),
    { numRuns: RUN_COUNT },
  );
  expect(Math.max(...matchCounts)).toBeGreaterThan(3 * PAGE_SIZE);
});

const narrowQuery = searchQuery.map((query) => ({ ...query, latest: query.earliest }));

test('the widened count equals the oracle for the widened window', () =>
  fc.assert(
    fc.asyncProperty(narrowQuery, async (query) => {
      const { count, ...window } = await widenSearch(rider, query);
      expect(searchByBruteForce(routes, { ...query, ...window })).toHaveLength(count);
    }),
    { numRuns: RUN_COUNT },
  ));

test('a widened window keeps every match of the original', () =>
  fc.assert(
    fc.asyncProperty(searchQuery, async (query) => {
      const { count, ...window } = await widenSearch(rider, query);
      expect(searchByBruteForce(routes, { ...query, ...window })).toEqual(
        expect.arrayContaining(searchByBruteForce(routes, query)),
      );
    }),
    { numRuns: RUN_COUNT },
  ));
