import { expect, test } from 'vitest';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

test('GET /api/places suggests places for typed text', async () => {
  const rider = await world.createUser();
  const { items } = await rider.call('GET /api/places', { query: { q: 'Almacén de Amazon' } });
  expect(items[0]).toEqual({
    label: 'Amazon SCK1, Stockton',
    lat: 37.91415,
    lng: -121.19756,
    kind: 'place',
    category: 'work',
    approximate: false,
  });
});

test('POST /api/places/nearby lists five public spots and the grid cell', async () => {
  const driver = await world.createUser();
  const { items } = await driver.call('POST /api/places/nearby', {
    body: { lat: 38, lng: -121.31 },
  });
  expect(items).toHaveLength(6);
  expect(items.at(-1)).toMatchObject({ kind: 'area', label: '~ Sherwood Mall, Stockton' });
});

test('POST /api/places/nearby refuses a point beyond 40 km', async () => {
  const driver = await world.createUser();
  const { body } = await driver.send('POST /api/places/nearby', {
    body: { lat: 38.58, lng: -121.49 },
  });
  expect(body.code).toBe('OUTSIDE_SERVICE_AREA');
});

test('GET /api/map names the towns, highways, through streets and channel', async () => {
  const { labels } = await (await fetch(`${world.url}/api/map`)).json();
  expect(labels.map(({ kind, text }) => `${kind}: ${text}`)).toEqual(
    expect.arrayContaining([
      'town: Stockton',
      'highway: I-5',
      'highway: 99',
      'street: Hammer Lane',
      'water: Deep Water Channel',
    ]),
  );
});

test('GET /api/map answers 304 to a browser that has the map', async () => {
  const { headers } = await fetch(`${world.url}/api/map`);
  const response = await fetch(`${world.url}/api/map`, {
    headers: { 'if-none-match': headers.get('etag') },
  });
  expect(response.status).toBe(304);
});

test('GET /api/map has no residential streets without PLACES_DIR', async () => {
  const response = await fetch(`${world.url}/api/map?detail=minor`);
  expect((await response.json()).layers).toEqual([]);
});

test('GET /api/map names landmarks in the detail for a close view', async () => {
  const response = await fetch(`${world.url}/api/map?detail=minor`);
  expect((await response.json()).labels).toContainEqual(
    expect.objectContaining({ kind: 'landmark', text: 'Delta College' }),
  );
});
