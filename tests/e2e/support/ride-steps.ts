import { expect, type Page } from '@playwright/test';

export const getNextRide = (page: Page) => page.getByRole('main').getByTestId('next-ride');

export const getScheduledRide = (page: Page) =>
  page.getByRole('main').getByTestId('scheduled-ride');

export const getDialogButton = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

/** From My week, skips the only ride of the selected date. */
export async function skipSelectedRide(page: Page) {
  await getScheduledRide(page).getByRole('button', { name: 'Can’t go' }).click();
  await getDialogButton(page, 'Skip this date').click();
  await expect(getScheduledRide(page)).toContainText('You’re not going');
}

/** From Home or Riders on route, completes today's ride for every rider. */
export async function markTodayCompleted(page: Page) {
  await page.getByRole('button', { name: 'Mark today completed' }).click();
  await getDialogButton(page, /^Confirm/).click();
}
