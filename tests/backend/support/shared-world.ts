import { afterAll, beforeAll, beforeEach } from 'vitest';
import { START, startWorld, type World } from './world';

/** One world for a whole file or group. Its clock goes back to START before each test. */
export function sharedWorld(options?: Parameters<typeof startWorld>[0]) {
  const world = {} as World;
  beforeAll(async () => void Object.assign(world, await startWorld(options)));
  beforeEach(() => world.clock.set(new Date(START)));
  afterAll(() => world.stop());
  return world;
}
