import { expect, onTestFinished, test } from 'vitest';
import { SocketClient } from '../../../dev/server/socket-client';
import { createPendingRequest, decideRequest, deleteRoute, editRoute } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

test.each([
  ['an accept', 'rider', ({ driver, request }) => decideRequest(driver, 'accept', request)],
  ['a cancellation', 'driver', ({ rider, request }) => decideRequest(rider, 'cancel', request)],
  [
    'an edit without a notice',
    'rider',
    ({ driver, route }) => editRoute(driver, route, { seats: 4 }),
  ],
  ['a deletion', 'rider', ({ driver, route }) => deleteRoute(driver, route)],
])("%s invalidates the %s's requests over the socket", async (_name, role, applyChange) => {
  const fixture = await createPendingRequest(world);
  const socket = await SocketClient.connect(fixture[role]);
  onTestFinished(() => socket.close());
  await applyChange(fixture);
  await expect
    .poll(() => socket.getFrames('changed').flatMap(({ topics }) => topics))
    .toContain('requests');
});
