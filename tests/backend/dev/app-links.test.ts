import { expect, test } from 'vitest';
import { setUpDedicatedWorld } from '../support/shared-world';

const world = setUpDedicatedWorld({ appOrigins: ['http://localhost:8081'] });

const openLink = (path) =>
  fetch(world.url + path, { headers: { accept: 'text/html' }, redirect: 'manual' });

test('a link to a screen redirects to the app that Expo serves', async () => {
  const { headers } = await openLink('/week?date=2027-03-02');
  expect(headers.get('location')).toBe('http://localhost:8081/week?date=2027-03-02');
});

test('a public page is served by the backend', async () => {
  expect((await openLink('/terms')).status).toBe(200);
});
