// Derived from the contract's endpoint table, so that a new endpoint is covered by default.

import { endpoints } from '@tuleruta/contract/api';
import { beforeAll, describe, expect, test } from 'vitest';
import { seatRider } from '../support/carpool';
import { buildValidInput, createScenario, ENDPOINTS, PRIVATE_TEXT } from '../support/scenario';
import { blockUser } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();
let scenario;
beforeAll(async () => void (scenario = await createScenario(world)));

const listByAccess = (...levels) =>
  ENDPOINTS.filter((endpoint) => levels.includes(endpoints[endpoint].access));
const sendValidInput = (caller, endpoint) =>
  caller.send(endpoint, buildValidInput(endpoint, scenario));

const AUTHENTICATED_ENDPOINTS = listByAccess('user', 'member', 'staff');
const RESOURCE_ENDPOINTS = [
  ...AUTHENTICATED_ENDPOINTS.filter((endpoint) => endpoint.includes('/:id')),
  'POST /api/routes/keep',
];
const UNAUTHENTICATED = { status: 401, body: { code: 'UNAUTHENTICATED' } };

test.each(ENDPOINTS)('%s is registered', (endpoint) => {
  const [method, url] = endpoint.split(' ');
  expect(world.app.hasRoute({ method, url })).toBe(true);
});

test('only the expected endpoints are public', () => {
  expect(listByAccess('public').sort()).toEqual([
    'GET /api/calendars/:token/tuleruta.ics',
    'GET /api/features',
    'GET /api/health',
    'GET /api/map',
    'GET /api/photos/:id',
    'POST /api/auth/code',
    'POST /api/auth/session',
  ]);
});

test.each(AUTHENTICATED_ENDPOINTS)('%s refuses a caller with no token', async (endpoint) => {
  expect(await sendValidInput(world.anonymous, endpoint)).toEqual(UNAUTHENTICATED);
});

describe('a suspended user', () => {
  let suspendedUser;
  beforeAll(async () => {
    suspendedUser = await world.createUser();
    const staff = await world.createUser({ isStaff: true });
    await staff.call('POST /api/staff/people/:id/suspend', { params: { id: suspendedUser.id } });
  });

  test.each(AUTHENTICATED_ENDPOINTS)('is refused by %s', async (endpoint) => {
    expect(await sendValidInput(suspendedUser, endpoint)).toEqual(UNAUTHENTICATED);
  });
});

test.each(ENDPOINTS.filter((endpoint) => endpoint.includes('/staff/')))(
  '%s refuses a user who is not staff',
  async (endpoint) => {
    const response = await sendValidInput(scenario.driver, endpoint);
    expect(response).toEqual({ status: 403, body: { code: 'FORBIDDEN' } });
  },
);

test.each(listByAccess('member'))('%s refuses an incomplete profile', async (endpoint) => {
  const response = await sendValidInput(
    await world.createUser({ termsAcceptedAt: null }),
    endpoint,
  );
  expect(response).toEqual({ status: 409, body: { code: 'PROFILE_INCOMPLETE' } });
});

async function createBlockedRider() {
  const rider = await world.createUser();
  await seatRider(scenario.driver, rider, scenario.route);
  await blockUser(scenario.driver, rider);
  return rider;
}

describe.each([
  {
    name: 'a stranger',
    createCaller: () => world.createUser(),
    allowedEndpoints: ['GET /api/routes/:id', 'POST /api/routes/:id/requests'],
  },
  { name: 'a blocked former rider', createCaller: createBlockedRider, allowedEndpoints: [] },
])('$name', ({ createCaller, allowedEndpoints }) => {
  test.each(RESOURCE_ENDPOINTS.filter((endpoint) => !allowedEndpoints.includes(endpoint)))(
    "is refused another user's resource by %s",
    async (endpoint) => {
      const { status } = await sendValidInput(await createCaller(), endpoint);
      expect(status).toBeOneOf([403, 404]);
    },
  );

  test.each(listByAccess('user', 'member').filter((endpoint) => endpoints[endpoint].response))(
    'reads no private text from %s',
    async (endpoint) => {
      const { body } = await sendValidInput(await createCaller(), endpoint);
      const { driver, rider } = scenario;
      for (const text of [...Object.values(PRIVATE_TEXT), driver.contact, rider.contact]) {
        expect(JSON.stringify(body)).not.toContain(text);
      }
    },
  );
});

test.each(listByAccess('staff'))('%s shows staff no contact and no chat', async (endpoint) => {
  const ownScenario = await createScenario(world);
  const { driver, rider } = ownScenario;
  await driver.call('POST /api/reports', { body: { userId: rider.id, reason: 'other' } });
  const staff = await world.createUser({ isStaff: true });
  const { body } = await staff.send(endpoint, buildValidInput(endpoint, ownScenario));
  for (const text of [driver.contact, rider.contact, PRIVATE_TEXT.message]) {
    expect(JSON.stringify(body)).not.toContain(text);
  }
});
