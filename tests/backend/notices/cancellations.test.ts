import { HOUR_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import { describe, expect, test } from 'vitest';
import { createCarpool, removeRider, skipDate, undoSkip } from '../rides/support';
import { editRoute, listNotices } from '../support/route-api';
import { retryFailedJobs } from '../support/jobs';
import { setUpSharedWorld } from '../support/shared-world';
import { allowPush, listMailTo, setNotificationSettings } from './support';

const DATE = '2027-03-02';
const world = setUpSharedWorld();

const listSubjects = (user, pattern: RegExp) =>
  listMailTo(world, user)
    .map(({ subject }) => subject)
    .filter((subject) => pattern.test(subject));

describe("a driver's skip", () => {
  test('is mailed when its push is still unseen after 15 minutes', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await allowPush(rider);
    await skipDate(driver, route, DATE);
    await world.runDueWork();
    await world.advanceClock(14 * MINUTE_MS);
    expect(listSubjects(rider, /can.t drive/)).toEqual([]);
    await world.advanceClock(2 * MINUTE_MS);
    expect(listSubjects(rider, /can.t drive/)).toHaveLength(1);
  });

  test('is not mailed once it has been undone', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await skipDate(driver, route, DATE);
    await undoSkip(driver, route, DATE);
    await world.advanceClock(3 * MINUTE_MS);
    expect(listSubjects(rider, /can.t drive/)).toEqual([]);
  });

  test('is not mailed once the rider has acknowledged it', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await skipDate(driver, route, DATE);
    await rider.call('PUT /api/routes/:id/skips/:date/seen', {
      params: { id: route.id, date: DATE },
      body: {},
    });
    await world.advanceClock(3 * MINUTE_MS);
    expect(listSubjects(rider, /can.t drive/)).toEqual([]);
  });
});

describe('a notice that a ride is on', () => {
  test.each([
    ['nothing changes', 1, async () => undefined],
    ['the date is skipped again', 0, ({ driver, route }) => skipDate(driver, route, DATE)],
    [
      'the route is paused',
      0,
      ({ driver, route }) => editRoute(driver, route, { status: 'paused' }),
    ],
    ['the rider is removed', 0, ({ driver, rider }) => removeRider(driver, rider)],
  ])('when %s, is mailed %i times', async (_name, expectedCount, changeRide) => {
    const { driver, rider, route } = await createCarpool(world);
    await skipDate(driver, route, DATE);
    await undoSkip(driver, route, DATE);
    await changeRide({ driver, rider, route });
    await world.advanceClock(3 * MINUTE_MS);
    expect(listSubjects(rider, /after all/)).toHaveLength(expectedCount);
  });

  test('is not mailed as an acceptance once the rider has been removed', async () => {
    const { driver, rider } = await createCarpool(world);
    await removeRider(driver, rider);
    await world.advanceClock(3 * MINUTE_MS);
    expect(listSubjects(rider, /^Marta/)).toEqual(['Marta removed you from the route']);
  });

  test('is not pushed by a retry that follows the cancellation', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await editRoute(driver, route, { status: 'paused' });
    await allowPush(rider);
    world.push.isDown = true;
    await editRoute(driver, route, { status: 'active' });
    await editRoute(driver, route, { status: 'paused' });
    await world.runDueWork();
    world.push.isDown = false;
    await retryFailedJobs(world);
    expect(world.push.listSent(rider.id).map(({ data }) => data.kind)).toEqual(['route_paused']);
  });

  test('is not mailed as a reminder for a date that has just been skipped', async () => {
    const { driver, rider, route } = await createCarpool(world);
    await setNotificationSettings(rider, { remindersByMail: true });
    await world.advanceClock(13 * HOUR_MS);
    expect(await listNotices(rider, 'ride_reminder')).toMatchObject([{ date: DATE }]);
    await skipDate(driver, route, DATE);
    await world.advanceClock(3 * MINUTE_MS);
    expect(listSubjects(rider, /^Your ride is/)).toEqual([]);
  });
});
