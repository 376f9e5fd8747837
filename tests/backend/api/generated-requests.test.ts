// Each request is a valid one with one field replaced, so that it gets as far as it can.

import { endpoints } from '@tuleruta/contract/api';
import { ERROR_STATUS } from '@tuleruta/contract/errors';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildArbitrary, FORGED_CURSORS, MALFORMED_VALUES } from '../support/generated-input';
import { buildValidInput, createScenario, ENDPOINTS } from '../support/scenario';
import { setUpSharedWorld } from '../support/shared-world';

const VALID_SAMPLES_PER_FIELD = 2;
const RIDER_ENDPOINT =
  /\/(search|blocks|reports|alerts|cancel)|:id\/requests|^PATCH \/api\/requests/;

const world = setUpSharedWorld();

const listFields = (endpoint) =>
  ['params', 'query', 'body'].flatMap((part) =>
    Object.entries(endpoints[endpoint][part]?.shape ?? {}).map(([name, schema]) => ({
      part,
      name,
      schema,
    })),
  );

function expectNoServerError({ status, body }, description) {
  expect(status, description).toBeLessThan(500);
  if (status >= 400) expect(ERROR_STATUS[body.code], description).toBe(status);
}

async function selectCaller(endpoint, { driver, rider }) {
  if (endpoints[endpoint].access === 'staff') return world.createUser({ isStaff: true });
  if (endpoint === 'POST /api/routes') return world.createUser({ isPro: true });
  return RIDER_ENDPOINT.test(endpoint) ? rider : driver;
}

describe.each(ENDPOINTS.filter((endpoint) => listFields(endpoint).length > 0))('%s', (endpoint) => {
  const fields = listFields(endpoint);
  const cursorField = fields.find(({ name }) => name === 'cursor');
  let scenario;
  let caller;

  beforeAll(async () => {
    scenario = await createScenario(world);
    caller = await selectCaller(endpoint, scenario);
  });

  function sendWithField({ part, name }, value) {
    const input = buildValidInput(endpoint, scenario);
    // A URL cannot encode a lone surrogate.
    input[part][name] = part === 'params' ? String(value).toWellFormed() : value;
    return caller.send(endpoint, input);
  }

  const checkValues = (field, values) =>
    Promise.all(
      values.map(async (value) => {
        const description = `${field.part}.${field.name} = ${JSON.stringify(value)}`;
        expectNoServerError(await sendWithField(field, value), description);
      }),
    );

  test('handles generated valid values', async () => {
    const { driver, rider, route, request, message } = scenario;
    const knownIds = [driver.id, rider.id, route.id, request.id, message.id];
    for (const field of fields) {
      const arbitrary = buildArbitrary(field.schema, knownIds);
      await checkValues(field, fc.sample(arbitrary, VALID_SAMPLES_PER_FIELD));
    }
  });

  test('handles malformed values', async () => {
    for (const field of fields) await checkValues(field, MALFORMED_VALUES);
  });

  if (cursorField) test('handles forged cursors', () => checkValues(cursorField, FORGED_CURSORS));

  if (endpoints[endpoint].body) {
    test('refuses an oversized body', async () => {
      const response = await sendWithField({ part: 'body', name: 'padding' }, 'x'.repeat(70_000));
      expect(response).toEqual({ status: 413, body: { code: 'TOO_LARGE' } });
    });
  }
});
