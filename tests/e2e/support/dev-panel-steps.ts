import type { Page } from '@playwright/test';

export async function toggleDevSetting(page: Page, name: string) {
  await page.getByTestId('dev-panel').click();
  await page.getByRole('checkbox', { name }).click();
  await page.keyboard.press('Escape');
}
