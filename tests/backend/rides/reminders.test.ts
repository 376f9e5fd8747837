import { sendReminders } from '@tuleruta/backend/modules/rides/reminder-service';
import { describe, expect, test } from 'vitest';
import { allowPush, listMailTo, setNotificationSettings } from '../notices/support';
import { postRoute, requestSeat } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';
import { editRoute, listNotices } from '../support/route-api';
import { createCarpool, removeRider, setPickup, skipDate, undoSkip } from './support';

const world = setUpSharedWorld();
const TUESDAY = '2027-03-02';
const MONDAY_EVENING = '2027-03-01T19:00:00-08:00';
const listReminders = (user) => listNotices(user, 'ride_reminder');
const createTuesdayCarpool = (fields = {}) => createCarpool(world, { days: [2], ...fields });

describe('timing', () => {
  test.each([
    ['a morning ride', 2, '07:30', MONDAY_EVENING],
    ['a ride just after midnight', 2, '00:15', MONDAY_EVENING],
    ['a ride at noon', 2, '12:00', '2027-03-02T09:00:00-08:00'],
    ['a night shift', 2, '22:30', '2027-03-02T19:30:00-08:00'],
    ['a ride in the hour that daylight time drops', 0, '02:30', '2027-03-13T19:00:00-08:00'],
    ['the first Monday of daylight time', 1, '07:30', '2027-03-14T19:00:00-07:00'],
    ['an afternoon ride on the 25-hour day', 0, '13:00', '2027-11-07T10:00:00-08:00'],
  ])('%s is reminded to both sides on time', async (_name, weekday, departTime, dueAt) => {
    const dueMs = Date.parse(dueAt);
    world.clock.set(new Date(dueMs - 24 * 3600_000));
    const { driver, rider } = await createCarpool(world, { days: [weekday], departTime });

    await world.setClock(new Date(dueMs - 60_000));
    expect([await listReminders(driver), await listReminders(rider)]).toEqual([[], []]);
    await world.setClock(dueAt);
    expect(await listReminders(driver)).toMatchObject([{ role: 'driver' }]);
    expect(await listReminders(rider)).toMatchObject([{ role: 'rider' }]);
  });

  test('each date is reminded once', async () => {
    const { rider } = await createTuesdayCarpool();
    for (const time of ['01T19:00', '01T23:00', '02T07:00', '08T20:00', '09T06:00'])
      await world.setClock(`2027-03-${time}:00-08:00`);
    expect(await listReminders(rider)).toMatchObject([{ date: TUESDAY }, { date: '2027-03-09' }]);
  });

  test('concurrent sweeps send one reminder', async () => {
    const { rider } = await createTuesdayCarpool();
    world.clock.set(new Date(MONDAY_EVENING));
    await Promise.all([1, 2, 3].map(() => sendReminders.run(world.context)));
    expect(await listReminders(rider)).toHaveLength(1);
  });

  test('a ride that departed during downtime is not reminded', async () => {
    const { rider } = await createTuesdayCarpool();
    await world.setClock('2027-03-02T07:31:00-08:00');
    expect(await listReminders(rider)).toEqual([]);
  });

  test('an edited departure time reschedules the reminder', async () => {
    const { driver, rider, route } = await createTuesdayCarpool({ departTime: '18:00' });
    await world.runDueWork();
    await editRoute(driver, route, { departTime: '06:00' });
    await world.setClock(MONDAY_EVENING);
    expect((await listReminders(rider))[0].title).toMatch(/6:00\sAM/);
  });
});

describe('suppression', () => {
  test.each([
    ['the driver skipped', ({ driver, route }) => skipDate(driver, route, TUESDAY)],
    ['the only rider skipped', ({ rider, route }) => skipDate(rider, route, TUESDAY)],
    ['the only rider was removed', ({ driver, rider }) => removeRider(driver, rider)],
    ['the route is paused', ({ driver, route }) => editRoute(driver, route, { status: 'paused' })],
  ])('nobody is reminded when %s', async (_name, arrange) => {
    const carpool = await createTuesdayCarpool();
    await arrange(carpool);
    await world.setClock(MONDAY_EVENING);
    expect([await listReminders(carpool.driver), await listReminders(carpool.rider)]).toEqual([
      [],
      [],
    ]);
  });

  test('undoing a skip after the reminder was due sends it', async () => {
    const { driver, rider, route } = await createTuesdayCarpool();
    await skipDate(driver, route, TUESDAY);
    await world.setClock('2027-03-01T21:00:00-08:00');
    await undoSkip(driver, route, TUESDAY);
    await world.runDueWork();
    expect(await listReminders(rider)).toHaveLength(1);
  });
});

describe('delivery', () => {
  const listReminderMail = (user) =>
    listMailTo(world, user).filter(({ subject }) => subject.startsWith('Your ride is'));

  test('a reminder gives the agreed pickup', async () => {
    const { driver, rider } = await createTuesdayCarpool();
    await setPickup(driver, rider, { place: 'The library', time: '07:10' });
    await world.setClock(MONDAY_EVENING);
    const [{ title, body }] = await listReminders(rider);
    expect(`${title} ${body}`).toMatch(/Tue, Mar 2 at 7:10\sAM From The library/);
  });

  test("a pickup after midnight is pushed with its own date, and links to the ride's", async () => {
    const { driver, rider } = await createCarpool(world, { days: [1], departTime: '23:50' });
    await setPickup(driver, rider, { place: '', time: '00:05' });
    await allowPush(rider);
    await world.setClock(MONDAY_EVENING);
    expect(world.push.listSent(rider.id)[0]).toMatchObject({
      title: expect.stringMatching(/Tue, Mar 2 at 12:05\sAM/),
      data: { kind: 'ride_reminder', date: '2027-03-01' },
    });
  });

  test('a reminder is mailed only to a person who opted in', async () => {
    const { rider, addRider } = await createTuesdayCarpool();
    const optedInRider = await addRider();
    await setNotificationSettings(optedInRider, { remindersByMail: true });
    await world.setClock(MONDAY_EVENING);
    await world.advanceClock(5 * 60_000);
    expect([listReminderMail(rider).length, listReminderMail(optedInRider).length]).toEqual([0, 1]);
  });
});

describe('unanswered requests', () => {
  test('the driver is nudged once, after a day', async () => {
    const driver = await world.createUser();
    await requestSeat(await world.createUser(), await postRoute(driver));
    const nudgeCounts = [];
    for (const time of ['02T05:59', '02T06:05', '05T06:05']) {
      await world.setClock(`2027-03-${time}:00-08:00`);
      nudgeCounts.push((await listNotices(driver, 'request_unanswered')).length);
    }
    expect(nudgeCounts).toEqual([0, 1, 1]);
  });

  test('an answered request causes no nudge', async () => {
    const { driver } = await createCarpool(world);
    await world.setClock('2027-03-02T06:05:00-08:00');
    expect(await listNotices(driver, 'request_unanswered')).toEqual([]);
  });
});
