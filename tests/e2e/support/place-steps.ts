import { expect, type Locator, type Page } from '@playwright/test';

export const getPlaceField = (page: Page, fieldLabel: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^${fieldLabel}: `) });

export async function openPlacePicker(page: Page, fieldLabel: string): Promise<Locator> {
  await getPlaceField(page, fieldLabel).click();
  return page.getByRole('dialog', { name: fieldLabel, exact: true });
}

/** Types `text` in a field's picker and takes the first match whose name contains `matchName`. */
export async function choosePlace(
  page: Page,
  fieldLabel: string,
  text: string,
  matchName = text,
): Promise<void> {
  const picker = await openPlacePicker(page, fieldLabel);
  await picker.getByRole('textbox').fill(text);
  await expect(picker.getByText(/^\d+ (places? found|sitios? encontrados?)$/)).toBeVisible();
  await picker.getByRole('button', { name: matchName }).first().click();
}
