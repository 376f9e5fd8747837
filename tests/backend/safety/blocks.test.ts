import { endpoints } from '@tuleruta/contract/api';
import { DAY_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import { expect, test } from 'vitest';
import { sendSingleMessage } from '../../../dev/server/socket-client';
import { postRoute, requestSeat, SEARCH, seatRider } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

const block = (person, other) =>
  person.call('PUT /api/blocks/:userId', { params: { userId: other.id } });
const blocksOf = async (person) => (await person.call('GET /api/blocks')).items;
const latestRequest = async (rider) =>
  (await rider.call('GET /api/requests', { query: { as: 'rider' } })).items[0];
const latestNotice = async (person) => (await person.call('GET /api/notices')).items[0];
const finds = async (rider, route) =>
  (await rider.call('POST /api/routes/search', { body: SEARCH })).items.some(
    ({ id }) => id === route.id,
  );

async function carpool() {
  const [driver, rider] = [await world.createUser(), await world.createUser()];
  const route = await postRoute(driver);
  await seatRider(driver, rider, route);
  return { driver, rider, route };
}

test("a driver's block removes the rider with the ordinary notice, and hides the route", async () => {
  const { driver, rider, route } = await carpool();
  await block(driver, rider);

  expect(await latestRequest(rider)).toMatchObject({ status: 'removed', declineReason: null });
  const notice = await latestNotice(rider);
  expect(notice.kind).toBe('request_removed');
  expect(notice.title + notice.body).not.toMatch(/block/i);
  expect(await finds(rider, route)).toBe(false);
  await expect(requestSeat(rider, route)).rejects.toMatchObject({ status: 404 });
  expect(await blocksOf(rider)).toEqual([]);
});

test("a rider's block cancels their seat, and only they can undo it", async () => {
  const { driver, rider, route } = await carpool();
  await block(rider, driver);
  await block(rider, driver);
  expect((await latestNotice(driver)).kind).toBe('request_cancelled');
  expect(await blocksOf(rider)).toMatchObject([{ person: { displayName: driver.displayName } }]);

  await driver.call('DELETE /api/blocks/:userId', { params: { userId: rider.id } });
  expect(await finds(rider, route)).toBe(false);
  await rider.call('DELETE /api/blocks/:userId', { params: { userId: driver.id } });
  expect(await finds(rider, route)).toBe(true);
});

test('deleting the account and signing up again sheds no block', async () => {
  const { driver, rider, route } = await carpool();
  await block(driver, rider);
  await rider.call('DELETE /api/me');
  expect(await blocksOf(driver)).toMatchObject([{ userId: rider.id, person: null }]);

  const returned = await world.signIn(rider.contact);
  expect(await finds(returned, route)).toBe(false);
  expect(await blocksOf(driver)).toMatchObject([{ userId: returned.id }]);
});

test('a year after the deletion, the block is forgotten', async () => {
  const { driver, rider } = await carpool();
  await block(driver, rider);
  await rider.call('DELETE /api/me');
  await world.advanceClock(366 * DAY_MS);
  expect(await blocksOf(await world.signIn(driver.contact))).toEqual([]);
  expect(await world.db.selectFrom('retainedContacts').selectAll().execute()).toEqual([]);
});

test('no list shows a blocked rider where the route goes now', async () => {
  const { driver, rider, route } = await carpool();
  const params = { id: route.id };
  await driver.call('POST /api/routes/:id/completions', {
    params,
    body: { date: '2027-03-01', riderIds: [rider.id] },
  });
  await block(driver, rider);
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
  const { driver, rider } = await carpool();
  await sendSingleMessage(rider, (await latestRequest(rider)).conversationId, 'Answer me');
  await block(driver, rider);
  await world.advanceClock(3 * MINUTE_MS);

  const mail = world.outbox.items.filter(({ to }) => to === driver.contact);
  expect(mail.filter(({ subject }) => subject.startsWith('New message'))).toEqual([]);
});

test("a blocker who takes over the deleted account's contact is not blocked", async () => {
  const { driver, rider } = await carpool();
  await block(driver, rider);
  await rider.call('DELETE /api/me');

  const { contact } = rider;
  await driver.call('POST /api/me/contact-codes', { body: { contact } });
  const [currentCode, newCode] = [driver.contact, contact].map((to) =>
    world.outbox.getLatestCode(to),
  );
  await driver.call('PUT /api/me/contact', { body: { contact, currentCode, newCode } });
  expect(await blocksOf(driver)).toEqual([]);
});

test('a skip does not tell a blocked rider that the route is paused', async () => {
  const { driver, rider, route } = await carpool();
  await block(driver, rider);
  const params = { id: route.id, date: '2027-03-02' };
  await driver.call('PATCH /api/routes/:id', { params, body: { status: 'paused' } });
  expect((await rider.send('PUT /api/routes/:id/skips/:date', { params })).status).toBe(403);
});
