import { afterAll, beforeAll, beforeEach } from 'vitest';
import { START_TIME, startWorld, type World } from './world';

/** One world for a whole file or group. Its clock goes back to START_TIME before each test. */
export function setUpSharedWorld(options?: Parameters<typeof startWorld>[0]) {
  const world = {} as World;
  beforeAll(async () => void Object.assign(world, await startWorld(options)));
  beforeEach(() => world.clock.set(new Date(START_TIME)));
  afterAll(() => world.stop());
  return world;
}
