import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startWorld } from '../support/world';

test('shutdown closes a connection that never sent a request', async () => {
  const world = await startWorld();
  const { hostname, port } = new URL(world.url);
  const socket = connect(Number(port), hostname);
  await once(world.app.server, 'connection');

  await world.stop();

  await expect.poll(() => socket.closed).toBe(true);
});
