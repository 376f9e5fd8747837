import { suggestPlaces } from '@tuleruta/backend/modules/places/autocomplete/service';
import { readPlaceList } from '@tuleruta/backend/modules/places/list/repository';
import { BUNDLED_DIRECTORY, loadPlaces } from '@tuleruta/backend/modules/places/loader';
import { haversineKm, isInServiceArea } from '@tuleruta/contract/geo';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const { gazetteer } = await loadPlaces();
const list = await readPlaceList(BUNDLED_DIRECTORY);
const getMatches = (text) => suggestPlaces(gazetteer, text);
const getLabels = (text) => getMatches(text).items.map(({ label }) => label);

const SPELLINGS_BY_LABEL = {
  '3600 West Hammer Lane, Stockton': [
    '3600 W. HAMMER LN.',
    '3600 w hammer',
    '3600 W Hamer Lane',
    '3600 W Hammer Ln Apt 4',
    '3600 W Hammer Ln #12B',
    '3600 W Hammer Ln, Depto. C',
    '3600B W Hammer Ln',
    '3600 1/2 W Hammer Ln',
    '3600 block of West Hammer Lane',
    '3600 W Hammer Ln, Stockton, CA 95219-1234, USA',
    '3600 w hammer ln stockton california',
    '3600 W Hammer Ln, Stockton, CA 952',
    '3600 W Hammer Ln, Stokton',
    '3600 W Hammer St',
    '3600 calle Hammer oeste',
    'Calle Hammer Oeste #3600',
  ],
  'North Pacific Avenue & West Hammer Lane, Stockton': [
    'Hammer & Pacific',
    'Pacific & Hammer',
    'hammer y pacific',
    'pacific ave and hammer ln',
    'Hammer/Pacific',
    'hammer at pacific',
    'esquina de Hammer con Pacific',
    'Hammer esquina con la Pacific',
    'corner of Hammer and Pacific, Stockton',
    'hammer pacific',
    'hamemr & pac',
  ],
  'West March Lane & North El Dorado Street, Stockton': ['eldorado y march'],
  'West Lane, Stockton': ['west lane', 'West Ln'],
  'East 8th Street, Stockton': ['e eighth st', 'calle ocho este'],
  'West Eight Mile Road, Stockton': ['w 8 mile rd'],
  'East Charter Way, Stockton': ['E MLK Blvd', 'E Dr Martin Luther King Jr Blvd'],
  'North California Street, Stockton': ['n california'],
  "St. Joseph's Medical Center, Stockton": [
    'saint josephs',
    'St. Joseph’s',
    'Hospital San José',
    'hospital san jose',
  ],
  'Delta College, Stockton': ['delta colege', 'colegio delta', 'delta col'],
  'University of the Pacific, Stockton': ['UOP', 'universidad del pacífico'.normalize('NFD')],
  'Walmart Lodi': ['wal-mart lodi', 'lodi walmart'],
  '95207, Stockton': ['95207', 'Stockton CA 95207'],
  'March Lane & I-5, Stockton': ['March Ln & I-5', 'i5 and march', 'March y el freeway 5'],
  'Hammer Lane & Highway 99, Stockton': ['99 y Hammer', 'hammer & hwy 99'],
  Stockton: ['stockton', 'Stockton CA', 'Stockton, California'],
};

describe.each(Object.entries(SPELLINGS_BY_LABEL))('%s', (label, spellings) => {
  test.each(spellings)('is first for "%s"', (text) => {
    const { items, code } = getMatches(text);
    expect({ label: items[0]?.label, code }).toEqual({ label });
  });
});

describe('a house number', () => {
  test('without a prefix is offered on both sides of town', () => {
    const [first, second] = getMatches('3600 Hammer Lane').items;
    expect([first.label, second.label].sort()).toEqual([
      '3600 East Hammer Lane, Stockton',
      '3600 West Hammer Lane, Stockton',
    ]);
    expect(haversineKm(first, second)).toBeGreaterThan(7);
  });

  test('that is not listed takes the nearest listed number, marked approximate', () => {
    const [listed] = getMatches('4932 Pacific Ave').items;
    expect(listed.approximate).toBe(false);
    expect(getMatches('4950 Pacific Ave').items).toEqual([
      { ...listed, label: '4950 North Pacific Avenue, Stockton', approximate: true },
    ]);
  });

  test.each([
    ['100 Main St, Manteca', 'Manteca'],
    ['100 Main St 95366', 'Ripon'],
    ['100 Main St 95202', 'Stockton'],
  ])('in "%s" is placed in %s', (text, town) => {
    expect(getLabels(text)[0]).toMatch(new RegExp(`^100 .*Main Street, ${town}$`));
  });
});

describe('the service area', () => {
  test.each([
    'San Francisco',
    'Sacramento, CA',
    '123 Main St Sacramento',
    '123 Main St, Modesto',
    '1 Main St, Fresno, CA 93721',
    '95814',
    'San José',
    'Santa Cruz',
    'Las Vegas',
    'Reno, NV',
    'reno nevada',
    'Portland, OR',
    '12 Main St, Lodi NJ 07644',
    'Tijuana, México',
  ])('excludes "%s"', (text) => {
    expect(getMatches(text).code).toBe('OUTSIDE_SERVICE_AREA');
  });

  test.each(['12 Xqzzy Ct', '12 Xqzzy St, Ma', '12 Vermont', 'Xqzzy y Vermont', 'calle Vermont'])(
    'is not blamed for "%s", whose last word need not be a state',
    (text) => {
      expect(getMatches(text).code).toBeUndefined();
    },
  );

  test('offers no local street for an address in an outside town', () => {
    expect(getLabels('123 Main St, Sacramento')).toEqual([]);
  });

  test.each(['Lower Sacramento', '900 S Fresno', 'Thornton & Davis', 'Kaiser, Modesto'])(
    'includes "%s", although it ends in an outside town',
    (text) => {
      const { items, code } = getMatches(text);
      expect(items).not.toEqual([]);
      expect(code).toBeUndefined();
    },
  );
});

test.each(['', '  ', '&', 'lane', 'xqzzy road', '🚗', 'constructor'])(
  '"%s" is not found',
  (text) => {
    expect(getMatches(text)).toEqual({ items: [], nextCursor: null });
  },
);

test.each([
  ['streets', (row) => `${row.name}, ${row.city}`],
  ['intersections', (row) => `${row.street2} & ${row.street1}, ${row.city}`],
  ['addresses', (row) => `${row.number} ${row.street}, ${row.city}`],
  ['places', (row) => row.name],
])('every bundled row of %s is found at its position', (table, toText) => {
  const missing = list[table].filter(
    (row) => !getMatches(toText(row)).items.some((place) => haversineKm(place, row) < 0.001),
  );
  expect(missing).toEqual([]);
});

test('any text gives at most eight distinct places inside the service area', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom('main', 'st', 'y', '&', '12', '95207', 'n', 'ca', ',', '#', 'apt', 'modesto'),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const { items } = getMatches(words.join(' '));
      expect(items.length).toBeLessThanOrEqual(8);
      expect(new Set(items.map(({ label }) => label)).size).toBe(items.length);
      expect(items.every(isInServiceArea)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
