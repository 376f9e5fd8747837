import type { Page } from '@playwright/test';
import { seatRider, postStoreEvent, subscribe } from '../backend/support/carpool';
import { START_TIME, type TestUser, type World } from '../backend/support/world';
import { toggleDevSetting } from './support/dev-panel-steps';
import { listOwnRoutes } from '../backend/support/route-api';
import {
  chooseRouteOption,
  createConfirmedDriver,
  getRouteCard,
  postNumberedRoutes,
} from './support/driver-steps';
import { expect, test } from './support/fixtures';

const isPro = async (driver: TestUser) => (await driver.call('GET /api/me')).isPro;
const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

async function createProDriver(world: World, routeCount = 0) {
  const driver = await createConfirmedDriver(world);
  const receipt = await subscribe(driver);
  const routes = await postNumberedRoutes(driver, routeCount);
  return {
    driver,
    routes,
    sendStoreEvent: (event: string) => postStoreEvent(driver, receipt, event),
  };
}

/** Pays at the store while the server fails to verify the receipt. */
async function payWithoutVerification(page: Page) {
  await expect(page.getByRole('radio', { name: 'Monthly' })).toBeVisible();
  await page.route('**/api/subscription', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 503,
          json: { code: 'UNAVAILABLE' },
          headers: { 'x-server-time': START_TIME },
        })
      : route.continue(),
  );
  await pressButton(page, 'Subscribe');
  await expect(page.getByText('Your payment went through')).toBeVisible();
  await page.unroute('**/api/subscription');
}

test('acceptance check 10: when Pro expires the driver is prompted, and two routes stay active', async ({
  world,
  openApp,
}) => {
  const { driver, routes, sendStoreEvent } = await createProDriver(world, 4);
  await seatRider(driver, await world.createUser({ displayName: 'Ana' }), routes[1]);
  const page = await openApp(driver);
  await expect(page.getByText('Unlimited with Pro')).toBeVisible();

  await sendStoreEvent('expire');

  const prompt = page.getByRole('dialog', { name: 'Your Pro has ended' });
  await prompt.getByRole('button', { name: 'Choose routes' }).click();
  await page.getByRole('checkbox', { name: 'Stop 4' }).click();
  await expect(page.getByRole('button', { name: 'Keep these' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Stop 2' }).click();
  await pressButton(page, 'Keep these');
  await expect(page.getByRole('dialog')).toContainText('Ana');
  await pressButton(page, 'Swap and notify');

  await expect(getRouteCard(page, 'Stop 4')).toContainText('Active');
  await expect(page.getByRole('button', { name: 'Choose routes' })).toBeHidden();
  const activeRoutes = (await listOwnRoutes(driver)).filter(({ status }) => status === 'active');
  expect(activeRoutes.map(({ destLabel }) => destLabel)).toEqual(['Stop 4', 'Stop 1']);
});

test('resuming a third route without Pro offers a swap', async ({ world, openApp }) => {
  const { driver, sendStoreEvent } = await createProDriver(world, 3);
  await sendStoreEvent('expire');
  const page = await openApp(driver);
  await page.getByRole('dialog').getByRole('button', { name: 'Not now' }).click();

  await chooseRouteOption(page, 'Resume route', 'Stop 3');

  const prompt = page.getByRole('dialog', { name: 'The free plan has 2 routes' });
  await prompt.getByRole('button', { name: 'Choose routes' }).click();
  await expect(page.getByRole('heading', { name: 'Routes to keep' })).toBeVisible();
});

test('a purchase makes the driver Pro and shows the renewal date', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  const page = await openApp(driver, '/pro');

  await page.getByRole('radio', { name: 'Yearly' }).click();
  await pressButton(page, 'Subscribe · $24.99 a year');

  await expect(page.getByText('Renews on March 1, 2028')).toBeVisible();
  expect(await isPro(driver)).toBe(true);
});

test('a refused purchase says why and changes nothing', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world, { language: 'es' });
  const page = await openApp(driver, '/pro');
  await toggleDevSetting(page, 'Refuse purchases');

  await pressButton(page, 'Suscribirme');

  await expect(page.getByRole('alert')).toContainText('La tienda rechazó el pago.');
  expect(await isPro(driver)).toBe(false);
});

test('an unverified payment is verified at the next launch', async ({ world, openApp }) => {
  const page = await openApp(await createConfirmedDriver(world), '/pro');
  await payWithoutVerification(page);

  await page.reload();

  await expect(page.getByText('Renews on April 1, 2027')).toBeVisible();
});

test('Restore finds a purchase that only the store knows', async ({ world, openApp }) => {
  const page = await openApp(await createConfirmedDriver(world), '/pro');
  await payWithoutVerification(page);
  // A reinstall loses the app's copy of the receipt.
  await page.evaluate(() => {
    localStorage.removeItem(
      Object.keys(localStorage).find((key) => key.endsWith('unverified-receipt')),
    );
  });
  await page.reload();

  await pressButton(page, 'Restore purchases');

  await expect(page.getByText('Renews on April 1, 2027')).toBeVisible();
});

test('grace shows a payment banner that leads to the store settings', async ({
  world,
  openApp,
}) => {
  const { driver, sendStoreEvent } = await createProDriver(world);
  const page = await openApp(driver);

  await sendStoreEvent('grace');

  await pressButton(page, 'Fix payment');
  await expect(page.getByText('Payment due by April 8, 2027')).toBeVisible();
  const storeRequest = page
    .context()
    .waitForEvent('request', (request) => request.isNavigationRequest());
  await pressButton(page, 'Manage in store settings');
  expect((await storeRequest).url()).toBe(`${world.url}/dev/store`);
});

test('without a receipt verifier, Pro is described but not on sale', async ({ world, openApp }) => {
  world.context.verifier = undefined;

  const page = await openApp(await createConfirmedDriver(world), '/pro');

  await expect(page.getByText('Pro isn’t on sale here yet.')).toBeVisible();
  await expect(page.getByRole('table', { name: 'Free and Pro compared' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Subscribe|Restore/ })).toHaveCount(0);
});
