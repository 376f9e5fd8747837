import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { getSignedInStorage } from '../../../dev/server/signed-in-storage';
import { resetWorld } from '../../backend/support/reset-world';
import { startWorld, type TestUser, type World } from '../../backend/support/world';
import { ContextPool } from './context-pool';
import { DEV_APP } from './export-app';

interface TestFixtures {
  /** A server with an empty database, and its clock at START_TIME. */
  world: World;
  /** Opens the app as on a separate phone. A console error or warning fails the test. */
  openApp: (user: TestUser | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  workerWorld: World;
  contextPool: ContextPool;
}

// The browser itself logs every failed request and lost connection, which tests cause on purpose.
const NETWORK_ERROR_PATTERN = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  workerWorld: [
    async ({}, use) => {
      const world = await startWorld({ webRoot: DEV_APP });
      await use(world);
      await world.stop();
    },
    { scope: 'worker' },
  ],

  contextPool: [
    ({ browser, workerWorld }, use) => use(new ContextPool(browser, workerWorld.url)),
    { scope: 'worker' },
  ],

  world: [
    async ({ workerWorld }, use) => {
      await resetWorld(workerWorld);
      await use(workerWorld);
    },
    { auto: true },
  ],

  async openApp({ contextPool }, use) {
    const consoleProblems = [];
    await use(async (user, path = '/', options) => {
      const storageItems = user
        ? getSignedInStorage(user.token, await user.call('GET /api/me'))
        : [];
      const context = await contextPool.acquire(storageItems, options);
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
    await contextPool.releaseAll();
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
