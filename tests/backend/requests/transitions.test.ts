import { expect, test } from 'vitest';
import { postRoute, requestSeat } from '../support/carpool';
import { expectErrorCode } from '../support/assertions';
import {
  countOutcomes,
  createAcceptedRequest,
  createPendingRequest,
  decideRequest,
  getRoute,
  isSearchable,
  listNotices,
  listRequests,
} from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

const ACTIONS_TO_REACH = {
  pending: [],
  accepted: ['accept'],
  declined: ['decline'],
  cancelled: ['cancel'],
  removed: ['accept', 'remove'],
};

const getParties = ({ driver, rider }, action) =>
  action === 'cancel' ? { actor: rider, recipient: driver } : { actor: driver, recipient: rider };

const applyAction = (fixture, action, body = {}) =>
  decideRequest(getParties(fixture, action).actor, action, fixture.request, body);

async function createRequestInStatus(status) {
  const fixture = await createPendingRequest(world);
  for (const action of ACTIONS_TO_REACH[status]) await applyAction(fixture, action);
  return fixture;
}

const VALID_TRANSITIONS = [
  ['pending', 'accept', 'accepted'],
  ['pending', 'decline', 'declined'],
  ['pending', 'cancel', 'cancelled'],
  ['accepted', 'cancel', 'cancelled'],
  ['accepted', 'remove', 'removed'],
];

test.each(VALID_TRANSITIONS)(
  '%s: a double-tapped %s gives %s and one notice',
  async (from, action, to) => {
    const fixture = await createRequestInStatus(from);
    const results = await Promise.all([applyAction(fixture, action), applyAction(fixture, action)]);
    expect(results).toMatchObject([{ status: to }, { status: to }]);
    expect(await listNotices(getParties(fixture, action).recipient, `request_${to}`)).toHaveLength(
      1,
    );
  },
);

test.each(VALID_TRANSITIONS)('%s: nobody but its actor can %s', async (from, action) => {
  const fixture = await createRequestInStatus(from);
  const { recipient } = getParties(fixture, action);
  await expectErrorCode(decideRequest(recipient, action, fixture.request), 'FORBIDDEN');
  await expectErrorCode(
    decideRequest(await world.createUser(), action, fixture.request),
    'NOT_FOUND',
  );
});

test.each([
  ['pending', ['remove']],
  ['accepted', ['decline']],
  ['declined', ['accept', 'cancel', 'remove']],
  ['cancelled', ['accept', 'decline', 'remove']],
  ['removed', ['accept', 'decline', 'cancel']],
])('%s refuses %j', async (status, actions) => {
  const fixture = await createRequestInStatus(status);
  for (const action of actions)
    await expectErrorCode(applyAction(fixture, action), 'REQUEST_CHANGED');
});

test('the rider sees the reason for a decline', async () => {
  const { driver, rider, request } = await createPendingRequest(world);
  await decideRequest(driver, 'decline', request, { reason: 'Too far from my way' });
  expect(await listRequests(rider)).toMatchObject([{ declineReason: 'Too far from my way' }]);
});

test('an accept takes a seat only on the requested days', async () => {
  const { request } = await createAcceptedRequest(world, {}, { days: [1, 3] });
  expect(request.route.seatsLeft).toEqual({ 1: 1, 2: 2, 3: 1, 4: 2, 5: 2 });
});

test('an accept with one full day takes no seat on any day', async () => {
  const { driver, route } = await createAcceptedRequest(
    world,
    { seats: 1, days: [1, 2] },
    { days: [1] },
  );
  const rider = await world.createUser();
  await expectErrorCode(
    decideRequest(driver, 'accept', await requestSeat(rider, route)),
    'NO_SEATS',
  );
  expect(await getRoute(rider, route)).toMatchObject({
    seatsLeft: { 1: 0, 2: 1 },
    myRequest: { status: 'pending' },
  });
});

test('a full route returns to search when its rider cancels', async () => {
  const { rider, route, request } = await createAcceptedRequest(world, {
    seats: 1,
    departTime: '11:00',
  });
  expect(await isSearchable(rider, route)).toBe(false);
  await decideRequest(rider, 'cancel', request);
  expect(await isSearchable(rider, route)).toBe(true);
});

test('50 simultaneous accepts on one seat give one rider', async () => {
  const driver = await world.createUser();
  const route = await postRoute(driver, { seats: 1 });
  const requests = await Promise.all(
    Array.from({ length: 50 }, async () => requestSeat(await world.createUser(), route)),
  );
  const calls = requests.map((request) => decideRequest(driver, 'accept', request));
  expect(await countOutcomes(calls)).toEqual({ OK: 1, NO_SEATS: 49 });
  expect(await listRequests(driver, 'driver', { status: 'accepted' })).toHaveLength(1);
});
