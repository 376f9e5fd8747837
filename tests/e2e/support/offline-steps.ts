import { expect, type Page } from '@playwright/test';

/** Cuts the page off from the API and its socket, but not from the app's files. Reloads the page. */
export async function disconnectFromServer(page: Page) {
  let isReachable = false;
  await page.route('**/api/**', (route) => (isReachable ? route.continue() : route.abort()));
  await page.routeWebSocket('**/api/socket', (socket) =>
    isReachable ? socket.connectToServer() : socket.close(),
  );
  await page.reload();
  return { reconnect: () => (isReachable = true) };
}

export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  // NetInfo listens for this event, which Chromium's headless shell does not emit.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

export const readStorage = (page: Page) =>
  page.evaluate(() => Object.entries(localStorage).join('\n'));

export const waitUntilStored = (page: Page, expected: string | RegExp) =>
  expect.poll(() => readStorage(page)).toMatch(expected);
