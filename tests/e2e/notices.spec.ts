import { postRoute, requestSeat } from '../backend/support/carpool';
import { toggleDevSetting } from './support/dev-panel-steps';
import { expect, test } from './support/fixtures';

async function createRoute(world) {
  const driver = await world.createUser({ displayName: 'Luis' });
  const rider = await world.createUser({ displayName: 'Ana' });
  return { driver, rider, route: await postRoute(driver) };
}

async function hasPushToken(world, user) {
  const { pushToken } = await world.db
    .selectFrom('sessions')
    .select('pushToken')
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();
  return pushToken !== null;
}

test('acceptance check 5: duplicate request', async ({ world, openApp }) => {
  const { driver, rider, route } = await createRoute(world);
  const driverPage = await openApp(driver);
  const riderPage = await openApp(rider, `/route/${route.id}`);
  await expect.poll(() => hasPushToken(world, driver)).toBe(true);

  await riderPage.getByRole('button', { name: 'Request seat' }).click();

  await driverPage.getByTestId('incoming-push').getByText('Ana asked for a seat').click();
  await expect(driverPage.getByRole('button', { name: /^Accept/ })).toBeVisible();
  await riderPage.goto(`/route/${route.id}`);
  await expect(riderPage.getByText('Pending')).toBeVisible();
  await expect(riderPage.getByRole('button', { name: 'Request seat' })).toBeHidden();
  await expect(requestSeat(rider, route)).rejects.toMatchObject({ code: 'DUPLICATE_REQUEST' });
});

test('a notice under the bell opens its screen in the right role', async ({ world, openApp }) => {
  const { driver, rider, route } = await createRoute(world);
  await requestSeat(rider, route);
  const page = await openApp(driver);

  await page.getByRole('button', { name: 'Notifications, 1 new' }).click();
  await page.getByRole('button', { name: /Ana asked for a seat/ }).click();

  await expect(page.getByRole('tab', { name: /Requests/, selected: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Driver' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('the link in a notice e-mail opens its screen in the right role', async ({
  world,
  openApp,
}) => {
  const { driver, rider, route } = await createRoute(world);
  await requestSeat(rider, route);
  await world.advanceClock(3 * 60_000);
  const [link] = /http\S+/.exec(world.outbox.items[0].text);

  const page = await openApp(driver, link);

  await expect(page.getByRole('button', { name: /^Accept/ })).toBeVisible();
});

test('with push denied, a banner and a live tab badge take over', async ({ world, openApp }) => {
  const { driver, rider, route } = await createRoute(world);
  const page = await openApp(driver);
  await expect.poll(() => hasPushToken(world, driver)).toBe(true);
  await toggleDevSetting(page, 'Deny push permission');
  await expect(page.getByText(/^Turn on notifications/)).toBeVisible();
  await expect.poll(() => hasPushToken(world, driver)).toBe(false);

  await requestSeat(rider, route);

  await expect(page.getByRole('tab', { name: 'Requests, 1 new' })).toBeVisible();
  await world.runDueWork();
  expect(world.push.listSent(driver.id)).toEqual([]);
});
