// A lost response or a double tap repeats a request with the same clientId.

import { endpoints } from '@tuleruta/contract/api';
import { describe, expect, test } from 'vitest';
import { buildValidInput, createScenario, ENDPOINTS } from '../support/scenario';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

const TABLE_BY_ENDPOINT = {
  'POST /api/routes': 'routes',
  'POST /api/routes/:id/requests': 'seatRequests',
  'POST /api/routes/:id/completions': 'rideCompletions',
  'POST /api/alerts': 'alerts',
  'POST /api/reports': 'reports',
};

const countRows = async (table) => (await world.db.selectFrom(table).select('id').execute()).length;

async function prepareRequest(endpoint) {
  const scenario = await createScenario(world);
  const caller = endpoint.endsWith('/completions') ? scenario.driver : await world.createUser();
  const input = buildValidInput(endpoint, scenario);
  input.body.clientId = crypto.randomUUID();
  return () => caller.call(endpoint, input);
}

describe.each(ENDPOINTS.filter((name) => endpoints[name].body?.shape.clientId))(
  '%s',
  (endpoint) => {
    const table = TABLE_BY_ENDPOINT[endpoint];

    test('returns the first result to a later retry', async () => {
      const sendRequest = await prepareRequest(endpoint);
      const firstResult = await sendRequest();
      const rowCount = await countRows(table);
      expect(await sendRequest()).toEqual(firstResult);
      expect(await countRows(table)).toBe(rowCount);
    });

    test('creates one row for concurrent duplicates', async () => {
      const sendRequest = await prepareRequest(endpoint);
      const rowCount = await countRows(table);
      const results = await Promise.all(Array.from({ length: 8 }, sendRequest));
      expect(results).toEqual(results.map(() => results[0]));
      expect(await countRows(table)).toBe(rowCount + 1);
    });
  },
);
