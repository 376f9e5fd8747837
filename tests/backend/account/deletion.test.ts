import { transact } from '@tuleruta/backend/infrastructure/transaction';
import { deleteAbandonedAccounts } from '@tuleruta/backend/modules/account/service';
import { startSession } from '@tuleruta/backend/modules/auth/session-service';
import { findUser } from '@tuleruta/backend/modules/users/repository';
import { DAY_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { sendSingleMessage } from '../../../dev/server/socket-client';
import { postRoute, requestSeat, SEARCH, seatRider, subscribe } from '../support/carpool';
import { countLockWaits, findTablesContaining } from '../support/database-scan';
import { createBlankImage, uploadPhoto } from '../support/photos';
import { createScenario, PRIVATE_TEXT } from '../support/scenario';
import { completeRide, skipDate } from '../rides/support';
import { setUpDedicatedWorld } from '../support/shared-world';

// The production rate limiter, because it writes user ids to a table.
const world = setUpDedicatedWorld({
  services: { rateLimiter: undefined },
  environment: { LOG_LEVEL: 'error' },
});

const listItems = async (user, endpoint, input?) => (await user.call(endpoint, input)).items;

async function useDriverFeatures(driver, rider, text) {
  const route = await postRoute(driver, { notes: text });
  const request = await seatRider(driver, rider, route);
  await driver.call('PUT /api/requests/:id/pickup', {
    params: { id: request.id },
    body: { place: text, time: null },
  });
  await sendSingleMessage(driver, request.conversationId, text);
  await completeRide(driver, route, '2027-03-01', [rider]);
  await skipDate(driver, route, '2027-03-03', { reason: text });
  const { id } = await requestSeat(await world.createUser(), route);
  await driver.call('POST /api/requests/:id/decline', { params: { id }, body: { reason: text } });
  await subscribe(driver);
}

async function useRiderFeatures(rider, driver, text) {
  await rider.call('POST /api/alerts', { body: { ...SEARCH, originLabel: text } });
  const route = await postRoute(driver);
  const { id, conversationId } = await seatRider(driver, rider, route, { note: text });
  await sendSingleMessage(rider, conversationId, text);
  await sendSingleMessage(driver, conversationId, 'See you there');
  await completeRide(driver, route, '2027-03-01', [rider]);
  await skipDate(rider, route, '2027-03-03', { reason: text });
  await rider.call('POST /api/requests/:id/cancel', { params: { id }, body: { reason: text } });
  await rider.call('POST /api/reports', {
    body: { userId: driver.id, reason: 'other', details: text },
  });
}

test("no table, queued jobs included, keeps a deleted user's name, contacts or tokens", async () => {
  const [email, displayName] = ['xiomara@example.org', 'Xiomara Quetzal'];
  const user = await world.createUser({ contact: email, phone: '+12095550177', displayName });
  const otherUser = await world.createUser();
  await world.signIn(email);
  await uploadPhoto(user, await createBlankImage().jpeg().toBuffer());
  await user.call('PUT /api/me/push-token', { body: { token: 'deleted-device' } });
  await otherUser.call('PUT /api/me/push-token', { body: { token: 'other-device' } });

  // Failed deliveries stay in the job queue.
  world.outbox.isDown = world.push.isDown = true;
  onTestFinished(() => void (world.outbox.isDown = world.push.isDown = false));
  const text = `Call (209) 555-0177 or write to ${email}`;
  await useDriverFeatures(user, otherUser, text);
  await useRiderFeatures(user, otherUser, text);
  const staff = await world.createUser({ isStaff: true });
  await staff.call('PUT /api/staff/people/:id/pro', {
    params: { id: user.id },
    body: { until: '2027-06-01', note: text },
  });
  await world.advanceClock(3 * MINUTE_MS);
  expect(await findTablesContaining(world, 'mail_notice failed')).toEqual(['_private_jobs']);

  await user.call('DELETE /api/me');

  for (const value of [email, '2095550177', '555-0177', displayName, 'deleted-device']) {
    expect.soft(await findTablesContaining(world, value), value).toEqual([]);
  }
});

test("a deleted user's token and photo URL stop working", async () => {
  const user = await world.createUser();
  const { photoUrl } = await uploadPhoto(user, await createBlankImage().jpeg().toBuffer());
  await user.call('DELETE /api/me');
  expect((await user.send('GET /api/me')).status).toBe(401);
  expect((await world.anonymous.send(`GET ${photoUrl}`)).status).toBe(404);
});

test("deleting a driver cancels the riders' requests and notifies them", async () => {
  const { driver, rider, route } = await createScenario(world);
  await driver.call('DELETE /api/me');

  expect(await listItems(rider, 'GET /api/requests', { query: { as: 'rider' } })).toMatchObject([
    { status: 'cancelled', route: { driver: null, deleted: true, destLabel: route.destLabel } },
  ]);
  expect((await listItems(rider, 'GET /api/notices'))[0].kind).toBe('route_deleted');
});

test('deleting a rider frees the seat and notifies the driver', async () => {
  const { driver, rider } = await createScenario(world);
  await rider.call('DELETE /api/me');

  expect(await listItems(driver, 'GET /api/routes/mine')).toMatchObject([{ seatsLeft: { 1: 6 } }]);
  expect((await listItems(driver, 'GET /api/notices'))[0].kind).toBe('request_cancelled');
});

test("a driver keeps the points from a deleted rider's rides", async () => {
  const { driver, rider, route } = await createScenario(world);
  await completeRide(driver, route, '2027-03-01', [rider]);
  await rider.call('DELETE /api/me');

  expect((await driver.call('GET /api/me')).points).toBe(10);
  expect(await listItems(driver, 'GET /api/completions')).toMatchObject([{ other: null }]);
});

test("a deleted user's messages stay in a read-only conversation, without a sender", async () => {
  const { driver, rider } = await createScenario(world);
  await rider.call('DELETE /api/me');

  expect(await listItems(driver, 'GET /api/conversations')).toMatchObject([
    { other: null, readOnly: true, lastMessage: { senderId: null, body: PRIVATE_TEXT.message } },
  ]);
});

test("signing in with a deleted user's contact creates an empty account", async () => {
  const { driver } = await createScenario(world);
  await driver.call('DELETE /api/me');

  const newUser = await world.signIn(driver.contact);
  expect(newUser.id).not.toBe(driver.id);
  expect(await listItems(newUser, 'GET /api/conversations')).toEqual([]);
});

test('after 30 days, only a signed-out account that never accepted the terms is deleted', async () => {
  const abandoned = await world.createUser({ termsAcceptedAt: null });
  const signedIn = await world.createUser({ termsAcceptedAt: null });
  const member = await world.createUser();
  for (const user of [abandoned, member]) await user.call('DELETE /api/auth/session');

  await world.advanceClock(29 * DAY_MS);
  expect(await findUser(world.db, abandoned.id)).toBeDefined();
  await world.advanceClock(2 * DAY_MS);

  expect(await findUser(world.db, abandoned.id)).toBeUndefined();
  for (const { id } of [signedIn, member]) expect(await findUser(world.db, id)).toBeDefined();
});

test('an abandoned account is kept if its owner signs in during the sweep', async () => {
  const user = await world.createUser({ termsAcceptedAt: null, createdAt: new Date(0) });
  await user.call('DELETE /api/auth/session');

  let sweep;
  await transact(world.context, async (work) => {
    await startSession(work, user.id);
    sweep = deleteAbandonedAccounts.run(world.context);
    await expect.poll(() => countLockWaits(world)).toBeGreaterThan(0);
  });
  await sweep;

  expect(await findUser(world.db, user.id)).toBeDefined();
});
