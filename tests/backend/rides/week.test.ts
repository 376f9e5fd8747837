import { getAttendingSeats } from '@tuleruta/contract/rides';
import { describe, expect, test } from 'vitest';
import { postRoute, requestSeat } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';
import { editRoute } from '../support/route-api';
import {
  completeRide,
  createCarpool,
  EVERY_DAY,
  findRide,
  listRides,
  removeRider,
  setPickup,
  skipDate,
} from './support';

const world = setUpSharedWorld();
const listDates = async (user) => (await listRides(user)).map((ride) => ride.date);

test('a driver gets every scheduled date of the next 14 days', async () => {
  const { driver } = await createCarpool(world, { days: [0, 1] });
  expect(await listDates(driver)).toEqual(['2027-03-01', '2027-03-07', '2027-03-08', '2027-03-14']);
});

test('a rider gets only the weekdays of their seat', async () => {
  const { addRider } = await createCarpool(world);
  expect(await listDates(await addRider({ days: [3] }))).toEqual(['2027-03-03', '2027-03-10']);
});

test('rides in both roles are sorted by date and time', async () => {
  const { rider } = await createCarpool(world, { days: [2] });
  await postRoute(rider, { days: [2], departTime: '05:00' });
  expect(await listRides(rider)).toMatchObject([
    { date: '2027-03-02', departTime: '05:00', role: 'driver' },
    { date: '2027-03-02', departTime: '07:30', role: 'rider' },
    { date: '2027-03-09', role: 'driver' },
    { date: '2027-03-09', role: 'rider' },
  ]);
});

test('a ride carries the driver, the car with its plate, the price and the conversation', async () => {
  const { driver, rider } = await createCarpool(world);
  const car = { make: 'Toyota', model: 'Corolla', color: 'Gray', plate: '8ABC123' };
  await driver.call('PATCH /api/me', { body: { car } });
  expect(await findRide(rider, '2027-03-01')).toMatchObject({
    driver: { displayName: 'Marta' },
    car,
    pricePerSeat: 3.5,
    seats: [{ conversationId: rider.request.conversationId }],
  });
});

test('a pickup is visible only to the driver and its rider', async () => {
  const { driver, rider, addRider } = await createCarpool(world);
  const otherRider = await addRider();
  const pickup = { place: '12 Elm St', time: '07:20' };
  await setPickup(driver, rider, pickup);

  expect((await findRide(rider, '2027-03-02')).seats).toMatchObject([{ pickup }]);
  expect((await findRide(driver, '2027-03-02')).seats[0].pickup).toEqual(pickup);
  expect(JSON.stringify(await listRides(otherRider))).not.toMatch(/Elm|Luis/);
});

test('a pending request gives no rides', async () => {
  const { route } = await createCarpool(world);
  const applicant = await world.createUser();
  await requestSeat(applicant, route);
  expect(await listRides(applicant)).toEqual([]);
});

test('a removed rider has no rides', async () => {
  const { driver, rider } = await createCarpool(world);
  await removeRider(driver, rider);
  expect(await listRides(rider)).toEqual([]);
});

test('a paused route has no rides until it resumes', async () => {
  const { driver, rider, route } = await createCarpool(world);
  await editRoute(driver, route, { status: 'paused' });
  expect([await listRides(driver), await listRides(rider)]).toEqual([[], []]);
  await editRoute(driver, route, { status: 'active' });
  expect(await listRides(rider)).toHaveLength(10);
});

describe('a second rider who is accepted on the Monday of a 07:30 ride with a 16:00 return', () => {
  async function acceptSecondRider(time: string) {
    const { driver, route, addRider } = await createCarpool(world, { returnTime: '16:00' });
    world.clock.set(new Date(`2027-03-01T${time}:00-08:00`));
    return { driver, route, newRider: await addRider() };
  }

  const countAttendingSeats = async (driver, date = '2027-03-01') =>
    getAttendingSeats(await findRide(driver, date)).length;

  test.each([
    ['07:30', 2],
    ['07:31', 1],
    ['23:59', 1],
  ])('at %s leaves Monday with %i in the car', async (time, expectedCount) => {
    const { driver } = await acceptSecondRider(time);
    expect(await countAttendingSeats(driver)).toBe(expectedCount);
  });

  test('after the departure attends on Tuesday', async () => {
    const { driver } = await acceptSecondRider('10:00');
    expect(await countAttendingSeats(driver, '2027-03-02')).toBe(2);
  });

  test('after the departure attends if their pickup is later still', async () => {
    const { driver, newRider } = await acceptSecondRider('07:40');
    await setPickup(driver, newRider, { place: '', time: '07:50' });
    expect(await countAttendingSeats(driver)).toBe(2);
  });

  test('before the departure attends although the departure is then moved earlier', async () => {
    const { driver, route } = await acceptSecondRider('07:00');
    await editRoute(driver, route, { departTime: '06:30' });
    expect(await countAttendingSeats(driver)).toBe(2);
  });

  test('after the departure attends if the departure is then moved past the acceptance', async () => {
    const { driver, route } = await acceptSecondRider('07:40');
    await editRoute(driver, route, { departTime: '08:00' });
    expect(await countAttendingSeats(driver)).toBe(2);
  });

  test("after the departure gets the driver's skipped dates from Tuesday on", async () => {
    const { driver, route, newRider } = await acceptSecondRider('10:00');
    await skipDate(driver, route, '2027-03-01', { until: '2027-03-03' });
    const { items } = await newRider.call('GET /api/skips');
    expect(items).toMatchObject([{ date: '2027-03-02', until: '2027-03-03' }]);
  });

  test('after the departure gets their own skip of Monday, so that they can undo it', async () => {
    const { route, newRider } = await acceptSecondRider('10:00');
    await skipDate(newRider, route, '2027-03-01', { until: '2027-03-03' });
    const { items } = await newRider.call('GET /api/skips');
    expect(items).toMatchObject([{ date: '2027-03-01', until: '2027-03-03' }]);
  });

  test('after the departure counts once marked completed', async () => {
    const { driver, route, newRider } = await acceptSecondRider('10:00');
    await completeRide(driver, route, '2027-03-01', [newRider]);
    expect(await countAttendingSeats(driver)).toBe(2);
  });

  test("after the departure still gets Monday's ride from the API", async () => {
    const { newRider } = await acceptSecondRider('10:00');
    expect(await findRide(newRider, '2027-03-01')).toMatchObject({
      skipped: false,
      seats: [{ acceptedLate: true }],
    });
  });
});

describe('with the server in another time zone', () => {
  test.each([
    ['a Pacific evening', '2027-03-01T20:00:00-08:00', '2027-03-01', '2027-03-14'],
    ['a minute before midnight', '2027-03-01T23:59:00-08:00', '2027-03-01', '2027-03-14'],
    ['midnight', '2027-03-02T00:00:00-08:00', '2027-03-02', '2027-03-15'],
    ['the eve of daylight time', '2027-03-13T23:30:00-08:00', '2027-03-13', '2027-03-26'],
    [
      'the first midnight of daylight time',
      '2027-03-15T00:10:00-07:00',
      '2027-03-15',
      '2027-03-28',
    ],
    ['the start of the 25-hour day', '2027-11-07T00:10:00-07:00', '2027-11-07', '2027-11-20'],
    ['the end of the 25-hour day', '2027-11-07T23:30:00-08:00', '2027-11-07', '2027-11-20'],
  ])('the list covers 14 Stockton dates at %s', async (_name, now, firstDate, lastDate) => {
    world.clock.set(new Date(now));
    const { rider } = await createCarpool(world, { days: EVERY_DAY });
    const dates = await listDates(rider);
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, firstDate, lastDate]);
  });

  const getFirstOngoingDate = async (user) =>
    (await user.call('GET /api/rides', { query: { include: 'ongoing' } })).items[0].date;

  test("yesterday's ride is ongoing until its pickup after midnight has passed", async () => {
    const { driver, rider } = await createCarpool(world, { days: [1], departTime: '23:00' });
    await setPickup(driver, rider, { place: '', time: '00:05' });

    world.clock.set(new Date('2027-03-02T00:02:00-08:00'));
    expect(await getFirstOngoingDate(rider)).toBe('2027-03-01');
    world.clock.set(new Date('2027-03-02T00:40:00-08:00'));
    expect(await getFirstOngoingDate(rider)).toBe('2027-03-08');
  });

  test('a night shift is ongoing until its return has passed', async () => {
    const { rider } = await createCarpool(world, { departTime: '22:00', returnTime: '06:30' });

    world.clock.set(new Date('2027-03-02T06:00:00-08:00'));
    expect(await getFirstOngoingDate(rider)).toBe('2027-03-01');
    expect((await listDates(rider))[0]).toBe('2027-03-02');
    world.clock.set(new Date('2027-03-02T07:05:00-08:00'));
    expect(await getFirstOngoingDate(rider)).toBe('2027-03-02');
  });

  test('a night shift stays listed for its driver until it is marked completed', async () => {
    const nightShift = { departTime: '22:00', returnTime: '06:30' };
    const { driver, rider, route } = await createCarpool(world, nightShift);

    world.clock.set(new Date('2027-03-02T14:00:00-08:00'));
    expect(await getFirstOngoingDate(driver)).toBe('2027-03-01');
    await completeRide(driver, route, '2027-03-01', [rider]);
    expect(await getFirstOngoingDate(driver)).toBe('2027-03-02');
  });
});
