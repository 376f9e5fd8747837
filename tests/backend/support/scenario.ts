// One carpool with one of every kind of resource, and a valid input for each endpoint against it.

import { endpoints } from '@tuleruta/contract/api';
import { CITY_CENTER } from '@tuleruta/contract/geo';
import { sendSingleMessage } from '../../../dev/server/socket-client';
import { postRoute, ROUTE, SEARCH, seatRider } from './carpool';
import type { World } from './world';

export const ENDPOINTS = Object.keys(endpoints);

/** Text that only the scenario's driver and rider may read. */
export const PRIVATE_TEXT = {
  plate: '9PLT001',
  pushToken: 'private-push-token',
  requestNote: 'private request note',
  pickupPlace: 'private pickup place',
  message: 'private chat message',
  alertLabel: 'private alert label',
};

export async function createScenario(world: World) {
  const car = { make: 'Honda', model: 'Civic', color: 'Blue', plate: PRIVATE_TEXT.plate };
  const driver = await world.createUser({ car });
  const rider = await world.createUser();
  const route = await postRoute(driver, { seats: 6 });
  const request = await seatRider(driver, rider, route, { note: PRIVATE_TEXT.requestNote });
  await rider.call('PUT /api/me/push-token', { body: { token: PRIVATE_TEXT.pushToken } });
  await driver.call('PUT /api/requests/:id/pickup', {
    params: { id: request.id },
    body: { place: PRIVATE_TEXT.pickupPlace, time: '07:25' },
  });
  const message = await sendSingleMessage(rider, request.conversationId, PRIVATE_TEXT.message);
  const alert = await rider.call('POST /api/alerts', {
    body: { ...SEARCH, days: [0], originLabel: PRIVATE_TEXT.alertLabel },
  });
  return { driver, rider, route, request, message, alert };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

function getResourceId(endpoint: string, { rider, route, request, alert }: Scenario) {
  const [, collection] = /(\w+)\/:id/.exec(endpoint) ?? [];
  const ids = {
    routes: route.id,
    requests: request.id,
    conversations: request.conversationId,
    alerts: alert.id,
    people: rider.id,
  };
  return ids[collection] ?? crypto.randomUUID();
}

/** Fills the endpoint's required fields by name. Throws if it has one with no value here. */
export function buildValidInput(endpoint: string, scenario: Scenario) {
  const values = {
    ...ROUTE,
    ...SEARCH,
    ...CITY_CENTER,
    id: getResourceId(endpoint, scenario),
    userId: scenario.driver.id,
    riderIds: [scenario.rider.id],
    routeIds: [scenario.route.id],
    ids: [crypto.randomUUID()],
    date: '2027-03-01',
    until: '2027-03-05',
    time: '07:20',
    place: 'Bus stop',
    as: 'rider',
    q: 'Delta College',
    reason: 'other',
    contact: `${crypto.randomUUID()}@example.org`,
    code: '123456',
    currentCode: '123456',
    newCode: '123456',
    token: 'token',
    receipt: 'receipt',
  };
  const input = {};
  for (const part of ['params', 'query', 'body']) {
    const schema = endpoints[endpoint][part];
    if (!schema) continue;
    const requiredFields = Object.keys(schema.shape).filter(
      (field) => !schema.shape[field].safeParse(undefined).success,
    );
    input[part] = schema.parse(
      Object.fromEntries(requiredFields.map((field) => [field, values[field]])),
    );
  }
  return input;
}
