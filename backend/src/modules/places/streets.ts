// Joins the street, corner and house-number rows of the lists into one street network.

import { haversineKm, isInServiceArea, type Point } from '@tuleruta/contract/geo';
import type { Place } from '@tuleruta/contract/schemas/places';
import type { AddressRow, PlaceList } from './list/schemas';
import type { Lexicon } from './text/lexicon';
import { NameIndex } from './text/name-index';
import { isGenericTerm, toNameKey, toTerms } from './text/tokenizer';
import { DIRECTIONS, STREET_TYPES } from './text/vocabulary';

/** One name in one town. East and West Hammer Lane are two streets of one road. */
export interface Street {
  name: string;
  town: string;
  townKey: string;
  position: Point;
  /** The term of its compass prefix. */
  direction: string | undefined;
  /** Equal for streets that differ only in their prefix. */
  roadKey: string;
  aliases: string[];
  baseCost: number;
  houseNumbers: (Point & { number: number })[];
  corners: { crossStreet: Street; place: Place }[];
}

export interface StreetNetwork {
  streets: Street[];
  corners: Place[];
}

const PREFIX_NAMES = { N: 'North', S: 'South', E: 'East', W: 'West' };
const THROUGH_CLASSES = new Set(['trunk', 'primary', 'secondary', 'tertiary']);
const SAME_CORNER_RADIUS_KM = 0.1;
const BASE_COST = { bundled: 0, through: 0.2, residential: 0.3 };

/** "West" is a prefix in "West Hammer Lane", but the name itself in "West Lane". */
function findDirection([first = '', ...rest]: string[]): string | undefined {
  const hasOwnName = rest.length > 1 || rest.some((term) => !STREET_TYPES.has(term));
  return DIRECTIONS.has(first) && hasOwnName ? first : undefined;
}

/** The name key of a street without its compass prefix. */
export const getRoadName = (terms: string[]): string =>
  terms.slice(findDirection(terms) ? 1 : 0).join(' ');

function createStreet(name: string, row: Point & { city: string }): Street {
  const terms = toTerms(name);
  const townKey = toNameKey(row.city);
  return {
    name,
    town: row.city,
    townKey,
    position: { lat: row.lat, lng: row.lng },
    direction: findDirection(terms),
    roadKey: `${getRoadName(terms)},${townKey}`,
    aliases: [],
    baseCost: BASE_COST.residential,
    houseNumbers: [],
    corners: [],
  };
}

/** Divided roads cross more than once, and two lists may hold one corner. */
const hasCorner = (first: Street, second: Street, position: Point): boolean =>
  first.corners.some(
    ({ crossStreet, place }) =>
      crossStreet === second && haversineKm(place, position) < SAME_CORNER_RADIUS_KM,
  );

/** `lists[0]` is the bundled list, whose streets rank first. */
export function buildStreetNetwork(lists: PlaceList[]): StreetNetwork {
  const streetsByKey = new Map<string, Street>();
  const streetsBySpelling = new Map<string, Street>();
  const corners: Place[] = [];

  function getOrCreateStreet(name: string, row: Point & { city: string }): Street {
    const spelling = `${name},${row.city}`;
    const cached = streetsBySpelling.get(spelling);
    if (cached) return cached;
    const created = createStreet(name, row);
    const key = `${created.direction} ${created.roadKey}`;
    const street = streetsByKey.get(key) ?? created;
    streetsByKey.set(key, street);
    streetsBySpelling.set(spelling, street);
    return street;
  }

  function getAddressStreet(row: AddressRow): Street {
    const street = getOrCreateStreet(row.street, row);
    if (street.direction || !row.direction) return street;
    return getOrCreateStreet(`${PREFIX_NAMES[row.direction]} ${row.street}`, row);
  }

  for (const list of lists) {
    for (const row of list.streets) {
      const street = getOrCreateStreet(row.name, row);
      street.aliases.push(...row.aliases);
      // A street may have several rows, of which only a later one is in the service area.
      if (!isInServiceArea(street.position)) street.position = row;
      if (list === lists[0]) street.baseCost = BASE_COST.bundled;
      if (THROUGH_CLASSES.has(row.class)) {
        street.baseCost = Math.min(street.baseCost, BASE_COST.through);
      }
    }
    for (const row of list.intersections) {
      const first = getOrCreateStreet(row.street1, row);
      const second = getOrCreateStreet(row.street2, row);
      if (hasCorner(first, second, row)) continue;
      const label = `${first.name} & ${second.name}, ${row.city}`;
      const place: Place = {
        label,
        lat: row.lat,
        lng: row.lng,
        kind: 'corner',
        approximate: false,
      };
      first.corners.push({ crossStreet: second, place });
      second.corners.push({ crossStreet: first, place });
      corners.push(place);
    }
    for (const row of list.addresses) {
      getAddressStreet(row).houseNumbers.push({ number: row.number, lat: row.lat, lng: row.lng });
    }
  }
  return { streets: [...streetsByKey.values()], corners };
}

/** A name of generic terms only, such as "West Lane", is identified by all but its type. */
function selectKeyTerms(terms: string[]): string[] {
  const specificTerms = terms.filter((term) => !isGenericTerm(term));
  return specificTerms.length > 0 ? specificTerms : terms.slice(-2).slice(0, 1);
}

export function indexStreets(streets: Street[], lexicon: Lexicon): NameIndex<Street> {
  const index = new NameIndex<Street>(lexicon);
  for (const street of streets) {
    const prefix = street.direction ? [street.direction] : [];
    const aliasTerms = [...new Set(street.aliases)].map((alias) => [...prefix, ...toTerms(alias)]);
    const contextTerms = street.townKey.split(' ');
    for (const terms of [toTerms(street.name), ...aliasTerms]) {
      const keyTerms = selectKeyTerms(terms);
      index.addName({ value: street, terms, keyTerms, contextTerms, baseCost: street.baseCost });
    }
  }
  return index;
}
