import type { Browser, Page } from '@playwright/test';
import type { DemoCity } from '../demo/city';
import type { DemoUser } from '../demo/demo-user';
import { getSignedInStorage } from '../signed-in-storage';

// Nothing in the page signals that the map's canvas has been painted.
const PAINT_DELAY_MS = 2000;
const HERO_HEIGHT = 192;

async function captureScreen(page: Page, expectedText: string | RegExp): Promise<Buffer> {
  await page.getByText(expectedText).last().waitFor();
  await page.waitForTimeout(PAINT_DELAY_MS);
  return page.screenshot({ style: '[data-testid="dev-panel"] { display: none !important }' });
}

async function pickPlace(page: Page, fieldLabel: string, placeName: string): Promise<void> {
  await page.getByRole('button', { name: `${fieldLabel}: ` }).click();
  await page.getByRole('dialog').getByRole('textbox').fill(placeName);
  await page.getByRole('dialog').getByRole('button', { name: placeName }).first().click();
}

export async function captureScreens(
  browser: Browser,
  baseURL: string,
  city: DemoCity,
): Promise<Buffer[]> {
  async function openApp(
    user: DemoUser | null,
    path: string,
    colorScheme: 'light' | 'dark' = 'light',
  ): Promise<Page> {
    const localStorage = user ? getSignedInStorage(user.token, await user.call('GET /api/me')) : [];
    const page = await browser.newPage({
      baseURL,
      colorScheme,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
    });
    await page.goto(path);
    return page;
  }

  const welcome = await captureScreen(await openApp(null, '/'), 'Send code');

  // This account has no rides, so its Home shows only the search.
  const page = await openApp(city.staff, '/');
  await pickPlace(page, 'From', 'Sherwood Mall');
  await pickPlace(page, 'To', 'Amazon SCK1');
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByTestId('map').waitFor();
  await page.getByRole('radio', { name: 'Rider' }).hover();
  await page.mouse.wheel(0, HERO_HEIGHT);
  const results = await captureScreen(page, /rides found/);

  await page.getByRole('button', { name: city.proDriver.displayName }).click();
  const routeDetail = await captureScreen(page, 'Request seat');

  const chatPath = `/chat/${city.carpools.classmate.request.conversationId}`;
  const chat = await captureScreen(await openApp(city.proDriver, chatPath, 'dark'), 'Mil gracias');
  const week = await captureScreen(await openApp(city.rider, '/week'), city.driver.displayName);
  return [welcome, results, routeDetail, chat, week];
}
