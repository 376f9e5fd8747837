import { migrate } from '@tuleruta/backend/infrastructure/database/migrate';
import { endpoints } from '@tuleruta/contract/api';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../../dev/server/api-client';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { startDevServer } from '../../../dev/server/dev-server';
import { setUpDedicatedWorld } from '../support/shared-world';

const METRICS_TOKEN = 'sixteen-characters';
const PRODUCTION_SERVICES = {
  rateLimiter: undefined,
  sms: undefined,
  push: undefined,
  verifier: undefined,
};

describe('with no optional service', () => {
  const world = setUpDedicatedWorld({
    services: PRODUCTION_SERVICES,
    environment: { METRICS_TOKEN },
  });

  test('the app is told so, and nothing falls back to a stand-in', async () => {
    const user = await world.createUser();
    expect(await user.call('GET /api/features')).toMatchObject({
      sms: false,
      push: false,
      billing: false,
    });
    await expect(
      user.call('POST /api/auth/code', { body: { contact: '209 555 0142' } }),
    ).rejects.toMatchObject({ code: 'SMS_UNAVAILABLE' });
    await expect(
      user.call('POST /api/subscription', { body: { receipt: 'any' } }),
    ).rejects.toMatchObject({ code: 'BILLING_UNAVAILABLE' });
  });

  test('a rate limit holds across two servers, for that account alone', async () => {
    const second = await startDevServer({
      databaseUrl: world.databaseUrl,
      services: PRODUCTION_SERVICES,
    });
    onTestFinished(second.stop);
    second.clock.set(world.clock.now());
    const user = await world.createUser();
    const clients = [user, new ApiClient(second.url, user.token)];
    const responses = await Promise.all(
      Array.from({ length: 14 }, (_, n) => clients[n % 2].send('GET /api/me/export')),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(4);
    expect((await (await world.createUser()).send('GET /api/me/export')).status).toBe(200);
  });

  test('the OpenAPI document holds every endpoint of the contract', async () => {
    const { body } = await world.anonymous.send('GET /api/openapi.json');
    const documented = Object.entries(body.paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      ),
    );
    expect(documented).toEqual(expect.arrayContaining(Object.keys(endpoints)));
  });

  test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
    'an empty body labelled %s is accepted',
    async (contentType) => {
      const { token } = await world.createUser();
      const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
      const response = await fetch(`${world.url}/api/rides/calendar`, { method: 'POST', headers });
      expect(response.status).toBe(200);
    },
  );

  test('metrics need their token', async () => {
    expect((await (await world.createUser({ isStaff: true })).send('GET /metrics')).status).toBe(
      404,
    );
    const { body } = await new ApiClient(world.url, METRICS_TOKEN).send('GET /metrics');
    expect(body).toContain('tuleruta_http_seconds_count');
    expect(body).toContain('tuleruta_jobs_queued 0');
  });

  test.each([
    ['broken JSON', '{"contact":', 400, 'INVALID_INPUT'],
    [
      'nine levels of nesting',
      `{"contact":"a@example.org","x":${'['.repeat(8)}${']'.repeat(8)}}`,
      400,
      'INVALID_INPUT',
    ],
    ['over 64 KB', JSON.stringify({ contact: 'a'.repeat(70_000) }), 413, 'TOO_LARGE'],
  ])('a body of %s is refused', async (_, payload, status, code) => {
    const headers = { 'content-type': 'application/json' };
    const response = await world.app.inject({
      method: 'POST',
      url: '/api/auth/code',
      headers,
      payload,
    });
    expect([response.statusCode, response.json()]).toEqual([status, { code }]);
  });
});

describe('with an e-mail-to-SMS gateway', () => {
  const world = setUpDedicatedWorld({
    services: PRODUCTION_SERVICES,
    environment: { SMS_GATEWAY_ADDRESS: '{number}@sms.example.org', SMS_CODES_PER_DAY: '1' },
  });
  const requestCode = (contact) =>
    world.anonymous.send('POST /api/auth/code', { body: { contact } });

  test('texts go to it by SMTP, up to the daily cap', async () => {
    await requestCode('(209) 555-0142');
    expect(world.outbox.items).toMatchObject([{ to: '2095550142@sms.example.org' }]);
    expect((await requestCode('(209) 555-0143')).status).toBe(429);
    expect((await requestCode('still@example.org')).status).toBe(200);
  });
});

test('servers that start together migrate a new database once', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.release);
  const starts = await Promise.allSettled([1, 2, 3].map(() => migrate(database.url)));
  expect(starts.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});
