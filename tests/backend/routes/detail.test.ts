import { DAY_MS } from '@tuleruta/contract/calendar';
import { describe, expect, test } from 'vitest';
import { CAR, requestSeat } from '../support/carpool';
import {
  addRider,
  createAcceptedRequest,
  createPendingRequest,
  decideRequest,
  getRoute,
  listOwnRoutes,
  listRequests,
} from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

test("myRequest is the viewer's latest request", async () => {
  const { driver, rider, route, request } = await createPendingRequest(world);
  await decideRequest(driver, 'decline', request);
  const { id, conversationId } = await requestSeat(rider, route);
  expect((await getRoute(rider, route)).myRequest).toEqual({
    id,
    status: 'pending',
    conversationId,
  });
  expect((await getRoute(await world.createUser(), route)).myRequest).toBeNull();
});

test("the driver's list counts pending requests and riders", async () => {
  const { driver, route } = await createPendingRequest(world);
  await addRider(world, { driver, route });
  await addRider(world, { driver, route });
  expect(await listOwnRoutes(driver)).toMatchObject([{ pendingCount: 1, riderCount: 2 }]);
});

test('a rider sees the plate only while accepted', async () => {
  const { driver, rider, route, request } = await createPendingRequest(world);
  await driver.call('PATCH /api/me', { body: { car: CAR } });
  expect((await getRoute(rider, route)).car).toEqual({ ...CAR, plate: null });
  await decideRequest(driver, 'accept', request);
  expect((await getRoute(rider, route)).car).toEqual(CAR);
  await decideRequest(driver, 'remove', request);
  expect((await getRoute(rider, route)).car).toEqual({ ...CAR, plate: null });
});

describe('track record', () => {
  test('memberSince is the date in Stockton', async () => {
    world.clock.set(new Date('2027-03-01T22:00:00-08:00'));
    const { rider, route } = await createPendingRequest(world);
    expect((await getRoute(rider, route)).record.memberSince).toBe('2027-03-01');
  });

  test('a completed ride counts for the driver and the rider', async () => {
    const { driver, rider, route } = await createAcceptedRequest(world);
    const body = { date: '2027-03-01', riderIds: [rider.id] };
    await driver.call('POST /api/routes/:id/completions', { params: { id: route.id }, body });
    expect((await getRoute(rider, route)).record.ridesCompleted).toBe(1);
    expect(await listRequests(driver, 'driver')).toMatchObject([
      { rider: { record: { ridesCompleted: 1 } } },
    ]);
  });

  test("a skip with under 12 hours' notice counts for 90 days", async () => {
    const { driver, rider, route } = await createAcceptedRequest(world);
    for (const date of ['2027-03-01', '2027-03-02']) {
      await driver.call('PUT /api/routes/:id/skips/:date', { params: { id: route.id, date } });
    }
    await world.advanceClock(89 * DAY_MS);
    expect((await getRoute(rider, route)).record.lateCancellations).toBe(1);
    await world.advanceClock(DAY_MS);
    expect((await getRoute(rider, route)).record.lateCancellations).toBe(0);
  });
});
