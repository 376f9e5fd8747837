import { createRoute } from '@tuleruta/backend/modules/routes/service';
import { describe, expect, test } from 'vitest';
import { postRoute, requestSeat, ROUTE } from '../support/carpool';
import { findTablesContaining } from '../support/database-scan';
import { expectErrorCode } from '../support/assertions';
import {
  addRider,
  blockUser,
  createAcceptedRequest,
  createPendingRequest,
  editRoute,
  getRoute,
  listRequests,
  setPickup,
  unblockUser,
} from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

async function suspendUser({ id }) {
  const staff = await world.createUser({ isStaff: true });
  await staff.call('POST /api/staff/people/:id/suspend', { params: { id } });
}

describe('a block', () => {
  test("closes the pair's requests in both directions, and no others", async () => {
    const { driver, rider, route } = await createPendingRequest(world);
    const otherRider = await addRider(world, { driver, route });
    await requestSeat(driver, await postRoute(rider));
    await blockUser(driver, rider);
    expect(await listRequests(rider)).toMatchObject([{ status: 'declined' }]);
    expect(await listRequests(driver)).toMatchObject([{ status: 'cancelled' }]);
    expect(await listRequests(otherRider)).toMatchObject([{ status: 'accepted' }]);
  });

  test('hides the route detail', async () => {
    const { driver, rider, route } = await createAcceptedRequest(world);
    await blockUser(rider, driver);
    await expectErrorCode(getRoute(rider, route), 'NOT_FOUND');
  });

  test('hides later route edits from the closed request until it is undone', async () => {
    const { driver, rider, route } = await createAcceptedRequest(world);
    const changes = { departTime: '05:00', originLabel: 'Delta College', originLat: 37.996 };
    await blockUser(driver, rider);
    await editRoute(driver, route, changes);
    await blockUser(rider, driver);
    expect(await listRequests(rider)).toMatchObject([{ route: ROUTE }]);

    await unblockUser(driver, rider);
    await unblockUser(rider, driver);
    expect(await listRequests(rider)).toMatchObject([{ route: changes }]);
  });
});

describe('a suspension', () => {
  test("frees the rider's seats", async () => {
    const { driver, rider } = await createAcceptedRequest(world);
    await suspendUser(rider);
    expect(await listRequests(driver, 'driver')).toMatchObject([
      { status: 'cancelled', route: { seatsLeft: { 1: 2 } } },
    ]);
  });

  test('declines the requests that the driver can no longer answer', async () => {
    const { driver, rider } = await createPendingRequest(world);
    await suspendUser(driver);
    expect(await listRequests(rider)).toMatchObject([{ status: 'declined' }]);
  });

  test("hides the driver's route from users without a request", async () => {
    const { driver, route } = await createAcceptedRequest(world);
    await suspendUser(driver);
    await expectErrorCode(getRoute(await world.createUser(), route), 'NOT_FOUND');
  });

  test('stops a write that was authenticated before it', async () => {
    const driver = await world.createUser();
    await suspendUser(driver);
    await expectErrorCode(createRoute(world.context, driver.id, ROUTE), 'SUSPENDED');
  });
});

describe('an account deletion', () => {
  test('leaves the driver a cancelled request without a rider', async () => {
    const { driver, rider } = await createAcceptedRequest(world);
    await rider.call('DELETE /api/me');
    expect(await listRequests(driver, 'driver')).toMatchObject([
      { status: 'cancelled', riderId: null, rider: null },
    ]);
  });

  test('leaves the rider a cancelled request without a driver', async () => {
    const { driver, rider } = await createAcceptedRequest(world);
    await driver.call('DELETE /api/me');
    expect(await listRequests(rider)).toMatchObject([
      { status: 'cancelled', route: { deleted: true, driver: null, destLabel: ROUTE.destLabel } },
    ]);
  });

  test("erases the rider's note and pickup place", async () => {
    const address = '12 Private Ct';
    const { driver, rider, request } = await createAcceptedRequest(world, {}, { note: address });
    await setPickup(driver, request, { place: address, time: null });
    await rider.call('DELETE /api/me');
    expect(await findTablesContaining(world, address)).toEqual([]);
  });

  test("erases the driver's route notes, also after a block", async () => {
    const notes = 'Call 209 555 0142';
    const { driver, rider } = await createAcceptedRequest(world, { notes });
    await blockUser(rider, driver);
    await driver.call('DELETE /api/me');
    expect(await findTablesContaining(world, notes)).toEqual([]);
  });
});
