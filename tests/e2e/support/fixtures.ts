import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { getSignedInStorage } from '../../../dev/server/signed-in-storage';
import { startWorld, type TestUser, type World } from '../../backend/support/world';
import { ContextPool } from './context-pool';
import { DEV_APP } from './export-apps';

type OpenApp = (
  user: TestUser | null,
  path?: string,
  contextOptions?: BrowserContextOptions,
) => Promise<Page>;

// Constant within a worker, because a context is tied to one origin. Below the ephemeral range, so
// that no other socket takes it between two tests.
export const PORT = String(10_000 + (process.pid % 5000));

// The browser itself logs every failed request and lost connection, which tests cause on purpose.
const NETWORK_ERROR_PATTERN = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend<{ world: World; openApp: OpenApp }, { contextPool: ContextPool }>({
  contextPool: [
    ({ browser }, use) => use(new ContextPool(browser, `http://127.0.0.1:${PORT}`)),
    { scope: 'worker' },
  ],

  async world({}, use) {
    const world = await startWorld({ webRoot: DEV_APP, environment: { PORT } });
    await use(world);
    await world.stop();
  },

  /** Opens the app as on a phone of its own. A console error or warning fails the test. */
  async openApp({ contextPool, world }, use) {
    const consoleProblems = [];
    await use(async (user, path = '/', contextOptions) => {
      const storageItems = user
        ? getSignedInStorage(user.token, await user.call('GET /api/me'))
        : [];
      const context = await contextPool.acquire(storageItems, contextOptions);
      context.on('weberror', (webError) => consoleProblems.push(webError.error().stack));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_ERROR_PATTERN.test(message.text()))
          consoleProblems.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(new URL(path, world.url).href);
      return page;
    });
    await contextPool.releaseAll();
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
