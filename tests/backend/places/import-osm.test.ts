import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readPlaceList } from '@tuleruta/backend/modules/places/list/repository';
import { loadPlaces } from '@tuleruta/backend/modules/places/loader';
import { importOsm } from '@tuleruta/backend/modules/places/osm/import-service';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startWorld } from '../support/world';
import { createDirectory } from './support';

/** Written by `osmium export` from fixtures/town.osm. */
const EXTRACT_FILE = path.join(import.meta.dirname, 'fixtures/town.geojson');
const extractText = await readFile(EXTRACT_FILE, 'utf8');

async function runImport(inputFile = EXTRACT_FILE) {
  const directory = await createDirectory();
  const messages = [];
  await importOsm(inputFile, directory, (message) => messages.push(message));
  return { directory, messages, ...(await readPlaceList(directory)) };
}

test('lists local streets with their town, and no freeway', async () => {
  const { streets } = await runImport();
  expect(streets.map(({ name, city }) => `${name}, ${city}`).sort()).toEqual([
    'Bittern Circle, Tuleburg',
    'Cañada Verde Street, Tuleburg',
    'East Egret Avenue, Tuleburg',
    'Sandhill Overpass, Tuleburg',
    'State Route 26, Linden',
    'West Egret Avenue, Tuleburg',
  ]);
});

test('finds one corner where two roads share a node, and none under a bridge', async () => {
  expect((await runImport()).intersections).toMatchObject([
    { street1: 'West Egret Avenue', street2: 'Cañada Verde Street', lat: 38, lng: -121.3 },
    { street1: 'Cañada Verde Street', street2: 'Bittern Circle', lat: 38.005, lng: -121.3 },
  ]);
});

test('reads each house number of a node or building once', async () => {
  expect((await runImport()).addresses).toMatchObject([
    { number: 412 },
    { number: 414 },
    { number: 77 },
    { number: 210, lat: 38.002, lng: -121.3003 },
  ]);
});

test('lists named places, with no name that a spreadsheet would run', async () => {
  expect((await runImport()).places).toMatchObject([
    { name: 'Panadería "La Espiga", Inc.', kind: 'store', address: '77 East Egret Avenue' },
    { name: 'SUM(1)' },
    {
      name: 'Heron Park',
      kind: 'park',
      aliases: ['Parque de la Garza'],
      near_street: 'East Egret Avenue',
    },
  ]);
});

test('replaces the bundled map, with residential streets apart', async () => {
  const { basemaps } = await loadPlaces((await runImport()).directory);
  const getClasses = ({ body }) => JSON.parse(body).layers.map((layer) => layer.class);
  expect(getClasses(basemaps.main)).toEqual([
    'park',
    'river',
    'tertiary',
    'secondary',
    'primary',
    'motorway',
  ]);
  expect(getClasses(basemaps.minor)).toEqual(['minor']);
});

test('reports its progress', async () => {
  expect((await runImport()).messages).toEqual([
    'Reading the extract: 100%',
    'Finding intersections and towns',
    'Wrote 6 streets, 2 intersections, 4 addresses, 3 places and the map',
  ]);
});

test('a server with the output as PLACES_DIR finds an imported home', async () => {
  const world = await startWorld({ environment: { PLACES_DIR: (await runImport()).directory } });
  onTestFinished(() => world.stop());
  const rider = await world.createUser();
  const { items } = await rider.call('GET /api/places', { query: { q: '210 canada verde' } });
  expect(items).toMatchObject([{ label: '210 Cañada Verde Street, Tuleburg', approximate: false }]);
});

test.each([
  ['a truncated file', extractText.slice(0, 900), 'osmium export -f geojson'],
  ['OSM XML', '<?xml version="1.0"?><osm/>', 'osmium export -f geojson'],
  ['a feature without geometry', '{"features":[{}]}', 'feature 1 has invalid'],
  ['another region', extractText.replaceAll('-121.', '-101.'), 'no named street within 42 km'],
])('refuses %s', async (_, content, message) => {
  const directory = await createDirectory({ input: content });
  await expect(runImport(path.join(directory, 'input'))).rejects.toThrow(message);
});

test('refuses to overwrite an existing list', async () => {
  const directory = await createDirectory({ 'places.csv': 'edited' });
  await expect(importOsm(EXTRACT_FILE, directory, vi.fn())).rejects.toThrow('is not empty');
});
