import { DAY_MS } from '@tuleruta/contract/calendar';
import { expect, test } from 'vitest';
import { postRoute, requestSeat, SEARCH, seatRider } from '../support/carpool';
import { sharedWorld } from '../support/shared-world';

const world = sharedWorld();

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
  const [driver, rider] = [await world.person(), await world.person()];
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
  await world.advance(366 * DAY_MS);
  expect(await blocksOf(await world.signIn(driver.contact))).toEqual([]);
  expect(await world.db.selectFrom('retainedContacts').selectAll().execute()).toEqual([]);
});
