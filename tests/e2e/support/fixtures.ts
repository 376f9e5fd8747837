import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { getSignedInStorage } from '../../../dev/server/signed-in-storage';
import { startWorld, type TestUser, type World } from '../../backend/support/world';
import { DEV_APP } from './export-apps';

type OpenApp = (
  user: TestUser | null,
  path?: string,
  contextOptions?: BrowserContextOptions,
) => Promise<Page>;

// The time zone is far from Stockton's, so that code that uses the device's zone fails a test.
const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, timezoneId: 'Pacific/Auckland' };
// The browser itself logs every failed request and lost connection, which tests cause on purpose.
const NETWORK_ERROR_PATTERN = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend<{ world: World; openApp: OpenApp }>({
  async world({}, use) {
    const world = await startWorld({ webRoot: DEV_APP });
    await use(world);
    await world.stop();
  },

  /** Opens the app in a new browser context. A console error or warning fails the test. */
  async openApp({ browser, world }, use) {
    const contexts = [];
    const consoleProblems = [];
    await use(async (user, path = '/', contextOptions = {}) => {
      const localStorage = user
        ? getSignedInStorage(user.token, await user.call('GET /api/me'))
        : [];
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        baseURL: world.url,
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: world.url, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => consoleProblems.push(webError.error().stack));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_ERROR_PATTERN.test(message.text()))
          consoleProblems.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
