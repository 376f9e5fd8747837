import { postRoute, requestSeat, seatRider } from '../backend/support/carpool';
import { listOwnRoutes } from '../backend/support/route-api';
import {
  addRouteThroughScreens,
  chooseRouteOption,
  createConfirmedDriver,
  getInboxCard,
  getRouteCard,
} from './support/driver-steps';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a free driver creates two routes, and a third shows the upgrade prompt', async ({
  world,
  openApp,
}) => {
  const driver = await world.createUser({ defaultRole: 'driver' });
  const page = await openApp(driver);
  await addRouteThroughScreens(page, { isFirstRoute: true });
  await expect(page.getByRole('main').locator(':focus')).toHaveRole('heading');
  await addRouteThroughScreens(page, { destination: 'University of the Pacific' });

  await page.getByRole('button', { name: 'Add route' }).click();

  const prompt = page.getByRole('dialog', { name: 'The free plan has 2 routes' });
  await expect(prompt.getByRole('button', { name: 'See Pro' })).toBeVisible();
  expect(await listOwnRoutes(driver)).toHaveLength(2);
});

test('a new request shows on its route and leads to the inbox', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  const route = await postRoute(driver);
  const page = await openApp(driver);
  await expect(getRouteCard(page)).toBeVisible();

  await requestSeat(await world.createUser({ displayName: 'Ana' }), route);

  await page.getByRole('button', { name: '1 pending request' }).click();
  await expect(getInboxCard(page, 'Ana')).toBeVisible();
});

test('pausing names the accepted riders first', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  await seatRider(driver, await world.createUser({ displayName: 'Ana' }), await postRoute(driver));
  const page = await openApp(driver);

  await chooseRouteOption(page, 'Pause route');

  await expect(page.getByRole('dialog', { name: 'Pause this route?' })).toContainText('Ana');
  expect(await listOwnRoutes(driver)).toMatchObject([{ status: 'active' }]);
  await page.getByRole('button', { name: 'Pause and notify' }).click();
  await expect(getRouteCard(page)).toContainText('Paused');
});

test('deleting names the riders and cancels their requests', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  const rider = await world.createUser({ displayName: 'Ana' });
  await seatRider(driver, rider, await postRoute(driver));
  const page = await openApp(driver);

  await chooseRouteOption(page, 'Delete route');
  const dialog = page.getByRole('dialog', { name: 'Delete this route?' });
  await expect(dialog).toContainText(/Ana\s*Loses their seat/);
  await dialog.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Share a trip you already make')).toBeVisible();
  const { items } = await rider.call('GET /api/requests', { query: { as: 'rider' } });
  expect(items).toMatchObject([{ status: 'cancelled' }]);
});
