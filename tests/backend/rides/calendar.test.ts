import { addDays, getWallClock } from '@tuleruta/contract/calendar';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import { setUpSharedWorld } from '../support/shared-world';
import { editRoute } from '../support/route-api';
import { createCarpool, listRides, removeRider, setPickup, skipDate } from './support';

const world = setUpSharedWorld();

const openFeed = async (user) => (await user.call('POST /api/rides/calendar')).url;
const fetchFeed = (url) => world.anonymous.send(`GET ${new URL(url).pathname}`);

async function readEvents(user) {
  const { body } = await fetchFeed(await openFeed(user));
  const calendar = new ICAL.Component(ICAL.parse(body));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

/** The start instants through `lastDate`, resolved with the feed's own VTIMEZONE. */
function expandEvent(event, lastDate) {
  const iterator = event.iterator();
  const instants = [];
  for (
    let next = iterator.next();
    getWallClock(next.toJSDate()).date <= lastDate;
    next = iterator.next()
  )
    instants.push(next.toJSDate());
  return instants;
}

describe('expansion by ical.js', () => {
  test.each([
    ['spring', '2027-03-08', '2027-03-08T20:00:00-08:00'],
    ['autumn', '2027-11-01', '2027-11-01T20:00:00-07:00'],
  ])('matches My week across the %s clock change', async (_name, today, now) => {
    const scenarios = fc.record({
      days: fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1 }),
      departTime: fc.constantFrom('00:00', '04:45', '07:30', '16:15', '23:45'),
      skippedIndexes: fc.uniqueArray(fc.nat(5), { maxLength: 4 }),
      skipperRole: fc.constantFrom('driver', 'rider'),
    });
    const property = fc.asyncProperty(
      scenarios,
      async ({ skippedIndexes, skipperRole, ...schedule }) => {
        world.clock.set(new Date(now));
        const carpool = await createCarpool(world, schedule);
        const skippedRides = (await listRides(carpool.rider)).filter((_, index) =>
          skippedIndexes.includes(index),
        );
        for (const { date } of skippedRides)
          await skipDate(carpool[skipperRole], carpool.route, date);

        for (const user of [carpool.driver, carpool.rider]) {
          const [event] = await readEvents(user);
          const expected = (await listRides(user))
            .filter((ride) => !ride.skipped)
            .map((ride) => ({ date: ride.date, time: ride.departTime }));
          expect(expandEvent(event, addDays(today, 13)).map(getWallClock)).toEqual(expected);
        }
      },
    );
    await fc.assert(property, { numRuns: 5 });
  });

  test('keeps the wall-clock time when the UTC offset changes', async () => {
    const { rider } = await createCarpool(world, { days: [1] });
    const [event] = await readEvents(rider);
    expect(expandEvent(event, '2027-03-15').map((instant) => instant.toISOString())).toEqual([
      '2027-03-01T15:30:00.000Z',
      '2027-03-08T15:30:00.000Z',
      '2027-03-15T14:30:00.000Z',
    ]);
  });

  test('keeps the time of a series that starts in the hour that daylight time drops', async () => {
    world.clock.set(new Date('2027-03-13T12:00:00-08:00'));
    const { rider } = await createCarpool(world, { days: [0], departTime: '02:30' });
    const [event] = await readEvents(rider);
    expect(expandEvent(event, '2027-03-21').map(getWallClock)).toMatchObject([
      { date: '2027-03-14' },
      { date: '2027-03-21', time: '02:30' },
    ]);
  });

  test("puts a rider's pickup after midnight on the next date", async () => {
    const { driver, rider, route } = await createCarpool(world, { days: [1], departTime: '23:50' });
    await setPickup(driver, rider, { place: '', time: '00:05' });
    await skipDate(rider, route, '2027-03-08');
    const [event] = await readEvents(rider);
    expect(expandEvent(event, '2027-03-16').map(getWallClock)).toEqual([
      { date: '2027-03-02', time: '00:05' },
      { date: '2027-03-16', time: '00:05' },
    ]);
  });

  test('omits a holiday beyond My week', async () => {
    const { rider, route } = await createCarpool(world, { days: [1] });
    await skipDate(rider, route, '2027-03-02', { until: '2027-05-30' });
    const [event] = await readEvents(rider);
    const dates = expandEvent(event, '2027-05-31').map((instant) => getWallClock(instant).date);
    expect(dates).toEqual(['2027-03-01', '2027-05-31']);
  });
});

describe('event content', () => {
  test('commas, semicolons, backslashes and emoji survive escaping and folding', async () => {
    const originLabel = `Peña's "Market", aisle 3; gate A\\B ${'🚗ñ'.repeat(30)}`;
    const { rider } = await createCarpool(world, { originLabel, destLabel: 'Port, dock 2' });
    const [event] = await readEvents(rider);
    expect([event.location, event.summary]).toEqual([originLabel, 'Ride to Port, dock 2']);
  });

  test('a line break in a stored label stays text', async () => {
    const { rider, route } = await createCarpool(world);
    // The API folds a label onto one line, so only a direct write can store this.
    const originLabel = 'Gate 1,\nEND:VEVENT\nBEGIN:VEVENT';
    await world.db.updateTable('routes').set({ originLabel }).where('id', '=', route.id).execute();
    expect((await readEvents(rider)).map((event) => event.location)).toEqual([originLabel]);
  });

  test("the description has one fact a line, in the reader's language", async () => {
    const { addRider, route } = await createCarpool(world, {
      departTime: '22:00',
      returnTime: '06:30',
    });
    const [event] = await readEvents(await addRider({}, { language: 'es' }));
    expect(event.description.split('\n').slice(0, 3)).toEqual([
      `${route.originLabel} → ${route.destLabel}`,
      expect.stringMatching(/^Regreso: 6:30.* del día siguiente$/),
      '$3.50 en efectivo a Marta',
    ]);
  });

  test('the UID is stable across edits and time', async () => {
    const { driver, rider, route } = await createCarpool(world);
    const [before] = await readEvents(rider);
    await editRoute(driver, route, { departTime: '08:00', days: [1, 2] });
    world.clock.set(new Date('2027-04-20T12:00:00-07:00'));
    expect((await readEvents(rider))[0].uid).toBe(before.uid);
  });

  test('an event has no alarm', async () => {
    const { rider } = await createCarpool(world);
    const [event] = await readEvents(rider);
    expect(event.component.getAllSubcomponents('valarm')).toEqual([]);
  });

  test("a removed rider's feed is empty", async () => {
    const { driver, rider } = await createCarpool(world);
    await removeRider(driver, rider);
    expect(await readEvents(rider)).toEqual([]);
  });
});

describe('the feed URL', () => {
  test('is stable until it is revoked', async () => {
    const user = await world.createUser();
    const url = await openFeed(user);
    expect(await openFeed(user)).toBe(url);
    expect(await user.call('GET /api/rides/calendar')).toEqual({ url });
  });

  test('stays dead after it is revoked and a new one is opened', async () => {
    const user = await world.createUser();
    const revokedUrl = await openFeed(user);
    await user.call('DELETE /api/rides/calendar');
    expect((await fetchFeed(await openFeed(user))).status).toBe(200);
    expect((await fetchFeed(revokedUrl)).status).toBe(404);
  });
});
