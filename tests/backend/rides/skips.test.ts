import { describe, expect, test } from 'vitest';
import { setUpSharedWorld } from '../support/shared-world';
import { editRoute, listNotices } from '../support/route-api';
import {
  completeRide,
  createCarpool,
  EVERY_DAY,
  findRide,
  listSkippedDates,
  skipDate,
  undoSkip,
} from './support';

const world = setUpSharedWorld();
const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-03-01', '2027-03-02', '2027-03-03'];

describe('skipping', () => {
  test('a driver skips for the whole car', async () => {
    const { driver, rider, route, addRider } = await createCarpool(world);
    const otherRider = await addRider();
    await skipDate(driver, route, TUESDAY);
    for (const user of [driver, rider, otherRider])
      expect(await listSkippedDates(user)).toEqual([TUESDAY]);
  });

  test('a rider skips only their own seat', async () => {
    const { driver, rider, route, addRider } = await createCarpool(world);
    const otherRider = await addRider();
    await skipDate(rider, route, TUESDAY);

    expect(await findRide(rider, TUESDAY)).toMatchObject({ skipped: true, skippedBy: 'rider' });
    expect(await listSkippedDates(otherRider)).toEqual([]);
    expect(await findRide(driver, TUESDAY)).toMatchObject({
      skipped: false,
      seats: [{ skipped: true }, { skipped: false }],
    });
  });

  test('a range skips only the scheduled dates in it', async () => {
    const { rider, route } = await createCarpool(world);
    await skipDate(rider, route, '2027-04-03', { until: '2027-04-06' });
    const { items } = await rider.call('GET /api/skips');
    expect(items).toMatchObject([{ date: '2027-04-05', until: '2027-04-06' }]);
  });

  test("listed ranges break at a ride that is taken and at the other side's skip", async () => {
    const { driver, rider, route } = await createCarpool(world);
    await skipDate(rider, route, WEDNESDAY);
    await skipDate(rider, route, '2027-03-05', { until: '2027-03-08' });
    await skipDate(driver, route, '2027-03-09');
    expect((await rider.call('GET /api/skips')).items).toMatchObject([
      { date: WEDNESDAY, until: WEDNESDAY, isOwn: true },
      { date: '2027-03-05', until: '2027-03-08', isOwn: true },
      { date: '2027-03-09', until: '2027-03-09', isOwn: false },
    ]);
  });

  test('the 90th day ahead can be skipped', async () => {
    const { rider, route } = await createCarpool(world, { days: EVERY_DAY });
    await skipDate(rider, route, '2027-05-30');
    expect((await rider.call('GET /api/skips')).items).toMatchObject([{ date: '2027-05-30' }]);
  });

  test('today can be skipped on a Pacific evening, when the UTC date is tomorrow', async () => {
    const { rider, route } = await createCarpool(world, { departTime: '22:00' });
    world.clock.set(new Date('2027-03-01T21:00:00-08:00'));
    await skipDate(rider, route, MONDAY);
    expect(await listSkippedDates(rider)).toEqual([MONDAY]);
  });

  test('a skip frees no seat', async () => {
    const { rider, route } = await createCarpool(world, { seats: 1 });
    await skipDate(rider, route, TUESDAY);
    const { seatsLeft } = await rider.call('GET /api/routes/:id', { params: { id: route.id } });
    expect(seatsLeft[2]).toBe(0);
  });

  test.each([
    ['a past date', '2027-02-26', undefined, 'DATE_IN_PAST'],
    ['a date without the ride', '2027-03-06', undefined, 'NO_RIDE_ON_DATE'],
    ['the 91st day ahead', '2027-05-31', undefined, 'DATE_TOO_FAR'],
    ['a range that ends too far ahead', TUESDAY, '2999-01-01', 'DATE_TOO_FAR'],
    ['a reversed range', WEDNESDAY, TUESDAY, 'INVALID_INPUT'],
    ['a date that does not exist', '2027-02-30', undefined, 'INVALID_INPUT'],
  ])('%s is refused', async (_name, date, until, code) => {
    const { rider, route } = await createCarpool(world);
    await expect(skipDate(rider, route, date, { until })).rejects.toMatchObject({ code });
    expect((await rider.call('GET /api/skips')).items).toEqual([]);
  });

  test('a user without a seat is refused', async () => {
    const { route } = await createCarpool(world);
    await expect(skipDate(await world.createUser(), route, TUESDAY)).rejects.toMatchObject({
      status: 403,
    });
  });

  test('a paused route is refused', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await editRoute(driver, route, { status: 'paused' });
    await expect(skipDate(rider, route, TUESDAY)).rejects.toMatchObject({ code: 'ROUTE_PAUSED' });
  });

  test('a completed date is refused', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await completeRide(driver, route, MONDAY, [rider]);
    await expect(skipDate(rider, route, MONDAY)).rejects.toMatchObject({
      code: 'ALREADY_COMPLETED',
    });
  });
});

describe('notices', () => {
  test('the other side is notified with the reason', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await skipDate(rider, route, TUESDAY, { reason: 'Dentist' });
    expect(await listNotices(driver, 'ride_skipped')).toMatchObject([
      {
        title: "Luis can't ride on Tue, Mar 2",
        body: expect.stringContaining('Dentist'),
        date: TUESDAY,
      },
    ]);
  });

  test('a rider is not notified of a date that is not theirs', async () => {
    const { driver, route, addRider } = await createCarpool(world);
    const fridayRider = await addRider({ days: [5] });
    await skipDate(driver, route, TUESDAY, { until: WEDNESDAY });
    expect(await listNotices(fridayRider, 'ride_skipped')).toEqual([]);
  });

  test('a rider is not notified of a ride that left before their acceptance', async () => {
    const { driver, route, addRider } = await createCarpool(world);
    world.clock.set(new Date(`${MONDAY}T10:00:00-08:00`));
    const newRider = await addRider();
    await skipDate(driver, route, MONDAY, { until: TUESDAY });
    expect(await listNotices(newRider, 'ride_skipped')).toMatchObject([{ date: TUESDAY }]);
  });

  test('concurrent identical skips notify once', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await Promise.all([1, 2, 3].map(() => skipDate(driver, route, TUESDAY)));
    expect(await listNotices(rider, 'ride_skipped')).toHaveLength(1);
  });

  test('a newly accepted rider is notified of the skips that are still ahead', async () => {
    const { driver, route, addRider } = await createCarpool(world);
    await skipDate(driver, route, MONDAY);
    await skipDate(driver, route, WEDNESDAY);
    world.clock.set(new Date(`${MONDAY}T10:00:00-08:00`));
    expect(await listNotices(await addRider(), 'ride_skipped')).toMatchObject([
      { date: WEDNESDAY },
    ]);
  });
});

describe('undoing', () => {
  test('an undo restores the given date of a range and notifies the other side', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await skipDate(driver, route, TUESDAY, { until: WEDNESDAY });
    await undoSkip(driver, route, TUESDAY);
    expect(await listSkippedDates(rider)).toEqual([WEDNESDAY]);
    expect(await listNotices(rider, 'ride_restored')).toMatchObject([{ date: TUESDAY }]);
  });

  test('a whole range is undone in one call', async () => {
    const { rider, route } = await createCarpool(world);
    await skipDate(rider, route, TUESDAY, { until: '2027-04-30' });
    await undoSkip(rider, route, TUESDAY, { until: '2027-04-30' });
    expect((await rider.call('GET /api/skips')).items).toEqual([]);
  });

  test.each([
    ['rider', 'driver'],
    ['driver', 'rider'],
  ])("a %s's undo neither lifts nor contradicts the %s's skip", async (actorRole, otherRole) => {
    const carpool = await createCarpool(world);
    const [actor, other] = [carpool[actorRole], carpool[otherRole]];
    await skipDate(actor, carpool.route, TUESDAY);
    await skipDate(other, carpool.route, TUESDAY);
    await undoSkip(actor, carpool.route, TUESDAY);

    expect(await findRide(carpool.rider, TUESDAY)).toMatchObject({ skippedBy: otherRole });
    expect(await listNotices(other, 'ride_restored')).toEqual([]);
  });
});

describe('who has seen a skip', () => {
  const listSeenFlags = async (driver, date) =>
    (await findRide(driver, date)).seats.map((seat) => seat.sawSkip);
  const acknowledgeSkip = (user, route, date) =>
    user.call('PUT /api/routes/:id/skips/:date/seen', { params: { id: route.id, date } });

  async function openSkipNotices(rider) {
    const ids = (await listNotices(rider, 'ride_skipped')).map((notice) => notice.id);
    await rider.call('POST /api/notices/seen', { body: { ids } });
  }

  test('opening the notice marks that rider alone', async () => {
    const { driver, rider, route, addRider } = await createCarpool(world);
    await addRider();
    await skipDate(driver, route, TUESDAY);
    await openSkipNotices(rider);
    expect(await listSeenFlags(driver, TUESDAY)).toEqual([true, false]);
  });

  test('acknowledging a date marks that date alone', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await skipDate(driver, route, TUESDAY, { until: WEDNESDAY });
    await acknowledgeSkip(rider, route, TUESDAY);
    expect(await listSeenFlags(driver, TUESDAY)).toEqual([true]);
    expect(await listSeenFlags(driver, WEDNESDAY)).toEqual([false]);
  });

  test('a skip that is undone and repeated is unseen again', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await skipDate(driver, route, TUESDAY);
    await openSkipNotices(rider);
    await acknowledgeSkip(rider, route, TUESDAY);
    await undoSkip(driver, route, TUESDAY);
    await skipDate(driver, route, TUESDAY);
    expect(await listSeenFlags(driver, TUESDAY)).toEqual([false]);
  });

  test('only a rider of the route can acknowledge', async () => {
    const { driver, route } = await createCarpool(world);
    await skipDate(driver, route, TUESDAY);
    for (const user of [driver, await world.createUser()])
      await expect(acknowledgeSkip(user, route, TUESDAY)).rejects.toMatchObject({ status: 403 });
  });
});

describe('late cancellations', () => {
  test.each([
    ['just over 12 hours ahead', '2027-03-01T19:29:00-08:00', TUESDAY, 0],
    ['just under 12 hours ahead', '2027-03-01T19:31:00-08:00', TUESDAY, 1],
    ['11.5 elapsed hours before a 23-hour day', '2027-03-13T19:00:00-08:00', '2027-03-14', 1],
    ['12.5 elapsed hours before a 25-hour day', '2027-11-06T20:00:00-07:00', '2027-11-07', 0],
  ])("a driver's skip %s", async (_name, now, date, expectedCount) => {
    world.clock.set(new Date(now));
    const { driver, rider, route } = await createCarpool(world, { days: EVERY_DAY });
    await skipDate(driver, route, date);
    const detail = await rider.call('GET /api/routes/:id', { params: { id: route.id } });
    expect(detail.record.lateCancellations).toBe(expectedCount);
  });
});
