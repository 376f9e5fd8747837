import { describe, expect, test } from 'vitest';
import { requestSeat } from '../support/carpool';
import { expectErrorCode, expectFieldError } from '../support/assertions';
import {
  addRider,
  createAcceptedRequest,
  createPendingRequest,
  decideRequest,
  deleteRoute,
  editRoute,
  getRoute,
  isSearchable,
  listNotices,
  listRequests,
  setPickup,
} from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

describe('editing', () => {
  test.each([
    [{ departTime: '06:45' }, /6:45.*7:30/],
    [{ returnTime: '17:00' }, /5:00.*one way/],
    [{ pricePerSeat: 4.25 }, /\$4\.25.*\$3\.50/],
    [{ originLabel: 'Delta College', originLat: 37.996 }, /Delta College.*Hammer/],
  ])('%o notifies the rider of the new and the old value', async (changes, expectedText) => {
    const { driver, rider, route } = await createAcceptedRequest(world);
    expect(await editRoute(driver, route, changes)).toMatchObject(changes);
    expect(await listNotices(rider, 'route_edited')).toMatchObject([
      { body: expect.stringMatching(expectedText) },
    ]);
  });

  test('a pending rider is notified too', async () => {
    const { driver, rider, route } = await createPendingRequest(world);
    await editRoute(driver, route, { pricePerSeat: 9 });
    expect(await listNotices(rider, 'route_edited')).toHaveLength(1);
  });

  test('notes, seats and unchanged values notify nobody', async () => {
    const { driver, rider, route } = await createAcceptedRequest(world);
    await editRoute(driver, route, { notes: 'No smoking', seats: 4, days: [5, 4, 3, 2, 1] });
    expect(await listNotices(rider, 'route_edited')).toEqual([]);
  });

  test('seats cannot go below the riders of the busiest day', async () => {
    const { driver, route } = await createAcceptedRequest(world);
    await addRider(world, { driver, route }, { days: [1] });
    await expectErrorCode(editRoute(driver, route, { seats: 1 }), 'SEATS_BELOW_RIDERS');
  });

  test('a day dropped in the same edit does not limit the seats', async () => {
    const { driver, route } = await createAcceptedRequest(world);
    await addRider(world, { driver, route }, { days: [1] });
    expect((await editRoute(driver, route, { seats: 1, days: [2] })).seatsLeft).toEqual({ 2: 0 });
  });

  test('a request loses dropped days and gains no added day', async () => {
    const { driver, rider, route } = await createAcceptedRequest(world);
    await editRoute(driver, route, { days: [4, 5, 6] });
    expect(await listRequests(rider)).toMatchObject([{ status: 'accepted', days: [4, 5] }]);
  });

  test.each([
    ['removed', createAcceptedRequest],
    ['declined', createPendingRequest],
  ])('a request with no remaining day is %s', async (status, createFixture) => {
    const { driver, rider, route } = await createFixture(world, {}, { days: [1] });
    await editRoute(driver, route, { days: [2] });
    expect(await listRequests(rider)).toMatchObject([{ status, days: [1] }]);
    expect(await listNotices(rider, `request_${status}`)).toHaveLength(1);
  });

  test('a rider removed by a dropped day is notified of the new days', async () => {
    const { driver, rider, route } = await createAcceptedRequest(world, { days: [1] });
    await editRoute(driver, route, { days: [2] });
    expect(await listNotices(rider, 'route_edited')).toMatchObject([
      { body: expect.stringMatching(/Tue.*Mon/) },
    ]);
  });

  test('a new departure time clears the agreed pickup time', async () => {
    const { driver, rider, route, request } = await createAcceptedRequest(world);
    await setPickup(driver, request, { place: 'The library', time: '07:40' });
    await editRoute(driver, route, { departTime: '06:00' });
    expect(await listRequests(rider)).toMatchObject([
      { pickup: { place: 'The library', time: null } },
    ]);
  });

  test('a single coordinate cannot leave the service area', async () => {
    const { driver, route } = await createPendingRequest(world);
    await expectErrorCode(editRoute(driver, route, { destLng: -122.4 }), 'OUTSIDE_SERVICE_AREA');
  });

  test('edited notes are screened for slurs', async () => {
    const { driver, route } = await createPendingRequest(world);
    await expectFieldError(editRoute(driver, route, { notes: 'No wetbacks' }), {
      notes: 'OFFENSIVE',
    });
  });

  test('only the driver can edit', async () => {
    const { rider, route } = await createAcceptedRequest(world);
    await expectErrorCode(editRoute(rider, route, { pricePerSeat: 0 }), 'NOT_FOUND');
  });
});

describe('pausing', () => {
  test('a rider keeps the seat and is notified once of the pause and of the resumption', async () => {
    const { driver, rider, route } = await createAcceptedRequest(world);
    for (const status of ['paused', 'paused', 'active', 'active'])
      await editRoute(driver, route, { status });
    expect(await listRequests(rider)).toMatchObject([{ status: 'accepted' }]);
    expect(await listNotices(rider, 'route_paused')).toHaveLength(1);
    expect(await listNotices(rider, 'route_resumed')).toHaveLength(1);
  });

  test('a route is hidden from search until it resumes', async () => {
    const { driver, rider, route } = await createPendingRequest(world, { departTime: '11:00' });
    await editRoute(driver, route, { status: 'paused' });
    expect(await isSearchable(rider, route)).toBe(false);
    await editRoute(driver, route, { status: 'active' });
    expect(await isSearchable(rider, route)).toBe(true);
  });

  test('a paused route takes no request and no accept', async () => {
    const { driver, route, request } = await createPendingRequest(world);
    await editRoute(driver, route, { status: 'paused' });
    await expectErrorCode(requestSeat(await world.createUser(), route), 'ROUTE_PAUSED');
    await expectErrorCode(decideRequest(driver, 'accept', request), 'ROUTE_PAUSED');
  });
});

describe('deleting', () => {
  test.each([
    ['accepted', createAcceptedRequest],
    ['pending', createPendingRequest],
  ])(
    'a request that was %s is cancelled and still shows the route',
    async (_status, createFixture) => {
      const { driver, rider, route } = await createFixture(world);
      await deleteRoute(driver, route);
      expect(await listRequests(rider)).toMatchObject([
        { status: 'cancelled', route: { deleted: true, destLabel: route.destLabel } },
      ]);
    },
  );

  test('a repeated deletion succeeds and notifies once', async () => {
    const { driver, rider, route } = await createPendingRequest(world);
    await Promise.all([deleteRoute(driver, route), deleteRoute(driver, route)]);
    expect(await listNotices(rider, 'route_deleted')).toHaveLength(1);
  });

  test('a deleted route cannot be found, read, edited or requested', async () => {
    const { driver, rider, route } = await createPendingRequest(world, { departTime: '12:00' });
    await deleteRoute(driver, route);
    expect(await isSearchable(rider, route)).toBe(false);
    await expectErrorCode(getRoute(driver, route), 'NOT_FOUND');
    await expectErrorCode(editRoute(driver, route, { seats: 3 }), 'NOT_FOUND');
    await expectErrorCode(requestSeat(rider, route), 'NOT_FOUND');
  });

  test('only the driver can delete', async () => {
    const { rider, route } = await createAcceptedRequest(world);
    await expectErrorCode(deleteRoute(rider, route), 'NOT_FOUND');
  });
});
