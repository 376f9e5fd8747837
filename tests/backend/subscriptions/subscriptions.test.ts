import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import { expect, test, vi } from 'vitest';
import { postRoute, postStoreEvent, subscribe } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld({ logLevel: 'silent' });

const getProfile = (user) => user.call('GET /api/me');
const getStatus = async (user) => (await user.call('GET /api/subscription')).subscription.status;
const listNoticeKinds = async (user) =>
  (await user.call('GET /api/notices')).items.map(({ kind }) => kind);
const redeemReceipt = (user, receipt) => user.call('POST /api/subscription', { body: { receipt } });

async function createProDriver() {
  const driver = await world.createUser();
  return { driver, receipt: await subscribe(driver) };
}

test('a subscription renews without the driver opening the app', async () => {
  const { driver } = await createProDriver();
  await world.advanceClock(45 * DAY_MS);
  expect(await getProfile(driver)).toMatchObject({
    isPro: true,
    proExpiresAt: expect.stringMatching(/^2027-05-01/),
  });
  expect(await listNoticeKinds(driver)).toEqual([]);
});

test('a cancelled one stays Pro to its end, which is announced once, seven days ahead', async () => {
  const { driver, receipt } = await createProDriver();
  await postStoreEvent(driver, receipt, 'cancel');
  await world.advanceClock(23 * DAY_MS);
  expect(await listNoticeKinds(driver)).toEqual([]);

  await world.advanceClock(2 * DAY_MS);
  await world.advanceClock(DAY_MS);
  expect(await listNoticeKinds(driver)).toEqual(['pro_ending']);
  expect([(await getProfile(driver)).isPro, await getStatus(driver)]).toEqual([true, 'cancelled']);

  await world.advanceClock(6 * DAY_MS);
  expect([(await getProfile(driver)).isPro, await getStatus(driver)]).toEqual([false, 'expired']);
});

test('grace stays Pro past the renewal date', async () => {
  const { driver, receipt } = await createProDriver();
  await postStoreEvent(driver, receipt, 'grace');
  await world.advanceClock(33 * DAY_MS);
  expect([(await getProfile(driver)).isPro, await getStatus(driver)]).toEqual([true, 'grace']);
});

test('a refund ends Pro at once and pauses the newest routes', async () => {
  const { driver, receipt } = await createProDriver();
  for (const notes of ['first', 'second', 'third', 'fourth']) await postRoute(driver, { notes });
  await postStoreEvent(driver, receipt, 'refund');

  const { items } = await driver.call('GET /api/routes/mine');
  expect(items.map(({ notes, status }) => `${notes} ${status}`)).toEqual([
    'fourth paused',
    'third paused',
    'second active',
    'first active',
  ]);
  expect(await getProfile(driver)).toMatchObject({ isPro: false, mustChooseRoutes: true });
  expect(await redeemReceipt(driver, receipt)).toMatchObject({ status: 'expired' });
  expect((await getProfile(driver)).isPro).toBe(false);

  await subscribe(driver, 'yearly');
  expect(await getProfile(driver)).toMatchObject({ isPro: true, mustChooseRoutes: false });
});

test('a refund that the store never announced is found within the hour', async () => {
  const { driver, receipt } = await createProDriver();
  await world.store.apply(receipt, 'refund');
  await world.advanceClock(HOUR_MS);
  expect((await getProfile(driver)).isPro).toBe(false);
});

test("nobody loses Pro because the store can't be asked", async () => {
  const { driver } = await createProDriver();
  const outage = vi.spyOn(world.store, 'verify').mockRejectedValue(new Error('store down'));
  await world.advanceClock(32 * DAY_MS);
  outage.mockRestore();
  expect((await getProfile(driver)).isPro).toBe(true);
  await world.advanceClock(2 * MINUTE_MS);
  expect((await getProfile(driver)).proExpiresAt).toMatch(/^2027-05-01/);
});

test('the store is asked once when the clock is set back during the check', async () => {
  const { receipt } = await createProDriver();
  const purchasedAt = world.clock.now();
  const verifyReceipt = world.store.verify.bind(world.store);
  using verify = vi.spyOn(world.store, 'verify').mockImplementation((checkedReceipt) => {
    if (checkedReceipt === receipt) world.clock.set(purchasedAt);
    return verifyReceipt(checkedReceipt);
  });

  await world.advanceClock(DAY_MS);

  expect(verify.mock.calls.filter(([checkedReceipt]) => checkedReceipt === receipt)).toHaveLength(
    1,
  );
});

test("restoring an old, expired receipt doesn't end a newer subscription", async () => {
  const { driver, receipt } = await createProDriver();
  await postStoreEvent(driver, receipt, 'expire');
  await subscribe(driver);
  await redeemReceipt(driver, receipt);
  expect([(await getProfile(driver)).isPro, await getStatus(driver)]).toEqual([true, 'active']);
});

test('a receipt serves one account, and a made-up one none', async () => {
  const { receipt } = await createProDriver();
  const other = await world.createUser();
  await expect(redeemReceipt(other, receipt)).rejects.toMatchObject({ code: 'RECEIPT_IN_USE' });
  await expect(redeemReceipt(other, 'made-up')).rejects.toMatchObject({ code: 'INVALID_RECEIPT' });
  expect((await getProfile(other)).isPro).toBe(false);
});
