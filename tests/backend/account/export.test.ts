import { expect, test } from 'vitest';
import { subscribe } from '../support/carpool';
import { createBlankImage, uploadPhoto } from '../support/photos';
import { blockUser, decideRequest } from '../support/route-api';
import { createScenario, PRIVATE_TEXT } from '../support/scenario';
import { completeRide } from '../rides/support';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

test("a rider's export holds their profile and what they wrote", async () => {
  const { driver, rider } = await createScenario(world);
  await uploadPhoto(rider, await createBlankImage().jpeg().toBuffer());
  await rider.call('POST /api/reports', {
    body: { userId: driver.id, reason: 'other', details: 'Speeding' },
  });
  await blockUser(rider, driver);

  expect(await rider.call('GET /api/me/export')).toMatchObject({
    profile: { email: rider.contact, photoUrl: expect.stringMatching(/^data:image\/webp/) },
    sessions: [{ pushToken: PRIVATE_TEXT.pushToken }],
    requestsSent: [{ note: PRIVATE_TEXT.requestNote }],
    messagesSent: [{ body: PRIVATE_TEXT.message }],
    alerts: [{ originLabel: PRIVATE_TEXT.alertLabel }],
    reportsFiled: [{ details: 'Speeding' }],
    blocks: [{ blockedId: driver.id }],
    routes: [],
  });
});

test("a driver's export holds their routes, rides and purchases", async () => {
  const { driver, rider, route } = await createScenario(world);
  await subscribe(driver);
  await completeRide(driver, route, '2027-03-01', [rider]);
  await driver.call('PUT /api/routes/:id/skips/:date', {
    params: { id: route.id, date: '2027-03-03' },
  });

  expect(await driver.call('GET /api/me/export')).toMatchObject({
    profile: { points: 20, car: { plate: PRIVATE_TEXT.plate } },
    routes: [{ id: route.id, priceCents: 350 }],
    requestsReceived: [{ pickupPlace: PRIVATE_TEXT.pickupPlace }],
    completions: [{ date: '2027-03-01', pointsAwarded: 20 }],
    skips: [{ date: '2027-03-03' }],
    subscriptions: [{ plan: 'monthly' }],
    proPeriods: [{ source: 'store' }],
  });
});

test("an export holds no credential and none of another user's private data", async () => {
  const { driver, rider } = await createScenario(world);
  const json = JSON.stringify(await driver.call('GET /api/me/export'));
  const { pushToken, alertLabel } = PRIVATE_TEXT;
  for (const text of [driver.token, 'Hash', rider.contact, pushToken, alertLabel]) {
    expect(json).not.toContain(text);
  }
});

test('an export does not reveal who blocked or reported the user', async () => {
  const [user, reporter] = [await world.createUser(), await world.createUser()];
  await reporter.call('POST /api/reports', { body: { userId: user.id, reason: 'scam' } });
  await blockUser(reporter, user);
  expect(JSON.stringify(await user.call('GET /api/me/export'))).not.toContain(reporter.id);
});

test("a blocked rider's export shows their request as an ordinary removal", async () => {
  const { driver, rider, request } = await createScenario(world);
  await decideRequest(driver, 'remove', request);
  const { requestsSent } = await rider.call('GET /api/me/export');

  await blockUser(driver, rider);

  expect((await rider.call('GET /api/me/export')).requestsSent).toEqual(requestsSent);
});
