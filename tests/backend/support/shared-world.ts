import { afterAll, beforeAll, beforeEach, test } from 'vitest';
import { resetWorld } from './reset-world';
import { START_TIME, startWorld, type World } from './world';

const workerFixtures = test.extend(
  'workerWorld',
  { scope: 'worker' },
  async ({}, { onCleanup }) => {
    const world = await startWorld();
    onCleanup(world.stop);
    return world;
  },
);

/**
 * The worker's world, which is reset before the file or group. Its clock goes back to START_TIME
 * before each test. Tests that cause failures on purpose can raise `logLevel`.
 */
export function setUpSharedWorld({ logLevel = 'warn' } = {}) {
  const world = {} as World;
  workerFixtures.beforeAll(async ({ workerWorld }) => {
    await resetWorld(workerWorld);
    workerWorld.app.log.level = logLevel;
    Object.assign(world, workerWorld);
  });
  beforeEach(() => world.clock.set(new Date(START_TIME)));
  return world;
}

/** Starts a separate server and database, for tests that need `options` or disrupt the server. */
export function setUpDedicatedWorld(options?: Parameters<typeof startWorld>[0]) {
  const world = {} as World;
  beforeAll(async () => void Object.assign(world, await startWorld(options)));
  beforeEach(() => world.clock.set(new Date(START_TIME)));
  afterAll(() => world.stop());
  return world;
}
