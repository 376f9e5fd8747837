import type { Page } from '@playwright/test';
import type { Outbox } from '../../../dev/server/stand-ins/outbox';

export async function requestCode(page: Page, contact: string) {
  await page.getByLabel(/e-mail/i).fill(contact);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function signInThroughScreens(page: Page, outbox: Outbox, contact: string) {
  await requestCode(page, contact);
  await page.getByText('Enter your code').waitFor();
  await page.getByLabel('6-digit code').fill(outbox.getLatestCode(outbox.items[0].to));
}

export async function completeProfile(page: Page, displayName: string, role = 'Rider') {
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('checkbox', { name: /18 or older/ }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
}

/** Presses a button, and then the button of the same name in the dialog that it opens. */
export async function pressAndConfirm(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
