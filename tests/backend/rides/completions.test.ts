import { randomUUID } from 'node:crypto';
import { listDatesBetween } from '@tuleruta/contract/calendar';
import { describe, expect, test } from 'vitest';
import { postStoreEvent, subscribe } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';
import { editRoute } from '../support/route-api';
import { completeRide, createCarpool, EVERY_DAY, removeRider, skipDate } from './support';

const world = setUpSharedWorld();
const [MONDAY, TUESDAY] = ['2027-03-01', '2027-03-02'];
const getPoints = async (user) => (await user.call('GET /api/me')).points;
const setNow = (instant) => world.clock.set(new Date(instant));

describe('points', () => {
  test('a free driver gets 10 points for each rider', async () => {
    const { driver, rider, route, addRider } = await createCarpool(world);
    const result = await completeRide(driver, route, MONDAY, [rider, await addRider()]);
    expect(result).toEqual({ pointsAwarded: 20, points: 20 });
    expect([await getPoints(driver), await getPoints(rider)]).toEqual([20, 0]);
  });

  test('a rider listed twice counts once', async () => {
    const { driver, rider, route } = await createCarpool(world);
    expect((await completeRide(driver, route, MONDAY, [rider, rider])).points).toBe(10);
  });

  test('Pro bought on a Pacific evening doubles that Stockton date, not the one before', async () => {
    const { driver, rider, route } = await createCarpool(world);
    setNow('2027-03-02T23:00:00-08:00');
    await subscribe(driver);
    expect((await completeRide(driver, route, MONDAY, [rider])).pointsAwarded).toBe(10);
    expect((await completeRide(driver, route, TUESDAY, [rider])).pointsAwarded).toBe(20);
  });

  test('a date within a Pro period that has ended still counts double', async () => {
    const { driver, rider, route } = await createCarpool(world);
    const receipt = await subscribe(driver);
    setNow('2027-03-01T22:00:00-08:00');
    await postStoreEvent(driver, receipt, 'expire');
    setNow('2027-03-02T09:00:00-08:00');
    expect((await completeRide(driver, route, MONDAY, [rider])).pointsAwarded).toBe(20);
    expect((await completeRide(driver, route, TUESDAY, [rider])).pointsAwarded).toBe(10);
  });
});

describe('completing once', () => {
  test('one of several concurrent completions succeeds', async () => {
    const { driver, rider, route } = await createCarpool(world);
    const results = await Promise.allSettled(
      [1, 2, 3].map(() => completeRide(driver, route, MONDAY, [rider])),
    );
    const codes = results
      .filter(({ status }) => status === 'rejected')
      .map(({ reason }) => reason.code);
    expect(codes).toEqual(['ALREADY_COMPLETED', 'ALREADY_COMPLETED']);
    expect(await getPoints(driver)).toBe(10);
  });

  test('a retry with the same clientId returns the first result', async () => {
    const { driver, rider, route } = await createCarpool(world);
    const fields = { clientId: randomUUID() };
    await completeRide(driver, route, MONDAY, [rider], fields);
    expect(await completeRide(driver, route, MONDAY, [rider], fields)).toEqual({
      pointsAwarded: 10,
      points: 10,
    });
  });

  test('a rider who was left out can be added later', async () => {
    const { driver, rider, route, addRider } = await createCarpool(world);
    const otherRider = await addRider();
    await completeRide(driver, route, MONDAY, [rider]);
    expect((await completeRide(driver, route, MONDAY, [otherRider])).points).toBe(20);
  });

  test('one invalid rider rolls back the whole call', async () => {
    const { driver, rider, route, addRider } = await createCarpool(world);
    const fridayRider = await addRider({ days: [5] });
    await expect(completeRide(driver, route, MONDAY, [rider, fridayRider])).rejects.toMatchObject({
      code: 'NOT_A_RIDER',
    });
    expect((await driver.call('GET /api/completions')).items).toEqual([]);
  });
});

describe('refusals', () => {
  test.each([
    ['the driver skipped', 'DATE_SKIPPED', ({ driver, route }) => skipDate(driver, route, MONDAY)],
    ['the rider skipped', 'DATE_SKIPPED', ({ rider, route }) => skipDate(rider, route, MONDAY)],
    ['the rider was removed', 'NOT_A_RIDER', ({ driver, rider }) => removeRider(driver, rider)],
    [
      'the route is paused',
      'ROUTE_PAUSED',
      ({ driver, route }) => editRoute(driver, route, { status: 'paused' }),
    ],
  ])('when %s the code is %s', async (_name, code, arrange) => {
    const carpool = await createCarpool(world);
    const { driver, rider, route } = carpool;
    await arrange(carpool);
    await expect(completeRide(driver, route, MONDAY, [rider])).rejects.toMatchObject({
      status: 409,
      code,
    });
    expect(await getPoints(driver)).toBe(0);
  });

  test('an unscheduled weekday is refused', async () => {
    const { driver, rider, route } = await createCarpool(world, { days: [2] });
    await expect(completeRide(driver, route, MONDAY, [rider])).rejects.toMatchObject({
      code: 'NO_RIDE_ON_DATE',
    });
  });

  test("a date before the rider's acceptance is refused", async () => {
    const { driver, route, addRider } = await createCarpool(world);
    setNow('2027-03-02T00:01:00-08:00');
    await expect(completeRide(driver, route, MONDAY, [await addRider()])).rejects.toMatchObject({
      code: 'NOT_A_RIDER',
    });
  });

  test('a rider cannot complete a ride', async () => {
    const { rider, route } = await createCarpool(world);
    await expect(completeRide(rider, route, MONDAY, [rider])).rejects.toMatchObject({
      status: 403,
    });
  });
});

test.each([
  ['a Pacific evening', '2027-03-01T19:00:00-08:00', MONDAY, TUESDAY],
  ['a minute before midnight', '2027-03-01T23:59:00-08:00', MONDAY, TUESDAY],
  ['midnight', '2027-03-02T00:00:00-08:00', TUESDAY, '2027-03-03'],
  ['the first midnight of daylight time', '2027-03-15T00:00:00-07:00', '2027-03-15', '2027-03-16'],
  ['the end of the 25-hour day', '2027-11-07T23:30:00-08:00', '2027-11-07', '2027-11-08'],
])("at %s the last completable date is Stockton's today", async (_name, now, today, tomorrow) => {
  setNow(now);
  const { driver, rider, route } = await createCarpool(world, { days: EVERY_DAY });
  await expect(completeRide(driver, route, tomorrow, [rider])).rejects.toMatchObject({
    code: 'DATE_IN_FUTURE',
  });
  expect((await completeRide(driver, route, today, [rider])).points).toBe(10);
});

describe('recent rides', () => {
  const listRecentRides = (user, route) =>
    user.call('GET /api/routes/:id/recent-rides', { params: { id: route.id } });

  test('the driver sees which dates are completed, newest first', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await completeRide(driver, route, MONDAY, [rider]);
    setNow('2027-03-02T20:00:00-08:00');
    expect((await listRecentRides(driver, route)).items).toMatchObject([
      { date: TUESDAY, seats: [{ completed: false }] },
      { date: MONDAY, seats: [{ completed: true }] },
    ]);
  });

  test('a rider is refused', async () => {
    const { rider, route } = await createCarpool(world);
    await expect(listRecentRides(rider, route)).rejects.toMatchObject({ status: 403 });
  });
});

describe('history', () => {
  test('both sides keep a completion after its route is deleted', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await completeRide(driver, route, MONDAY, [rider]);
    await driver.call('DELETE /api/routes/:id', { params: { id: route.id } });

    expect((await driver.call('GET /api/completions')).items).toMatchObject([
      { date: MONDAY, role: 'driver', pointsAwarded: 10, other: { displayName: 'Luis' } },
    ]);
    expect((await rider.call('GET /api/completions')).items).toMatchObject([
      { role: 'rider', destLabel: route.destLabel, other: { displayName: 'Marta' } },
    ]);
  });

  test('a completion keeps its destination after the route is edited', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await completeRide(driver, route, MONDAY, [rider]);
    await editRoute(driver, route, { destLabel: 'Delta College' });
    expect((await rider.call('GET /api/completions')).items).toMatchObject([
      { destLabel: route.destLabel },
    ]);
  });

  test('pages list every completion once, newest first', async () => {
    const { driver, rider, route } = await createCarpool(world, { days: EVERY_DAY });
    const dates = listDatesBetween(MONDAY, '2027-03-23');
    setNow('2027-03-23T12:00:00-07:00');
    for (const date of dates) await completeRide(driver, route, date, [rider]);

    const firstPage = await driver.call('GET /api/completions');
    const lastPage = await driver.call('GET /api/completions', {
      query: { cursor: firstPage.nextCursor },
    });
    expect([...firstPage.items, ...lastPage.items].map(({ date }) => date)).toEqual(
      dates.reverse(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('after a pause from Monday noon to Wednesday', () => {
  async function createResumedCarpool() {
    const carpool = await createCarpool(world);
    setNow('2027-03-01T12:00:00-08:00');
    await editRoute(carpool.driver, carpool.route, { status: 'paused' });
    setNow('2027-03-03T12:00:00-08:00');
    await editRoute(carpool.driver, carpool.route, { status: 'active' });
    return carpool;
  }

  test("Monday morning's ride can be completed", async () => {
    const { driver, rider, route } = await createResumedCarpool();
    expect((await completeRide(driver, route, MONDAY, [rider])).points).toBe(10);
  });

  test("Tuesday's ride cannot be completed", async () => {
    const { driver, rider, route } = await createResumedCarpool();
    await expect(completeRide(driver, route, TUESDAY, [rider])).rejects.toMatchObject({
      code: 'NO_RIDE_ON_DATE',
    });
  });
});
