import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tuleruta/contract/calendar';
import { expect, test } from 'vitest';
import { requestSeat } from '../support/carpool';
import { expectErrorCode, expectFieldError } from '../support/assertions';
import {
  countOutcomes,
  createAcceptedRequest,
  createPendingRequest,
  decideRequest,
  listNotices,
} from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

test('a new request is pending and holds no seat', async () => {
  const fields = { days: [1, 3], note: '¡Hola! 🚗' };
  const { rider, request } = await createPendingRequest(world, {}, fields);
  expect(request).toMatchObject({
    ...fields,
    status: 'pending',
    riderId: rider.id,
    decidedAt: null,
    route: { seatsLeft: { 1: 2, 3: 2 } },
  });
});

test('a new request notifies the driver', async () => {
  const { driver, request } = await createPendingRequest(world);
  expect(await listNotices(driver, 'request_created')).toMatchObject([
    { role: 'driver', requestId: request.id },
  ]);
});

test('requested days must be days of the route', async () => {
  await expectFieldError(createPendingRequest(world, {}, { days: [1, 6] }), {
    days: 'DAY_NOT_OFFERED',
  });
});

test('the note is screened for slurs', async () => {
  await expectFieldError(createPendingRequest(world, {}, { note: 'No wetbacks' }), {
    note: 'OFFENSIVE',
  });
});

test('a full day can be requested', async () => {
  const { route } = await createAcceptedRequest(world, { seats: 1 });
  expect((await requestSeat(await world.createUser(), route)).status).toBe('pending');
});

test('a driver cannot request their own route', async () => {
  const { driver, route } = await createPendingRequest(world);
  await expectErrorCode(requestSeat(driver, route), 'OWN_ROUTE');
});

test('simultaneous requests by one rider give one open request', async () => {
  const { route } = await createPendingRequest(world);
  const rider = await world.createUser();
  const calls = Array.from({ length: 10 }, () => requestSeat(rider, route));
  expect(await countOutcomes(calls)).toEqual({ OK: 1, DUPLICATE_REQUEST: 9 });
});

test('a retry that arrives after the decline returns the declined request', async () => {
  const clientId = randomUUID();
  const { driver, rider, route, request } = await createPendingRequest(world, {}, { clientId });
  await decideRequest(driver, 'decline', request);
  expect(await requestSeat(rider, route, { clientId })).toMatchObject({
    id: request.id,
    status: 'declined',
  });
});

test('a rider can request a route three times in seven days', async () => {
  const { rider, route, request } = await createPendingRequest(world);
  await decideRequest(rider, 'cancel', request);
  await decideRequest(rider, 'cancel', await requestSeat(rider, route));
  await decideRequest(rider, 'cancel', await requestSeat(rider, route));
  await world.advanceClock(6 * DAY_MS);
  await expectErrorCode(requestSeat(rider, route), 'TOO_MANY_REQUESTS');
  await world.advanceClock(DAY_MS);
  expect((await requestSeat(rider, route)).status).toBe('pending');
});
