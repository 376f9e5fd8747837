import type { Page } from '@playwright/test';
import { postRoute, ROUTE, seatRider } from '../backend/support/carpool';
import { listOwnRoutes } from '../backend/support/route-api';
import { createConfirmedDriver, getRouteCard, postNumberedRoutes } from './support/driver-steps';
import { expect, test } from './support/fixtures';

const PREFILL = { ...ROUTE, originKind: 'corner', destKind: 'place' };
const PREFILLED_PATH = `/route/new?${new URLSearchParams(PREFILL)}`;

const getPriceField = (page: Page) => page.getByRole('textbox', { name: 'Price per seat' });
const pressSave = (page: Page) =>
  page.getByRole('button', { name: /^Save (route|changes)/ }).click();

test('every field is saved', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world, { defaultRole: 'rider' });
  const page = await openApp(driver, PREFILLED_PATH);

  await page.getByRole('combobox', { name: 'Return' }).selectOption('16:05');
  await page.getByRole('slider', { name: 'Pickup area' }).press('End');
  await expect(page.getByText('3.1 mi · 5 km')).toBeVisible();
  await page.getByRole('button', { name: 'More seats' }).click();
  await getPriceField(page).fill('$4,25');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Salgo puntual');
  await page.getByRole('switch', { name: 'Active' }).click();
  await pressSave(page);

  await expect(getRouteCard(page)).toBeVisible();
  expect(await listOwnRoutes(driver)).toMatchObject([
    {
      ...ROUTE,
      returnTime: '16:05',
      pickupRadiusKm: 5,
      seats: 4,
      pricePerSeat: 4.25,
      notes: 'Salgo puntual',
      status: 'paused',
    },
  ]);
});

test('Back asks before discarding changes', async ({ world, openApp }) => {
  const page = await openApp(await createConfirmedDriver(world), '/route/new');
  await getPriceField(page).fill('4');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(getPriceField(page)).toHaveValue('4');
});

test('a retry after a lost response saves one route, with the edits made since', async ({
  world,
  openApp,
}) => {
  const driver = await createConfirmedDriver(world);
  const page = await openApp(driver, PREFILLED_PATH);
  await page.route(
    '**/api/routes',
    async (request) => {
      await request.fetch();
      await request.abort();
    },
    { times: 1 },
  );
  await getPriceField(page).fill('3');
  await pressSave(page);
  await expect(page.getByText('We can’t reach TuleRuta.')).toBeVisible();

  await getPriceField(page).fill('4');
  await pressSave(page);

  await expect(getRouteCard(page)).toBeVisible();
  expect(await listOwnRoutes(driver)).toMatchObject([{ pricePerSeat: 4 }]);
});

test('a route refused at the limit survives buying Pro', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  await postNumberedRoutes(driver, 2);
  const page = await openApp(driver, PREFILLED_PATH);
  await getPriceField(page).fill('4');
  await pressSave(page);

  await page.getByRole('dialog').getByRole('button', { name: 'See Pro' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText('Pro monthly')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await pressSave(page);

  await expect(getRouteCard(page, ROUTE.destLabel)).toContainText('$4');
});

test('an edit names the affected riders before it is saved', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  const route = await postRoute(driver);
  await seatRider(driver, await world.createUser({ displayName: 'Ana' }), route, { days: [1] });
  await seatRider(driver, await world.createUser({ displayName: 'Ben' }), route, { days: [1, 2] });
  const page = await openApp(driver, `/route/${route.id}/edit`);

  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await pressSave(page);

  const dialog = page.getByRole('dialog', { name: 'This affects your riders' });
  await expect(dialog).toContainText(/Ana\s*Loses their seat/);
  await expect(dialog).toContainText(/Ben\s*Loses Monday and keeps the other days/);
  expect(await listOwnRoutes(driver)).toMatchObject([{ days: ROUTE.days }]);
  await dialog.getByRole('button', { name: 'Save and notify' }).click();
  await expect(getRouteCard(page)).toContainText('Tue–Fri');
});

test('a refused edit says why and keeps the form', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  const route = await postRoute(driver, { seats: 2 });
  await seatRider(driver, await world.createUser(), route);
  await seatRider(driver, await world.createUser(), route);
  const page = await openApp(driver, `/route/${route.id}/edit`);
  await page.getByRole('textbox', { name: 'Notes' }).fill('Smaller car');
  await page.getByRole('button', { name: 'Fewer seats' }).click();

  await pressSave(page);

  await expect(page.getByText('You’ve accepted more riders than that')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Smaller car');
});
