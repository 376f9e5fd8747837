import { suggestPlaces } from '@tuleruta/backend/modules/places/autocomplete/service';
import { readPlaceList } from '@tuleruta/backend/modules/places/list/repository';
import { loadPlaces } from '@tuleruta/backend/modules/places/loader';
import { listNearbySpots } from '@tuleruta/backend/modules/places/nearby-service';
import { describe, expect, test } from 'vitest';
import { createDirectory } from './support';

const HEADER = 'name,kind,city,lat,lng,near_street';
const ROW = 'Panadería Sol,store,Stockton,37.95,-121.28,Elm Street';
const CSV = `${HEADER}\n${ROW}\n`;

const readPlaces = async (content) =>
  (await readPlaceList(await createDirectory({ 'places.csv': content }))).places;
const loadGazetteer = async (files) => (await loadPlaces(await createDirectory(files))).gazetteer;
const getLabels = (gazetteer, text) =>
  suggestPlaces(gazetteer, text).items.map(({ label }) => label);

describe('a list saved by a spreadsheet', () => {
  test.each([
    ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a title and empty rows', `Our places,,\n\n${HEADER}\n,,,,,\n${ROW}\n\n`],
    ['a restyled header', `Name, KIND ,City,Lat,Lng,Near Street\n${ROW}`],
    ['quoted cells', CSV.replace(/[^,\n]+/g, '"$&"')],
    ['a flag with decimals', `${HEADER},approximate\n${ROW},0.0`],
    ['an extra column', `notes,${HEADER}\nchecked,${ROW}`],
  ])('loads the same with %s', async (_, content) => {
    expect(await readPlaces(content)).toEqual([
      {
        name: 'Panadería Sol',
        kind: 'store',
        city: 'Stockton',
        lat: 37.95,
        lng: -121.28,
        near_street: 'Elm Street',
        address: '',
        aliases: [],
        approximate: false,
      },
    ]);
  });

  test('reads a house number with a thousands separator', async () => {
    const directory = await createDirectory({
      'addresses.csv': 'street,number,city,lat,lng\nElm Street,"1,923",Stockton,37.95,-121.28',
    });
    expect((await readPlaceList(directory)).addresses[0].number).toBe(1923);
  });

  test.each([
    ['row 1: the header has no column lat', CSV.replace('lat', 'y')],
    ['row 2: lng "121.28" must be decimal degrees', CSV.replace('-121', '121')],
    ['row 2: lat "" must be decimal degrees', CSV.replace('37.95', '')],
    ['row 5: name "" is empty', `Title\n${CSV}\n${ROW.replace('Panadería Sol', '')}`],
    ['row 2: more cells than', CSV.replace('Sol', 'Sol, Inc.')],
    ['row 2: the text is not UTF-8', Buffer.from(CSV, 'latin1')],
    ['row 4: Quote Not Closed', `Title\n${CSV}"${ROW}`],
  ])('is refused with "%s"', async (message, content) => {
    await expect(readPlaces(content)).rejects.toThrow(`places.csv, ${message}`);
  });
});

describe('PLACES_DIR', () => {
  test('must exist', async () => {
    await expect(loadPlaces(`${await createDirectory()}/absent`)).rejects.toThrow(
      'PLACES_DIR is not a readable directory',
    );
  });

  test('must contain a list', async () => {
    await expect(loadGazetteer({})).rejects.toThrow('contains none of streets.csv');
  });

  test('with a broken map names the file and feature', async () => {
    await expect(
      loadGazetteer({ 'places.csv': CSV, 'basemap.geojson': '{"features":[{}]}' }),
    ).rejects.toThrow('basemap.geojson is not a valid basemap (features.0.properties');
  });

  test('turns its name for a bundled place into an alias', async () => {
    const gazetteer = await loadGazetteer({
      'places.csv': `${HEADER}\nRobotics Hub,employer,Stockton,37.91415,-121.19756,`,
    });
    expect(getLabels(gazetteer, 'robotics hub')).toEqual(['Amazon SCK1, Stockton']);
  });

  test('tells branches of a chain apart by street', async () => {
    const gazetteer = await loadGazetteer({
      'places.csv': `${CSV}Panadería Sol,store,Stockton,38,-121.3,Oak Street`,
    });
    expect(getLabels(gazetteer, 'panaderia')).toEqual([
      'Panadería Sol, Elm Street, Stockton',
      'Panadería Sol, Oak Street, Stockton',
    ]);
  });

  test('gives a house number the prefix in its direction column', async () => {
    const gazetteer = await loadGazetteer({
      'addresses.csv': [
        'street,number,city,lat,lng,direction',
        'Elm Street,900,Stockton,37.96,-121.28,E',
        'Elm Street,900,Stockton,37.96,-121.3,W',
      ].join('\n'),
    });
    expect(suggestPlaces(gazetteer, '900 W Elm').items[0]).toMatchObject({
      label: '900 West Elm Street, Stockton',
      lng: -121.3,
    });
  });

  test('matches a town in another letter case', async () => {
    const gazetteer = await loadGazetteer({
      'streets.csv': 'name,city,lat,lng\nElm Street,MODESTO,37.7,-121.07',
    });
    expect(getLabels(gazetteer, 'Elm St, Modesto')).toEqual(['Elm Street, MODESTO']);
  });

  test('offers the stretch of a street that is inside the service area', async () => {
    const gazetteer = await loadGazetteer({
      'streets.csv': 'name,city,lat,lng\nElm Road,Galt,38.33,-121.3\nElm Road,Galt,38.3,-121.3',
    });
    expect(suggestPlaces(gazetteer, 'elm road').items).toMatchObject([{ lat: 38.3 }]);
  });

  test('reports a listed place beyond 40 km as outside', async () => {
    const gazetteer = await loadGazetteer({ 'places.csv': CSV.replace('37.95', '38.33') });
    expect(suggestPlaces(gazetteer, 'panaderia sol')).toMatchObject({
      items: [],
      code: 'OUTSIDE_SERVICE_AREA',
    });
  });

  test.each([
    ['store', true],
    ['housing', false],
  ])('a place of kind %s is a public spot: %s', async (kind, expected) => {
    const gazetteer = await loadGazetteer({ 'places.csv': CSV.replace('store', kind) });
    const spots = listNearbySpots(gazetteer, { lat: 37.948, lng: -121.28 });
    expect(spots.some(({ label }) => label.includes('Panadería'))).toBe(expected);
  });
});
