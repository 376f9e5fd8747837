import { describe, expect, test } from 'vitest';
import { expectErrorCode, expectFieldError } from '../support/assertions';
import {
  addRider,
  createAcceptedRequest,
  createPendingRequest,
  decideRequest,
  getRoute,
  isSearchable,
  keepDays,
  listNotices,
  listRequests,
  setPickup,
} from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();
const PICKUP = { place: 'The library', time: '07:40' };

describe('dropping a weekday', () => {
  test('frees that day and keeps the others', async () => {
    const { rider, route, request } = await createAcceptedRequest(world, {
      seats: 1,
      days: [1, 2],
      departTime: '11:00',
    });
    expect(await keepDays(rider, request, [2])).toMatchObject({
      status: 'accepted',
      days: [2],
      route: { seatsLeft: { 1: 1, 2: 0 } },
    });
    expect(await isSearchable(await world.createUser(), route)).toBe(true);
  });

  test('notifies the driver once, even if repeated', async () => {
    const { driver, rider, request } = await createAcceptedRequest(world, { days: [1, 2] });
    await keepDays(rider, request, [2]);
    await keepDays(rider, request, [2]);
    expect(await listNotices(driver, 'request_days_dropped')).toMatchObject([
      { title: expect.stringContaining('Mon') },
    ]);
  });

  test('cannot add a day', async () => {
    const { rider, request } = await createAcceptedRequest(world, {}, { days: [1] });
    await expectFieldError(keepDays(rider, request, [1, 2]), { days: 'DAY_NOT_OFFERED' });
  });

  test('is refused on a closed request', async () => {
    const { driver, rider, request } = await createAcceptedRequest(world);
    await decideRequest(driver, 'remove', request);
    await expectErrorCode(keepDays(rider, request, [1]), 'REQUEST_CHANGED');
  });

  test('is forbidden to the driver', async () => {
    const { driver, request } = await createAcceptedRequest(world);
    await expectErrorCode(keepDays(driver, request, [1]), 'FORBIDDEN');
  });
});

describe('a pickup note', () => {
  test('reaches the rider with one notice, even if repeated', async () => {
    const { driver, rider, request } = await createAcceptedRequest(world);
    await setPickup(driver, request, PICKUP);
    await setPickup(driver, request, PICKUP);
    expect(await listRequests(rider)).toMatchObject([{ pickup: PICKUP }]);
    expect(await listNotices(rider, 'pickup_changed')).toHaveLength(1);
  });

  test('is hidden from the other riders', async () => {
    const { driver, route, request } = await createAcceptedRequest(world);
    const otherRider = await addRider(world, { driver, route });
    await setPickup(driver, request, PICKUP);
    const responses = [
      await getRoute(otherRider, route),
      await listRequests(otherRider, 'rider', { routeId: route.id }),
      await listRequests(otherRider, 'driver', { routeId: route.id }),
    ];
    expect(JSON.stringify(responses)).not.toContain(PICKUP.place);
  });

  test('requires an accepted request', async () => {
    const { driver, request } = await createPendingRequest(world);
    await expectErrorCode(setPickup(driver, request, PICKUP), 'NOT_A_RIDER');
  });

  test('is forbidden to the rider', async () => {
    const { rider, request } = await createAcceptedRequest(world);
    await expectErrorCode(setPickup(rider, request, PICKUP), 'FORBIDDEN');
  });
});
