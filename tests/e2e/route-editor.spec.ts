import type { Page } from '@playwright/test';
import { postRoute, ROUTE, seatRider } from '../backend/support/carpool';
import {
  createConfirmedDriver,
  getRouteCard,
  listOwnRoutes,
  postNumberedRoutes,
} from './support/driver-steps';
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

test('an empty form names every missing field', async ({ world, openApp }) => {
  const page = await openApp(await createConfirmedDriver(world), '/route/new');

  await pressSave(page);

  await expect(page.getByText('Check: From, To, Days, Departure, Price per seat.')).toBeVisible();
});

test('a price far above the fair share gets a remark and a one-tap correction', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await createConfirmedDriver(world), PREFILLED_PATH);

  await getPriceField(page).fill('25');

  await expect(page.getByText('That’s far above a fair share of about $2.')).toBeVisible();
  await page.getByRole('button', { name: 'Use $2' }).click();
  await expect(getPriceField(page)).toHaveValue('2');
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
  await seatRider(driver, await world.person({ displayName: 'Ana' }), route, { days: [1] });
  await seatRider(driver, await world.person({ displayName: 'Ben' }), route, { days: [1, 2] });
  const page = await openApp(driver, `/route/${route.id}/edit`);

  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await pressSave(page);

  const dialog = page.getByRole('dialog', { name: 'This affects your riders' });
  await expect(dialog).toContainText(/Ana\s*Loses their seat \(Mon\)/);
  await expect(dialog).toContainText(/Ben\s*Loses Mon and keeps the other days/);
  expect(await listOwnRoutes(driver)).toMatchObject([{ days: ROUTE.days }]);
  await dialog.getByRole('button', { name: 'Save and notify' }).click();
  await expect(getRouteCard(page)).toContainText('Tue–Fri');
});

test('a refused edit says why and keeps the form', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  const route = await postRoute(driver, { seats: 2 });
  await seatRider(driver, await world.person(), route);
  await seatRider(driver, await world.person(), route);
  const page = await openApp(driver, `/route/${route.id}/edit`);
  await page.getByRole('textbox', { name: 'Notes' }).fill('Smaller car');
  await page.getByRole('button', { name: 'Fewer seats' }).click();

  await pressSave(page);

  await expect(page.getByText('You’ve accepted more riders than that')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Smaller car');
});

test('an edit keeps a change made meanwhile on another device', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  const { id } = await postRoute(driver);
  const page = await openApp(driver, `/route/${id}/edit`);
  await getPriceField(page).fill('4');
  await driver.call('PATCH /api/routes/:id', { params: { id }, body: { status: 'paused' } });

  await pressSave(page);

  await expect(getRouteCard(page)).toBeVisible();
  expect(await listOwnRoutes(driver)).toMatchObject([{ pricePerSeat: 4, status: 'paused' }]);
});

test('the editor reopens with the saved values', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  const page = await openApp(driver, `/route/${(await postRoute(driver)).id}/edit`);
  await getPriceField(page).fill('4.5');
  await pressSave(page);

  await getRouteCard(page).getByRole('button', { name: 'Edit' }).click();

  await expect(getPriceField(page)).toHaveValue('4.50');
});

test('deleting from the editor asks first and returns to My Routes', async ({ world, openApp }) => {
  const driver = await createConfirmedDriver(world);
  const page = await openApp(driver, `/route/${(await postRoute(driver)).id}/edit`);

  await page.getByRole('button', { name: 'Delete route' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Share a trip you already make')).toBeVisible();
});
