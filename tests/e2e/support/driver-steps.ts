import { expect, type Page } from '@playwright/test';
import { postRoute } from '../../backend/support/carpool';
import type { TestUser, World } from '../../backend/support/world';
import { choosePlace } from './place-steps';

const EDITOR_VALUES = {
  origin: 'Sherwood Mall',
  destination: 'Amazon SCK1',
  days: ['Monday', 'Wednesday'],
  departTime: '07:30',
  price: '3.50',
};

export async function createConfirmedDriver(world: World, profile = {}) {
  const driver = await world.createUser({ displayName: 'Rosa', defaultRole: 'driver', ...profile });
  await driver.call('PATCH /api/me', { body: { confirmDriver: true } });
  return driver;
}

/** Posts routes to "Stop 1", "Stop 2" and so on, oldest first. */
export async function postNumberedRoutes(driver: TestUser, routeCount: number) {
  const routes = [];
  for (let number = 1; number <= routeCount; number++) {
    routes.push(await postRoute(driver, { destLabel: `Stop ${number}` }));
  }
  return routes;
}

export const getRouteCard = (page: Page, destination = '') =>
  page.getByRole('group', { name: new RegExp(`^From .* to ${destination}`) });

export const getInboxCard = (page: Page, riderName: string) =>
  page.getByRole('group', { name: `Request from ${riderName}` });

async function fillRouteEditor(page: Page, values: Partial<typeof EDITOR_VALUES> = {}) {
  const { origin, destination, days, departTime, price } = { ...EDITOR_VALUES, ...values };
  await choosePlace(page, 'From', origin);
  await choosePlace(page, 'To', destination);
  for (const day of days) await page.getByRole('checkbox', { name: day }).click();
  await page.getByRole('combobox', { name: 'Departure' }).selectOption(departTime);
  await page.getByRole('textbox', { name: 'Price per seat' }).fill(price);
}

async function confirmDriverStatements(page: Page) {
  const dialog = page.getByRole('dialog', { name: 'Before your first route' });
  for (const name of ['license', 'insured', 'this trip anyway']) {
    await dialog.getByRole('checkbox', { name }).click();
  }
  await dialog.getByRole('button', { name: 'Confirm and save' }).click();
}

/** From My Routes, through the editor, and back. */
export async function addRouteThroughScreens(page: Page, { isFirstRoute = false, ...values } = {}) {
  await page.getByRole('button', { name: 'Add route' }).click();
  await fillRouteEditor(page, values);
  await page.getByRole('button', { name: 'Save route' }).click();
  if (isFirstRoute) await confirmDriverStatements(page);
  await expect(getRouteCard(page, { ...EDITOR_VALUES, ...values }.destination)).toBeVisible();
}

export async function chooseRouteOption(page: Page, option: string, destination?: string) {
  await getRouteCard(page, destination).getByRole('button', { name: 'Route options' }).click();
  await page.getByRole('button', { name: option }).click();
}
