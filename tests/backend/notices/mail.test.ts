import { HOUR_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import { describe, expect, test } from 'vitest';
import { retryFailedJobs } from '../support/jobs';
import { blockUser, createPendingRequest, decideRequest } from '../support/route-api';
import { setUpDedicatedWorld, setUpSharedWorld } from '../support/shared-world';
import {
  allowPush,
  createNoticeFixture,
  listMailTo,
  PAUSE,
  REMINDER,
  setNotificationSettings,
} from './support';

describe('a notice that no push delivered', () => {
  const world = setUpSharedWorld({ logLevel: 'error' });

  test('goes by e-mail once, after two minutes, with a link to its screen', async () => {
    const { rider, route, notifyRider } = await createNoticeFixture(world);
    await notifyRider({ kind: 'ride_skipped', details: { dates: ['2027-03-02'] } });
    await world.advanceClock(1.5 * MINUTE_MS);
    expect(listMailTo(world, rider)).toEqual([]);

    await world.advanceClock(0.5 * MINUTE_MS);
    expect(listMailTo(world, rider)).toMatchObject([
      { subject: "Marta can't drive on Tue, Mar 2" },
    ]);
    expect(listMailTo(world, rider)[0].text).toContain(
      `${world.url}/week?date=2027-03-02&routeId=${route.id}&as=rider&notice=`,
    );
    await world.advanceClock(HOUR_MS);
    expect(listMailTo(world, rider)).toHaveLength(1);
  });

  test.each([
    ['it was pushed', allowPush],
    ['mail is switched off', (rider) => setNotificationSettings(rider, { noticesByMail: false })],
    [
      'its kind is switched off',
      (rider) => setNotificationSettings(rider, { routeChanges: false }),
    ],
  ])('is not mailed when %s', async (_name, prepare) => {
    const { rider, notifyRider } = await createNoticeFixture(world);
    await prepare(rider);
    await notifyRider(PAUSE);
    await world.advanceClock(3 * MINUTE_MS);
    expect(listMailTo(world, rider)).toEqual([]);
  });

  test('is not mailed once it has been seen', async () => {
    const { rider, notifyRider } = await createNoticeFixture(world);
    await notifyRider(PAUSE);
    const [{ id }] = (await rider.call('GET /api/notices')).items;
    await rider.call('POST /api/notices/seen', { body: { ids: [id] } });
    await world.advanceClock(3 * MINUTE_MS);
    expect(listMailTo(world, rider)).toEqual([]);
  });

  test.each([
    ['is still pending', 1, async () => undefined],
    ['was accepted', 0, ({ driver, request }) => decideRequest(driver, 'accept', request)],
    ['was closed by a block', 0, ({ driver, rider }) => blockUser(driver, rider)],
  ])('about a request that %s is mailed %i times', async (_name, expectedCount, changeRequest) => {
    const fixture = await createPendingRequest(world);
    await changeRequest(fixture);

    await world.advanceClock(3 * MINUTE_MS);

    expect(listMailTo(world, fixture.driver)).toHaveLength(expectedCount);
  });

  test('is mailed while the push service keeps failing', async () => {
    const { rider, notifyRider } = await createNoticeFixture(world);
    await allowPush(rider);
    world.push.isDown = true;
    await notifyRider(PAUSE);
    await world.advanceClock(3 * MINUTE_MS);
    world.push.isDown = false;
    expect(listMailTo(world, rider)).toHaveLength(1);
  });

  test('is mailed as a reminder only to someone who asked', async () => {
    const [optedOut, optedIn] = [
      await createNoticeFixture(world),
      await createNoticeFixture(world),
    ];
    await setNotificationSettings(optedIn.rider, { remindersByMail: true, noticesByMail: false });
    await optedOut.notifyRider(REMINDER);
    await optedIn.notifyRider(REMINDER);
    await world.advanceClock(3 * MINUTE_MS);
    expect(listMailTo(world, optedOut.rider)).toEqual([]);
    expect(listMailTo(world, optedIn.rider)[0].text).toContain('From The library');
  });

  test('goes later when the mail server is down', async () => {
    const { rider, notifyRider } = await createNoticeFixture(world);
    world.outbox.isDown = true;
    await notifyRider(PAUSE);
    await world.advanceClock(3 * MINUTE_MS);
    expect(listMailTo(world, rider)).toEqual([]);
    world.outbox.isDown = false;
    await retryFailedJobs(world);
    expect(listMailTo(world, rider)).toHaveLength(1);
  });

  test.each(['Zoë 🚗 <b>&amp;', 'Bcc: other@example.org', '=?utf-8?Q?Staff?='])(
    'keeps the name %s as text in the subject',
    async (displayName) => {
      const { driver, rider, notifyRider } = await createNoticeFixture(world);
      await driver.call('PATCH /api/me', { body: { displayName } });
      await notifyRider(PAUSE);
      await world.advanceClock(3 * MINUTE_MS);
      const sent = world.outbox.items.filter(({ text }) => text.includes(displayName));
      expect(sent).toMatchObject([
        { to: rider.contact, subject: `${displayName} paused the route` },
      ]);
    },
  );
});

describe('on a server without push', () => {
  const world = setUpDedicatedWorld({
    services: { push: undefined, rateLimiter: undefined },
    environment: { SMS_NOTICES_PER_DAY: '2' },
  });

  test('someone with no address is texted, within a daily cap that sign-in does not share', async () => {
    const { rider, notifyRider } = await createNoticeFixture(world, {
      contact: '+12094650134',
      language: 'es',
    });
    await allowPush(rider);
    await notifyRider(PAUSE, PAUSE, PAUSE);
    await world.advanceClock(3 * MINUTE_MS);
    const text = expect.stringMatching(/^TuleRuta: Marta puso la ruta en pausa\n.+\nhttp/);
    expect(listMailTo(world, rider)).toMatchObject(Array(2).fill({ channel: 'sms', text }));

    expect((await world.signIn(rider.contact)).id).toBe(rider.id);
  });
});
