import { endpoints } from '@tuleruta/contract/api';
import { DAY_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import { expect, test } from 'vitest';
import { sendSingleMessage } from '../../../dev/server/socket-client';
import { requestSeat } from '../support/carpool';
import { findTablesContaining } from '../support/database-scan';
import { blockUser, createAcceptedRequest, isSearchable, unblockUser } from '../support/route-api';
import { completeRide } from '../rides/support';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

const listBlocks = async (user) => (await user.call('GET /api/blocks')).items;
const getLatestRequest = async (rider) =>
  (await rider.call('GET /api/requests', { query: { as: 'rider' } })).items[0];
const getLatestNotice = async (user) => (await user.call('GET /api/notices')).items[0];

test("a driver's block removes the rider with the ordinary notice, and hides the route", async () => {
  const { driver, rider, route } = await createAcceptedRequest(world);
  await blockUser(driver, rider);

  expect(await getLatestRequest(rider)).toMatchObject({ status: 'removed', declineReason: null });
  const notice = await getLatestNotice(rider);
  expect(notice.kind).toBe('request_removed');
  expect(notice.title + notice.body).not.toMatch(/block/i);
  expect(await isSearchable(rider, route)).toBe(false);
  await expect(requestSeat(rider, route)).rejects.toMatchObject({ status: 404 });
  expect(await listBlocks(rider)).toEqual([]);
});

test("a rider's block cancels their seat, and only they can undo it", async () => {
  const { driver, rider, route } = await createAcceptedRequest(world);
  await blockUser(rider, driver);
  await blockUser(rider, driver);
  expect((await getLatestNotice(driver)).kind).toBe('request_cancelled');
  expect(await listBlocks(rider)).toMatchObject([{ person: { displayName: driver.displayName } }]);

  await unblockUser(driver, rider);
  expect(await isSearchable(rider, route)).toBe(false);
  await unblockUser(rider, driver);
  expect(await isSearchable(rider, route)).toBe(true);
});

test('deleting the account and signing up again sheds no block', async () => {
  const { driver, rider, route } = await createAcceptedRequest(world);
  await blockUser(driver, rider);
  await rider.call('DELETE /api/me');
  expect(await listBlocks(driver)).toMatchObject([{ userId: rider.id, person: null }]);

  const returned = await world.signIn(rider.contact);
  expect(await isSearchable(returned, route)).toBe(false);
  expect(await listBlocks(driver)).toMatchObject([{ userId: returned.id }]);
});

test('a year after the deletion, the block is forgotten', async () => {
  const { driver, rider } = await createAcceptedRequest(world);
  await blockUser(driver, rider);
  await rider.call('DELETE /api/me');
  await world.advanceClock(366 * DAY_MS);
  expect(await listBlocks(await world.signIn(driver.contact))).toEqual([]);
  expect(await findTablesContaining(world, rider.id)).toEqual([]);
});

test('no list shows a blocked rider where the route goes now', async () => {
  const { driver, rider, route } = await createAcceptedRequest(world);
  const params = { id: route.id };
  await completeRide(driver, route, '2027-03-01', [rider]);
  await blockUser(driver, rider);
  await driver.call('PATCH /api/routes/:id', {
    params,
    body: { originLabel: 'Hidden corner', destLabel: 'Hidden workplace' },
  });

  const listEndpoints = Object.keys(endpoints).filter((name) => /^GET [^:]+$/.test(name));
  for (const endpoint of listEndpoints) {
    const { body } = await rider.send(endpoint, { query: { as: 'rider' } });
    expect.soft(JSON.stringify({ body }), endpoint).not.toContain('Hidden');
  }
});

test("a blocked user's unread message is not announced by e-mail", async () => {
  const { driver, rider } = await createAcceptedRequest(world);
  await sendSingleMessage(rider, (await getLatestRequest(rider)).conversationId, 'Answer me');
  await blockUser(driver, rider);
  await world.advanceClock(3 * MINUTE_MS);

  const mail = world.outbox.items.filter(({ to }) => to === driver.contact);
  expect(mail.filter(({ subject }) => subject.startsWith('New message'))).toEqual([]);
});

test("a blocker who takes over the deleted account's contact is not blocked", async () => {
  const { driver, rider } = await createAcceptedRequest(world);
  await blockUser(driver, rider);
  await rider.call('DELETE /api/me');

  const { contact } = rider;
  await driver.call('POST /api/me/contact-codes', { body: { contact } });
  const [currentCode, newCode] = [driver.contact, contact].map((to) =>
    world.outbox.getLatestCode(to),
  );
  await driver.call('PUT /api/me/contact', { body: { contact, currentCode, newCode } });
  expect(await listBlocks(driver)).toEqual([]);
});

test('a skip does not tell a blocked rider that the route is paused', async () => {
  const { driver, rider, route } = await createAcceptedRequest(world);
  await blockUser(driver, rider);
  const params = { id: route.id, date: '2027-03-02' };
  await driver.call('PATCH /api/routes/:id', { params, body: { status: 'paused' } });
  expect((await rider.send('PUT /api/routes/:id/skips/:date', { params })).status).toBe(403);
});
